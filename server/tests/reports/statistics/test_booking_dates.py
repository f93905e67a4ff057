"""The dates from which and until which a reservation is on the books. Today is 10 June."""

import pytest

from tests.integrations.imports.support import (
    BOOKING_ROW,
    build_csv,
    import_content,
    import_records,
    import_with_decision,
    load_preview,
    preview_records,
)
from tests.support.exports import get_export
from tests.support.feeds import build_airbnb_stay, connect_feed, load_only_reservation
from tests.support.statistics import (
    JULY,
    build_stay_row,
    import_stay,
    load_pace,
    load_statistics,
)

JULY_STAY = {"arrival": "2027-07-10", "departure": "2027-07-12"}
OPTION = JULY_STAY | {"holdUntil": "2027-06-20T10:00:00Z"}
FEED_STAY = build_airbnb_stay("07-10", "07-12")


def list_booked_nights(hotel, *dates):
    return [load_pace(hotel, asOf=f"2027-{as_of}")["bookedNights"] for as_of in dates]


def load_july(hotel):
    return load_statistics(hotel, *JULY.values())


def test_reservation_counts_from_its_booking_date(hotel):
    hotel.create_reservation(**JULY_STAY)

    assert list_booked_nights(hotel, "06-09", "06-10") == [0, 2]


@pytest.mark.parametrize("action", ["cancel", "no-show"])
def test_reservation_counts_until_the_day_before_it_ends(hotel, clock, action):
    reservation = hotel.create_reservation(**JULY_STAY)
    clock.advance_time(days=15)
    hotel.reload_reservation(reservation)
    clock.advance_time(days=15)

    hotel.apply_action(reservation, action)

    assert list_booked_nights(hotel, "07-09", "07-10") == [2, 0]


def test_option_counts_from_its_confirmation(hotel, clock):
    option = hotel.create_reservation(**OPTION)
    clock.advance_time(days=2)

    hotel.apply_action(option, "confirm")

    assert list_booked_nights(hotel, "06-11", "06-12") == [0, 2]


def test_option_that_ended_never_counts(hotel, clock):
    option = hotel.create_reservation(**OPTION)
    clock.advance_time(days=2)

    hotel.apply_action(option, "cancel")

    assert list_booked_nights(hotel, "06-11") == [0]
    assert hotel.load_resource("/stats/outlook")["pickup"]["cancelledCount"] == 0


def test_stay_converted_to_a_block_never_counts(hotel, clock):
    connect_feed(hotel).sync_events(FEED_STAY)
    clock.advance_time(days=2)

    hotel.apply_action(load_only_reservation(hotel), "convert-to-block")

    assert list_booked_nights(hotel, "06-11") == [0]


@pytest.fixture
def restored_reservation(hotel, clock):
    reservation = hotel.create_reservation(**JULY_STAY)
    clock.advance_time(days=2)
    cancellation = hotel.apply_action(reservation, "cancel")
    clock.advance_time(days=2)
    return hotel.apply_action(cancellation, "rebook")


@pytest.mark.usefixtures("restored_reservation")
def test_restored_reservation_counts_once_from_its_first_booking_date(hotel):
    assert list_booked_nights(hotel, "06-09", "06-10", "06-13", "06-14") == [0, 2, 2, 2]


@pytest.mark.usefixtures("restored_reservation")
def test_restored_reservation_is_no_cancellation(hotel):
    statistics = load_july(hotel)

    assert (statistics["cancelledCount"], statistics["cancellationPct"]) == (0, 0)


@pytest.mark.usefixtures("restored_reservation")
def test_export_keeps_the_booking_date_of_a_restored_reservation(hotel, other_hotel):
    import_content(other_hotel, get_export(hotel, "reservations", **JULY).content)

    assert list_booked_nights(other_hotel, "06-09", "06-10") == [0, 2]


def test_restored_option_counts_from_the_day_that_it_is_restored(hotel, clock):
    cancellation = hotel.apply_action(hotel.create_reservation(**OPTION), "cancel")
    clock.advance_time(days=2)

    hotel.apply_action(cancellation, "rebook")

    assert list_booked_nights(hotel, "06-11", "06-12") == [0, 2]


