import pytest

from tests.support.bulk_edit import apply_bulk_edit, list_day_rates, post_bulk_edit
from tests.support.clients import read_field_errors


def test_period_of_366_days_is_accepted(hotel):
    assert apply_bulk_edit(hotel, {"price": "80"}, last_date="2028-06-30")["unitDayCount"] == 366


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"last_date": "2028-07-01"}, {"to": "period_too_long"}),
        ({"last_date": "2027-06-30"}, {"to": "period_reversed"}),
        ({"unitIds": []}, {"unitIds": "too_short"}),
        ({"weekdays": []}, {"weekdays": "too_short"}),
        ({"weekdays": [0]}, {"weekdays.0": "greater_than_equal"}),
    ],
)
def test_invalid_selection_is_refused(hotel, database, fields, expected_errors):
    response = post_bulk_edit(hotel, {"price": "80"}, **fields)

    assert read_field_errors(response) == expected_errors
    assert list_day_rates(database) == []


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({}, {"changes": "no_changes"}),
        ({"priceChangePct": None}, {"changes": "no_changes"}),
        ({"prize": "80"}, {"changes.prize": "extra_forbidden"}),
        ({"price": "-1"}, {"changes.price": "greater_than_equal"}),
        ({"price": "80.001"}, {"changes.price": "too_many_decimals"}),
        ({"price": None, "priceChangePct": "5"}, {"changes.price": "conflicting_price_changes"}),
        ({"priceChangePct": "-100"}, {"changes.priceChangePct": "greater_than"}),
        ({"priceChangeAmount": "0.001"}, {"changes.priceChangeAmount": "too_many_decimals"}),
        ({"minStay": 0}, {"changes.minStay": "greater_than_equal"}),
        ({"minStay": 366}, {"changes.minStay": "less_than_equal"}),
    ],
)
def test_invalid_changes_are_refused(hotel, changes, expected_errors):
    assert read_field_errors(post_bulk_edit(hotel, changes)) == expected_errors


def test_unit_of_another_property_is_refused(hotel, other_hotel):
    unit_ids = [hotel.unit_a_id, other_hotel.unit_a_id]

    response = post_bulk_edit(hotel, {"price": "80"}, unitIds=unit_ids)

    assert read_field_errors(response) == {"unitIds": "not_found"}
