"""Recognizes our own nights when a channel lists them back under its own UID."""

from collections.abc import Collection
from datetime import date, timedelta

from sqlalchemy import delete, exists, or_, select, tuple_

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.dates import ONE_DAY
from keyrack.core.night_ranges import NightRange, collect_nights, get_range, group_nights
from keyrack.integrations.icalendar.reading.snapshot import ListedEvent
from keyrack.models.feeds import CalendarFeed, EventStatus, ExportedRange, FeedEvent

# How long a Snapshot may keep an ExportedRange after the channel downloaded an export without it.
ECHO_LIFETIME = timedelta(hours=72)
# How long an ExportedRange may take from its download to its first Snapshot.
ECHO_DELAY = timedelta(minutes=15)


async def record_download(
    scope: PropertyScope, feed: CalendarFeed, ranges: set[NightRange]
) -> None:
    """Store `ranges` as those that the channel has now."""
    now = scope.get_current_time()
    feed.last_exported_at = now
    query = select(ExportedRange).where(ExportedRange.feed_id == feed.id)
    rows = {get_range(row): row for row in await scope.session.scalars(query)}
    for dates, row in rows.items():
        if dates in ranges:
            row.withdrawn_at = None
        elif row.withdrawn_at is None:
            row.withdrawn_at = now
        elif row.withdrawn_at <= now - ECHO_LIFETIME:
            await scope.session.delete(row)
    scope.session.add_all(
        ExportedRange(feed_id=feed.id, arrival=dates.arrival, departure=dates.departure)
        for dates in ranges - rows.keys()
    )


async def load_exported_ranges(scope: PropertyScope, feed: CalendarFeed) -> list[NightRange]:
    """Load the ranges that the feed's channel may be echoing."""
    if feed.bookings_only:
        return []
    can_echo = ExportedRange.withdrawn_at > scope.get_current_time() - ECHO_LIFETIME
    if feed.last_imported_at is not None:
        is_listed = exists().where(
            FeedEvent.feed_id == feed.id,
            FeedEvent.status.in_([EventStatus.ECHO, EventStatus.CLOSURE]),
            FeedEvent.arrival < ExportedRange.departure,
            FeedEvent.departure > ExportedRange.arrival,
        )
        can_echo &= is_listed | (ExportedRange.withdrawn_at > feed.last_imported_at - ECHO_DELAY)
    rows = await scope.session.scalars(
        select(ExportedRange).where(
            ExportedRange.feed_id == feed.id, or_(ExportedRange.withdrawn_at.is_(None), can_echo)
        )
    )
    return [get_range(row) for row in rows]


async def delete_withdrawn_ranges(
    scope: LockedScope, feed: CalendarFeed, ranges: Collection[NightRange]
) -> None:
    """Call this when the echo of `ranges` has ended: a later event on their nights is real."""
    await scope.session.execute(
        delete(ExportedRange).where(
            ExportedRange.feed_id == feed.id,
            ExportedRange.withdrawn_at.is_not(None),
            tuple_(ExportedRange.arrival, ExportedRange.departure).in_(ranges),
        )
    )


def list_partial_echoes(
    exported_ranges: list[NightRange], events: list[FeedEvent], today: date
) -> list[NightRange]:
    """Return the parts of `exported_ranges` whose edges the feed's stored `events` explain."""
    omitted_nights = collect_nights((event for event in events if event.is_booking), today)
    echoes = [event for event in events if event.status is EventStatus.ECHO]
    # A channel advances the start of an echo to its own date, which can be a day ahead of `today`.
    if today + ONE_DAY in collect_nights(echoes, today):
        omitted_nights.add(today)
    parts = []
    for dates in exported_ranges:
        nights = collect_nights([dates], today)
        if nights & omitted_nights:
            parts += group_nights(nights - omitted_nights)
    return parts


def is_echo(listed: ListedEvent, exported_ranges: list[NightRange], today: date) -> bool:
    """Return whether `listed` consists of whole `exported_ranges`, edge for edge."""
    return find_echo_nights(listed, exported_ranges, today) == collect_nights([listed], today)


def find_echo_nights(
    listed: ListedEvent, exported_ranges: list[NightRange], today: date
) -> set[date]:
    """Return the nights of the `exported_ranges` that lie wholly within `listed`."""
    if not listed.is_ambiguous:
        return set()
    contained_ranges = [
        dates
        for dates in exported_ranges
        if listed.arrival <= max(dates.arrival, today) and dates.departure <= listed.departure
    ]
    return collect_nights(contained_ranges, today)
