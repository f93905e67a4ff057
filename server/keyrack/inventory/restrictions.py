"""The sales restrictions that a stay violates."""

from datetime import date
from enum import StrEnum

from keyrack.core.schemas import Schema
from keyrack.inventory.allocations import Allocation, get_added_nights
from keyrack.inventory.rate_table import RateTable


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


def find_violations(
    rates: RateTable, allocation: Allocation, previous_allocation: Allocation | None
) -> list[Violation]:
    """List every violation in the parts of `allocation` that differ from `previous_allocation`."""
    has_new_arrival = (
        previous_allocation is None
        or allocation.arrival != previous_allocation.arrival
        or allocation.arrival_unit_id != previous_allocation.arrival_unit_id
    )
    has_new_departure = (
        previous_allocation is None
        or allocation.departure != previous_allocation.departure
        or allocation.departure_unit_id != previous_allocation.departure_unit_id
    )
    is_shortened = (
        previous_allocation is not None and allocation.night_count < previous_allocation.night_count
    )
    arrival_rate = rates.get_rate(allocation.arrival_unit_id, allocation.arrival)
    departure_rate = rates.get_rate(allocation.departure_unit_id, allocation.departure)

    violations = []
    for night, unit_id in get_added_nights(allocation, previous_allocation).items():
        if rates.is_blocked(unit_id, night):
            violations.append(Violation(code=Restriction.BLOCKED, date=night))
        if not rates.get_rate(unit_id, night).open:
            violations.append(Violation(code=Restriction.CLOSED, date=night))
    if (has_new_arrival or is_shortened) and allocation.night_count < arrival_rate.min_stay:
        violations.append(
            Violation(
                code=Restriction.MIN_STAY, date=allocation.arrival, min_stay=arrival_rate.min_stay
            )
        )
    if has_new_arrival and arrival_rate.closed_to_arrival:
        violations.append(Violation(code=Restriction.CLOSED_TO_ARRIVAL, date=allocation.arrival))
    if has_new_departure and departure_rate.closed_to_departure:
        violations.append(
            Violation(code=Restriction.CLOSED_TO_DEPARTURE, date=allocation.departure)
        )
    return violations
