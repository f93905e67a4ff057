import pytest

from tests.support.bulk_edit import (
    apply_bulk_edit,
    build_ranges,
    list_day_rates,
    list_prices,
    post_bulk_edit,
    preview_bulk_edit,
    select_ranges,
)
from tests.support.clients import read_field_errors


def test_only_the_days_of_the_ranges_change(hotel, database):
    ranges = select_ranges(("2028-04-14", "2028-04-14"), ("2027-12-31", "2028-01-01"))

    apply_bulk_edit(hotel, {"price": "80"}, **ranges)

    dates = [str(rate.date) for rate in list_day_rates(database)]
    assert dates == ["2027-12-31", "2028-01-01", "2028-04-14"]


def test_day_in_two_ranges_is_raised_once(hotel, database):
    ranges = select_ranges(("2027-07-01", "2027-07-02"), ("2027-07-02", "2027-07-02"))

    apply_bulk_edit(hotel, {"priceChangePct": "10"}, **ranges)

    assert list_prices(database) == ["110.00", "110.00"]


def test_ranges_of_366_days_can_span_more_than_a_year(hotel):
    ranges = select_ranges(("2027-01-01", "2027-12-31"), ("2029-01-01", "2029-01-01"))

    assert apply_bulk_edit(hotel, {"price": "80"}, **ranges)["unitDayCount"] == 366


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        (
            select_ranges(("2027-01-01", "2027-12-31"), ("2029-01-01", "2029-01-02")),
            {"ranges": "period_too_long"},
        ),
        (select_ranges(("2027-07-02", "2027-07-01")), {"to": "period_reversed"}),
        (select_ranges(), {"ranges": "too_short"}),
        ({"ranges": build_ranges(("2027-07-01", "2027-07-01"))}, {"ranges": "conflicting_dates"}),
        ({"first_date": None, "last_date": None}, {"from": "missing"}),
        ({"last_date": None}, {"to": "missing"}),
    ],
)
def test_invalid_dates_are_refused(hotel, fields, expected_errors):
    assert read_field_errors(post_bulk_edit(hotel, {"price": "80"}, **fields)) == expected_errors


@pytest.mark.parametrize(
    ("pct", "step", "expected_price"),
    [("23.25", 1, "123.00"), ("22.5", 1, "123.00"), ("22.5", 5, "125.00"), ("24", 10, "120.00")],
)
def test_new_price_is_rounded_half_up_to_the_step(hotel, database, pct, step, expected_price):
    apply_bulk_edit(hotel, {"priceChangePct": pct, "roundTo": step})

    assert list_prices(database) == [expected_price]


def test_rounding_alone_is_no_change(hotel):
    assert read_field_errors(post_bulk_edit(hotel, {"roundTo": 5})) == {"changes": "no_changes"}


def test_rounding_does_not_hide_a_negative_price(hotel):
    result = apply_bulk_edit(hotel, {"priceChangeAmount": "-101", "roundTo": 10})

    assert result["failedUnitDayCount"] == 1


def test_preview_has_the_range_of_old_and_new_prices(hotel):
    apply_bulk_edit(hotel, {"price": "85"})

    preview = preview_bulk_edit(
        hotel, {"priceChangePct": "45", "roundTo": 1}, last_date="2027-07-02"
    )

    assert preview["prices"] == [
        {
            "unitId": hotel.unit_a_id,
            "minOldPrice": "85.00",
            "maxOldPrice": "100.00",
            "minNewPrice": "123.00",
            "maxNewPrice": "145.00",
            "minUnroundedPrice": "123.25",
        }
    ]


def test_preview_of_a_reset_shows_the_base_price(hotel):
    apply_bulk_edit(hotel, {"price": "85"})

    assert preview_bulk_edit(hotel, {"price": None})["prices"][0]["minNewPrice"] == "100.00"


def test_preview_of_a_restriction_has_no_prices(hotel):
    assert preview_bulk_edit(hotel, {"minStay": 3})["prices"] == []
