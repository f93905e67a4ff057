"""The date from which a reservation counts as booked, in pace and lead time."""

from datetime import date


def choose_booking_date(entry_date: date, arrival: date) -> date | None:
    """A stay that is entered after its `arrival` was booked on an unknown earlier date."""
    return entry_date if entry_date <= arrival else None
