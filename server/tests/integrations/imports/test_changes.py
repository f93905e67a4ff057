"""A corrected or later file whose rows differ from their stored reservations."""

import pytest

from tests.integrations.imports.support import (
    AIRBNB_ROW,
    BOOKING_ROW,
    SHEET_ROW,
    build_decisions,
    import_records,
    import_with_decision,
    list_differences,
    list_error_codes,
    list_reservations,
    list_stored_values,
    preview_records,
)
from tests.support.clients import read_body
from tests.support.statistics import load_statistics

PAST_ROW = SHEET_ROW | {"Arrival": "2027-05-01", "Departure": "2027-05-03"}
LATER_ROW = SHEET_ROW | {"Arrival": "2027-07-06", "Departure": "2027-07-08"}
REPRICED_ROW = SHEET_ROW | {"Price": "120"}
OTHER_ROW = SHEET_ROW | {"Guest": "Ana Novak", "Unit": "Unit B"}
TWO_ROOM_ROW = BOOKING_ROW | {"Rooms": "2", "Unit type": "Unit A, Unit B"}
CORRECTIONS = pytest.mark.parametrize(
    ("cells", "field", "stored_value", "file_value"),
    [
        ({"Price": "120"}, "totalPrice", "1200.50", "120.00"),
        ({"Departure": "2027-07-06"}, "departure", "2027-07-05", "2027-07-06"),
        ({"Unit": "Unit B"}, "unitName", "Unit A", "Unit B"),
        ({"Adults": "1"}, "adults", 2, 1),
        ({"Guest": "Žiga Kovačec"}, "mainGuestName", "Žiga Kovačič", "Žiga Kovačec"),
        ({"Status": "Cancelled"}, "status", "confirmed", "cancelled"),
    ],
)


@pytest.fixture
def reservation(hotel):
    import_records(hotel, SHEET_ROW)
    return list_reservations(hotel)[0]


@CORRECTIONS
@pytest.mark.usefixtures("reservation")
def test_preview_shows_the_difference(hotel, cells, field, stored_value, file_value):
    [row] = preview_records(hotel, SHEET_ROW | cells)

    assert row["outcome"] == "changed"
    assert list_differences(row) == [(field, stored_value, file_value)]


@CORRECTIONS
@pytest.mark.usefixtures("reservation")
def test_difference_is_stored_only_after_a_decision(hotel, cells, field, stored_value, file_value):
    import_records(hotel, SHEET_ROW | cells)
    assert list_stored_values(hotel, field) == [(stored_value,)]

    import_with_decision(hotel, "update", SHEET_ROW | cells)

    assert list_stored_values(hotel, field) == [(file_value,)]


@pytest.mark.parametrize("action", ["update", "keep", "create"])
@pytest.mark.usefixtures("reservation")
def test_decided_row_is_not_offered_again(hotel, action):
    import_with_decision(hotel, action, LATER_ROW)

    assert import_records(hotel, LATER_ROW)["duplicateCount"] == 1


@pytest.mark.usefixtures("reservation")
def test_kept_row_shows_the_stored_price(hotel):
    import_with_decision(hotel, "keep", REPRICED_ROW)

    [row] = preview_records(hotel, REPRICED_ROW)

    assert (row["outcome"], row["totalPrice"]) == ("duplicate", "1200.50")


@pytest.mark.usefixtures("reservation")
def test_row_that_is_another_stay_of_the_guest_is_added(hotel):
    import_with_decision(hotel, "create", LATER_ROW)

    assert list_stored_values(hotel, "arrival") == [("2027-07-03",), ("2027-07-06",)]


@pytest.mark.usefixtures("reservation")
def test_second_stay_beside_the_first_in_one_file_is_added(hotel):
    assert import_records(hotel, LATER_ROW, SHEET_ROW)["createCount"] == 1


@pytest.mark.usefixtures("reservation")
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


@pytest.mark.parametrize("price", ["250.00", "200.00"])
def test_real_price_replaces_an_estimate_without_a_decision(hotel, price):
    import_records(hotel, SHEET_ROW | {"Price": ""})

    import_records(hotel, SHEET_ROW | {"Price": price})

    assert list_stored_values(hotel, "totalPrice", "priceEstimated") == [(price, False)]


def test_estimate_follows_updated_dates(hotel):
    import_records(hotel, SHEET_ROW | {"Price": ""})

    import_with_decision(hotel, "update", SHEET_ROW | {"Price": "", "Departure": "2027-07-06"})

    assert list_stored_values(hotel, "totalPrice", "priceEstimated") == [("300.00", True)]


@pytest.mark.parametrize("status", ["No-show", "Cancelled"])
def test_past_stay_that_did_not_take_place_leaves_the_revenue(hotel, status):
    import_records(hotel, PAST_ROW)

    import_with_decision(hotel, "update", PAST_ROW | {"Status": status})

    assert load_statistics(hotel, "2027-05-01", "2027-05-31")["revenue"] == "0.00"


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


@pytest.mark.usefixtures("reservation")
def test_update_onto_held_nights_is_reported(hotel):
    other = hotel.create_reservation(arrival="2027-07-06", departure="2027-07-07")

    [row] = import_with_decision(hotel, "update", LATER_ROW)["errorRows"]

    assert [(error["code"], error["value"]) for error in row["errors"]] == [
        ("overlap", other["reference"])
    ]


