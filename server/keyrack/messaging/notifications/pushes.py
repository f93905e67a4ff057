"""Each device's queue of pushes. A push stays queued until the device acknowledges it."""

from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, delete, func, literal, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.database import match_any
from keyrack.messaging.notifications.devices import Device
from keyrack.messaging.notifications.responses import (
    NOTIFICATION_QUERY,
    build_notification_response,
)
from keyrack.messaging.notifications.schemas import (
    PUSH_BATCH_SIZE,
    Acknowledgement,
    NotificationResponse,
)
from keyrack.models.notifications import Notification, PendingPush


class PushKey(NamedTuple):
    device_session_id: UUID
    notification_id: UUID


def list_push_keys(device: Device, acknowledgement: Acknowledgement) -> list[PushKey]:
    return [PushKey(device.session_id, id) for id in acknowledgement.notification_ids]


async def load_push_batches(
    session: AsyncSession, devices: list[Device]
) -> defaultdict[UUID, list[NotificationResponse]]:
    """Return the oldest unread pushes of each device, keyed by `Device.session_id`."""
    session_ids = [device.session_id for device in devices]
    position = func.row_number().over(
        partition_by=PendingPush.device_session_id, order_by=Notification.sequence_number
    )
    queued = (
        NOTIFICATION_QUERY.add_columns(PendingPush.device_session_id, position.label("position"))
        .join(PendingPush, PendingPush.notification_id == Notification.id)
        .where(match_any(PendingPush.device_session_id, session_ids), ~Notification.read)
        .subquery()
    )
    result = await session.execute(
        select(queued).where(queued.c.position <= PUSH_BATCH_SIZE).order_by(queued.c.position)
    )
    batches = defaultdict(list)
    for row in result.mappings():
        batches[row["device_session_id"]].append(build_notification_response(row, read=False))
    return batches


async def acknowledge_pushes(session: AsyncSession, push_keys: list[PushKey]) -> None:
    """Remove the pushes from their devices' queues and cancel their fallback mail."""
    # Two arrays, because PostgreSQL's parser overflows its stack on thousands of pairs.
    session_ids = literal([key.device_session_id for key in push_keys], ARRAY(Uuid))
    notification_ids = literal([key.notification_id for key in push_keys], ARRAY(Uuid))
    keys = select(func.unnest(session_ids), func.unnest(notification_ids))
    acknowledged_ids = await session.scalars(
        delete(PendingPush)
        .where(tuple_(PendingPush.device_session_id, PendingPush.notification_id).in_(keys))
        .returning(PendingPush.notification_id)
    )
    await session.execute(
        update(Notification)
        .where(match_any(Notification.id, acknowledged_ids), Notification.mail_due_at.is_not(None))
        .values(mail_due_at=None)
    )
