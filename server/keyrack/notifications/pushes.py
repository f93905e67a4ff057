"""Each device's queue of pushes. A push stays queued until the device acknowledges it."""

from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.notifications.devices import Device
from keyrack.notifications.models import Notification, PendingPush
from keyrack.notifications.responses import NOTIFICATION_QUERY, build_response
from keyrack.notifications.schemas import PUSH_BATCH_SIZE, Acknowledgement, NotificationResponse

QUEUE_POSITION = func.row_number().over(
    partition_by=PendingPush.device_session_id, order_by=Notification.sequence_number
)
QUEUED_PUSHES = (
    NOTIFICATION_QUERY.add_columns(PendingPush.device_session_id, QUEUE_POSITION.label("position"))
    .join(PendingPush, PendingPush.notification_id == Notification.id)
    .where(
        PendingPush.device_session_id == any_(bindparam("session_ids", type_=ARRAY(Uuid))),
        ~Notification.read,
    )
    .subquery()
)
FIRST_BATCHES_QUERY = (
    select(QUEUED_PUSHES)
    .where(QUEUED_PUSHES.c.position <= PUSH_BATCH_SIZE)
    .order_by(QUEUED_PUSHES.c.position)
)
ACKNOWLEDGE_PUSHES = text("""
    WITH acknowledged AS (
        DELETE FROM pending_push
        WHERE (device_session_id, notification_id) IN (
            SELECT * FROM unnest(CAST(:session_ids AS uuid[]), CAST(:notification_ids AS uuid[]))
        )
        RETURNING notification_id
    )
    UPDATE notification SET mail_due_at = NULL
    WHERE id IN (SELECT notification_id FROM acknowledged) AND mail_due_at IS NOT NULL
""")


class PushKey(NamedTuple):
    device_session_id: UUID
    notification_id: UUID


def list_push_keys(device: Device, acknowledgement: Acknowledgement) -> list[PushKey]:
    return [PushKey(device.session_id, id) for id in acknowledgement.notification_ids]


async def load_push_batches(
    session: AsyncSession, devices: list[Device]
) -> defaultdict[UUID, list[NotificationResponse]]:
    """Return the oldest unread pushes of each device, keyed by `Device.session_id`."""
    result = await session.execute(
        FIRST_BATCHES_QUERY, {"session_ids": [device.session_id for device in devices]}
    )
    batches = defaultdict(list)
    for row in result.mappings():
        batches[row["device_session_id"]].append(build_response(row, read=False))
    return batches


async def acknowledge_pushes(session: AsyncSession, push_keys: list[PushKey]) -> None:
    """Remove the pushes from their devices' queues and cancel their fallback mail."""
    await session.execute(
        ACKNOWLEDGE_PUSHES,
        {
            "session_ids": [key.device_session_id for key in push_keys],
            "notification_ids": [key.notification_id for key in push_keys],
        },
    )
