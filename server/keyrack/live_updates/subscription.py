import asyncio
from collections import deque
from uuid import UUID

from keyrack.core.schemas import Schema
from keyrack.live_updates.schemas import CloseCode, NotificationsMessage
from keyrack.notifications.devices import Device
from keyrack.notifications.schemas import PUSH_BATCH_SIZE, NotificationResponse


class Subscription:
    """The outgoing messages of one socket. Queueing them keeps a slow client from delaying others.

    The queue needs no limit: uvicorn's ping timeout closes a socket that has stopped reading.
    """

    def __init__(self, device: Device) -> None:
        self.device = device
        self.queue: asyncio.Queue[Schema | CloseCode] = asyncio.Queue()
        self.has_more_pushes = False
        self._sent_ids: deque[UUID] = deque(maxlen=2 * PUSH_BATCH_SIZE)

    def queue_pushes(self, batch: list[NotificationResponse]) -> None:
        """Queue those of the device's unacknowledged pushes that this socket has not sent."""
        self.has_more_pushes = len(batch) == PUSH_BATCH_SIZE
        items = [item for item in batch if item.id not in self._sent_ids]
        if items:
            self._sent_ids.extend(item.id for item in items)
            self.queue.put_nowait(NotificationsMessage(items=items))
