"""The unit-days that a bulk edit selects, as a query that preview and apply share."""

from datetime import date
from typing import Any
from uuid import UUID

from babel.numbers import get_currency_precision
from sqlalchemy import (
    ARRAY,
    CTE,
    ColumnElement,
    Date,
    Numeric,
    and_,
    case,
    cast,
    func,
    select,
    true,
)

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import list_dates, validate_period
from keyrack.core.errors import InvalidFieldError
from keyrack.core.money import MAX_AMOUNT, validate_amount
from keyrack.inventory.rate_table import EFFECTIVE_PRICE
from keyrack.models.rates import DayRate
from keyrack.models.units import Unit
from keyrack.pricing.bulk_edit.schemas import BulkEditRequest, FailureReason, RateChanges

MAX_DAY_COUNT = 366


async def validate_request(scope: PropertyScope, request: BulkEditRequest) -> None:
    validate_period(request.first_date, request.last_date, max_day_count=MAX_DAY_COUNT)
    validate_price_change(request.changes, scope.property.currency)
    await validate_unit_ids(scope, request.unit_ids)


def count_price_changes(changes: RateChanges) -> int:
    relative_changes = [changes.price_change_pct, changes.price_change_amount]
    relative_count = sum(change is not None for change in relative_changes)
    return relative_count + ("price" in changes.model_fields_set)


def validate_price_change(changes: RateChanges, currency: str) -> None:
    if count_price_changes(changes) > 1:
        raise InvalidFieldError(
            "changes.price",
            "conflicting_price_changes",
            "Expected at most one of price, priceChangePct and priceChangeAmount.",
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


def list_selected_dates(request: BulkEditRequest) -> list[date]:
    dates = list_dates(request.first_date, request.last_date)
    return [day for day in dates if day.isoweekday() in request.weekdays]


def build_new_price(changes: RateChanges, currency: str) -> ColumnElement[Any]:
    new_price: ColumnElement[Any] = cast(changes.price, Numeric)
    if changes.price_change_pct is not None:
        new_price = EFFECTIVE_PRICE * (1 + changes.price_change_pct / 100)
    if changes.price_change_amount is not None:
        new_price = EFFECTIVE_PRICE + changes.price_change_amount
    return func.round(new_price, get_currency_precision(currency))


def select_unit_days(request: BulkEditRequest, currency: str) -> CTE:
    """Return `unit_id`, `date`, the new `price` and a nullable `failure_reason` per unit-day."""
    day = func.unnest(cast(list_selected_dates(request), ARRAY(Date))).table_valued("date")
    day = day.render_derived()
    new_price = build_new_price(request.changes, currency)
    failure_reason = case(
        (~Unit.service_dates.contains(day.c.date), FailureReason.UNIT_INACTIVE.value),
        (new_price < 0, FailureReason.PRICE_BELOW_ZERO.value),
        (new_price > MAX_AMOUNT, FailureReason.PRICE_TOO_HIGH.value),
    )
    is_stored_rate = and_(
        DayRate.unit_id == Unit.id,
        DayRate.date == day.c.date,
        # Redundant, but without them PostgreSQL reads the rates of every property for this join.
        DayRate.unit_id.in_(request.unit_ids),
        DayRate.date.between(request.first_date, request.last_date),
    )
    return (
        select(
            Unit.id.label("unit_id"),
            day.c.date,
            new_price.label("price"),
            failure_reason.label("failure_reason"),
        )
        .join_from(Unit, day, true())
        .outerjoin(DayRate, is_stored_rate)
        .where(Unit.id.in_(request.unit_ids))
        .cte()
    )
