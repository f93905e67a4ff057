"""What has been paid on a reservation, and what is still due."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.money import round_amount
from keyrack.payments.models import Payment
from keyrack.reservations.models import SOLD_STATUSES, Reservation
from keyrack.tourist_tax.schemas import TaxAmounts

PAYMENTS_QUERY = select(Payment).order_by(Payment.date, Payment.created_at, Payment.id)


async def list_payments(session: AsyncSession, reservation_id: UUID) -> Sequence[Payment]:
    payments = await session.scalars(PAYMENTS_QUERY.where(Payment.reservation_id == reservation_id))
    return payments.all()


def calculate_paid_amount(payments: Sequence[Payment], currency: str) -> Decimal:
    return round_amount(sum(payment.signed_amount for payment in payments), currency)


def calculate_balance(
    reservation: Reservation, tax: TaxAmounts | None, paid_amount: Decimal
) -> Decimal:
    """Nothing is due on a cancelled or no-show reservation, so its payments are a credit."""
    total = reservation.total_price + (tax.amount if tax else 0)
    amount_due = total if reservation.status in SOLD_STATUSES else Decimal(0)
    return amount_due - paid_amount
