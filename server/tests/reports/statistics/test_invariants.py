"""Invariants that hold for any booking history, checked on seeded random ones."""

from collections import Counter
from decimal import Decimal

import pytest

from tests.inventory.units.support import add_unit, deactivate_unit
from tests.reports.statistics import naive_calculation as naive
from tests.reports.statistics.scenarios import (
    DATES,
    ONE_DAY,
    TODAY,
    create_scenario,
)
from tests.support.dashboard import load_dashboard
from tests.support.statistics import load_statistics

PERIOD_COUNT = 8
SOLD_STATUSES = ["confirmed", "checked_in", "checked_out"]


@pytest.fixture
def scenario(request, hotel):
    """Each test has a history of its own, because its name is the seed."""
    return create_scenario(hotel, seed=request.node.name)


def sample_periods(scenario):
    """Yield the dates and the statistics of random periods."""
    for _ in range(PERIOD_COUNT):
        dates = scenario.choose_dates()
        yield dates, load_statistics(scenario.hotel, dates[0], dates[-1])


def load_past_statistics(hotel):
    return load_statistics(hotel, DATES[0], TODAY - ONE_DAY)


def count_listed_reservations(hotel, dates, **filters):
    period = {"from": str(dates[0]), "to": str(dates[-1]), "dateField": "stay"}
    params = {**period, "status": SOLD_STATUSES, **filters}
    return hotel.load_resource("/reservations", params)["totalCount"]


@pytest.mark.parametrize("seed", range(3))
def test_figures_equal_the_naive_calculation(hotel, seed):
    scenario = create_scenario(hotel, seed)

    for dates, statistics in sample_periods(scenario):
        expected = naive.calculate_night_figures(scenario, dates)
        expected |= naive.calculate_booking_figures(scenario, dates)

        assert {name: statistics[name] for name in expected} == expected


def test_unit_revenue_equals_the_naive_calculation(scenario):
    for dates, statistics in sample_periods(scenario):
        assert naive.group_revenue(scenario, dates, "unit_id") == {
            unit["unitId"]: Decimal(unit["revenue"])
            for unit in statistics["revenueByUnit"]
            if unit["soldNights"]
        }


def test_channel_revenue_equals_the_naive_calculation(scenario):
    for dates, statistics in sample_periods(scenario):
        assert naive.group_revenue(scenario, dates, "channel_name") == {
            channel["channelName"]: Decimal(channel["revenue"])
            for channel in statistics["reservationsByChannel"]
        }


def test_country_counts_equal_the_naive_calculation(scenario):
    for dates, statistics in sample_periods(scenario):
        sold_bookings = filter(naive.is_sold, naive.list_bookings(scenario, dates))

        assert Counter(booking.country_code for booking in sold_bookings) == {
            country["countryCode"]: country["reservationCount"]
            for country in statistics["reservationsByCountry"]
        }


def test_weekday_occupancy_equals_the_naive_calculation(scenario):
    for dates, statistics in sample_periods(scenario):
        for item in statistics["occupancyByWeekday"]:
            weekday_dates = [day for day in dates if day.isoweekday() == item["weekday"]]
            expected = naive.calculate_night_figures(scenario, weekday_dates)

            assert item["occupancyPct"] == expected["occupancyPct"]


def test_adjacent_periods_add_up(scenario):
    for dates, whole in sample_periods(scenario):
        split_date = scenario.random.choice(dates[1:])
        first = load_statistics(scenario.hotel, dates[0], split_date - ONE_DAY)
        second = load_statistics(scenario.hotel, split_date, dates[-1])

        for name in ("soldNights", "availableNights", "revenue", "commission", "netRevenue"):
            assert Decimal(first[name]) + Decimal(second[name]) == Decimal(whole[name]), name


def test_unit_and_channel_revenue_each_sum_to_the_total(scenario):
    for _, statistics in sample_periods(scenario):
        for breakdown in ("revenueByUnit", "reservationsByChannel"):
            amounts = [Decimal(item["revenue"]) for item in statistics[breakdown]]

            assert sum(amounts) == Decimal(statistics["revenue"]), breakdown


def test_daily_line_equals_the_dashboard(scenario):
    for day in load_statistics(scenario.hotel, DATES[0], DATES[-1])["dailyOccupancy"]:
        dashboard = load_dashboard(scenario.hotel, date=day["date"])

        assert day["occupancyPct"] == dashboard["occupancyPct"], day["date"]


def test_each_count_equals_its_filtered_reservation_list(scenario):
    dates = scenario.choose_dates()
    statistics = load_statistics(scenario.hotel, dates[0], dates[-1])

    for breakdown, parameter, id_field in [
        ("revenueByUnit", "unit", "unitId"),
        ("reservationsByChannel", "channel", "channelId"),
        ("reservationsByCountry", "country", "countryCode"),
    ]:
        for item in statistics[breakdown]:
            filters = {parameter: item[id_field] or "unknown"}
            listed_count = count_listed_reservations(scenario.hotel, dates, **filters)

            assert listed_count == item["reservationCount"], filters


def test_adding_a_unit_from_today_keeps_past_figures(scenario):
    expected = load_past_statistics(scenario.hotel)

    add_unit(scenario.hotel, name="New", firstServiceDate=str(TODAY))

    assert load_past_statistics(scenario.hotel) == expected


def test_deactivating_a_unit_keeps_past_figures(scenario):
    unit_id = add_unit(scenario.hotel, name="Annex")
    scenario.hotel.create_reservation(unitId=unit_id, arrival="2027-06-01", departure=str(TODAY))
    expected = load_past_statistics(scenario.hotel)

    deactivate_unit(scenario.hotel, unit_id, TODAY)

    assert load_past_statistics(scenario.hotel) == expected


def test_moving_a_stay_from_today_keeps_past_figures(scenario):
    hotel = scenario.hotel
    old_unit_id, new_unit_id = add_unit(hotel, name="Annex"), add_unit(hotel, name="Attic")
    reservation = hotel.create_reservation(
        unitId=old_unit_id, arrival="2027-06-05", totalPrice="1000.00"
    )
    expected = load_past_statistics(hotel)

    hotel.apply_action(reservation, "move", unitId=new_unit_id, fromDate=str(TODAY))

    assert load_past_statistics(hotel) == expected
