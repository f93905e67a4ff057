"""Units, rates, stays and blocks of a period.

PostgreSQL builds the JSON, which is twice as fast as flat queries at 200 units. Nothing
validates it at run time, so a contract test compares it with CalendarResponse.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date

from pydantic_core import to_json

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import validate_period
from keyrack.core.prepared_queries import execute_prepared
from keyrack.inventory.occupancy import list_daily_occupancy
from keyrack.reports.calendar.grid_query import GRID_QUERY
from keyrack.reports.calendar.period_sql import MAX_DAY_COUNT, build_parameters
from keyrack.reports.calendar.schemas import CalendarUnitGroup

RESPONSE_TEMPLATE = b'{"dailyOccupancy":%b,"channels":[%b],"unitGroups":%b,"units":[%b]}'


async def build_calendar_json(scope: PropertyScope, first_date: date, last_date: date) -> bytes:
    """Return a serialized CalendarResponse. Both dates are inclusive."""
    validate_period(first_date, last_date, max_day_count=MAX_DAY_COUNT)
    daily_occupancy = await list_daily_occupancy(scope, first_date, last_date)
    parameters = build_parameters(scope, first_date, last_date)
    result = await execute_prepared(scope.session, GRID_QUERY, parameters)
    channels, units, free_nights = result.one()
    unit_groups = list_unit_groups(free_nights or [], len(daily_occupancy))
    return RESPONSE_TEMPLATE % (
        to_json(daily_occupancy, by_alias=True),
        channels.encode(),
        to_json(unit_groups, by_alias=True, exclude_none=True),
        units.encode() if units else b"",
    )


def list_unit_groups(
    free_nights: Iterable[tuple[str | None, str | None, int]], day_count: int
) -> list[CalendarUnitGroup]:
    """`free_nights` has each unit's group id, group name and night mask, in the units' order."""
    masks_by_group = defaultdict(list)
    for group_id, group_name, mask in free_nights:
        masks_by_group[group_id, group_name].append(mask)
    groups = [
        CalendarUnitGroup(
            id=group_id,
            name=name,
            free_unit_counts=[count_units(masks, index) for index in range(day_count)],
        )
        for (group_id, name), masks in masks_by_group.items()
    ]
    return sorted(groups, key=lambda group: group.id is None)


def count_units(night_masks: Sequence[int], night_index: int) -> int:
    return sum([mask >> night_index & 1 for mask in night_masks])
