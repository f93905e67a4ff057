"""Updates that depend on the nights of other stays, or that a status rules out."""

import pytest

from tests.integrations.imports.support import (
    BOOKING_ROW,
    LATER_ROW,
    PAST_ROW,
    SHEET_ROW,
    import_records,
    import_with_decision,
    list_error_codes,
    list_stored_values,
    preview_records,
)


@pytest.mark.parametrize(
    ("status", "expected_status"), [("No-show", "no_show"), ("Cancelled", "cancelled")]
)
def test_new_row_takes_the_nights_that_an_update_frees(hotel, status, expected_status):
    import_records(hotel, PAST_ROW)
    records = [PAST_ROW | {"Status": status}, PAST_ROW | {"Guest": "Ana Novak"}]

    import_with_decision(hotel, "update", *records)

    assert list_stored_values(hotel, "mainGuestName", "status") == [
        ("Ana Novak", "checked_out"),
        ("Žiga Kovačič", expected_status),
    ]


def test_stay_takes_the_nights_that_a_later_update_frees(hotel):
    next_row = LATER_ROW | {"Guest": "Ana Novak"}
    import_records(hotel, SHEET_ROW, next_row)
    records = [SHEET_ROW | {"Departure": "2027-07-07"}, next_row | {"Arrival": "2027-07-07"}]

    assert import_with_decision(hotel, "update", *records)["updateCount"] == 2


@pytest.mark.usefixtures("imported_stay")
def test_update_onto_held_nights_is_reported(hotel):
    other = hotel.create_reservation(arrival="2027-07-06", departure="2027-07-07")

    [row] = import_with_decision(hotel, "update", LATER_ROW)["errorRows"]

    assert [(error["code"], error["value"]) for error in row["errors"]] == [
        ("overlap", other["reference"])
    ]


@pytest.mark.usefixtures("imported_stay")
def test_failed_update_keeps_its_nights_from_a_new_row(hotel):
    records = [LATER_ROW | {"Adults": "9"}, SHEET_ROW | {"Guest": "Ana Novak"}]

    rows = import_with_decision(hotel, "update", *records)["errorRows"]

    assert list(map(list_error_codes, rows)) == [["too_many_guests"], ["overlap"]]


@pytest.mark.parametrize(
    ("cells", "expected_code"),
    [({"Status": "No-show"}, "cancelled_in_file"), ({"Departure": "2027-06-13"}, "dates_differ")],
)
def test_stay_whose_guests_have_checked_in_is_not_changed(hotel, cells, expected_code):
    hotel.create_checked_in_reservation(externalReference="4100000001")
    dates = {"Arrival": "2027-06-10", "Departure": "2027-06-12", "Booking number": "4100000001"}

    [row] = import_with_decision(hotel, "update", SHEET_ROW | dates | cells)["errorRows"]

    assert list_error_codes(row) == [expected_code]


@pytest.mark.usefixtures("imported_stay")
def test_no_show_before_the_arrival_is_reported(hotel):
    [row] = import_with_decision(hotel, "update", SHEET_ROW | {"Status": "No-show"})["errorRows"]

    assert list_error_codes(row) == ["no_show_before_arrival"]


def test_row_that_is_no_longer_cancelled_is_reported(hotel):
    import_records(hotel, SHEET_ROW | {"Status": "Cancelled"})

    [row] = preview_records(hotel, SHEET_ROW)

    assert list_error_codes(row) == ["cancelled_in_keyrack"]


def test_rescheduled_row_of_a_no_show_is_reported(hotel):
    no_show = hotel.create_reservation(externalReference=BOOKING_ROW["Book number"])
    hotel.apply_action(no_show, "no-show", releaseNights=True)

    [row] = preview_records(hotel, BOOKING_ROW | {"Unit type": "Unit A"})

    assert list_error_codes(row) == ["cancelled_in_keyrack"]
