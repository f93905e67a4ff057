"""Events that reach every server process through PostgreSQL's LISTEN and NOTIFY."""

from typing import Literal
from uuid import UUID

from keyrack.core.schemas import Schema

EVENT_CHANNEL = "keyrack_events"


class PropertyChanged(Schema):
    type: Literal["property_changed"] = "property_changed"
    property_id: UUID
    # The device session that made the change. None for a background job.
    origin_session_id: UUID | None


class PushesQueued(Schema):
    type: Literal["pushes_queued"] = "pushes_queued"
    property_id: UUID


class InboxChanged(Schema):
    """A user has read notifications, or has changed their toggles."""

    type: Literal["inbox_changed"] = "inbox_changed"
    user_id: UUID
    origin_session_id: UUID


class MembershipChanged(Schema):
    """Sent by a trigger on `membership`, so that cascading deletes send it too."""

    type: Literal["membership_changed"]
    user_id: UUID


class DeviceSessionEnded(Schema):
    """Sent by a trigger on `device_session`, so that cascading deletes send it too."""

    type: Literal["device_session_ended"]
    device_session_id: UUID


type Event = PropertyChanged | PushesQueued | InboxChanged | MembershipChanged | DeviceSessionEnded
