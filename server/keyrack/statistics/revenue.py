"""Revenue and commission, summed from the sold nights."""

from collections import Counter
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, or_, select

from keyrack.access.scope import PropertyScope
from keyrack.channels.models import Channel
from keyrack.core.money import round_amount
from keyrack.reservations.models import Night, Reservation
from keyrack.statistics.periods import Period
from keyrack.statistics.queries import (
    FIRST_DATE,
    LAST_DATE,
    NIGHT_COMMISSION,
    PROPERTY_ID,
    RESERVATION_IN_PERIOD,
    SOLD_NIGHT_IN_PERIOD,
    build_parameters,
)
from keyrack.statistics.schemas import ChannelReservations, UnitRevenue
from keyrack.units.models import Unit

TOTAL_QUERY = select(func.sum(Night.amount)).where(SOLD_NIGHT_IN_PERIOD)

UNIT_TOTALS = (
    select(
        Night.unit_id,
        func.sum(Night.amount).label("revenue"),
        func.count().label("nights"),
        func.count(Night.reservation_id.distinct()).label("stays"),
    )
    .where(SOLD_NIGHT_IN_PERIOD)
    .group_by(Night.unit_id)
    .subquery()
)
IS_IN_SERVICE = Unit.service_dates.overlaps(func.daterange(FIRST_DATE, LAST_DATE, "[]"))
UNIT_QUERY = (
    select(Unit.id, Unit.name, *UNIT_TOTALS.c["revenue", "nights", "stays"])
    .outerjoin(UNIT_TOTALS, UNIT_TOTALS.c.unit_id == Unit.id)
    .where(Unit.property_id == PROPERTY_ID, or_(IS_IN_SERVICE, UNIT_TOTALS.c.nights > 0))
    .order_by(UNIT_TOTALS.c.revenue.desc().nulls_last(), Unit.sort_index)
)

CHANNEL_TOTALS = (
    select(
        Reservation.channel_id,
        func.sum(Night.amount).label("revenue"),
        func.sum(Night.amount).filter(Reservation.price_estimated).label("estimate"),
        func.sum(NIGHT_COMMISSION).label("commission"),
    )
    .join_from(Night, Reservation)
    .where(SOLD_NIGHT_IN_PERIOD, RESERVATION_IN_PERIOD)
    .group_by(Reservation.channel_id)
    .subquery()
)
CHANNEL_QUERY = select(
    Channel.id, Channel.name, *CHANNEL_TOTALS.c["revenue", "estimate", "commission"]
).join(CHANNEL_TOTALS, CHANNEL_TOTALS.c.channel_id == Channel.id)


async def sum_revenue(scope: PropertyScope, period: Period) -> Decimal:
    revenue = await scope.session.scalar(TOTAL_QUERY, build_parameters(scope, period))
    return round_amount(revenue or 0, scope.property.currency)


async def list_unit_revenue(scope: PropertyScope, period: Period) -> list[UnitRevenue]:
    """List every unit that was in service during `period`, even if it earned nothing."""
    rows = await scope.session.execute(UNIT_QUERY, build_parameters(scope, period))
    no_revenue = round_amount(0, scope.property.currency)
    return [
        UnitRevenue(
            unit_id=unit_id,
            unit_name=unit_name,
            revenue=revenue or no_revenue,
            sold_nights=sold_nights or 0,
            reservation_count=reservation_count or 0,
        )
        for unit_id, unit_name, revenue, sold_nights, reservation_count in rows
    ]


async def list_channel_revenue(
    scope: PropertyScope, period: Period, reservation_counts: Counter[UUID]
) -> list[ChannelReservations]:
    """List the channels that sold a night, ordered by their `reservation_counts`."""
    rows = await scope.session.execute(CHANNEL_QUERY, build_parameters(scope, period))
    channels = [
        ChannelReservations(
            channel_id=channel_id,
            channel_name=channel_name,
            reservation_count=reservation_counts[channel_id],
            revenue=revenue,
            estimated_revenue=round_amount(estimate or 0, scope.property.currency),
            commission=commission,
            net_revenue=revenue - commission,
        )
        for channel_id, channel_name, revenue, estimate, commission in rows
    ]
    return sorted(channels, key=lambda channel: (-channel.reservation_count, channel.channel_name))
