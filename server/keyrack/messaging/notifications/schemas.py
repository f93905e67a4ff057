from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.schemas import Schema
from keyrack.models.notifications import DevicePlatform, NotificationKind, NotificationParameters

PUSH_BATCH_SIZE = 100


class NotificationResponse(Schema):
    id: UUID
    user_id: UUID
    property_id: UUID
    property_name: str
    has_other_properties: bool = Field(description="The user is a member of another property too.")
    reservation_id: UUID | None
    kind: NotificationKind
    parameters: NotificationParameters = Field(description="The values of the kind's text.")
    title: str = Field(description="In the user's language.")
    sent_at: datetime
    read: bool


class UnreadCount(Schema):
    unread_count: int


class PreferencesResponse(Schema):
    kinds: dict[NotificationKind, bool]
    mail_fallback: bool


class PreferencesUpdate(Schema):
    kinds: dict[NotificationKind, bool] = Field(default_factory=dict, fail_fast=True)
    mail_fallback: bool | None = None


class DeviceRegistration(Schema):
    platform: DevicePlatform


class DeviceTokenResponse(Schema):
    user_id: UUID
    token: str
    platform: DevicePlatform


class Acknowledgement(Schema):
    notification_ids: Annotated[list[UUID], Field(min_length=1, max_length=PUSH_BATCH_SIZE)]
