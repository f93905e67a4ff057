from fastapi import APIRouter

from keyrack.api.common.access import CanManageRates
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.pricing.bulk_edit import application
from keyrack.pricing.bulk_edit.schemas import BulkEditPreview, BulkEditRequest, BulkEditResult

router = APIRouter(prefix="/bulk-edit", tags=["rates"], route_class=IdempotentRoute)


@router.post("/preview")
async def preview_bulk_edit(body: BulkEditRequest, access: CanManageRates) -> BulkEditPreview:
    """Count the unit-days that `POST /bulk-edit` would change. Nothing is stored."""
    return await application.preview_bulk_edit(access.get_scope(body.property_id), body)


@router.post("", dependencies=[RUN_ONCE])
async def apply_bulk_edit(body: BulkEditRequest, access: CanManageRates) -> BulkEditResult:
    """Change up to 366 days. Unit-days that fail are reported, and the others are stored."""
    async with access.change_property(body.property_id) as scope:
        return await application.apply_bulk_edit(scope, body)
