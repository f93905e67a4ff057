from fastapi import APIRouter

from keyrack.accounts.users import deletion, profile
from keyrack.accounts.users.schemas import (
    AccountDeletionPreview,
    AccountDeletionRequest,
    AccountUpdate,
    PasswordChangeRequest,
    UserResponse,
)
from keyrack.api.common.access import SignedInCaller
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute

router = APIRouter(prefix="/account", tags=["account"], route_class=IdempotentRoute)


@router.put("", dependencies=[RUN_ONCE])
async def update_account(body: AccountUpdate, caller: SignedInCaller) -> UserResponse:
    await profile.update_account(caller, body)
    return UserResponse.model_validate(caller.user)


@router.put("/password", status_code=204, dependencies=[RUN_ONCE])
async def change_password(body: PasswordChangeRequest, caller: SignedInCaller) -> None:
    """Replace the password and sign out the caller's other devices."""
    await profile.change_password(caller, body)


@router.get("/deletion")
async def preview_account_deletion(caller: SignedInCaller) -> AccountDeletionPreview:
    return await deletion.preview_account_deletion(caller)


@router.post("/deletion", status_code=204)
async def delete_account(body: AccountDeletionRequest, caller: SignedInCaller) -> None:
    """Delete the caller, and every property of theirs that has no other owner."""
    await deletion.delete_account(caller, body.current_password)
