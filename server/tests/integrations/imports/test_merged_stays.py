"""Back-to-back Booking.com stays, which its calendar lists as one range."""

import pytest

from tests.integrations.imports.support import (
    BOOKING_ROW,
    import_records,
    list_error_codes,
    list_stored_values,
)
from tests.support.feeds import (
    connect_feed,
    list_double_bookings,
    list_stay_dates,
    settle_ranges,
    sync_ranges,
)

FIRST_ROW = BOOKING_ROW | {"Unit type": "Unit A"}
SECOND_ROW = FIRST_ROW | {
    "Book number": "4100000002",
    "Guest name(s)": "Marco Rossi",
    "Check-in": "2027-07-05",
    "Check-out": "2027-07-08",
    "Price": "330 EUR",
}
MERGED_DATES = ("07-03", "07-08")
SPLIT_DATES = [("07-03", "07-05"), ("07-05", "07-08")]


@pytest.fixture
def feed(hotel):
    feed = connect_feed(hotel, "Booking.com")
    sync_ranges(feed, MERGED_DATES)
    return feed


@pytest.mark.usefixtures("feed")
def test_rows_split_and_name_the_merged_stay(hotel):
    import_records(hotel, SECOND_ROW, FIRST_ROW)

    assert list_stored_values(hotel, "mainGuestName", "departure", "totalPrice") == [
        ("Lena Hoffmann", "2027-07-05", "200.00"),
        ("Marco Rossi", "2027-07-08", "330.00"),
    ]


def test_later_polls_keep_the_split(hotel, feed):
    import_records(hotel, FIRST_ROW, SECOND_ROW)

    settle_ranges(feed, MERGED_DATES)

    assert (list_stay_dates(hotel), list_double_bookings(hotel)) == (SPLIT_DATES, [])


@pytest.mark.parametrize("remaining_dates", SPLIT_DATES)
def test_feed_cancels_one_of_the_split_stays(hotel, feed, remaining_dates):
    import_records(hotel, FIRST_ROW, SECOND_ROW)

    settle_ranges(feed, remaining_dates)

    assert list_stay_dates(hotel) == [remaining_dates]
    assert list_stored_values(hotel, "status") == [("cancelled",), ("confirmed",)]


@pytest.mark.usefixtures("feed")
def test_second_import_changes_nothing(hotel):
    import_records(hotel, FIRST_ROW, SECOND_ROW)

    assert import_records(hotel, FIRST_ROW, SECOND_ROW)["duplicateCount"] == 2


def test_row_splits_an_extension_off_a_stay_that_was_imported_before(hotel):
    feed = connect_feed(hotel, "Booking.com")
    sync_ranges(feed, SPLIT_DATES[0])
    import_records(hotel, FIRST_ROW)
    sync_ranges(feed, MERGED_DATES)

    import_records(hotel, FIRST_ROW, SECOND_ROW)

    assert list_stay_dates(hotel) == SPLIT_DATES


@pytest.mark.parametrize(
    ("cells", "expected_codes"),
    [
        ({"Check-out": "2027-07-07"}, [["overlap"], ["overlap"]]),
        ({"Adults": "9"}, [["related_row_failed"], ["too_many_guests"]]),
    ],
)
@pytest.mark.usefixtures("feed")
def test_stay_is_not_split_unless_every_night_stays_held(hotel, cells, expected_codes):
    rows = import_records(hotel, FIRST_ROW, SECOND_ROW | cells)["errorRows"]

    assert list(map(list_error_codes, rows)) == expected_codes
    assert list_stay_dates(hotel) == [MERGED_DATES]
