"""A property's dated tax rates."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import bindparam, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.registration import is_registration_set_up
from keyrack.core.prepared_queries import execute_prepared
from keyrack.models.tax_rates import TaxRate

TAX_CURRENCY = "EUR"
RATES_QUERY = (
    select(TaxRate)
    .filter_by(property_id=bindparam("property_id"))
    .order_by(TaxRate.valid_from.desc())
)


async def list_tax_rates(scope: PropertyScope) -> Sequence[TaxRate]:
    """List the rates by `valid_from`, latest first."""
    if not is_registration_set_up(scope.property):
        return []
    result = await execute_prepared(scope.session, RATES_QUERY, {"property_id": scope.property.id})
    return result.scalars().all()


def find_tax_rate(rates: Sequence[TaxRate], night: date) -> TaxRate | None:
    return next((rate for rate in rates if rate.valid_from <= night), None)
