"""Figures that come from whole reservations: their counts, channels and countries."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from sqlalchemy import Row, Select, and_, func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.money import calculate_percentage, sum_amounts
from keyrack.core.prepared_queries import execute_prepared
from keyrack.models.channels import CHANNEL_KIND, Channel
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.reports.statistics.figures import calculate_average_rate
from keyrack.reports.statistics.filters import Stays
from keyrack.reports.statistics.queries import (
    HAS_STARTED,
    IS_ON_THE_BOOKS,
    IS_SOLD,
    LEAD_TIME,
    PROPERTY_ID,
    STAY_LENGTH,
)
from keyrack.reports.statistics.schemas import (
    BookingFigures,
    ChannelReservations,
    CountryReservations,
)

# A row with `is_sold`, `is_cancelled` and COUNT_COLUMNS.
type BookingGroup = Row[*tuple[Any, ...]]

IS_CANCELLED = and_(
    Reservation.status == ReservationStatus.CANCELLED, HAS_STARTED, ~IS_ON_THE_BOOKS
)
COUNT_COLUMNS = (
    func.count().label("booking_count"),
    func.sum(STAY_LENGTH).label("stay_length_sum"),
    func.coalesce(func.sum(LEAD_TIME), 0).label("lead_time_sum"),
    func.count(Reservation.booked_on).label("dated_count"),
)
CHANNEL_QUERY = select(Channel.id, Channel.name, CHANNEL_KIND).where(
    Channel.property_id == PROPERTY_ID
)


def select_booking_groups(stays: Stays) -> Select[*tuple[Any, ...]]:
    """Select the current BookingGroups, with what the channel and country lists need."""
    keys = (
        Reservation.channel_id,
        Reservation.guest_country,
        Reservation.price_estimated,
        IS_SOLD.label("is_sold"),
        (Reservation.status == ReservationStatus.CANCELLED).label("is_cancelled"),
    )
    return stays.query.add_columns(
        *keys,
        *COUNT_COLUMNS,
        func.sum(stays.night_count).label("night_count"),
        func.sum(stays.revenue).label("revenue"),
        func.sum(stays.commission).label("commission"),
    ).group_by(*keys)


def filter_sold(groups: Sequence[BookingGroup]) -> list[BookingGroup]:
    return [group for group in groups if group.is_sold]


def calculate_average(total: int, count: int) -> float | None:
    if count == 0:
        return None
    return float((Decimal(total) / count).quantize(Decimal("0.1"), ROUND_HALF_UP))


def calculate_booking_figures(groups: Sequence[BookingGroup]) -> BookingFigures:
    sold_groups = filter_sold(groups)
    sold_count = sum(group.booking_count for group in sold_groups)
    cancelled_count = sum(group.booking_count for group in groups if group.is_cancelled)
    return BookingFigures(
        reservation_count=sold_count,
        cancelled_count=cancelled_count,
        cancellation_pct=calculate_percentage(
            cancelled_count, sum(group.booking_count for group in groups)
        ),
        average_stay_nights=calculate_average(
            sum(group.stay_length_sum for group in sold_groups), sold_count
        ),
        average_lead_time_days=calculate_average(
            sum(group.lead_time_sum for group in sold_groups),
            sum(group.dated_count for group in sold_groups),
        ),
    )


async def list_channel_figures(
    scope: PropertyScope, groups: Sequence[BookingGroup]
) -> list[ChannelReservations]:
    """List the channels with a sold or a cancelled reservation, by their sold count."""
    currency = scope.property.currency
    groups_by_channel_id = defaultdict(list)
    for group in groups:
        groups_by_channel_id[group.channel_id].append(group)
    channels = []
    rows = await execute_prepared(scope.session, CHANNEL_QUERY, {"property_id": scope.property.id})
    for channel_id, name, kind in rows:
        figures = calculate_booking_figures(groups_by_channel_id[channel_id])
        if not figures.reservation_count and not figures.cancelled_count:
            continue
        sold_groups = filter_sold(groups_by_channel_id[channel_id])
        sold_nights = int(sum(group.night_count for group in sold_groups))
        revenue = sum_amounts((group.revenue for group in sold_groups), currency)
        commission = sum_amounts((group.commission for group in sold_groups), currency)
        estimates = (group.revenue for group in sold_groups if group.price_estimated)
        channels.append(
            ChannelReservations(
                **dict(figures),
                channel_id=channel_id,
                channel_name=name,
                channel_kind=kind,
                sold_nights=sold_nights,
                revenue=revenue,
                estimated_revenue=sum_amounts(estimates, currency),
                commission=commission,
                net_revenue=revenue - commission,
                net_adr=calculate_average_rate(revenue - commission, sold_nights, currency),
            )
        )
    return sorted(channels, key=lambda channel: (-channel.reservation_count, channel.channel_name))


def list_country_counts(groups: Sequence[BookingGroup]) -> list[CountryReservations]:
    counts: Counter[str | None] = Counter()
    for group in filter_sold(groups):
        counts[group.guest_country] += group.booking_count
    ranking = sorted(counts.items(), key=lambda item: (-item[1], item[0] is None, item[0]))
    return [
        CountryReservations(country_code=country_code, reservation_count=count)
        for country_code, count in ranking
    ]
