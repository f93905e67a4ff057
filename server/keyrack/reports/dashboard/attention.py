"""What needs attention today."""

from datetime import date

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
from keyrack.reports.dashboard.stays import DAY, PROPERTY_ID, STAYS_QUERY, load_stays, run_query

# The feed has been failing or empty for an hour.
IS_ALERTED_FEED = or_(
    CalendarFeed.failure_alerted, CalendarFeed.empty_question == EmptyCalendarQuestion.OPEN
)
LINKED_IDS_QUERY = select(FeedEvent.reservation_id).where(FeedEvent.property_id == PROPERTY_ID)
# A feed has added nights that may be another guest's.
IS_EXTENDED = and_(
    Reservation.status.in_(ACTIVE_STATUSES),
    Reservation.id.in_(
        LINKED_IDS_QUERY.where(FeedEvent.previous_departure.is_not(None), FeedEvent.departure > DAY)
    ),
)
# A settled date change has left the reservation on nights outside its event's dates.
IS_RESCHEDULED = and_(
    Reservation.status == ReservationStatus.CONFIRMED,
    Reservation.id.in_(
        LINKED_IDS_QUERY.join(Reservation).where(
            FeedEvent.status == EventStatus.DISMISSED,
            Reservation.departure > DAY,
            or_(
                Reservation.arrival < FeedEvent.arrival, Reservation.departure > FeedEvent.departure
            ),
        )
    ),
)
# The members have been reminded.
IS_ENDING_OPTION = and_(
    Reservation.status == ReservationStatus.TENTATIVE, Reservation.hold_reminder_at.is_(None)
)
IS_OVERDUE = and_(Reservation.status == ReservationStatus.CONFIRMED, Reservation.arrival < DAY)


def select_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()


CONDITIONS_BY_KIND = {
    AttentionKind.EXTENDED_STAY: IS_EXTENDED,
    AttentionKind.RESCHEDULED_STAY: IS_RESCHEDULED,
    AttentionKind.OVERDUE_ARRIVAL: IS_OVERDUE,
    AttentionKind.ENDING_OPTION: IS_ENDING_OPTION,
}
COUNTS_QUERY = select(
    select_count(match_open_double_bookings(PROPERTY_ID, DAY)),
    select_count(CalendarFeed.property_id == PROPERTY_ID, IS_ALERTED_FEED),
    *(
        select_count(Reservation.property_id == PROPERTY_ID, condition)
        for condition in CONDITIONS_BY_KIND.values()
    ),
)


def build_item(kind: AttentionKind, stays: list[DashboardStay]) -> AttentionItem:
    return AttentionItem(kind=kind, count=len(stays), stays=stays[:MAX_ATTENTION_STAY_COUNT])


async def load_item(
    scope: PropertyScope, kind: AttentionKind, condition: ColumnElement[bool], count: int
) -> AttentionItem:
    """`count` reservations match `condition`. List those that arrived last."""
    if not count:
        return build_item(kind, [])
    query = STAYS_QUERY.where(condition).order_by(Reservation.arrival.desc(), Reservation.id)
    stays = await load_stays(scope, scope.get_today(), query.limit(MAX_ATTENTION_STAY_COUNT))
    return AttentionItem(kind=kind, count=count, stays=stays)


async def load_counted_items(scope: PropertyScope) -> list[AttentionItem]:
    result = await run_query(scope, scope.get_today(), COUNTS_QUERY)
    double_booking_count, feed_count, *stay_counts = result.one()
    can_fix_feeds = scope.has_permission(Permission.MANAGE_CHANNELS)
    items = [
        AttentionItem(kind=AttentionKind.DOUBLE_BOOKING, count=double_booking_count),
        AttentionItem(kind=AttentionKind.FEED_PROBLEM, count=feed_count if can_fix_feeds else 0),
    ]
    for (kind, condition), count in zip(CONDITIONS_BY_KIND.items(), stay_counts, strict=True):
        items.append(await load_item(scope, kind, condition, count))
    return items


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
