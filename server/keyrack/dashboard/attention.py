"""What needs attention today."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, and_, any_, bindparam, func, select
from sqlalchemy.orm import load_only

from keyrack.access.scope import PropertyScope
from keyrack.dashboard.schemas import (
    MAX_ATTENTION_STAY_COUNT,
    AttentionItem,
    AttentionKind,
    DashboardStay,
)
from keyrack.dashboard.stays import STAY_QUERY, load_stays
from keyrack.feeds.attention import (
    build_extension_condition,
    count_alerted_feeds,
    count_double_bookings,
)
from keyrack.payments.balance import calculate_balance
from keyrack.payments.models import Payment
from keyrack.registration.attention import list_registration_items
from keyrack.reservations.models import Reservation, ReservationStatus
from keyrack.tourist_tax.reservations import load_reservation_taxes

# Loads only the attributes that calculate_balance reads.
PAID_AMOUNTS_QUERY = (
    select(Reservation, func.coalesce(func.sum(Payment.signed_amount), 0))
    .options(load_only(Reservation.status, Reservation.total_price, raiseload=True))
    .outerjoin(Payment)
    .where(Reservation.id == any_(bindparam("reservation_ids", type_=ARRAY(Uuid))))
    .group_by(Reservation.id)
)


def build_item(kind: AttentionKind, stays: list[DashboardStay]) -> AttentionItem:
    return AttentionItem(kind=kind, count=len(stays), stays=stays[:MAX_ATTENTION_STAY_COUNT])


async def load_item(
    scope: PropertyScope, kind: AttentionKind, condition: ColumnElement[bool]
) -> AttentionItem:
    """Count the reservations that match `condition`, and list those that arrived last."""
    count = await scope.session.scalar(
        select(func.count()).where(Reservation.property_id == scope.property.id, condition)
    )
    if not count:
        return build_item(kind, [])
    query = (
        STAY_QUERY.where(condition)
        .order_by(Reservation.arrival.desc(), Reservation.id)
        .limit(MAX_ATTENTION_STAY_COUNT)
    )
    stays = await load_stays(scope, query, scope.get_today())
    return AttentionItem(kind=kind, count=count, stays=stays)


async def load_overdue_arrivals(scope: PropertyScope, _stays: list[DashboardStay]) -> AttentionItem:
    is_overdue = and_(
        Reservation.status == ReservationStatus.CONFIRMED, Reservation.arrival < scope.get_today()
    )
    return await load_item(scope, AttentionKind.OVERDUE_ARRIVAL, is_overdue)


async def load_overdue_departures(
    scope: PropertyScope, stays: list[DashboardStay]
) -> AttentionItem:
    today = scope.get_today()
    overdue_stays = [stay for stay in stays if stay.departure < today]
    return build_item(AttentionKind.OVERDUE_DEPARTURE, overdue_stays)


async def load_due_balances(scope: PropertyScope, stays: list[DashboardStay]) -> AttentionItem:
    """A balance is due on the departure day, and after it while the stay is checked in."""
    today = scope.get_today()
    departing_stays = [stay for stay in stays if stay.departure <= today]
    balances = await load_balances(scope, [stay.id for stay in departing_stays])
    unpaid_stays = [stay for stay in departing_stays if balances[stay.id] > 0]
    item = build_item(AttentionKind.BALANCE_DUE, unpaid_stays)
    item.balances = {stay.id: balances[stay.id] for stay in item.stays}
    return item


async def load_balances(scope: PropertyScope, reservation_ids: list[UUID]) -> dict[UUID, Decimal]:
    taxes = await load_reservation_taxes(scope, reservation_ids)
    rows = await scope.session.execute(PAID_AMOUNTS_QUERY, {"reservation_ids": reservation_ids})
    return {
        reservation.id: calculate_balance(reservation, taxes.get(reservation.id), paid_amount)
        for reservation, paid_amount in rows
    }


async def load_double_bookings(scope: PropertyScope, _stays: list[DashboardStay]) -> AttentionItem:
    count = await count_double_bookings(scope)
    return AttentionItem(kind=AttentionKind.DOUBLE_BOOKING, count=count)


async def load_feed_problems(scope: PropertyScope, _stays: list[DashboardStay]) -> AttentionItem:
    count = await count_alerted_feeds(scope) if scope.is_owner() else 0
    return AttentionItem(kind=AttentionKind.FEED_PROBLEM, count=count)


async def load_extended_stays(scope: PropertyScope, _stays: list[DashboardStay]) -> AttentionItem:
    return await load_item(scope, AttentionKind.EXTENDED_STAY, build_extension_condition(scope))


ITEM_LOADERS = [
    load_double_bookings,
    load_feed_problems,
    load_extended_stays,
    load_overdue_arrivals,
    load_overdue_departures,
    load_due_balances,
]


async def list_attention_items(
    scope: PropertyScope, stays: list[DashboardStay]
) -> list[AttentionItem]:
    """`stays` are today's arrivals and departures and all checked-in stays."""
    items = [await item_loader(scope, stays) for item_loader in ITEM_LOADERS]
    items += await list_registration_items(scope, stays)
    items.sort(key=lambda item: list(AttentionKind).index(item.kind))
    return [item for item in items if item.count > 0]
