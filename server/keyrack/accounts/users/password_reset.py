"""Replacement of a forgotten password. No response reveals whether an e-mail has an account."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.users.authentication import replace_password
from keyrack.accounts.users.schemas import PasswordResetRequest
from keyrack.core.context import AppContext
from keyrack.core.errors import InvalidFieldError
from keyrack.core.mail.outbox import queue_mail
from keyrack.core.mail.rendering import render_mail
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.models.users import PasswordReset, User

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 30

RESET_MAIL_PER_ADDRESS = RateLimit("reset_mail_per_address", 20, timedelta(hours=1))
RESET_MAIL_PER_EMAIL = RateLimit("reset_mail_per_email", 5, timedelta(hours=1))
RESET_ATTEMPTS_PER_ADDRESS = RateLimit("reset_attempts_per_address", 50, timedelta(hours=1))
RESET_ATTEMPTS_PER_EMAIL = RateLimit("reset_attempts_per_email", 10, timedelta(hours=1))


def compute_reset_digest(context: AppContext, email: str, reset_code: str) -> str:
    return context.cipher.compute_digest(f"password_reset:{email}:{reset_code}".encode())


async def send_reset_code(
    context: AppContext, session: AsyncSession, email: str, client_address: str
) -> None:
    await enforce_rate_limit(context, RESET_MAIL_PER_ADDRESS, client_address)
    await enforce_rate_limit(context, RESET_MAIL_PER_EMAIL, email)
    user = await session.scalar(select(User).where(User.email == email))
    if user is None:
        return

    reset_code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_digest": compute_reset_digest(context, email, reset_code),
        "expires_at": context.get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(PasswordReset)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[PasswordReset.user_id], set_=values)
    )
    content = render_mail(
        "password_reset",
        user.language,
        reset_code=reset_code,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
    )
    queue_mail(context, session, email, content)


async def reset_password(
    context: AppContext, session: AsyncSession, request: PasswordResetRequest, client_address: str
) -> User:
    await enforce_rate_limit(context, RESET_ATTEMPTS_PER_ADDRESS, client_address)
    await enforce_rate_limit(context, RESET_ATTEMPTS_PER_EMAIL, request.email)
    code_digest = compute_reset_digest(context, request.email, request.reset_code)
    user_id = await session.scalar(
        delete(PasswordReset)
        .where(
            PasswordReset.code_digest == code_digest,
            PasswordReset.expires_at > context.get_current_time(),
        )
        .returning(PasswordReset.user_id)
    )
    if user_id is None:
        raise InvalidFieldError(
            "resetCode", "invalid_reset_code", "resetCode is incorrect, used or expired."
        )
    user = await session.get_one(User, user_id)
    await replace_password(session, user, request.new_password)
    return user
