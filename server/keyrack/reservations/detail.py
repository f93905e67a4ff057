"""One reservation with everything that its screen shows."""

from datetime import date
from decimal import Decimal
from itertools import groupby
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY
from keyrack.guests.queries import list_guest_summaries
from keyrack.payments.balance import calculate_balance, calculate_paid_amount, list_payments
from keyrack.payments.schemas import PaymentResponse
from keyrack.reservations.actions import find_early_departure, list_allowed_actions
from keyrack.reservations.models import Night, Reservation
from keyrack.reservations.nights import sum_amounts_before
from keyrack.reservations.schemas import EarlyCheckOut, ReservationDetail, StaySegment
from keyrack.reservations.summaries import load_summary
from keyrack.units.models import Unit


async def load_detail(scope: PropertyScope, reservation: Reservation) -> ReservationDetail:
    summary = await load_summary(scope.session, reservation.id)
    payments = await list_payments(scope.session, reservation.id)
    paid_amount = calculate_paid_amount(payments, reservation.currency)
    balance = calculate_balance(reservation, paid_amount)
    today = scope.get_today()
    return ReservationDetail(
        **dict(summary),
        segments=await list_segments(scope.session, reservation.id),
        guests=await list_guest_summaries(scope, reservation.id),
        payments=[PaymentResponse.model_validate(payment) for payment in payments],
        paid_amount=paid_amount,
        balance=balance,
        allowed_actions=list_allowed_actions(reservation, today),
        early_check_out=plan_early_check_out(reservation, balance, today),
    )


def plan_early_check_out(
    reservation: Reservation, balance: Decimal, today: date
) -> EarlyCheckOut | None:
    departure = find_early_departure(reservation, today)
    if departure is None:
        return None
    reduced_price = sum_amounts_before(reservation, departure)
    reduction = reservation.total_price - reduced_price
    return EarlyCheckOut(
        departure=departure, reduced_price=reduced_price, reduced_balance=balance - reduction
    )


async def list_segments(session: AsyncSession, reservation_id: UUID) -> list[StaySegment]:
    rows = await session.execute(
        select(Night.date, Unit.id, Unit.name)
        .join_from(Night, Unit)
        .where(Night.reservation_id == reservation_id)
        .order_by(Night.date)
    )
    segments = []
    for (unit_id, unit_name), unit_rows in groupby(rows, key=lambda row: (row.id, row.name)):
        nights = [row.date for row in unit_rows]
        segments.append(
            StaySegment(
                unit_id=unit_id,
                unit_name=unit_name,
                arrival=nights[0],
                departure=nights[-1] + ONE_DAY,
            )
        )
    return segments
