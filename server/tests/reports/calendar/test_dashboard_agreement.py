from datetime import date, timedelta

import pytest

from keyrack.core.dates import list_dates
from tests.support.calendar import load_calendar
from tests.support.dashboard import load_dashboard

CLOCK_CHANGE_DATES = [date(2027, 3, 28), date(2027, 10, 31)]


@pytest.fixture(params=CLOCK_CHANGE_DATES, ids=str)
def dates(request, hotel):
    """Seven dates around a clock change, with back-to-back, moved and cancelled stays."""
    margin = timedelta(days=3)
    days = [str(day) for day in list_dates(request.param - margin, request.param + margin)]
    hotel.create_reservation(arrival=days[0], departure=days[3])
    moved = hotel.create_reservation(arrival=days[3], departure=days[6])
    hotel.apply_action(moved, "move", unitId=hotel.unit_b_id, fromDate=days[4])
    hotel.create_reservation(unitId=hotel.unit_b_id, arrival=days[2], departure=days[4])
    hotel.apply_action(hotel.create_reservation(arrival=days[4], departure=days[5]), "cancel")
    return days


def test_occupancy_agrees_on_each_day(hotel, dates):
    calendar = load_calendar(hotel, dates[0], dates[-1])
    dashboards = [load_dashboard(hotel, date=day) for day in dates]

    expected = [50, 50, 100, 100, 50, 50, 0]
    assert [day["occupancyPct"] for day in calendar["dailyOccupancy"]] == expected
    assert [dashboard["occupancyPct"] for dashboard in dashboards] == expected


@pytest.mark.parametrize(
    ("list_name", "is_listed"),
    [
        ("arrivals", lambda bar, day: bar["arrival"] == day),
        ("departures", lambda bar, day: bar["departure"] == day),
        ("inHouse", lambda bar, day: bar["firstNight"] <= day <= bar["lastNight"]),
    ],
)
def test_dashboard_list_agrees_with_the_bars_on_each_day(hotel, dates, list_name, is_listed):
    units = load_calendar(hotel, dates[0], dates[-1])["units"]
    bars = [bar for unit in units for bar in unit["stays"]]

    for day in dates:
        reservations = load_dashboard(hotel, date=day)[list_name]
        expected_ids = {bar["reservationId"] for bar in bars if is_listed(bar, day)}
        assert {reservation["id"] for reservation in reservations} == expected_ids, day
