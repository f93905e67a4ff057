"""A user's notifications, from all of their properties."""

from uuid import UUID

from sqlalchemy import func, select, update

from keyrack.access.dependency import Access
from keyrack.core.errors import NotFoundError
from keyrack.core.pagination import PageQuery, decode_cursor, split_page
from keyrack.core.schemas import Page
from keyrack.live_updates.events import EVENT_CHANNEL, InboxChanged
from keyrack.notifications.models import Notification
from keyrack.notifications.responses import NOTIFICATION_QUERY, build_response
from keyrack.notifications.schemas import NotificationResponse

MAX_SEQUENCE_NUMBER = 2**63 - 1

MARK_AS_READ = update(Notification).values(read=True, mail_due_at=None)


async def list_notifications(access: Access, query: PageQuery) -> Page[NotificationResponse]:
    statement = NOTIFICATION_QUERY.where(Notification.user_id == access.user.id)
    if query.cursor:
        # A forged cursor can exceed the range of bigint.
        last_number = min(max(decode_cursor(query.cursor, int), 0), MAX_SEQUENCE_NUMBER)
        statement = statement.where(Notification.sequence_number < last_number)
    result = await access.session.execute(
        statement.order_by(Notification.sequence_number.desc()).limit(query.limit + 1)
    )
    rows, next_cursor = split_page(
        result.mappings().all(), query.limit, lambda row: row["sequence_number"]
    )
    session_id = access.device_session_id
    items = [
        build_response(row, read=row["read"] or row["origin_session_id"] == session_id)
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread_notifications(access: Access) -> int:
    result = await access.session.execute(
        select(func.count()).where(
            Notification.user_id == access.user.id,
            Notification.property_id.in_(access.scopes),
            Notification.origin_session_id.is_distinct_from(access.device_session_id),
            ~Notification.read,
        )
    )
    return result.scalar_one()


async def mark_notification_read(access: Access, notification_id: UUID) -> None:
    updated_id = await access.session.scalar(
        MARK_AS_READ.where(
            Notification.id == notification_id,
            Notification.user_id == access.user.id,
            Notification.property_id.in_(access.scopes),
        ).returning(Notification.id)
    )
    if updated_id is None:
        raise NotFoundError(f"Notification {notification_id} was not found.")
    await publish_inbox_change(access)


async def mark_all_notifications_read(access: Access) -> None:
    await access.session.execute(
        MARK_AS_READ.where(Notification.user_id == access.user.id, ~Notification.read)
    )
    await publish_inbox_change(access)


async def publish_inbox_change(access: Access) -> None:
    event = InboxChanged(user_id=access.user.id, origin_session_id=access.device_session_id)
    await access.session.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
