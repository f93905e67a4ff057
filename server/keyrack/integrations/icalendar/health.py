"""A feed's record of successes and failures, and the time of its next poll."""

from datetime import datetime, timedelta

from keyrack.accounts.access.scope import PropertyScope
from keyrack.integrations.icalendar.alerts import alert_feed_problem
from keyrack.models.feeds import CalendarFeed, FeedErrorCode
from keyrack.models.notifications import NotificationKind

POLL_INTERVAL = timedelta(minutes=5)
# The first four add up to ALERT_DELAY, so the alert is on time. The last one repeats.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (5, 10, 15, 30)]
ALERT_DELAY = timedelta(hours=1)


def clear_failures(feed: CalendarFeed) -> None:
    feed.error_code = feed.failing_since = None
    feed.failure_count = 0
    feed.failure_alerted = False


def record_success(feed: CalendarFeed, now: datetime) -> None:
    clear_failures(feed)
    feed.last_imported_at = now
    feed.next_poll_at = now + POLL_INTERVAL


def is_alert_due(feed: CalendarFeed, now: datetime) -> bool:
    if feed.failing_since is None or feed.failure_alerted:
        return False
    return now - feed.failing_since >= ALERT_DELAY


async def record_failure(scope: PropertyScope, feed: CalendarFeed, code: FeedErrorCode) -> None:
    now = scope.get_current_time()
    feed.error_code = code
    feed.failing_since = feed.failing_since or now
    feed.next_poll_at = now + RETRY_DELAYS[min(feed.failure_count, len(RETRY_DELAYS) - 1)]
    feed.failure_count += 1
    if is_alert_due(feed, now):
        feed.failure_alerted = True
        await alert_feed_problem(scope, feed, NotificationKind.FEED_FAILING)
