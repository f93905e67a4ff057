import pytest

from keyrack.reports.quotes.combinations import choose_units
from tests.support.blocks import create_block
from tests.support.unit_groups import (
    build_dates,
    create_grouped_hotel,
    list_alternatives,
)


@pytest.fixture
def hotel(owner):
    """Two doubles, at 100 and 110."""
    return create_grouped_hotel(owner)


def list_parts(alternative, *names):
    return [tuple(part[name] for name in names) for part in alternative["parts"]]


def test_free_unit_needs_no_alternative(hotel):
    assert hotel.load_resource("/availability/alternatives", build_dates(20, 24))["items"] == []


def test_family_gets_two_doubles_with_an_adult_in_each(hotel):
    [alternative] = list_alternatives(hotel, "combination", 20, 22, adults=2, children=2)

    assert list_parts(alternative, "adults", "children") == [(1, 1), (1, 1)]
    assert alternative["totalPrice"] == "420.00"


def test_children_get_no_unit_of_their_own(hotel):
    assert list_alternatives(hotel, "combination", 20, 22, adults=1, children=2) == []


@pytest.mark.parametrize(
    ("capacities", "party_size", "expected"),
    [([2, 2, 2, 4], 6, [0, 3]), ([1, 3, 3], 6, [1, 2]), ([2, 2], 5, [])],
)
def test_combination_has_fewest_units(capacities, party_size, expected):
    assert choose_units(capacities, party_size) == expected


def test_split_stay_can_be_booked_at_its_price(hotel):
    hotel.create_reservation(**build_dates(20, 21))
    hotel.create_reservation(**build_dates(23, 24), unitId=hotel.unit_b_id)
    [alternative] = list_alternatives(hotel, "split_stay", 20, 24)
    last_part = alternative["parts"][1]

    reservation = hotel.create_reservation(
        **build_dates(20, 24),
        unitId=alternative["unitId"],
        laterUnit={"unitId": last_part["unitId"], "fromDate": last_part["arrival"]},
    )

    assert [segment["unitName"] for segment in reservation["segments"]] == ["Room 2", "Room 1"]
    assert reservation["totalPrice"] == alternative["totalPrice"] == "430.00"


@pytest.mark.parametrize(
    ("first_day", "expected_arrivals"), [(20, ["2027-06-18", "2027-06-21"]), (10, ["2027-06-11"])]
)
def test_other_dates_are_nearest_ones_from_today_on(hotel, first_day, expected_arrivals):
    for unit_id in (hotel.unit_a_id, hotel.unit_b_id):
        hotel.create_reservation(**build_dates(first_day, first_day + 1), unitId=unit_id)

    alternatives = list_alternatives(hotel, "other_dates", first_day, first_day + 2)

    assert [item["arrival"] for item in alternatives] == expected_arrivals


def test_blocked_unit_is_not_free(hotel):
    create_block(hotel, "2027-06-21", "2027-06-21")

    quotes = hotel.load_resource("/availability", build_dates(20, 22))["items"]

    assert [quote["isFree"] for quote in quotes] == [False, True]


def test_adjoining_stay_leaves_fewer_gaps(hotel):
    hotel.create_reservation(**build_dates(18, 20), unitId=hotel.unit_b_id)

    quotes = hotel.load_resource("/availability", build_dates(20, 22))["items"]

    assert [quote["gapCount"] for quote in quotes] == [2, 1]
