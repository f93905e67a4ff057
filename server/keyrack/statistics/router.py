from fastapi import APIRouter, Depends

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import PropertyId
from keyrack.core.context import RequestSession
from keyrack.statistics import service
from keyrack.statistics.periods import RequestPeriod
from keyrack.statistics.schemas import StatisticsResponse

router = APIRouter(tags=["statistics"])


async def use_single_snapshot(session: RequestSession) -> None:
    """Keep the breakdowns equal to the totals when a booking commits between two queries."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


@router.get("/stats", dependencies=[Depends(use_single_snapshot)])
async def get_statistics(
    property_id: PropertyId, access: RequestAccess, period: RequestPeriod
) -> StatisticsResponse:
    """Summarize a period of at most five years. Owner only."""
    return await service.load_statistics(access.get_owner_scope(property_id), period)
