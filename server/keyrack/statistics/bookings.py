"""Figures that count whole reservations, not nights."""

from collections import Counter
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Date, Integer, cast, func, select

from keyrack.access.scope import PropertyScope
from keyrack.occupancy.service import calculate_percentage
from keyrack.reservations.models import SOLD_STATUSES, Reservation, ReservationStatus
from keyrack.statistics.periods import Period
from keyrack.statistics.queries import RESERVATION_IN_PERIOD, TIME_ZONE, build_parameters
from keyrack.statistics.schemas import BookingFigures

CREATED_DATE = cast(func.timezone(TIME_ZONE, Reservation.created_at), Date)
LEAD_TIME_DAYS = func.greatest(Reservation.arrival - CREATED_DATE, 0)
HAS_BOOKING_DATE = ~Reservation.booking_date_unknown
GROUP_COLUMNS = (Reservation.status, Reservation.channel_id, Reservation.guest_country)

GROUPS_QUERY = (
    select(
        *GROUP_COLUMNS,
        func.count(),
        func.sum(cast(Reservation.departure - Reservation.arrival, Integer)),
        func.coalesce(func.sum(LEAD_TIME_DAYS).filter(HAS_BOOKING_DATE), 0),
        func.count().filter(HAS_BOOKING_DATE),
    )
    .where(RESERVATION_IN_PERIOD, ~Reservation.converted_to_block)
    .group_by(*GROUP_COLUMNS)
    # A Counter ranks equal counts in insertion order.
    .order_by(Reservation.guest_country)
)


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
    rows = await scope.session.execute(GROUPS_QUERY, build_parameters(scope, period))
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
