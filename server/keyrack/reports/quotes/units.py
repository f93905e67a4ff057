"""Which units can take a stay, and at what price."""

import asyncio
from collections.abc import Callable
from datetime import date
from uuid import UUID

from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY, list_nights
from keyrack.core.night_ranges import NightRange, get_range
from keyrack.inventory.allocations import (
    Allocation,
    build_allocation,
    get_added_nights,
    move_allocation,
    revise_allocation,
    validate_move_date,
    validate_stay_dates,
)
from keyrack.inventory.availability import has_capacity, load_availability
from keyrack.inventory.rate_table import load_rate_table
from keyrack.inventory.restrictions import Restriction, Violation, find_violations
from keyrack.inventory.units import list_units
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation
from keyrack.pricing.default_prices import Party
from keyrack.reports.quotes.revisions import RevisionQuoter, load_revision_quoter
from keyrack.reports.quotes.stays import Quote, StayQuoter, load_stay_quoter

# A year in 500 units takes a second, so the event loop gets control after this many unit-nights.
BATCH_NIGHT_COUNT = 500
OFF_SALE_RESTRICTIONS = {Restriction.BLOCKED, Restriction.CLOSED}


class UnitAvailability(Quote):
    unit_id: UUID
    unit_name: str
    max_guests: int
    unit_group_id: UUID | None
    is_free: bool = Field(description="Every night is open, not blocked and not held.")
    is_held: bool = Field(description="Another reservation holds a night.")
    is_bookable: bool = Field(description="Not held, and large enough for the party.")
    gap_count: int = Field(description="The ends of the stay, 0 to 2, that adjoin no other stay.")
    violations: list[Violation]


async def quote_units(
    scope: PropertyScope,
    quoter: StayQuoter | RevisionQuoter,
    dates: NightRange,
    party: Party,
    allocate_unit: Callable[[UUID], Allocation],
) -> list[UnitAvailability]:
    """Quote `allocate_unit(unit.id)` for each unit in service on its added nights."""
    units = await list_units(scope)
    # One night beyond each end shows whether another stay adjoins it.
    is_in_dates = Night.date.between(dates.arrival - ONE_DAY, dates.departure)
    availability = await load_availability(scope, units, is_in_dates)
    rates = await load_rate_table(scope.session, units, *dates)
    previous_allocation = quoter.stored_allocation if isinstance(quoter, RevisionQuoter) else None
    batch_size = BATCH_NIGHT_COUNT // (dates.departure - dates.arrival).days or 1
    quotes = []
    for index, unit in enumerate(units):
        if index % batch_size == 0:
            await asyncio.sleep(0)
        allocation = allocate_unit(unit.id)
        added_nights = get_added_nights(allocation, previous_allocation)
        if availability.find_night_out_of_service(added_nights):
            continue
        is_held = availability.find_conflict(added_nights) is not None
        violations = find_violations(rates, allocation, previous_allocation)
        is_on_sale = OFF_SALE_RESTRICTIONS.isdisjoint(violation.code for violation in violations)
        quotes.append(
            UnitAvailability(
                **vars(quoter.quote_stay(rates, allocation, party)),
                unit_id=unit.id,
                unit_name=unit.name,
                max_guests=unit.max_guests,
                unit_group_id=unit.unit_group_id,
                is_free=is_on_sale and not is_held,
                is_held=is_held,
                is_bookable=not is_held and has_capacity(unit, party.size),
                gap_count=availability.count_gaps(allocation),
                violations=violations,
            )
        )
    return quotes


async def list_unit_quotes(
    scope: PropertyScope, dates: NightRange, party: Party, channel_id: UUID | None = None
) -> list[UnitAvailability]:
    """Quote a new reservation for `dates` in each unit."""
    validate_stay_dates(*dates)
    quoter = await load_stay_quoter(scope, channel_id)
    nights = list_nights(*dates)
    return await quote_units(
        scope, quoter, dates, party, lambda unit_id: Allocation(dict.fromkeys(nights, unit_id))
    )


async def list_edit_quotes(
    scope: PropertyScope,
    reservation: Reservation,
    dates: NightRange,
    party: Party,
    *,
    channel_id: UUID | None = None,
    keep_earlier_units: bool,
) -> list[UnitAvailability]:
    """Quote `reservation` for `dates` and `party` in each unit. Its own nights count as free."""
    validate_stay_dates(*dates)
    quoter = await load_revision_quoter(scope, reservation, channel_id)

    def allocate_unit(unit_id: UUID) -> Allocation:
        if keep_earlier_units:
            return revise_allocation(quoter.stored_allocation, unit_id, *dates)
        return build_allocation(unit_id, *dates)

    return await quote_units(scope, quoter, dates, party, allocate_unit)


async def list_move_quotes(
    scope: PropertyScope, reservation: Reservation, from_date: date | None
) -> list[UnitAvailability]:
    """Quote a move from `from_date` to each unit that would change the reservation's nights."""
    quoter = await load_revision_quoter(scope, reservation)
    allocation = quoter.stored_allocation
    first_night = from_date or allocation.get_nearest_night(scope.get_today())
    validate_move_date(allocation, first_night)

    def allocate_unit(unit_id: UUID) -> Allocation:
        return move_allocation(allocation, unit_id, first_night)

    dates, party = get_range(reservation), get_party(reservation)
    quotes = await quote_units(scope, quoter, dates, party, allocate_unit)
    return [quote for quote in quotes if allocate_unit(quote.unit_id) != allocation]


def get_party(reservation: Reservation) -> Party:
    return Party(reservation.adults, reservation.children, tuple(reservation.child_ages))
