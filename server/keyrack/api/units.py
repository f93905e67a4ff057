from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.api.common.access import CanManageUnits, CanViewInventory
from keyrack.api.common.bodies import UnitFields
from keyrack.api.common.dependencies import PropertyId, RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import allow_omitted_fields, build_input
from keyrack.core.fields import CalendarDate
from keyrack.core.money import Amount
from keyrack.core.schemas import ItemList, Schema
from keyrack.inventory import service_dates, units
from keyrack.inventory.units import UnitInput
from keyrack.models.units import MAX_GUESTS_PER_UNIT, MAX_UNITS_PER_PROPERTY, Unit, UnitType

router = APIRouter(prefix="/units", tags=["units"], route_class=IdempotentRoute)


class UnitSettings(UnitFields):
    first_service_date: CalendarDate | None = Field(
        default=None, description="Null: the unit counts towards occupancy on all past dates."
    )
    included_guests: int | None = Field(
        default=None,
        ge=1,
        le=MAX_GUESTS_PER_UNIT,
        description="The guests whom a nightly rate includes, adults first. Null means all.",
    )
    extra_adult_price: Amount = Field(
        default=Decimal(0), description="Per further adult and night."
    )
    extra_child_price: Amount = Field(
        default=Decimal(0), description="Per further child and night."
    )


class UnitCreate(UnitSettings):
    property_id: UUID


@allow_omitted_fields
class UnitUpdate(UnitSettings):
    apply_to_group: bool = Field(
        default=False,
        description="Give the unit's group its `includedGuests` and its two extra guest prices.",
    )


class UnitDeactivation(Schema):
    from_date: CalendarDate | None = Field(
        default=None, description="The first night out of service: today (the default) or later."
    )


class UnitOrder(Schema):
    property_id: UUID
    unit_ids: Annotated[list[UUID], Field(max_length=MAX_UNITS_PER_PROPERTY)]
    previous_unit_ids: list[UUID] | None = Field(
        default=None,
        max_length=MAX_UNITS_PER_PROPERTY,
        description="The order that the caller last read. A stale one is a `version_conflict`.",
    )


class UnitResponse(Schema):
    id: UUID
    property_id: UUID
    name: str
    type: UnitType
    max_guests: int
    base_price: Decimal
    included_guests: int | None
    extra_adult_price: Decimal
    extra_child_price: Decimal
    unit_group_id: UUID | None
    active: bool = Field(description="False from `deactivationDate` on.")
    first_service_date: date | None
    deactivation_date: date | None = Field(
        description="The first night out of service. It may be in the future."
    )


@router.get("")
async def list_units(property_id: PropertyId, access: CanViewInventory) -> ItemList[UnitResponse]:
    """List a property's units, active or not, in display order."""
    scope = access.get_scope(property_id)
    records = await units.list_units(scope)
    return ItemList(items=[build_unit_response(scope, unit) for unit in records])


@router.post("", status_code=201, dependencies=[RUN_ONCE])
async def create_unit(body: UnitCreate, access: CanManageUnits) -> UnitResponse:
    """Add a unit at the end of the display order."""
    async with access.change_property(body.property_id) as scope:
        unit = await units.create_unit(scope, build_input(UnitInput, body))
    return build_unit_response(scope, unit)


@router.post("/reorder", status_code=204, dependencies=[RUN_ONCE])
async def reorder_units(body: UnitOrder, access: CanManageUnits) -> None:
    """Set the display order. `unitIds` names every unit of the property, active or not."""
    async with access.change_property(body.property_id) as scope:
        await units.reorder_units(scope, body.unit_ids, body.previous_unit_ids)


@router.put("/{id}", dependencies=[RUN_ONCE])
async def update_unit(unit_id: RecordId, body: UnitUpdate, access: CanManageUnits) -> UnitResponse:
    """Edit a unit. Existing reservations keep their price and their number of guests."""
    async with access.change_record(Unit, unit_id) as (scope, unit):
        values = build_input(UnitInput, body, unit)
        await units.update_unit(scope, unit, values, apply_to_group=body.apply_to_group)
    return build_unit_response(scope, unit)


@router.post("/{id}/deactivate", dependencies=[RUN_ONCE])
async def deactivate_unit(
    unit_id: RecordId, access: CanManageUnits, body: UnitDeactivation | None = None
) -> UnitResponse:
    """Take a unit out of service. It must hold no night on or after `fromDate`."""
    async with access.change_record(Unit, unit_id) as (scope, unit):
        await service_dates.deactivate_unit(scope, unit, body.from_date if body else None)
    return build_unit_response(scope, unit)


@router.post("/{id}/reactivate", dependencies=[RUN_ONCE])
async def reactivate_unit(unit_id: RecordId, access: CanManageUnits) -> UnitResponse:
    """Return a unit to service from today. Its past nights out of service remain so."""
    async with access.change_record(Unit, unit_id) as (scope, unit):
        await service_dates.reactivate_unit(scope, unit)
    return build_unit_response(scope, unit)


def build_unit_response(scope: PropertyScope, unit: Unit) -> UnitResponse:
    stored_values = {
        name: getattr(unit, name) for name in UnitResponse.model_fields.keys() - {"active"}
    }
    return UnitResponse(**stored_values, active=unit.is_active(scope.get_today()))
