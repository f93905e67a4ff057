"""Writes notifications in the transaction of the change that they report."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    DateTime,
    Executable,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    func,
    insert,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB

from keyrack.accounts.access.permissions import Permission, list_roles_with
from keyrack.accounts.access.scope import LockedScope, PropertyScope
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

MAIL_FALLBACK_DELAY = timedelta(seconds=30)
MAIL_FALLBACK_KINDS = {NotificationKind.NEW, NotificationKind.CANCELLED}
# An action that is not listed sends no notification.
KIND_BY_ACTION = {
    HistoryAction.CREATED: NotificationKind.NEW,
    HistoryAction.EDITED: NotificationKind.MODIFIED,
    HistoryAction.MOVED: NotificationKind.MODIFIED,
    HistoryAction.NO_SHOW: NotificationKind.MODIFIED,
    HistoryAction.CANCELLED: NotificationKind.CANCELLED,
}


async def notify_reservation_change(scope: LockedScope, event: ReservationChanged) -> None:
    if event.action in KIND_BY_ACTION and not scope.notifications_suppressed:
        reservation = event.reservation
        await notify_of_reservation(
            scope, KIND_BY_ACTION[event.action], reservation, reservation.unit_id
        )


async def notify_of_reservation(
    scope: PropertyScope, kind: NotificationKind, reservation: Reservation, unit_id: UUID
) -> None:
    unit = await scope.session.get_one(Unit, unit_id)
    channel = await scope.session.get_one(Channel, reservation.channel_id)
    parameters: NotificationParameters = {
        "guestName": reservation.main_guest_name,
        "unitName": unit.name,
        "channelName": channel.name,
        "arrival": reservation.arrival.isoformat(),
        "departure": reservation.departure.isoformat(),
    }
    await notify_members(scope, kind, parameters, reservation_id=reservation.id)


async def notify_members(
    scope: PropertyScope,
    kind: NotificationKind,
    parameters: NotificationParameters | None = None,
    *,
    reservation_id: UUID | None = None,
    permission: Permission = Permission.VIEW_RESERVATIONS,
) -> None:
    """Notify the members who have `permission` and have not turned `kind` off.

    `parameters` must not hold a document number or a birth date.
    """
    now = scope.get_current_time()
    connection = await scope.session.connection()
    await scope.session.flush()
    queued_pushes = await connection.execute(
        NOTIFY_MEMBERS_STATEMENT,
        {
            "property": scope.property.id,
            "roles": list_roles_with(permission),
            "reservation": reservation_id,
            "notification_kind": kind.value,
            "content": parameters or {},
            "actor": scope.actor.user_id,
            "origin_session": scope.actor.device_session_id,
            "now": now,
            "mail_time": now + MAIL_FALLBACK_DELAY if kind in MAIL_FALLBACK_KINDS else None,
        },
    )
    if queued_pushes.first():
        await send_broadcast(scope.session, PushBroadcast(property_id=scope.property.id))


def insert_notifications() -> CTE:
    kind = bindparam("notification_kind", type_=Text)
    is_own_change = Membership.user_id.is_not_distinct_from(bindparam("actor", type_=Uuid))
    is_mailed = and_(~is_own_change, NotificationPreferences.mail_fallback.is_not(False))
    columns: dict[str, Any] = {
        "id": func.gen_random_uuid(),
        "user_id": Membership.user_id,
        "property_id": Membership.property_id,
        "reservation_id": bindparam("reservation", type_=Uuid),
        "kind": kind,
        "parameters": bindparam("content", type_=JSONB),
        "origin_session_id": bindparam("origin_session", type_=Uuid),
        "is_own_change": is_own_change,
        "sent_at": bindparam("now", type_=DateTime(timezone=True)),
        "mail_due_at": case((is_mailed, bindparam("mail_time", type_=DateTime(timezone=True)))),
    }
    rows = (
        select(*columns.values())
        .select_from(Membership)
        .outerjoin(NotificationPreferences, NotificationPreferences.user_id == Membership.user_id)
        .where(
            Membership.property_id == bindparam("property"),
            Membership.role.in_(bindparam("roles")),
            (any_(NotificationPreferences.disabled_kinds) == kind).is_not(True),
        )
        # FOR KEY SHARE skips a user who is being deleted, whose foreign key would fail.
        .with_for_update(read=True, key_share=True, of=Membership)
    )
    return (
        insert(Notification)
        .from_select(list(columns), rows)
        .returning(Notification.id, Notification.user_id, Notification.origin_session_id)
        .cte()
    )


def insert_pushes(notifications: CTE) -> Executable:
    """Queue each notification for its user's devices, except the device that made the change."""
    pushes = (
        select(DeviceToken.device_session_id, notifications.c.id)
        .where(
            DeviceToken.user_id == notifications.c.user_id,
            DeviceToken.device_session_id.is_distinct_from(notifications.c.origin_session_id),
        )
        # FOR KEY SHARE skips a device that is signing out, whose foreign key would fail.
        .with_for_update(read=True, key_share=True, of=DeviceToken)
    )
    return (
        insert(PendingPush)
        .from_select(["device_session_id", "notification_id"], pushes)
        .returning(PendingPush.notification_id)
    )


# Built once, because every booking runs it.
NOTIFY_MEMBERS_STATEMENT = insert_pushes(insert_notifications())
