from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from pydantic import Field

from keyrack.api.common.access import CanEditReservations, CanViewReservations
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import build_input
from keyrack.api.common.reservations import DESCRIBE_OVERLAP, VersionedRequest, authorize_override
from keyrack.core.schemas import ItemList
from keyrack.models.reservations import Reservation
from keyrack.reports.calendar import grid, months, move_proposals
from keyrack.reports.calendar.schemas import (
    CalendarMonth,
    CalendarQuery,
    CalendarResponse,
    MonthsQuery,
    MoveProposal,
    MoveProposalQuery,
    ProposedMove,
    SwapQuery,
)
from keyrack.reports.reservations.summaries import ReservationSummary, load_summary
from keyrack.reservations.commands import swaps
from keyrack.reservations.commands.swaps import SwapInput

router = APIRouter(prefix="/calendar", tags=["calendar"], route_class=IdempotentRoute)


class SwappedStay(VersionedRequest):
    reservation_id: UUID


class SwapRequest(SwapQuery):
    stays: list[SwappedStay] = Field(
        max_length=swaps.MAX_SWAPPED_STAY_COUNT, description="Every stay of the proposal."
    )
    override_restrictions: bool = False


@router.get("", response_model=CalendarResponse)
async def get_calendar(
    query: Annotated[CalendarQuery, Query()], access: CanViewReservations
) -> Response:
    """Return each unit's rates, stays and blocks, and each date's occupancy and free units."""
    scope = access.get_scope(query.property_id)
    body = await grid.build_calendar_json(scope, query.first_date, query.last_date)
    return Response(body, media_type="application/json")


@router.get("/months")
async def list_calendar_months(
    query: Annotated[MonthsQuery, Query()], access: CanViewReservations
) -> ItemList[CalendarMonth]:
    """Return the free units and the lowest price of each night, for two months."""
    return ItemList(items=await months.list_months(access.get_scope(query.property_id), query.date))


@router.get("/move-proposal", dependencies=[DESCRIBE_OVERLAP])
async def propose_move(
    query: Annotated[MoveProposalQuery, Query()], access: CanEditReservations
) -> MoveProposal:
    """Check and price a move to another unit or date, without making it."""
    scope, reservation = await access.load_record(Reservation, query.reservation_id)
    return await move_proposals.propose_move(scope, reservation, query)


@router.get("/swap-proposal", dependencies=[DESCRIBE_OVERLAP])
async def propose_swap(
    query: Annotated[SwapQuery, Query()], access: CanEditReservations
) -> ItemList[ProposedMove]:
    """Check a swap without making it. The first item is the dragged stay."""
    scope, reservation = await access.load_record(Reservation, query.reservation_id)
    return ItemList(items=await move_proposals.propose_swap(scope, reservation, query))


@router.post("/swap", dependencies=[RUN_ONCE, DESCRIBE_OVERLAP])
async def swap_units(
    body: SwapRequest, access: CanEditReservations
) -> ItemList[ReservationSummary]:
    """Put a stay in `unitId`, and the stays in its way in its own unit. Dates and bills stay."""
    versions = {stay.reservation_id: stay.version for stay in body.stays}
    async with access.change_record(Reservation, body.reservation_id) as (scope, reservation):
        authorize_override(scope, body.override_restrictions)
        await swaps.swap_units(scope, reservation, build_input(SwapInput, body), versions)
    return ItemList(items=[await load_summary(scope.session, stay_id) for stay_id in versions])
