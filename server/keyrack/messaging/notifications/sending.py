"""Writes notifications in the transaction of the change that they report."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, Text, Uuid, any_, bindparam, case, func, insert, select
from sqlalchemy.dialects.postgresql import JSONB

from keyrack.accounts.access.permissions import Permission, list_roles_with
from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.money import sum_amounts
from keyrack.core.prepared_queries import bind_array, execute_prepared
from keyrack.inventory.allocations import get_added_nights
from keyrack.messaging.broadcasts import PushBroadcast, send_broadcast
from keyrack.models.channels import Channel
from keyrack.models.history import HistoryAction
from keyrack.models.notifications import (
    DeviceToken,
    Notification,
    NotificationKind,
    NotificationParameters,
    NotificationPreferences,
    PendingPush,
)
from keyrack.models.properties import Membership
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.reservations.events import ReservationChanged

MAX_NAMED_UNIT_COUNT = 3
MAIL_FALLBACK_DELAY = timedelta(seconds=30)
MAIL_FALLBACK_KINDS = {NotificationKind.NEW, NotificationKind.CANCELLED}
# An action that is not listed sends no notification.
KIND_BY_ACTION = {
    HistoryAction.CREATED: NotificationKind.NEW,
    HistoryAction.EDITED: NotificationKind.MODIFIED,
    HistoryAction.CONFIRMED: NotificationKind.MODIFIED,
    HistoryAction.MOVED: NotificationKind.MODIFIED,
    HistoryAction.NO_SHOW: NotificationKind.MODIFIED,
    HistoryAction.CANCELLED: NotificationKind.CANCELLED,
}


def build_notify_statement() -> Select[bool]:
    """Insert a Notification for each recipient and queue its pushes. Select whether any is queued.

    FOR KEY SHARE skips a user who is being deleted and a device that is signing out, whose foreign
    keys would fail.
    """
    kind = bindparam("notification_kind", type_=Text)
    is_actor = Membership.user_id.is_not_distinct_from(bindparam("actor_id", type_=Uuid))
    is_mailed = NotificationPreferences.mail_fallback.is_not(False) & ~is_actor
    columns = {
        "id": func.gen_random_uuid(),
        "user_id": Membership.user_id,
        "property_id": Membership.property_id,
        "reservation_id": bindparam("reported_id", type_=Uuid),
        "kind": kind,
        "parameters": bindparam("text_parameters", type_=JSONB),
        "origin_session_id": bindparam("actor_session_id", type_=Uuid),
        "is_own_change": is_actor,
        "sent_at": bindparam("now", type_=Notification.sent_at.type),
        "mail_due_at": case((is_mailed, bindparam("mail_time", type_=Notification.sent_at.type))),
    }
    recipients = (
        select(*columns.values())
        .outerjoin_from(
            Membership,
            NotificationPreferences,
            NotificationPreferences.user_id == Membership.user_id,
        )
        .where(
            Membership.property_id == bindparam("changed_property_id"),
            Membership.role == any_(bind_array("roles", Text())),
            (Membership.user_id == bindparam("only_user_id", type_=Uuid)).is_not(False),
            (kind == any_(NotificationPreferences.disabled_kinds)).is_not(True),
        )
        .with_for_update(read=True, key_share=True, of=Membership)
    )
    notifications = (
        insert(Notification)
        .from_select(list(columns), recipients)
        .returning(Notification.id, Notification.user_id, Notification.origin_session_id)
        .cte()
    )
    devices = (
        select(DeviceToken.device_session_id, notifications.c.id)
        .join_from(notifications, DeviceToken, DeviceToken.user_id == notifications.c.user_id)
        .where(DeviceToken.device_session_id.is_distinct_from(notifications.c.origin_session_id))
        .with_for_update(read=True, key_share=True, of=DeviceToken)
    )
    pushes = (
        insert(PendingPush)
        .from_select(["device_session_id", "notification_id"], devices)
        .returning(PendingPush.notification_id)
        .cte()
    )
    return select(select(pushes).exists())


NOTIFY_STATEMENT = build_notify_statement()


@dataclass
class GroupNotification:
    """A deferred command that reports one change of several members of a group."""

    kind: NotificationKind
    group_id: UUID
    # The unit that is named for each member.
    unit_ids: dict[Reservation, UUID]

    def covers(self, kind: NotificationKind, reservation: Reservation) -> bool:
        return (kind, reservation.group_id) == (self.kind, self.group_id)

    async def __call__(self, scope: LockedScope) -> None:
        parameters = await build_stay_parameters(scope, self.unit_ids)
        first_member = next(iter(self.unit_ids))
        await notify_members(scope, self.kind, parameters, reservation_id=first_member.id)


async def notify_reservation_change(scope: LockedScope, event: ReservationChanged) -> None:
    if event.action in KIND_BY_ACTION and not scope.notifications_suppressed:
        kind = KIND_BY_ACTION[event.action]
        await notify_once_per_group(scope, kind, event.reservation, get_reported_unit_id(event))


def get_reported_unit_id(event: ReservationChanged) -> UUID:
    """A move names its target, which is not `unit_id` unless the last night has moved."""
    if event.action is HistoryAction.MOVED and event.allocation:
        moved_nights = get_added_nights(event.allocation, event.previous_allocation)
        return next(iter(moved_nights.values()), event.reservation.unit_id)
    return event.reservation.unit_id


async def notify_once_per_group(
    scope: LockedScope, kind: NotificationKind, reservation: Reservation, unit_id: UUID
) -> None:
    """The members of a group share one notification of `kind`, at the end of the transaction."""
    if reservation.group_id is None:
        await notify_of_reservation(scope, kind, reservation, unit_id)
        return
    for command in scope.deferred_commands:
        if isinstance(command, GroupNotification) and command.covers(kind, reservation):
            command.unit_ids[reservation] = unit_id
            return
    scope.defer_command(GroupNotification(kind, reservation.group_id, {reservation: unit_id}))


async def notify_of_reservation(
    scope: PropertyScope,
    kind: NotificationKind,
    reservation: Reservation,
    unit_id: UUID,
    *,
    only_user_id: UUID | None = None,
) -> None:
    parameters = await build_stay_parameters(scope, {reservation: unit_id})
    await notify_members(
        scope, kind, parameters, reservation_id=reservation.id, only_user_id=only_user_id
    )


async def build_stay_parameters(
    scope: PropertyScope, unit_ids: dict[Reservation, UUID]
) -> NotificationParameters:
    """Describe the keys of `unit_ids` as one stay, with the guest and the channel of the first."""
    reservations = list(unit_ids)
    first = reservations[0]
    distinct_unit_ids = list(dict.fromkeys(unit_ids.values()))
    named_unit_ids = distinct_unit_ids[:MAX_NAMED_UNIT_COUNT]
    units = [await scope.session.get_one(Unit, unit_id) for unit_id in named_unit_ids]
    unit_names = ", ".join(unit.name for unit in units)
    if unnamed_count := len(distinct_unit_ids) - len(units):
        unit_names += f" +{unnamed_count}"
    channel = await scope.session.get_one(Channel, first.channel_id)
    price = sum_amounts([item.total_price for item in reservations], first.currency)
    is_estimated = any(item.price_estimated for item in reservations)
    parameters: NotificationParameters = {
        "guestName": first.main_guest_name,
        "unitName": unit_names,
        "channelName": channel.name,
        "arrival": min(item.arrival for item in reservations).isoformat(),
        "departure": max(item.departure for item in reservations).isoformat(),
        "estimatedAmount" if is_estimated else "amount": str(price),
        "currency": first.currency,
    }
    if first.is_booking_request:
        parameters["isBookingRequest"] = 1
    return parameters


async def notify_members(
    scope: PropertyScope,
    kind: NotificationKind,
    parameters: NotificationParameters | None = None,
    *,
    reservation_id: UUID | None = None,
    permission: Permission = Permission.VIEW_RESERVATIONS,
    only_user_id: UUID | None = None,
) -> None:
    """Notify the members who have `permission` and have not turned `kind` off.

    `parameters` must not hold a document number or a birth date.
    """
    now = scope.get_current_time()
    values = {
        "changed_property_id": scope.property.id,
        "roles": [role.value for role in list_roles_with(permission)],
        "only_user_id": only_user_id,
        "notification_kind": kind.value,
        "text_parameters": parameters or {},
        "reported_id": reservation_id,
        "actor_id": scope.actor.user_id,
        "actor_session_id": scope.actor.device_session_id,
        "now": now,
        "mail_time": now + MAIL_FALLBACK_DELAY if kind in MAIL_FALLBACK_KINDS else None,
    }
    if (await execute_prepared(scope.session, NOTIFY_STATEMENT, values)).scalar_one():
        await send_broadcast(scope.session, PushBroadcast(property_id=scope.property.id))
