from fastapi import APIRouter

from keyrack.api.common.access import CanViewReservations, SignedInCaller
from keyrack.api.common.dependencies import PropertyId
from keyrack.core.fields import CalendarDate
from keyrack.core.schemas import ItemList
from keyrack.reports.dashboard import overview, property_days
from keyrack.reports.dashboard.schemas import DashboardResponse, PropertyDay

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(
    property_id: PropertyId, access: CanViewReservations, date: CalendarDate | None = None
) -> DashboardResponse:
    """Summarize one date. `date` defaults to today in the property's time zone."""
    scope = access.get_scope(property_id)
    return await overview.load_dashboard(scope, date or scope.get_today())


@router.get("/dashboard/properties")
async def list_property_days(caller: SignedInCaller) -> ItemList[PropertyDay]:
    """Summarize today at each property whose reservations the caller may see."""
    return ItemList(items=await property_days.list_property_days(caller))
