"""Recording, correcting and voiding payments and refunds."""

from dataclasses import dataclass, replace
from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import bindparam, func, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.billing.balance import load_balance, mark_voided
from keyrack.billing.events import BillChanged
from keyrack.core.errors import ApiError, InvalidFieldError, NotFoundError
from keyrack.core.money import validate_amount
from keyrack.core.prepared_queries import execute_prepared
from keyrack.models.history import HistoryAction
from keyrack.models.payments import Payment, PaymentKind, PaymentMethod
from keyrack.models.reservations import Reservation

# Enough for a weekly payment throughout the longest stay.
MAX_PAYMENTS_PER_RESERVATION = 100
# Includes voided payments, which every detail response lists.
MAX_PAYMENT_ROWS_PER_RESERVATION = 300
COUNTS_QUERY = select(func.count(), func.count(Payment.voided_at)).where(
    Payment.reservation_id == bindparam("reservation_id")
)


class PaymentListFullError(ApiError):
    code = "payment_list_full"


class PaymentRefundedError(ApiError):
    code = "payment_refunded"


class OverpaymentError(ApiError):
    code = "overpayment"


@dataclass(frozen=True)
class PaymentInput:
    kind: PaymentKind
    amount: Decimal
    date: date
    method: PaymentMethod
    note: str = ""


async def add_payment(
    scope: LockedScope,
    reservation: Reservation,
    values: PaymentInput,
    *,
    allow_overpayment: bool = True,
    created_at: datetime | None = None,
) -> Payment:
    previous_balance = None if allow_overpayment else await load_balance(scope, reservation)
    payment = await insert_payment(scope, reservation, values, created_at)
    if reservation.paid_amount < 0:
        raise InvalidFieldError(
            "amount",
            "refund_exceeds_paid",
            f"The refund ({payment.amount}) exceeds the paid amount by {-reservation.paid_amount}.",
        )
    await check_overpayment(scope, reservation, previous_balance)
    return payment


async def void_payment(scope: LockedScope, payment: Payment, reason: str = "") -> None:
    reservation = await scope.session.get_one(Reservation, payment.reservation_id)
    await reverse_payment(scope, reservation, payment, reason)
    check_refunds_are_covered(reservation)


async def correct_payment(
    scope: LockedScope,
    payment: Payment,
    values: PaymentInput,
    reason: str,
    *,
    allow_overpayment: bool,
) -> Payment:
    """Void `payment` and record its replacement, which keeps the user who took the money."""
    reservation = await scope.session.get_one(Reservation, payment.reservation_id)
    previous_balance = None if allow_overpayment else await load_balance(scope, reservation)
    await reverse_payment(scope, reservation, payment, reason)
    replacement = await insert_payment(scope, reservation, values)
    replacement.created_by = payment.created_by
    check_refunds_are_covered(reservation)
    await check_overpayment(scope, reservation, previous_balance)
    return replacement


async def insert_payment(
    scope: LockedScope,
    reservation: Reservation,
    values: PaymentInput,
    created_at: datetime | None = None,
) -> Payment:
    amount = validate_amount(values.amount, reservation.currency, field="amount")
    if values.date > scope.get_today():
        raise InvalidFieldError(
            "date", "payment_date_in_future", f"date ({values.date}) is after today."
        )
    await check_payment_count(scope, reservation)
    payment = Payment(
        **vars(replace(values, amount=amount)),
        property_id=scope.property.id,
        reservation_id=reservation.id,
        created_at=created_at or scope.get_current_time(),
        created_by=scope.actor.user_id,
    )
    scope.session.add(payment)
    await scope.session.flush()
    add_paid_amount(reservation, payment.signed_amount, payment.method)
    await scope.publish_event(
        BillChanged(reservation, HistoryAction.PAYMENT_ADDED, describe_payment(payment))
    )
    return payment


async def reverse_payment(
    scope: LockedScope, reservation: Reservation, payment: Payment, reason: str
) -> None:
    if payment.voided_at:
        raise NotFoundError(f"Payment {payment.id} was voided at {payment.voided_at}.")
    mark_voided(scope, payment, reason)
    add_paid_amount(reservation, -payment.signed_amount, payment.method)
    await scope.publish_event(
        BillChanged(reservation, HistoryAction.PAYMENT_REMOVED, describe_payment(payment))
    )


def add_paid_amount(reservation: Reservation, amount: Decimal, method: PaymentMethod) -> None:
    reservation.paid_amount += amount
    if method is PaymentMethod.CHANNEL:
        reservation.channel_paid_amount += amount


def describe_payment(payment: Payment) -> dict[str, str]:
    details = {"kind": payment.kind, "amount": str(payment.amount), "method": payment.method}
    return details | {"reason": payment.void_reason} if payment.void_reason else details


async def check_payment_count(scope: PropertyScope, reservation: Reservation) -> None:
    result = await execute_prepared(scope.session, COUNTS_QUERY, {"reservation_id": reservation.id})
    row_count, voided_count = result.one()
    is_list_full = row_count - voided_count >= MAX_PAYMENTS_PER_RESERVATION
    if is_list_full or row_count >= MAX_PAYMENT_ROWS_PER_RESERVATION:
        raise PaymentListFullError(
            f"A reservation has at most {MAX_PAYMENTS_PER_RESERVATION} payments and refunds, and "
            f"{MAX_PAYMENT_ROWS_PER_RESERVATION} with the voided ones."
        )


def check_refunds_are_covered(reservation: Reservation) -> None:
    if reservation.paid_amount < 0:
        raise PaymentRefundedError(
            f"The refunds would exceed the payments by {-reservation.paid_amount}."
        )


async def check_overpayment(
    scope: PropertyScope, reservation: Reservation, previous_balance: Decimal | None
) -> None:
    """Raise if the balance has fallen below both 0 and `previous_balance`. None checks nothing."""
    if previous_balance is None:
        return
    balance = await load_balance(scope, reservation)
    if balance < min(previous_balance, Decimal(0)):
        raise OverpaymentError(
            f"The balance would fall from {previous_balance} to {balance}, which needs "
            "allowOverpayment.",
            balance=previous_balance,
            overpaid_amount=-balance,
        )
