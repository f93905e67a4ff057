"""Narrows statistics to some units and channels."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Row, Select, case, false, func, or_, select, true

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.core.dates import Period
from keyrack.core.fields import CalendarDate
from keyrack.core.schemas import Schema
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation
from keyrack.models.units import MAX_UNITS_PER_PROPERTY, Unit
from keyrack.reports.statistics.queries import (
    FIRST_DATE,
    LAST_DATE,
    MATCH_BOOKINGS,
    NIGHT_COMMISSION,
    PERIOD_COMMISSION,
    PERIOD_NIGHT_COUNT,
    PERIOD_REVENUE,
    PROPERTY_ID,
    build_parameters,
    list_period_rows,
)

PERIOD_DATES = func.datemultirange(func.daterange(FIRST_DATE, LAST_DATE, "[]"))
SERVICE_RANGE = func.unnest(Unit.service_dates.op("*")(PERIOD_DATES)).column_valued("dates")
SERVICE_NIGHT_COUNT = select(
    func.coalesce(func.sum(func.upper(SERVICE_RANGE) - func.lower(SERVICE_RANGE)), 0)
).label("service_night_count")
UNITS_QUERY = (
    select(Unit.id, Unit.name, Unit.unit_group_id, SERVICE_NIGHT_COUNT)
    .where(Unit.property_id == PROPERTY_ID)
    .order_by(Unit.sort_index)
)
# A row of UNITS_QUERY.
type UnitRow = Row[*tuple[Any, ...]]


class FilterQuery(Schema):
    """`unit` and `unitGroup` together name the units. `channel` narrows their stays further."""

    property_id: UUID
    first_date: CalendarDate = Field(alias="from")
    last_date: CalendarDate = Field(alias="to")
    unit_ids: list[UUID] = Field(default=[], alias="unit", max_length=MAX_UNITS_PER_PROPERTY)
    unit_group_ids: list[UUID] = Field(
        default=[], alias="unitGroup", max_length=MAX_UNITS_PER_PROPERTY
    )
    channel_ids: list[UUID] = Field(default=[], alias="channel", max_length=100)

    @property
    def period(self) -> Period:
        return Period(self.first_date, self.last_date)

    @property
    def has_unit_filter(self) -> bool:
        return bool(self.unit_ids or self.unit_group_ids)


@dataclass(frozen=True)
class StayFilter:
    # None means all units.
    unit_ids: Collection[UUID] | None = None
    channel_ids: Sequence[UUID] = ()
    # An ISO weekday. It matches only nights that are still held.
    weekday: int | None = None

    def match_channels(self) -> ColumnElement[bool]:
        return match_any(Reservation.channel_id, self.channel_ids) if self.channel_ids else true()

    def match_nights(self) -> ColumnElement[bool]:
        condition: ColumnElement[bool] = Night.date.between(FIRST_DATE, LAST_DATE)
        if self.unit_ids is not None:
            condition &= match_any(Night.unit_id, self.unit_ids)
        if self.weekday is not None:
            condition &= func.extract("isodow", Night.date) == self.weekday
        return condition


class Stays(NamedTuple):
    """A query without columns for the period's bookings, and the part of each that counts."""

    query: Select[*tuple[Any, ...]]
    night_count: ColumnElement[int]
    revenue: ColumnElement[Decimal]
    commission: ColumnElement[Decimal]


async def list_unit_rows(scope: PropertyScope, period: Period) -> Sequence[UnitRow]:
    return await list_period_rows(scope, UNITS_QUERY, build_parameters(scope.property, period))


async def list_filtered_units(scope: PropertyScope, query: FilterQuery) -> list[UnitRow]:
    return [
        unit
        for unit in await list_unit_rows(scope, query.period)
        if not query.has_unit_filter
        or unit.id in query.unit_ids
        or unit.unit_group_id in query.unit_group_ids
    ]


def build_stay_filter(query: FilterQuery, units: Sequence[UnitRow]) -> StayFilter:
    unit_ids = {unit.id for unit in units} if query.has_unit_filter else None
    return StayFilter(unit_ids, query.channel_ids)


def select_stays(stay_filter: StayFilter) -> Stays:
    query = select().select_from(Reservation).where(MATCH_BOOKINGS, stay_filter.match_channels())
    if stay_filter.unit_ids is None and stay_filter.weekday is None:
        return Stays(query, PERIOD_NIGHT_COUNT, PERIOD_REVENUE, PERIOD_COMMISSION)

    is_counted_night = stay_filter.match_nights()
    # A stay whose nights are released belongs wholly to the unit of its last night.
    is_counted_whole: ColumnElement[bool] = (
        false() if stay_filter.weekday else Reservation.nights_released.is_(True)
    )
    if stay_filter.unit_ids is not None:
        is_counted_whole &= match_any(Reservation.unit_id, stay_filter.unit_ids)
    # The conditions are filters of the aggregates, so that only one index can serve the lookup.
    nights = (
        select(
            func.count().filter(is_counted_night).label("night_count"),
            func.sum(Night.amount).filter(is_counted_night).label("revenue"),
            func.sum(NIGHT_COMMISSION).filter(is_counted_night).label("commission"),
        )
        .where(Night.reservation_id == Reservation.id)
        .correlate(Reservation)
        .lateral()
    )
    return Stays(
        query.join(nights, true()).where(or_(is_counted_whole, nights.c.night_count > 0)),
        case((is_counted_whole, PERIOD_NIGHT_COUNT), else_=nights.c.night_count),
        case((is_counted_whole, PERIOD_REVENUE), else_=nights.c.revenue),
        case((is_counted_whole, PERIOD_COMMISSION), else_=nights.c.commission),
    )


ALL_STAYS = select_stays(StayFilter())
