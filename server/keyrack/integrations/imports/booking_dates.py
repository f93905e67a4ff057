"""The booking and cancellation dates that a file's rows give to reservations."""

from collections.abc import Iterable
from datetime import date

from sqlalchemy import text

from keyrack.accounts.access.scope import LockedScope
from keyrack.integrations.imports.rows import ImportRow
from keyrack.integrations.imports.schemas import RowOutcome
from keyrack.models.reservations import CANCELLED_STATUSES
from keyrack.reservations.booking_dates import choose_booking_date

# `least` ignores a null, so a stored date is filled in or moved back, and never lost.
CORRECTION_STATEMENT = text("""
    UPDATE reservation SET
        booked_on = least(reservation.booked_on, file.booked_on),
        cancelled_on = least(reservation.cancelled_on, file.cancelled_on)
    FROM unnest(
        CAST(:ids AS uuid[]), CAST(:booking_dates AS date[]), CAST(:cancellation_dates AS date[])
    ) AS file (id, booked_on, cancelled_on)
    WHERE reservation.id = file.id
""")


def get_booking_date(row: ImportRow, today: date) -> date | None:
    arrival, _ = row.get_dates()
    return row.created_at and choose_booking_date(min(row.created_at.date(), today), arrival)


def get_cancellation_date(row: ImportRow, today: date) -> date | None:
    if row.cancelled_at is None or row.status not in CANCELLED_STATUSES:
        return None
    return min(row.cancelled_at.date(), today)


def has_earlier_dates(row: ImportRow, today: date) -> bool:
    stored = row.get_match().stored
    date_pairs = (
        (get_booking_date(row, today), stored.booked_on),
        (get_cancellation_date(row, today), stored.cancelled_on),
    )
    return any(
        file_date and file_date < (stored_date or date.max) for file_date, stored_date in date_pairs
    )


async def correct_stored_dates(scope: LockedScope, rows: Iterable[ImportRow]) -> None:
    """Apply the dates of matched `rows`. A stored date can be that of a poll or an import."""
    today = scope.get_today()
    matched_rows = [
        row
        for row in rows
        if row.match and (row.outcome is RowOutcome.UPDATE or row.corrects_dates)
    ]
    await scope.session.flush()
    await scope.session.execute(
        CORRECTION_STATEMENT,
        {
            "ids": [row.get_match().stored.id for row in matched_rows],
            "booking_dates": [get_booking_date(row, today) for row in matched_rows],
            "cancellation_dates": [get_cancellation_date(row, today) for row in matched_rows],
        },
    )
