from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from keyrack.api.common.access import CanEditReservations, CanViewReservations
from keyrack.api.common.bookings import (
    MoveList,
    ReservationCreate,
    ReservationFields,
    apply_requested_moves,
    book_reservation,
)
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import build_input
from keyrack.api.common.reservations import (
    DESCRIBE_OVERLAP,
    VersionedRequest,
    authorize_override,
    change_reservation,
)
from keyrack.core.pagination import PageQuery
from keyrack.core.schemas import Page
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.reports.reservations import history, search
from keyrack.reports.reservations.detail import load_detail
from keyrack.reports.reservations.history import HistoryEntryResponse
from keyrack.reports.reservations.schemas import ReservationDetail
from keyrack.reports.reservations.search import ReservationPage, ReservationQuery
from keyrack.reservations.commands import editing
from keyrack.reservations.commands.creation import ReservationInput

router = APIRouter(
    tags=["reservations"], dependencies=[DESCRIBE_OVERLAP], route_class=IdempotentRoute
)


class ReservationUpdate(ReservationFields, VersionedRequest):
    """An omitted optional field keeps its stored value."""


class ReassignmentRequest(MoveList):
    property_id: UUID


@router.get("/reservations")
async def list_reservations(
    query: Annotated[ReservationQuery, Query()], access: CanViewReservations
) -> ReservationPage:
    """List in date order under a filter on stay dates or open balances, and else newest first."""
    return await search.list_reservations(access.get_scope(query.property_id), query)


@router.post("/reservations", status_code=201, dependencies=[RUN_ONCE])
async def create_reservation(
    body: ReservationCreate, access: CanEditReservations
) -> ReservationDetail:
    async with access.change_record(Unit, body.unit_id) as (scope, _unit):
        reservation = await book_reservation(scope, body)
    return await load_detail(scope, reservation)


@router.get("/reservations/{id}")
async def get_reservation(
    reservation_id: RecordId, access: CanViewReservations
) -> ReservationDetail:
    scope, reservation = await access.load_record(Reservation, reservation_id)
    return await load_detail(scope, reservation)


@router.put("/reservations/{id}", dependencies=[RUN_ONCE])
async def update_reservation(
    reservation_id: RecordId, body: ReservationUpdate, access: CanEditReservations
) -> ReservationDetail:
    """Edit a reservation. Only added nights and a new arrival, departure or unit are checked."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        authorize_override(scope, body.override_restrictions)
        await apply_requested_moves(scope, body)
        await editing.update_reservation(
            scope,
            reservation,
            build_input(ReservationInput, body, reservation),
            total_price=body.total_price,
            override_restrictions=body.override_restrictions,
        )
    return await load_detail(scope, reservation)


@router.get("/reservations/{id}/history")
async def list_history(
    reservation_id: RecordId, query: Annotated[PageQuery, Query()], access: CanViewReservations
) -> Page[HistoryEntryResponse]:
    """List a reservation's changes, newest first."""
    scope, reservation = await access.load_record(Reservation, reservation_id)
    return await history.list_history(scope, reservation.id, query)


@router.post("/reassignments", status_code=204, dependencies=[RUN_ONCE])
async def apply_reassignment(body: ReassignmentRequest, access: CanEditReservations) -> None:
    """Apply moves on their own. A double booking then takes the unit that they free."""
    async with access.change_property(body.property_id) as scope:
        await apply_requested_moves(scope, body)
