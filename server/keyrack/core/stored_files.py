"""Files in STORAGE_DIRECTORY, each named by the id of the row that it belongs to."""

import asyncio
import os
import time
from contextlib import suppress
from datetime import timedelta
from itertools import batched
from pathlib import Path
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.context import AppContext
from keyrack.core.tables import Record

# A newer file can belong to an upload whose row is not yet committed.
MIN_ORPHAN_AGE = timedelta(minutes=5)
BATCH_SIZE = 1000


async def load_directory(context: AppContext, session: AsyncSession, name: str) -> Path:
    """Name the directory by installation id, so that no database deletes another's files."""
    installation_id = await session.scalar(select(func.get_installation_id()))
    return context.settings.storage_directory / name / str(installation_id)


def write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        # Without fsync, a power loss could leave a committed row with an empty file.
        file.flush()
        os.fsync(file.fileno())


async def delete_files_without_row(
    context: AppContext, directory: Path, model: type[Record]
) -> None:
    """Delete the files in `directory` whose row of `model` was deleted or rolled back."""
    file_ids = await asyncio.to_thread(list_settled_file_ids, directory)
    for batch in batched(file_ids, BATCH_SIZE):
        async with context.session_factory.begin() as session:
            row_ids = set(await session.scalars(select(model.id).where(model.id.in_(batch))))
        await asyncio.to_thread(delete_files, directory, set(batch) - row_ids)


def list_settled_file_ids(directory: Path) -> list[UUID]:
    # The system clock, not the runtime's, sets a file's modification time.
    max_modified_time = time.time() - MIN_ORPHAN_AGE.total_seconds()
    file_ids = []
    for path in directory.glob("*"):
        # Another process has deleted the file, or its name is not an id.
        with suppress(FileNotFoundError, ValueError):
            if path.stat().st_mtime <= max_modified_time:
                file_ids.append(UUID(path.name))
    return file_ids


def delete_files(directory: Path, file_ids: set[UUID]) -> None:
    for file_id in file_ids:
        (directory / str(file_id)).unlink(missing_ok=True)
