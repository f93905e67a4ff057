"""The one definition of occupancy: sold nights over the units in service."""

import datetime
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import text

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.money import calculate_percentage
from keyrack.core.schemas import Schema

# Units are grouped by their service dates first, because nearly all of them share one value.
DAILY_COUNTS_QUERY = text("""
    WITH service_group AS MATERIALIZED (
        SELECT service_dates, count(*) AS unit_count
        FROM unit WHERE property_id = :property_id
        GROUP BY service_dates
    ), sold_day AS (
        SELECT date, count(*) AS unit_count, sum(amount) AS revenue
        FROM night
        WHERE property_id = :property_id AND date BETWEEN :first_date AND :last_date AND sold
        GROUP BY date
    ), day AS (
        SELECT :first_date + generate_series(0, :last_date - :first_date) AS date
    )
    SELECT
        day.date,
        coalesce(sold_day.unit_count, 0),
        (SELECT coalesce(sum(unit_count), 0)::int
         FROM service_group WHERE service_dates @> day.date),
        coalesce(sold_day.revenue, 0)
    FROM day LEFT JOIN sold_day USING (date)
    ORDER BY day.date
""")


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
    rows = await scope.session.execute(
        DAILY_COUNTS_QUERY,
        {"property_id": scope.property.id, "first_date": first_date, "last_date": last_date},
    )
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