@pytest.mark.usefixtures("reservation")
def test_failed_update_keeps_its_nights_from_a_new_row(hotel):
    records = [LATER_ROW | {"Adults": "9"}, SHEET_ROW | {"Guest": "Ana Novak"}]

    rows = import_with_decision(hotel, "update", *records)["errorRows"]

    assert list(map(list_error_codes, rows)) == [["too_many_guests"], ["overlap"]]


def test_decision_does_not_overwrite_a_later_edit(hotel, reservation):
    decisions = build_decisions(preview_records(hotel, REPRICED_ROW), "update")
    hotel.update_reservation(reservation, totalPrice="999.00")

    result = import_records(hotel, REPRICED_ROW, decisions=decisions)

    assert (result["updateCount"], result["changedCount"]) == (0, 1)
    assert list_stored_values(hotel, "totalPrice") == [("999.00",)]


def test_unchanged_row_does_not_offer_to_undo_an_edit(hotel, reservation):
    hotel.update_reservation(reservation, totalPrice="999.00", adults=1)

    [row] = preview_records(hotel, SHEET_ROW)

    assert (row["outcome"], row["totalPrice"], row["adults"]) == ("duplicate", "999.00", 1)


def test_updated_price_keeps_a_move_made_in_keyrack(hotel, reservation):
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-07-04")

    import_with_decision(hotel, "update", REPRICED_ROW)

    assert list_stored_values(hotel, "unitName", "totalPrice") == [("Unit B", "120.00")]


@pytest.mark.parametrize(
    ("cells", "expected_code"),
    [({"Status": "No-show"}, "cancelled_in_file"), ({"Departure": "2027-06-13"}, "dates_differ")],
)
def test_stay_whose_guests_have_checked_in_is_not_changed(hotel, cells, expected_code):
    hotel.create_checked_in_reservation(externalReference="4100000001")
    dates = {"Arrival": "2027-06-10", "Departure": "2027-06-12", "Booking number": "4100000001"}

    [row] = import_with_decision(hotel, "update", SHEET_ROW | dates | cells)["errorRows"]

    assert list_error_codes(row) == [expected_code]


@pytest.mark.usefixtures("reservation")
def test_no_show_before_the_arrival_is_reported(hotel):
    [row] = import_with_decision(hotel, "update", SHEET_ROW | {"Status": "No-show"})["errorRows"]

    assert list_error_codes(row) == ["no_show_before_arrival"]


def test_row_that_is_no_longer_cancelled_is_reported(hotel):
    import_records(hotel, SHEET_ROW | {"Status": "Cancelled"})

    [row] = preview_records(hotel, SHEET_ROW)

    assert list_error_codes(row) == ["cancelled_in_keyrack"]


def test_update_is_recorded_in_the_history(hotel, reservation):
    import_with_decision(hotel, "update", REPRICED_ROW)

    entry = read_body(hotel.owner.get(f"/reservations/{reservation['id']}/history"))["items"][0]

    assert entry["changes"] == [{"field": "totalPrice", "before": "1200.50", "after": "120.00"}]
    assert entry["details"] == {"kind": "import"}


def test_rooms_of_one_booking_form_a_group(hotel):
    import_records(hotel, TWO_ROOM_ROW)

    [(group_id,), _] = list_stored_values(hotel, "groupId")
    assert len(hotel.load_resource(f"/reservation-groups/{group_id}")["reservations"]) == 2


def test_group_of_past_rooms_is_no_debt(hotel):
    import_records(hotel, TWO_ROOM_ROW | {"Check-in": "2027-05-01", "Check-out": "2027-05-03"})

    [(group_id,), _] = list_stored_values(hotel, "groupId")
    assert hotel.load_resource(f"/reservation-groups/{group_id}")["balance"] == "0.00"


def test_booking_number_matches_rebooking_instead_of_its_cancellation(hotel):
    stay = hotel.create_reservation(
        arrival="2027-07-03", departure="2027-07-05", externalReference=BOOKING_ROW["Book number"]
    )
    hotel.apply_action(hotel.apply_action(stay, "cancel"), "rebook")

    [row] = preview_records(hotel, BOOKING_ROW | {"Unit type": "Unit A"})

    assert row["outcome"] == "duplicate"


def test_all_rooms_of_a_rescheduled_booking_are_updated(hotel):
    import_records(hotel, TWO_ROOM_ROW)

    import_with_decision(hotel, "update", TWO_ROOM_ROW | {"Check-out": "2027-07-06"})

    assert list_stored_values(hotel, "departure") == [("2027-07-06",)] * 2


def test_room_that_left_a_booking_gives_a_warning(hotel):
    import_records(hotel, TWO_ROOM_ROW)

    [row] = preview_records(hotel, BOOKING_ROW | {"Unit type": "Unit A"})

    assert [warning["code"] for warning in row["warnings"]] == ["room_not_in_file"]


def test_equal_rows_with_other_prices_each_match_their_own_reservation(hotel):
    options = {"unitIdsByListing": {"Unit A": [hotel.unit_a_id, hotel.unit_b_id]}}
    records = [SHEET_ROW, REPRICED_ROW]
    import_records(hotel, *records, **options)

    results = [import_records(hotel, *items, **options) for items in (records, records[::-1])]

    assert [result["duplicateCount"] for result in results] == [2, 2]


def test_rescheduled_row_of_a_no_show_is_reported(hotel):
    no_show = hotel.create_reservation(externalReference=BOOKING_ROW["Book number"])
    hotel.apply_action(no_show, "no-show", releaseNights=True)

    [row] = preview_records(hotel, BOOKING_ROW | {"Unit type": "Unit A"})

    assert list_error_codes(row) == ["cancelled_in_keyrack"]
