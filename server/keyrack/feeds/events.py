"""Loading and updating a feed's stored events."""

from datetime import date

from sqlalchemy import exists, or_, select

from keyrack.access.scope import PropertyScope
from keyrack.feeds.listing import (
    HasDates,
    ListedEvent,
    Listing,
    NightRange,
    collect_nights,
    get_range,
    is_within,
)
from keyrack.feeds.matching import Match
from keyrack.feeds.models import CalendarFeed, EventStatus, FeedEvent
from keyrack.reservations.models import SOLD_STATUSES, Reservation


def build_event(feed: CalendarFeed, dates: HasDates, status: EventStatus) -> FeedEvent:
    return FeedEvent(
        property_id=feed.property_id,
        feed_id=feed.id,
        status=status,
        arrival=dates.arrival,
        departure=dates.departure,
        reservation=None,
        block=None,
    )


async def load_current_events(scope: PropertyScope, feed: CalendarFeed) -> list[FeedEvent]:
    """Ended events drop out of a feed, so they are never compared with it."""
    events = await scope.session.scalars(
        select(FeedEvent)
        .where(FeedEvent.feed_id == feed.id, FeedEvent.departure > scope.get_today())
        .order_by(FeedEvent.arrival, FeedEvent.id)
    )
    return list(events)


async def build_adoption_candidates(
    scope: PropertyScope, feed: CalendarFeed, listing: Listing
) -> list[FeedEvent]:
    """Build unsaved events for the channel's reservations that did not come from a feed.

    Matching them links a booking that was entered earlier, instead of reporting it as double.
    """
    today = scope.get_today()
    booking_numbers = {event.booking_number for event in listing.events if event.booking_number}
    reservations = await scope.session.scalars(
        select(Reservation).where(
            Reservation.property_id == feed.property_id,
            Reservation.departure > today,
            Reservation.channel_id == feed.channel_id,
            Reservation.status.in_(SOLD_STATUSES),
            or_(
                Reservation.unit_id == feed.unit_id,
                Reservation.external_reference.in_(booking_numbers),
            ),
            ~exists().where(FeedEvent.reservation_id == Reservation.id),
        )
    )
    possible_bookings = [
        event for event in listing.events if event.is_booking or event.is_ambiguous
    ]
    listed_nights = collect_nights(possible_bookings, today)
    candidates = []
    for reservation in reservations:
        has_listed_number = reservation.external_reference in booking_numbers
        if has_listed_number or collect_nights([reservation], today) <= listed_nights:
            candidate = build_event(feed, reservation, EventStatus.RESERVED)
            candidate.reservation = reservation
            candidate.booking_number = reservation.external_reference
            candidates.append(candidate)
    return candidates


def copy_listed_details(event: FeedEvent, listed: ListedEvent) -> None:
    event.uid = listed.uid
    event.booking_number = listed.booking_number
    event.guest_name = listed.guest_name
    event.exported = event.is_booking or listed.is_booking or listed.is_ambiguous
    event.missing_count = 0
    event.missing_since = None


def get_dates_before_extension(event: FeedEvent) -> NightRange | None:
    if event.previous_arrival is None or event.previous_departure is None:
        return None
    return NightRange(event.previous_arrival, event.previous_departure)


def apply_listed_dates(event: FeedEvent, match: Match, today: date) -> None:
    listed = match.listed
    # A channel may advance the start of a stay in progress to the current day. Airbnb, whose
    # stays have a booking number, does not.
    has_advanced_start = event.arrival < listed.arrival <= today and not listed.booking_number
    dates = NightRange(event.arrival if has_advanced_start else listed.arrival, listed.departure)
    if dates == get_range(event):
        return

    previous_dates = get_dates_before_extension(event)
    if match.is_uncertain_extension and event.reservation is not None:
        previous_dates = previous_dates or get_range(event)
    if previous_dates and previous_dates != dates and is_within(previous_dates, dates):
        event.previous_arrival, event.previous_departure = previous_dates
    else:
        event.previous_arrival = event.previous_departure = None

    event.arrival, event.departure = dates
    if event.is_booking:
        event.status = EventStatus.PENDING
