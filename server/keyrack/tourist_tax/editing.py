"""An owner's changes to the tax rates. Callers hold the property's lock."""

from keyrack.access.scope import PropertyScope
from keyrack.core.errors import ApiError
from keyrack.core.money import round_amount
from keyrack.registration.availability import require_set_up
from keyrack.tourist_tax.models import TaxRate
from keyrack.tourist_tax.past_stays import check_past_stays_are_unaffected
from keyrack.tourist_tax.rates import TAX_CURRENCY, find_rate, list_rates
from keyrack.tourist_tax.schemas import TaxRateUpdate

MAX_RATES_PER_PROPERTY = 50


class TaxRateLimitError(ApiError):
    code = "tax_rate_limit_reached"


class LastTaxRateError(ApiError):
    code = "last_tax_rate_required"


def is_same_tax(rate: TaxRate | TaxRateUpdate, other_rate: TaxRate | None) -> bool:
    if other_rate is None:
        return False
    return (rate.amount, rate.partial_pct) == (other_rate.amount, other_rate.partial_pct)


async def save_rate(scope: PropertyScope, request: TaxRateUpdate) -> TaxRate:
    """Add a rate, or replace the one with the same `valid_from`."""
    require_set_up(scope.property)
    rates = await list_rates(scope)
    rate = find_rate(rates, request.valid_from)
    if not request.change_past_stays and not is_same_tax(request, rate):
        await check_past_stays_are_unaffected(scope, request.valid_from)
    if rate is None or rate.valid_from != request.valid_from:
        if len(rates) >= MAX_RATES_PER_PROPERTY:
            raise TaxRateLimitError(f"A property has at most {MAX_RATES_PER_PROPERTY} tax rates.")
        rate = TaxRate(property_id=scope.property.id, valid_from=request.valid_from)
        scope.session.add(rate)
    rate.amount = round_amount(request.amount, TAX_CURRENCY)
    rate.partial_pct = request.partial_pct
    await scope.session.flush()
    return rate


async def delete_rate(scope: PropertyScope, rate: TaxRate, *, change_past_stays: bool) -> None:
    other_rates = [other_rate for other_rate in await list_rates(scope) if other_rate is not rate]
    if not other_rates:
        raise LastTaxRateError("Registration needs at least 1 tax rate.")
    if not change_past_stays and not is_same_tax(rate, find_rate(other_rates, rate.valid_from)):
        await check_past_stays_are_unaffected(scope, rate.valid_from)
    await scope.session.delete(rate)
