"""A user's notifications, from all of their properties."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, update

from keyrack.accounts.access.caller import Caller
from keyrack.core.context import AppContext
from keyrack.core.errors import NotFoundError
from keyrack.core.pagination import PageQuery, decode_cursor, split_page
from keyrack.core.schemas import Page
from keyrack.messaging.broadcasts import InboxBroadcast, send_broadcast
from keyrack.messaging.notifications.responses import (
    NOTIFICATION_QUERY,
    build_notification_response,
)
from keyrack.messaging.notifications.schemas import NotificationResponse
from keyrack.models.notifications import Notification, PendingPush
from keyrack.models.users import DeviceSession

MAX_SEQUENCE_NUMBER = 2**63 - 1

MARK_AS_READ = update(Notification).values(read=True, mail_due_at=None)
NOTIFICATION_RETENTION = timedelta(days=90)
PUSH_RETENTION = timedelta(days=7)


def build_unread_condition(caller: Caller) -> ColumnElement[bool]:
    """A user's own change is unread only on the other devices that were signed in at the time."""
    signed_in_at = (
        select(DeviceSession.created_at)
        .where(DeviceSession.id == caller.device_session_id)
        .scalar_subquery()
    )
    return and_(
        ~Notification.read,
        Notification.origin_session_id.is_distinct_from(caller.device_session_id),
        ~Notification.is_own_change | (Notification.sent_at > signed_in_at),
    )


async def list_notifications(caller: Caller, query: PageQuery) -> Page[NotificationResponse]:
    is_unread = build_unread_condition(caller).label("is_unread")
    statement = NOTIFICATION_QUERY.add_columns(is_unread).where(
        Notification.user_id == caller.user.id
    )
    if query.cursor:
        # A forged cursor can exceed the range of bigint.
        last_number = min(max(decode_cursor(query.cursor, int), 0), MAX_SEQUENCE_NUMBER)
        statement = statement.where(Notification.sequence_number < last_number)
    result = await caller.session.execute(
        statement.order_by(Notification.sequence_number.desc()).limit(query.limit + 1)
    )
    rows, next_cursor = split_page(
        result.mappings().all(), query.limit, lambda row: row["sequence_number"]
    )
    items = [build_notification_response(row, read=not row["is_unread"]) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread_notifications(caller: Caller) -> int:
    result = await caller.session.execute(
        select(func.count()).where(
            Notification.user_id == caller.user.id,
            Notification.property_id.in_(caller.scopes),
            build_unread_condition(caller),
        )
    )
    return result.scalar_one()


async def mark_notification_read(caller: Caller, notification_id: UUID) -> None:
    updated_id = await caller.session.scalar(
        MARK_AS_READ.where(
            Notification.id == notification_id,
            Notification.user_id == caller.user.id,
            Notification.property_id.in_(caller.scopes),
        ).returning(Notification.id)
    )
    if updated_id is None:
        raise NotFoundError(f"Notification {notification_id} was not found.")
    await broadcast_inbox_change(caller)


async def mark_all_notifications_read(caller: Caller) -> None:
    await caller.session.execute(
        MARK_AS_READ.where(Notification.user_id == caller.user.id, ~Notification.read)
    )
    await broadcast_inbox_change(caller)


async def broadcast_inbox_change(caller: Caller) -> None:
    broadcast = InboxBroadcast(user_id=caller.user.id, origin_session_id=caller.device_session_id)
    await send_broadcast(caller.session, broadcast)


async def delete_old_notifications(context: AppContext) -> None:
    now = context.get_current_time()
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(PendingPush).where(
                PendingPush.notification_id == Notification.id,
                Notification.sent_at <= now - PUSH_RETENTION,
            )
        )
        await session.execute(
            delete(Notification).where(Notification.sent_at <= now - NOTIFICATION_RETENTION)
        )
