"""The free units and the lowest price of each night of whole months."""

from datetime import date
from decimal import Decimal
from itertools import groupby

from sqlalchemy import Select, and_, func, select, true, union_all

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY, get_month_end
from keyrack.core.money import calculate_percentage
from keyrack.inventory.occupancy import DayOccupancy, list_daily_occupancy
from keyrack.models.blocks import Block
from keyrack.models.nights import Night
from keyrack.models.rates import DayRate
from keyrack.models.units import Unit
from keyrack.reports.calendar.period_sql import (
    BLOCKED_MASK,
    DAY,
    FIRST_DATE,
    IS_BLOCK_IN_PERIOD,
    LAST_DATE,
    PROPERTY_ID,
    UNIT_DAYS_QUERY,
    build_night_mask,
    build_parameters,
    materialize_query,
)
from keyrack.reports.calendar.schemas import CalendarMonth, MonthDay


def build_free_units_query() -> Select[date, int, Decimal]:
    masks = union_all(
        select(Night.unit_id, build_night_mask(Night.date).label("mask")).where(
            Night.property_id == PROPERTY_ID, Night.date.between(FIRST_DATE, LAST_DATE)
        ),
        select(Block.unit_id, BLOCKED_MASK).where(IS_BLOCK_IN_PERIOD),
    ).subquery()
    taken = materialize_query(
        select(masks.c.unit_id, func.bit_or(masks.c.mask).label("mask")).group_by(masks.c.unit_id),
        "taken",
    )
    is_free = and_(
        Unit.service_dates.contains(DAY.c.date),
        build_night_mask(DAY.c.date).bitwise_and(func.coalesce(taken.c.mask, 0)) == 0,
        DayRate.open.is_not(False),
    )
    # OFFSET keeps this a lookup per unit. As a plain join, it reads every property's DayRate.
    free_night = UNIT_DAYS_QUERY.where(is_free).correlate(taken).offset(0).lateral("free_night")
    return (
        select(free_night.c.date, func.count(), func.min(free_night.c.price))
        .outerjoin_from(Unit, taken, taken.c.unit_id == Unit.id)
        .join(free_night, true())
        .where(Unit.property_id == PROPERTY_ID)
        .group_by(free_night.c.date)
    )


FREE_UNITS_QUERY = build_free_units_query()


async def list_months(scope: PropertyScope, day: date) -> list[CalendarMonth]:
    """Return the month of `day` and the next one."""
    first_date = day.replace(day=1)
    second_month = get_month_end(day.year, day.month) + ONE_DAY
    last_date = get_month_end(second_month.year, second_month.month)
    parameters = build_parameters(scope, first_date, last_date)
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
