"""The filtered, paged reservation list."""

from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from operator import attrgetter
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, and_, func, literal, or_, select, tuple_

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.balance import IS_REFUND_DUE, IS_UNPAID, sum_balances
from keyrack.core.database import match_any_row
from keyrack.core.dates import ONE_DAY, get_day_start, validate_period
from keyrack.core.fields import (
    MAX_DATE,
    MIN_DATE,
    CalendarDate,
    CountryCode,
    limit_text,
)
from keyrack.core.pagination import PageQuery, decode_cursor, split_page
from keyrack.core.schemas import Page
from keyrack.models.nights import Night
from keyrack.models.reservations import (
    MAX_NIGHT_COUNT,
    SOLD_STATUSES,
    Reservation,
    ReservationStatus,
)
from keyrack.models.units import MAX_UNITS_PER_PROPERTY
from keyrack.reports.reservations.summaries import SUMMARY_QUERY, ReservationSummary, load_summaries
from keyrack.reservations.contacts.search import match_search_text

# A short `search_text` matches a large share of all rows, and an exact count reads each of them.
MAX_SEARCH_COUNT = 1000


class DateField(StrEnum):
    ARRIVAL = "arrival"
    DEPARTURE = "departure"
    CREATED = "created"
    # Any night of the stay.
    STAY = "stay"


class ReservationQuery(PageQuery):
    """Filters combine with AND. The values of a repeated parameter combine with OR."""

    property_id: UUID
    first_date: CalendarDate | None = Field(default=None, alias="from")
    last_date: CalendarDate | None = Field(default=None, alias="to")
    date_field: DateField = DateField.ARRIVAL
    statuses: list[ReservationStatus] = Field(
        default=[], alias="status", max_length=len(ReservationStatus)
    )
    channel_ids: list[UUID] = Field(default=[], alias="channel", max_length=100)
    unit_ids: list[UUID] = Field(default=[], alias="unit", max_length=MAX_UNITS_PER_PROPERTY)
    countries: list[Literal["unknown"] | CountryCode] = Field(
        default=[], alias="country", max_length=300
    )
    price_estimated: bool | None = None
    is_sold: bool | None = None
    is_option: bool | None = Field(
        default=None, description="Also matches an option that has ended."
    )
    has_balance: bool | None = Field(
        default=None, description="`balance` is above 0, except for options and `paymentsUnknown`."
    )
    has_refund_due: bool | None = Field(default=None, description="`balance` is below 0.")
    search_text: Annotated[str, limit_text(100)] = Field(default="", alias="q")


class ReservationPage(Page[ReservationSummary]):
    total_count: int
    is_count_capped: bool = Field(
        default=False, description="A search matches more than `totalCount`."
    )
    balance_total: Decimal | None = Field(
        default=None, description="The sum over all pages, with `hasBalance` or `hasRefundDue`."
    )


async def list_reservations(scope: PropertyScope, query: ReservationQuery) -> ReservationPage:
    conditions = list(build_conditions(scope, query))
    items, next_cursor = await load_page(scope, query, conditions)
    if lists_open_balances(query):
        total_count, balance_total = await sum_balances(scope, *conditions)
        return ReservationPage(
            items=items,
            next_cursor=next_cursor,
            total_count=total_count,
            balance_total=balance_total,
        )
    has_other_pages = query.cursor or next_cursor
    match_count = await count_matches(scope, query, conditions) if has_other_pages else len(items)
    is_count_capped = bool(query.search_text) and match_count > MAX_SEARCH_COUNT
    return ReservationPage(
        items=items,
        next_cursor=next_cursor,
        total_count=MAX_SEARCH_COUNT if is_count_capped else match_count,
        is_count_capped=is_count_capped,
    )


async def load_page(
    scope: PropertyScope, query: ReservationQuery, conditions: list[ColumnElement[bool]]
) -> tuple[Sequence[ReservationSummary], str | None]:
    # Selecting the ids first joins units and channels to one page instead of all matches.
    page_ids = select(Reservation.id).where(*conditions).limit(query.limit + 1)

    sort_field = get_sort_field(query)
    if sort_field != "created_at":
        sort_columns = (getattr(Reservation, sort_field), Reservation.id)
        order = [column.asc() for column in sort_columns]
        if query.cursor:
            last_date_and_id = decode_cursor(query.cursor, tuple[date, UUID])
            page_ids = page_ids.where(tuple_(*sort_columns) > last_date_and_id)
    else:
        sort_columns = (Reservation.created_at, Reservation.id)
        order = [column.desc() for column in sort_columns]
        if query.cursor:
            last_time_and_id = decode_cursor(query.cursor, tuple[datetime, UUID])
            page_ids = page_ids.where(tuple_(*sort_columns) < last_time_and_id)

    statement = SUMMARY_QUERY.where(Reservation.id.in_(page_ids.order_by(*order))).order_by(*order)
    summaries = await load_summaries(scope.session, statement)
    return split_page(summaries, query.limit, attrgetter(sort_field, "id"))


