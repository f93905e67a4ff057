"""A file, a calendar feed or the guest book can still hold the name of an erased booker."""

import pytest

from tests.integrations.imports.support import (
    BOOKING_ROW,
    SHEET_ROW,
    import_records,
    import_with_decision,
)
from tests.personal_data.support import LENAS_DATA_PATTERN, erase_main_guest, list_tables_with
from tests.reservations.contacts.support import EMAIL, MAY_DATES, PHONE, list_contacts
from tests.support.feeds import build_event, connect_feed, load_only_reservation

LENAS_ROW = SHEET_ROW | {
    "Guest": "Lena Hoffmann",
    "Arrival": MAY_DATES["arrival"],
    "Departure": MAY_DATES["departure"],
    "Email": EMAIL,
    "Phone": PHONE,
    "Note": "Lena comes by train.",
}
LENAS_EVENT = build_event("07-03", "07-05", "Lena Hoffmann", "stay-1")


@pytest.fixture
def feed(hotel):
    """A feed that still lists the stay of Lena, who has cancelled it and has been erased."""
    feed = connect_feed(hotel, "Booking.com")
    feed.sync_events(LENAS_EVENT)
    erase_main_guest(hotel, hotel.apply_action(load_only_reservation(hotel), "cancel"))
    return feed


def test_accepted_change_of_an_imported_row_stores_only_the_price(hotel, database):
    import_records(hotel, LENAS_ROW)
    erase_main_guest(hotel, load_only_reservation(hotel))

    import_with_decision(hotel, "update", LENAS_ROW | {"Price": "900"})

    assert load_only_reservation(hotel)["totalPrice"] == "900.00"
    assert list_tables_with(database, LENAS_DATA_PATTERN) == []


def test_import_does_not_repeat_a_cancellation_that_was_entered_by_hand(hotel, database):
    erase_main_guest(hotel, hotel.apply_action(hotel.create_reservation(**MAY_DATES), "cancel"))

    import_records(hotel, LENAS_ROW | {"Status": "cancelled"})

    assert list_tables_with(database, LENAS_DATA_PATTERN) == []


def test_cancellation_of_another_channel_is_not_taken_for_the_erased_one(hotel):
    erase_main_guest(hotel, hotel.apply_action(hotel.create_reservation(**MAY_DATES), "cancel"))

    import_records(
        hotel, LENAS_ROW | {"Guest": "Tom de Vries", "Channel": "Airbnb", "Status": "cancelled"}
    )

    assert len(list_contacts(hotel, "vries")) == 1


def test_import_does_not_name_the_stay_of_a_feed(hotel, database, feed):
    import_records(hotel, BOOKING_ROW | {"Unit type": "Unit A", "Status": "cancelled_by_guest"})

    assert list_tables_with(database, LENAS_DATA_PATTERN) == []


def test_poll_does_not_store_the_name_again(database, feed):
    feed.sync_events(LENAS_EVENT, build_event("08-01", "08-03", "Tom de Vries", "stay-2"))

    assert list_tables_with(database, LENAS_DATA_PATTERN) == []


def test_repeated_check_in_does_not_take_the_name_from_the_guest_book(hotel):
    stay = hotel.apply_action(hotel.create_checked_in_reservation(), "check-out")
    erase_main_guest(hotel, stay)

    for action in ("undo-check-out", "undo-check-in", "check-in"):
        stay = hotel.apply_action(hotel.reload_reservation(stay), action)

    assert (stay["mainGuestName"], list_contacts(hotel, "lena")) == ("Direct", [])
