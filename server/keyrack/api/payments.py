from uuid import UUID

from fastapi import APIRouter

from keyrack.api.common.access import CanRecordPayments
from keyrack.api.common.bodies import PaymentFields
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import build_input
from keyrack.billing import payments
from keyrack.billing.payments import PaymentInput
from keyrack.models.payments import Payment
from keyrack.models.reservations import Reservation
from keyrack.reports.reservations.schemas import PaymentResponse

router = APIRouter(prefix="/payments", tags=["payments"], route_class=IdempotentRoute)


class PaymentCreate(PaymentFields):
    reservation_id: UUID


@router.post("", status_code=201, dependencies=[RUN_ONCE])
async def add_payment(body: PaymentCreate, access: CanRecordPayments) -> PaymentResponse:
    """Record a payment or a refund."""
    async with access.change_record(Reservation, body.reservation_id) as (scope, reservation):
        payment = await payments.add_payment(scope, reservation, build_input(PaymentInput, body))
    return PaymentResponse.model_validate(payment)


@router.delete("/{id}", status_code=204, dependencies=[RUN_ONCE])
async def remove_payment(payment_id: RecordId, access: CanRecordPayments) -> None:
    """Remove a payment or a refund that was recorded by mistake."""
    async with access.change_record(Payment, payment_id) as (scope, payment):
        await payments.remove_payment(scope, payment)
