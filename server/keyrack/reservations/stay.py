"""The nights of a reservation and the unit of each, independent of storage."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from keyrack.core.dates import ONE_DAY, list_nights
from keyrack.core.errors import InvalidFieldError
from keyrack.reservations.models import MAX_NIGHT_COUNT


@dataclass(frozen=True)
class Stay:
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


def validate_stay_dates(arrival: date, departure: date) -> None:
    night_count = (departure - arrival).days
    if not 1 <= night_count <= MAX_NIGHT_COUNT:
        raise InvalidFieldError(
            "departure",
            "invalid_night_count",
            f"departure must be 1 to {MAX_NIGHT_COUNT} days after arrival, got {night_count}.",
        )


def build_stay(unit_id: UUID, arrival: date, departure: date) -> Stay:
    validate_stay_dates(arrival, departure)
    return Stay(dict.fromkeys(list_nights(arrival, departure), unit_id))


def validate_move_date(stay: Stay, from_date: date) -> None:
    if from_date not in stay.unit_ids_by_night:
        raise InvalidFieldError(
            "fromDate", "date_outside_stay", f"fromDate ({from_date}) is not a night of the stay."
        )


def move_stay(stay: Stay, unit_id: UUID, from_date: date) -> Stay:
    """Put the nights on and after `from_date` in `unit_id`."""
    return Stay(
        {
            night: unit_id if night >= from_date else current_unit_id
            for night, current_unit_id in stay.unit_ids_by_night.items()
        }
    )


def revise_stay(stay: Stay, unit_id: UUID, arrival: date, departure: date) -> Stay:
    """Apply the unit and dates of an edit.

    After a mid-stay move, `unit_id` denotes the unit since that move. The nights before the move
    keep their units, and nights added before the arrival take the arrival's unit.
    """
    revised_stay = build_stay(unit_id, arrival, departure)
    nights_in_other_units = [
        night
        for night, current_unit_id in stay.unit_ids_by_night.items()
        if current_unit_id != stay.departure_unit_id
    ]
    if not nights_in_other_units or departure <= stay.arrival:
        return revised_stay

    stay_in_current_units = Stay(
        {
            night: stay.unit_ids_by_night.get(night, stay.arrival_unit_id)
            for night in revised_stay.unit_ids_by_night
        }
    )
    return move_stay(stay_in_current_units, unit_id, nights_in_other_units[-1] + ONE_DAY)


def get_added_nights(stay: Stay, previous_stay: Stay | None) -> dict[date, UUID]:
    """Return the nights of `stay` that `previous_stay` did not hold in the same unit."""
    previous_nights = previous_stay.unit_ids_by_night if previous_stay else {}
    return {
        night: unit_id
        for night, unit_id in stay.unit_ids_by_night.items()
        if previous_nights.get(night) != unit_id
    }
