"""Creation and authentication of users."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.team.acceptance import AlreadyMemberError, accept_invite, verify_invite_code
from keyrack.accounts.users.mailed_codes import delete_mailed_codes
from keyrack.accounts.users.passwords import hash_password, verify_password
from keyrack.accounts.users.schemas import SignInRequest, SignUpRequest
from keyrack.accounts.users.sessions import revoke_device_sessions
from keyrack.core.context import AppContext
from keyrack.core.errors import ApiError, InvalidFieldError, UnauthorizedError
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit, reset_rate_limit
from keyrack.models.users import DeviceSession, SignOutReason, User

SIGN_UP_PER_ADDRESS = RateLimit("sign_up_per_address", 10, timedelta(hours=1))
SIGN_IN_PER_ADDRESS = RateLimit("sign_in_per_address", 100, timedelta(minutes=15))
# The key includes `client_address`, so that one client cannot lock out another's `email`.
SIGN_IN_PER_EMAIL_AND_ADDRESS = RateLimit(
    "sign_in_per_email_and_address", 10, timedelta(minutes=15)
)
SIGN_IN_PER_EMAIL = RateLimit("sign_in_per_email", 100, timedelta(hours=1))


class InviteRequiredError(ApiError):
    code = "invite_required"
    status_code = 403


async def sign_up_user(
    context: AppContext, session: AsyncSession, request: SignUpRequest, client_address: str
) -> User:
    await enforce_rate_limit(context, SIGN_UP_PER_ADDRESS, client_address)
    if request.invite_code is None:
        if context.settings.invite_only_sign_up:
            raise InviteRequiredError("This server requires inviteCode for sign-up.")
        return await create_user(context, session, request)

    invite = await verify_invite_code(context, session, request.invite_code, client_address)
    user = await create_user(context, session, request)
    await accept_invite(context, session, user, invite)
    return user


async def create_user(context: AppContext, session: AsyncSession, request: SignUpRequest) -> User:
    user = await session.scalar(
        insert(User)
        .values(
            email=request.email,
            display_name=request.display_name,
            password_hash=await hash_password(request.password),
            language=request.language,
            created_at=context.get_current_time(),
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise InvalidFieldError("email", "email_taken", "A user with this email already exists.")
    return user


async def sign_in_user(
    context: AppContext, session: AsyncSession, request: SignInRequest, client_address: str
) -> User:
    user = await authenticate_user(context, session, request, client_address)
    if request.invite_code is not None:
        invite = await verify_invite_code(context, session, request.invite_code, client_address)
        with suppress(AlreadyMemberError):
            await accept_invite(context, session, user, invite)
    return user


async def authenticate_user(
    context: AppContext, session: AsyncSession, request: SignInRequest, client_address: str
) -> User:
    email_and_address = f"{request.email} {client_address}"
    await enforce_rate_limit(context, SIGN_IN_PER_ADDRESS, client_address)
    await enforce_rate_limit(context, SIGN_IN_PER_EMAIL_AND_ADDRESS, email_and_address)
    await enforce_rate_limit(context, SIGN_IN_PER_EMAIL, request.email)

    # With this lock, a password change either precedes the check or revokes the new session.
    user = await session.scalar(
        select(User).where(User.email == request.email).with_for_update(read=True)
    )
    is_valid = await verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise UnauthorizedError("email or password is incorrect.")
    await reset_rate_limit(context, SIGN_IN_PER_EMAIL_AND_ADDRESS, email_and_address)
    return user


async def replace_password(
    session: AsyncSession,
    user: User,
    new_password: str,
    *,
    reason: SignOutReason,
    retained_device_session_id: UUID | None = None,
) -> None:
    """Store `new_password`, and revoke the user's mailed codes and other device sessions.

    The transaction must hold the lock of the row of `user`.
    """
    user.password_hash = await hash_password(new_password)
    await delete_mailed_codes(session, user)
    await revoke_device_sessions(
        session,
        reason,
        DeviceSession.user_id == user.id,
        DeviceSession.id != retained_device_session_id,
    )
