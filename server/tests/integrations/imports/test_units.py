import pytest

from tests.integrations.imports.support import (
    BOOKING_ROW,
    SHEET_ROW,
    build_csv,
    import_records,
    list_error_codes,
    list_reservations,
    load_preview,
    post_preview,
    preview_records,
)
from tests.inventory.units.support import post_unit
from tests.support.clients import read_body, read_field_errors


def match_both_units(hotel):
    return {"unitIdsByListing": {"Double Room": [hotel.unit_a_id, hotel.unit_b_id]}}


def test_each_row_of_a_room_type_takes_a_free_unit(hotel):
    other_row = BOOKING_ROW | {"Book number": "4100000002"}

    rows = preview_records(hotel, BOOKING_ROW, other_row, **match_both_units(hotel))

    assert [row["unitId"] for row in rows] == [hotel.unit_a_id, hotel.unit_b_id]


def test_row_skips_a_unit_that_is_too_small(hotel):
    [row] = preview_records(hotel, BOOKING_ROW | {"Adults": "3"}, **match_both_units(hotel))

    assert (row["unitId"], row["errors"]) == (hotel.unit_b_id, [])


def test_price_of_several_rooms_is_split_and_marked_as_estimated(hotel):
    record = BOOKING_ROW | {"Rooms": "2", "Price": "200.01 EUR"}

    rows = preview_records(hotel, record, **match_both_units(hotel))

    prices = [(row["totalPrice"], row["priceEstimated"]) for row in rows]
    assert prices == [("100.01", True), ("100.00", True)]


def test_guests_of_several_rooms_are_split_by_capacity(hotel):
    record = BOOKING_ROW | {"Rooms": "2", "Adults": "6", "Unit type": "Unit A, Unit B"}

    rows = preview_records(hotel, record)

    assert [(row["adults"], row["errors"]) for row in rows] == [(2, []), (4, [])]


def test_comma_in_the_name_of_one_room_does_not_split_it(hotel):
    [row] = preview_records(hotel, BOOKING_ROW | {"Unit type": "Double Room, Lake View"})

    assert row["listingName"] == "Double Room, Lake View"


def test_list_of_unit_names_is_one_reservation_per_unit(hotel):
    rows = preview_records(hotel, SHEET_ROW | {"Unit": "Unit A + Unit B"})

    assert [row["unitId"] for row in rows] == [hotel.unit_a_id, hotel.unit_b_id]


def test_list_of_unit_numbers_is_not_the_unit_with_those_digits(hotel):
    for name in ("1", "2", "12"):
        read_body(post_unit(hotel, name=name))

    rows = preview_records(hotel, SHEET_ROW | {"Unit": "1 + 2"})

    assert [row["unitName"] for row in rows] == ["1", "2"]


def test_match_is_remembered_after_an_import(hotel):
    import_records(hotel, BOOKING_ROW, **match_both_units(hotel))

    [listing] = load_preview(hotel, build_csv(BOOKING_ROW))["listings"]

    assert listing["unitIds"] == [hotel.unit_a_id, hotel.unit_b_id]


def test_unit_of_another_property_is_refused(hotel, other_hotel):
    response = post_preview(hotel, build_csv(BOOKING_ROW), **match_both_units(other_hotel))

    assert read_field_errors(response) == {"options.unitIdsByListing": "not_found"}


@pytest.mark.parametrize("unit_names", ["Unit A, Unit B", "Unit B, Unit A"])
def test_row_with_one_room_taken_stores_no_room(hotel, unit_names):
    hotel.create_reservation(arrival="2027-07-04", departure="2027-07-06")

    import_records(hotel, BOOKING_ROW | {"Rooms": "2", "Unit type": unit_names})

    assert len(list_reservations(hotel)) == 1


def test_skipped_row_for_several_rooms_holds_no_night(hotel):
    hotel.create_reservation(arrival="2027-07-04", departure="2027-07-06")
    other_row = SHEET_ROW | {"Guest": "Tina Kos", "Unit": "Unit B"}

    rows = preview_records(hotel, SHEET_ROW | {"Unit": "Unit B + Unit A"}, other_row)

    assert list(map(list_error_codes, rows)) == [["related_row_failed"], ["overlap"], []]


def block_unit_a(hotel):
    body = {"unitId": hotel.unit_a_id, "from": "2027-07-04", "to": "2027-07-04", "reason": "repair"}
    read_body(hotel.owner.post("/blocks", body))


@pytest.mark.parametrize(
    ("cells", "expected_codes"),
    [({}, ["unit_blocked"]), ({"Departure": "2027-07-04"}, []), ({"Status": "Cancelled"}, [])],
)
def test_only_a_stay_on_a_blocked_night_gives_a_warning(hotel, cells, expected_codes):
    block_unit_a(hotel)

    [row] = preview_records(hotel, SHEET_ROW | cells)

    assert [warning["code"] for warning in row["warnings"]] == expected_codes


def test_row_prefers_a_unit_that_is_not_blocked(hotel):
    block_unit_a(hotel)

    [row] = preview_records(hotel, BOOKING_ROW, **match_both_units(hotel))

    assert row["unitId"] == hotel.unit_b_id
