"""Device tokens: credentials that can receive and acknowledge pushes, and nothing else."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.caller import Caller
from keyrack.core.encryption import hash_token
from keyrack.core.errors import UnauthorizedError
from keyrack.messaging.notifications.schemas import DeviceTokenResponse
from keyrack.models.notifications import DevicePlatform, DeviceToken
from keyrack.models.properties import Membership


@dataclass(frozen=True)
class Device:
    session_id: UUID
    user_id: UUID
    property_ids: frozenset[UUID]


async def register_device(caller: Caller, platform: DevicePlatform) -> DeviceTokenResponse:
    """Derive the token from `device_session_id`, so that a repeated call returns the same one."""
    token = caller.context.cipher.compute_digest(f"device:{caller.device_session_id}".encode())
    values = {"token_hash": hash_token(token), "platform": platform}
    await caller.session.execute(
        insert(DeviceToken)
        .values(device_session_id=caller.device_session_id, user_id=caller.user.id, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.device_session_id], set_=values)
    )
    return DeviceTokenResponse(user_id=caller.user.id, token=token, platform=platform)


async def load_device(session: AsyncSession, token: str) -> Device:
    result = await session.execute(
        select(DeviceToken.device_session_id, DeviceToken.user_id, Membership.property_id)
        .outerjoin(Membership, Membership.user_id == DeviceToken.user_id)
        .where(DeviceToken.token_hash == hash_token(token))
    )
    rows = result.all()
    if not rows:
        raise UnauthorizedError("The device token is invalid or has been revoked.")
    property_ids = frozenset(row.property_id for row in rows if row.property_id)
    return Device(rows[0].device_session_id, rows[0].user_id, property_ids)
