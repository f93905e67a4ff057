from datetime import date

import pytest

from keyrack.core.dates import Period
from keyrack.reports.statistics.comparison import get_comparison_period
from tests.support.statistics import load_statistics


def parse_period(text):
    return Period(*map(date.fromisoformat, text.split("/")))


def test_comparison_is_omitted_without_earlier_sales(hotel):
    hotel.create_reservation()

    assert load_statistics(hotel)["comparison"] is None


def test_headline_figures_are_compared_with_a_year_earlier(hotel):
    hotel.create_reservation(arrival="2026-06-01", departure="2026-06-04", totalPrice="300.00")
    hotel.create_reservation(arrival="2027-06-01", departure="2027-06-07", totalPrice="450.00")

    comparison = load_statistics(hotel)["comparison"]

    assert comparison["occupancyChangePoints"] == 5.0
    assert comparison["revenueChangePct"] == 50.0
    assert comparison["adrChangePct"] == -25.0
    assert comparison["revparChangePct"] == 50.0


def test_change_from_zero_revenue_is_omitted(hotel):
    hotel.create_reservation(arrival="2026-06-01", departure="2026-06-04", totalPrice="0")
    hotel.create_reservation()

    assert load_statistics(hotel)["comparison"]["revenueChangePct"] is None


def test_leap_day_is_compared_with_28_february(hotel):
    hotel.create_reservation(arrival="2027-02-28", departure="2027-03-01")

    comparison = load_statistics(hotel, "2028-02-27", "2028-03-01")["comparison"]

    assert comparison["dailyOccupancyPct"] == [0.0, 50.0, 50.0, 0.0]


@pytest.mark.parametrize(
    ("period", "expected"),
    [
        ("2027-06-10/2027-07-09", "2026-06-10/2026-07-09"),
        ("2028-02-01/2028-02-29", "2027-02-01/2027-02-28"),
        ("2029-02-01/2029-02-28", "2028-02-01/2028-02-29"),
        ("2029-02-28/2029-02-28", "2028-02-28/2028-02-28"),
    ],
)
def test_comparison_period_is_a_year_earlier(period, expected):
    assert get_comparison_period(parse_period(period)) == parse_period(expected)
