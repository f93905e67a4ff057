from datetime import timedelta

from keyrack.access.dependency import Access
from keyrack.account.schemas import AccountUpdate, PasswordChangeRequest
from keyrack.auth.models import User
from keyrack.auth.passwords import verify_password
from keyrack.auth.service import replace_password
from keyrack.core.errors import InvalidFieldError
from keyrack.rate_limits.service import RateLimit, enforce_rate_limit

PASSWORD_CHECKS_PER_USER = RateLimit("password_checks_per_user", 10, timedelta(minutes=15))


def update_account(user: User, request: AccountUpdate) -> None:
    user.display_name = request.display_name or user.display_name
    user.language = request.language or user.language


async def require_current_password(access: Access, current_password: str) -> None:
    await enforce_rate_limit(access.context, PASSWORD_CHECKS_PER_USER, str(access.user.id))
    if not await verify_password(current_password, access.user.password_hash):
        raise InvalidFieldError(
            "currentPassword", "incorrect_password", "currentPassword is incorrect."
        )


async def change_password(access: Access, request: PasswordChangeRequest) -> None:
    await require_current_password(access, request.current_password)
    await replace_password(
        access.session,
        access.user,
        request.new_password,
        retained_device_session_id=access.device_session_id,
    )
