from collections.abc import Iterable, Sequence

from sqlalchemy import select

from keyrack.access.scope import PropertyScope
from keyrack.core.errors import InvalidFieldError
from keyrack.core.money import validate_amount
from keyrack.properties.models import Property
from keyrack.units.models import Unit
from keyrack.units.schemas import UnitFields


async def list_units(scope: PropertyScope) -> Sequence[Unit]:
    units = await scope.session.scalars(
        select(Unit).where(Unit.property_id == scope.property.id).order_by(Unit.sort_index)
    )
    return units.all()


def validate_unique_name(name: str, other_units: Iterable[Unit], *, field: str) -> None:
    if any(unit.name.casefold() == name.casefold() for unit in other_units):
        raise InvalidFieldError(field, "duplicate_name", f"Another unit is named {name!r}.")


def build_initial_units(property: Property, unit_requests: list[UnitFields]) -> list[Unit]:
    units: list[Unit] = []
    for index, request in enumerate(unit_requests):
        validate_unique_name(request.name, units, field=f"units.{index}.name")
        unit = Unit(**request.model_dump(), property_id=property.id, sort_index=index)
        unit.base_price = validate_amount(
            request.base_price, property.currency, field=f"units.{index}.basePrice"
        )
        units.append(unit)
    return units
