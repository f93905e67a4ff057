from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.account import deletion, service
from keyrack.account.schemas import (
    AccountDeletionPreview,
    AccountDeletionRequest,
    AccountUpdate,
    PasswordChangeRequest,
)
from keyrack.auth.schemas import UserResponse

router = APIRouter(prefix="/account", tags=["account"])


@router.put("")
async def update_account(body: AccountUpdate, access: RequestAccess) -> UserResponse:
    await service.update_account(access, body)
    return UserResponse.model_validate(access.user)


@router.put("/password", status_code=204)
async def change_password(body: PasswordChangeRequest, access: RequestAccess) -> None:
    """Replace the password and sign out the caller's other devices."""
    await service.change_password(access, body)


@router.get("/deletion")
async def preview_account_deletion(access: RequestAccess) -> AccountDeletionPreview:
    return await deletion.preview_account_deletion(access)


@router.post("/deletion", status_code=204)
async def delete_account(body: AccountDeletionRequest, access: RequestAccess) -> None:
    """Delete the caller, and every property of theirs that has no other owner."""
    await deletion.delete_account(access, body.current_password)
