"""The one definition of occupancy: sold nights over the units in service."""

import datetime
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import Date, Integer, Select, Uuid, bindparam, cast, func, select, true

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.money import calculate_percentage
from keyrack.core.prepared_queries import execute_prepared
from keyrack.core.schemas import Schema
from keyrack.models.nights import Night
from keyrack.models.units import Unit


def build_daily_totals_query() -> Select[date, int, int, Decimal]:
    property_id = bindparam("property_id", type_=Uuid())
    first_date, last_date = bindparam("first_date", type_=Date), bindparam("last_date", type_=Date)
    # Units are grouped by their service dates first, because nearly all of them share one value.
    service_group = (
        select(Unit.service_dates, func.count().label("unit_count"))
        .where(Unit.property_id == property_id)
        .group_by(Unit.service_dates)
        .cte("service_group")
        .prefix_with("MATERIALIZED")
    )
    # The planner cannot see the value of a subquery, so it keeps one plan for all periods.
    last_index = select(last_date - first_date).scalar_subquery()
    day = select((first_date + func.generate_series(0, last_index)).label("date")).subquery("day")
    active_count = select(cast(func.coalesce(func.sum(service_group.c.unit_count), 0), Integer))
    sold = (
        select(func.count().label("unit_count"), func.sum(Night.amount).label("revenue"))
        .where(Night.property_id == property_id, Night.date == day.c.date, Night.sold)
        .lateral("sold")
    )
    return (
        select(
            day.c.date,
            sold.c.unit_count,
            active_count.where(service_group.c.service_dates.contains(day.c.date)).label(None),
            func.coalesce(sold.c.revenue, 0),
        )
        .join_from(day, sold, true())
        .order_by(day.c.date)
    )


DAILY_TOTALS_QUERY = build_daily_totals_query()


class DayOccupancy(Schema):
    date: datetime.date
    sold_unit_count: int
    active_unit_count: int
    occupancy_pct: float


class DayTotals(NamedTuple):
    date: datetime.date
    sold_unit_count: int
    active_unit_count: int
    revenue: Decimal


async def list_daily_totals(
    scope: PropertyScope, first_date: date, last_date: date
) -> list[DayTotals]:
    """Return one item per date from `first_date` to `last_date`, both inclusive."""
    parameters = {
        "property_id": scope.property.id,
        "first_date": first_date,
        "last_date": last_date,
    }
    rows = await execute_prepared(scope.session, DAILY_TOTALS_QUERY, parameters)
    return [DayTotals(*row) for row in rows]


def build_day_occupancy(day: DayTotals) -> DayOccupancy:
    return DayOccupancy(
        date=day.date,
        sold_unit_count=day.sold_unit_count,
        active_unit_count=day.active_unit_count,
        occupancy_pct=calculate_percentage(day.sold_unit_count, day.active_unit_count),
    )


async def list_daily_occupancy(
    scope: PropertyScope, first_date: date, last_date: date
) -> list[DayOccupancy]:
    return list(map(build_day_occupancy, await list_daily_totals(scope, first_date, last_date)))
