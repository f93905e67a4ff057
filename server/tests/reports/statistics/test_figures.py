import pytest

from tests.integrations.imports.support import SHEET_ROW, import_records
from tests.inventory.units.support import deactivate_unit, reactivate_unit
from tests.support.channels import set_commission
from tests.support.clients import read_field_errors
from tests.support.hotel import create_hotel
from tests.support.statistics import load_statistics


def book_fifteen_nights(hotel):
    hotel.create_reservation(arrival="2027-06-01", departure="2027-06-16", totalPrice="1000.00")


def test_occupancy_is_sold_nights_over_available_nights(hotel):
    book_fifteen_nights(hotel)

    statistics = load_statistics(hotel)

    assert (statistics["soldNights"], statistics["availableNights"]) == (15, 60)
    assert statistics["occupancyPct"] == 25.0


def test_reactivated_unit_is_unavailable_on_its_inactive_days(hotel, clock):
    deactivate_unit(hotel, hotel.unit_b_id)
    clock.advance_time(days=5)

    reactivate_unit(hotel, hotel.unit_b_id)

    assert load_statistics(hotel)["availableNights"] == 60 - 5


def test_adr_and_revpar_are_rounded_to_the_cent(hotel):
    book_fifteen_nights(hotel)

    statistics = load_statistics(hotel)

    assert (statistics["adr"], statistics["revpar"]) == ("66.67", "16.67")


def test_period_without_sold_nights_has_no_averages(hotel):
    statistics = load_statistics(hotel)

    assert statistics["revenue"] == "0.00"
    assert statistics["adr"] is None
    assert statistics["averageStayNights"] is None
    assert statistics["averageLeadTimeDays"] is None


def test_stay_across_month_end_is_split_by_night(hotel):
    hotel.create_reservation(arrival="2027-06-30", departure="2027-07-03", totalPrice="100.00")

    assert load_statistics(hotel)["revenue"] == "33.34"
    assert load_statistics(hotel, "2027-07-01", "2027-07-31")["revenue"] == "66.66"


@pytest.mark.parametrize("action", ["cancel", "no-show"])
def test_unsold_reservation_earns_nothing(hotel, action):
    hotel.apply_action(hotel.create_reservation(), action)

    statistics = load_statistics(hotel)

    assert (statistics["revenue"], statistics["reservationCount"]) == ("0.00", 0)


def test_unit_without_sales_is_ranked_last(hotel):
    hotel.create_reservation(unitId=hotel.unit_b_id)

    units = load_statistics(hotel)["revenueByUnit"]

    assert [(unit["unitName"], unit["revenue"]) for unit in units] == [
        ("Unit B", "300.00"),
        ("Unit A", "0.00"),
    ]


def test_commission_uses_the_rate_at_booking(hotel):
    channel_id = set_commission(hotel, "Booking.com", 15)
    hotel.create_reservation(channelId=channel_id)
    set_commission(hotel, "Booking.com", 20)

    [channel] = load_statistics(hotel)["reservationsByChannel"]

    assert (channel["commission"], channel["netRevenue"]) == ("30.00", "170.00")


def test_currency_without_minor_unit_has_whole_amounts(owner):
    hotel = create_hotel(owner, currency="JPY")
    set_commission(hotel, "Direct", 15)
    hotel.create_reservation(totalPrice="10001")

    statistics = load_statistics(hotel)

    assert (statistics["adr"], statistics["commission"]) == ("5001", "1500")


def test_lead_time_starts_on_the_local_booking_date(hotel, clock):
    clock.set_time("2027-06-10T22:30:00+00:00")
    hotel.create_reservation(arrival="2027-06-20", departure="2027-06-21")

    assert load_statistics(hotel)["averageLeadTimeDays"] == 9.0


@pytest.mark.parametrize(("booking_date", "expected"), [("", 10.0), ("2027-06-03", 5.0)])
def test_lead_time_counts_only_imported_stays_with_a_booking_date(hotel, booking_date, expected):
    import_records(
        hotel,
        SHEET_ROW | {"Arrival": "2027-06-01", "Departure": "2027-06-02", "Booked on": "2027-05-22"},
        SHEET_ROW | {"Arrival": "2027-06-03", "Departure": "2027-06-04", "Booked on": booking_date},
    )

    assert load_statistics(hotel)["averageLeadTimeDays"] == expected


def test_reservation_entered_after_arrival_has_no_lead_time(hotel):
    book_fifteen_nights(hotel)

    assert load_statistics(hotel)["averageLeadTimeDays"] is None


def test_weekday_outside_the_period_has_no_occupancy(hotel):
    hotel.create_reservation()

    weekdays = load_statistics(hotel, "2027-06-10", "2027-06-10")["occupancyByWeekday"]

    assert [day["occupancyPct"] for day in weekdays] == [None, None, None, 50.0, None, None, None]


def test_refund_reduces_its_payment_method(hotel):
    reservation = hotel.create_reservation()
    hotel.add_payment(reservation, method="cash", amount="50.00")
    hotel.add_payment(reservation, method="card", amount="150.00")
    hotel.add_payment(reservation, method="card", amount="20.00", kind="refund")

    assert load_statistics(hotel)["paymentsByMethod"] == [
        {"method": "card", "amount": "130.00"},
        {"method": "cash", "amount": "50.00"},
    ]


def test_payment_belongs_to_the_period_of_its_date(hotel):
    hotel.add_payment(hotel.create_reservation(), date="2027-05-31")

    assert load_statistics(hotel)["paymentTotal"] == "0.00"
    assert load_statistics(hotel, "2027-05-01", "2027-05-31")["paymentTotal"] == "50.00"


def test_another_property_changes_no_figure(hotel, other_hotel):
    expected = load_statistics(hotel)

    other_hotel.add_payment(other_hotel.create_reservation())

    assert load_statistics(hotel) == expected


def test_five_years_with_two_leap_days_are_accepted(hotel):
    assert len(load_statistics(hotel, "2024-01-01", "2028-12-31")["dailyOccupancy"]) == 1827


@pytest.mark.parametrize(
    ("last_date", "expected_code"),
    [("2029-01-01", "period_too_long"), ("2023-12-31", "period_reversed")],
)
def test_invalid_period_is_refused(hotel, last_date, expected_code):
    params = {"propertyId": hotel.id, "from": "2024-01-01", "to": last_date}

    assert read_field_errors(hotel.owner.get("/stats", params)) == {"to": expected_code}
