import pytest

from tests.support.blocks import create_block
from tests.support.bulk_edit import apply_bulk_edit


@pytest.fixture(autouse=True)
def earlier_stay(hotel):
    """Unit A is free on 3 and 4 July, between two stays, and has a minimum stay of 3."""
    hotel.create_reservation(arrival="2027-07-05", departure="2027-07-08")
    reservation = hotel.create_reservation(arrival="2027-06-30", departure="2027-07-03")
    apply_bulk_edit(hotel, {"minStay": 3}, last_date="2027-07-31")
    return reservation


def list_gaps(hotel):
    return hotel.load_resource("/gaps")["items"]


def edit_day(hotel, day, changes):
    apply_bulk_edit(hotel, changes, first_date=day, last_date=day)


def test_gap_shorter_than_the_minimum_stay_is_listed(hotel):
    assert list_gaps(hotel) == [
        {
            "unitId": hotel.unit_a_id,
            "unitName": "Unit A",
            "arrival": "2027-07-03",
            "departure": "2027-07-05",
            "minStay": 3,
            "totalPrice": "200.00",
        }
    ]


def test_gap_as_long_as_the_minimum_stay_is_not_listed(hotel):
    edit_day(hotel, "2027-07-03", {"minStay": 2})

    assert list_gaps(hotel) == []


@pytest.mark.parametrize(
    ("day", "changes"),
    [
        ("2027-07-04", {"open": False}),
        ("2027-07-03", {"closedToArrival": True}),
        ("2027-07-05", {"closedToDeparture": True}),
    ],
)
def test_gap_that_another_restriction_closes_is_not_listed(hotel, day, changes):
    edit_day(hotel, day, changes)

    assert list_gaps(hotel) == []


def test_blocked_gap_is_not_listed(hotel):
    create_block(hotel, "2027-07-04", "2027-07-04")

    assert list_gaps(hotel) == []


def test_cancellation_ends_the_gap(hotel, earlier_stay):
    hotel.apply_action(earlier_stay, "cancel")

    assert list_gaps(hotel) == []


def test_gap_that_has_begun_starts_today(hotel, clock):
    clock.set_time("2027-07-04T10:00:00+00:00")

    assert [gap["arrival"] for gap in list_gaps(hotel)] == ["2027-07-04"]


def test_gaps_of_another_property_are_not_listed(other_hotel):
    assert list_gaps(other_hotel) == []
