"""What the Dashboard points out about calendar feeds."""

from sqlalchemy import bindparam, or_, select

from keyrack.dashboard.stays import PICKED_DATE
from keyrack.feeds.double_bookings import build_open_condition
from keyrack.feeds.models import CalendarFeed, EmptyCalendarQuestion, FeedEvent
from keyrack.feeds.placement import OPEN_STATUSES
from keyrack.reservations.models import Reservation

IS_DOUBLE_BOOKING = build_open_condition(bindparam("property_id"), PICKED_DATE)

# The feeds that have been failing or empty for an hour.
IS_ALERTED_FEED = (CalendarFeed.property_id == bindparam("property_id")) & or_(
    CalendarFeed.failure_alerted, CalendarFeed.empty_question == EmptyCalendarQuestion.OPEN
)

# The reservations whose added nights may belong to another guest.
IS_EXTENDED_STAY = Reservation.status.in_(OPEN_STATUSES) & Reservation.id.in_(
    select(FeedEvent.reservation_id).where(
        FeedEvent.property_id == bindparam("property_id"),
        FeedEvent.previous_departure.is_not(None),
        FeedEvent.departure > PICKED_DATE,
    )
)
