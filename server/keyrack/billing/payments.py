"""Recording payments and refunds."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.billing.balance import calculate_paid_amount, list_payments
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.core.money import validate_amount
from keyrack.models.history import HistoryAction
from keyrack.models.payments import Payment, PaymentKind, PaymentMethod
from keyrack.models.reservations import Reservation

# Enough for a weekly payment throughout the longest stay.
MAX_PAYMENTS_PER_RESERVATION = 100


class PaymentListFullError(ApiError):
    code = "payment_list_full"


class PaymentRefundedError(ApiError):
    code = "payment_refunded"


@dataclass(frozen=True)
class PaymentInput:
    kind: PaymentKind
    amount: Decimal
    date: date
    method: PaymentMethod


@dataclass(frozen=True)
class PaymentChanged:
    """Event: `payment` was added to `reservation` or removed from it."""

    reservation: Reservation
    payment: Payment
    action: HistoryAction


async def add_payment(
    scope: LockedScope, reservation: Reservation, values: PaymentInput
) -> Payment:
    payment = Payment(
        property_id=scope.property.id,
        reservation_id=reservation.id,
        kind=values.kind,
        amount=validate_amount(values.amount, reservation.currency, field="amount"),
        date=values.date,
        method=values.method,
        created_at=scope.get_current_time(),
    )
    await check_new_payment(scope, reservation, payment)
    scope.session.add(payment)
    await scope.session.flush()
    await scope.publish_event(PaymentChanged(reservation, payment, HistoryAction.PAYMENT_ADDED))
    return payment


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


async def remove_payment(scope: LockedScope, payment: Payment) -> None:
    reservation = await scope.session.get_one(Reservation, payment.reservation_id)
    payments = await list_payments(scope.session, reservation.id)
    if payment.signed_amount > calculate_paid_amount(payments, reservation.currency):
        raise PaymentRefundedError(
            f"Without this payment ({payment.amount}), the refunds would exceed the payments."
        )
    await scope.session.delete(payment)
    await scope.publish_event(PaymentChanged(reservation, payment, HistoryAction.PAYMENT_REMOVED))
