import pytest

from keyrack.models.properties import Membership, Role
from tests.inventory.units.support import add_unit
from tests.support.channels import set_commission
from tests.support.hotel import create_hotel
from tests.support.statistics import JUNE, import_stay, load_breakdown
from tests.support.unit_groups import create_unit_group


def list_values(items, *fields):
    return [tuple(item[field] for field in fields) for item in items]


def test_unit_has_occupancy_for_its_own_days_in_service(hotel):
    unit_id = add_unit(hotel, name="Annex", firstServiceDate="2027-06-21")
    hotel.create_reservation(
        unitId=unit_id, arrival="2027-06-21", departure="2027-06-23", totalPrice="150"
    )

    unit = load_breakdown(hotel)["revenueByUnit"][0]

    assert (unit["unitName"], unit["occupancyPct"], unit["adr"]) == ("Annex", 20.0, "75.00")


def test_units_without_a_group_are_totalled_beside_the_groups(hotel):
    create_unit_group(hotel)
    add_unit(hotel, name="Annex")
    hotel.create_reservation()
    hotel.create_reservation(unitId=hotel.unit_b_id)

    groups = load_breakdown(hotel)["revenueByUnitGroup"]

    assert list_values(groups, "unitGroupName", "revenue", "availableNights") == [
        ("Doubles", "500.00", 60),
        (None, "0.00", 30),
    ]


def test_channel_has_a_net_adr_and_a_cancellation_rate(hotel):
    channel_id = set_commission(hotel, "Booking.com", 15)
    hotel.apply_action(hotel.create_reservation(channelId=channel_id), "cancel")
    hotel.create_reservation(channelId=channel_id)

    [channel] = load_breakdown(hotel)["reservationsByChannel"]

    assert (channel["netAdr"], channel["cancellationPct"]) == ("85.00", 50.0)


def test_unit_filter_counts_only_the_nights_in_that_unit(hotel):
    reservation = hotel.create_reservation(departure="2027-06-13", totalPrice="100.00")
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")

    breakdown = load_breakdown(hotel, unit=hotel.unit_a_id)

    assert (breakdown["revenue"], breakdown["availableNights"]) == ("33.34", 30)
    assert breakdown["reservationsByChannel"][0]["revenue"] == "33.34"


def test_unit_filter_keeps_the_cancellations_of_that_unit(hotel):
    hotel.apply_action(hotel.create_reservation(), "cancel")
    hotel.apply_action(hotel.create_reservation(unitId=hotel.unit_b_id), "cancel")

    assert load_breakdown(hotel, unit=hotel.unit_a_id)["cancelledCount"] == 1


def test_group_filter_selects_its_units(hotel):
    group = create_unit_group(hotel)
    add_unit(hotel, name="Annex")

    units = load_breakdown(hotel, unitGroup=group["id"])["revenueByUnit"]

    assert [unit["unitName"] for unit in units] == ["Unit A", "Unit B"]


def test_channel_filter_narrows_the_units(hotel):
    channel_id = hotel.find_channel_id("Airbnb")
    hotel.create_reservation(channelId=channel_id)
    hotel.create_reservation(unitId=hotel.unit_b_id)

    units = load_breakdown(hotel, channel=channel_id)["revenueByUnit"]

    assert list_values(units, "unitName", "soldNights") == [("Unit A", 2), ("Unit B", 0)]


def test_unit_of_another_property_matches_nothing(hotel, other_hotel):
    other_hotel.create_reservation()

    assert load_breakdown(hotel, unit=other_hotel.unit_a_id)["revenueByUnit"] == []


def test_stays_are_counted_by_length(hotel):
    import_stay(hotel, "2027-06-01", 6)
    import_stay(hotel, "2027-06-20", 14)

    ranges = list_values(
        load_breakdown(hotel)["stayLengths"], "minimum", "maximum", "reservationCount"
    )

    assert ranges == [(1, 1, 0), (2, 2, 0), (3, 3, 0), (4, 6, 1), (7, 13, 0), (14, None, 1)]


def test_stay_without_a_booking_date_is_in_no_lead_time_range(hotel):
    import_stay(hotel, "2027-06-01")
    import_stay(hotel, "2027-06-20", booked_on="2027-06-10")

    breakdown = load_breakdown(hotel)

    assert [item["reservationCount"] for item in breakdown["leadTimes"]] == [0, 0, 1, 0, 0, 0]
    assert breakdown["undatedCount"] == 1


@pytest.mark.parametrize(
    ("earlier_dates", "action", "expected"),
    [
        (("2027-05-01", "2027-05-03"), None, 1),
        (("2027-05-01", "2027-05-03"), "cancel", 0),
        (("2027-07-01", "2027-07-03"), None, 0),
    ],
)
def test_guest_returns_only_after_an_earlier_sold_stay(hotel, earlier_dates, action, expected):
    arrival, departure = earlier_dates
    other = hotel.create_reservation(arrival=arrival, departure=departure, email="a@example.com")
    if action:
        hotel.apply_action(other, action)
    hotel.create_reservation(email="a@example.com")

    assert load_breakdown(hotel)["returningCount"] == expected


def test_properties_with_the_same_currency_are_totalled(hotel, owner):
    hotel.create_reservation()
    create_hotel(owner, name="Annex").create_reservation(departure="2027-06-14")
    create_hotel(owner, name="Chalet", currency="CHF").create_reservation()

    totals = hotel.load_resource("/stats/properties", JUNE)

    assert [item["propertyName"] for item in totals["items"]] == ["Annex", "Vila Jezero"]
    assert (totals["revenue"], totals["occupancyPct"]) == ("600.00", 5.0)
    assert totals["otherCurrencyCount"] == 1


def test_property_where_the_caller_is_staff_is_not_totalled(hotel, other_hotel, database):
    database.add(
        Membership(user_id=hotel.owner.user_id, property_id=other_hotel.id, role=Role.STAFF)
    )
    database.commit()

    assert len(hotel.load_resource("/stats/properties", JUNE)["items"]) == 1
