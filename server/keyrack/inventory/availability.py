"""Whether units can take a party on given nights. The desk, feeds and imports all ask here."""

from bisect import bisect_right, insort
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Uuid, and_, bindparam, func, select

from keyrack.accounts.access.scope import PropertyScope, UnknownReferenceError
from keyrack.core.database import match_any
from keyrack.core.dates import ONE_DAY
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.core.prepared_queries import bind_array, execute_prepared
from keyrack.inventory.allocations import Allocation, get_added_nights, list_segments
from keyrack.inventory.rate_table import (
    EFFECTIVE_PRICE,
    EFFECTIVE_RESTRICTIONS,
    EffectiveRate,
    RateTable,
    build_base_rate_table,
)
from keyrack.inventory.restrictions import Violation, find_violations
from keyrack.models.blocks import Block
from keyrack.models.nights import Night
from keyrack.models.rates import DayRate
from keyrack.models.units import Unit

HELD_NIGHTS = func.unnest(func.range_agg(func.daterange(Night.date, Night.date + 1)))
HOLDS_QUERY = select(
    Night.unit_id, func.lower(HELD_NIGHTS), func.upper(HELD_NIGHTS), Night.reservation_id
).group_by(Night.unit_id, Night.reservation_id)

UNIT_DAYS = (
    func.unnest(bind_array("unit_ids", Uuid()), bind_array("dates", Date()))
    .table_valued("unit_id", "date")
    .render_derived()
)
# One row for each pair of a unit id and a date, and one more for each further block of that day.
UNIT_DAYS_QUERY = (
    select(
        Unit,
        UNIT_DAYS.c.date,
        Night.reservation_id,
        Block,
        EFFECTIVE_PRICE,
        *EFFECTIVE_RESTRICTIONS,
    )
    .join_from(UNIT_DAYS, Unit, Unit.id == UNIT_DAYS.c.unit_id)
    .outerjoin(Night, and_(Night.unit_id == Unit.id, Night.date == UNIT_DAYS.c.date))
    .outerjoin(DayRate, and_(DayRate.unit_id == Unit.id, DayRate.date == UNIT_DAYS.c.date))
    .outerjoin(
        Block,
        and_(Block.unit_id == Unit.id, UNIT_DAYS.c.date.between(Block.first_date, Block.last_date)),
    )
    .where(Unit.property_id == bindparam("property_id"))
)


class OverlapError(ApiError):
    code = "overlap"

    def __init__(self, reservation_id: UUID) -> None:
        super().__init__("Another reservation holds a night of the stay.")
        self.reservation_id = reservation_id


class RestrictionViolationError(ApiError):
    code = "restriction_violation"


class Hold(NamedTuple):
    """Consecutive nights that one reservation holds in one unit."""

    arrival: date
    departure: date
    reservation_id: UUID


@dataclass(frozen=True)
class Availability:
    units: dict[UUID, Unit]
    # By unit id. The holds of one unit are disjoint and ordered by arrival.
    holds: defaultdict[UUID, list[Hold]]

    def find_night_out_of_service(self, unit_ids_by_night: dict[date, UUID]) -> date | None:
        for night, unit_id in unit_ids_by_night.items():
            if not self.units[unit_id].is_in_service(night):
                return night
        return None

    def find_conflict(self, unit_ids_by_night: dict[date, UUID]) -> Hold | None:
        """Return the hold on the earliest night of `unit_ids_by_night` that is not free."""
        for segment in list_segments(unit_ids_by_night):
            if hold := self.find_hold(segment.unit_id, segment.arrival, segment.last_night):
                return hold
        return None

    def find_hold(self, unit_id: UUID, first_night: date, last_night: date) -> Hold | None:
        """Return the earliest hold from `first_night` to `last_night`, both inclusive."""
        holds = self.holds[unit_id]
        index = bisect_right(holds, first_night, key=attrgetter("departure"))
        return holds[index] if index < len(holds) and holds[index].arrival <= last_night else None

    def is_free(self, rates: RateTable, unit_ids_by_night: dict[date, UUID]) -> bool:
        """Whether each night is in service, open, not blocked and not held."""
        return self.find_conflict(unit_ids_by_night) is None and all(
            rates.is_on_sale(self.units[unit_id], night)
            for night, unit_id in unit_ids_by_night.items()
        )

    def count_gaps(self, allocation: Allocation) -> int:
        """Count the ends of `allocation`, 0 to 2, that do not adjoin another stay."""
        adjoining_nights = [
            (allocation.arrival_unit_id, allocation.arrival - ONE_DAY),
            (allocation.departure_unit_id, allocation.departure),
        ]
        return sum(not self.find_hold(unit_id, night, night) for unit_id, night in adjoining_nights)

    def check_nights(self, unit_ids_by_night: dict[date, UUID], party_size: int) -> None:
        """Apply the rules that nobody can override: capacity, service dates and overlap."""
        for unit_id in set(unit_ids_by_night.values()):
            check_capacity(self.units[unit_id], party_size)
        if night := self.find_night_out_of_service(unit_ids_by_night):
            message = f"Unit {unit_ids_by_night[night]} is not in service on {night}."
            raise InvalidFieldError("unitId", "unit_not_in_service", message)
        if conflict := self.find_conflict(unit_ids_by_night):
            raise OverlapError(conflict.reservation_id)

    def hold_nights(self, allocation: Allocation, reservation_id: UUID) -> None:
        """Count a reservation that is not stored yet. `allocation` must pass `check_nights`."""
        for unit_id, arrival, departure in list_segments(allocation.unit_ids_by_night):
            insort(self.holds[unit_id], Hold(arrival, departure, reservation_id))


