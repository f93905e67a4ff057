from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import RecordId
from keyrack.guests import service
from keyrack.guests.models import Guest
from keyrack.guests.queries import build_guest_response
from keyrack.guests.schemas import GuestCreate, GuestFields, GuestResponse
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


@router.get("/{id}")
async def get_guest(guest_id: RecordId, access: RequestAccess) -> GuestResponse:
    """Read a guest with the birth date and the full document number."""
    scope, guest = await access.load_record(Guest, guest_id)
    return build_guest_response(scope, guest)


@router.put("/{id}")
async def update_guest(
    guest_id: RecordId, body: GuestFields, access: RequestAccess
) -> GuestResponse:
    scope, guest = await access.lock_record(Guest, guest_id)
    return await service.update_guest(scope, guest, body)


@router.delete("/{id}", status_code=204)
async def remove_guest(guest_id: RecordId, access: RequestAccess) -> None:
    """Remove a guest. A checked-in reservation keeps at least one."""
    scope, guest = await access.lock_record(Guest, guest_id)
    await service.remove_guest(scope, guest)
