from fastapi import APIRouter

from keyrack.api.common.access import CanEditReservations
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.reservations import VersionedRequest, change_reservation
from keyrack.guest_site.booking import orders
from keyrack.reports.reservations.detail import load_detail
from keyrack.reports.reservations.schemas import ReservationDetail

router = APIRouter(
    prefix="/reservations/{id}",
    tags=["booking page"],
    dependencies=[RUN_ONCE],
    route_class=IdempotentRoute,
)


@router.post("/accept")
async def accept_booking_request(
    reservation_id: RecordId, body: VersionedRequest, access: CanEditReservations
) -> ReservationDetail:
    """Confirm every unit of a request from the booking page. Its guest is mailed."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await orders.accept_request(scope, reservation)
    return await load_detail(scope, reservation)


@router.post("/decline")
async def decline_booking_request(
    reservation_id: RecordId, body: VersionedRequest, access: CanEditReservations
) -> ReservationDetail:
    """Cancel every unit of a request from the booking page. Its guest is mailed."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await orders.decline_request(scope, reservation)
    return await load_detail(scope, reservation)
