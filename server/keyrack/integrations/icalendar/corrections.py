"""A user's decisions about the events that a feed does not classify."""

from sqlalchemy import ColumnElement, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.integrations.icalendar.errors import FeedStateError
from keyrack.integrations.icalendar.sync.bookings import (
    ChangeKind,
    apply_booking,
    write_event_block,
)
from keyrack.integrations.icalendar.sync.double_bookings import apply_bookings
from keyrack.integrations.icalendar.sync.events import get_dates_before_extension, split_event
from keyrack.inventory.allocations import validate_stay_dates
from keyrack.models.blocks import Block
from keyrack.models.feeds import CalendarFeed, EventStatus, FeedEvent
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.reservations.commands.transitions import cancel_reservation


async def load_event(scope: PropertyScope, condition: ColumnElement[bool]) -> FeedEvent:
    event = await scope.session.scalar(select(FeedEvent).where(condition))
    if event is None:
        raise FeedStateError("The record does not belong to an event of a calendar feed.")
    return event


async def convert_to_reservation(scope: LockedScope, block: Block) -> Reservation:
    event = await load_event(scope, FeedEvent.block_id == block.id)
    feed = await scope.session.get_one(CalendarFeed, event.feed_id)
    validate_stay_dates(event.arrival, event.departure)
    event.reclassified = event.exported = True
    reservation = await apply_booking(scope, feed, event, ChangeKind.CONVERSION)
    # The channel sold the nights at an unknown time before the conversion.
    reservation.booked_on = None
    return reservation


async def convert_echo_to_booking(scope: LockedScope, event: FeedEvent) -> None:
    """Turn the echo `event` into a reservation, or into a double booking if its unit is held."""
    if event.status is not EventStatus.ECHO:
        raise FeedStateError(f"Event {event.id} has status {event.status}; expected echo.")
    feed = await scope.session.get_one(CalendarFeed, event.feed_id)
    event.reclassified = True
    event.status = EventStatus.PENDING
    await apply_bookings(scope, feed, [event], ChangeKind.SYNC)


async def convert_to_block(scope: LockedScope, reservation: Reservation) -> None:
    event = await load_event(scope, FeedEvent.reservation_id == reservation.id)
    feed = await scope.session.get_one(CalendarFeed, event.feed_id)
    await cancel_reservation(
        scope.suppress_notifications(), reservation, {"kind": ChangeKind.CONVERSION}
    )
    reservation.converted_to_block = True
    event.reclassified = True
    event.status = EventStatus.CLOSURE
    event.reservation = event.previous_arrival = event.previous_departure = None
    write_event_block(scope, feed, event)


async def answer_extension(
    scope: LockedScope, reservation: Reservation, *, is_same_guest: bool
) -> None:
    """Keep an extension or a restored stay, or give its nights a reservation of their own."""
    event = await load_event(scope, FeedEvent.reservation_id == reservation.id)
    if event.is_return_unconfirmed and reservation.status is ReservationStatus.CONFIRMED:
        await answer_return(scope, event, reservation, is_same_guest=is_same_guest)
        return
    previous_dates = get_dates_before_extension(event)
    if previous_dates is None:
        raise FeedStateError(f"Reservation {reservation.id} has no unconfirmed extension.")
    event.previous_arrival = event.previous_departure = None
    if is_same_guest:
        return

    feed = await scope.session.get_one(CalendarFeed, event.feed_id)
    new_events = split_event(feed, event, previous_dates)
    scope.session.add_all(new_events)
    event.status = EventStatus.PENDING
    await apply_bookings(scope, feed, [event, *new_events], ChangeKind.SPLIT)


async def answer_return(
    scope: LockedScope, event: FeedEvent, reservation: Reservation, *, is_same_guest: bool
) -> None:
    """For another guest, `reservation` is cancelled again, and keeps its guests and payments."""
    event.is_return_unconfirmed = False
    if is_same_guest:
        return
    await cancel_reservation(
        scope.suppress_notifications(), reservation, {"kind": ChangeKind.SPLIT}
    )
    event.reservation = event.previous_arrival = event.previous_departure = None
    event.status = EventStatus.PENDING
    feed = await scope.session.get_one(CalendarFeed, event.feed_id)
    await apply_bookings(scope, feed, [event], ChangeKind.SPLIT)
