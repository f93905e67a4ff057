"""The unit of each night of a reservation, independent of storage."""

from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from keyrack.core.dates import ONE_DAY, list_nights
from keyrack.core.errors import InvalidFieldError
from keyrack.models.reservations import MAX_NIGHT_COUNT


@dataclass(frozen=True)
class Allocation:
    """`unit_ids_by_night` has at least one night, and its nights are consecutive and in order."""

    unit_ids_by_night: dict[date, UUID]

    @property
    def arrival(self) -> date:
        return next(iter(self.unit_ids_by_night))

    @property
    def last_night(self) -> date:
        return next(reversed(self.unit_ids_by_night))

    @property
    def departure(self) -> date:
        return self.last_night + ONE_DAY

    @property
    def night_count(self) -> int:
        return len(self.unit_ids_by_night)

    @property
    def arrival_unit_id(self) -> UUID:
        return self.unit_ids_by_night[self.arrival]

    @property
    def departure_unit_id(self) -> UUID:
        return self.unit_ids_by_night[self.last_night]

    def get_nearest_night(self, day: date) -> date:
        return min(max(day, self.arrival), self.last_night)


class Segment(NamedTuple):
    """Consecutive nights in one unit."""

    unit_id: UUID
    arrival: date
    departure: date

    @property
    def last_night(self) -> date:
        return self.departure - ONE_DAY


def list_segments(unit_ids_by_night: dict[date, UUID]) -> list[Segment]:
    """The nights of `unit_ids_by_night` must be in order, and can have gaps."""
    segments: list[Segment] = []
    for night, unit_id in unit_ids_by_night.items():
        is_continued = (
            segments and segments[-1].departure == night and segments[-1].unit_id == unit_id
        )
        arrival = segments.pop().arrival if is_continued else night
        segments.append(Segment(unit_id, arrival, night + ONE_DAY))
    return segments


def validate_stay_dates(arrival: date, departure: date) -> None:
    night_count = (departure - arrival).days
    if not 1 <= night_count <= MAX_NIGHT_COUNT:
        raise InvalidFieldError(
            "departure",
            "invalid_night_count",
            f"departure must be 1 to {MAX_NIGHT_COUNT} days after arrival, got {night_count}.",
        )


def build_allocation(unit_id: UUID, arrival: date, departure: date) -> Allocation:
    validate_stay_dates(arrival, departure)
    return Allocation(dict.fromkeys(list_nights(arrival, departure), unit_id))


def validate_move_date(allocation: Allocation, from_date: date) -> None:
    if from_date not in allocation.unit_ids_by_night:
        raise InvalidFieldError(
            "fromDate", "date_outside_stay", f"fromDate ({from_date}) is not a night of the stay."
        )


def move_allocation(
    allocation: Allocation, unit_id: UUID, from_date: date, to_date: date = date.max
) -> Allocation:
    """Put the nights from `from_date` to `to_date`, both inclusive, in `unit_id`."""
    return Allocation(
        {
            night: unit_id if from_date <= night <= to_date else current_unit_id
            for night, current_unit_id in allocation.unit_ids_by_night.items()
        }
    )


def revise_allocation(
    allocation: Allocation, unit_id: UUID, arrival: date, departure: date
) -> Allocation:
    """Apply the unit and dates of an edit.

    `unit_id` applies to the last segment that starts before `departure`, unless it is the unchanged
    `allocation.departure_unit_id`. Earlier nights keep their units, and nights added before the
    arrival take the arrival's unit.
    """
    validate_stay_dates(arrival, departure)
    segments = [
        segment
        for segment in list_segments(allocation.unit_ids_by_night)
        if segment.arrival < departure
    ]
    if segments and unit_id == allocation.departure_unit_id:
        unit_id = segments[-1].unit_id
    if len(segments) <= 1:
        return build_allocation(unit_id, arrival, departure)

    allocation_in_current_units = Allocation(
        {
            night: allocation.unit_ids_by_night.get(night, allocation.arrival_unit_id)
            for night in list_nights(arrival, departure)
        }
    )
    return move_allocation(allocation_in_current_units, unit_id, segments[-1].arrival)


def get_added_nights(
    allocation: Allocation, previous_allocation: Allocation | None
) -> dict[date, UUID]:
    """Return the nights of `allocation` that `previous_allocation` lacks in the same unit."""
    if previous_allocation is None:
        return allocation.unit_ids_by_night
    previous_nights = previous_allocation.unit_ids_by_night
    return {
        night: unit_id
        for night, unit_id in allocation.unit_ids_by_night.items()
        if previous_nights.get(night) != unit_id
    }
