from typing import Annotated

from fastapi import APIRouter, Query, Response

from keyrack.api.common.access import CanEditReservations, CanViewReservations
from keyrack.api.common.reservations import DESCRIBE_OVERLAP
from keyrack.models.reservations import Reservation
from keyrack.reports.calendar import grid, move_proposals
from keyrack.reports.calendar.schemas import (
    CalendarQuery,
    CalendarResponse,
    MoveProposal,
    MoveProposalQuery,
)

router = APIRouter(prefix="/calendar", tags=["calendar"])


@router.get("", response_model=CalendarResponse)
async def get_calendar(
    query: Annotated[CalendarQuery, Query()], access: CanViewReservations
) -> Response:
    """Return each unit's rates, stays and blocks, and each date's occupancy."""
    scope = access.get_scope(query.property_id)
    body = await grid.build_calendar_json(scope, query.first_date, query.last_date)
    return Response(body, media_type="application/json")


@router.get("/move-proposal", dependencies=[DESCRIBE_OVERLAP])
async def propose_move(
    query: Annotated[MoveProposalQuery, Query()], access: CanEditReservations
) -> MoveProposal:
    """Check and price a move to another unit or date, without making it."""
    scope, reservation = await access.load_record(Reservation, query.reservation_id)
    return await move_proposals.propose_move(scope, reservation, query)
