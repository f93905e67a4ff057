import pytest

from tests.support.feeds import (
    PAST_EVENT,
    build_airbnb_stay,
    build_booking_com_event,
    list_double_bookings,
    load_only_reservation,
)

STAY = build_airbnb_stay("06-11", "06-16")


def is_unlisted(hotel):
    return load_only_reservation(hotel)["feedLink"]["isUnlisted"]


@pytest.fixture
def unlisted_after_arrival(airbnb, clock):
    airbnb.sync_events(STAY)
    clock.advance_time(days=2)
    airbnb.sync_until_settled()


def test_listed_stay_is_not_marked(airbnb, hotel):
    airbnb.sync_events(STAY)

    assert not is_unlisted(hotel)


@pytest.mark.parametrize("events", [[PAST_EVENT], []], ids=["missing", "empty calendar"])
def test_stay_is_marked_while_its_cancellation_is_pending(airbnb, hotel, events):
    airbnb.sync_events(STAY)

    airbnb.sync_events(*events)

    assert is_unlisted(hotel)


def test_stay_remains_marked_after_its_arrival_day(airbnb, hotel, unlisted_after_arrival):
    airbnb.sync_repeatedly(1, interval_minutes=24 * 60)

    assert is_unlisted(hotel)


def test_mark_ends_when_the_stay_is_listed_again(airbnb, hotel, unlisted_after_arrival):
    airbnb.sync_events(STAY)

    assert not is_unlisted(hotel)
    assert list_double_bookings(hotel) == []


def test_unlisted_stay_closes_its_nights_on_its_channel(airbnb, unlisted_after_arrival):
    assert airbnb.download_export() == [("06-11", "06-16", "Reserved")]


def test_other_booking_on_its_nights_is_a_double_booking(airbnb, hotel, unlisted_after_arrival):
    airbnb.sync_events(build_airbnb_stay("06-13", "06-16", number="HMAAAA0002"))

    assert len(list_double_bookings(hotel)) == 1


def test_echo_does_not_end_the_mark(booking_com, hotel, clock):
    booking_com.sync_events(build_booking_com_event("06-11", "06-16"))
    clock.advance_time(days=2)
    booking_com.sync_until_settled()
    booking_com.download_export()

    booking_com.sync_events(build_booking_com_event("06-12", "06-16"))

    assert is_unlisted(hotel)


@pytest.mark.parametrize("events", [[PAST_EVENT], []], ids=["missing", "empty calendar"])
def test_stay_that_leaves_the_feed_after_its_end_is_not_marked(airbnb, hotel, clock, events):
    airbnb.sync_events(STAY)
    clock.advance_time(days=6)

    airbnb.sync_events(*events)

    assert not is_unlisted(hotel)
