from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import PropertyId
from keyrack.core.schemas import ItemList
from keyrack.offline import service
from keyrack.reservations.schemas import ReservationDetail

router = APIRouter(prefix="/offline", tags=["offline"])


@router.get("/reservations")
async def list_offline_reservations(
    property_id: PropertyId, access: RequestAccess
) -> ItemList[ReservationDetail]:
    """List the stays that arrive, stay or depart today or tomorrow, and all checked-in stays."""
    scope = access.get_member_scope(property_id)
    return ItemList(items=await service.list_offline_reservations(scope))
