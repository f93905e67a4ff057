from datetime import date

import pytest
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import Range

from keyrack.units.models import Unit
from tests.support.bulk_edit import (
    apply_bulk_edit,
    build_bulk_edit_body,
    list_day_rates,
    list_prices,
    post_bulk_edit,
    preview_bulk_edit,
)
from tests.support.clients import read_field_errors


@pytest.fixture
def deactivated_unit(hotel, database):
    """Unit A, whose last night in service is 1 July."""
    service_dates = [Range(None, date(2027, 7, 2))]
    database.execute(
        update(Unit).where(Unit.id == hotel.unit_a_id).values(service_dates=service_dates)
    )
    return hotel.unit_a_id


def test_day_of_inactive_unit_is_reported(hotel, deactivated_unit):
    result = apply_bulk_edit(hotel, {"price": "80"}, last_date="2027-07-02")

    assert result["dayResults"][1] == {
        "date": "2027-07-02",
        "appliedUnitCount": 0,
        "failures": [{"reason": "unit_inactive", "unitIds": [deactivated_unit]}],
    }


@pytest.mark.usefixtures("deactivated_unit")
def test_other_days_are_stored_despite_a_failure(hotel, database):
    apply_bulk_edit(hotel, {"price": "80"}, last_date="2027-07-03")

    assert [str(rate.date) for rate in list_day_rates(database)] == ["2027-07-01"]


@pytest.mark.usefixtures("deactivated_unit")
@pytest.mark.parametrize("send_request", [preview_bulk_edit, apply_bulk_edit])
def test_failed_unit_days_are_counted_separately(hotel, send_request):
    counts = send_request(hotel, {"price": "80"}, last_date="2027-07-03")

    assert (counts["unitDayCount"], counts["failedUnitDayCount"]) == (1, 2)


@pytest.mark.parametrize(
    ("amount", "expected_reason"),
    [("-100.01", "price_below_zero"), ("999999999", "price_too_high")],
)
def test_price_out_of_range_is_reported(hotel, amount, expected_reason):
    [day_result] = apply_bulk_edit(hotel, {"priceChangeAmount": amount})["dayResults"]

    assert day_result["failures"] == [{"reason": expected_reason, "unitIds": [hotel.unit_a_id]}]


def test_failed_unit_day_takes_none_of_the_changes(hotel, database):
    apply_bulk_edit(hotel, {"priceChangeAmount": "-120", "minStay": 3})

    assert list_day_rates(database) == []


def test_retried_request_is_applied_once(hotel, database):
    body = build_bulk_edit_body(hotel, {"priceChangePct": "10"})

    for _attempt in range(2):
        hotel.owner.post(
            "/bulk-edit", body, headers={"Idempotency-Key": "key-1"}
        ).raise_for_status()

    assert list_prices(database) == ["110.00"]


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
