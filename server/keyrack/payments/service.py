"""Recording payments and refunds. Callers hold the property's lock."""

from keyrack.access.scope import PropertyScope
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.core.money import validate_amount
from keyrack.history.models import HistoryAction
from keyrack.history.service import record_history
from keyrack.payments.balance import calculate_paid_amount, list_payments
from keyrack.payments.models import Payment, PaymentKind
from keyrack.payments.schemas import PaymentFields, PaymentResponse
from keyrack.reservations.models import Reservation

# Enough for a weekly payment throughout the longest stay.
MAX_PAYMENTS_PER_RESERVATION = 100


class PaymentListFullError(ApiError):
    code = "payment_list_full"


class PaymentRefundedError(ApiError):
    code = "payment_refunded"


async def add_payment(
    scope: PropertyScope, reservation: Reservation, request: PaymentFields
) -> PaymentResponse:
    payment = Payment(
        property_id=scope.property.id,
        reservation_id=reservation.id,
        kind=request.kind,
        amount=validate_amount(request.amount, reservation.currency, field="amount"),
        date=request.date,
        method=request.method,
        created_at=scope.get_current_time(),
    )
    await check_new_payment(scope, reservation, payment)
    scope.session.add(payment)
    await record_payment_change(scope, reservation, payment, HistoryAction.PAYMENT_ADDED)
    return PaymentResponse.model_validate(payment)


async def check_new_payment(
    scope: PropertyScope, reservation: Reservation, payment: Payment
) -> None:
    if payment.date > scope.get_today():
        raise InvalidFieldError(
            "date", "payment_date_in_future", f"date ({payment.date}) is after today."
        )
    payments = await list_payments(scope.session, reservation.id)
    if len(payments) >= MAX_PAYMENTS_PER_RESERVATION:
        raise PaymentListFullError(
            f"A reservation has at most {MAX_PAYMENTS_PER_RESERVATION} payments and refunds."
        )
    paid_amount = calculate_paid_amount(payments, reservation.currency)
    if payment.kind is PaymentKind.REFUND and payment.amount > paid_amount:
        raise InvalidFieldError(
            "amount",
            "refund_exceeds_paid",
            f"The refund ({payment.amount}) exceeds the paid amount ({paid_amount}).",
        )


async def remove_payment(scope: PropertyScope, payment: Payment) -> None:
    reservation = await scope.session.get_one(Reservation, payment.reservation_id)
    payments = await list_payments(scope.session, reservation.id)
    if payment.signed_amount > calculate_paid_amount(payments, reservation.currency):
        raise PaymentRefundedError(
            f"Without this payment ({payment.amount}), the refunds would exceed the payments."
        )
    await scope.session.delete(payment)
    await record_payment_change(scope, reservation, payment, HistoryAction.PAYMENT_REMOVED)


async def record_payment_change(
    scope: PropertyScope, reservation: Reservation, payment: Payment, action: HistoryAction
) -> None:
    details = {"kind": payment.kind, "amount": str(payment.amount), "method": payment.method}
    await record_history(scope, reservation, action, details=details)
