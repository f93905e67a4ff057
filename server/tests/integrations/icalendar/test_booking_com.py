import pytest

from tests.support.clients import read_body, read_error
from tests.support.feeds import (
    create_direct_stay,
    list_blocks,
    list_double_bookings,
    list_reservations,
    list_stay_dates,
    load_attention_counts,
    load_only_reservation,
    settle_ranges,
    sync_ranges,
)

BOOKING_WINDOW_END = ("2028-03-01", "2028-12-10")


@pytest.mark.parametrize(("departure", "expected_counts"), [("07-20", (1, 0)), ("07-21", (0, 1))])
def test_event_of_up_to_30_nights_is_a_booking_and_a_longer_one_a_block(
    booking_com, hotel, departure, expected_counts
):
    sync_ranges(booking_com, ("06-20", departure))

    assert (len(list_reservations(hotel)), len(list_blocks(hotel))) == expected_counts


def test_daily_new_uid_of_a_stay_in_progress_changes_nothing(booking_com, hotel, clock):
    sync_ranges(booking_com, ("06-10", "06-14"))
    clock.advance_time(days=2)

    settle_ranges(booking_com, ("06-12", "06-14"))

    assert load_only_reservation(hotel)["version"] == 1


def test_range_merged_with_an_ended_stay_starts_after_it(booking_com, hotel):
    create_direct_stay(hotel, "06-05", "06-08")

    sync_ranges(booking_com, ("06-05", "06-14"))

    assert list_stay_dates(hotel) == [("06-05", "06-08"), ("06-08", "06-14")]


def test_closure_in_progress_stays_a_block_when_it_gets_short(booking_com, hotel, clock):
    sync_ranges(booking_com, ("06-10", "07-15"))
    clock.advance_time(days=10)

    sync_ranges(booking_com, ("06-20", "07-15"))

    assert (len(list_reservations(hotel)), len(list_blocks(hotel))) == (0, 1)


@pytest.mark.parametrize(
    ("earlier_ranges", "later_ranges", "expected"),
    [
        pytest.param(
            [("06-20", "06-23"), ("06-23", "06-26")],
            [("06-20", "06-26")],
            [("06-20", "06-23"), ("06-23", "06-26")],
            id="merged",
        ),
        pytest.param(
            [("06-20", "06-22"), ("06-24", "06-26")],
            [("06-20", "06-26")],
            [("06-20", "06-22"), ("06-22", "06-24"), ("06-24", "06-26")],
            id="gap booked",
        ),
        pytest.param(
            [("06-20", "06-25")],
            [("06-20", "06-25"), ("06-22", "06-28")],
            [("06-20", "06-25"), ("06-25", "06-28")],
            id="overlapping",
        ),
        pytest.param(
            [("06-20", "06-25")], [("06-20", "06-22")], [("06-20", "06-22")], id="shortened"
        ),
        pytest.param(
            [("06-20", "06-25")], [("06-22", "06-27")], [("06-22", "06-27")], id="shifted"
        ),
        pytest.param(
            [("06-20", "06-28")],
            [("06-20", "06-23"), ("06-26", "06-28")],
            [("06-20", "06-23"), ("06-26", "06-28")],
            id="split",
        ),
        pytest.param(
            [("06-20", "08-20")], [("07-01", "07-04")], [("07-01", "07-04")], id="reopened"
        ),
    ],
)
def test_changed_ranges_hold_each_listed_night_once(
    booking_com, hotel, earlier_ranges, later_ranges, expected
):
    sync_ranges(booking_com, *earlier_ranges)

    settle_ranges(booking_com, *later_ranges)

    assert list_stay_dates(hotel) == expected
    assert len(list_reservations(hotel)) == len(expected)
    assert list_double_bookings(hotel) == list_blocks(hotel) == []


def test_stay_that_merges_with_an_18_month_closure_is_kept_beside_a_block(booking_com, hotel):
    sync_ranges(booking_com, ("06-20", "06-23"))

    settle_ranges(booking_com, ("06-20", "2028-12-10"))

    assert list_stay_dates(hotel) == [("06-20", "06-23")]
    assert [(item["from"], item["to"]) for item in list_blocks(hotel)] == [
        ("2027-06-23", "2028-12-09")
    ]


def test_rebooking_under_the_uid_of_a_cancelled_stay_is_a_new_reservation(booking_com, hotel):
    sync_ranges(booking_com, ("06-20", "06-23"))
    settle_ranges(booking_com)

    sync_ranges(booking_com, ("06-20", "06-23"))

    assert [item["status"] for item in list_reservations(hotel)] == ["cancelled", "confirmed"]


def test_blocks_are_exported_except_the_end_of_the_booking_window(booking_com, airbnb):
    sync_ranges(booking_com, ("07-01", "08-15"), BOOKING_WINDOW_END)

    assert airbnb.download_export() == [("07-01", "08-15", "Not available")]


@pytest.fixture
def extended_stay(booking_com, hotel):
    sync_ranges(booking_com, ("06-20", "06-23"))
    sync_ranges(booking_com, ("06-20", "06-26"))
    return load_only_reservation(hotel)


def test_grown_range_extends_the_stay_and_asks_for_attention(hotel, extended_stay):
    assert extended_stay["departure"] == "2027-06-26"
    assert load_attention_counts(hotel) == {"extended_stay": 1}


@pytest.mark.parametrize(
    ("same_guest", "expected"),
    [(True, [("06-20", "06-26")]), (False, [("06-20", "06-23"), ("06-23", "06-26")])],
)
def test_answer_keeps_or_splits_an_extension(
    booking_com, hotel, extended_stay, same_guest, expected
):
    hotel.apply_action(extended_stay, "extension-answer", sameGuest=same_guest)

    settle_ranges(booking_com, ("06-20", "06-26"))

    assert list_stay_dates(hotel) == expected
    assert load_attention_counts(hotel) == {}


def test_reservation_converted_to_a_block_stays_one(booking_com, hotel):
    sync_ranges(booking_com, ("06-20", "06-23"))

    hotel.apply_action(load_only_reservation(hotel), "convert-to-block")
    settle_ranges(booking_com, ("06-20", "06-23"))

    assert (list_stay_dates(hotel), len(list_blocks(hotel))) == ([], 1)


def test_reservation_converted_to_a_block_is_absent_from_the_cancellation_rate(booking_com, hotel):
    sync_ranges(booking_com, ("06-20", "06-23"))
    hotel.apply_action(load_only_reservation(hotel), "convert-to-block")
    hotel.apply_action(hotel.create_reservation(), "cancel")

    statistics = hotel.load_resource("/stats", {"from": "2027-06-01", "to": "2027-06-30"})

    assert (statistics["cancelledCount"], statistics["cancellationPct"]) == (1, 100)


def test_block_converted_to_a_reservation_stays_one(booking_com, hotel, owner):
    sync_ranges(booking_com, ("06-20", "08-01"))

    read_body(owner.post(f"/blocks/{list_blocks(hotel)[0]['id']}/convert-to-reservation"))
    settle_ranges(booking_com, ("06-20", "08-01"))

    assert (list_stay_dates(hotel), list_blocks(hotel)) == ([("06-20", "08-01")], [])


def test_block_of_a_feed_cannot_be_deleted(booking_com, hotel, owner):
    sync_ranges(booking_com, ("06-20", "08-01"))

    response = owner.delete(f"/blocks/{list_blocks(hotel)[0]['id']}")

    assert read_error(response) == (422, "block_from_channel")
