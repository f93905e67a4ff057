"""Changes to a property's tax rates."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from keyrack.accounts.access.scope import LockedScope
from keyrack.accounts.properties.registration import require_registration_set_up
from keyrack.billing.tourist_tax.past_stays import check_past_stays_are_unaffected
from keyrack.billing.tourist_tax.rates import TAX_CURRENCY, find_tax_rate, list_tax_rates
from keyrack.core.errors import ApiError
from keyrack.core.money import round_amount
from keyrack.models.tax_rates import TaxRate

MAX_RATES_PER_PROPERTY = 50
DEFAULT_PARTIAL_PCT = 50


class TaxRateLimitError(ApiError):
    code = "tax_rate_limit_reached"


class LastTaxRateError(ApiError):
    code = "last_tax_rate_required"


@dataclass(frozen=True)
class TaxRateInput:
    valid_from: date
    amount: Decimal
    partial_pct: int = DEFAULT_PARTIAL_PCT


def is_same_tax(rate: TaxRate | TaxRateInput, other_rate: TaxRate | None) -> bool:
    if other_rate is None:
        return False
    return (rate.amount, rate.partial_pct) == (other_rate.amount, other_rate.partial_pct)


async def save_tax_rate(
    scope: LockedScope, values: TaxRateInput, *, change_past_stays: bool = False
) -> TaxRate:
    """Add a rate, or replace the one with the same `valid_from`."""
    require_registration_set_up(scope.property)
    rates = await list_tax_rates(scope)
    rate = find_tax_rate(rates, values.valid_from)
    if not change_past_stays and not is_same_tax(values, rate):
        await check_past_stays_are_unaffected(scope, values.valid_from)
    if rate is None or rate.valid_from != values.valid_from:
        if len(rates) >= MAX_RATES_PER_PROPERTY:
            raise TaxRateLimitError(f"A property has at most {MAX_RATES_PER_PROPERTY} tax rates.")
        rate = TaxRate(property_id=scope.property.id, valid_from=values.valid_from)
        scope.session.add(rate)
    rate.amount = round_amount(values.amount, TAX_CURRENCY)
    rate.partial_pct = values.partial_pct
    await scope.session.flush()
    return rate


async def delete_tax_rate(scope: LockedScope, rate: TaxRate, *, change_past_stays: bool) -> None:
    other_rates = [
        other_rate for other_rate in await list_tax_rates(scope) if other_rate is not rate
    ]
    if not other_rates:
        raise LastTaxRateError("Registration needs at least 1 tax rate.")
    if not change_past_stays and not is_same_tax(rate, find_tax_rate(other_rates, rate.valid_from)):
        await check_past_stays_are_unaffected(scope, rate.valid_from)
    await scope.session.delete(rate)
