import pytest

from tests.integrations.imports.support import (
    AIRBNB_ROW,
    BOOKING_ROW,
    SHEET_ROW,
    build_csv,
    build_upload,
    import_records,
    list_error_codes,
    list_reservations,
    pick_fields,
    preview_records,
)
from tests.support.clients import read_body, read_error
from tests.support.feeds import (
    build_airbnb_stay,
    build_booking_com_event,
    connect_feed,
    load_only_reservation,
)
from tests.support.statistics import load_statistics

DATES = {"arrival": "2027-07-03", "departure": "2027-07-05"}


@pytest.fixture
def feed_stay(hotel):
    event = build_airbnb_stay(**DATES, number=AIRBNB_ROW["Confirmation code"])
    connect_feed(hotel).sync_events(event)
    return load_only_reservation(hotel)


def import_unit_sheet(hotel, unit_id):
    return import_records(hotel, SHEET_ROW | {"Unit": ""}, unitIdsByListing={"": [unit_id]})


def post_with_key(hotel, record):
    upload = build_upload(hotel, build_csv(record))
    return hotel.owner.post("/imports", headers={"Idempotency-Key": "first"}, **upload)


@pytest.mark.parametrize(
    "record",
    [
        SHEET_ROW,
        SHEET_ROW | {"Status": "Cancelled"},
        BOOKING_ROW | {"Rooms": "2", "Unit type": "Unit A, Unit B"},
    ],
    ids=["confirmed", "cancelled", "two rooms"],
)
def test_second_import_adds_nothing(hotel, record):
    first_counts = import_records(hotel, record)

    counts = import_records(hotel, record)

    assert (counts["createCount"], counts["duplicateCount"]) == (0, first_counts["createCount"])


def test_row_imported_into_another_property_is_no_duplicate(hotel, other_hotel):
    import_records(other_hotel, AIRBNB_ROW)

    assert import_records(hotel, AIRBNB_ROW)["createCount"] == 1


def test_row_is_recognized_after_its_reservation_was_edited(hotel):
    import_records(hotel, SHEET_ROW)
    [reservation] = list_reservations(hotel)
    hotel.update_reservation(reservation, arrival="2027-08-01", departure="2027-08-02")

    assert import_records(hotel, SHEET_ROW)["duplicateCount"] == 1


def test_reservation_entered_by_hand_is_not_imported_again(hotel):
    hotel.create_reservation(**DATES, mainGuestName="Kovacic Ziga", totalPrice="1200.50")

    assert import_records(hotel, SHEET_ROW)["duplicateCount"] == 1


def test_row_is_recognized_after_its_reservation_was_cancelled(hotel):
    import_records(hotel, SHEET_ROW)
    [reservation] = list_reservations(hotel)
    hotel.apply_action(reservation, "cancel")

    assert import_records(hotel, SHEET_ROW)["duplicateCount"] == 1


def test_reservation_entered_by_hand_is_recognized_after_an_edit_between_imports(hotel):
    reservation = hotel.create_reservation(**DATES, mainGuestName=SHEET_ROW["Guest"])
    import_records(hotel, SHEET_ROW)
    hotel.update_reservation(reservation, arrival="2027-08-01", departure="2027-08-02")

    [row] = preview_records(hotel, SHEET_ROW)

    assert row["change"]["reservationId"] == reservation["id"]


def test_guest_in_the_sheets_of_two_units_gets_both_units(hotel):
    import_unit_sheet(hotel, hotel.unit_a_id)

    assert import_unit_sheet(hotel, hotel.unit_b_id)["createCount"] == 1


def test_sheet_of_one_unit_is_recognized_after_an_edit(hotel):
    import_unit_sheet(hotel, hotel.unit_a_id)
    [reservation] = list_reservations(hotel)
    hotel.update_reservation(reservation, arrival="2027-08-01", departure="2027-08-02")

    assert import_unit_sheet(hotel, hotel.unit_a_id)["duplicateCount"] == 1


def test_row_fills_in_a_stay_from_a_feed(hotel, feed_stay):
    import_records(hotel, AIRBNB_ROW)

    expected = {"mainGuestName": "Tom de Vries", "totalPrice": "1096.50", "priceEstimated": False}
    assert pick_fields(hotel.reload_reservation(feed_stay), expected) == expected


def test_feed_stay_without_a_booking_number_is_matched_by_unit_and_dates(hotel):
    connect_feed(hotel, "Booking.com").sync_events(build_booking_com_event(**DATES))

    import_records(hotel, BOOKING_ROW | {"Unit type": "Unit A"})

    assert load_only_reservation(hotel)["mainGuestName"] == "Lena Hoffmann"


@pytest.mark.usefixtures("feed_stay")
def test_filled_in_price_reaches_the_statistics(hotel):
    import_records(hotel, AIRBNB_ROW)

    assert load_statistics(hotel, "2027-07-01", "2027-07-31")["revenue"] == "1096.50"


@pytest.mark.usefixtures("feed_stay")
def test_row_of_another_channel_overlaps_a_stay_from_a_feed(hotel):
    [row] = preview_records(hotel, BOOKING_ROW | {"Unit type": "Unit A"})

    assert list_error_codes(row) == ["overlap"]


def test_retry_with_the_same_key_returns_the_first_result(hotel):
    post_with_key(hotel, SHEET_ROW)

    assert read_body(post_with_key(hotel, SHEET_ROW))["createCount"] == 1


def test_same_key_with_another_file_is_refused(hotel):
    post_with_key(hotel, SHEET_ROW)

    assert read_error(post_with_key(hotel, AIRBNB_ROW)) == (422, "idempotency_key_reused")
