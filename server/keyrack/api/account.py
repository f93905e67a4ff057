from fastapi import APIRouter

from keyrack.accounts.users import deletion, email_change, profile
from keyrack.accounts.users.schemas import (
    AccountDeletionPreview,
    AccountDeletionRequest,
    AccountUpdate,
    EmailChangeRequest,
    EmailCodeRequest,
    PasswordChangeRequest,
    UserResponse,
)
from keyrack.api.common.access import SignedInCaller
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.workloads import SLOW_WRITE

router = APIRouter(prefix="/account", tags=["account"], route_class=IdempotentRoute)


@router.get("")
async def get_account(caller: SignedInCaller) -> UserResponse:
    return UserResponse.model_validate(caller.user)


@router.put("", dependencies=[RUN_ONCE])
async def update_account(body: AccountUpdate, caller: SignedInCaller) -> UserResponse:
    await profile.update_account(caller, body)
    return UserResponse.model_validate(caller.user)


@router.put("/password", status_code=204, dependencies=[RUN_ONCE])
async def change_password(body: PasswordChangeRequest, caller: SignedInCaller) -> None:
    """Replace the password and sign out the caller's other devices."""
    await profile.change_password(caller, body)


@router.post("/email/code", status_code=204, dependencies=[RUN_ONCE])
async def send_email_code(body: EmailCodeRequest, caller: SignedInCaller) -> None:
    """Mail a code to `newEmail`. The response is the same if that address has an account."""
    await email_change.send_email_code(caller, body)


@router.put("/email", dependencies=[RUN_ONCE])
async def change_email(body: EmailChangeRequest, caller: SignedInCaller) -> UserResponse:
    """Replace the e-mail, tell the previous address, and revoke a pending reset code."""
    await email_change.change_email(caller, body)
    return UserResponse.model_validate(caller.user)


@router.get("/deletion")
async def preview_account_deletion(caller: SignedInCaller) -> AccountDeletionPreview:
    return await deletion.preview_account_deletion(caller)


@router.post("/deletion", status_code=204, dependencies=[SLOW_WRITE])
async def delete_account(body: AccountDeletionRequest, caller: SignedInCaller) -> None:
    """Delete the caller, and every property of theirs that has no other owner."""
    await deletion.delete_account(caller, body.current_password)
