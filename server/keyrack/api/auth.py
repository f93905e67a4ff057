from fastapi import APIRouter, Response

from keyrack.accounts.users import authentication, password_reset, sessions
from keyrack.accounts.users.schemas import (
    PasswordResetRequest,
    RefreshTokenRequest,
    ResetCodeRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from keyrack.api.common.access import PUBLIC
from keyrack.api.common.dependencies import ClientAddress, RequestContext, RequestSession
from keyrack.api.common.error_handlers import build_error_response
from keyrack.core.errors import UnauthorizedError

router = APIRouter(prefix="/auth", tags=["auth"], dependencies=[PUBLIC])


@router.post("/sign-up", status_code=201)
async def sign_up(
    body: SignUpRequest, context: RequestContext, session: RequestSession, address: ClientAddress
) -> SessionResponse:
    """Create a user and sign them in. With `inviteCode`, also accept that invite."""
    user = await authentication.sign_up_user(context, session, body, address)
    return await sessions.start_device_session(context, session, user)


@router.post("/sign-in")
async def sign_in(
    body: SignInRequest, context: RequestContext, session: RequestSession, address: ClientAddress
) -> SessionResponse:
    """Sign in on a new device. With `inviteCode`, also accept that invite."""
    user = await authentication.sign_in_user(context, session, body, address)
    return await sessions.start_device_session(context, session, user)


@router.post("/refresh", response_model=SessionResponse)
async def refresh_tokens(
    body: RefreshTokenRequest, context: RequestContext, session: RequestSession
) -> SessionResponse | Response:
    """Exchange a refresh token for new tokens. A retry returns the same refresh token.

    A 401 response has a `reason`: `account_deleted`, `password_changed`, `password_reset`,
    `session_expired` or `token_reused`.
    """
    tokens = await sessions.refresh_device_session(context, session, body.refresh_token)
    if tokens is not None:
        return tokens
    reason = await sessions.load_sign_out_reason(session, body.refresh_token)
    # The error is returned, because raising it would roll back the revocation of a reused token.
    return build_error_response(
        UnauthorizedError("refreshToken is invalid or expired.", reason=reason)
    )


@router.post("/sign-out", status_code=204)
async def sign_out(body: RefreshTokenRequest, session: RequestSession) -> None:
    """Revoke the access and refresh tokens of one device."""
    await sessions.end_device_session(session, body.refresh_token)


@router.post("/password-reset/code", status_code=204)
async def send_reset_code(
    body: ResetCodeRequest, context: RequestContext, session: RequestSession, address: ClientAddress
) -> None:
    """Mail a reset code if `email` has an account. The response is the same if it has none."""
    await password_reset.send_reset_code(context, session, body.email, address)


@router.post("/password-reset")
async def reset_password(
    body: PasswordResetRequest,
    context: RequestContext,
    session: RequestSession,
    address: ClientAddress,
) -> SessionResponse:
    """Replace the password, sign out every device and sign in this one."""
    user = await password_reset.reset_password(context, session, body, address)
    return await sessions.start_device_session(context, session, user)
