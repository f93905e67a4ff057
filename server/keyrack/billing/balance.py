"""What has been paid on a reservation, and what is still due."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.tourist_tax.schemas import TaxAmounts
from keyrack.billing.tourist_tax.totals import load_reservation_taxes
from keyrack.core.database import match_any
from keyrack.core.money import round_amount
from keyrack.models.payments import Payment
from keyrack.models.reservations import SOLD_STATUSES, Reservation

PAYMENTS_QUERY = select(Payment).order_by(Payment.date, Payment.created_at, Payment.id)


async def list_payments(session: AsyncSession, reservation_id: UUID) -> Sequence[Payment]:
    payments = await session.scalars(PAYMENTS_QUERY.where(Payment.reservation_id == reservation_id))
    return payments.all()


def calculate_paid_amount(payments: Sequence[Payment], currency: str) -> Decimal:
    return round_amount(sum(payment.signed_amount for payment in payments), currency)


def calculate_balance(
    reservation: Reservation, tax: TaxAmounts | None, paid_amount: Decimal
) -> Decimal:
    """Return `total_price` + `tax` - `paid_amount`. Outside SOLD_STATUSES, nothing is due."""
    total = reservation.total_price + (tax.amount if tax else 0)
    amount_due = total if reservation.status in SOLD_STATUSES else Decimal(0)
    return amount_due - paid_amount


async def load_balances(scope: PropertyScope, reservation_ids: list[UUID]) -> dict[UUID, Decimal]:
    if not reservation_ids:
        return {}
    taxes = await load_reservation_taxes(scope, reservation_ids)
    paid_amount = select(func.coalesce(func.sum(Payment.signed_amount), 0)).where(
        Payment.reservation_id == Reservation.id
    )
    rows = await scope.session.execute(
        select(Reservation, paid_amount.scalar_subquery())
        .options(load_only(Reservation.status, Reservation.total_price))
        .where(match_any(Reservation.id, reservation_ids))
    )
    return {
        reservation.id: calculate_balance(reservation, taxes.get(reservation.id), amount)
        for reservation, amount in rows
    }
