"""Updates a feed's events, reservations and blocks to match a Snapshot."""

from datetime import timedelta

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.night_ranges import NightRange, get_range, is_overlapping
from keyrack.integrations.icalendar.alerts import send_import_summary
from keyrack.integrations.icalendar.reading.snapshot import Snapshot
from keyrack.integrations.icalendar.sync.bookings import ChangeKind, remove_event, write_event_block
from keyrack.integrations.icalendar.sync.double_bookings import apply_bookings
from keyrack.integrations.icalendar.sync.echoes import (
    delete_withdrawn_ranges,
    list_partial_echoes,
    load_exported_ranges,
)
from keyrack.integrations.icalendar.sync.empty_calendars import handle_empty_calendar
from keyrack.integrations.icalendar.sync.events import (
    apply_listed_dates,
    build_adoption_candidates,
    build_event,
    copy_listed_details,
    delete_relisted_events,
    load_current_events,
    load_earliest_arrival,
    load_ended_bookings,
)
from keyrack.integrations.icalendar.sync.local_changes import (
    apply_local_changes,
    link_moved_reservations,
)
from keyrack.integrations.icalendar.sync.matching import Match, match_by_identity
from keyrack.integrations.icalendar.sync.night_matching import match_by_nights
from keyrack.models.feeds import CalendarFeed, EventStatus, FeedEvent

MIN_MISSING_POLL_COUNT = 3
MIN_MISSING_DURATION = timedelta(minutes=15)
ECHO_RECHECK_INTERVAL = timedelta(hours=1)
MAX_RECONCILE_INTERVAL = timedelta(days=1)


async def reconcile_feed(scope: LockedScope, feed: CalendarFeed, snapshot: Snapshot) -> None:
    is_first_import = feed.snapshot_digest is None
    feed.snapshot_digest = snapshot.compute_digest()
    feed.reconcile_at = scope.get_current_time() + MAX_RECONCILE_INTERVAL
    if snapshot.is_empty:
        await handle_empty_calendar(scope, feed)
        return
    await apply_local_changes(scope, feed)
    feed.empty_since = feed.empty_question = None

    if is_first_import:
        scope = scope.suppress_notifications()
    events = await update_events(scope, feed, snapshot)
    await link_moved_reservations(scope, feed, events)
    # These events need `apply_local_changes` and `record_absence` on every poll.
    if any(event.missing_since or event.previous_departure for event in events):
        feed.reconcile_at = scope.get_current_time()
    elif any(event.status is EventStatus.ECHO for event in events):
        feed.reconcile_at = scope.get_current_time() + ECHO_RECHECK_INTERVAL

    new_bookings = [event for event in events if event.is_booking and not event.reservation]
    await apply_bookings(scope, feed, events, ChangeKind.SYNC)
    for event in events:
        if event.status is EventStatus.CLOSURE:
            write_event_block(scope, feed, event)

    new_reservations = [event.reservation for event in new_bookings if event.reservation]
    if is_first_import and new_reservations:
        # They were booked at unknown times before the feed was connected.
        for reservation in new_reservations:
            reservation.booked_on = None
        await send_import_summary(scope, feed, len(new_reservations))


async def update_events(
    scope: LockedScope, feed: CalendarFeed, snapshot: Snapshot
) -> list[FeedEvent]:
    """Store `snapshot`, and return the feed's current events."""
    today = scope.get_today()
    current_events = await load_current_events(scope, feed)
    stored_events = [event for event in current_events if event.status is not EventStatus.ECHO]
    echoes = {get_range(item): item for item in current_events if item.status is EventStatus.ECHO}
    exported_ranges = await load_exported_ranges(scope, feed)
    exported_ranges += list_partial_echoes(exported_ranges, current_events, today)
    matches = await match_events(scope, feed, snapshot, current_events, exported_ranges)

    def find_or_build_event(match: Match) -> FeedEvent:
        listed = match.listed
        if match.is_echo:
            return echoes.pop(get_range(listed), build_event(feed, listed, EventStatus.ECHO))
        status = EventStatus.PENDING if listed.is_booking else EventStatus.CLOSURE
        return build_event(feed, listed, status)

    events = [match.stored or find_or_build_event(match) for match in matches]
    for event, match in zip(events, matches, strict=True):
        copy_listed_details(event, match.listed)
        apply_listed_dates(event, match, today)
    await delete_relisted_events(scope, events)
    scope.session.add_all(events)
    await remove_echoes(scope, feed, list(echoes.values()), snapshot, exported_ranges)

    listed_events = set(events)
    for event in stored_events:
        # With `has_invalid_events`, an unlisted event may be one that failed to parse.
        if event not in listed_events and not snapshot.has_invalid_events:
            record_absence(scope, event)
            if is_absence_confirmed(scope, event):
                await remove_event(scope, event)
            else:
                events.append(event)
    return events


async def match_events(
    scope: PropertyScope,
    feed: CalendarFeed,
    snapshot: Snapshot,
    stored_events: list[FeedEvent],
    exported_ranges: list[NightRange],
) -> list[Match]:
    today = scope.get_today()
    events = stored_events + await build_adoption_candidates(scope, feed, snapshot, exported_ranges)
    if snapshot.has_stable_uids:
        events = [event for event in events if event.status is not EventStatus.ECHO]
        events += await load_ended_bookings(scope, feed, snapshot)
        return match_by_identity(snapshot.events, events, exported_ranges, today)
    earliest_arrival = await load_earliest_arrival(scope, feed)
    return match_by_nights(snapshot.events, events, exported_ranges, today, earliest_arrival)


async def remove_echoes(
    scope: LockedScope,
    feed: CalendarFeed,
    echoes: list[FeedEvent],
    snapshot: Snapshot,
    exported_ranges: list[NightRange],
) -> None:
    for echo in echoes:
        await scope.session.delete(echo)
    reopened_ranges = [
        dates
        for dates in exported_ranges
        if any(is_overlapping(dates, echo) for echo in echoes)
        and not any(is_overlapping(dates, listed) for listed in snapshot.events)
    ]
    if reopened_ranges:
        await delete_withdrawn_ranges(scope, feed, reopened_ranges)


def record_absence(scope: PropertyScope, event: FeedEvent) -> None:
    event.missing_count += 1
    event.missing_since = event.missing_since or scope.get_current_time()


def is_absence_confirmed(scope: PropertyScope, event: FeedEvent) -> bool:
    """A booking must be missing for MIN_MISSING_POLL_COUNT polls and MIN_MISSING_DURATION."""
    if not event.is_booking and not event.reclassified:
        return True
    now = scope.get_current_time()
    duration = now - (event.missing_since or now)
    return event.missing_count >= MIN_MISSING_POLL_COUNT and duration >= MIN_MISSING_DURATION
