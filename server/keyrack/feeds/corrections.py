"""A user's decisions about events that a feed leaves open. Callers hold the property's lock."""

from sqlalchemy import ColumnElement, select

from keyrack.access.scope import PropertyScope
from keyrack.feeds.double_bookings import place_bookings
from keyrack.feeds.errors import FeedStateError
from keyrack.feeds.events import get_dates_before_extension, split_event
from keyrack.feeds.models import CalendarFeed, EventStatus, FeedEvent
from keyrack.feeds.placement import ChangeKind, place_booking, write_event_block
from keyrack.feeds.schemas import ExtensionAnswer
from keyrack.reservations.models import Reservation
from keyrack.reservations.revisions import check_version
from keyrack.reservations.schemas import VersionedRequest
from keyrack.reservations.stay import validate_stay_dates
from keyrack.reservations.transitions import cancel_reservation


async def load_event(scope: PropertyScope, condition: ColumnElement[bool]) -> FeedEvent:
    event = await scope.session.scalar(select(FeedEvent).where(condition))
    if event is None:
        raise FeedStateError("The record does not belong to an event of a calendar feed.")
    return event


async def convert_to_reservation(scope: PropertyScope, event: FeedEvent) -> Reservation:
    feed = await scope.session.get_one(CalendarFeed, event.feed_id)
    validate_stay_dates(event.arrival, event.departure)
    event.reclassified = event.exported = True
    return await place_booking(scope, feed, event, ChangeKind.CONVERSION)


async def convert_echo_to_booking(scope: PropertyScope, event: FeedEvent) -> None:
    """The event becomes a reservation if its nights are free, and otherwise a double booking."""
    if event.status is not EventStatus.ECHO:
        raise FeedStateError(f"Event {event.id} has status {event.status}; expected echo.")
    feed = await scope.session.get_one(CalendarFeed, event.feed_id)
    event.reclassified = True
    event.status = EventStatus.PENDING
    await place_bookings(scope, feed, [event], ChangeKind.SYNC)


async def convert_to_block(
    scope: PropertyScope, reservation: Reservation, request: VersionedRequest
) -> None:
    event = await load_event(scope, FeedEvent.reservation_id == reservation.id)
    feed = await scope.session.get_one(CalendarFeed, event.feed_id)
    await cancel_reservation(
        scope.suppress_notifications(), reservation, request, {"kind": ChangeKind.CONVERSION}
    )
    reservation.converted_to_block = True
    event.reclassified = True
    event.status = EventStatus.CLOSURE
    event.reservation = event.previous_arrival = event.previous_departure = None
    write_event_block(scope, feed, event)


async def answer_extension(
    scope: PropertyScope, reservation: Reservation, answer: ExtensionAnswer
) -> None:
    """Keep an extension, or give the added nights a reservation of their own."""
    await check_version(scope, reservation, answer.version)
    event = await load_event(scope, FeedEvent.reservation_id == reservation.id)
    previous_dates = get_dates_before_extension(event)
    if previous_dates is None:
        raise FeedStateError(f"Reservation {reservation.id} has no unconfirmed extension.")
    event.previous_arrival = event.previous_departure = None
    if answer.same_guest:
        return

    feed = await scope.session.get_one(CalendarFeed, event.feed_id)
    new_events = split_event(feed, event, previous_dates)
    scope.session.add_all(new_events)
    event.status = EventStatus.PENDING
    await place_bookings(scope, feed, [event, *new_events], ChangeKind.SPLIT)
