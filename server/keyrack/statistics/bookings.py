"""Figures that count whole reservations, not nights."""

from collections import Counter
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Date, cast, func, select

from keyrack.access.scope import PropertyScope
from keyrack.occupancy.service import calculate_percentage
from keyrack.reservations.models import SOLD_STATUSES, Reservation, ReservationStatus
from keyrack.statistics.periods import Period
from keyrack.statistics.queries import (
    RESERVATION_IN_PERIOD,
    TIME_ZONE,
    build_parameters,
)
from keyrack.statistics.schemas import BookingFigures

IS_SOLD = Reservation.status.in_(SOLD_STATUSES)
IS_CANCELLED = Reservation.status == ReservationStatus.CANCELLED
CREATED_DATE = cast(func.timezone(TIME_ZONE, Reservation.created_at), Date)
LEAD_TIME_DAYS = func.greatest(Reservation.arrival - CREATED_DATE, 0)

TOTALS_QUERY = select(
    func.count().label("total_count"),
    func.count().filter(IS_SOLD).label("sold_count"),
    func.count().filter(IS_CANCELLED).label("cancelled_count"),
    func.sum(Reservation.departure - Reservation.arrival).filter(IS_SOLD).label("nights"),
    func.sum(LEAD_TIME_DAYS).filter(IS_SOLD).label("lead_time_days"),
).where(RESERVATION_IN_PERIOD, ~Reservation.converted_to_block)

COUNTS_QUERY = (
    select(Reservation.channel_id, Reservation.guest_country, func.count())
    .where(RESERVATION_IN_PERIOD, IS_SOLD)
    .group_by(Reservation.channel_id, Reservation.guest_country)
    # A Counter ranks equal counts in insertion order.
    .order_by(Reservation.guest_country)
)


class ReservationCounts(NamedTuple):
    by_channel: Counter[UUID]
    by_country: Counter[str | None]


def calculate_average(total: int | None, count: int) -> float | None:
    """`total` is an SQL sum, which is None when `count` is 0."""
    if total is None:
        return None
    return float((Decimal(total) / count).quantize(Decimal("0.1"), ROUND_HALF_UP))


async def load_booking_figures(scope: PropertyScope, period: Period) -> BookingFigures:
    result = await scope.session.execute(TOTALS_QUERY, build_parameters(scope, period))
    totals = result.one()
    return BookingFigures(
        reservation_count=totals.sold_count,
        cancelled_count=totals.cancelled_count,
        cancellation_pct=calculate_percentage(totals.cancelled_count, totals.total_count),
        average_stay_nights=calculate_average(totals.nights, totals.sold_count),
        average_lead_time_days=calculate_average(totals.lead_time_days, totals.sold_count),
    )


async def count_sold_reservations(scope: PropertyScope, period: Period) -> ReservationCounts:
    rows = await scope.session.execute(COUNTS_QUERY, build_parameters(scope, period))
    counts = ReservationCounts(by_channel=Counter(), by_country=Counter())
    for channel_id, country_code, reservation_count in rows:
        counts.by_channel[channel_id] += reservation_count
        counts.by_country[country_code] += reservation_count
    return counts
