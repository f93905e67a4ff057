"""Revenue and commission from the sold nights, and payments by their date."""

from collections import Counter
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, or_, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import Period
from keyrack.core.money import round_amount
from keyrack.models.channels import Channel
from keyrack.models.payments import Payment
from keyrack.models.reservations import Night, Reservation
from keyrack.models.units import Unit
from keyrack.reports.statistics.queries import (
    build_night_commission,
    match_payments,
    match_reservations,
    match_sold_nights,
)
from keyrack.reports.statistics.schemas import ChannelReservations, MethodPayments, UnitRevenue


async def sum_revenue(scope: PropertyScope, period: Period) -> Decimal:
    revenue = await scope.session.scalar(
        select(func.sum(Night.amount)).where(match_sold_nights(scope.property, period))
    )
    return round_amount(revenue or 0, scope.property.currency)


async def list_unit_revenue(scope: PropertyScope, period: Period) -> list[UnitRevenue]:
    """List every unit that was in service during `period`, even if it earned nothing."""
    totals = (
        select(
            Night.unit_id,
            func.sum(Night.amount).label("revenue"),
            func.count().label("night_count"),
            func.count(Night.reservation_id.distinct()).label("reservation_count"),
        )
        .where(match_sold_nights(scope.property, period))
        .group_by(Night.unit_id)
        .subquery()
    )
    is_in_service = Unit.service_dates.overlaps(
        func.daterange(period.first_date, period.last_date, "[]")
    )
    rows = await scope.session.execute(
        select(Unit.id, Unit.name, *totals.c["revenue", "night_count", "reservation_count"])
        .outerjoin(totals, totals.c.unit_id == Unit.id)
        .where(Unit.property_id == scope.property.id, or_(is_in_service, totals.c.night_count > 0))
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
            func.sum(Night.amount).filter(Reservation.price_estimated).label("estimate"),
            func.sum(build_night_commission(scope.property.currency)).label("commission"),
        )
        .join_from(Night, Reservation)
        .where(
            match_sold_nights(scope.property, period), match_reservations(scope.property, period)
        )
        .group_by(Reservation.channel_id)
        .subquery()
    )
    rows = await scope.session.execute(
        select(Channel.id, Channel.name, *totals.c["revenue", "estimate", "commission"]).join(
            totals, totals.c.channel_id == Channel.id
        )
    )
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


async def list_method_payments(scope: PropertyScope, period: Period) -> list[MethodPayments]:
    net_amount = func.sum(Payment.signed_amount)
    rows = await scope.session.execute(
        select(Payment.method, net_amount)
        .where(match_payments(scope.property, period))
        .group_by(Payment.method)
        .order_by(net_amount.desc(), Payment.method)
    )
    return [MethodPayments(method=method, amount=amount) for method, amount in rows]
