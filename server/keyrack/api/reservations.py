from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import Field

from keyrack.api.common.access import CanEditReservations, CanViewReservations
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import build_input
from keyrack.api.common.reservations import (
    DESCRIBE_OVERLAP,
    VersionedRequest,
    authorize_override,
    change_reservation,
)
from keyrack.core.fields import (
    BlankAsNone,
    CalendarDate,
    CountryCode,
    Email,
    Name,
    Note,
    Phone,
)
from keyrack.core.money import Amount
from keyrack.core.pagination import PageQuery
from keyrack.core.schemas import Page, Schema
from keyrack.models.reservations import Reservation
from keyrack.models.units import MAX_GUESTS_PER_UNIT, Unit
from keyrack.reports.reservations import history, search
from keyrack.reports.reservations.detail import load_detail
from keyrack.reports.reservations.history import HistoryEntryResponse
from keyrack.reports.reservations.schemas import ReservationDetail
from keyrack.reports.reservations.search import ReservationPage, ReservationQuery
from keyrack.reservations.commands import creation, editing
from keyrack.reservations.commands.creation import ReservationInput

router = APIRouter(
    tags=["reservations"], dependencies=[DESCRIBE_OVERLAP], route_class=IdempotentRoute
)


class ReservationCreate(Schema):
    unit_id: UUID
    arrival: CalendarDate
    departure: CalendarDate
    adults: Annotated[int, Field(ge=1, le=MAX_GUESTS_PER_UNIT)]
    children: Annotated[int, Field(ge=0, le=MAX_GUESTS_PER_UNIT)] = 0
    main_guest_name: Name
    guest_country: Annotated[CountryCode | None, BlankAsNone] = None
    phone: Annotated[Phone | None, BlankAsNone] = None
    email: Annotated[Email | None, BlankAsNone] = None
    contact_id: UUID | None = Field(
        default=None,
        description="The main guest in the directory. Null matches by name with e-mail or phone.",
    )
    channel_id: UUID | None = Field(default=None, description="Null means the default channel.")
    external_reference: Annotated[Name | None, BlankAsNone] = None
    total_price: Amount | None = Field(
        default=None, description="Null means the sum of the nights' rates, or the stored price."
    )
    note: Note = ""
    override_restrictions: bool = False


class ReservationUpdate(ReservationCreate, VersionedRequest):
    """An omitted optional field keeps its stored value."""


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
        authorize_override(scope, body.override_restrictions)
        reservation = await creation.create_reservation(
            scope,
            build_input(ReservationInput, body),
            total_price=body.total_price,
            override_restrictions=body.override_restrictions,
        )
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
