from typing import Annotated
from urllib.parse import unquote

from fastapi import APIRouter, File, UploadFile

from keyrack.api.common.access import CanImportReservations
from keyrack.api.common.dependencies import PropertyId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.workloads import FILE_TRANSFER
from keyrack.integrations.imports import service
from keyrack.integrations.imports.limits import MAX_FILE_SIZE_BYTES
from keyrack.integrations.imports.progress import load_progress
from keyrack.integrations.imports.schemas import (
    ImportForm,
    ImportOptions,
    ImportPreview,
    ImportProgress,
    ImportResult,
)

# Leaves room for `options` and the multipart framing.
MAX_BODY_SIZE_BYTES = MAX_FILE_SIZE_BYTES + 512 * 1024
MAX_FILE_NAME_LENGTH = 100

router = APIRouter(prefix="/imports", tags=["imports"], route_class=IdempotentRoute)


@router.post("/preview", max_body_size=MAX_BODY_SIZE_BYTES, dependencies=[FILE_TRANSFER])
async def preview_import(
    form: Annotated[ImportForm, File()], access: CanImportReservations
) -> ImportPreview:
    """Report what importing a CSV, .xlsx or .xls file would do. It writes nothing. Owner only."""
    scope = access.get_scope(form.property_id)
    return await service.preview_import(scope, form.file.file, form.options or ImportOptions())


@router.post("", max_body_size=MAX_BODY_SIZE_BYTES, dependencies=[FILE_TRANSFER, RUN_ONCE])
async def import_file(
    form: Annotated[ImportForm, File()], access: CanImportReservations
) -> ImportResult:
    """Store the rows of the preview that have no error, in one transaction. Owner only."""
    scope = access.get_scope(form.property_id)
    options = form.options or ImportOptions()
    return await service.import_file(scope, form.file.file, get_display_name(form.file), options)


@router.get("/progress")
async def get_import_progress(
    property_id: PropertyId, access: CanImportReservations
) -> ImportProgress:
    """Report how far the property's running import is. Owner only."""
    return await load_progress(access.get_scope(property_id))


def get_display_name(upload: UploadFile) -> str:
    """React Native percent-encodes the file name."""
    return "".join(filter(str.isprintable, unquote(upload.filename or "")))[:MAX_FILE_NAME_LENGTH]
