import pytest

from tests.support.clients import read_body
from tests.support.feeds import (
    PAST_EVENT,
    build_airbnb_stay,
    build_booking_com_event,
    build_event,
    create_direct_stay,
    list_double_bookings,
    list_stay_dates,
    sync_ranges,
)

ECHO = build_booking_com_event("06-20", "06-23")


@pytest.fixture
def exported_stay(hotel, booking_com):
    reservation = create_direct_stay(hotel, "06-20", "06-23")
    booking_com.download_export()
    return reservation


@pytest.fixture
def withdrawn_stay(hotel, booking_com, exported_stay):
    booking_com.sync_events(ECHO)
    hotel.apply_action(exported_stay, "cancel")
    booking_com.download_export()


def test_echo_is_listed_on_the_feed_and_is_no_double_booking(booking_com, hotel, exported_stay):
    detail = booking_com.sync_events(ECHO)

    assert [echo["arrival"] for echo in detail["echoes"]] == ["2027-06-20"]
    assert list_double_bookings(hotel) == []


@pytest.mark.parametrize(("hours", "expected"), [(71, []), (72, [("06-20", "06-23")])])
def test_withdrawn_range_counts_as_an_echo_for_72_hours(
    booking_com, hotel, withdrawn_stay, hours, expected
):
    booking_com.sync_repeatedly(1, interval_minutes=hours * 60)

    assert list_stay_dates(hotel) == expected


def test_event_after_the_echo_has_ended_is_a_booking(booking_com, hotel, withdrawn_stay):
    booking_com.sync_events(PAST_EVENT)

    booking_com.sync_events(ECHO)

    assert list_stay_dates(hotel) == [("06-20", "06-23")]


@pytest.mark.parametrize(("minutes", "expected"), [(14, []), (15, [("06-20", "06-23")])])
def test_withdrawn_range_that_is_unlisted_after_15_minutes_has_no_echo(
    booking_com, hotel, exported_stay, minutes, expected
):
    booking_com.sync_events(PAST_EVENT)
    hotel.apply_action(exported_stay, "cancel")
    booking_com.download_export()
    booking_com.sync_repeatedly(1, interval_minutes=minutes)

    booking_com.sync_events(ECHO)

    assert list_stay_dates(hotel) == expected


def test_booking_merged_with_an_echo_gets_only_its_own_nights(booking_com, hotel, exported_stay):
    booking_com.sync_events(ECHO)

    booking_com.sync_events(build_booking_com_event("06-20", "06-26"))

    assert list_stay_dates(hotel) == [("06-20", "06-23"), ("06-23", "06-26")]


@pytest.mark.parametrize(
    "event",
    [
        build_airbnb_stay("06-20", "06-23"),
        build_booking_com_event("06-22", "06-25"),
        build_booking_com_event("06-21", "06-22"),
        build_booking_com_event("06-20", "06-22"),
        build_booking_com_event("06-21", "06-23"),
        build_event("06-21", "06-22", "Ana Novak", "1"),
    ],
    ids=["reserved", "partly covered", "inside", "same arrival", "same departure", "named"],
)
def test_event_that_cannot_be_an_echo_is_a_double_booking(booking_com, hotel, exported_stay, event):
    booking_com.sync_events(event)

    assert len(list_double_bookings(hotel)) == 1


@pytest.mark.parametrize("dates", [("06-18", "06-26"), ("06-20", "06-26"), ("06-18", "06-23")])
def test_new_range_around_an_exported_stay_is_a_double_booking(
    booking_com, hotel, exported_stay, dates
):
    sync_ranges(booking_com, dates)

    assert len(list_double_bookings(hotel)) == 1


def test_adjacent_stays_listed_as_one_range_are_an_echo(booking_com, hotel, exported_stay):
    create_direct_stay(hotel, "06-23", "06-26")
    booking_com.download_export()

    detail = booking_com.sync_events(build_booking_com_event("06-20", "06-26"))

    assert (len(detail["echoes"]), list_double_bookings(hotel)) == (1, [])


@pytest.mark.parametrize("arrival", ["06-21", "06-22"], ids=["today", "channel is a day ahead"])
def test_echo_of_a_stay_in_progress_may_advance(booking_com, hotel, clock, exported_stay, arrival):
    booking_com.sync_events(ECHO)
    clock.set_time("2027-06-21T10:00:00Z")

    booking_com.sync_until_settled(build_booking_com_event(arrival, "06-23"))

    assert list_double_bookings(hotel) == []


@pytest.mark.parametrize(
    "ranges",
    [[("06-20", "06-23")], [("06-20", "06-21"), ("06-21", "06-22"), ("06-22", "06-23")]],
    ids=["merged", "separate"],
)
def test_echo_around_a_double_booking_adds_no_other(booking_com, hotel, exported_stay, ranges):
    sync_ranges(booking_com, ("06-21", "06-22"))

    sync_ranges(booking_com, *ranges)

    [item] = list_double_bookings(hotel)
    assert (item["arrival"], item["departure"]) == ("2027-06-21", "2027-06-22")


def test_echo_titled_blocked_is_not_exported(airbnb, booking_com, exported_stay):
    booking_com.sync_events(build_event("06-20", "06-23", "Blocked", "1"))

    assert airbnb.download_export() == [("06-20", "06-23", "Reserved")]


def test_range_that_the_channel_has_not_downloaded_has_no_echo(booking_com, hotel):
    create_direct_stay(hotel, "06-20", "06-23")

    booking_com.sync_events(ECHO)

    assert len(list_double_bookings(hotel)) == 1


def test_feed_with_bookings_only_has_no_echo(booking_com, hotel, owner, exported_stay):
    read_body(owner.put(booking_com.path, {"bookingsOnly": True}))

    booking_com.sync_events(ECHO)

    assert len(list_double_bookings(hotel)) == 1


def test_owner_can_declare_an_echo_a_real_booking(booking_com, hotel, owner, exported_stay):
    [echo] = booking_com.sync_events(ECHO)["echoes"]

    owner.post(f"/feed-echoes/{echo['id']}/convert-to-booking")
    booking_com.sync_until_settled(ECHO)

    assert len(list_double_bookings(hotel)) == 1


def test_reservation_of_the_same_channel_stays_exported_despite_its_echo(booking_com, hotel):
    booking_com.sync_events(PAST_EVENT)
    create_direct_stay(hotel, "06-20", "06-23", channelId=hotel.find_channel_id("Booking.com"))
    booking_com.download_export()

    booking_com.sync_events(ECHO)

    assert booking_com.download_export() == [("06-20", "06-23", "Reserved")]
