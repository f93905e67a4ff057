import pytest

from tests.support.blocks import create_block
from tests.support.clients import read_body
from tests.support.dashboard import load_dashboard
from tests.support.hotel import create_hotel
from tests.support.rates import insert_day_rate


def hold_unit_a(hotel, _database):
    hotel.create_reservation(holdUntil="2027-06-10T18:00:00Z")


def keep_no_show_in_unit_a(hotel, _database):
    hotel.apply_action(hotel.create_reservation(), "no-show")


def block_unit_a(hotel, _database):
    create_block(hotel)


def close_unit_a(hotel, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-06-10", open=False)


def test_free_units_are_named_in_their_order(hotel):
    assert load_dashboard(hotel)["freeUnits"] == [
        {"id": hotel.unit_a_id, "name": "Unit A"},
        {"id": hotel.unit_b_id, "name": "Unit B"},
    ]


@pytest.mark.parametrize(("day", "expected_count"), [("2027-06-11", 1), ("2027-06-12", 2)])
def test_sold_unit_is_free_from_the_departure_day(hotel, day, expected_count):
    hotel.create_reservation()

    assert len(load_dashboard(hotel, date=day)["freeUnits"]) == expected_count


@pytest.mark.parametrize(
    ("take_unit", "expected_use"),
    [
        (hold_unit_a, "held"),
        (keep_no_show_in_unit_a, "held"),
        (block_unit_a, "blocked"),
        (close_unit_a, "closed"),
    ],
)
def test_unit_that_is_neither_free_nor_sold_is_accounted_for(
    hotel, database, take_unit, expected_use
):
    take_unit(hotel, database)

    dashboard = load_dashboard(hotel)

    assert [unit["name"] for unit in dashboard["freeUnits"]] == ["Unit B"]
    assert [unit["use"] for unit in dashboard["unavailableUnits"]] == [expected_use]


def test_each_property_has_the_figures_of_its_own_day(hotel, owner):
    hotel.create_reservation()
    hotel.create_reservation(arrival="2027-06-08", departure="2027-06-10", unitId=hotel.unit_b_id)
    # It is 11 June there.
    other_hotel = create_hotel(owner, timeZone="Pacific/Kiritimati")
    other_hotel.create_reservation(departure="2027-06-11")

    days = read_body(owner.get("/dashboard/properties"))["items"]

    assert {day.pop("propertyId"): day for day in days} == {
        hotel.id: {"occupancyPct": 50, "freeUnitCount": 1, "arrivalCount": 1, "departureCount": 1},
        other_hotel.id: {
            "occupancyPct": 0,
            "freeUnitCount": 2,
            "arrivalCount": 0,
            "departureCount": 1,
        },
    }


def test_cleaner_gets_no_figures_of_the_property(cleaner):
    assert read_body(cleaner.get("/dashboard/properties"))["items"] == []
