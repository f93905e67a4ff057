from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.api.common.access import CanRecordPayments
from keyrack.api.common.bodies import PaymentFields, VoidRequest
from keyrack.api.common.dependencies import PropertyId, RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import build_input
from keyrack.billing import payments
from keyrack.billing.payments import PaymentInput
from keyrack.core.fields import CalendarDate, ShortNote
from keyrack.models.payments import Payment
from keyrack.models.reservations import Reservation
from keyrack.reports.bills.records import PaymentResponse, load_payments
from keyrack.reports.bills.takings import Takings, load_takings

router = APIRouter(prefix="/payments", tags=["payments"], route_class=IdempotentRoute)


class ConfirmedPayment(PaymentFields):
    allow_overpayment: bool = Field(
        default=True, description="False refuses more than the balance with `overpayment`."
    )


class PaymentCreate(ConfirmedPayment):
    reservation_id: UUID


class PaymentCorrection(ConfirmedPayment):
    reason: ShortNote = ""


@router.get("/takings")
async def get_takings(
    property_id: PropertyId, access: CanRecordPayments, date: CalendarDate | None = None
) -> Takings:
    """List and sum the payments of `date`, or of today."""
    scope = access.get_scope(property_id)
    return await load_takings(scope, date or scope.get_today())


@router.post("", status_code=201, dependencies=[RUN_ONCE])
async def add_payment(body: PaymentCreate, access: CanRecordPayments) -> PaymentResponse:
    """Record a payment or a refund."""
    async with access.change_record(Reservation, body.reservation_id) as (scope, reservation):
        values = build_input(PaymentInput, body)
        payment = await payments.add_payment(
            scope, reservation, values, allow_overpayment=body.allow_overpayment
        )
    return await load_response(scope, payment)


@router.post("/{id}/correct", status_code=201, dependencies=[RUN_ONCE])
async def correct_payment(
    payment_id: RecordId, body: PaymentCorrection, access: CanRecordPayments
) -> PaymentResponse:
    """Void a payment or a refund, and return the one that replaces it."""
    async with access.change_record(Payment, payment_id) as (scope, payment):
        values = build_input(PaymentInput, body, payment)
        replacement = await payments.correct_payment(
            scope, payment, values, body.reason, allow_overpayment=body.allow_overpayment
        )
    return await load_response(scope, replacement)


@router.post("/{id}/void", dependencies=[RUN_ONCE])
async def void_payment(
    payment_id: RecordId, body: VoidRequest, access: CanRecordPayments
) -> PaymentResponse:
    """Move a payment or a refund to `voidedPayments`. One that is already voided is not found."""
    async with access.change_record(Payment, payment_id) as (scope, payment):
        await payments.void_payment(scope, payment, body.reason)
    return await load_response(scope, payment)


@router.delete("/{id}", status_code=204, dependencies=[RUN_ONCE])
async def remove_payment(payment_id: RecordId, access: CanRecordPayments) -> None:
    """Undo a payment or a refund that was recorded by mistake: void it without a reason."""
    async with access.change_record(Payment, payment_id) as (scope, payment):
        await payments.void_payment(scope, payment)


async def load_response(scope: PropertyScope, payment: Payment) -> PaymentResponse:
    [response] = await load_payments(scope.session, Payment.id == payment.id)
    return response
