"""The nights on which no unit is free."""

from datetime import date

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY, list_nights, validate_period
from keyrack.inventory.availability import has_capacity, load_availability
from keyrack.inventory.rate_table import load_rate_table
from keyrack.inventory.units import list_units
from keyrack.models.nights import Night

MAX_DAY_COUNT = 62


async def list_full_nights(
    scope: PropertyScope, first_date: date, last_date: date, party_size: int
) -> list[date]:
    """Only the units that hold `party_size` count. Both dates are inclusive."""
    validate_period(first_date, last_date, max_day_count=MAX_DAY_COUNT)
    units = [unit for unit in await list_units(scope) if has_capacity(unit, party_size)]
    availability = await load_availability(scope, units, Night.date.between(first_date, last_date))
    rates = await load_rate_table(scope.session, units, first_date, last_date)
    return [
        night
        for night in list_nights(first_date, last_date + ONE_DAY)
        if not any(availability.is_free(rates, {night: unit.id}) for unit in units)
    ]
