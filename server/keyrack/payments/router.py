from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import RecordId
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.payments import service
from keyrack.payments.models import Payment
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


@router.delete("/{id}", status_code=204)
async def remove_payment(payment_id: RecordId, access: RequestAccess) -> None:
    """Remove a payment or a refund that was recorded by mistake."""
    scope, payment = await access.lock_record(Payment, payment_id)
    await service.remove_payment(scope, payment)
