from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import PropertyId, RecordId
from keyrack.core.schemas import ItemList
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.units import service, service_dates
from keyrack.units.models import Unit
from keyrack.units.schemas import UnitCreate, UnitDeactivation, UnitOrder, UnitResponse, UnitUpdate

router = APIRouter(prefix="/units", tags=["units"])


@router.get("")
async def list_units(property_id: PropertyId, access: RequestAccess) -> ItemList[UnitResponse]:
    """List a property's units, active or not, in display order."""
    units = await service.list_units(access.get_member_scope(property_id))
    return ItemList(items=[UnitResponse.model_validate(unit) for unit in units])


@router.post("", status_code=201)
async def create_unit(
    body: UnitCreate, access: RequestAccess, idempotency: RequestIdempotency
) -> UnitResponse:
    """Add a unit at the end of the display order."""
    scope = access.get_owner_scope(body.property_id)
    await scope.lock_property()

    async def add_unit() -> UnitResponse:
        return UnitResponse.model_validate(await service.create_unit(scope, body))

    return await idempotency.run_once(body, UnitResponse, add_unit)


@router.post("/reorder", status_code=204)
async def reorder_units(body: UnitOrder, access: RequestAccess) -> None:
    """Set the display order. `unitIds` names every unit of the property, active or not."""
    scope = access.get_owner_scope(body.property_id)
    await scope.lock_property()
    await service.reorder_units(scope, body.unit_ids)


@router.put("/{id}")
async def update_unit(unit_id: RecordId, body: UnitUpdate, access: RequestAccess) -> UnitResponse:
    """Edit a unit. Existing reservations keep their price and their number of guests."""
    scope, unit = await access.lock_record(Unit, unit_id)
    scope.require_owner()
    await service.update_unit(scope, unit, body)
    return UnitResponse.model_validate(unit)


@router.post("/{id}/deactivate")
async def deactivate_unit(
    unit_id: RecordId, access: RequestAccess, body: UnitDeactivation | None = None
) -> UnitResponse:
    """Take a unit out of service. It must hold no night on or after `fromDate`."""
    scope, unit = await access.lock_record(Unit, unit_id)
    scope.require_owner()
    await service_dates.deactivate_unit(scope, unit, body.from_date if body else None)
    return UnitResponse.model_validate(unit)


@router.post("/{id}/reactivate")
async def reactivate_unit(unit_id: RecordId, access: RequestAccess) -> UnitResponse:
    """Return a unit to service from today. Its past nights out of service remain so."""
    scope, unit = await access.lock_record(Unit, unit_id)
    scope.require_owner()
    service_dates.reactivate_unit(unit, scope.get_today())
    return UnitResponse.model_validate(unit)
