"""Replacement of a forgotten password. No response reveals whether an e-mail has an account."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.users.authentication import replace_password
from keyrack.accounts.users.mailed_codes import CODE_LIFETIME_MINUTES, is_code_valid, issue_code
from keyrack.accounts.users.schemas import PasswordResetRequest
from keyrack.core.context import AppContext
from keyrack.core.errors import InvalidFieldError
from keyrack.core.mail.outbox import queue_mail
from keyrack.core.mail.rendering import render_mail
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.models.users import PasswordReset, User

RESET_MAIL_PER_ADDRESS = RateLimit("reset_mail_per_address", 20, timedelta(hours=1))
RESET_MAIL_PER_EMAIL = RateLimit("reset_mail_per_email", 5, timedelta(hours=1))
RESET_ATTEMPTS_PER_ADDRESS = RateLimit("reset_attempts_per_address", 50, timedelta(hours=1))
RESET_ATTEMPTS_PER_EMAIL = RateLimit("reset_attempts_per_email", 10, timedelta(hours=1))


async def lock_user(session: AsyncSession, email: str) -> User | None:
    """Take the lock of `lock_account` for a user who is not signed in."""
    query = select(User).where(User.email == email).with_for_update(key_share=True)
    return (await session.scalars(query)).one_or_none()


async def send_reset_code(
    context: AppContext, session: AsyncSession, email: str, client_address: str
) -> None:
    await enforce_rate_limit(context, RESET_MAIL_PER_ADDRESS, client_address)
    await enforce_rate_limit(context, RESET_MAIL_PER_EMAIL, email)
    user = await lock_user(session, email)
    if user is None:
        return

    reset_code = await issue_code(context, session, PasswordReset, user, email)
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
    user = await lock_user(session, request.email)
    if user is None or not await is_code_valid(
        context, session, PasswordReset, user, email=request.email, code=request.reset_code
    ):
        raise InvalidFieldError(
            "resetCode", "invalid_reset_code", "resetCode is incorrect, used or expired."
        )
    await replace_password(session, user, request.new_password, reason="password_reset")
    return user
