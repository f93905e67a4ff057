from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.payments import service
from keyrack.payments.schemas import PaymentCreate, PaymentResponse
from keyrack.reservations.models import Reservation

router = APIRouter(prefix="/payments", tags=["payments"])


@router.post("", status_code=201)
async def add_payment(
    body: PaymentCreate, access: RequestAccess, idempotency: RequestIdempotency
) -> PaymentResponse:
    """Record a payment or a refund."""
    scope, reservation = await access.lock_record(Reservation, body.reservation_id)
    return await idempotency.run_once(
        body, PaymentResponse, lambda: service.add_payment(scope, reservation, body)
    )
