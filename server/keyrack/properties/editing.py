"""An owner's changes to a property. The caller of a write holds the property's lock."""

from babel.numbers import get_currency_precision
from sqlalchemy import exists, func, select, update

from keyrack.access.scope import PropertyScope
from keyrack.core.errors import InvalidFieldError
from keyrack.properties.models import Property, Role
from keyrack.properties.schemas import PropertyDetail, PropertyFields
from keyrack.properties.service import build_property_response
from keyrack.rates.models import DayRate
from keyrack.registration.availability import is_set_up
from keyrack.reservations.models import Night, Reservation
from keyrack.units.models import Unit


async def has_reservations(scope: PropertyScope) -> bool:
    condition = exists().where(Reservation.property_id == scope.property.id)
    return bool(await scope.session.scalar(select(condition)))


async def has_past_stays(scope: PropertyScope) -> bool:
    condition = exists().where(
        Night.property_id == scope.property.id, Night.date < scope.get_today(), Night.sold
    )
    return bool(await scope.session.scalar(select(condition)))


async def load_property_detail(scope: PropertyScope) -> PropertyDetail:
    return PropertyDetail(
        **dict(build_property_response(scope.property, Role.OWNER)),
        has_reservations=await has_reservations(scope),
        has_past_stays=await has_past_stays(scope),
    )


async def update_property(scope: PropertyScope, request: PropertyFields) -> None:
    if request.currency != scope.property.currency:
        await change_currency(scope, request.currency)
    if request.country_code != scope.property.country_code:
        change_country(scope.property, request.country_code)
    scope.property.name = request.name
    scope.property.time_zone = request.time_zone


def change_country(property: Property, country_code: str) -> None:
    """The tourist tax of past stays and the guest book exist only in Slovenia."""
    if is_set_up(property):
        raise InvalidFieldError(
            "countryCode", "country_fixed", "countryCode is fixed once registration is set up."
        )
    property.country_code = country_code


async def change_currency(scope: PropertyScope, currency: str) -> None:
    """Store each price with the fraction digits of `currency`. No price changes its value."""
    if await has_reservations(scope):
        raise InvalidFieldError(
            "currency", "currency_fixed", "currency is fixed once the property has a reservation."
        )
    is_property_unit = Unit.property_id == scope.property.id
    price_columns = [
        (Unit, Unit.base_price, is_property_unit),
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
