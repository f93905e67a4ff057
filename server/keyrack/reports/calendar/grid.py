"""Units, rates, stays and blocks of a period.

PostgreSQL builds the JSON, which is twice as fast as flat queries at 200 units. Nothing validates
it at run time, so a contract test compares it with CalendarResponse.
"""

from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import (
    CTE,
    Date,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import validate_period
from keyrack.inventory.occupancy import list_daily_occupancy
from keyrack.inventory.rate_table import (
    DEFAULT_RESTRICTIONS,
    EFFECTIVE_PRICE,
    EFFECTIVE_RESTRICTIONS,
)
from keyrack.models.blocks import Block
from keyrack.models.channels import Channel
from keyrack.models.rates import DayRate
from keyrack.models.reservations import ACTIVE_STATUSES, Night, Reservation
from keyrack.models.units import Unit

MAX_DAY_COUNT = 62
PROPERTY_ID = bindparam("property_id", type_=Uuid())
FIRST_DATE = bindparam("first_date", type_=Date)
LAST_DATE = bindparam("last_date", type_=Date)
PERIOD = func.daterange(FIRST_DATE, LAST_DATE, "[]")


def select_rates() -> CTE:
    """One row per unit and date. `price` is null where the unit is out of service."""
    offset = func.generate_series(0, LAST_DATE - FIRST_DATE)
    day = select((FIRST_DATE + offset).label("date")).cte("day").prefix_with("MATERIALIZED")
    is_stored_rate = and_(
        DayRate.unit_id == Unit.id,
        DayRate.date == day.c.date,
        DayRate.date.between(FIRST_DATE, LAST_DATE),
    )
    price = case((Unit.service_dates.contains(day.c.date), cast(EFFECTIVE_PRICE, Text)))
    # ORDER BY keeps this a lookup per unit. As a plain join, it reads every property's DayRate.
    unit_rate = (
        select(day.c.date, price.label("price"), *EFFECTIVE_RESTRICTIONS)
        .outerjoin_from(day, DayRate, is_stored_rate)
        .order_by(day.c.date)
        .lateral("unit_rate")
    )
    return (
        select(Unit.id.label("unit_id"), unit_rate)
        .join_from(Unit, unit_rate, true())
        .where(Unit.property_id == PROPERTY_ID)
        .cte("rate")
    )


def select_prices(rate: CTE) -> CTE:
    prices = func.array_agg(aggregate_order_by(rate.c.price, rate.c.date))
    return (
        select(rate.c.unit_id, func.array_to_json(prices).label("json"))
        .group_by(rate.c.unit_id)
        .cte("prices")
    )


def select_restrictions(rate: CTE) -> CTE:
    is_restricted = or_(
        *(rate.c[name] != default for name, default in DEFAULT_RESTRICTIONS.items())
    )
    fields = {"date": rate.c.date} | {to_camel(name): rate.c[name] for name in DEFAULT_RESTRICTIONS}
    return aggregate_by_unit(
        "restrictions", select(rate.c.unit_id).where(is_restricted), fields, [rate.c.date]
    )


def select_stays() -> CTE:
    # One night beyond each end of the period shows whether a stay continues there.
    nights = func.unnest(func.range_agg(func.daterange(Night.date, Night.date + 1)))
    segment = (
        select(Night.unit_id, Night.reservation_id, nights.label("nights"))
        .where(Night.property_id == PROPERTY_ID, Night.date.between(FIRST_DATE - 1, LAST_DATE + 1))
        .group_by(Night.unit_id, Night.reservation_id)
        .cte("segment")
    )
    rows = (
        select(segment.c.unit_id)
        .join(Reservation, Reservation.id == segment.c.reservation_id)
        .where(segment.c.nights.bool_op("&&")(PERIOD))
        # Redundant, but they prevent a scan of the whole Reservation table.
        .where(
            Reservation.property_id == PROPERTY_ID,
            Reservation.departure > FIRST_DATE,
            Reservation.arrival <= LAST_DATE,
        )
    )
    fields: dict[str, SQLColumnExpression[Any]] = {
        "reservationId": Reservation.id,
        "mainGuestName": Reservation.main_guest_name,
        "status": Reservation.status,
        "isActive": Reservation.status.in_(ACTIVE_STATUSES),
        "arrival": Reservation.arrival,
        "departure": Reservation.departure,
        "firstNight": func.lower(segment.c.nights),
        "lastNight": func.upper(segment.c.nights) - 1,
    }
    return aggregate_by_unit("stays", rows, fields, [segment.c.nights])


def select_blocks() -> CTE:
    rows = (
        select(Block.unit_id)
        .outerjoin(Channel)
        .where(
            Block.property_id == PROPERTY_ID,
            Block.last_date >= FIRST_DATE,
            Block.first_date <= LAST_DATE,
        )
    )
    fields: dict[str, SQLColumnExpression[Any]] = {
        "id": Block.id,
        "unitId": Block.unit_id,
        "from": Block.first_date,
        "to": Block.last_date,
        "reason": Block.reason,
        "note": Block.note,
        "channelName": Channel.name,
    }
    return aggregate_by_unit(
        "blocks", rows, fields, [Block.first_date, Block.last_date.desc(), Block.id]
    )


def aggregate_by_unit(
    name: str,
    rows: Select[UUID],
    fields: Mapping[str, SQLColumnExpression[Any]],
    order: Sequence[SQLColumnExpression[Any]],
) -> CTE:
    """Group `rows`, which selects `unit_id`, and add `json`: an array of objects with `fields`."""
    item = (
        select(*(column.label(key) for key, column in fields.items()))
        .correlate_except(None)
        .lateral("item")
    )
    items = func.array_agg(aggregate_order_by(item.table_valued(), *order))
    return (
        rows.join(item, true())
        .add_columns(func.array_to_json(items).label("json"))
        .group_by(rows.selected_columns.unit_id)
        .cte(name)
    )


def build_units_query() -> Select[str]:
    rate = select_rates()
    lists = [select_prices(rate), select_restrictions(rate), select_stays(), select_blocks()]
    units = select(
        Unit.id,
        Unit.name,
        Unit.max_guests.label("maxGuests"),
        cast(Unit.base_price, Text).label("basePrice"),
    )
    for cte in lists:
        items = func.coalesce(cte.c.json, literal_column("'[]'")).label(cte.name)
        units = units.outerjoin(cte, cte.c.unit_id == Unit.id).add_columns(items)
    calendar_unit = (
        units.where(Unit.property_id == PROPERTY_ID, Unit.service_dates.overlaps(PERIOD))
        .order_by(Unit.sort_index)
        .cte("calendar_unit")
    )
    unit_array = func.array(select(calendar_unit.table_valued()).scalar_subquery())
    return select(cast(func.array_to_json(unit_array), Text))


# Built once, because building it takes longer than running it for a small property.
UNITS_QUERY = build_units_query()


async def build_calendar_json(scope: PropertyScope, first_date: date, last_date: date) -> str:
    """Return a serialized CalendarResponse. Both dates are inclusive."""
    validate_period(first_date, last_date, max_day_count=MAX_DAY_COUNT)
    daily_occupancy = await list_daily_occupancy(scope, first_date, last_date)
    occupancy_json = to_json(daily_occupancy, by_alias=True).decode()
    units_json = await scope.session.scalar(
        UNITS_QUERY,
        {"property_id": scope.property.id, "first_date": first_date, "last_date": last_date},
    )
    return f'{{"dailyOccupancy":{occupancy_json},"units":{units_json}}}'
