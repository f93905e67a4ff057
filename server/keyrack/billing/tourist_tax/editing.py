"""Changes to a property's tax rates."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import and_, func, or_, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.accounts.properties.registration import require_registration_set_up
from keyrack.billing.tourist_tax.rates import TAX_CURRENCY, find_tax_rate, list_tax_rates
from keyrack.billing.tourist_tax.storage import recalculate_active_stays
from keyrack.core.errors import ApiError
from keyrack.core.money import round_amount
from keyrack.models.reservations import Reservation, ReservationStatus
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


async def save_tax_rate(scope: LockedScope, values: TaxRateInput) -> TaxRate:
    """Add a rate, or replace the one with the same `valid_from`."""
    require_registration_set_up(scope.property)
    rates = await list_tax_rates(scope)
    rate = find_tax_rate(rates, values.valid_from)
    if rate is None or rate.valid_from != values.valid_from:
        if len(rates) >= MAX_RATES_PER_PROPERTY:
            raise TaxRateLimitError(f"A property has at most {MAX_RATES_PER_PROPERTY} tax rates.")
        rate = TaxRate(property_id=scope.property.id, valid_from=values.valid_from)
        scope.session.add(rate)
    rate.amount = round_amount(values.amount, TAX_CURRENCY)
    rate.partial_pct = values.partial_pct
    await recalculate_active_stays(scope, rate.valid_from)
    return rate


async def delete_tax_rate(scope: LockedScope, rate: TaxRate) -> None:
    if len(await list_tax_rates(scope)) == 1:
        raise LastTaxRateError("Registration needs at least 1 tax rate.")
    await scope.session.delete(rate)
    await recalculate_active_stays(scope, rate.valid_from)


async def propose_rate_date(scope: PropertyScope) -> date:
    """The first rate covers this month and every stay in the house. A later one starts today."""
    today = scope.get_today()
    if await list_tax_rates(scope):
        return today
    is_in_house = or_(
        Reservation.status == ReservationStatus.CHECKED_IN,
        and_(Reservation.status == ReservationStatus.CONFIRMED, Reservation.departure >= today),
    )
    first_arrival = await scope.session.scalar(
        select(func.min(Reservation.arrival)).where(
            Reservation.property_id == scope.property.id, is_in_house
        )
    )
    return min(today.replace(day=1), first_arrival or today)
