from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.rates import bulk_edit
from keyrack.rates.schemas import BulkEditPreview, BulkEditRequest, BulkEditResult

router = APIRouter(prefix="/bulk-edit", tags=["rates"])


@router.post("/preview")
async def preview_bulk_edit(body: BulkEditRequest, access: RequestAccess) -> BulkEditPreview:
    """Count the unit-days that `POST /bulk-edit` would change. Nothing is stored."""
    return await bulk_edit.preview_bulk_edit(access.get_owner_scope(body.property_id), body)


@router.post("")
async def apply_bulk_edit(
    body: BulkEditRequest, access: RequestAccess, idempotency: RequestIdempotency
) -> BulkEditResult:
    """Change up to 366 days. Unit-days that fail are reported, and the others are stored."""
    scope = access.get_owner_scope(body.property_id)
    await scope.lock_property()
    return await idempotency.run_once(
        body, BulkEditResult, lambda: bulk_edit.apply_bulk_edit(scope, body)
    )
