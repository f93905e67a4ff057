"""A property's dated tax rates. The caller of a write holds the property's lock."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import bindparam, select

from keyrack.access.scope import PropertyScope
from keyrack.core.errors import ApiError
from keyrack.core.money import round_amount
from keyrack.registration.availability import is_set_up, require_set_up
from keyrack.tourist_tax.models import TaxRate
from keyrack.tourist_tax.schemas import TaxRateUpdate

TAX_CURRENCY = "EUR"
MAX_RATES_PER_PROPERTY = 50

RATES_QUERY = (
    select(TaxRate)
    .where(TaxRate.property_id == bindparam("property_id"))
    .order_by(TaxRate.valid_from.desc())
)


class TaxRateLimitError(ApiError):
    code = "tax_rate_limit_reached"


class LastTaxRateError(ApiError):
    code = "last_tax_rate_required"


async def list_rates(scope: PropertyScope) -> Sequence[TaxRate]:
    """List the rates, latest first."""
    return (await scope.session.scalars(RATES_QUERY, {"property_id": scope.property.id})).all()


async def list_charged_rates(scope: PropertyScope) -> Sequence[TaxRate]:
    """List the rates that count towards balances, which have to be in the tax's currency."""
    if is_set_up(scope.property) and scope.property.currency == TAX_CURRENCY:
        return await list_rates(scope)
    return []


def find_rate(rates: Sequence[TaxRate], night: date) -> TaxRate | None:
    return next((rate for rate in rates if rate.valid_from <= night), None)


async def save_rate(scope: PropertyScope, request: TaxRateUpdate) -> TaxRate:
    """Add a rate, or replace the one with the same `valid_from`."""
    require_set_up(scope.property)
    rates = await list_rates(scope)
    rate = next((rate for rate in rates if rate.valid_from == request.valid_from), None)
    if rate is None:
        if len(rates) >= MAX_RATES_PER_PROPERTY:
            raise TaxRateLimitError(f"A property has at most {MAX_RATES_PER_PROPERTY} tax rates.")
        rate = TaxRate(property_id=scope.property.id, valid_from=request.valid_from)
        scope.session.add(rate)
    rate.amount = round_amount(request.amount, TAX_CURRENCY)
    rate.partial_pct = request.partial_pct
    await scope.session.flush()
    return rate


async def delete_rate(scope: PropertyScope, rate: TaxRate) -> None:
    if len(await list_rates(scope)) == 1:
        raise LastTaxRateError("Registration needs at least 1 tax rate.")
    await scope.session.delete(rate)
