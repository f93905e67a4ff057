from uuid import UUID

from fastapi import APIRouter

from keyrack.api.common.access import (
    CanEditReservations,
    CanManageChannels,
    CanViewReservations,
)
from keyrack.api.common.dependencies import PropertyId, RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.reservations import DESCRIBE_OVERLAP, VersionedRequest, change_reservation
from keyrack.api.common.workloads import COMPUTATION
from keyrack.core.schemas import ItemList, Schema
from keyrack.integrations.icalendar import corrections
from keyrack.integrations.icalendar.sync import double_bookings
from keyrack.models.blocks import Block
from keyrack.models.feeds import CalendarFeed, FeedEvent
from keyrack.reports.double_bookings import DoubleBooking, list_open_double_bookings
from keyrack.reports.quotes.alternatives import Alternative, StayRequest, list_alternatives
from keyrack.reports.reservations.detail import load_detail
from keyrack.reports.reservations.schemas import ReservationDetail

router = APIRouter(
    tags=["calendar feeds"], dependencies=[DESCRIBE_OVERLAP], route_class=IdempotentRoute
)


class UnitAssignment(Schema):
    unit_id: UUID


class ExtensionAnswer(VersionedRequest):
    same_guest: bool


@router.get("/double-bookings")
async def list_double_bookings(
    property_id: PropertyId, access: CanViewReservations
) -> ItemList[DoubleBooking]:
    """List up to 100 open double bookings by arrival. `GET /availability` has the free units."""
    return ItemList(items=await list_open_double_bookings(access.get_scope(property_id)))


@router.get("/double-bookings/{id}/alternatives", dependencies=[COMPUTATION])
async def list_double_booking_alternatives(
    event_id: RecordId, access: CanEditReservations
) -> ItemList[Alternative]:
    """List the reassignment, if any, that frees the booking's unit. See `POST /reassignments`."""
    scope, event = await access.load_record(FeedEvent, event_id)
    feed = await scope.session.get_one(CalendarFeed, event.feed_id)
    request = StayRequest(event.arrival, event.departure, adults=1, children=0)
    return ItemList(
        items=await list_alternatives(scope, request, unit_id=feed.unit_id, double_booking=event)
    )


@router.post("/double-bookings/{id}/assign", dependencies=[RUN_ONCE])
async def assign_double_booking(
    event_id: RecordId, body: UnitAssignment, access: CanEditReservations
) -> ReservationDetail:
    """Put the booking in a free unit. Restrictions do not apply, because it is already sold."""
    async with access.change_record(FeedEvent, event_id) as (scope, event):
        reservation = await double_bookings.assign_unit(scope, event, body.unit_id)
    return await load_detail(scope, reservation)


@router.post("/double-bookings/{id}/dismiss", status_code=204, dependencies=[RUN_ONCE])
async def dismiss_double_booking(event_id: RecordId, access: CanEditReservations) -> None:
    """Mark it as settled elsewhere. Its nights stay blocked while the channel lists it."""
    async with access.change_record(FeedEvent, event_id) as (scope, event):
        double_bookings.dismiss_double_booking(scope, event)


@router.post("/feed-echoes/{id}/convert-to-booking", status_code=204, dependencies=[RUN_ONCE])
async def convert_echo_to_booking(event_id: RecordId, access: CanManageChannels) -> None:
    """Treat an echo as a real booking: a reservation if it fits, else a double booking."""
    async with access.change_record(FeedEvent, event_id) as (scope, event):
        await corrections.convert_echo_to_booking(scope, event)


@router.post("/blocks/{id}/convert-to-reservation", dependencies=[RUN_ONCE])
async def convert_block_to_reservation(
    block_id: RecordId, access: CanManageChannels
) -> ReservationDetail:
    """Replace a feed's block with a reservation."""
    async with access.change_record(Block, block_id) as (scope, block):
        reservation = await corrections.convert_to_reservation(scope, block)
    return await load_detail(scope, reservation)


@router.post("/reservations/{id}/convert-to-block", dependencies=[RUN_ONCE])
async def convert_reservation_to_block(
    reservation_id: RecordId, body: VersionedRequest, access: CanManageChannels
) -> ReservationDetail:
    """Cancel a feed's confirmed reservation without a notification, and block its nights."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await corrections.convert_to_block(scope, reservation)
    return await load_detail(scope, reservation)


@router.post("/reservations/{id}/extension-answer", dependencies=[RUN_ONCE])
async def answer_extension(
    reservation_id: RecordId, body: ExtensionAnswer, access: CanEditReservations
) -> ReservationDetail:
    """Say whether the nights that a feed added to a stay, or restored, are the same guest's."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await corrections.answer_extension(scope, reservation, is_same_guest=body.same_guest)
    return await load_detail(scope, reservation)
