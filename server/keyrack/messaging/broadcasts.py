"""Messages that reach every server process through PostgreSQL's LISTEN and NOTIFY."""

from typing import Literal
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import LockedScope, PropertyChanged
from keyrack.core.prepared_queries import execute_prepared
from keyrack.core.schemas import Schema

BROADCAST_CHANNEL = "keyrack_events"
NOTIFY_QUERY = select(func.pg_notify(BROADCAST_CHANNEL, bindparam("payload", type_=Text)))


class PropertyBroadcast(Schema):
    type: Literal["property_changed"] = "property_changed"
    property_id: UUID
    # The device session that made the change. None for a background job.
    origin_session_id: UUID | None


class PushBroadcast(Schema):
    type: Literal["pushes_queued"] = "pushes_queued"
    property_id: UUID


class InboxBroadcast(Schema):
    """A user has read notifications, or has changed their toggles."""

    type: Literal["inbox_changed"] = "inbox_changed"
    user_id: UUID
    origin_session_id: UUID


class MembershipBroadcast(Schema):
    """Sent by a trigger on `membership`, so that cascading deletes send it too."""

    type: Literal["membership_changed"]
    user_id: UUID


class SessionEndBroadcast(Schema):
    """Sent by a trigger on `device_session`, so that cascading deletes send it too."""

    type: Literal["device_session_ended"]
    device_session_id: UUID


type Broadcast = (
    PropertyBroadcast | PushBroadcast | InboxBroadcast | MembershipBroadcast | SessionEndBroadcast
)


async def send_broadcast(session: AsyncSession, broadcast: Broadcast) -> None:
    """PostgreSQL delivers equal messages of one transaction once, and only if it commits."""
    await execute_prepared(session, NOTIFY_QUERY, {"payload": broadcast.model_dump_json()})


async def broadcast_property_change(scope: LockedScope, _event: PropertyChanged) -> None:
    broadcast = PropertyBroadcast(
        property_id=scope.property.id, origin_session_id=scope.actor.device_session_id
    )
    await send_broadcast(scope.session, broadcast)