async def count_matches(
    scope: PropertyScope, query: ReservationQuery, conditions: list[ColumnElement[bool]]
) -> int:
    """Count the matches on all pages. A search stops at `MAX_SEARCH_COUNT + 1`."""
    matches = select(Reservation.property_id).where(*conditions)
    if query.search_text:
        matches = matches.limit(MAX_SEARCH_COUNT + 1)
    counts = await scope.session.scalars(select(func.count()).select_from(matches.subquery()))
    return counts.one()


def get_sort_field(query: ReservationQuery) -> Literal["arrival", "departure", "created_at"]:
    if has_period(query) and query.date_field is not DateField.CREATED:
        return "departure" if query.date_field is DateField.DEPARTURE else "arrival"
    return "departure" if lists_open_balances(query) else "created_at"


def lists_open_balances(query: ReservationQuery) -> bool:
    return bool(query.has_balance or query.has_refund_due)


def has_period(query: ReservationQuery) -> bool:
    return query.first_date is not None or query.last_date is not None


def get_period(query: ReservationQuery) -> tuple[date, date]:
    return query.first_date or MIN_DATE, query.last_date or MAX_DATE


def build_conditions(
    scope: PropertyScope, query: ReservationQuery
) -> Iterator[ColumnElement[bool]]:
    yield match_property(scope, query)
    yield match_search_text(Reservation, query.search_text)
    if has_period(query):
        yield match_period(scope, query)
    if query.statuses:
        yield Reservation.status.in_(query.statuses)
    if query.is_sold is not None:
        is_sold = Reservation.status.in_(SOLD_STATUSES)
        yield is_sold if query.is_sold else ~is_sold
    if query.is_option is not None:
        yield Reservation.hold_until.is_not(None) == query.is_option
    if query.has_balance is not None:
        yield IS_UNPAID if query.has_balance else ~IS_UNPAID
    if query.has_refund_due is not None:
        yield IS_REFUND_DUE if query.has_refund_due else ~IS_REFUND_DUE
    if query.channel_ids:
        yield Reservation.channel_id.in_(query.channel_ids)
    if query.unit_ids:
        yield match_units(query)
    if query.countries:
        yield func.coalesce(Reservation.guest_country, "unknown").in_(query.countries)
    if query.price_estimated is not None:
        yield Reservation.price_estimated == query.price_estimated


def match_property(scope: PropertyScope, query: ReservationQuery) -> ColumnElement[bool]:
    """The planner expects one row of a property that its statistics lack, and picks any index.

    With the id in a subquery, it plans for an average property. That suits only open balances,
    whose partial index is best at every size. A search would read all rows of a large property.
    """
    if lists_open_balances(query) and not query.search_text:
        return Reservation.property_id == select(literal(scope.property.id)).scalar_subquery()
    return Reservation.property_id == scope.property.id


def match_period(scope: PropertyScope, query: ReservationQuery) -> ColumnElement[bool]:
    first_date, last_date = get_period(query)
    validate_period(first_date, last_date)
    match query.date_field:
        case DateField.ARRIVAL:
            return Reservation.arrival.between(first_date, last_date)
        case DateField.DEPARTURE:
            return Reservation.departure.between(first_date, last_date)
        case DateField.STAY:
            # The earliest arrival follows from the departure, but it skips most of the index.
            earliest_arrival = first_date - timedelta(days=MAX_NIGHT_COUNT)
            return and_(
                Reservation.arrival.between(earliest_arrival, last_date),
                Reservation.departure > first_date,
            )
        case DateField.CREATED:
            time_zone = scope.property.time_zone
            return and_(
                Reservation.created_at >= get_day_start(first_date, time_zone),
                Reservation.created_at < get_day_start(last_date + ONE_DAY, time_zone),
            )


def match_units(query: ReservationQuery) -> ColumnElement[bool]:
    """Match a moved stay under each of its units. With `dateField=stay`, only within the period."""
    matches_last_unit: ColumnElement[bool] = Reservation.unit_id.in_(query.unit_ids)
    with_night_in_unit = select(Night.reservation_id).where(Night.unit_id.in_(query.unit_ids))
    if query.date_field is DateField.STAY:
        with_night_in_unit = with_night_in_unit.where(Night.date.between(*get_period(query)))
        # The night in `Reservation.unit_id` can be outside the period, so it applies only with
        # `nights_released`.
        matches_last_unit = and_(matches_last_unit, Reservation.nights_released)
    other_ids = with_night_in_unit.except_(select(Reservation.id).where(matches_last_unit))
    return or_(matches_last_unit, match_any_row(Reservation.id, other_ids))
