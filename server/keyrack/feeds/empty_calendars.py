"""A calendar without events is often a channel's outage, so only the owner can confirm it."""

from datetime import timedelta

from keyrack.access.scope import PropertyScope
from keyrack.feeds.alerts import alert_owners
from keyrack.feeds.errors import FeedStateError
from keyrack.feeds.events import load_current_events
from keyrack.feeds.models import CalendarFeed, EmptyCalendarQuestion, EventStatus, FeedEvent
from keyrack.feeds.placement import has_final_reservation, is_cancellable, remove_event
from keyrack.notifications.models import NotificationKind

QUESTION_DELAY = timedelta(hours=1)


async def handle_empty_calendar(scope: PropertyScope, feed: CalendarFeed) -> None:
    events = await load_current_events(scope, feed)
    if not events or feed.empty_question is not None:
        return
    now = scope.get_current_time()
    feed.empty_since = feed.empty_since or now
    if now < feed.empty_since + QUESTION_DELAY:
        feed.reconcile_at = feed.empty_since + QUESTION_DELAY
    elif any(is_upcoming_booking(scope, event) for event in events):
        feed.empty_question = EmptyCalendarQuestion.OPEN
        await alert_owners(scope, feed, NotificationKind.FEED_EMPTY)
    else:
        # A stay in progress keeps its event, or the end of an outage would import it again.
        for event in events:
            if event.reservation is None or has_final_reservation(event):
                await remove_event(scope, event)


def is_upcoming_booking(scope: PropertyScope, event: FeedEvent) -> bool:
    if event.reservation is not None:
        return is_cancellable(scope, event.reservation)
    return event.status is EventStatus.CONFLICT


async def answer_empty_question(
    scope: PropertyScope, feed: CalendarFeed, *, stays_cancelled: bool
) -> None:
    if feed.empty_question is not EmptyCalendarQuestion.OPEN:
        raise FeedStateError(f"Feed {feed.id} has no open question about an empty calendar.")
    feed.empty_question = EmptyCalendarQuestion.ANSWERED
    if stays_cancelled:
        for event in await load_current_events(scope, feed):
            await remove_event(scope, event)
