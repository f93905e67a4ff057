import asyncio
from datetime import timedelta
from itertools import batched

from sqlalchemy import select

from keyrack.core.context import AppContext
from keyrack.core.scheduler import Job
from keyrack.scanner.copies import load_copy_directory
from keyrack.scanner.models import DocumentCopy
from keyrack.scanner.storage import delete_files, list_file_ids

# A newer file can belong to an upload whose row is not yet committed.
MIN_ORPHAN_AGE = timedelta(minutes=5)
BATCH_SIZE = 1000


async def delete_orphaned_files(context: AppContext) -> None:
    """Delete the files of document copies whose row was deleted or rolled back."""
    async with context.session_factory() as session:
        directory = await load_copy_directory(context, session)
    file_ids = await asyncio.to_thread(list_file_ids, directory, MIN_ORPHAN_AGE)
    for batch in batched(file_ids, BATCH_SIZE):
        async with context.session_factory() as session:
            query = select(DocumentCopy.id).where(DocumentCopy.id.in_(batch))
            row_ids = set(await session.scalars(query))
        await asyncio.to_thread(delete_files, directory, set(batch) - row_ids)


JOBS = [Job(delete_orphaned_files, timedelta(minutes=5))]
