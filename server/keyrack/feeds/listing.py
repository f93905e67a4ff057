"""What a downloaded calendar says, independent of its format and of storage."""

import hashlib
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple, Protocol

from keyrack.core.dates import ONE_DAY, list_nights


class HasDates(Protocol):
    @property
    def arrival(self) -> date: ...

    @property
    def departure(self) -> date: ...


class NightRange(NamedTuple):
    arrival: date
    departure: date


@dataclass(frozen=True)
class ListedEvent:
    arrival: date
    departure: date
    is_booking: bool
    # True if the text does not tell a booking from a closure, so the length has decided.
    is_ambiguous: bool = False
    uid: str | None = None
    booking_number: str | None = None
    guest_name: str | None = None


@dataclass(frozen=True)
class Listing:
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


def get_range(item: HasDates) -> NightRange:
    return NightRange(item.arrival, item.departure)


def is_overlapping(first: HasDates, second: HasDates) -> bool:
    return first.arrival < second.departure and first.departure > second.arrival


def is_within(inner: HasDates, outer: HasDates) -> bool:
    return outer.arrival <= inner.arrival and inner.departure <= outer.departure


def collect_nights(items: Iterable[HasDates], today: date) -> set[date]:
    """Return the nights of `items` from `today` on."""
    return {
        night for item in items for night in list_nights(max(item.arrival, today), item.departure)
    }


def group_nights(nights: Iterable[date]) -> list[NightRange]:
    """Return the ranges of consecutive nights, in order."""
    ranges: list[NightRange] = []
    for night in sorted(nights):
        arrival = ranges.pop().arrival if ranges and ranges[-1].departure == night else night
        ranges.append(NightRange(arrival, night + ONE_DAY))
    return ranges
