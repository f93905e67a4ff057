"""A calendar without events is often a channel's outage, so only the owner can confirm it."""

from datetime import timedelta

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.integrations.icalendar.alerts import alert_feed_problem
from keyrack.integrations.icalendar.errors import FeedStateError
from keyrack.integrations.icalendar.sync.bookings import (
    has_final_reservation,
    is_cancellable,
    remove_event,
)
from keyrack.integrations.icalendar.sync.events import load_current_events
from keyrack.models.feeds import CalendarFeed, EmptyCalendarQuestion, EventStatus, FeedEvent
from keyrack.models.notifications import NotificationKind

QUESTION_DELAY = timedelta(hours=1)


async def handle_empty_calendar(scope: LockedScope, feed: CalendarFeed) -> None:
    events = await load_current_events(scope, feed)
    if not events or feed.empty_question is not None:
        return
    now = scope.get_current_time()
    feed.empty_since = feed.empty_since or now
    if now < feed.empty_since + QUESTION_DELAY:
        feed.reconcile_at = feed.empty_since + QUESTION_DELAY
    elif any(is_upcoming_booking(scope, event) for event in events):
        feed.empty_question = EmptyCalendarQuestion.OPEN
        await alert_feed_problem(scope, feed, NotificationKind.FEED_EMPTY)
    else:
        # Keep the FeedEvent of an active reservation, which would otherwise be imported again after
        # an outage.
        for event in events:
            if event.reservation is None or has_final_reservation(event):
                await remove_event(scope, event)


def is_upcoming_booking(scope: PropertyScope, event: FeedEvent) -> bool:
    if event.reservation is not None:
        return is_cancellable(scope, event.reservation)
    return event.status is EventStatus.CONFLICT


async def answer_empty_question(
    scope: LockedScope, feed: CalendarFeed, *, stays_cancelled: bool
) -> None:
    if feed.empty_question is not EmptyCalendarQuestion.OPEN:
        raise FeedStateError(f"Feed {feed.id} has no open question about an empty calendar.")
    feed.empty_question = EmptyCalendarQuestion.ANSWERED
    if stays_cancelled:
        for event in await load_current_events(scope, feed):
            await remove_event(scope, event)
