"""The stays, charges or payments that add up to a figure."""

import datetime
from dataclasses import replace
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    func,
    literal,
    null,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import list_dicts
from keyrack.core.fields import CalendarDate, CountryCode
from keyrack.core.money import round_amount
from keyrack.core.pagination import PageQuery, decode_cursor, split_page
from keyrack.core.schemas import Page, Schema
from keyrack.models.channels import CHANNEL_KIND, Channel, ChannelKind
from keyrack.models.charges import Charge, ChargeKind
from keyrack.models.nights import Night
from keyrack.models.payments import Payment, PaymentMethod
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.models.units import Unit
from keyrack.reports.statistics.bookings import IS_CANCELLED
from keyrack.reports.statistics.breakdown import IS_RETURNING
from keyrack.reports.statistics.charges import CHARGE_AMOUNT, IS_TAX, MATCH_PRICED_CHARGES
from keyrack.reports.statistics.filters import (
    ALL_STAYS,
    FilterQuery,
    StayFilter,
    Stays,
    build_stay_filter,
    list_filtered_units,
    select_stays,
)
from keyrack.reports.statistics.pace.pickup import PICKUP_SIGN
from keyrack.reports.statistics.queries import (
    IS_DATED,
    IS_ON_THE_BOOKS,
    IS_SOLD,
    LEAD_TIME,
    MATCH_PAYMENTS,
    STAY_LENGTH,
    build_parameters,
)

type RowSelect = Select[*tuple[Any, ...]]
DayCount = Annotated[int, Field(ge=0, le=100_000)]


class Figure(StrEnum):
    REVENUE = auto()
    COMMISSION = auto()
    NET_REVENUE = auto()
    CANCELLATIONS = auto()
    PICKUP = auto()
    EXTRAS = auto()
    FEES = auto()
    TOTAL_REVENUE = auto()
    PAYMENTS = auto()


class RowQuery(FilterQuery, PageQuery):
    """Only `method` narrows `payments`, and nothing narrows `extras`, `fees` or `total_revenue`."""

    figure: Figure = Figure.REVENUE
    as_of: CalendarDate | None = Field(default=None, description="By default, today.")
    country: Literal["unknown"] | CountryCode | None = None
    weekday: Annotated[int, Field(ge=1, le=7)] | None = None
    min_nights: DayCount | None = None
    max_nights: DayCount | None = None
    min_lead_days: DayCount | None = None
    max_lead_days: DayCount | None = None
    has_booking_date: bool | None = None
    is_returning: bool | None = None
    method: PaymentMethod | None = None


class FigureRow(Schema):
    id: UUID = Field(description="The id of the reservation, the charge or the payment.")
    date: datetime.date = Field(description="The arrival, service date or payment date.")
    amount: Decimal = Field(description="The row's part of the figure.")
    night_count: int = Field(description="The stay's counted nights. 0 for a charge or payment.")
    description: str | None = Field(default=None, description="That of a charge.")
    method: PaymentMethod | None = None
    reservation_id: UUID
    main_guest_name: str
    guest_country: str | None
    arrival: datetime.date
    departure: datetime.date
    status: ReservationStatus
    total_price: Decimal
    unit_name: str = Field(description="The unit of the last counted night, or of the last night.")
    channel_name: str
    channel_kind: ChannelKind


class FigureRowPage(Page[FigureRow]):
    """The totals are those of all pages."""

    currency: str
    total_count: int
    total_amount: Decimal
    total_night_count: int


def list_stay_conditions(query: RowQuery) -> list[ColumnElement[bool]]:
    country_code = None if query.country == "unknown" else query.country
    conditions = [
        (query.country, Reservation.guest_country.is_not_distinct_from(country_code)),
        (query.min_nights, literal(query.min_nights) <= STAY_LENGTH),
        (query.max_nights, literal(query.max_nights) >= STAY_LENGTH),
        (query.min_lead_days, literal(query.min_lead_days) <= LEAD_TIME),
        (query.max_lead_days, literal(query.max_lead_days) >= LEAD_TIME),
        (query.has_booking_date, IS_DATED if query.has_booking_date else ~IS_DATED),
        (query.is_returning, IS_RETURNING if query.is_returning else ~IS_RETURNING),
    ]
    return [condition for value, condition in conditions if value is not None]


def select_stay_parts(
    stays: Stays, amount: ColumnElement[Decimal], night_count: ColumnElement[int]
) -> RowSelect:
    """The columns are those of `select_charge_rows`, in the same order."""
    return stays.query.add_columns(
        Reservation.id,
        Reservation.id.label("reservation_id"),
        Reservation.arrival.label("date"),
        amount.label("amount"),
        night_count.label("night_count"),
        null().label("description"),
    )


