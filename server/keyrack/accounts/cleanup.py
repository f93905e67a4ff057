"""Deletes expired sessions, codes, invites, idempotency keys and rate limit counters."""

from datetime import timedelta

from sqlalchemy import delete

from keyrack.core.context import AppContext
from keyrack.core.idempotency import IdempotencyKey
from keyrack.core.rate_limits import RateLimitCounter
from keyrack.models.properties import Invite
from keyrack.models.users import (
    DeviceSession,
    EmailChange,
    PasswordReset,
    RefreshToken,
    RevokedToken,
)

EXPIRING_MODELS = (
    DeviceSession,
    RefreshToken,
    RevokedToken,
    PasswordReset,
    EmailChange,
    IdempotencyKey,
    RateLimitCounter,
)
# An expired invite stays listed for this long, so that the owner can resend it.
EXPIRED_INVITE_RETENTION = timedelta(days=30)


async def delete_expired_rows(context: AppContext) -> None:
    now = context.get_current_time()
    async with context.session_factory.begin() as session:
        for model in EXPIRING_MODELS:
            await session.execute(delete(model).where(model.expires_at <= now))
        await session.execute(
            delete(Invite).where(Invite.expires_at <= now - EXPIRED_INVITE_RETENTION)
        )
