"""One reservation with everything that its screen shows."""

from itertools import groupby
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY
from keyrack.guests.queries import list_guest_summaries
from keyrack.payments.balance import calculate_balance, calculate_paid_amount, list_payments
from keyrack.payments.schemas import PaymentResponse
from keyrack.reservations.actions import list_allowed_actions, plan_early_check_out
from keyrack.reservations.models import Night, Reservation
from keyrack.reservations.schemas import ReservationDetail, StaySegment
from keyrack.reservations.summaries import load_summary
from keyrack.units.models import Unit


async def load_detail(scope: PropertyScope, reservation: Reservation) -> ReservationDetail:
    summary = await load_summary(scope.session, reservation.id)
    payments = await list_payments(scope.session, reservation.id)
    paid_amount = calculate_paid_amount(payments, reservation.currency)
    today = scope.get_today()
    return ReservationDetail(
        **dict(summary),
        segments=await list_segments(scope.session, reservation.id),
        guests=await list_guest_summaries(scope, reservation.id),
        payments=[PaymentResponse.model_validate(payment) for payment in payments],
        paid_amount=paid_amount,
        balance=calculate_balance(reservation, paid_amount),
        allowed_actions=list_allowed_actions(reservation, today),
        early_check_out=plan_early_check_out(reservation, today),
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
