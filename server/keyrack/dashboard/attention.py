"""What needs attention today."""

from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    ScalarSelect,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
    select,
)
from sqlalchemy.orm import Bundle

from keyrack.access.scope import PropertyScope
from keyrack.dashboard.schemas import (
    MAX_ATTENTION_STAY_COUNT,
    AttentionItem,
    AttentionKind,
    DashboardStay,
)
from keyrack.dashboard.stays import PICKED_DATE, STAY_QUERY, load_stays
from keyrack.feeds.attention import IS_ALERTED_FEED, IS_DOUBLE_BOOKING, IS_EXTENDED_STAY
from keyrack.payments.balance import calculate_balance
from keyrack.payments.models import Payment
from keyrack.registration.attention import list_registration_items
from keyrack.reservations.models import Reservation, ReservationStatus
from keyrack.tourist_tax.reservations import load_reservation_taxes

IS_IN_PROPERTY = Reservation.property_id == bindparam("property_id")
IS_OVERDUE_ARRIVAL = and_(
    Reservation.status == ReservationStatus.CONFIRMED, Reservation.arrival < PICKED_DATE
)

# The bundle has the attributes of a reservation that calculate_balance reads.
PAID_AMOUNTS_QUERY: Select[Any, Decimal] = (
    select(
        Bundle("reservation", Reservation.id, Reservation.status, Reservation.total_price),
        func.coalesce(func.sum(Payment.signed_amount), 0),
    )
    .outerjoin_from(Reservation, Payment)
    .where(Reservation.id == any_(bindparam("reservation_ids", type_=ARRAY(Uuid))))
    .group_by(Reservation.id)
)


def select_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()


COUNTS_QUERY = select(
    select_count(IS_DOUBLE_BOOKING),
    select_count(IS_ALERTED_FEED),
    select_count(IS_IN_PROPERTY, IS_EXTENDED_STAY),
    select_count(IS_IN_PROPERTY, IS_OVERDUE_ARRIVAL),
)


def build_item(kind: AttentionKind, stays: list[DashboardStay]) -> AttentionItem:
    return AttentionItem(kind=kind, count=len(stays), stays=stays[:MAX_ATTENTION_STAY_COUNT])


async def load_item(
    scope: PropertyScope, kind: AttentionKind, condition: ColumnElement[bool], count: int
) -> AttentionItem:
    """`count` reservations match `condition`. List those that arrived last."""
    if not count:
        return build_item(kind, [])
    query = (
        STAY_QUERY.where(condition)
        .order_by(Reservation.arrival.desc(), Reservation.id)
        .limit(MAX_ATTENTION_STAY_COUNT)
    )
    stays = await load_stays(scope, query, scope.get_today())
    return AttentionItem(kind=kind, count=count, stays=stays)


async def load_counted_items(scope: PropertyScope) -> list[AttentionItem]:
    parameters = {"property_id": scope.property.id, "picked_date": scope.get_today()}
    result = await scope.session.execute(COUNTS_QUERY, parameters)
    double_booking_count, feed_count, extended_count, overdue_count = result.one()
    return [
        AttentionItem(kind=AttentionKind.DOUBLE_BOOKING, count=double_booking_count),
        AttentionItem(kind=AttentionKind.FEED_PROBLEM, count=feed_count if scope.is_owner() else 0),
        await load_item(scope, AttentionKind.EXTENDED_STAY, IS_EXTENDED_STAY, extended_count),
        await load_item(scope, AttentionKind.OVERDUE_ARRIVAL, IS_OVERDUE_ARRIVAL, overdue_count),
    ]


def find_overdue_departures(stays: list[DashboardStay], today: date) -> AttentionItem:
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


async def list_attention_items(
    scope: PropertyScope, stays: list[DashboardStay]
) -> list[AttentionItem]:
    """`stays` are today's arrivals and departures and all checked-in stays."""
    items = [
        *await load_counted_items(scope),
        find_overdue_departures(stays, scope.get_today()),
        await load_due_balances(scope, stays),
        *await list_registration_items(scope, stays),
    ]
    items.sort(key=lambda item: list(AttentionKind).index(item.kind))
    return [item for item in items if item.count > 0]
