import pytest

from tests.support.dashboard import load_dashboard


def test_occupancy_is_sold_units_over_active_units(hotel):
    hotel.create_reservation()

    assert load_dashboard(hotel)["occupancyPct"] == 50.0


def test_occupancy_is_that_of_requested_date(hotel):
    hotel.create_reservation(arrival="2027-06-13", departure="2027-06-14")

    assert load_dashboard(hotel, date="2027-06-13")["occupancyPct"] == 50.0


def test_no_show_is_not_sold(hotel):
    hotel.apply_action(hotel.create_reservation(), "no-show")

    assert load_dashboard(hotel)["occupancyPct"] == 0.0


def test_daily_occupancy_excludes_departure_day(hotel):
    hotel.create_reservation(arrival="2027-06-11", departure="2027-06-13")

    days = load_dashboard(hotel)["dailyOccupancy"]

    assert [day["soldUnitCount"] for day in days] == [0, 1, 1, 0, 0, 0, 0]


@pytest.mark.parametrize(
    ("requested_date", "expected_first_date"),
    [("2027-06-09", "2027-06-03"), ("2027-06-16", "2027-06-10"), ("2027-06-17", "2027-06-17")],
)
def test_daily_occupancy_is_paged_in_weeks_from_today(hotel, requested_date, expected_first_date):
    days = load_dashboard(hotel, date=requested_date)["dailyOccupancy"]

    assert days[0]["date"] == expected_first_date
