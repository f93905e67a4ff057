import pytest

from tests.support.bills import add_charge, create_extra
from tests.support.exports import load_rows
from tests.support.statistics import JUNE


@pytest.fixture
def reservation(hotel):
    """One night in June and two in July."""
    return hotel.create_reservation(arrival="2027-06-30", departure="2027-07-03")


def load_revenues(hotel, period=JUNE):
    statistics = hotel.load_resource("/stats", period)
    return [statistics[name] for name in ("revenue", "extrasRevenue", "feeRevenue", "totalRevenue")]


def test_charge_per_night_is_revenue_on_each_night(hotel, reservation):
    add_charge(hotel, reservation, extraId=create_extra(hotel)["id"])

    assert load_revenues(hotel) == ["100.00", "24.00", "0.00", "124.00"]


def test_adjacent_periods_add_up_to_charge(hotel, reservation):
    add_charge(hotel, reservation, extraId=create_extra(hotel, price="10")["id"], quantity=1)

    july = {"from": "2027-07-01", "to": "2027-07-31"}

    assert [load_revenues(hotel, period)[1] for period in (JUNE, july)] == ["3.33", "6.67"]


def test_other_charge_is_revenue_on_its_service_date(hotel):
    past_stay = hotel.create_reservation(arrival="2027-05-30", departure="2027-06-01")

    add_charge(hotel, past_stay)

    assert load_revenues(hotel) == ["0.00", "18.00", "0.00", "18.00"]


def test_fee_is_revenue_on_arrival_day(hotel, reservation):
    add_charge(hotel, reservation)

    hotel.apply_action(reservation, "cancel", feeAmount="90")

    assert load_revenues(hotel) == ["0.00", "0.00", "90.00", "90.00"]


def test_local_tax_is_no_revenue(hotel, reservation):
    add_charge(hotel, reservation, category="local_tax")

    assert load_revenues(hotel) == ["100.00", "0.00", "0.00", "100.00"]


def test_export_has_revenue_of_statistics(hotel, reservation):
    add_charge(hotel, reservation, extraId=create_extra(hotel)["id"])

    [row] = load_rows(hotel, "charges")

    assert (row["Amount"], row["VAT %"], row["Revenue in period"]) == ("72.00", "9.50", "24.00")
