from datetime import timedelta

from keyrack.access.dependency import Access
from keyrack.account.schemas import AccountUpdate, PasswordChangeRequest
from keyrack.auth.passwords import verify_password
from keyrack.auth.service import replace_password
from keyrack.core.errors import InvalidFieldError
from keyrack.rate_limits.service import RateLimit, enforce_rate_limit

PASSWORD_CHECKS_PER_USER = RateLimit("password_checks_per_user", 10, timedelta(minutes=15))


async def lock_member_properties(access: Access) -> None:
    # Locking in id order prevents a deadlock with another member who does the same.
    for property_id in sorted(access.scopes):
        await access.scopes[property_id].lock_property()


async def update_account(access: Access, request: AccountUpdate) -> None:
    user = access.user
    if request.display_name:
        # Each property's team lists the name, so each needs a change event.
        await lock_member_properties(access)
        user.display_name = request.display_name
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
