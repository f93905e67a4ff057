"""Deletion of a property with all its data."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.errors import InvalidFieldError
from keyrack.core.idempotency import IdempotencyKey
from keyrack.models.properties import Property


async def delete_property(scope: LockedScope, typed_name: str) -> None:
    is_same_name = func.normalize_text(typed_name) == func.normalize_text(scope.property.name)
    if not await scope.session.scalar(select(is_same_name)):
        raise InvalidFieldError("name", "name_mismatch", "name must be the property's name.")
    await delete_property_rows(scope.session, [scope.property.id])


async def delete_property_rows(session: AsyncSession, property_ids: Collection[UUID]) -> None:
    """Foreign keys cascade to the other tables. `delete_orphaned_files` later removes the files."""
    await session.execute(delete(Property).where(Property.id.in_(property_ids)))
    await session.execute(
        delete(IdempotencyKey).where(IdempotencyKey.property_id.in_(property_ids))
    )
