"""The life cycle of one WebSocket."""

import asyncio
from typing import NoReturn

from fastapi import WebSocket, WebSocketDisconnect

from keyrack.core.context import AppContext
from keyrack.core.schemas import Schema
from keyrack.messaging.live_updates.hub import Hub, Subscription
from keyrack.messaging.live_updates.listener import BroadcastListener
from keyrack.messaging.live_updates.schemas import (
    AcknowledgeMessage,
    AuthenticateMessage,
    CloseCode,
    HeartbeatMessage,
    ReadyMessage,
)
from keyrack.messaging.notifications.devices import Device, load_device
from keyrack.messaging.notifications.pushes import list_push_keys

AUTHENTICATION_TIMEOUT_SECONDS = 10
# A client cannot see WebSocket pings, so it needs messages to detect a dead connection.
HEARTBEAT_INTERVAL_SECONDS = 30


async def serve_socket(websocket: WebSocket, listener: BroadcastListener) -> CloseCode:
    hub = listener.hub
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        token = (await receive_message(websocket, AuthenticateMessage)).device_token
    subscription = Subscription(await authenticate_token(hub.context, token))
    await listener.ensure_listening()
    hub.add_subscription(subscription)
    try:
        # Authenticate again: a MembershipBroadcast or SessionEndBroadcast can precede
        # `add_subscription`.
        subscription.device = await authenticate_token(hub.context, token)
        await hub.deliver_pushes([subscription])
        await send_message(websocket, ReadyMessage())
        return await exchange_messages(websocket, hub, subscription)
    finally:
        hub.remove_subscription(subscription)


async def authenticate_token(context: AppContext, token: str) -> Device:
    async with context.session_factory.begin() as session:
        return await load_device(session, token)


async def exchange_messages(
    websocket: WebSocket, hub: Hub, subscription: Subscription
) -> CloseCode:
    """Send and receive until either direction ends, and return or raise its outcome."""
    try:
        async with asyncio.TaskGroup() as tasks:
            receiver = tasks.create_task(receive_acknowledgements(websocket, hub, subscription))
            close_code = await send_queued_messages(websocket, subscription)
            receiver.cancel()
    except ExceptionGroup as errors:
        raise errors.exceptions[0] from None
    return close_code


async def send_queued_messages(websocket: WebSocket, subscription: Subscription) -> CloseCode:
    while True:
        try:
            message = await asyncio.wait_for(subscription.queue.get(), HEARTBEAT_INTERVAL_SECONDS)
        except TimeoutError:
            message = HeartbeatMessage()
        if isinstance(message, CloseCode):
            return message
        await send_message(websocket, message)


async def receive_acknowledgements(
    websocket: WebSocket, hub: Hub, subscription: Subscription
) -> NoReturn:
    while True:
        message = await receive_message(websocket, AcknowledgeMessage)
        await hub.store_acknowledgements(list_push_keys(subscription.device, message))
        if subscription.has_more_pushes:
            await hub.deliver_pushes([subscription])


async def send_message(websocket: WebSocket, message: Schema) -> None:
    await websocket.send_text(message.model_dump_json(by_alias=True))


async def receive_message[Message: Schema](
    websocket: WebSocket, message_type: type[Message]
) -> Message:
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(frame["code"])
    return message_type.model_validate_json(frame.get("text") or "")
