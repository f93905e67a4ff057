"""The free units and the lowest price of each night of whole months."""

from datetime import date
from decimal import Decimal
from itertools import groupby

from sqlalchemy import Select, and_, func, select, true

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY, get_month_end
from keyrack.core.money import calculate_percentage
from keyrack.inventory.occupancy import DayOccupancy, list_daily_occupancy
from keyrack.inventory.rate_table import EFFECTIVE_PRICE
from keyrack.models.rates import DayRate
from keyrack.models.units import Unit
from keyrack.reports.calendar.schemas import CalendarMonth, MonthDay
from keyrack.reports.calendar.taken_nights import (
    DAY,
    FIRST_DATE,
    LAST_DATE,
    PROPERTY_ID,
    TAKEN,
    UNTAKEN_NIGHTS,
)


def build_free_units_query() -> Select[date, int, Decimal]:
    is_stored_rate = and_(
        DayRate.unit_id == Unit.id,
        DayRate.date == DAY.c.date,
        DayRate.date.between(FIRST_DATE, LAST_DATE),
    )
    # OFFSET keeps this a lookup per unit. As a plain join, it reads every property's DayRate.
    open_night = (
        select(DAY.c.date, EFFECTIVE_PRICE.label("price"))
        .outerjoin_from(DAY, DayRate, is_stored_rate)
        .where(DayRate.open.is_not(False))
        .correlate(Unit)
        .offset(0)
        .lateral("open_night")
    )
    # As a subquery with OFFSET, the multirange is calculated once per unit instead of per night.
    untaken = select(UNTAKEN_NIGHTS.label("nights")).correlate(Unit, TAKEN).offset(0).lateral()
    return (
        select(open_night.c.date, func.count(), func.min(open_night.c.price))
        .outerjoin_from(Unit, TAKEN, TAKEN.c.unit_id == Unit.id)
        .join(untaken, true())
        .join(open_night, untaken.c.nights.bool_op("@>")(open_night.c.date))
        .where(Unit.property_id == PROPERTY_ID)
        .group_by(open_night.c.date)
    )


FREE_UNITS_QUERY = build_free_units_query()


async def list_months(scope: PropertyScope, day: date) -> list[CalendarMonth]:
    """Return the month of `day` and the next one."""
    first_date = day.replace(day=1)
    second_month = get_month_end(day.year, day.month) + ONE_DAY
    last_date = get_month_end(second_month.year, second_month.month)
    parameters = {
        "property_id": scope.property.id,
        "first_date": first_date,
        "last_date": last_date,
    }
    rows = await scope.session.execute(FREE_UNITS_QUERY, parameters)
    free_units_by_date = {night: (unit_count, price) for night, unit_count, price in rows}
    daily_occupancy = await list_daily_occupancy(scope, first_date, last_date)
    return [
        build_month(list(days), free_units_by_date)
        for _month, days in groupby(daily_occupancy, key=lambda day: day.date.month)
    ]


def build_month(
    daily_occupancy: list[DayOccupancy], free_units_by_date: dict[date, tuple[int, Decimal]]
) -> CalendarMonth:
    days = []
    for occupancy in daily_occupancy:
        unit_count, price = free_units_by_date.get(occupancy.date, (0, None))
        days.append(MonthDay(**dict(occupancy), free_unit_count=unit_count, lowest_price=price))
    return CalendarMonth(
        occupancy_pct=calculate_percentage(
            sum(day.sold_unit_count for day in days), sum(day.active_unit_count for day in days)
        ),
        days=days,
    )
