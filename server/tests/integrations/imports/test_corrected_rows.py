"""Whether a row with other dates corrects a reservation, or is another stay."""

import pytest

from tests.integrations.imports.support import (
    AIRBNB_ROW,
    BOOKING_ROW,
    LATER_ROW,
    PAST_ROW,
    REPRICED_ROW,
    SHEET_ROW,
    import_records,
    import_with_decision,
    list_stored_values,
    preview_records,
)

OTHER_ROW = SHEET_ROW | {"Guest": "Ana Novak", "Unit": "Unit B"}


@pytest.mark.usefixtures("imported_stay")
def test_row_that_is_another_stay_of_the_guest_is_added(hotel):
    import_with_decision(hotel, "create", LATER_ROW)

    assert list_stored_values(hotel, "arrival") == [("2027-07-03",), ("2027-07-06",)]


@pytest.mark.usefixtures("imported_stay")
def test_second_stay_beside_the_first_in_one_file_is_added(hotel):
    assert import_records(hotel, LATER_ROW, SHEET_ROW)["createCount"] == 1


@pytest.mark.usefixtures("imported_stay")
def test_returning_guest_in_an_unrelated_file_is_added(hotel):
    assert import_records(hotel, PAST_ROW)["createCount"] == 1


def test_corrected_month_is_recognized_in_a_file_that_repeats_other_rows(hotel):
    import_records(hotel, SHEET_ROW, OTHER_ROW)
    corrected_row = SHEET_ROW | {"Arrival": "2027-08-03", "Departure": "2027-08-05"}

    rows = preview_records(hotel, corrected_row, OTHER_ROW)

    assert [row["outcome"] for row in rows] == ["changed", "duplicate"]


def test_corrected_year_is_recognized_in_a_file_that_repeats_other_rows(hotel):
    mistyped_row = SHEET_ROW | {"Arrival": "2026-07-03", "Departure": "2026-07-05"}
    import_records(hotel, mistyped_row, OTHER_ROW)

    import_with_decision(hotel, "update", SHEET_ROW, OTHER_ROW)

    assert list_stored_values(hotel, "arrival", "status") == [("2027-07-03", "confirmed")] * 2


def test_booking_number_identifies_a_rescheduled_stay(hotel):
    import_records(hotel, AIRBNB_ROW)
    record = AIRBNB_ROW | {"Start date": "13/12/2027", "End date": "15/12/2027"}

    [row] = preview_records(hotel, record)

    assert (row["outcome"], row["change"]["isCertain"]) == ("changed", True)


def test_booking_number_matches_rebooking_instead_of_its_cancellation(hotel):
    stay = hotel.create_reservation(
        arrival="2027-07-03", departure="2027-07-05", externalReference=BOOKING_ROW["Book number"]
    )
    hotel.apply_action(hotel.apply_action(stay, "cancel"), "rebook")

    [row] = preview_records(hotel, BOOKING_ROW | {"Unit type": "Unit A"})

    assert row["outcome"] == "duplicate"


def test_equal_rows_with_other_prices_each_match_their_own_reservation(hotel):
    options = {"unitIdsByListing": {"Unit A": [hotel.unit_a_id, hotel.unit_b_id]}}
    records = [SHEET_ROW, REPRICED_ROW]
    import_records(hotel, *records, **options)

    results = [import_records(hotel, *items, **options) for items in (records, records[::-1])]

    assert [result["duplicateCount"] for result in results] == [2, 2]
