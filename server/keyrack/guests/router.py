from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.guests import service
from keyrack.guests.schemas import GuestCreate, GuestResponse
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.reservations.models import Reservation

router = APIRouter(prefix="/guests", tags=["guests"])


@router.post("", status_code=201)
async def add_guest(
    body: GuestCreate, access: RequestAccess, idempotency: RequestIdempotency
) -> GuestResponse:
    scope, reservation = await access.lock_record(Reservation, body.reservation_id)
    return await idempotency.run_once(
        body, GuestResponse, lambda: service.add_guest(scope, reservation, body)
    )
