"""Groups of interchangeable units, within which stays can be reassigned."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import Field
from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import InvalidFieldError
from keyrack.core.fields import validate_unique_name
from keyrack.core.schemas import ItemList, Schema
from keyrack.inventory.units import list_units
from keyrack.models.units import Unit, UnitGroup

MIN_GROUP_SIZE = 2


@dataclass(frozen=True)
class UnitGroupInput:
    name: str
    unit_ids: list[UUID]


class UnitGroupResponse(Schema):
    id: UUID
    property_id: UUID
    name: str
    unit_ids: list[UUID]


class UnitGroupList(ItemList[UnitGroupResponse]):
    proposals: list[list[UUID]] = Field(
        description="The ids of ungrouped units with equal type, size and base price."
    )


async def list_unit_groups(scope: PropertyScope) -> UnitGroupList:
    units = await list_units(scope)
    ids_by_kind = defaultdict(list)
    for unit in units:
        if unit.unit_group_id is None and unit.is_active(scope.get_today()):
            ids_by_kind[unit.type, unit.max_guests, unit.base_price].append(unit.id)
    return UnitGroupList(
        items=[build_group_response(group, units) for group in await load_groups(scope)],
        proposals=[ids for ids in ids_by_kind.values() if len(ids) >= MIN_GROUP_SIZE],
    )


async def load_groups(scope: PropertyScope) -> Sequence[UnitGroup]:
    query = select(UnitGroup).filter_by(property_id=scope.property.id).order_by(UnitGroup.name)
    return (await scope.session.scalars(query)).all()


def build_group_response(group: UnitGroup, units: Sequence[Unit]) -> UnitGroupResponse:
    unit_ids = [unit.id for unit in units if unit.unit_group_id == group.id]
    return UnitGroupResponse(
        id=group.id, property_id=group.property_id, name=group.name, unit_ids=unit_ids
    )


async def save_unit_group(
    scope: LockedScope, group: UnitGroup | None, values: UnitGroupInput
) -> UnitGroupResponse:
    """Update `group`, or create one if it is None."""
    other_names = [other.name for other in await load_groups(scope) if other is not group]
    validate_unique_name(values.name, other_names)
    group = group or UnitGroup(property_id=scope.property.id)
    group.name = values.name
    scope.session.add(group)
    await scope.session.flush()
    units = await list_units(scope)
    for unit in units:
        if unit.unit_group_id == group.id:
            unit.unit_group_id = None
    for unit_id in set(values.unit_ids):
        unit = await scope.load_referenced_record(Unit, unit_id, field="unitIds")
        if unit.unit_group_id is not None:
            raise InvalidFieldError(
                "unitIds", "unit_in_other_group", f"Unit {unit_id} is in another group."
            )
        unit.unit_group_id = group.id
    return build_group_response(group, units)


async def delete_unit_group(scope: LockedScope, group: UnitGroup) -> None:
    await scope.session.delete(group)
