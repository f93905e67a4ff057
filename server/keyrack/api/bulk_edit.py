from fastapi import APIRouter

from keyrack.api.common.access import CanManageRates
from keyrack.api.common.dependencies import PropertyId, RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.models.rates import RateEdit
from keyrack.pricing.bulk_edit import application, history, preview
from keyrack.pricing.bulk_edit.schemas import (
    BulkEditPreview,
    BulkEditRequest,
    BulkEditResult,
    RateEditList,
    UndoResult,
)

router = APIRouter(prefix="/bulk-edit", tags=["rates"], route_class=IdempotentRoute)


@router.post("/preview")
async def preview_bulk_edit(body: BulkEditRequest, access: CanManageRates) -> BulkEditPreview:
    """Return the counts and prices that `POST /bulk-edit` would change. Nothing is stored."""
    return await preview.preview_bulk_edit(access.get_scope(body.property_id), body)


@router.post("", dependencies=[RUN_ONCE])
async def apply_bulk_edit(body: BulkEditRequest, access: CanManageRates) -> BulkEditResult:
    """Change up to 366 days. Unit-days that fail are reported, and the others are stored."""
    async with access.change_property(body.property_id) as scope:
        return await application.apply_bulk_edit(scope, body)


@router.get("")
async def list_bulk_edits(property_id: PropertyId, access: CanManageRates) -> RateEditList:
    """List the last 20 edits, newest first."""
    return await history.list_edits(access.get_scope(property_id))


@router.post("/{id}/undo", dependencies=[RUN_ONCE])
async def undo_bulk_edit(edit_id: RecordId, access: CanManageRates) -> UndoResult:
    """Restore the unit-days that no later edit has changed, and report the others."""
    async with access.change_record(RateEdit, edit_id) as (scope, edit):
        return await history.undo_edit(scope, edit)
