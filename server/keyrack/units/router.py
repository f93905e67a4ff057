from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import PropertyId
from keyrack.core.schemas import ItemList
from keyrack.units import service
from keyrack.units.schemas import UnitResponse

router = APIRouter(prefix="/units", tags=["units"])


@router.get("")
async def list_units(property_id: PropertyId, access: RequestAccess) -> ItemList[UnitResponse]:
    """List a property's units, active or not, in display order."""
    units = await service.list_units(access.get_member_scope(property_id))
    return ItemList(items=[UnitResponse.model_validate(unit) for unit in units])
