"""Who changed what on a reservation, and when."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Numeric, func, literal, select

from keyrack.access.scope import PropertyScope
from keyrack.auth.models import User
from keyrack.core.pagination import PageQuery, decode_cursor, split_page
from keyrack.core.schemas import Page
from keyrack.history.models import HistoryAction, HistoryEntry
from keyrack.history.schemas import FieldChange, HistoryEntryResponse
from keyrack.notifications.sending import notify_reservation_change
from keyrack.reservations.models import Reservation
from keyrack.reservations.restrictions import Violation

MAX_CONFLICT_ENTRY_COUNT = 50

NEWEST_ENTRIES_QUERY = (
    select(HistoryEntry.__table__, User.display_name.label("user_name"))
    .outerjoin(User, User.id == HistoryEntry.user_id)
    .order_by(HistoryEntry.id.desc())
)


async def record_history(
    scope: PropertyScope,
    reservation: Reservation,
    action: HistoryAction,
    *,
    changes: Sequence[FieldChange] = (),
    overridden_violations: Sequence[Violation] = (),
    details: dict[str, str] | None = None,
) -> None:
    """Record a change in its transaction. Every change of a reservation passes through here.

    `details` must not hold a document number or a birth date.
    """
    scope.session.add(
        HistoryEntry(
            reservation_id=reservation.id,
            user_id=scope.get_user_id(),
            action=action,
            version=reservation.version,
            changes=[change.model_dump(mode="json") for change in changes],
            overridden_violations=[item.model_dump(mode="json") for item in overridden_violations],
            details=details or {},
            created_at=scope.get_current_time(),
        )
    )
    await scope.session.flush()
    await notify_reservation_change(scope, reservation.id, action)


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
