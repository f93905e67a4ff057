"""Routes events to the sockets of this server process."""

import asyncio
from collections.abc import Callable

from keyrack.core.context import AppContext
from keyrack.live_updates.events import (
    DeviceSessionEnded,
    Event,
    InboxChanged,
    MembershipChanged,
    PropertyChanged,
    PushesQueued,
)
from keyrack.live_updates.schemas import ChangedMessage, CloseCode
from keyrack.live_updates.subscription import Subscription
from keyrack.notifications.devices import Device
from keyrack.notifications.pushes import PushKey, acknowledge_pushes, load_push_batches

# A device can reconnect before its previous socket is known to be dead.
MAX_SOCKETS_PER_DEVICE = 5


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

    async def dispatch_event(self, event: Event) -> None:
        subscriptions = self._find_subscriptions(build_device_filter(event))
        match event:
            case PropertyChanged() | InboxChanged():
                report_change(subscriptions, event)
            case PushesQueued():
                await self.deliver_pushes(subscriptions)
            case MembershipChanged():
                self._close_subscriptions(subscriptions, CloseCode.MEMBERSHIP_CHANGED)
            case DeviceSessionEnded():
                self._close_subscriptions(subscriptions, CloseCode.UNAUTHORIZED)

    async def deliver_pushes(self, subscriptions: list[Subscription]) -> None:
        if not subscriptions:
            return
        async with self.context.session_factory() as session:
            batches = await load_push_batches(session, [item.device for item in subscriptions])
        for subscription in subscriptions:
            subscription.queue_pushes(batches[subscription.device.session_id])

    async def store_acknowledgements(self, push_keys: list[PushKey]) -> None:
        """All devices acknowledge a push at once, so those that wait share one transaction."""
        self._unstored_keys.update(push_keys)
        async with self._acknowledgement_lock:
            batch = list(self._unstored_keys)
            if batch:
                async with self.context.session_factory.begin() as session:
                    await acknowledge_pushes(session, batch)
                # Only after the commit: a closing socket cancels this call, and another retries.
                self._unstored_keys.difference_update(batch)

    def _find_subscriptions(self, is_match: Callable[[Device], bool]) -> list[Subscription]:
        return [item for item in self._subscriptions if is_match(item.device)]

    def _close_subscriptions(self, subscriptions: list[Subscription], code: CloseCode) -> None:
        for subscription in subscriptions:
            self.remove_subscription(subscription)
            subscription.queue.put_nowait(code)


def build_device_filter(event: Event) -> Callable[[Device], bool]:
    match event:
        case PropertyChanged(property_id=property_id) | PushesQueued(property_id=property_id):
            return lambda device: property_id in device.property_ids
        case InboxChanged(user_id=user_id) | MembershipChanged(user_id=user_id):
            return lambda device: device.user_id == user_id
        case DeviceSessionEnded(device_session_id=session_id):
            return lambda device: device.session_id == session_id


def report_change(subscriptions: list[Subscription], event: PropertyChanged | InboxChanged) -> None:
    """The device that made the change is skipped, because it refetches after its own write."""
    property_id = event.property_id if isinstance(event, PropertyChanged) else None
    message = ChangedMessage(property_id=property_id)
    for subscription in subscriptions:
        if subscription.device.session_id != event.origin_session_id:
            subscription.queue.put_nowait(message)
