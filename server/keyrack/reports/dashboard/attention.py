"""What needs attention today."""

from datetime import date
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    and_,
    func,
    or_,
    select,
)

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.models.feeds import (
    CalendarFeed,
    EmptyCalendarQuestion,
    EventStatus,
    FeedEvent,
    match_open_double_bookings,
)
from keyrack.models.reservations import ACTIVE_STATUSES, Reservation, ReservationStatus
from keyrack.reports.dashboard.balances import list_balance_items
from keyrack.reports.dashboard.registration import list_registration_items
from keyrack.reports.dashboard.schemas import (
    MAX_ATTENTION_STAY_COUNT,
    AttentionItem,
    AttentionKind,
    DashboardStay,
)
from keyrack.reports.dashboard.stays import load_stays


def select_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()


def build_item(kind: AttentionKind, stays: list[DashboardStay]) -> AttentionItem:
    return AttentionItem(kind=kind, count=len(stays), stays=stays[:MAX_ATTENTION_STAY_COUNT])


async def load_item(
    scope: PropertyScope, kind: AttentionKind, condition: ColumnElement[bool], count: int
) -> AttentionItem:
    """`count` reservations match `condition`. List those that arrived last."""
    if not count:
        return build_item(kind, [])
    latest_first = (Reservation.arrival.desc(), Reservation.id)
    stays = await load_stays(
        scope, scope.get_today(), condition, order_by=latest_first, limit=MAX_ATTENTION_STAY_COUNT
    )
    return AttentionItem(kind=kind, count=count, stays=stays)


def match_alerted_feeds(property_id: UUID) -> ColumnElement[bool]:
    """Match the feeds that have been failing or empty for an hour."""
    is_empty = CalendarFeed.empty_question == EmptyCalendarQuestion.OPEN
    return and_(
        CalendarFeed.property_id == property_id, or_(CalendarFeed.failure_alerted, is_empty)
    )


def match_extended_reservations(property_id: UUID, today: date) -> ColumnElement[bool]:
    """Match the reservations to which a feed has added nights that may be another guest's."""
    extended_ids = select(FeedEvent.reservation_id).where(
        FeedEvent.property_id == property_id,
        FeedEvent.previous_departure.is_not(None),
        FeedEvent.departure > today,
    )
    return and_(Reservation.status.in_(ACTIVE_STATUSES), Reservation.id.in_(extended_ids))


def match_rescheduled_reservations(property_id: UUID, today: date) -> ColumnElement[bool]:
    """Match the reservations that a settled date change has left on nights outside its dates."""
    rescheduled_ids = (
        select(FeedEvent.reservation_id)
        .join(Reservation)
        .where(
            FeedEvent.property_id == property_id,
            FeedEvent.status == EventStatus.DISMISSED,
            Reservation.departure > today,
            (Reservation.arrival < FeedEvent.arrival)
            | (Reservation.departure > FeedEvent.departure),
        )
    )
    return and_(
        Reservation.status == ReservationStatus.CONFIRMED, Reservation.id.in_(rescheduled_ids)
    )


async def load_counted_items(scope: PropertyScope) -> list[AttentionItem]:
    property_id, today = scope.property.id, scope.get_today()
    is_in_property = Reservation.property_id == property_id
    is_extended = match_extended_reservations(property_id, today)
    is_rescheduled = match_rescheduled_reservations(property_id, today)
    is_overdue = and_(
        Reservation.status == ReservationStatus.CONFIRMED, Reservation.arrival < today
    )
    result = await scope.session.execute(
        select(
            select_count(match_open_double_bookings(property_id, today)),
            select_count(match_alerted_feeds(property_id)),
            select_count(is_in_property, is_extended),
            select_count(is_in_property, is_rescheduled),
            select_count(is_in_property, is_overdue),
        )
    )
    double_booking_count, feed_count, extended_count, rescheduled_count, overdue_count = (
        result.one()
    )
    can_fix_feeds = scope.has_permission(Permission.MANAGE_CHANNELS)
    return [
        AttentionItem(kind=AttentionKind.DOUBLE_BOOKING, count=double_booking_count),
        AttentionItem(kind=AttentionKind.FEED_PROBLEM, count=feed_count if can_fix_feeds else 0),
        await load_item(scope, AttentionKind.EXTENDED_STAY, is_extended, extended_count),
        await load_item(scope, AttentionKind.RESCHEDULED_STAY, is_rescheduled, rescheduled_count),
        await load_item(scope, AttentionKind.OVERDUE_ARRIVAL, is_overdue, overdue_count),
    ]


def find_overdue_departures(stays: list[DashboardStay], today: date) -> AttentionItem:
    overdue_stays = [stay for stay in stays if stay.departure < today]
    return build_item(AttentionKind.OVERDUE_DEPARTURE, overdue_stays)


async def list_attention_items(
    scope: PropertyScope, stays: list[DashboardStay]
) -> list[AttentionItem]:
    """`stays` are today's arrivals and departures and all checked-in stays."""
    items = [
        *await load_counted_items(scope),
        find_overdue_departures(stays, scope.get_today()),
        *await list_balance_items(scope),
        *await list_registration_items(scope, stays),
    ]
    items.sort(key=lambda item: list(AttentionKind).index(item.kind))
    return [item for item in items if item.count > 0]
