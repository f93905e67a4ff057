from datetime import date

import pytest

from keyrack.core.dates import Period
from keyrack.reports.statistics.comparison import get_comparison_period
from tests.support.statistics import JULY, import_stay, load_statistics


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


def load_july_comparison(hotel):
    return load_statistics(hotel, *JULY.values())["comparison"]


def test_future_period_is_compared_with_the_same_time_last_year(hotel):
    import_stay(hotel, "2026-07-01", 2, booked_on="2026-06-10")
    import_stay(hotel, "2026-07-10", 8, booked_on="2026-06-11")
    import_stay(hotel, "2027-07-01", 3, booked_on="2027-06-01")

    comparison = load_july_comparison(hotel)

    assert (comparison["asOf"], comparison["revenueChangePct"]) == ("2026-06-10", 50.0)
    assert (comparison["reservationCount"], comparison["final"]["revenue"]) == (1, "1000.00")


def test_same_time_last_year_includes_a_stay_that_was_cancelled_later(hotel):
    import_stay(hotel, "2026-07-01", 2, booked_on="2026-05-01", cancelled_on="2026-06-11")
    import_stay(hotel, "2026-07-05", 3, booked_on="2026-05-01", cancelled_on="2026-06-10")

    comparison = load_july_comparison(hotel)

    assert (comparison["revenue"], comparison["cancelledCount"]) == ("200.00", 1)


def test_period_that_has_ended_is_compared_with_the_final_figures(hotel):
    import_stay(hotel, "2026-05-10")

    comparison = load_statistics(hotel, "2027-05-01", "2027-05-31")["comparison"]

    assert (comparison["asOf"], comparison["soldNights"]) == (None, 2)


def test_unknown_booking_dates_give_no_change_but_the_final_figures(hotel):
    import_stay(hotel, "2026-07-10")
    import_stay(hotel, "2027-07-10")

    comparison = load_july_comparison(hotel)

    assert (comparison["isComparable"], comparison["occupancyChangePoints"]) == (False, None)
    assert comparison["final"]["soldNights"] == 2


def test_cancellation_without_a_date_is_reported(hotel):
    import_stay(hotel, "2026-07-01", booked_on="2026-05-01")
    import_stay(hotel, "2026-07-10", booked_on="2026-05-01", cancelled_on="")

    assert load_july_comparison(hotel)["hasUndatedCancellations"]


def test_change_is_calculated_from_unrounded_values(hotel):
    """The rounded RevPAR rises from 0.17 to 0.35, which would be 105.9%."""
    hotel.create_reservation(arrival="2026-06-01", departure="2026-06-02", totalPrice="10.00")
    hotel.create_reservation(totalPrice="20.72")

    assert load_statistics(hotel)["comparison"]["revparChangePct"] == 107.2


def test_year_has_twelve_months_that_add_up_to_it_and_to_last_year(hotel):
    import_stay(hotel, "2026-06-29", 5, booked_on="2026-01-01")
    import_stay(hotel, "2026-09-01", 5, booked_on="2026-08-01")
    hotel.create_reservation(arrival="2027-06-29", departure="2027-07-02", totalPrice="100.00")

    series = load_statistics(hotel, "2027-01-01", "2027-12-31")["series"]

    no_revenues = ["0.00"] * 5
    assert [month["revenue"] for month in series] == [*no_revenues, "66.67", "33.33", *no_revenues]
    assert [month["lastYear"]["soldNights"] for month in series] == [0] * 5 + [2, 3] + [0] * 5


def test_series_separates_the_nights_before_today(hotel):
    hotel.create_reservation(arrival="2027-06-08", departure="2027-06-13")

    june = load_statistics(hotel, "2027-01-01", "2027-12-31")["series"][5]

    assert (june["soldNights"], june["stayedNights"], june["stayedRevenue"]) == (5, 2, "200.00")
