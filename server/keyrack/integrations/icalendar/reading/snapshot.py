"""What a downloaded calendar says, independent of its format and of storage."""

import hashlib
from dataclasses import dataclass
from datetime import date


@dataclass(frozen=True)
class ListedEvent:
    arrival: date
    departure: date
    is_booking: bool
    # True if the text does not tell a booking from a closure, so `is_booking` is a guess.
    is_ambiguous: bool = False
    uid: str | None = None
    booking_number: str | None = None
    guest_name: str | None = None
    summary: str = ""


@dataclass(frozen=True)
class Snapshot:
    # Only the events with a night from today on, by arrival.
    events: list[ListedEvent]
    # True if the calendar has no VEVENT at all, not even a past one.
    is_empty: bool
    has_invalid_events: bool
    # False for Booking.com, whose UID identifies a start date instead of a booking.
    has_stable_uids: bool

    def compute_digest(self) -> str:
        """Unlike a hash of the body, this ignores DTSTAMP, which changes on every download."""
        return hashlib.sha256(repr(self).encode()).hexdigest()
