"""Units, rates, stays and blocks of a period.

PostgreSQL builds the JSON, which is twice as fast as flat queries at 200 units. Nothing
validates it at run time, so a contract test compares it with CalendarResponse.
"""

from datetime import date

from pydantic_core import to_json

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import validate_period
from keyrack.inventory.occupancy import list_daily_occupancy
from keyrack.reports.calendar.grid_query import GRID_QUERY

MAX_DAY_COUNT = 62


async def build_calendar_json(scope: PropertyScope, first_date: date, last_date: date) -> str:
    """Return a serialized CalendarResponse. Both dates are inclusive."""
    validate_period(first_date, last_date, max_day_count=MAX_DAY_COUNT)
    daily_occupancy = await list_daily_occupancy(scope, first_date, last_date)
    parameters = {
        "property_id": scope.property.id,
        "first_date": first_date,
        "last_date": last_date,
        "today": scope.get_today(),
    }
    channels, unit_groups, units = (await scope.session.execute(GRID_QUERY, parameters)).one()
    occupancy = to_json(daily_occupancy, by_alias=True).decode()
    return (
        f'{{"dailyOccupancy":{occupancy},"channels":{channels},"unitGroups":{unit_groups},'
        f'"units":{units}}}'
    )
