"""The sales restrictions that a stay violates."""

from datetime import date
from enum import StrEnum

from keyrack.core.schemas import Schema
from keyrack.rates.table import RateTable
from keyrack.reservations.stay import Stay, get_added_nights


class Restriction(StrEnum):
    BLOCKED = "blocked"
    CLOSED = "closed"
    MIN_STAY = "min_stay"
    CLOSED_TO_ARRIVAL = "closed_to_arrival"
    CLOSED_TO_DEPARTURE = "closed_to_departure"


class Violation(Schema):
    code: Restriction
    date: date
    min_stay: int | None = None


def find_violations(rates: RateTable, stay: Stay, previous_stay: Stay | None) -> list[Violation]:
    """List every violation in the parts of `stay` that differ from `previous_stay`."""
    has_new_arrival = (
        previous_stay is None
        or stay.arrival != previous_stay.arrival
        or stay.arrival_unit_id != previous_stay.arrival_unit_id
    )
    has_new_departure = (
        previous_stay is None
        or stay.departure != previous_stay.departure
        or stay.departure_unit_id != previous_stay.departure_unit_id
    )
    is_shortened = previous_stay is not None and stay.night_count < previous_stay.night_count
    arrival_rate = rates.get_rate(stay.arrival_unit_id, stay.arrival)
    departure_rate = rates.get_rate(stay.departure_unit_id, stay.departure)

    violations = []
    for night, unit_id in get_added_nights(stay, previous_stay).items():
        if rates.is_blocked(unit_id, night):
            violations.append(Violation(code=Restriction.BLOCKED, date=night))
        if not rates.get_rate(unit_id, night).open:
            violations.append(Violation(code=Restriction.CLOSED, date=night))
    if (has_new_arrival or is_shortened) and stay.night_count < arrival_rate.min_stay:
        violations.append(
            Violation(code=Restriction.MIN_STAY, date=stay.arrival, min_stay=arrival_rate.min_stay)
        )
    if has_new_arrival and arrival_rate.closed_to_arrival:
        violations.append(Violation(code=Restriction.CLOSED_TO_ARRIVAL, date=stay.arrival))
    if has_new_departure and departure_rate.closed_to_departure:
        violations.append(Violation(code=Restriction.CLOSED_TO_DEPARTURE, date=stay.departure))
    return violations
