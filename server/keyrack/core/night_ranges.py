"""Ranges of nights. `arrival` is inclusive and `departure` is exclusive."""

from collections.abc import Iterable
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
