from typing import Annotated

from fastapi import APIRouter, Query

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import RecordId
from keyrack.core.fields import CalendarDate
from keyrack.core.schemas import ItemList
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.reservations import creation, editing, listing, move_quotes, quotes, transitions
from keyrack.reservations.detail import load_detail
from keyrack.reservations.models import Reservation
from keyrack.reservations.schemas import (
    AvailabilityQuery,
    CheckOutRequest,
    MoveRequest,
    NoShowRequest,
    ReservationCreate,
    ReservationDetail,
    ReservationPage,
    ReservationQuery,
    ReservationUpdate,
    UnitAvailability,
    VersionedRequest,
)
from keyrack.units.models import Unit

router = APIRouter(tags=["reservations"])


@router.get("/availability")
async def list_unit_availability(
    query: Annotated[AvailabilityQuery, Query()], access: RequestAccess
) -> ItemList[UnitAvailability]:
    """List each unit's availability, default price and violated restrictions for a stay."""
    scope = access.get_member_scope(query.property_id)
    return ItemList(items=await quotes.list_unit_availability(scope, query))


@router.get("/reservations")
async def list_reservations(
    query: Annotated[ReservationQuery, Query()], access: RequestAccess
) -> ReservationPage:
    """List in date order under a filter on stay dates, and otherwise newest first."""
    return await listing.list_reservations(access.get_member_scope(query.property_id), query)


@router.post("/reservations", status_code=201)
async def create_reservation(
    body: ReservationCreate, access: RequestAccess, idempotency: RequestIdempotency
) -> ReservationDetail:
    scope, _unit = await access.lock_record(Unit, body.unit_id)
    if body.override_restrictions:
        scope.require_owner()

    async def book_stay() -> ReservationDetail:
        return await load_detail(scope, await creation.create_reservation(scope, body))

    return await idempotency.run_once(body, ReservationDetail, book_stay)


@router.get("/reservations/{id}")
async def get_reservation(reservation_id: RecordId, access: RequestAccess) -> ReservationDetail:
    scope, reservation = await access.load_record(Reservation, reservation_id)
    return await load_detail(scope, reservation)


@router.put("/reservations/{id}")
async def update_reservation(
    reservation_id: RecordId, body: ReservationUpdate, access: RequestAccess
) -> ReservationDetail:
    """Edit a reservation. Only added nights and a new arrival, departure or unit are checked."""
    scope, reservation = await access.lock_record(Reservation, reservation_id)
    if body.override_restrictions:
        scope.require_owner()
    await editing.update_reservation(scope, reservation, body)
    return await load_detail(scope, reservation)


@router.get("/reservations/{id}/move-quotes")
async def list_move_quotes(
    reservation_id: RecordId,
    from_date: Annotated[CalendarDate, Query(alias="fromDate")],
    access: RequestAccess,
) -> ItemList[UnitAvailability]:
    """Quote a move from `fromDate` to each other unit. `totalPrice` covers the whole stay."""
    scope, reservation = await access.load_record(Reservation, reservation_id)
    return ItemList(items=await move_quotes.list_move_quotes(scope, reservation, from_date))


@router.post("/reservations/{id}/move")
async def move_reservation(
    reservation_id: RecordId, body: MoveRequest, access: RequestAccess
) -> ReservationDetail:
    """Put the nights from `fromDate` in another unit. Earlier nights keep their unit."""
    scope, reservation = await access.lock_record(Reservation, reservation_id)
    if body.override_restrictions:
        scope.require_owner()
    await editing.move_reservation(scope, reservation, body)
    return await load_detail(scope, reservation)


@router.post("/reservations/{id}/check-in")
async def check_in_reservation(
    reservation_id: RecordId, body: VersionedRequest, access: RequestAccess
) -> ReservationDetail:
    """Check in, on or after the arrival day. The reservation needs at least one guest."""
    scope, reservation = await access.lock_record(Reservation, reservation_id)
    await transitions.check_in_reservation(scope, reservation, body)
    return await load_detail(scope, reservation)


@router.post("/reservations/{id}/check-out")
async def check_out_reservation(
    reservation_id: RecordId, body: CheckOutRequest, access: RequestAccess
) -> ReservationDetail:
    scope, reservation = await access.lock_record(Reservation, reservation_id)
    await transitions.check_out_reservation(scope, reservation, body)
    return await load_detail(scope, reservation)


@router.post("/reservations/{id}/cancel")
async def cancel_reservation(
    reservation_id: RecordId, body: VersionedRequest, access: RequestAccess
) -> ReservationDetail:
    scope, reservation = await access.lock_record(Reservation, reservation_id)
    await transitions.cancel_reservation(scope, reservation, body)
    return await load_detail(scope, reservation)


@router.post("/reservations/{id}/no-show")
async def mark_no_show(
    reservation_id: RecordId, body: NoShowRequest, access: RequestAccess
) -> ReservationDetail:
    """Mark a no-show, on or after the arrival day. It keeps its nights unless they are released."""
    scope, reservation = await access.lock_record(Reservation, reservation_id)
    await transitions.mark_no_show(scope, reservation, body)
    return await load_detail(scope, reservation)


@router.post("/reservations/{id}/release-nights")
async def release_nights(
    reservation_id: RecordId, body: VersionedRequest, access: RequestAccess
) -> ReservationDetail:
    """Put the nights of a no-show back on sale."""
    scope, reservation = await access.lock_record(Reservation, reservation_id)
    await transitions.release_nights(scope, reservation, body)
    return await load_detail(scope, reservation)
