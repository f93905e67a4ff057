"""Loading and updating a feed's stored events."""

from datetime import date

from sqlalchemy import delete, exists, func, or_, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.database import match_any
from keyrack.core.night_ranges import HasDates, NightRange, collect_nights, get_range, is_within
from keyrack.integrations.icalendar.reading.snapshot import ListedEvent, Snapshot
from keyrack.integrations.icalendar.sync.bookings import has_final_reservation
from keyrack.integrations.icalendar.sync.matching import Match
from keyrack.models.feeds import CalendarFeed, EventStatus, FeedEvent
from keyrack.models.nights import Night
from keyrack.models.reservations import SOLD_STATUSES, Reservation, ReservationStatus

# An UNLISTED event only marks its reservation, and takes no part in polls or exports.
IS_SYNCED_EVENT = FeedEvent.status != EventStatus.UNLISTED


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


def split_event(feed: CalendarFeed, event: FeedEvent, dates: NightRange) -> list[FeedEvent]:
    """Shrink `event` to `dates`, and return unsaved bookings for its other nights."""
    remainders = [
        NightRange(event.arrival, dates.arrival),
        NightRange(dates.departure, event.departure),
    ]
    event.arrival, event.departure = dates
    event.previous_arrival = event.previous_departure = None
    return [
        build_event(feed, remainder, EventStatus.PENDING)
        for remainder in remainders
        if remainder.arrival < remainder.departure
    ]


async def load_current_events(scope: PropertyScope, feed: CalendarFeed) -> list[FeedEvent]:
    """Load the events with `departure` after today. Channels omit the others from a feed."""
    events = await scope.session.scalars(
        select(FeedEvent)
        .where(
            FeedEvent.feed_id == feed.id, FeedEvent.departure > scope.get_today(), IS_SYNCED_EVENT
        )
        .order_by(FeedEvent.arrival, FeedEvent.id)
    )
    return list(events)


async def load_ended_bookings(
    scope: PropertyScope, feed: CalendarFeed, snapshot: Snapshot
) -> list[FeedEvent]:
    """Load the ended bookings that a stay in progress may extend, as on the day of departure."""
    today = scope.get_today()
    events = await scope.session.scalars(
        select(FeedEvent).where(
            FeedEvent.feed_id == feed.id,
            FeedEvent.reservation_id.is_not(None),
            IS_SYNCED_EVENT,
            FeedEvent.departure > min((event.arrival for event in snapshot.events), default=today),
            FeedEvent.departure <= today,
        )
    )
    return list(events)


async def load_earliest_arrival(scope: PropertyScope, feed: CalendarFeed) -> date:
    """Return the day after the unit's last past night that a stay or an event accounts for."""
    today = scope.get_today()
    after_last_night = select(func.max(Night.date) + 1).where(
        Night.unit_id == feed.unit_id, Night.date < today
    )
    after_last_event = select(func.max(FeedEvent.departure)).where(
        FeedEvent.feed_id == feed.id, FeedEvent.departure <= today
    )
    latest = func.greatest(after_last_night.scalar_subquery(), after_last_event.scalar_subquery())
    return await scope.session.scalar(select(latest)) or date.min


async def build_adoption_candidates(
    scope: PropertyScope, feed: CalendarFeed, snapshot: Snapshot, exported_ranges: list[NightRange]
) -> list[FeedEvent]:
    """Build unsaved events for the channel's reservations that did not come from a feed.

    Matching them links a booking that was entered earlier, instead of reporting it as double.
    """
    today = scope.get_today()
    booking_numbers = {event.booking_number for event in snapshot.events if event.booking_number}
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
            ~exists().where(FeedEvent.reservation_id == Reservation.id, IS_SYNCED_EVENT),
        )
    )
    bookings = [event for event in snapshot.events if event.is_booking]
    # Exclude `echo_nights`: a reservation linked to its echo would leave the export and then be
    # cancelled.
    ambiguous_nights = collect_nights((event for event in bookings if event.is_ambiguous), today)
    echo_nights = ambiguous_nights & collect_nights(exported_ranges, today)
    listed_nights = collect_nights(bookings, today) - echo_nights
    candidates = []
    for reservation in reservations:
        has_listed_number = reservation.external_reference in booking_numbers
        if has_listed_number or collect_nights([reservation], today) <= listed_nights:
            candidate = build_event(feed, reservation, EventStatus.RESERVED)
            candidate.reservation = reservation
            candidate.booking_number = reservation.external_reference
            candidates.append(candidate)
    return candidates


async def delete_relisted_events(scope: LockedScope, events: list[FeedEvent]) -> None:
    """Delete the UNLISTED events of the reservations that `events` have adopted."""
    reservation_ids = [event.reservation.id for event in events if event.reservation]
    await scope.session.execute(
        delete(FeedEvent).where(
            ~IS_SYNCED_EVENT, match_any(FeedEvent.reservation_id, reservation_ids)
        )
    )


def copy_listed_details(event: FeedEvent, listed: ListedEvent) -> None:
    event.uid = listed.uid
    event.booking_number = listed.booking_number
    is_erased = event.reservation is not None and event.reservation.is_booker_erased
    event.guest_name = None if is_erased else listed.guest_name
    event.exported = event.is_booking or listed.is_booking or listed.is_ambiguous
    event.missing_count = 0
    event.missing_since = None


def get_dates_before_extension(event: FeedEvent) -> NightRange | None:
    if event.previous_arrival is None or event.previous_departure is None:
        return None
    return NightRange(event.previous_arrival, event.previous_departure)


def needs_new_reservation(event: FeedEvent, new_dates: NightRange, today: date) -> bool:
    """Return whether `new_dates` show that a guest is coming although the stay has ended here."""
    if event.reservation and event.reservation.status is ReservationStatus.CANCELLED:
        return True
    added_nights = collect_nights([new_dates], today) - collect_nights([event], today)
    return has_final_reservation(event) and bool(added_nights)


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

    if needs_new_reservation(event, dates, today):
        event.reservation = None
    event.arrival, event.departure = dates
    if event.is_booking:
        event.status = EventStatus.PENDING
