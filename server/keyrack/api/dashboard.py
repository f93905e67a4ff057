from fastapi import APIRouter

from keyrack.api.common.access import CanViewReservations
from keyrack.api.common.dependencies import PropertyId
from keyrack.core.fields import CalendarDate
from keyrack.reports.dashboard import overview
from keyrack.reports.dashboard.schemas import DashboardResponse

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(
    property_id: PropertyId, access: CanViewReservations, date: CalendarDate | None = None
) -> DashboardResponse:
    """Summarize one date. `date` defaults to today in the property's time zone."""
    scope = access.get_scope(property_id)
    return await overview.load_dashboard(scope, date or scope.get_today())
