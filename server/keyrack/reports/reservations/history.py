"""A reservation's history entries, newest first."""

from datetime import datetime
from uuid import UUID

from pydantic import Field
from sqlalchemy import Numeric, func, literal, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.pagination import PageQuery, decode_cursor, split_page
from keyrack.core.schemas import Page, Schema
from keyrack.inventory.restrictions import Violation
from keyrack.models.history import HistoryAction, HistoryEntry
from keyrack.models.users import User
from keyrack.reservations.events import FieldChange

MAX_CONFLICT_ENTRY_COUNT = 50

NEWEST_ENTRIES_QUERY = (
    select(HistoryEntry.__table__, User.display_name.label("user_name"))
    .outerjoin(User, User.id == HistoryEntry.user_id)
    .order_by(HistoryEntry.id.desc())
)


class HistoryEntryResponse(Schema):
    id: int
    action: HistoryAction
    user_name: str | None
    version: int
    changes: list[FieldChange]
    overridden_violations: list[Violation]
    details: dict[str, str] = Field(description="Values of the action, such as a payment's amount.")
    created_at: datetime


async def list_history(
    scope: PropertyScope, reservation_id: UUID, query: PageQuery
) -> Page[HistoryEntryResponse]:
    statement = NEWEST_ENTRIES_QUERY.where(HistoryEntry.reservation_id == reservation_id)
    if query.cursor:
        # Numeric, because a forged cursor can exceed the range of bigint.
        last_id = literal(decode_cursor(query.cursor, int), Numeric)
        statement = statement.where(HistoryEntry.id < last_id)
    rows = await scope.session.execute(statement.limit(query.limit + 1))
    entries = [HistoryEntryResponse.model_validate(row) for row in rows]
    items, next_cursor = split_page(entries, query.limit, lambda entry: entry.id)
    return Page(items=items, next_cursor=next_cursor)


async def list_history_since(
    scope: PropertyScope, reservation_id: UUID, version: int
) -> list[HistoryEntryResponse]:
    """List the entries that produced the versions after `version`, newest first."""
    first_entry_of_each_version = (
        select(func.min(HistoryEntry.id))
        .where(HistoryEntry.reservation_id == reservation_id, HistoryEntry.version > version)
        .group_by(HistoryEntry.version)
    )
    statement = NEWEST_ENTRIES_QUERY.where(HistoryEntry.id.in_(first_entry_of_each_version))
    rows = await scope.session.execute(statement.limit(MAX_CONFLICT_ENTRY_COUNT))
    return [HistoryEntryResponse.model_validate(row) for row in rows]
