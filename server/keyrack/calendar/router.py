from typing import Annotated

from fastapi import APIRouter, Query, Response

from keyrack.access.dependency import RequestAccess
from keyrack.calendar import grid, moves
from keyrack.calendar.schemas import (
    CalendarQuery,
    CalendarResponse,
    MoveProposal,
    MoveProposalQuery,
)
from keyrack.reservations.models import Reservation

router = APIRouter(prefix="/calendar", tags=["calendar"])


@router.get("", response_model=CalendarResponse)
async def get_calendar(query: Annotated[CalendarQuery, Query()], access: RequestAccess) -> Response:
    """Return each unit's rates, stays and blocks, and each date's occupancy."""
    scope = access.get_member_scope(query.property_id)
    body = await grid.build_calendar_json(scope, query.first_date, query.last_date)
    return Response(body, media_type="application/json")


@router.get("/move-proposal")
async def propose_move(
    query: Annotated[MoveProposalQuery, Query()], access: RequestAccess
) -> MoveProposal:
    """Check and price a move to another unit or date, without making it."""
    scope, reservation = await access.load_record(Reservation, query.reservation_id)
    return await moves.propose_move(scope, reservation, query)
