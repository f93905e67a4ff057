"""A later file whose rows differ from their reservations, and the decisions about them."""

import pytest

from tests.integrations.imports.support import (
    LATER_ROW,
    PAST_ROW,
    REPRICED_ROW,
    SHEET_ROW,
    build_decisions,
    import_records,
    import_with_decision,
    list_differences,
    list_stored_values,
    preview_records,
)
from tests.support.clients import read_body
from tests.support.statistics import load_statistics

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


@CORRECTIONS
@pytest.mark.usefixtures("imported_stay")
def test_preview_shows_the_difference(hotel, cells, field, stored_value, file_value):
    [row] = preview_records(hotel, SHEET_ROW | cells)

    assert row["outcome"] == "changed"
    assert list_differences(row) == [(field, stored_value, file_value)]


@CORRECTIONS
@pytest.mark.usefixtures("imported_stay")
def test_difference_is_stored_only_after_a_decision(hotel, cells, field, stored_value, file_value):
    import_records(hotel, SHEET_ROW | cells)
    assert list_stored_values(hotel, field) == [(stored_value,)]

    import_with_decision(hotel, "update", SHEET_ROW | cells)

    assert list_stored_values(hotel, field) == [(file_value,)]


@pytest.mark.parametrize("action", ["update", "keep", "create"])
@pytest.mark.usefixtures("imported_stay")
def test_decided_row_is_not_offered_again(hotel, action):
    import_with_decision(hotel, action, LATER_ROW)

    assert import_records(hotel, LATER_ROW)["duplicateCount"] == 1


@pytest.mark.usefixtures("imported_stay")
def test_kept_row_shows_the_stored_price(hotel):
    import_with_decision(hotel, "keep", REPRICED_ROW)

    [row] = preview_records(hotel, REPRICED_ROW)

    assert (row["outcome"], row["totalPrice"]) == ("duplicate", "1200.50")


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


def test_decision_does_not_overwrite_a_later_edit(hotel, imported_stay):
    decisions = build_decisions(preview_records(hotel, REPRICED_ROW), "update")
    hotel.update_reservation(imported_stay, totalPrice="999.00")

    result = import_records(hotel, REPRICED_ROW, decisions=decisions)

    assert (result["updateCount"], result["changedCount"]) == (0, 1)
    assert list_stored_values(hotel, "totalPrice") == [("999.00",)]


def test_unchanged_row_does_not_offer_to_undo_an_edit(hotel, imported_stay):
    hotel.update_reservation(imported_stay, totalPrice="999.00", adults=1)

    [row] = preview_records(hotel, SHEET_ROW)

    assert (row["outcome"], row["totalPrice"], row["adults"]) == ("duplicate", "999.00", 1)


def test_updated_price_keeps_a_move_made_in_keyrack(hotel, imported_stay):
    hotel.apply_action(imported_stay, "move", unitId=hotel.unit_b_id, fromDate="2027-07-04")

    import_with_decision(hotel, "update", REPRICED_ROW)

    assert list_stored_values(hotel, "unitName", "totalPrice") == [("Unit B", "120.00")]


def test_update_is_recorded_in_the_history(hotel, imported_stay):
    import_with_decision(hotel, "update", REPRICED_ROW)

    entry = read_body(hotel.owner.get(f"/reservations/{imported_stay['id']}/history"))["items"][0]

    assert entry["changes"] == [{"field": "totalPrice", "before": "1200.50", "after": "120.00"}]
    assert entry["details"] == {"kind": "import"}
