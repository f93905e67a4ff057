"""The life cycle of a device session: start, refresh and end."""

import secrets
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.tokens import derive_next_refresh_token, encode_access_token
from keyrack.accounts.users.schemas import SessionResponse, UserResponse
from keyrack.core.context import AppContext
from keyrack.core.encryption import hash_token
from keyrack.models.users import DeviceSession, RefreshToken, RevokedToken, SignOutReason, User

REFRESH_TOKEN_LIFETIME = timedelta(days=90)


async def start_device_session(
    context: AppContext, session: AsyncSession, user: User
) -> SessionResponse:
    now = context.get_current_time()
    device_session = DeviceSession(
        user_id=user.id, token_generation=1, created_at=now, expires_at=now + REFRESH_TOKEN_LIFETIME
    )
    session.add(device_session)
    await session.flush()
    refresh_token = secrets.token_hex(32)
    store_refresh_token(session, device_session, refresh_token)
    return build_session_response(context, user, device_session, refresh_token)


async def refresh_device_session(
    context: AppContext, session: AsyncSession, refresh_token: str
) -> SessionResponse | None:
    """Exchange `refresh_token` for its successor. Return None if the token is rejected.

    A token stays valid until its successor is used, because the response that carried the
    successor may have been lost. Use of an older token proves that it was copied, and ends
    the device session.
    """
    now = context.get_current_time()
    result = await session.execute(
        select(RefreshToken.generation, DeviceSession, User)
        .join_from(RefreshToken, DeviceSession)
        .join(User)
        .where(RefreshToken.token_hash == hash_token(refresh_token), RefreshToken.expires_at > now)
        .with_for_update(of=DeviceSession, key_share=True)
    )
    row = result.one_or_none()
    if row is None:
        return None
    generation, device_session, user = row
    if generation < device_session.token_generation - 1:
        await revoke_device_sessions(session, "token_reused", DeviceSession.id == device_session.id)
        return None

    next_token = derive_next_refresh_token(context, refresh_token)
    if generation == device_session.token_generation:
        device_session.token_generation += 1
        device_session.expires_at = now + REFRESH_TOKEN_LIFETIME
        store_refresh_token(session, device_session, next_token)
    return build_session_response(context, user, device_session, next_token)


async def end_device_session(session: AsyncSession, refresh_token: str) -> None:
    await session.execute(
        delete(DeviceSession).where(
            DeviceSession.id == RefreshToken.device_session_id,
            RefreshToken.token_hash == hash_token(refresh_token),
        )
    )


async def revoke_device_sessions(
    session: AsyncSession, reason: SignOutReason, *conditions: ColumnElement[bool]
) -> None:
    """Delete the device sessions that match `conditions`, and keep `reason` for their tokens."""
    # The lock keeps a concurrent refresh from adding a token after the tokens have been copied.
    result = await session.scalars(select(DeviceSession.id).where(*conditions).with_for_update())
    device_session_ids = result.all()
    tokens = select(RefreshToken.token_hash, literal(reason), RefreshToken.expires_at).where(
        RefreshToken.device_session_id.in_(device_session_ids)
    )
    await session.execute(
        insert(RevokedToken).from_select(["token_hash", "reason", "expires_at"], tokens)
    )
    await session.execute(delete(DeviceSession).where(DeviceSession.id.in_(device_session_ids)))


async def load_sign_out_reason(session: AsyncSession, refresh_token: str) -> SignOutReason:
    """Explain a rejected `refresh_token`. An unknown token counts as expired."""
    revoked_token = await session.get(RevokedToken, hash_token(refresh_token))
    return revoked_token.reason if revoked_token else "session_expired"


def store_refresh_token(
    session: AsyncSession, device_session: DeviceSession, refresh_token: str
) -> None:
    session.add(
        RefreshToken(
            token_hash=hash_token(refresh_token),
            device_session_id=device_session.id,
            generation=device_session.token_generation,
            expires_at=device_session.expires_at,
        )
    )


def build_session_response(
    context: AppContext, user: User, device_session: DeviceSession, refresh_token: str
) -> SessionResponse:
    return SessionResponse(
        access_token=encode_access_token(context, device_session),
        refresh_token=refresh_token,
        user=UserResponse.model_validate(user),
    )
