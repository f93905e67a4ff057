"""Recording payments and refunds. Callers hold the property's lock."""

from keyrack.access.scope import PropertyScope
from keyrack.core.errors import InvalidFieldError
from keyrack.core.money import validate_amount
from keyrack.history.models import HistoryAction
from keyrack.history.service import record_history
from keyrack.payments.balance import calculate_paid_amount, list_payments
from keyrack.payments.models import Payment, PaymentKind
from keyrack.payments.schemas import PaymentCreate, PaymentResponse
from keyrack.reservations.models import Reservation


async def add_payment(
    scope: PropertyScope, reservation: Reservation, request: PaymentCreate
) -> PaymentResponse:
    payment = Payment(
        **request.model_dump(exclude={"amount"}),
        amount=validate_amount(request.amount, reservation.currency, field="amount"),
        property_id=scope.property.id,
        created_at=scope.get_current_time(),
    )
    if payment.kind is PaymentKind.REFUND:
        payments = await list_payments(scope.session, reservation.id)
        paid_amount = calculate_paid_amount(payments, reservation.currency)
        if payment.amount > paid_amount:
            raise InvalidFieldError(
                "amount",
                "refund_exceeds_paid",
                f"The refund ({payment.amount}) exceeds the paid amount ({paid_amount}).",
            )
    scope.session.add(payment)
    await record_payment_change(scope, reservation, payment, HistoryAction.PAYMENT_ADDED)
    return PaymentResponse.model_validate(payment)


async def record_payment_change(
    scope: PropertyScope, reservation: Reservation, payment: Payment, action: HistoryAction
) -> None:
    details = {"kind": payment.kind, "amount": str(payment.amount), "method": payment.method}
    await record_history(scope, reservation, action, details=details)
