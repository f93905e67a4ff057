from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import PropertyId
from keyrack.core.fields import CalendarDate
from keyrack.dashboard import service
from keyrack.dashboard.schemas import DashboardResponse

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(
    property_id: PropertyId, access: RequestAccess, date: CalendarDate | None = None
) -> DashboardResponse:
    """Summarize one date. `date` defaults to today in the property's time zone."""
    scope = access.get_member_scope(property_id)
    return await service.load_dashboard(scope, date or scope.get_today())
