"""What the Dashboard points out about calendar feeds."""

from sqlalchemy import ColumnElement, func, or_, select

from keyrack.access.scope import PropertyScope
from keyrack.feeds.double_bookings import build_open_condition
from keyrack.feeds.models import CalendarFeed, EmptyCalendarQuestion, FeedEvent
from keyrack.feeds.placement import OPEN_STATUSES
from keyrack.reservations.models import Reservation


async def count_double_bookings(scope: PropertyScope) -> int:
    return await scope.session.scalar(select(func.count()).where(build_open_condition(scope))) or 0


async def count_alerted_feeds(scope: PropertyScope) -> int:
    """Count the feeds that have been failing or empty for an hour."""
    has_question = CalendarFeed.empty_question == EmptyCalendarQuestion.OPEN
    query = select(func.count()).where(
        CalendarFeed.property_id == scope.property.id,
        or_(CalendarFeed.failure_alerted, has_question),
    )
    return await scope.session.scalar(query) or 0


def build_extension_condition(scope: PropertyScope) -> ColumnElement[bool]:
    """Match the reservations whose added nights may belong to another guest."""
    return Reservation.status.in_(OPEN_STATUSES) & Reservation.id.in_(
        select(FeedEvent.reservation_id).where(
            FeedEvent.property_id == scope.property.id,
            FeedEvent.previous_departure.is_not(None),
            FeedEvent.departure > scope.get_today(),
        )
    )
