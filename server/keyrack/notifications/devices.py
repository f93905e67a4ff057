"""Device tokens: credentials that can receive and acknowledge pushes, and nothing else."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import APIKeyHeader
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.access.dependency import Access
from keyrack.core.context import RequestSession
from keyrack.core.encryption import hash_token
from keyrack.core.errors import UnauthorizedError
from keyrack.notifications.models import DevicePlatform, DeviceToken
from keyrack.notifications.schemas import DeviceTokenResponse
from keyrack.properties.models import Membership

DEVICE_TOKEN_HEADER = APIKeyHeader(
    name="X-Device-Token", scheme_name="DeviceToken", auto_error=False
)


@dataclass(frozen=True)
class Device:
    session_id: UUID
    user_id: UUID
    property_ids: frozenset[UUID]


async def register_device(access: Access, platform: DevicePlatform) -> DeviceTokenResponse:
    """The token is derived from the device session, so registering again returns the same one."""
    token = access.context.cipher.compute_digest(f"device:{access.device_session_id}".encode())
    values = {"token_hash": hash_token(token), "platform": platform}
    await access.session.execute(
        insert(DeviceToken)
        .values(device_session_id=access.device_session_id, user_id=access.user.id, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.device_session_id], set_=values)
    )
    return DeviceTokenResponse(user_id=access.user.id, token=token, platform=platform)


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


async def authenticate_device(
    session: RequestSession, token: Annotated[str | None, Depends(DEVICE_TOKEN_HEADER)]
) -> Device:
    if token is None:
        raise UnauthorizedError("The X-Device-Token header is required.")
    return await load_device(session, token)


RequestDevice = Annotated[Device, Depends(authenticate_device)]
