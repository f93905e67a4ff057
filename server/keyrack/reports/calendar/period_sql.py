"""The SQL that the grid and the month view share.

A night mask is a set of the period's nights, as a bigint whose lowest bit is the first night.
Masks are much cheaper to build and combine than multiranges.
"""

from datetime import date
from typing import Any

from sqlalchemy import (
    ARRAY,
    CTE,
    BigInteger,
    ColumnElement,
    Date,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    cast,
    func,
    select,
)

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import list_dates
from keyrack.inventory.rate_table import EFFECTIVE_PRICE
from keyrack.models.blocks import Block
from keyrack.models.rates import DayRate
from keyrack.models.units import Unit

# Two months. A night mask has no room for more.
MAX_DAY_COUNT = 62

PROPERTY_ID = bindparam("property_id", type_=Uuid())
FIRST_DATE = bindparam("first_date", type_=Date)
LAST_DATE = bindparam("last_date", type_=Date)
PERIOD = func.daterange(FIRST_DATE, LAST_DATE, "[]")
IS_BLOCK_IN_PERIOD = and_(
    Block.property_id == PROPERTY_ID, Block.last_date >= FIRST_DATE, Block.first_date <= LAST_DATE
)
IS_OWN_RATE_IN_PERIOD = and_(
    DayRate.unit_id == Unit.id, DayRate.date.between(FIRST_DATE, LAST_DATE)
)


def build_parameters(scope: PropertyScope, first_date: date, last_date: date) -> dict[str, object]:
    return {
        "property_id": scope.property.id,
        "first_date": first_date,
        "last_date": last_date,
        "dates": list_dates(first_date, last_date),
        "today": scope.get_today(),
    }


def materialize_query(query: Select[*tuple[Any, ...]], name: str) -> CTE:
    """Run `query` once. For a new property, PostgreSQL expects one row and would run it per row."""
    return query.cte(name).prefix_with("MATERIALIZED")


DAY = materialize_query(
    select(func.unnest(bindparam("dates", type_=ARRAY(Date)), type_=Date).label("date")), "day"
)
# One row per date for the enclosing query's Unit, whether or not it has a DayRate.
UNIT_DAYS_QUERY = (
    select(DAY.c.date, EFFECTIVE_PRICE.label("price"))
    .outerjoin_from(DAY, DayRate, and_(IS_OWN_RATE_IN_PERIOD, DayRate.date == DAY.c.date))
    .correlate(Unit)
)


def build_night_mask(night: SQLColumnExpression[date]) -> ColumnElement[int]:
    """`night` must be from FIRST_DATE to the day after LAST_DATE."""
    return cast(1, BigInteger).bitwise_lshift(night - FIRST_DATE)


def build_range_mask(
    first_night: SQLColumnExpression[date], last_night: SQLColumnExpression[date]
) -> ColumnElement[int]:
    """Both nights are inclusive. The range must overlap or adjoin the period."""
    end_mask = build_night_mask(func.least(last_night, LAST_DATE, type_=Date) + 1)
    return end_mask - build_night_mask(func.greatest(first_night, FIRST_DATE, type_=Date))


BLOCKED_MASK = build_range_mask(Block.first_date, Block.last_date)
