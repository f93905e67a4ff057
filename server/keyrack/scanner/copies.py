"""The photos that guests agreed to have kept."""

import asyncio
from base64 import b64encode
from dataclasses import replace
from pathlib import Path

from cryptography.fernet import Fernet
from fastapi import UploadFile
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.access.scope import PropertyScope
from keyrack.core.context import AppContext
from keyrack.core.errors import NotFoundError
from keyrack.guests.models import Guest
from keyrack.scanner.models import DocumentCopy
from keyrack.scanner.photos import encode_copy
from keyrack.scanner.schemas import DocumentCopyResponse, DocumentCopySummary
from keyrack.scanner.storage import read_encrypted_file, write_encrypted_file
from keyrack.scanner.worker import process_photo


async def load_copy_directory(context: AppContext, session: AsyncSession) -> Path:
    """Each database has its own directory, so that it never takes another's files for orphans."""
    installation_id = await session.scalar(select(func.get_installation_id()))
    return context.settings.storage_directory / "document-copies" / str(installation_id)


async def store_copy(scope: PropertyScope, guest: Guest, upload: UploadFile) -> DocumentCopySummary:
    jpeg = await process_photo(scope, upload, encode_copy)
    async with scope.context.session_factory.begin() as session:
        return await replace_copy(replace(scope, session=session), guest, jpeg)


async def replace_copy(scope: PropertyScope, guest: Guest, jpeg: bytes) -> DocumentCopySummary:
    await scope.lock_property()
    if await scope.session.get(Guest, guest.id) is None:
        raise NotFoundError(f"Guest {guest.id} was removed during the upload.")
    await scope.session.execute(delete(DocumentCopy).where(DocumentCopy.guest_id == guest.id))
    file_key = Fernet.generate_key()
    copy = DocumentCopy(
        property_id=scope.property.id,
        guest_id=guest.id,
        encrypted_file_key=scope.context.cipher.encrypt_bytes(file_key),
        created_at=scope.get_current_time(),
    )
    scope.session.add(copy)
    await scope.session.flush()
    path = await load_copy_directory(scope.context, scope.session) / str(copy.id)
    await asyncio.to_thread(write_encrypted_file, path, jpeg, file_key)
    return DocumentCopySummary.model_validate(copy)


async def list_copies(scope: PropertyScope, guest: Guest) -> list[DocumentCopySummary]:
    copies = await scope.session.scalars(
        select(DocumentCopy).where(DocumentCopy.guest_id == guest.id)
    )
    return [DocumentCopySummary.model_validate(copy) for copy in copies]


async def decrypt_copy(scope: PropertyScope, copy: DocumentCopy) -> DocumentCopyResponse:
    path = await load_copy_directory(scope.context, scope.session) / str(copy.id)
    file_key = scope.context.cipher.decrypt_bytes(copy.encrypted_file_key)
    try:
        jpeg = await asyncio.to_thread(read_encrypted_file, path, file_key)
    except FileNotFoundError:
        raise NotFoundError(f"The file of document copy {copy.id} is missing.") from None
    return DocumentCopyResponse(
        id=copy.id,
        created_at=copy.created_at,
        data_uri=f"data:image/jpeg;base64,{b64encode(jpeg).decode()}",
    )
