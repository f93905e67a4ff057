from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, UploadFile

from keyrack.api.common.access import CanEditGuests
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.workloads import COMPUTATION
from keyrack.core.schemas import ItemList
from keyrack.integrations.scanner import copies, scans
from keyrack.integrations.scanner.photos import MAX_FILE_SIZE_BYTES
from keyrack.integrations.scanner.schemas import (
    DocumentCopyResponse,
    DocumentCopySummary,
    DocumentScan,
    DocumentScanRequest,
)
from keyrack.models.guests import DocumentCopy, Guest

MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_SIZE_BYTES = MAX_FILE_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES

router = APIRouter(tags=["scanner"], route_class=IdempotentRoute)


@router.post("/document-scans", max_body_size=MAX_UPLOAD_SIZE_BYTES, dependencies=[COMPUTATION])
async def scan_document(
    body: Annotated[DocumentScanRequest, Form(media_type="multipart/form-data")],
    access: CanEditGuests,
) -> DocumentScan:
    """Read the machine-readable zone of a JPEG or PNG photo, or parse its text. Stores nothing."""
    return await scans.scan_document(access.get_scope(body.property_id), body)


@router.put(
    "/guests/{id}/document-copy", max_body_size=MAX_UPLOAD_SIZE_BYTES, dependencies=[COMPUTATION]
)
async def store_document_copy(
    guest_id: RecordId, file: UploadFile, access: CanEditGuests
) -> DocumentCopySummary:
    """Keep a photo with the guest's consent. It replaces the guest's previous copy."""
    scope, guest = await access.load_record(Guest, guest_id)
    return await copies.store_copy(scope, guest, file)


@router.get("/document-copies")
async def list_document_copies(
    guest_id: Annotated[UUID, Query(alias="guestId")], access: CanEditGuests
) -> ItemList[DocumentCopySummary]:
    """List a guest's copy, if there is one, without the photo."""
    scope, guest = await access.load_record(Guest, guest_id)
    return ItemList(items=await copies.list_copies(scope, guest))


@router.get("/document-copies/{id}")
async def get_document_copy(copy_id: RecordId, access: CanEditGuests) -> DocumentCopyResponse:
    """Read a copy as a data URI, which no image cache writes to the phone's storage."""
    scope, copy = await access.load_record(DocumentCopy, copy_id)
    return await copies.decrypt_copy(scope, copy)


@router.delete("/document-copies/{id}", status_code=204, dependencies=[RUN_ONCE])
async def delete_document_copy(copy_id: RecordId, access: CanEditGuests) -> None:
    async with access.change_record(DocumentCopy, copy_id) as (scope, copy):
        await scope.session.delete(copy)
