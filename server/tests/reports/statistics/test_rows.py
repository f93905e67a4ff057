"""Each figure's rows add up to it."""

from decimal import Decimal

import pytest

from tests.reports.statistics.scenarios import create_scenario
from tests.support.bills import add_charge, create_extra
from tests.support.statistics import (
    import_stay,
    load_breakdown,
    load_figure_rows,
    load_statistics,
)


@pytest.fixture
def busy_hotel(hotel):
    return create_scenario(hotel, seed=1).hotel


def sum_amounts(hotel, **params):
    rows = load_figure_rows(hotel, limit=200, **params)["items"]
    return str(sum((Decimal(row["amount"]) for row in rows), Decimal("0.00")))


def count_rows(hotel, **params):
    given_params = {name: value for name, value in params.items() if value is not None}
    return load_figure_rows(hotel, **given_params)["totalCount"]


def test_row_has_the_part_of_its_price_that_is_in_the_period(hotel):
    hotel.create_reservation(arrival="2027-06-29", departure="2027-07-04", totalPrice="1510.00")

    [row] = load_figure_rows(hotel)["items"]

    assert (row["amount"], row["nightCount"], row["totalPrice"]) == ("604.00", 2, "1510.00")


@pytest.mark.parametrize(
    ("last_date", "is_filtered", "expected"),
    [
        ("2027-06-10", False, "Unit A"),
        ("2027-06-30", True, "Unit A"),
        ("2027-06-30", False, "Unit B"),
    ],
)
def test_moved_stay_names_the_unit_of_its_counted_nights(hotel, last_date, is_filtered, expected):
    reservation = hotel.create_reservation(departure="2027-06-13")
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")
    unit_ids = [hotel.unit_a_id] if is_filtered else []

    [row] = load_figure_rows(hotel, to=last_date, unit=unit_ids)["items"]

    assert row["unitName"] == expected


def test_rows_add_up_to_the_amounts_of_the_overview(busy_hotel):
    statistics = load_statistics(busy_hotel)

    for figure, field in [
        ("revenue", "revenue"),
        ("commission", "commission"),
        ("net_revenue", "netRevenue"),
    ]:
        assert sum_amounts(busy_hotel, figure=figure) == statistics[field], figure


def test_rows_add_up_to_each_unit_and_its_channels(busy_hotel):
    for unit in load_breakdown(busy_hotel)["revenueByUnit"]:
        unit_id = unit["unitId"]
        assert sum_amounts(busy_hotel, unit=unit_id) == unit["revenue"]
        for channel in load_breakdown(busy_hotel, unit=unit_id)["reservationsByChannel"]:
            params = {"figure": "net_revenue", "unit": unit_id, "channel": channel["channelId"]}
            assert sum_amounts(busy_hotel, **params) == channel["netRevenue"]


def test_each_count_of_the_breakdown_has_as_many_rows(busy_hotel):
    breakdown = load_breakdown(busy_hotel)
    cases = [
        ({"figure": "cancellations"}, breakdown["cancelledCount"]),
        ({"isReturning": True}, breakdown["returningCount"]),
        ({"hasBookingDate": False}, breakdown["undatedCount"]),
    ]
    for item in breakdown["reservationsByCountry"]:
        cases.append(({"country": item["countryCode"] or "unknown"}, item["reservationCount"]))
    for field, name in [("stayLengths", "Nights"), ("leadTimes", "LeadDays")]:
        for item in breakdown[field]:
            params = {f"min{name}": item["minimum"], f"max{name}": item["maximum"]}
            cases.append((params, item["reservationCount"]))

    for params, expected in cases:
        assert count_rows(busy_hotel, **params) == expected, params


def test_weekday_counts_only_its_own_nights(hotel):
    hotel.create_reservation(arrival="2027-06-10", departure="2027-06-20")
    hotel.create_reservation(unitId=hotel.unit_b_id, arrival="2027-06-11")

    assert [row["nightCount"] for row in load_figure_rows(hotel, weekday=4)["items"]] == [2]


def test_rows_of_last_year_are_those_on_the_books_then(hotel):
    import_stay(hotel, "2026-06-20", 2, booked_on="2026-05-01", cancelled_on="2026-06-15")
    import_stay(hotel, "2026-06-25", 3, booked_on="2026-06-15")
    comparison = load_statistics(hotel)["comparison"]

    params = {name: comparison[name] for name in ("from", "to", "asOf")}

    assert sum_amounts(hotel, **params) == comparison["revenue"] == "200.00"


def test_rows_add_up_to_extras_and_fees(hotel):
    stay = hotel.create_reservation(arrival="2027-06-30", departure="2027-07-02")
    add_charge(hotel, stay, extraId=create_extra(hotel)["id"])
    add_charge(hotel, stay, extraId=create_extra(hotel, name="Tax", category="local_tax")["id"])
    hotel.apply_action(hotel.create_reservation(), "cancel", feeAmount="90.00")

    assert sum_amounts(hotel, figure="extras") == load_statistics(hotel)["extrasRevenue"] == "24.00"
    assert sum_amounts(hotel, figure="fees") == "90.00"


def test_rows_of_total_revenue_are_its_stays_extras_and_fees(hotel):
    stay = hotel.create_reservation(arrival="2027-06-30", departure="2027-07-02", totalPrice="200")
    add_charge(hotel, stay, extraId=create_extra(hotel)["id"])
    add_charge(hotel, stay, extraId=create_extra(hotel, name="Tax", category="local_tax")["id"])
    hotel.apply_action(hotel.create_reservation(), "cancel", feeAmount="90.00")

    page = load_figure_rows(hotel, figure="total_revenue")

    rows = {(row["amount"], row["nightCount"]) for row in page["items"]}
    assert rows == {("100.00", 1), ("24.00", 0), ("90.00", 0)}
    assert page["totalAmount"] == load_statistics(hotel)["totalRevenue"]


@pytest.mark.parametrize("first_date", ["2024-11-15", "2023-01-01"])
def test_rows_add_up_to_last_year_of_a_bar_that_ends_with_february(hotel, first_date):
    import_stay(hotel, "2024-02-27", 4, booked_on="2024-01-01")

    last_year = load_statistics(hotel, first_date, "2025-02-28")["series"][-1]["lastYear"]

    params = {name: last_year[name] for name in ("from", "to")}
    assert sum_amounts(hotel, **params) == last_year["revenue"]


def test_refund_is_a_negative_row_of_its_method(hotel):
    reservation = hotel.create_reservation()
    hotel.add_payment(reservation, method="card")
    hotel.add_payment(reservation, method="cash")
    hotel.add_payment(reservation, method="cash", amount="20.00", kind="refund")

    assert sum_amounts(hotel, figure="payments", method="cash") == "30.00"


def test_pages_list_each_row_once(busy_hotel):
    first_page = load_figure_rows(busy_hotel, limit=3)
    second_page = load_figure_rows(busy_hotel, limit=200, cursor=first_page["nextCursor"])

    all_rows = load_figure_rows(busy_hotel, limit=200)["items"]
    assert first_page["items"] + second_page["items"] == all_rows
