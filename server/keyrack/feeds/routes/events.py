from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import PropertyId, RecordId
from keyrack.blocks.models import Block
from keyrack.core.schemas import ItemList
from keyrack.feeds import corrections, double_bookings
from keyrack.feeds.models import FeedEvent
from keyrack.feeds.schemas import DoubleBooking, ExtensionAnswer, UnitAssignment
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.reservations.detail import load_detail
from keyrack.reservations.models import Reservation
from keyrack.reservations.schemas import ReservationDetail, VersionedRequest

router = APIRouter()


@router.get("/double-bookings")
async def list_double_bookings(
    property_id: PropertyId, access: RequestAccess
) -> ItemList[DoubleBooking]:
    """List up to 100 open double bookings by arrival. `GET /availability` has the free units."""
    scope = access.get_member_scope(property_id)
    return ItemList(items=await double_bookings.list_double_bookings(scope))


@router.post("/double-bookings/{id}/assign")
async def assign_double_booking(
    event_id: RecordId, body: UnitAssignment, access: RequestAccess, idempotency: RequestIdempotency
) -> ReservationDetail:
    """Put the booking in a free unit. Restrictions do not apply, because it is already sold."""
    scope, event = await access.lock_record(FeedEvent, event_id)

    async def assign_unit() -> ReservationDetail:
        reservation = await double_bookings.assign_unit(scope, event, body.unit_id)
        return await load_detail(scope, reservation)

    return await idempotency.run_once(body, ReservationDetail, assign_unit)


@router.post("/double-bookings/{id}/dismiss", status_code=204)
async def dismiss_double_booking(event_id: RecordId, access: RequestAccess) -> None:
    """Mark it as settled elsewhere. Its nights stay blocked while the channel lists it."""
    _scope, event = await access.lock_record(FeedEvent, event_id)
    double_bookings.dismiss_double_booking(event)


@router.post("/feed-echoes/{id}/convert-to-booking", status_code=204)
async def convert_echo_to_booking(event_id: RecordId, access: RequestAccess) -> None:
    """Treat an echo as a real booking: a reservation if it fits, else a double booking."""
    scope, event = await access.lock_record(FeedEvent, event_id)
    scope.require_owner()
    await corrections.convert_echo_to_booking(scope, event)


@router.post("/blocks/{id}/convert-to-reservation")
async def convert_block_to_reservation(
    block_id: RecordId, access: RequestAccess
) -> ReservationDetail:
    """Replace a feed's block with a reservation."""
    scope, _block = await access.lock_record(Block, block_id)
    scope.require_owner()
    event = await corrections.load_event(scope, FeedEvent.block_id == block_id)
    return await load_detail(scope, await corrections.convert_to_reservation(scope, event))


@router.post("/reservations/{id}/convert-to-block")
async def convert_reservation_to_block(
    reservation_id: RecordId, body: VersionedRequest, access: RequestAccess
) -> ReservationDetail:
    """Cancel a feed's confirmed reservation without a notification, and block its nights."""
    scope, reservation = await access.lock_record(Reservation, reservation_id)
    scope.require_owner()
    await corrections.convert_to_block(scope, reservation, body)
    return await load_detail(scope, reservation)


@router.post("/reservations/{id}/extension-answer")
async def answer_extension(
    reservation_id: RecordId, body: ExtensionAnswer, access: RequestAccess
) -> ReservationDetail:
    """Keep the nights that a feed added to a stay, or split them off as another reservation."""
    scope, reservation = await access.lock_record(Reservation, reservation_id)
    await corrections.answer_extension(scope, reservation, body)
    return await load_detail(scope, reservation)
