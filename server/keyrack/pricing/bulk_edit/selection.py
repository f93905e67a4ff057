"""The unit-days that a bulk edit selects, as a query that preview and apply share."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from babel.numbers import get_currency_precision
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Date,
    FromClause,
    Numeric,
    Select,
    and_,
    case,
    cast,
    func,
    select,
    true,
)

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.errors import InvalidFieldError
from keyrack.core.money import MAX_AMOUNT, validate_amount
from keyrack.inventory.rate_table import DEFAULT_RESTRICTIONS, EFFECTIVE_PRICE
from keyrack.models.rates import DayRate
from keyrack.models.units import Unit
from keyrack.pricing.bulk_edit.schemas import BulkEditRequest, FailureReason, RateChanges
from keyrack.pricing.date_ranges import DateRange, list_range_dates

RESTRICTION_FIELDS = tuple(DEFAULT_RESTRICTIONS)
# The columns of DayRate that an undo restores.
SNAPSHOT_FIELDS = ("price", *RESTRICTION_FIELDS, "edit_number")
# Whole weeks, so that each day is copied onto the same weekday.
LAST_YEAR_OFFSET = timedelta(weeks=52)
LAST_YEAR_RATE = DayRate.__table__.alias("last_year_rate")


def get_ranges(request: BulkEditRequest) -> list[DateRange]:
    first_date, last_date = request.first_date, request.last_date
    if request.ranges and (first_date or last_date):
        raise InvalidFieldError("ranges", "conflicting_dates", "ranges excludes from and to.")
    if request.ranges:
        return request.ranges
    if first_date is None or last_date is None:
        field = "to" if first_date else "from"
        raise InvalidFieldError(field, "missing", "Expected ranges, or both from and to.")
    return [DateRange.model_validate({"from": first_date, "to": last_date})]


def list_selected_dates(request: BulkEditRequest) -> list[date]:
    dates = list_range_dates(get_ranges(request))
    return [day for day in dates if day.isoweekday() in request.weekdays]


async def validate_request(scope: PropertyScope, request: BulkEditRequest) -> None:
    validate_price_change(request.changes, scope.property.currency)
    await validate_unit_ids(scope, request.unit_ids)


def has_price_change(changes: RateChanges) -> bool:
    is_relative = (changes.price_change_pct, changes.price_change_amount) != (None, None)
    return is_relative or changes.copy_last_year_prices or "price" in changes.model_fields_set


def validate_price_change(changes: RateChanges, currency: str) -> None:
    has_price = "price" in changes.model_fields_set
    relative_count = (changes.price_change_pct is not None) + (
        changes.price_change_amount is not None
    )
    if has_price + relative_count > 1 or (has_price and changes.copy_last_year_prices):
        raise InvalidFieldError(
            "changes.price",
            "conflicting_price_changes",
            "Expected at most one of price, priceChangePct and priceChangeAmount, "
            "and no price with copyLastYearPrices.",
        )
    if changes.price is not None:
        validate_amount(changes.price, currency, field="changes.price")
    if changes.price_change_amount is not None:
        validate_amount(changes.price_change_amount, currency, field="changes.priceChangeAmount")


async def validate_unit_ids(scope: PropertyScope, unit_ids: list[UUID]) -> None:
    property_unit_ids = await scope.session.scalars(
        select(Unit.id).where(Unit.property_id == scope.property.id)
    )
    if unknown_ids := set(unit_ids) - set(property_unit_ids):
        raise InvalidFieldError(
            "unitIds", "not_found", f"Unit {min(unknown_ids)} is not in this property."
        )


def build_exact_price(changes: RateChanges) -> ColumnElement[Any]:
    """Return the new price before rounding. Null means the unit's base price."""
    price: ColumnElement[Any] = EFFECTIVE_PRICE
    if changes.copy_last_year_prices:
        price = func.coalesce(LAST_YEAR_RATE.c.price, Unit.base_price)
    if changes.price_change_pct is not None:
        return price * (1 + changes.price_change_pct / 100)
    if changes.price_change_amount is not None:
        return price + changes.price_change_amount
    if changes.copy_last_year_prices:
        # An unchanged copy of a day at its base price keeps following the base price.
        return price if changes.round_to else LAST_YEAR_RATE.c.price
    return cast(changes.price, Numeric)


def round_price(price: ColumnElement[Any], step: int | None, currency: str) -> ColumnElement[Any]:
    if step:
        price = func.round(price / step) * step
    return func.round(price, get_currency_precision(currency))


def match_rates(
    rates: FromClause, day: ColumnElement[Any], unit_ids: Sequence[UUID], dates: Sequence[date]
) -> ColumnElement[bool]:
    return and_(
        rates.c.unit_id == Unit.id,
        rates.c.date == day,
        # Redundant, but without them PostgreSQL reads the rates of every property for this join.
        rates.c.unit_id.in_(unit_ids),
        rates.c.date.between(min(dates, default=date.max), max(dates, default=date.min)),
    )


def select_unit_days(
    request: BulkEditRequest, dates: Sequence[date], currency: str
) -> Select[*tuple[Any, ...]]:
    """Return a row for each unit of `request` on each of `dates`.

    Its columns are `unit_id`, `date`, a nullable `failure_reason`, `new_price` and the stored
    SNAPSHOT_FIELDS. A copy of last year adds `last_year_<name>` for each of RESTRICTION_FIELDS.
    """
    changes = request.changes
    day = func.unnest(cast(dates, ARRAY(Date))).table_valued("date").render_derived()
    exact_price = build_exact_price(changes)
    new_price = round_price(exact_price, changes.round_to, currency)
    failure_reason = case(
        (~Unit.service_dates.contains(day.c.date), FailureReason.UNIT_INACTIVE.value),
        (exact_price < 0, FailureReason.PRICE_BELOW_ZERO.value),
        (new_price > MAX_AMOUNT, FailureReason.PRICE_TOO_HIGH.value),
    )
    query = (
        select(
            Unit.id.label("unit_id"),
            day.c.date,
            failure_reason.label("failure_reason"),
            new_price.label("new_price"),
            *(DayRate.__table__.c[name] for name in SNAPSHOT_FIELDS),
        )
        .join_from(Unit, day, true())
        .outerjoin(DayRate, match_rates(DayRate.__table__, day.c.date, request.unit_ids, dates))
        .where(Unit.id.in_(request.unit_ids))
    )
    if changes.copy_last_year_prices or changes.copy_last_year_restrictions:
        source_dates = [selected_date - LAST_YEAR_OFFSET for selected_date in dates]
        source_day = day.c.date - LAST_YEAR_OFFSET.days
        query = query.outerjoin(
            LAST_YEAR_RATE, match_rates(LAST_YEAR_RATE, source_day, request.unit_ids, source_dates)
        ).add_columns(
            *(LAST_YEAR_RATE.c[name].label(f"last_year_{name}") for name in RESTRICTION_FIELDS)
        )
    return query