def test_first_import_of_a_feed_has_no_booking_date(hotel):
    connect_feed(hotel).sync_events(FEED_STAY)

    assert load_july(hotel)["averageLeadTimeDays"] is None


def test_first_import_of_a_feed_is_booked_but_is_no_pickup(hotel):
    connect_feed(hotel).sync_events(FEED_STAY)

    pace = load_pace(hotel)

    assert (pace["bookedNights"], pace["pickupNights"]) == (2, 0)


def test_later_stay_of_a_feed_is_booked_when_it_appears(hotel, clock):
    feed = connect_feed(hotel)
    feed.sync_events(FEED_STAY)
    clock.advance_time(days=1)

    feed.sync_events(FEED_STAY, build_airbnb_stay("07-21", "07-22", number="HMAAAA0002"))

    assert load_july(hotel)["averageLeadTimeDays"] == 40


def test_import_reads_the_cancellation_date(hotel):
    import_stay(hotel, "2027-07-10", booked_on="2027-03-01", cancelled_on="2027-04-01")

    assert list_booked_nights(hotel, "02-28", "03-01", "03-31", "04-01") == [0, 2, 2, 0]


def test_import_reads_the_cancellation_time_of_booking_com(hotel):
    fields = {"Status": "cancelled_by_guest", "Cancellation date": "2027-04-01 23:30:00"}

    import_records(hotel, BOOKING_ROW | {"Unit type": "Unit A"} | fields)

    assert list_booked_nights(hotel, "03-31", "04-01") == [2, 0]


def test_cancellation_date_of_a_sold_stay_is_ignored(hotel):
    row = build_stay_row("2027-07-10", booked_on="2027-03-01")

    import_records(hotel, row | {"Cancellation date": "2027-04-01"})

    assert list_booked_nights(hotel, "06-10") == [2]


def test_unreadable_cancellation_date_is_only_a_warning(hotel):
    [row] = preview_records(hotel, build_stay_row("2027-07-10", cancelled_on="last week"))

    assert (row["outcome"], row["warnings"][0]["field"]) == ("create", "cancelledAt")


def test_cancellation_without_a_date_is_left_out(hotel):
    import_stay(hotel, "2027-07-10", booked_on="2027-03-01", cancelled_on="")

    assert list_booked_nights(hotel, "03-15") == [0]


def test_repeated_import_fills_in_the_missing_dates(hotel):
    import_stay(hotel, "2027-07-10", cancelled_on="")

    import_stay(hotel, "2027-07-10", booked_on="2027-03-01", cancelled_on="2027-04-01")

    assert list_booked_nights(hotel, "03-15", "04-01") == [2, 0]


def test_preview_counts_only_the_duplicates_that_bring_a_date(hotel):
    rows = [build_stay_row(day, booked_on="2027-03-01") for day in ("2027-07-01", "2027-07-10")]
    import_records(hotel, rows[0], rows[1] | {"Booked on": ""})

    preview = load_preview(hotel, build_csv(*rows))

    assert (preview["duplicateCount"], preview["dateCorrectionCount"]) == (2, 1)


def test_import_that_cancels_a_stored_stay_takes_the_date_from_the_file(hotel):
    row = BOOKING_ROW | {"Unit type": "Unit A", "Cancellation date": ""}
    import_records(hotel, row)

    import_with_decision(
        hotel, "update", row | {"Status": "cancelled_by_guest", "Cancellation date": "2027-06-01"}
    )

    assert list_booked_nights(hotel, "05-31", "06-01") == [2, 0]


def test_export_keeps_the_cancellation_date(hotel, other_hotel):
    import_stay(hotel, "2027-07-10", booked_on="2027-03-01", cancelled_on="2027-04-01")

    import_content(other_hotel, get_export(hotel, "reservations", **JULY).content)

    assert list_booked_nights(other_hotel, "03-31", "04-01") == [2, 0]
