"""Bookings that a channel has sold although their unit is taken or out of service."""

from datetime import date
from uuid import UUID

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.errors import InvalidFieldError
from keyrack.core.night_ranges import is_overlapping
from keyrack.integrations.icalendar.alerts import alert_double_booking
from keyrack.integrations.icalendar.errors import FeedStateError
from keyrack.integrations.icalendar.sync.bookings import (
    ChangeKind,
    apply_booking,
    is_cancellable,
    write_event_block,
)
from keyrack.inventory.availability import OverlapError
from keyrack.models.feeds import UNPLACED_STATUSES, CalendarFeed, EventStatus, FeedEvent
from keyrack.models.reservations import Reservation


def is_awaiting_placement(event: FeedEvent, today: date) -> bool:
    # After its arrival day, the guest of a settled booking is staying elsewhere.
    if event.status is EventStatus.DISMISSED and not event.reservation and event.arrival < today:
        return False
    return event.status in UNPLACED_STATUSES and not event.missing_since


async def apply_bookings(
    scope: LockedScope, feed: CalendarFeed, events: list[FeedEvent], kind: ChangeKind
) -> None:
    """Apply the listed bookings among `events`, and alert about each new double booking."""
    unapplied_events = [
        event for event in events if is_awaiting_placement(event, scope.get_today())
    ]
    # Repeat until no event is applied, because one event's new dates can free another's nights.
    while True:
        failed_events = [
            event
            for event in unapplied_events
            if not await try_apply_booking(scope, feed, event, kind)
        ]
        if len(failed_events) == len(unapplied_events):
            break
        unapplied_events = failed_events

    # An event that overlaps `missing_reservations` stays PENDING until their absence is confirmed.
    missing_reservations = [
        event.reservation
        for event in events
        if event.missing_since and event.reservation and is_cancellable(scope, event.reservation)
    ]
    for event in failed_events:
        write_event_block(scope, feed, event)
        if event.status is not EventStatus.DISMISSED:
            # A due `reconcile_at` makes every poll retry the event, whose overlap ends with time.
            feed.reconcile_at = scope.get_current_time()
        is_rebooking = any(is_overlapping(event, missing) for missing in missing_reservations)
        if event.status is EventStatus.PENDING and not is_rebooking:
            event.status = EventStatus.CONFLICT
            await alert_double_booking(scope, feed, event)


async def try_apply_booking(
    scope: LockedScope, feed: CalendarFeed, event: FeedEvent, kind: ChangeKind
) -> bool:
    try:
        await apply_booking(scope, feed, event, kind)
    except (OverlapError, InvalidFieldError):
        return False
    return True


def require_conflict(event: FeedEvent) -> None:
    if event.status is not EventStatus.CONFLICT:
        raise FeedStateError(f"Event {event.id} has status {event.status}; expected conflict.")


async def assign_unit(scope: LockedScope, event: FeedEvent, unit_id: UUID) -> Reservation:
    require_conflict(event)
    feed = await scope.session.get_one(CalendarFeed, event.feed_id)
    return await apply_booking(scope, feed, event, ChangeKind.RESOLUTION, unit_id)


def dismiss_double_booking(_scope: LockedScope, event: FeedEvent) -> None:
    """Set `event` to DISMISSED. It keeps its block, and is placed if its unit becomes free."""
    require_conflict(event)
    event.status = EventStatus.DISMISSED
