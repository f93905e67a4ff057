import hashlib
from typing import Annotated
from urllib.parse import unquote

from fastapi import APIRouter, File, UploadFile

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import PropertyId
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.imports import service
from keyrack.imports.limits import MAX_FILE_SIZE_BYTES
from keyrack.imports.progress import load_progress
from keyrack.imports.schemas import (
    ImportForm,
    ImportIdentity,
    ImportOptions,
    ImportPreview,
    ImportProgress,
    ImportResult,
)

# Leaves room for `options` and the multipart framing.
MAX_BODY_SIZE_BYTES = MAX_FILE_SIZE_BYTES + 512 * 1024
MAX_FILE_NAME_LENGTH = 100
CHUNK_SIZE_BYTES = 256 * 1024

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post("/preview", max_body_size=MAX_BODY_SIZE_BYTES)
async def preview_import(
    form: Annotated[ImportForm, File()], access: RequestAccess
) -> ImportPreview:
    """Report what importing a CSV, .xlsx or .xls file would do. It writes nothing. Owner only."""
    scope = access.get_owner_scope(form.property_id)
    return await service.preview_import(scope, form.file.file, form.options or ImportOptions())


@router.post("", max_body_size=MAX_BODY_SIZE_BYTES)
async def import_file(
    form: Annotated[ImportForm, File()], access: RequestAccess, idempotency: RequestIdempotency
) -> ImportResult:
    """Store the rows of the preview that have no error, in one transaction. Owner only."""
    scope = access.get_owner_scope(form.property_id)
    options = form.options or ImportOptions()
    identity = ImportIdentity(
        property_id=form.property_id, file_digest=await compute_digest(form.file), options=options
    )
    return await idempotency.run_once(
        identity,
        ImportResult,
        lambda: service.import_file(scope, form.file.file, get_display_name(form.file), options),
    )


@router.get("/progress")
async def get_import_progress(property_id: PropertyId, access: RequestAccess) -> ImportProgress:
    """Report how far the property's running import is. Owner only."""
    return await load_progress(access.get_owner_scope(property_id))


async def compute_digest(upload: UploadFile) -> str:
    digest = hashlib.sha256()
    while chunk := await upload.read(CHUNK_SIZE_BYTES):
        digest.update(chunk)
    await upload.seek(0)
    return digest.hexdigest()


def get_display_name(upload: UploadFile) -> str:
    """React Native percent-encodes the file name."""
    return "".join(filter(str.isprintable, unquote(upload.filename or "")))[:MAX_FILE_NAME_LENGTH]
