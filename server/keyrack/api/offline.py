from fastapi import APIRouter

from keyrack.api.common.access import CanViewReservations
from keyrack.api.common.dependencies import PropertyId
from keyrack.core.schemas import ItemList
from keyrack.reports.reservations import offline
from keyrack.reports.reservations.schemas import ReservationDetail

router = APIRouter(prefix="/offline", tags=["offline"])


@router.get("/reservations")
async def list_offline_reservations(
    property_id: PropertyId, access: CanViewReservations
) -> ItemList[ReservationDetail]:
    """List the stays that arrive, stay or depart today or tomorrow, and all checked-in stays."""
    scope = access.get_scope(property_id)
    return ItemList(items=await offline.list_offline_reservations(scope))
