"""A property's units and their display order."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import Range

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import ApiError, InvalidFieldError, VersionConflictError
from keyrack.core.fields import validate_unique_name
from keyrack.core.money import validate_amount
from keyrack.core.prepared_queries import execute_prepared
from keyrack.inventory.service_dates import set_first_service_date
from keyrack.models.properties import Property
from keyrack.models.units import MAX_UNITS_PER_PROPERTY, Unit, UnitType

UNITS_QUERY = select(Unit).filter_by(property_id=bindparam("property_id")).order_by(Unit.sort_index)


class UnitLimitError(ApiError):
    code = "unit_limit_reached"


@dataclass(frozen=True)
class UnitInput:
    name: str
    type: UnitType
    max_guests: int
    base_price: Decimal
    first_service_date: date | None = None
    included_guests: int | None = None
    extra_adult_price: Decimal = Decimal(0)
    extra_child_price: Decimal = Decimal(0)


async def list_units(scope: PropertyScope) -> Sequence[Unit]:
    result = await execute_prepared(scope.session, UNITS_QUERY, {"property_id": scope.property.id})
    return result.scalars().all()


def build_unit(
    property: Property, values: UnitInput, other_units: Sequence[Unit], field_prefix: str = ""
) -> Unit:
    """Build the unit that follows `other_units`. `field_prefix` starts the field of an error."""
    if len(other_units) >= MAX_UNITS_PER_PROPERTY:
        raise UnitLimitError(f"A property can have at most {MAX_UNITS_PER_PROPERTY} units.")
    other_names = [unit.name for unit in other_units]
    validate_unique_name(values.name, other_names, field=f"{field_prefix}name")
    unit = Unit(
        property_id=property.id,
        name=values.name,
        type=values.type,
        max_guests=values.max_guests,
        base_price=validate_amount(
            values.base_price, property.currency, field=f"{field_prefix}basePrice"
        ),
        sort_index=other_units[-1].sort_index + 1 if other_units else 0,
        service_dates=[Range(values.first_service_date, None)],
    )
    apply_party_prices(unit, values, property.currency)
    return unit


def apply_party_prices(unit: Unit, values: UnitInput, currency: str) -> None:
    unit.included_guests = values.included_guests
    unit.extra_adult_price = validate_amount(
        values.extra_adult_price, currency, field="extraAdultPrice"
    )
    unit.extra_child_price = validate_amount(
        values.extra_child_price, currency, field="extraChildPrice"
    )


def create_initial_units(scope: LockedScope, inputs: Sequence[UnitInput]) -> None:
    units: list[Unit] = []
    for index, values in enumerate(inputs):
        units.append(build_unit(scope.property, values, units, field_prefix=f"units.{index}."))
    scope.session.add_all(units)


async def create_unit(scope: LockedScope, values: UnitInput) -> Unit:
    unit = build_unit(scope.property, values, await list_units(scope))
    scope.session.add(unit)
    await scope.session.flush()
    return unit


async def update_unit(
    scope: LockedScope, unit: Unit, values: UnitInput, *, apply_to_group: bool = False
) -> None:
    """`apply_to_group` gives the other units of the group the same party prices."""
    other_units = [other for other in await list_units(scope) if other.id != unit.id]
    validate_unique_name(values.name, [other.name for other in other_units])
    apply_party_prices(unit, values, scope.property.currency)
    if apply_to_group and unit.unit_group_id:
        for other in other_units:
            if other.unit_group_id == unit.unit_group_id:
                apply_party_prices(other, values, scope.property.currency)
    unit.name = values.name
    unit.type = values.type
    unit.max_guests = values.max_guests
    unit.base_price = validate_amount(values.base_price, scope.property.currency, field="basePrice")
    await set_first_service_date(scope, unit, values.first_service_date)


async def reorder_units(
    scope: LockedScope, unit_ids: list[UUID], previous_unit_ids: list[UUID] | None
) -> None:
    units_by_id = {unit.id: unit for unit in await list_units(scope)}
    if sorted(unit_ids) != sorted(units_by_id):
        raise InvalidFieldError(
            "unitIds", "unit_list_mismatch", "unitIds must name each unit of the property once."
        )
    if previous_unit_ids not in (None, list(units_by_id)):
        raise VersionConflictError(
            "previousUnitIds is not the stored order.", latest_unit_ids=list(units_by_id)
        )
    for index, unit_id in enumerate(unit_ids):
        units_by_id[unit_id].sort_index = index
