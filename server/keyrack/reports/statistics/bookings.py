"""Figures that count whole reservations, not nights."""

from collections import Counter
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Date, Integer, cast, func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import Period
from keyrack.core.money import calculate_percentage
from keyrack.models.reservations import SOLD_STATUSES, Reservation, ReservationStatus
from keyrack.reports.statistics.queries import match_bookings
from keyrack.reports.statistics.schemas import BookingFigures


class ReservationGroup(NamedTuple):
    """The totals of the reservations with one status, channel and country."""

    status: ReservationStatus
    channel_id: UUID
    country_code: str | None
    reservation_count: int
    night_count: int
    lead_time_days: int
    booking_date_count: int


class ReservationCounts(NamedTuple):
    by_channel: Counter[UUID]
    by_country: Counter[str | None]


async def list_reservation_groups(scope: PropertyScope, period: Period) -> list[ReservationGroup]:
    booking_date = cast(func.timezone(scope.property.time_zone, Reservation.created_at), Date)
    lead_time_days = func.greatest(Reservation.arrival - booking_date, 0)
    has_booking_date = ~Reservation.booking_date_unknown
    group_columns = (Reservation.status, Reservation.channel_id, Reservation.guest_country)
    rows = await scope.session.execute(
        select(
            *group_columns,
            func.count(),
            func.sum(cast(Reservation.departure - Reservation.arrival, Integer)),
            func.coalesce(func.sum(lead_time_days).filter(has_booking_date), 0),
            func.count().filter(has_booking_date),
        )
        .where(match_bookings(scope.property, period))
        .group_by(*group_columns)
        # A Counter ranks equal counts in insertion order.
        .order_by(Reservation.guest_country)
    )
    return [ReservationGroup(*row) for row in rows]


def calculate_average(total: int, count: int) -> float | None:
    if count == 0:
        return None
    return float((Decimal(total) / count).quantize(Decimal("0.1"), ROUND_HALF_UP))


def calculate_booking_figures(groups: list[ReservationGroup]) -> BookingFigures:
    sold_groups = [group for group in groups if group.status in SOLD_STATUSES]
    cancelled_groups = [group for group in groups if group.status is ReservationStatus.CANCELLED]
    total_count = sum(group.reservation_count for group in groups)
    sold_count = sum(group.reservation_count for group in sold_groups)
    cancelled_count = sum(group.reservation_count for group in cancelled_groups)
    night_count = sum(group.night_count for group in sold_groups)
    lead_time_days = sum(group.lead_time_days for group in sold_groups)
    booking_date_count = sum(group.booking_date_count for group in sold_groups)
    return BookingFigures(
        reservation_count=sold_count,
        cancelled_count=cancelled_count,
        cancellation_pct=calculate_percentage(cancelled_count, total_count),
        average_stay_nights=calculate_average(night_count, sold_count),
        average_lead_time_days=calculate_average(lead_time_days, booking_date_count),
    )


def count_sold_reservations(groups: list[ReservationGroup]) -> ReservationCounts:
    counts = ReservationCounts(by_channel=Counter(), by_country=Counter())
    for group in groups:
        if group.status in SOLD_STATUSES:
            counts.by_channel[group.channel_id] += group.reservation_count
            counts.by_country[group.country_code] += group.reservation_count
    return counts
