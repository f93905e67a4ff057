"""The photos that guests agreed to have kept."""

import asyncio
from base64 import b64encode
from pathlib import Path

from cryptography.fernet import Fernet
from fastapi import UploadFile
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import (
    LockedScope,
    PropertyScope,
    change_property_in_new_transaction,
)
from keyrack.core.context import AppContext
from keyrack.core.errors import NotFoundError
from keyrack.core.stored_files import delete_files_without_row, load_directory, write_file
from keyrack.integrations.scanner.photos import encode_copy
from keyrack.integrations.scanner.schemas import DocumentCopyResponse, DocumentCopySummary
from keyrack.integrations.scanner.worker import process_photo
from keyrack.models.guests import DocumentCopy, Guest


async def load_copy_directory(context: AppContext, session: AsyncSession) -> Path:
    return await load_directory(context, session, "document-copies")


async def store_copy(scope: PropertyScope, guest: Guest, upload: UploadFile) -> DocumentCopySummary:
    jpeg = await process_photo(scope, upload, encode_copy)
    async with change_property_in_new_transaction(scope) as locked_scope:
        return await replace_copy(
            locked_scope, await locked_scope.reload_record(Guest, guest.id), jpeg
        )


async def replace_copy(scope: LockedScope, guest: Guest, jpeg: bytes) -> DocumentCopySummary:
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
    await asyncio.to_thread(lambda: write_file(path, Fernet(file_key).encrypt(jpeg)))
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
        jpeg = await asyncio.to_thread(lambda: Fernet(file_key).decrypt(path.read_bytes()))
    except FileNotFoundError:
        raise NotFoundError(f"The file of document copy {copy.id} is missing.") from None
    return DocumentCopyResponse(
        id=copy.id,
        created_at=copy.created_at,
        data_uri=f"data:image/jpeg;base64,{b64encode(jpeg).decode()}",
    )


async def delete_orphaned_files(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        directory = await load_copy_directory(context, session)
    await delete_files_without_row(context, directory, DocumentCopy)
