"""The photos that guests agreed to have kept."""

from base64 import b64encode
from dataclasses import replace

from fastapi import UploadFile
from sqlalchemy import delete, select

from keyrack.access.scope import PropertyScope
from keyrack.core.errors import NotFoundError
from keyrack.guests.models import Guest
from keyrack.scanner.models import DocumentCopy
from keyrack.scanner.photos import encode_copy
from keyrack.scanner.schemas import DocumentCopyResponse, DocumentCopySummary
from keyrack.scanner.worker import process_photo


async def store_copy(scope: PropertyScope, guest: Guest, upload: UploadFile) -> DocumentCopySummary:
    jpeg = await process_photo(scope, upload, encode_copy)
    async with scope.context.session_factory.begin() as session:
        return await replace_copy(replace(scope, session=session), guest, jpeg)


async def replace_copy(scope: PropertyScope, guest: Guest, jpeg: bytes) -> DocumentCopySummary:
    await scope.lock_property()
    if await scope.session.get(Guest, guest.id) is None:
        raise NotFoundError(f"Guest {guest.id} was removed during the upload.")
    await scope.session.execute(delete(DocumentCopy).where(DocumentCopy.guest_id == guest.id))
    copy = DocumentCopy(
        property_id=scope.property.id,
        guest_id=guest.id,
        encrypted_jpeg=scope.context.cipher.encrypt_bytes(jpeg),
        created_at=scope.get_current_time(),
    )
    scope.session.add(copy)
    await scope.session.flush()
    return DocumentCopySummary.model_validate(copy)


async def list_copies(scope: PropertyScope, guest: Guest) -> list[DocumentCopySummary]:
    copies = await scope.session.scalars(
        select(DocumentCopy).where(DocumentCopy.guest_id == guest.id)
    )
    return [DocumentCopySummary.model_validate(copy) for copy in copies]


async def decrypt_copy(scope: PropertyScope, copy: DocumentCopy) -> DocumentCopyResponse:
    await scope.session.refresh(copy, ["encrypted_jpeg"])
    jpeg = scope.context.cipher.decrypt_bytes(copy.encrypted_jpeg)
    return DocumentCopyResponse(
        id=copy.id,
        created_at=copy.created_at,
        data_uri=f"data:image/jpeg;base64,{b64encode(jpeg).decode()}",
    )
