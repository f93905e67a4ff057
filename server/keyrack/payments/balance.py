"""What has been paid on a reservation, and what is still due."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.money import round_amount
from keyrack.history.models import HistoryAction, HistoryEntry
from keyrack.payments.models import Payment
from keyrack.reservations.models import SOLD_STATUSES, Reservation, ReservationStatus
from keyrack.tourist_tax.schemas import TaxAmounts

PAYMENTS_QUERY = select(Payment).order_by(Payment.date, Payment.created_at, Payment.id)


async def list_payments(session: AsyncSession, reservation_id: UUID) -> Sequence[Payment]:
    payments = await session.scalars(PAYMENTS_QUERY.where(Payment.reservation_id == reservation_id))
    return payments.all()


async def find_imported_past_stay_ids(
    session: AsyncSession, reservations: Sequence[Reservation]
) -> set[UUID]:
    """Only an import gives the status checked_out without a check-out in the history."""
    ids = {item.id for item in reservations if item.status is ReservationStatus.CHECKED_OUT}
    if not ids:
        return ids
    ids_with_check_out = await session.scalars(
        select(HistoryEntry.reservation_id).where(
            HistoryEntry.reservation_id.in_(ids), HistoryEntry.action == HistoryAction.CHECKED_OUT
        )
    )
    return ids - set(ids_with_check_out)


def calculate_paid_amount(payments: Sequence[Payment], currency: str) -> Decimal:
    return round_amount(sum(payment.signed_amount for payment in payments), currency)


def calculate_balance(
    reservation: Reservation, tax: TaxAmounts | None, paid_amount: Decimal
) -> Decimal:
    """Nothing is due on a cancelled or no-show reservation, so its payments are a credit."""
    total = reservation.total_price + (tax.amount if tax else 0)
    amount_due = total if reservation.status in SOLD_STATUSES else Decimal(0)
    return amount_due - paid_amount
