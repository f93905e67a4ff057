"""Each device's queue of pushes. A push stays queued until the device acknowledges it."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.notifications.devices import Device
from keyrack.notifications.models import Notification, PendingPush
from keyrack.notifications.responses import NOTIFICATION_QUERY, build_response
from keyrack.notifications.schemas import PUSH_BATCH_SIZE, NotificationResponse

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


async def acknowledge_pushes(
    session: AsyncSession, device: Device, notification_ids: list[UUID]
) -> None:
    """Remove the pushes from the device's queue and cancel their fallback mail."""
    acknowledged = (
        delete(PendingPush)
        .where(
            PendingPush.device_session_id == device.session_id,
            PendingPush.notification_id.in_(notification_ids),
        )
        .returning(PendingPush.notification_id)
        .cte()
    )
    await session.execute(
        update(Notification)
        .where(
            Notification.id == acknowledged.c.notification_id, Notification.mail_due_at.is_not(None)
        )
        .values(mail_due_at=None)
        .execution_options(synchronize_session=False)
    )
