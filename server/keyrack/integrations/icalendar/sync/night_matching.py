"""Pairs listed events with stored ones by their nights.

Booking.com's events are not bookings: they merge, split, overlap and change their UID daily. So
each listed night goes to exactly one match, and to its stored event first.
"""

from dataclasses import replace
from datetime import date

from keyrack.core.dates import ONE_DAY, list_nights
from keyrack.core.night_ranges import (
    NightRange,
    collect_nights,
    group_nights,
    is_overlapping,
    is_within,
)
from keyrack.integrations.icalendar.reading.snapshot import ListedEvent
from keyrack.integrations.icalendar.sync.bookings import has_final_reservation
from keyrack.integrations.icalendar.sync.echoes import find_echo_nights, is_echo
from keyrack.integrations.icalendar.sync.matching import Match
from keyrack.models.feeds import EventStatus, FeedEvent
from keyrack.models.reservations import ReservationStatus


def match_by_nights(
    listed_events: list[ListedEvent],
    stored_events: list[FeedEvent],
    exported_ranges: list[NightRange],
    today: date,
    earliest_arrival: date,
) -> list[Match]:
    """A new stay in progress keeps its listed past nights, back to `earliest_arrival`."""
    unmatched_nights = collect_nights(listed_events, today)
    # Bookings are matched before closures, so that a night listed as both counts as sold.
    listed_events = sorted(listed_events, key=lambda event: not event.is_booking)
    closed_nights = collect_nights((item for item in stored_events if not item.is_booking), today)
    stored_events = [event for event in stored_events if event.status is not EventStatus.ECHO]
    matches = []
    for stored in sorted(stored_events, key=lambda event: not event.is_booking):
        if match := match_stored_event(stored, listed_events, unmatched_nights, today):
            matches.append(match)
            unmatched_nights -= collect_nights([match.listed], today)

    for listed in listed_events:
        nights = collect_nights([listed], today) & unmatched_nights
        unmatched_nights -= nights
        echo_nights = set()
        if listed.is_booking or is_echo(listed, exported_ranges, today):
            exported_nights = find_echo_nights(listed, exported_ranges, today)
            echo_nights = select_echo_nights(nights, exported_nights, closed_nights)
        for dates in group_nights(echo_nights):
            matches.append(Match(replace_dates(listed, dates), is_echo=True))
        for dates in group_nights(nights - echo_nights):
            if not extend_match(matches, listed, dates):
                is_in_progress = dates.arrival == today
                arrival = max(listed.arrival, earliest_arrival) if is_in_progress else dates.arrival
                matches.append(Match(replace_dates(listed, NightRange(arrival, dates.departure))))
    return matches


def select_echo_nights(
    nights: set[date], exported_nights: set[date], closed_nights: set[date]
) -> set[date]:
    """Select the `nights` that repeat our export.

    The channel cannot have sold `closed_nights`, which it listed in the previous poll. A new range
    that extends beyond `exported_nights` may be one booking, so no part of it is an echo.
    """
    echo_nights = nights & exported_nights & closed_nights
    for dates in group_nights(nights - echo_nights):
        new_nights = set(list_nights(*dates))
        if new_nights <= exported_nights:
            echo_nights |= new_nights
    return echo_nights


def replace_dates(listed: ListedEvent, dates: NightRange) -> ListedEvent:
    return replace(listed, arrival=dates.arrival, departure=dates.departure)


def match_stored_event(
    stored: FeedEvent, listed_events: list[ListedEvent], unmatched_nights: set[date], today: date
) -> Match | None:
    """Keep the longest range of the event's nights that is still listed."""
    sources = [listed for listed in listed_events if is_overlapping(listed, stored)]
    new_bookings = [listed for listed in sources if is_booked_over_closure(listed, stored, today)]
    nights = collect_nights([stored], today) - collect_nights(new_bookings, today)
    latest_start = get_latest_start(stored, today)
    ranges = [
        dates for dates in group_nights(nights & unmatched_nights) if dates.arrival <= latest_start
    ]
    if not ranges:
        return None
    dates = max(ranges, key=lambda dates: dates.departure - dates.arrival)
    source = next(listed for listed in sources if is_overlapping(listed, dates))
    return Match(replace(replace_dates(source, dates), is_booking=stored.is_booking), stored)


def get_latest_start(stored: FeedEvent, today: date) -> date:
    """Return the latest `arrival` of a listed range that can still belong to `stored`."""
    match stored.reservation and stored.reservation.status:
        case ReservationStatus.CHECKED_OUT | ReservationStatus.NO_SHOW:
            return today
        case ReservationStatus.CHECKED_IN:
            # The channel's date can be a day ahead of the property's.
            return today + ONE_DAY
        case _:
            return date.max


def is_booked_over_closure(listed: ListedEvent, stored: FeedEvent, today: date) -> bool:
    if stored.is_booking or stored.reclassified or not listed.is_booking:
        return False
    # The feed advances the `arrival` of a closure in progress, until its length passes for a
    # booking.
    is_rest_of_closure = listed.arrival <= today and listed.departure >= stored.departure
    return not is_rest_of_closure


def extend_match(matches: list[Match], listed: ListedEvent, dates: NightRange) -> bool:
    """Extend the stored event that has grown by `dates`. Return False if there is none."""
    neighbours = [
        match
        for match in matches
        if match.stored
        and not has_final_reservation(match.stored)
        and match.listed.is_booking == listed.is_booking
        and is_within(match.listed, listed)
        and (match.listed.departure == dates.arrival or match.listed.arrival == dates.departure)
    ]
    # If `dates` joins two `neighbours`, it extends neither.
    if len(neighbours) != 1:
        return False
    [match] = neighbours
    arrival = min(match.listed.arrival, dates.arrival)
    departure = max(match.listed.departure, dates.departure)
    match.listed = replace_dates(listed, NightRange(arrival, departure))
    match.is_uncertain_extension = listed.is_booking
    return True
