"""The messages and close codes of the WebSocket."""

from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID

from keyrack.core.fields import limit_line
from keyrack.core.schemas import Schema
from keyrack.messaging.notifications.schemas import Acknowledgement, NotificationResponse

MAX_CLIENT_MESSAGE_SIZE_BYTES = 16 * 1024


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_MESSAGE = 4400
    UNAUTHORIZED = 4401
    MEMBERSHIP_CHANGED = 4403
    AUTHENTICATION_TIMEOUT = 4408
    TOO_MANY_SOCKETS = 4429


class AuthenticateMessage(Schema):
    type: Literal["authenticate"]
    device_token: Annotated[str, limit_line(1000)]


class AcknowledgeMessage(Acknowledgement):
    type: Literal["acknowledge"]


class ReadyMessage(Schema):
    """Every change that commits after this message is reported."""

    type: Literal["ready"] = "ready"


class HeartbeatMessage(Schema):
    type: Literal["heartbeat"] = "heartbeat"


class ChangedMessage(Schema):
    """It holds no data, because a device token must not read any. The client refetches."""

    type: Literal["changed"] = "changed"
    # None when the user's inbox or notification toggles have changed.
    property_id: UUID | None


class NotificationsMessage(Schema):
    type: Literal["notifications"] = "notifications"
    items: list[NotificationResponse]
