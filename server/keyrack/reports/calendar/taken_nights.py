"""The SQL that the grid and the month view share: the held and blocked nights of a period."""

from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Date,
    Select,
    Uuid,
    and_,
    bindparam,
    case,
    func,
    select,
    union_all,
)
from sqlalchemy.orm import aliased

from keyrack.models.blocks import Block
from keyrack.models.reservations import Night
from keyrack.models.units import Unit

PROPERTY_ID = bindparam("property_id", type_=Uuid())
FIRST_DATE = bindparam("first_date", type_=Date)
LAST_DATE = bindparam("last_date", type_=Date)
PERIOD = func.daterange(FIRST_DATE, LAST_DATE, "[]")
DAY = (
    select((FIRST_DATE + func.generate_series(0, LAST_DATE - FIRST_DATE)).label("date"))
    .cte("day")
    .prefix_with("MATERIALIZED")
)
IS_BLOCK_IN_PERIOD = and_(
    Block.property_id == PROPERTY_ID, Block.last_date >= FIRST_DATE, Block.first_date <= LAST_DATE
)


def materialize_query(query: Select[*tuple[Any, ...]], name: str) -> CTE:
    """Run `query` once. For a new property, PostgreSQL expects one row and would run it per row."""
    return query.cte(name).prefix_with("MATERIALIZED")


def subtract_nights(nights: ColumnElement[Any], other: ColumnElement[Any]) -> ColumnElement[Any]:
    """Both are multiranges, and `other` can be null."""
    return nights.op("-")(func.coalesce(other, func.datemultirange()))


def select_segments() -> CTE:
    """`nights` is a range of consecutive nights that a reservation holds in a unit."""
    # One night beyond each end of the period shows whether a stay continues there.
    dates = (FIRST_DATE - 1, LAST_DATE + 1)
    first_night, last_night = func.min(Night.date), func.max(Night.date)
    own_night = aliased(Night, name="own_night")
    separate_ranges = select(
        func.range_agg(func.daterange(own_night.date, own_night.date + 1))
    ).where(
        own_night.reservation_id == Night.reservation_id,
        own_night.unit_id == Night.unit_id,
        own_night.date.between(*dates),
    )
    # range_agg takes twice as long, and only a stay that returns to a unit needs it.
    ranges = case(
        (
            last_night - first_night < func.count(),
            func.datemultirange(func.daterange(first_night, last_night, "[]")),
        ),
        else_=separate_ranges.scalar_subquery(),
    )
    return (
        select(Night.unit_id, Night.reservation_id, func.unnest(ranges).label("nights"))
        .where(Night.property_id == PROPERTY_ID, Night.date.between(*dates))
        .group_by(Night.unit_id, Night.reservation_id)
        .cte("segment")
    )


def select_taken_nights(segment: CTE) -> CTE:
    """`nights` is the multirange of a unit's held and blocked nights."""
    blocked_nights = func.daterange(Block.first_date, Block.last_date, "[]")
    ranges = union_all(
        select(segment.c.unit_id, segment.c.nights),
        select(Block.unit_id, blocked_nights).where(IS_BLOCK_IN_PERIOD),
    ).subquery("taken_range")
    query = select(ranges.c.unit_id, func.range_agg(ranges.c.nights).label("nights"))
    return materialize_query(query.group_by(ranges.c.unit_id), "taken")


SEGMENT = select_segments()
TAKEN = select_taken_nights(SEGMENT)
# For a query that outer-joins TAKEN to Unit. Such a night is free unless its DayRate is closed.
UNTAKEN_NIGHTS = subtract_nights(
    Unit.service_dates.op("*")(func.datemultirange(PERIOD)), TAKEN.c.nights
)
