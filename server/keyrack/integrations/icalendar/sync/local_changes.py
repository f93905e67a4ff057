"""Adjusts events whose reservations a user has changed, so that no sold night is lost."""

from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.night_ranges import NightRange, get_range
from keyrack.integrations.icalendar.sync.bookings import (
    delete_event_block,
    has_final_reservation,
    remove_event,
)
from keyrack.integrations.icalendar.sync.events import (
    get_dates_before_extension,
    load_current_events,
    split_event,
)
from keyrack.models.feeds import CalendarFeed, EventStatus, FeedEvent
from keyrack.models.reservations import Reservation


async def apply_local_changes(scope: LockedScope, feed: CalendarFeed) -> None:
    for event in await load_current_events(scope, feed):
        if event.reservation is None:
            continue
        was_unlisted = event.missing_since is not None or feed.empty_question is not None
        if was_unlisted and event.reservation.nights_released:
            # Neither the feed nor `event.reservation` holds the nights, so a later event on them is
            # a new booking.
            await remove_event(scope, event)
        elif event.status is EventStatus.RESERVED or has_final_reservation(event):
            await split_released_extension(scope, feed, event, event.reservation)


async def split_released_extension(
    scope: LockedScope, feed: CalendarFeed, event: FeedEvent, reservation: Reservation
) -> None:
    """Treat the unconfirmed nights that `reservation` no longer holds as another guest's."""
    dates = get_dates_before_extension(event)
    if dates is None:
        return
    if not reservation.nights_released:
        dates = NightRange(
            max(event.arrival, min(dates.arrival, reservation.arrival)),
            min(event.departure, max(dates.departure, reservation.departure)),
        )
    if dates != get_range(event):
        scope.session.add_all(split_event(feed, event, dates))
        event.status = EventStatus.RESERVED
        await delete_event_block(scope, event)


async def link_moved_reservations(
    scope: LockedScope, feed: CalendarFeed, events: list[FeedEvent]
) -> None:
    """Link `events` to the reservations with their `booking_number` that moved to this unit."""
    unlinked_events = {
        event.booking_number: event
        for event in events
        if event.booking_number and not event.reservation
    }
    if not unlinked_events:
        return
    previous_events = await scope.session.scalars(
        select(FeedEvent)
        .join(Reservation)
        .where(
            Reservation.unit_id == feed.unit_id,
            Reservation.departure > scope.get_today(),
            FeedEvent.feed_id != feed.id,
            FeedEvent.booking_number.in_(unlinked_events),
        )
    )
    for previous in previous_events.all():
        if previous.booking_number and not has_final_reservation(previous):
            reservation, previous.reservation = previous.reservation, None
            await remove_event(scope, previous)
            unlinked_events[previous.booking_number].reservation = reservation
