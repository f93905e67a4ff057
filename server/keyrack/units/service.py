from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import Range

from keyrack.access.scope import PropertyScope
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.core.money import validate_amount
from keyrack.core.names import validate_unique_name
from keyrack.properties.models import Property
from keyrack.units.models import Unit
from keyrack.units.schemas import MAX_UNITS_PER_PROPERTY, UnitCreate, UnitFields, UnitUpdate
from keyrack.units.service_dates import set_first_service_date


class UnitLimitError(ApiError):
    code = "unit_limit_reached"


async def list_units(scope: PropertyScope) -> Sequence[Unit]:
    units = await scope.session.scalars(
        select(Unit).where(Unit.property_id == scope.property.id).order_by(Unit.sort_index)
    )
    return units.all()


def build_initial_units(property: Property, unit_requests: list[UnitFields]) -> list[Unit]:
    units: list[Unit] = []
    for index, request in enumerate(unit_requests):
        other_names = [unit.name for unit in units]
        validate_unique_name(request.name, other_names, field=f"units.{index}.name")
        unit = Unit(**request.model_dump(), property_id=property.id, sort_index=index)
        unit.base_price = validate_amount(
            request.base_price, property.currency, field=f"units.{index}.basePrice"
        )
        units.append(unit)
    return units


async def create_unit(scope: PropertyScope, request: UnitCreate) -> Unit:
    """The caller holds the property's lock, as for every write in this module."""
    units = await list_units(scope)
    if len(units) >= MAX_UNITS_PER_PROPERTY:
        raise UnitLimitError(f"A property can have at most {MAX_UNITS_PER_PROPERTY} units.")
    validate_unique_name(request.name, [unit.name for unit in units])
    unit = Unit(
        **request.model_dump(exclude={"base_price", "first_service_date"}),
        base_price=validate_amount(request.base_price, scope.property.currency, field="basePrice"),
        sort_index=units[-1].sort_index + 1 if units else 0,
        service_dates=[Range(request.first_service_date, None)],
    )
    scope.session.add(unit)
    await scope.session.flush()
    return unit


async def update_unit(scope: PropertyScope, unit: Unit, request: UnitUpdate) -> None:
    other_names = [other.name for other in await list_units(scope) if other.id != unit.id]
    validate_unique_name(request.name, other_names)
    unit.name = request.name
    unit.max_guests = request.max_guests
    unit.base_price = validate_amount(
        request.base_price, scope.property.currency, field="basePrice"
    )
    if "type" in request.model_fields_set:
        unit.type = request.type
    if "first_service_date" in request.model_fields_set:
        await set_first_service_date(scope, unit, request.first_service_date)


async def reorder_units(scope: PropertyScope, unit_ids: list[UUID]) -> None:
    units_by_id = {unit.id: unit for unit in await list_units(scope)}
    if sorted(unit_ids) != sorted(units_by_id):
        raise InvalidFieldError(
            "unitIds", "unit_list_mismatch", "unitIds must name each unit of the property once."
        )
    for index, unit_id in enumerate(unit_ids):
        units_by_id[unit_id].sort_index = index
