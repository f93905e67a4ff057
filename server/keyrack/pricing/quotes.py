"""Which units can take a stay, and at what price."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import partial
from uuid import UUID

from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY
from keyrack.core.night_ranges import NightRange, get_range
from keyrack.core.schemas import Schema
from keyrack.inventory.allocations import (
    Allocation,
    build_allocation,
    get_added_nights,
    move_allocation,
    revise_allocation,
    validate_move_date,
    validate_stay_dates,
)
from keyrack.inventory.availability import Availability, has_capacity, load_availability
from keyrack.inventory.nights import load_allocation
from keyrack.inventory.rate_table import RateTable, load_rate_table
from keyrack.inventory.restrictions import Violation, find_violations
from keyrack.inventory.units import list_units
from keyrack.models.reservations import Night, Reservation
from keyrack.pricing.prices import calculate_default_price, propose_revised_price


class UnitAvailability(Schema):
    unit_id: UUID
    unit_name: str
    max_guests: int
    unit_group_id: UUID | None
    is_free: bool = Field(description="Every night is open, not blocked and not held.")
    is_held: bool = Field(description="Another reservation holds a night.")
    is_bookable: bool = Field(description="Not held, and large enough for the party.")
    gap_count: int = Field(description="The ends of the stay, 0 to 2, that adjoin no other stay.")
    total_price: Decimal
    violations: list[Violation]


@dataclass(frozen=True)
class Quoter:
    """Quotes alternatives to `previous_allocation`, which is None for a new reservation."""

    availability: Availability
    rates: RateTable
    party_size: int
    previous_allocation: Allocation | None

    def list_quotes(
        self,
        allocate_unit: Callable[[UUID], Allocation],
        calculate_price: Callable[[Allocation], Decimal],
    ) -> list[UnitAvailability]:
        """Quote `allocate_unit(unit.id)` for each unit in service on its added nights."""
        quotes = []
        for unit in self.availability.units.values():
            allocation = allocate_unit(unit.id)
            added_nights = get_added_nights(allocation, self.previous_allocation)
            if self.availability.find_night_out_of_service(added_nights):
                continue
            is_held = self.availability.find_conflict(added_nights) is not None
            quotes.append(
                UnitAvailability(
                    unit_id=unit.id,
                    unit_name=unit.name,
                    max_guests=unit.max_guests,
                    unit_group_id=unit.unit_group_id,
                    is_free=self.availability.is_free(self.rates, added_nights),
                    is_held=is_held,
                    is_bookable=not is_held and has_capacity(unit, self.party_size),
                    gap_count=self.availability.count_gaps(allocation),
                    total_price=calculate_price(allocation),
                    violations=find_violations(self.rates, allocation, self.previous_allocation),
                )
            )
        return quotes


async def load_quoter(
    scope: PropertyScope, dates: NightRange, party_size: int, previous_allocation: Allocation | None
) -> Quoter:
    units = await list_units(scope)
    # One night beyond each end shows whether another stay adjoins it.
    is_in_dates = Night.date.between(dates.arrival - ONE_DAY, dates.departure)
    availability = await load_availability(scope, units, is_in_dates)
    rates = await load_rate_table(scope.session, units, *dates)
    return Quoter(availability, rates, party_size, previous_allocation)


async def list_unit_quotes(
    scope: PropertyScope, dates: NightRange, party_size: int
) -> list[UnitAvailability]:
    """Quote a new reservation for `dates` in each unit."""
    validate_stay_dates(*dates)
    quoter = await load_quoter(scope, dates, party_size, None)
    return quoter.list_quotes(
        lambda unit_id: build_allocation(unit_id, *dates),
        partial(calculate_default_price, quoter.rates),
    )


async def list_edit_quotes(
    scope: PropertyScope,
    reservation: Reservation,
    dates: NightRange,
    party_size: int,
    *,
    keep_earlier_units: bool,
) -> list[UnitAvailability]:
    """Quote `reservation` for `dates` in each unit. Its own nights count as free."""
    validate_stay_dates(*dates)
    allocation = await load_allocation(scope.session, reservation)

    def allocate_unit(unit_id: UUID) -> Allocation:
        if keep_earlier_units:
            return revise_allocation(allocation, unit_id, *dates)
        return build_allocation(unit_id, *dates)

    quoter = await load_quoter(scope, dates, party_size, allocation)
    return quoter.list_quotes(
        allocate_unit, partial(propose_revised_price, quoter.rates, reservation, allocation)
    )


async def list_move_quotes(
    scope: PropertyScope, reservation: Reservation, from_date: date
) -> list[UnitAvailability]:
    """Quote a move from `from_date` to each unit that would change the reservation's nights."""
    allocation = await load_allocation(scope.session, reservation)
    validate_move_date(allocation, from_date)

    def allocate_unit(unit_id: UUID) -> Allocation:
        return move_allocation(allocation, unit_id, from_date)

    quoter = await load_quoter(scope, get_range(reservation), reservation.party_size, allocation)
    quotes = quoter.list_quotes(
        allocate_unit, partial(propose_revised_price, quoter.rates, reservation, allocation)
    )
    return [quote for quote in quotes if allocate_unit(quote.unit_id) != allocation]
