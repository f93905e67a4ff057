"""Routes broadcasts to the sockets of this server process."""

import asyncio
from collections import deque
from collections.abc import Callable
from uuid import UUID

from keyrack.core.context import AppContext
from keyrack.core.schemas import Schema
from keyrack.messaging.broadcasts import (
    Broadcast,
    InboxBroadcast,
    MembershipBroadcast,
    PropertyBroadcast,
    PushBroadcast,
    SessionEndBroadcast,
)
from keyrack.messaging.live_updates.schemas import ChangedMessage, CloseCode, NotificationsMessage
from keyrack.messaging.notifications.devices import Device
from keyrack.messaging.notifications.pushes import PushKey, acknowledge_pushes, load_push_batches
from keyrack.messaging.notifications.schemas import PUSH_BATCH_SIZE, NotificationResponse

# A device can reconnect before its previous socket is known to be dead.
MAX_SOCKETS_PER_DEVICE = 5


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


class Hub:
    def __init__(self, context: AppContext) -> None:
        self.context = context
        self._subscriptions: set[Subscription] = set()
        self._unstored_keys: set[PushKey] = set()
        self._acknowledgement_lock = asyncio.Lock()

    def add_subscription(self, subscription: Subscription) -> None:
        session_id = subscription.device.session_id
        siblings = self._find_subscriptions(lambda device: device.session_id == session_id)
        if len(siblings) >= MAX_SOCKETS_PER_DEVICE:
            self._close_subscriptions(siblings, CloseCode.TOO_MANY_SOCKETS)
        self._subscriptions.add(subscription)

    def remove_subscription(self, subscription: Subscription) -> None:
        self._subscriptions.discard(subscription)

    def close_all_subscriptions(self) -> None:
        self._close_subscriptions(list(self._subscriptions), CloseCode.TRY_AGAIN_LATER)

    async def dispatch_broadcast(self, broadcast: Broadcast) -> None:
        subscriptions = self._find_subscriptions(build_device_filter(broadcast))
        match broadcast:
            case PropertyBroadcast() | InboxBroadcast():
                report_change(subscriptions, broadcast)
            case PushBroadcast():
                await self.deliver_pushes(subscriptions)
            case MembershipBroadcast():
                self._close_subscriptions(subscriptions, CloseCode.MEMBERSHIP_CHANGED)
            case SessionEndBroadcast():
                self._close_subscriptions(subscriptions, CloseCode.UNAUTHORIZED)

    async def deliver_pushes(self, subscriptions: list[Subscription]) -> None:
        if not subscriptions:
            return
        async with self.context.session_factory.begin() as session:
            batches = await load_push_batches(session, [item.device for item in subscriptions])
        for subscription in subscriptions:
            subscription.queue_pushes(batches[subscription.device.session_id])

    async def store_acknowledgements(self, push_keys: list[PushKey]) -> None:
        """Store `push_keys`. Concurrent calls wait for the lock and share one transaction."""
        self._unstored_keys.update(push_keys)
        async with self._acknowledgement_lock:
            batch = list(self._unstored_keys)
            if batch:
                async with self.context.session_factory.begin() as session:
                    await acknowledge_pushes(session, batch)
                # Remove `batch` only after the commit, so that the next call retries it if this one
                # is cancelled.
                self._unstored_keys.difference_update(batch)

    def _find_subscriptions(self, is_match: Callable[[Device], bool]) -> list[Subscription]:
        return [item for item in self._subscriptions if is_match(item.device)]

    def _close_subscriptions(self, subscriptions: list[Subscription], code: CloseCode) -> None:
        for subscription in subscriptions:
            self.remove_subscription(subscription)
            subscription.queue.put_nowait(code)


def build_device_filter(broadcast: Broadcast) -> Callable[[Device], bool]:
    match broadcast:
        case PropertyBroadcast(property_id=property_id) | PushBroadcast(property_id=property_id):
            return lambda device: property_id in device.property_ids
        case InboxBroadcast(user_id=user_id) | MembershipBroadcast(user_id=user_id):
            return lambda device: device.user_id == user_id
        case SessionEndBroadcast(device_session_id=session_id):
            return lambda device: device.session_id == session_id


def report_change(
    subscriptions: list[Subscription], broadcast: PropertyBroadcast | InboxBroadcast
) -> None:
    """Queue a ChangedMessage for each subscription, except that of `origin_session_id`."""
    property_id = broadcast.property_id if isinstance(broadcast, PropertyBroadcast) else None
    message = ChangedMessage(property_id=property_id)
    for subscription in subscriptions:
        if subscription.device.session_id != broadcast.origin_session_id:
            subscription.queue.put_nowait(message)
