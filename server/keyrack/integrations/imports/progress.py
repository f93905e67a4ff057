"""The progress of a running import. It commits on its own, so that other requests can read it."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy import Executable, delete, insert, update

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.integrations.imports.schemas import ImportProgress
from keyrack.models.imports import RunningImport


@asynccontextmanager
async def track_progress(
    scope: LockedScope, total_count: int
) -> AsyncIterator[Callable[[int], Awaitable[None]]]:
    """Yield a function that adds to `RunningImport.saved_count`."""
    is_this_import = RunningImport.property_id == scope.property.id
    deletion = delete(RunningImport).where(is_this_import)

    async def commit_statements(*statements: Executable) -> None:
        async with scope.context.autonomous_engine.begin() as connection:
            for statement in statements:
                await connection.execute(statement)

    async def add_saved_count(count: int) -> None:
        saved_count = RunningImport.saved_count + count
        await commit_statements(
            update(RunningImport).where(is_this_import).values(saved_count=saved_count)
        )

    # A worker that was killed during an import has left its row behind.
    values = {"property_id": scope.property.id, "saved_count": 0, "total_count": total_count}
    await commit_statements(deletion, insert(RunningImport).values(values))
    try:
        yield add_saved_count
    finally:
        await commit_statements(deletion)


async def load_progress(scope: PropertyScope) -> ImportProgress:
    running_import = await scope.session.get(RunningImport, scope.property.id)
    return ImportProgress.model_validate(running_import) if running_import else ImportProgress()
