"""Writes notifications in the transaction of the change that they report."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, exists, insert, select

from keyrack.accounts.access.permissions import Permission, list_roles_with
from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.database import match_any
from keyrack.core.money import sum_amounts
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
RECIPIENTS_QUERY = select(
    Membership.user_id,
    NotificationPreferences.mail_fallback.is_not(False),
    exists().where(DeviceToken.user_id == Membership.user_id),
).outerjoin(NotificationPreferences, NotificationPreferences.user_id == Membership.user_id)


class Recipient(NamedTuple):
    user_id: UUID
    accepts_mail: bool
    has_device: bool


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

    def get_mail_time(recipient: Recipient) -> datetime | None:
        is_mailed = kind in MAIL_FALLBACK_KINDS and recipient.accepts_mail
        return (
            now + MAIL_FALLBACK_DELAY
            if is_mailed and recipient.user_id != scope.actor.user_id
            else None
        )

    recipients = await list_recipients(scope, kind, permission)
    if only_user_id:
        recipients = [item for item in recipients if item.user_id == only_user_id]
    notifications = [
        Notification(
            user_id=recipient.user_id,
            property_id=scope.property.id,
            reservation_id=reservation_id,
            kind=kind,
            parameters=parameters or {},
            origin_session_id=scope.actor.device_session_id,
            is_own_change=recipient.user_id == scope.actor.user_id,
            sent_at=now,
            mail_due_at=get_mail_time(recipient),
        )
        for recipient in recipients
    ]
    scope.session.add_all(notifications)
    if any(recipient.has_device for recipient in recipients):
        await scope.session.flush()
        await queue_pushes(scope, [notification.id for notification in notifications])


async def list_recipients(
    scope: PropertyScope, kind: NotificationKind, permission: Permission
) -> list[Recipient]:
    rows = await scope.session.execute(
        RECIPIENTS_QUERY.where(
            Membership.property_id == scope.property.id,
            Membership.role.in_(list_roles_with(permission)),
            (any_(NotificationPreferences.disabled_kinds) == kind.value).is_not(True),
        )
        # FOR KEY SHARE skips a user who is being deleted, whose foreign key would fail.
        .with_for_update(read=True, key_share=True, of=Membership)
    )
    return [Recipient(*row) for row in rows]


async def queue_pushes(scope: PropertyScope, notification_ids: list[UUID]) -> None:
    """Queue each notification for its user's devices, except the device that made the change."""
    pushes = (
        select(DeviceToken.device_session_id, Notification.id)
        .join_from(Notification, DeviceToken, DeviceToken.user_id == Notification.user_id)
        .where(
            match_any(Notification.id, notification_ids),
            DeviceToken.device_session_id.is_distinct_from(Notification.origin_session_id),
        )
        # FOR KEY SHARE skips a device that is signing out, whose foreign key would fail.
        .with_for_update(read=True, key_share=True, of=DeviceToken)
    )
    queued_ids = await scope.session.scalars(
        insert(PendingPush)
        .from_select(["device_session_id", "notification_id"], pushes)
        .returning(PendingPush.notification_id)
    )
    if queued_ids.first():
        await send_broadcast(scope.session, PushBroadcast(property_id=scope.property.id))
