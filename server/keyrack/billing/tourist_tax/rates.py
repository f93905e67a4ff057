"""A property's dated tax rates."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.registration import is_registration_set_up
from keyrack.models.tax_rates import TaxRate

TAX_CURRENCY = "EUR"


async def list_tax_rates(scope: PropertyScope) -> Sequence[TaxRate]:
    """List the rates by `valid_from`, latest first."""
    if not is_registration_set_up(scope.property):
        return []
    rates = await scope.session.scalars(
        select(TaxRate).filter_by(property_id=scope.property.id).order_by(TaxRate.valid_from.desc())
    )
    return rates.all()


def find_tax_rate(rates: Sequence[TaxRate], night: date) -> TaxRate | None:
    return next((rate for rate in rates if rate.valid_from <= night), None)
