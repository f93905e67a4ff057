from decimal import Decimal

import pytest

from tests.support.blocks import create_block
from tests.support.calendar import load_months
from tests.support.rates import insert_day_rate


def load_tonight(hotel):
    day = load_months(hotel)[0]["days"][9]
    return day["freeUnitCount"], day["lowestPrice"]


@pytest.mark.parametrize(
    ("day", "expected_dates"),
    [
        ("2027-06-10", [("2027-06-01", "2027-06-30"), ("2027-07-01", "2027-07-31")]),
        ("2027-12-31", [("2027-12-01", "2027-12-31"), ("2028-01-01", "2028-01-31")]),
        ("2028-02-01", [("2028-02-01", "2028-02-29"), ("2028-03-01", "2028-03-31")]),
    ],
)
def test_response_has_the_month_of_the_date_and_the_next(hotel, day, expected_dates):
    months = load_months(hotel, day)

    assert [
        (item["days"][0]["date"], item["days"][-1]["date"]) for item in months
    ] == expected_dates


def test_lowest_price_is_a_rate_with_its_cents(hotel, database):
    insert_day_rate(database, hotel.unit_b_id, "2027-06-10", price=Decimal("88.50"))

    assert load_tonight(hotel) == (2, "88.50")


def test_lowest_price_is_that_of_a_free_unit(hotel):
    hotel.create_reservation()

    assert load_tonight(hotel) == (1, "150.00")


def test_night_without_a_free_unit_has_no_price(hotel, database):
    create_block(hotel)
    insert_day_rate(database, hotel.unit_b_id, "2027-06-10", open=False)

    assert load_tonight(hotel) == (0, None)


def test_occupancy_is_per_month(hotel):
    hotel.create_reservation(arrival="2027-06-16", departure="2027-07-01")

    assert [month["occupancyPct"] for month in load_months(hotel)] == [25, 0]
