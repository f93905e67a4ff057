"""Revenue and commission, summed from the sold nights."""

from collections import Counter
from decimal import Decimal
from uuid import UUID

from babel.numbers import get_currency_precision
from sqlalchemy import ColumnElement, cast, func, or_, select
from sqlalchemy.dialects.postgresql import DATERANGE, Range

from keyrack.access.scope import PropertyScope
from keyrack.channels.models import Channel
from keyrack.core.money import round_amount
from keyrack.reservations.models import Night, Reservation
from keyrack.statistics.periods import Period, match_reservations, match_sold_nights
from keyrack.statistics.schemas import ChannelReservations, UnitRevenue
from keyrack.units.models import Unit

ONE_PERCENT = Decimal("0.01")


def build_night_commission(currency: str) -> ColumnElement[Decimal]:
    """Commission is rounded per night, so that adjacent periods add up."""
    commission = Night.amount * Reservation.commission_pct * ONE_PERCENT
    return func.round(commission, get_currency_precision(currency))


async def sum_revenue(scope: PropertyScope, period: Period) -> Decimal:
    revenue = await scope.session.scalar(
        select(func.sum(Night.amount)).where(match_sold_nights(scope, period))
    )
    return round_amount(revenue or 0, scope.property.currency)


async def list_unit_revenue(scope: PropertyScope, period: Period) -> list[UnitRevenue]:
    """List every unit that was in service during `period`, even if it earned nothing."""
    stays = (
        select(Night.unit_id, func.sum(Night.amount).label("revenue"), func.count().label("nights"))
        .where(match_sold_nights(scope, period))
        .group_by(Night.unit_id, Night.reservation_id)
        .subquery()
    )
    totals = (
        select(
            stays.c.unit_id,
            func.sum(stays.c.revenue).label("revenue"),
            func.sum(stays.c.nights).label("sold_nights"),
            func.count().label("reservation_count"),
        )
        .group_by(stays.c.unit_id)
        .subquery()
    )
    dates = cast(Range(period.first_date, period.last_date, bounds="[]"), DATERANGE)
    rows = await scope.session.execute(
        select(
            Unit.id, Unit.name, totals.c.revenue, totals.c.sold_nights, totals.c.reservation_count
        )
        .outerjoin(totals, totals.c.unit_id == Unit.id)
        .where(
            Unit.property_id == scope.property.id,
            or_(Unit.service_dates.overlaps(dates), totals.c.sold_nights > 0),
        )
        .order_by(totals.c.revenue.desc().nulls_last(), Unit.sort_index)
    )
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
    totals = (
        select(
            Reservation.channel_id,
            func.sum(Night.amount).label("revenue"),
            func.sum(build_night_commission(scope.property.currency)).label("commission"),
        )
        .join_from(Night, Reservation)
        .where(match_sold_nights(scope, period), match_reservations(scope, period))
        .group_by(Reservation.channel_id)
        .subquery()
    )
    rows = await scope.session.execute(
        select(Channel.id, Channel.name, totals.c.revenue, totals.c.commission).join(
            totals, totals.c.channel_id == Channel.id
        )
    )
    channels = [
        ChannelReservations(
            channel_id=channel_id,
            channel_name=channel_name,
            reservation_count=reservation_counts[channel_id],
            revenue=revenue,
            commission=commission,
            net_revenue=revenue - commission,
        )
        for channel_id, channel_name, revenue, commission in rows
    ]
    return sorted(channels, key=lambda channel: (-channel.reservation_count, channel.channel_name))
