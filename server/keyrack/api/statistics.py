from fastapi import APIRouter, Depends

from keyrack.api.common.access import CanViewRevenue
from keyrack.api.common.dependencies import PropertyId, RequestPeriod, RequestSession
from keyrack.reports.statistics import overview
from keyrack.reports.statistics.schemas import StatisticsResponse

router = APIRouter(tags=["statistics"])


async def use_single_snapshot(session: RequestSession) -> None:
    """Keep the breakdowns equal to the totals when a booking commits between two queries."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


@router.get("/stats", dependencies=[Depends(use_single_snapshot)])
async def get_statistics(
    property_id: PropertyId, access: CanViewRevenue, period: RequestPeriod
) -> StatisticsResponse:
    """Summarize a period of at most five years. Owner only."""
    return await overview.load_statistics(access.get_scope(property_id), period)
