"""A property's dated tax rates."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import bindparam, select

from keyrack.access.scope import PropertyScope
from keyrack.registration.availability import is_set_up
from keyrack.tourist_tax.models import TaxRate

TAX_CURRENCY = "EUR"

RATES_QUERY = (
    select(TaxRate)
    .where(TaxRate.property_id == bindparam("property_id"))
    .order_by(TaxRate.valid_from.desc())
)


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
