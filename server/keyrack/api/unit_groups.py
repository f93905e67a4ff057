from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from keyrack.api.common.access import CanManageUnits, CanViewInventory
from keyrack.api.common.dependencies import PropertyId, RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import allow_omitted_fields, build_input
from keyrack.core.fields import Name
from keyrack.core.schemas import Schema
from keyrack.inventory import unit_groups
from keyrack.inventory.unit_groups import UnitGroupInput, UnitGroupList, UnitGroupResponse
from keyrack.inventory.units import list_units
from keyrack.models.units import MAX_UNITS_PER_PROPERTY, UnitGroup

router = APIRouter(prefix="/unit-groups", tags=["units"], route_class=IdempotentRoute)


class UnitGroupFields(Schema):
    name: Name
    unit_ids: list[UUID] = Field(min_length=1, max_length=MAX_UNITS_PER_PROPERTY)


class UnitGroupCreate(UnitGroupFields):
    property_id: UUID


@allow_omitted_fields
class UnitGroupUpdate(UnitGroupFields):
    """An omitted field keeps its stored value."""


@router.get("")
async def list_unit_groups(property_id: PropertyId, access: CanViewInventory) -> UnitGroupList:
    return await unit_groups.list_unit_groups(access.get_scope(property_id))


@router.post("", status_code=201, dependencies=[RUN_ONCE])
async def create_unit_group(body: UnitGroupCreate, access: CanManageUnits) -> UnitGroupResponse:
    async with access.change_property(body.property_id) as scope:
        return await unit_groups.save_unit_group(scope, None, build_input(UnitGroupInput, body))


@router.put("/{id}", dependencies=[RUN_ONCE])
async def update_unit_group(
    group_id: RecordId, body: UnitGroupUpdate, access: CanManageUnits
) -> UnitGroupResponse:
    async with access.change_record(UnitGroup, group_id) as (scope, group):
        stored_values = unit_groups.build_group_response(group, await list_units(scope))
        values = build_input(UnitGroupInput, body, stored_values)
        return await unit_groups.save_unit_group(scope, group, values)


@router.delete("/{id}", status_code=204, dependencies=[RUN_ONCE])
async def delete_unit_group(group_id: RecordId, access: CanManageUnits) -> None:
    """Dissolve a group. Its units and their stays remain."""
    async with access.change_record(UnitGroup, group_id) as (scope, group):
        await unit_groups.delete_unit_group(scope, group)
