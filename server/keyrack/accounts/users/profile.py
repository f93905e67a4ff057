"""A user's changes to their own name, language and password."""

from contextlib import suppress
from datetime import timedelta

from keyrack.accounts.access.caller import Caller, lock_account
from keyrack.accounts.access.scope import PropertyChanged, lock_property
from keyrack.accounts.users.authentication import replace_password
from keyrack.accounts.users.passwords import verify_password
from keyrack.accounts.users.schemas import AccountUpdate, PasswordChangeRequest
from keyrack.core.errors import InvalidFieldError, NotFoundError
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit

PASSWORD_CHECKS_PER_USER = RateLimit("password_checks_per_user", 10, timedelta(minutes=15))


async def change_member_properties(caller: Caller) -> None:
    """Lock each property whose team lists `caller`, and publish its PropertyChanged event."""
    # Locking in id order prevents a deadlock with another member who does the same.
    for property_id in sorted(caller.scopes):
        # NotFoundError means that the membership has ended during the request.
        with suppress(NotFoundError):
            scope = await lock_property(caller.scopes[property_id])
            await scope.publish_event(PropertyChanged())


async def update_account(caller: Caller, request: AccountUpdate) -> None:
    caller = await lock_account(caller)
    user = caller.user
    if request.display_name:
        await change_member_properties(caller)
        user.display_name = request.display_name
    user.language = request.language or user.language


async def require_current_password(caller: Caller, current_password: str) -> None:
    await enforce_rate_limit(caller.context, PASSWORD_CHECKS_PER_USER, str(caller.user.id))
    if not await verify_password(current_password, caller.user.password_hash):
        raise InvalidFieldError(
            "currentPassword", "incorrect_password", "currentPassword is incorrect."
        )


async def change_password(caller: Caller, request: PasswordChangeRequest) -> None:
    caller = await lock_account(caller)
    await require_current_password(caller, request.current_password)
    await replace_password(
        caller.session,
        caller.user,
        request.new_password,
        reason="password_changed",
        retained_device_session_id=caller.device_session_id,
    )