def select_stay_rows(query: RowQuery, stay_filter: StayFilter) -> RowSelect:
    stays = select_stays(stay_filter)
    condition, night_count, amount = IS_ON_THE_BOOKS, stays.night_count, stays.revenue
    match query.figure:
        case Figure.COMMISSION:
            condition, amount = condition & (stays.commission > 0), stays.commission
        case Figure.NET_REVENUE:
            amount = stays.revenue - stays.commission
        case Figure.CANCELLATIONS:
            condition = IS_CANCELLED
        case Figure.PICKUP:
            condition = PICKUP_SIGN != 0
            night_count, amount = night_count * PICKUP_SIGN, amount * PICKUP_SIGN
    return select_stay_parts(stays, amount, night_count).where(
        condition, *list_stay_conditions(query)
    )


def select_charge_rows(*kinds: ChargeKind) -> RowSelect:
    return (
        select(
            Charge.id,
            Charge.reservation_id,
            Charge.service_date.label("date"),
            CHARGE_AMOUNT.label("amount"),
            literal(0).label("night_count"),
            Charge.description,
        )
        .join_from(Charge, Reservation)
        .where(MATCH_PRICED_CHARGES, ~IS_TAX, Charge.kind.in_(kinds))
    )


def select_payment_rows(method: PaymentMethod | None) -> RowSelect:
    rows = select(
        Payment.id,
        Payment.reservation_id,
        Payment.date,
        Payment.signed_amount.label("amount"),
        literal(0).label("night_count"),
        Payment.method,
    ).where(MATCH_PAYMENTS)
    return rows.where(Payment.method == method) if method else rows


def select_rows(
    query: RowQuery, stay_filter: StayFilter
) -> RowSelect | CompoundSelect[*tuple[Any, ...]]:
    match query.figure:
        case Figure.TOTAL_REVENUE:
            stay_rows = select_stay_parts(ALL_STAYS, ALL_STAYS.revenue, ALL_STAYS.night_count)
            return union_all(stay_rows.where(IS_SOLD), select_charge_rows(*ChargeKind))
        case Figure.EXTRAS:
            return select_charge_rows(ChargeKind.EXTRA)
        case Figure.FEES:
            return select_charge_rows(ChargeKind.FEE)
        case Figure.PAYMENTS:
            return select_payment_rows(query.method)
        case _:
            return select_stay_rows(query, stay_filter)


def build_counted_unit_id(stay_filter: StayFilter) -> ColumnElement[UUID]:
    """After a move, the counted nights can be in another unit than `Reservation.unit_id`."""
    unit_ids = func.array_agg(aggregate_order_by(Night.unit_id, Night.date.desc()))
    last_unit_id = (
        select(unit_ids.filter(stay_filter.match_nights())[1])
        .where(Night.reservation_id == Reservation.id)
        .correlate(Reservation)
    )
    return func.coalesce(last_unit_id.scalar_subquery(), Reservation.unit_id)


async def list_figure_rows(scope: PropertyScope, query: RowQuery) -> FigureRowPage:
    """List the rows by date."""
    currency = scope.property.currency
    as_of = query.as_of or (scope.get_today() if query.figure is Figure.PICKUP else None)
    parameters = build_parameters(scope.property, query.period, as_of)
    units = await list_filtered_units(scope, query) if query.has_unit_filter else []
    stay_filter = replace(build_stay_filter(query, units), weekday=query.weekday)
    # Otherwise the page is read in the order of an index, through all earlier stays.
    rows = select_rows(query, stay_filter).cte().prefix_with("MATERIALIZED")
    totals_query = select(func.count(), func.sum(rows.c.amount), func.sum(rows.c.night_count))
    count, amount, night_count = (await scope.session.execute(totals_query, parameters)).one()

    page_query = select(rows).order_by(rows.c.date, rows.c.id).limit(query.limit + 1)
    if query.cursor:
        sort_key = decode_cursor(query.cursor, tuple[datetime.date, UUID])
        page_query = page_query.where(tuple_(rows.c.date, rows.c.id) > sort_key)
    page = page_query.subquery()
    result = await scope.session.execute(
        select(
            page,
            *Reservation.__table__.c[
                "main_guest_name", "guest_country", "arrival", "departure", "status", "total_price"
            ],
            Unit.name.label("unit_name"),
            Channel.name.label("channel_name"),
            CHANNEL_KIND.label("channel_kind"),
        )
        .join_from(page, Reservation, Reservation.id == page.c.reservation_id)
        .join(Unit, Unit.id == build_counted_unit_id(stay_filter))
        .join(Channel, Channel.id == Reservation.channel_id)
        .order_by(page.c.date, page.c.id),
        parameters,
    )
    items, next_cursor = split_page(
        list_dicts(result), query.limit, lambda row: (row["date"], row["id"])
    )
    return FigureRowPage(
        items=list(map(FigureRow.model_validate, items)),
        next_cursor=next_cursor,
        currency=currency,
        total_count=count,
        total_amount=round_amount(amount or 0, currency),
        total_night_count=int(night_count or 0),
    )
