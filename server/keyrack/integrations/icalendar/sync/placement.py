"""Event handlers that place a double booking as soon as its unit is free."""

from dataclasses import replace

from sqlalchemy import select

from keyrack.accounts.access.scope import SYSTEM_ACTOR, LockedScope
from keyrack.integrations.icalendar.sync.bookings import ChangeKind
from keyrack.integrations.icalendar.sync.double_bookings import apply_bookings
from keyrack.integrations.icalendar.sync.events import load_current_events
from keyrack.integrations.icalendar.sync.local_changes import apply_local_changes
from keyrack.inventory.service_dates import ServiceDatesChanged
from keyrack.models.feeds import UNPLACED_STATUSES, CalendarFeed, FeedEvent
from keyrack.models.history import HistoryAction
from keyrack.reservations.events import ReservationChanged

ALLOCATION_FIELDS = ("arrival", "departure", "unitName", "nightsReleased")


async def place_after_reservation_change(scope: LockedScope, event: ReservationChanged) -> None:
    # A move of only the earlier nights of a stay changes none of ALLOCATION_FIELDS.
    is_move = event.action is HistoryAction.MOVED
    if is_move or any(change.field in ALLOCATION_FIELDS for change in event.changes):
        # Deferred, because a poll or an import may be about to use the nights that it has freed.
        scope.defer_command(place_double_bookings)


async def place_after_service_change(scope: LockedScope, _event: ServiceDatesChanged) -> None:
    scope.defer_command(place_double_bookings)


async def place_double_bookings(scope: LockedScope) -> None:
    scope = replace(scope, actor=SYSTEM_ACTOR)
    feed_ids = select(FeedEvent.feed_id).where(
        FeedEvent.property_id == scope.property.id,
        FeedEvent.status.in_(UNPLACED_STATUSES),
        FeedEvent.departure > scope.get_today(),
    )
    feeds = await scope.session.scalars(select(CalendarFeed).where(CalendarFeed.id.in_(feed_ids)))
    for feed in feeds.all():
        await apply_local_changes(scope, feed)
        await apply_bookings(scope, feed, await load_current_events(scope, feed), ChangeKind.SYNC)
