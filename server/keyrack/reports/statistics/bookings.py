"""Figures that come from whole reservations: their counts, channels and countries."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from sqlalchemy import Row, Select, and_, func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.money import calculate_percentage, sum_amounts
from keyrack.models.channels import CHANNEL_KIND, Channel
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.reports.statistics.figures import calculate_average_rate
from keyrack.reports.statistics.filters import Stays
from keyrack.reports.statistics.queries import (
    HAS_STARTED,
    IS_ON_THE_BOOKS,
    LEAD_TIME,
    PROPERTY_ID,
    STAY_LENGTH,
)
from keyrack.reports.statistics.schemas import (
    BookingFigures,
    ChannelReservations,
    CountryReservations,
)

# A row with COUNT_COLUMNS.
type BookingGroup = Row[*tuple[Any, ...]]

IS_CANCELLED = and_(
    Reservation.status == ReservationStatus.CANCELLED, HAS_STARTED, ~IS_ON_THE_BOOKS
)
COUNT_COLUMNS = (
    func.count().filter(HAS_STARTED).label("booking_count"),
    func.count().filter(IS_ON_THE_BOOKS).label("sold_count"),
    func.count().filter(IS_CANCELLED).label("cancelled_count"),
    func.coalesce(func.sum(STAY_LENGTH).filter(IS_ON_THE_BOOKS), 0).label("stay_length_sum"),
    func.coalesce(func.sum(LEAD_TIME).filter(IS_ON_THE_BOOKS), 0).label("lead_time_sum"),
    func.count(Reservation.booked_on).filter(IS_ON_THE_BOOKS).label("dated_count"),
)
CHANNEL_QUERY = select(Channel.id, Channel.name, CHANNEL_KIND).where(
    Channel.property_id == PROPERTY_ID
)


def select_booking_groups(stays: Stays) -> Select[*tuple[Any, ...]]:
    """Select BookingGroups with the columns that the channel and country lists need."""
    keys = (Reservation.channel_id, Reservation.guest_country, Reservation.price_estimated)
    sums = {
        "night_count": stays.night_count,
        "revenue": stays.revenue,
        "commission": stays.commission,
    }
    return stays.query.add_columns(
        *keys,
        *COUNT_COLUMNS,
        *(
            func.coalesce(func.sum(column).filter(IS_ON_THE_BOOKS), 0).label(name)
            for name, column in sums.items()
        ),
    ).group_by(*keys)


def calculate_average(total: int, count: int) -> float | None:
    if count == 0:
        return None
    return float((Decimal(total) / count).quantize(Decimal("0.1"), ROUND_HALF_UP))


def calculate_booking_figures(groups: Sequence[BookingGroup]) -> BookingFigures:
    sold_count = sum(group.sold_count for group in groups)
    cancelled_count = sum(group.cancelled_count for group in groups)
    return BookingFigures(
        reservation_count=sold_count,
        cancelled_count=cancelled_count,
        cancellation_pct=calculate_percentage(
            cancelled_count, sum(group.booking_count for group in groups)
        ),
        average_stay_nights=calculate_average(
            sum(group.stay_length_sum for group in groups), sold_count
        ),
        average_lead_time_days=calculate_average(
            sum(group.lead_time_sum for group in groups), sum(group.dated_count for group in groups)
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
    rows = await scope.session.execute(CHANNEL_QUERY, {"property_id": scope.property.id})
    for channel_id, name, kind in rows:
        own_groups = groups_by_channel_id[channel_id]
        figures = calculate_booking_figures(own_groups)
        if not figures.reservation_count and not figures.cancelled_count:
            continue
        sold_nights = int(sum(group.night_count for group in own_groups))
        revenue = sum_amounts((group.revenue for group in own_groups), currency)
        commission = sum_amounts((group.commission for group in own_groups), currency)
        estimates = (group.revenue for group in own_groups if group.price_estimated)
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
    for group in groups:
        counts[group.guest_country] += group.sold_count
    ranking = sorted(counts.items(), key=lambda item: (-item[1], item[0] is None, item[0]))
    return [
        CountryReservations(country_code=country_code, reservation_count=count)
        for country_code, count in ranking
        if count
    ]
