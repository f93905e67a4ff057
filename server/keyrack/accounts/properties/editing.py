"""Changes to a property's settings."""

from dataclasses import asdict

from babel.numbers import get_currency_precision
from sqlalchemy import exists, func, select, update

from keyrack.accounts.access.scope import LockedScope
from keyrack.accounts.properties.creation import PropertyInput
from keyrack.accounts.properties.registration import is_registration_set_up
from keyrack.accounts.properties.responses import has_reservations
from keyrack.core.errors import InvalidFieldError
from keyrack.models.extras import Extra
from keyrack.models.properties import Property
from keyrack.models.rates import DayRate
from keyrack.models.units import Unit


async def update_property(scope: LockedScope, values: PropertyInput) -> None:
    if values.currency != scope.property.currency:
        await change_currency(scope, values.currency)
    if values.country_code != scope.property.country_code:
        check_country_can_change(scope.property)
    for name, value in asdict(values).items():
        setattr(scope.property, name, value)


def check_country_can_change(property: Property) -> None:
    """Refuse a new `country_code` after registration set-up: tax and guest book need "SI"."""
    if is_registration_set_up(property):
        raise InvalidFieldError(
            "countryCode", "country_fixed", "countryCode is fixed once registration is set up."
        )


async def change_currency(scope: LockedScope, currency: str) -> None:
    """Store each price with the fraction digits of `currency`. No price changes its value."""
    if await has_reservations(scope):
        raise InvalidFieldError(
            "currency", "currency_fixed", "currency is fixed once the property has a reservation."
        )
    is_property_unit = Unit.property_id == scope.property.id
    price_columns = [
        (Unit, Unit.base_price, is_property_unit),
        (Unit, Unit.extra_adult_price, is_property_unit),
        (Unit, Unit.extra_child_price, is_property_unit),
        (Extra, Extra.price, Extra.property_id == scope.property.id),
        (DayRate, DayRate.price, DayRate.unit_id.in_(select(Unit.id).where(is_property_unit))),
    ]
    for model, price, is_in_property in price_columns:
        rescaled_price = func.round(price, get_currency_precision(currency))
        has_inexact_price = exists().where(is_in_property, price != rescaled_price)
        if await scope.session.scalar(select(has_inexact_price)):
            raise InvalidFieldError(
                "currency",
                "prices_too_precise",
                f"A stored price has more fraction digits than {currency} allows.",
            )
        await scope.session.execute(
            update(model).where(is_in_property).values({price: rescaled_price}),
            execution_options={"synchronize_session": False},
        )
    scope.property.currency = currency