def has_capacity(unit: Unit, party_size: int) -> bool:
    return party_size <= unit.max_guests


def check_capacity(unit: Unit, party_size: int) -> None:
    if not has_capacity(unit, party_size):
        raise InvalidFieldError(
            "adults",
            "too_many_guests",
            f"adults + children is {party_size}; maxGuests of the unit is {unit.max_guests}.",
        )


async def load_availability(
    scope: PropertyScope, units: Iterable[Unit], night_condition: ColumnElement[bool]
) -> Availability:
    """Load the holds on `units`. Only the Night rows that match `night_condition` count."""
    units_by_id = {unit.id: unit for unit in units}
    rows = await scope.session.execute(
        HOLDS_QUERY.where(
            Night.property_id == scope.property.id,
            match_any(Night.unit_id, units_by_id),
            night_condition,
        )
    )
    holds: defaultdict[UUID, list[Hold]] = defaultdict(list)
    for unit_id, arrival, departure, reservation_id in rows:
        insort(holds[unit_id], Hold(arrival, departure, reservation_id))
    return Availability(units_by_id, holds)


async def load_stay_inventory(
    scope: PropertyScope, allocation: Allocation
) -> tuple[Availability, RateTable]:
    """Load the holds, rates and blocks of only the nights and the departure day of `allocation`."""
    days = allocation.unit_ids_by_night | {allocation.departure: allocation.departure_unit_id}
    parameters = {
        "property_id": scope.property.id,
        "unit_ids": list(days.values()),
        "dates": list(days),
    }
    rows = (await execute_prepared(scope.session, UNIT_DAYS_QUERY, parameters)).all()
    rates = build_base_rate_table({row.Unit for row in rows})
    if unknown_ids := set(days.values()) - rates.units.keys():
        raise UnknownReferenceError(Unit, unknown_ids.pop(), "unitId")

    availability = Availability(rates.units, defaultdict(list))
    for unit, day, holder_id, block, *rate in rows:
        rates.day_rates[unit.id][day] = EffectiveRate(*rate)
        if block and block not in rates.blocks[unit.id]:
            rates.blocks[unit.id].append(block)
        if holder_id and not availability.find_hold(unit.id, day, day):
            availability.hold_nights(Allocation({day: unit.id}), holder_id)
    return availability, rates


async def check_availability(
    scope: PropertyScope,
    allocation: Allocation,
    *,
    party_size: int,
    previous_allocation: Allocation | None = None,
    override_restrictions: bool = False,
) -> tuple[RateTable, list[Violation]]:
    """Check the nights that `allocation` adds to `previous_allocation`, and its restrictions.

    Return the rates of `allocation` and the violations that `override_restrictions` has allowed.
    """
    availability, rates = await load_stay_inventory(scope, allocation)
    availability.check_nights(get_added_nights(allocation, previous_allocation), party_size)
    violations = find_violations(rates, allocation, previous_allocation)
    check_violations(violations, override_restrictions=override_restrictions)
    return rates, violations


def check_violations(violations: list[Violation], *, override_restrictions: bool) -> None:
    if violations and not override_restrictions:
        codes = ", ".join(sorted({violation.code for violation in violations}))
        raise RestrictionViolationError(f"The stay violates: {codes}.", violations=violations)
