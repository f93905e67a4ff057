from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response, UploadFile

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import RecordId
from keyrack.core.schemas import ItemList
from keyrack.guests.models import Guest
from keyrack.scanner import copies, scans
from keyrack.scanner.models import DocumentCopy
from keyrack.scanner.photos import MAX_FILE_SIZE_BYTES
from keyrack.scanner.schemas import (
    DocumentCopyResponse,
    DocumentCopySummary,
    DocumentScan,
    DocumentScanRequest,
)

MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_SIZE_BYTES = MAX_FILE_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES

router = APIRouter(tags=["scanner"])


@router.post("/document-scans", max_body_size=MAX_UPLOAD_SIZE_BYTES)
async def scan_document(
    body: Annotated[DocumentScanRequest, Form(media_type="multipart/form-data")],
    access: RequestAccess,
) -> DocumentScan:
    """Read the machine-readable zone of a JPEG or PNG photo, or parse its text. Stores nothing."""
    return await scans.scan_document(access.get_member_scope(body.property_id), body)


@router.put("/guests/{id}/document-copy", max_body_size=MAX_UPLOAD_SIZE_BYTES)
async def store_document_copy(
    guest_id: RecordId, file: UploadFile, access: RequestAccess
) -> DocumentCopySummary:
    """Keep a photo with the guest's consent. It replaces the guest's previous copy."""
    scope, guest = await access.load_record(Guest, guest_id)
    return await copies.store_copy(scope, guest, file)


@router.get("/document-copies")
async def list_document_copies(
    guest_id: Annotated[UUID, Query(alias="guestId")], access: RequestAccess
) -> ItemList[DocumentCopySummary]:
    """List a guest's copy, if there is one, without the photo."""
    scope, guest = await access.load_record(Guest, guest_id)
    return ItemList(items=await copies.list_copies(scope, guest))


@router.get("/document-copies/{id}")
async def get_document_copy(
    copy_id: RecordId, access: RequestAccess, response: Response
) -> DocumentCopyResponse:
    """Read a copy as a data URI, which no image cache writes to the phone's storage."""
    scope, copy = await access.load_record(DocumentCopy, copy_id)
    response.headers["Cache-Control"] = "no-store"
    return await copies.decrypt_copy(scope, copy)


@router.delete("/document-copies/{id}", status_code=204)
async def delete_document_copy(copy_id: RecordId, access: RequestAccess) -> None:
    scope, copy = await access.lock_record(DocumentCopy, copy_id)
    await scope.session.delete(copy)
