"""Seeded sequences of bookings, cancellations and days on a simulated Booking.com."""

from datetime import date, timedelta
from random import Random

import pytest

from keyrack.core.night_ranges import NightRange, collect_nights, group_nights, is_overlapping
from tests.support.feeds import (
    expand_date,
    list_double_bookings,
    list_reservations,
    settle_ranges,
    sync_ranges,
)

FIRST_DAY = date(2027, 6, 10)
STEP_COUNT = 15


def change_bookings(random, bookings, today):
    """Cancel some of `bookings`, and add up to two."""
    bookings = [item for item in bookings if item.arrival <= today or random.random() > 0.1]
    for _ in range(2):
        arrival = today + timedelta(days=random.randrange(35))
        booking = NightRange(arrival, arrival + timedelta(days=random.randint(1, 7)))
        free_nights = collect_nights([booking], today) - collect_nights(bookings, today)
        bookings += group_nights(free_nights)[:1]
    return bookings


def list_ranges(random, bookings, today):
    """Merging also advances the start of a stay in progress, which changes its UID."""
    is_merged = random.random() < 0.5
    ranges = group_nights(collect_nights(bookings, today)) if is_merged else bookings
    return [(str(arrival), str(departure)) for arrival, departure in ranges]


def parse_range(arrival, departure):
    return NightRange(*(date.fromisoformat(expand_date(text)) for text in (arrival, departure)))


def download_nights(feed, today):
    return collect_nights((parse_range(*event[:2]) for event in feed.download_export()), today)


@pytest.fixture(params=range(2))
def polls(request, booking_com, clock):
    """A generator that changes the bookings, polls, and yields `(bookings, today)`."""

    def generate_polls(random):
        bookings, today = [], FIRST_DAY
        for _ in range(STEP_COUNT):
            if random.random() < 0.4:
                clock.advance_time(days=1)
                today += timedelta(days=1)
            bookings = change_bookings(random, bookings, today)
            poll_feed = random.choice([sync_ranges, settle_ranges])
            poll_feed(booking_com, *list_ranges(random, bookings, today))
            yield bookings, today

    return generate_polls(Random(request.param))


def test_no_booked_night_is_on_sale_after_a_poll(polls, airbnb):
    for bookings, today in polls:
        assert collect_nights(bookings, today) <= download_nights(airbnb, today)


def test_feed_never_conflicts_with_itself(polls, hotel):
    for _ in polls:
        assert list_double_bookings(hotel) == []


def test_only_booked_nights_are_held_once_the_feed_settles(polls, booking_com, airbnb):
    *_, (bookings, today) = polls

    booking_com.sync_repeatedly(3)

    assert download_nights(airbnb, today) == collect_nights(bookings, today)


def test_stay_with_booked_nights_is_never_cancelled(polls, hotel):
    cancelled_ids = set()
    for bookings, _today in polls:
        for reservation in list_reservations(hotel):
            if reservation["status"] == "cancelled" and reservation["id"] not in cancelled_ids:
                cancelled_ids.add(reservation["id"])
                dates = parse_range(reservation["arrival"], reservation["departure"])
                assert not any(is_overlapping(dates, booking) for booking in bookings)
