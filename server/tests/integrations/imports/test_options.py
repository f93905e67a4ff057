"""A row that matches an option."""

import pytest

from tests.integrations.imports.support import (
    SHEET_ROW,
    import_with_decision,
    list_error_codes,
    list_stored_values,
    preview_records,
)


@pytest.fixture(autouse=True)
def option(hotel):
    return hotel.create_reservation(
        arrival=SHEET_ROW["Arrival"],
        departure=SHEET_ROW["Departure"],
        mainGuestName=SHEET_ROW["Guest"],
        holdUntil="2027-06-13T10:00:00Z",
    )


def test_row_is_offered_as_a_change(hotel):
    [row] = preview_records(hotel, SHEET_ROW)

    assert row["outcome"] == "changed"


@pytest.mark.parametrize(
    ("action", "cells", "expected_status"),
    [
        ("update", {}, "confirmed"),
        ("update", {"Status": "Cancelled"}, "cancelled"),
        ("keep", {}, "tentative"),
    ],
)
def test_decision_sets_the_status(hotel, action, cells, expected_status):
    import_with_decision(hotel, action, SHEET_ROW | cells)

    assert list_stored_values(hotel, "status") == [(expected_status,)]


def test_kept_option_is_not_offered_again(hotel):
    import_with_decision(hotel, "keep", SHEET_ROW)

    [row] = preview_records(hotel, SHEET_ROW)

    assert row["outcome"] == "duplicate"


def test_confirmed_option_takes_the_dates_and_price_of_its_row(hotel):
    import_with_decision(hotel, "update", SHEET_ROW | {"Departure": "2027-07-06"})

    assert list_stored_values(hotel, "status", "holdUntil", "departure", "totalPrice") == [
        ("confirmed", None, "2027-07-06", "1200.50")
    ]


def test_row_of_another_guest_does_not_take_the_nights_of_an_option(hotel):
    [row] = preview_records(hotel, SHEET_ROW | {"Guest": "Ana Novak"})

    assert list_error_codes(row) == ["overlap"]
