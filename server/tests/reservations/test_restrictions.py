"""Unless a test changes it, the stay is in unit A from 10 to 12 June."""

import pytest

from tests.support.clients import read_error, read_field_errors
from tests.support.rates import insert_day_rate


@pytest.fixture
def restrict_day(hotel, database):
    return lambda day, **overrides: insert_day_rate(database, hotel.unit_a_id, day, **overrides)


def read_violations(response):
    assert read_error(response) == (422, "restriction_violation")
    return [(violation["code"], violation["date"]) for violation in response.json()["violations"]]


@pytest.mark.parametrize(
    ("day", "overrides", "expected_code"),
    [
        ("2027-06-11", {"open": False}, "closed"),
        ("2027-06-10", {"min_stay": 3}, "min_stay"),
        ("2027-06-10", {"closed_to_arrival": True}, "closed_to_arrival"),
        ("2027-06-12", {"closed_to_departure": True}, "closed_to_departure"),
    ],
)
def test_restriction_blocks_stay(hotel, restrict_day, day, overrides, expected_code):
    restrict_day(day, **overrides)

    assert read_violations(hotel.post_reservation()) == [(expected_code, day)]


@pytest.mark.parametrize(
    ("day", "overrides"),
    [
        ("2027-06-12", {"open": False}),
        ("2027-06-10", {"min_stay": 2}),
        ("2027-06-11", {"min_stay": 5}),
        ("2027-06-11", {"closed_to_arrival": True}),
        ("2027-06-11", {"closed_to_departure": True}),
    ],
)
def test_inapplicable_restriction_does_not_block_stay(hotel, restrict_day, day, overrides):
    restrict_day(day, **overrides)

    assert hotel.create_reservation()["status"] == "confirmed"


def test_refusal_lists_every_violation(hotel, restrict_day):
    restrict_day("2027-06-10", open=False, min_stay=3, closed_to_arrival=True)

    codes = [code for code, _day in read_violations(hotel.post_reservation())]

    assert codes == ["closed", "min_stay", "closed_to_arrival"]


def test_owner_can_override_restrictions(hotel, restrict_day):
    restrict_day("2027-06-10", open=False, min_stay=3)

    assert hotel.create_reservation(overrideRestrictions=True)["status"] == "confirmed"


def test_staff_cannot_override_restrictions(hotel, staff):
    response = staff.post("/reservations", hotel.build_reservation_body(overrideRestrictions=True))

    assert read_error(response) == (403, "forbidden")


def test_override_does_not_cover_max_guests(hotel):
    response = hotel.post_reservation(adults=3, overrideRestrictions=True)

    assert read_field_errors(response) == {"adults": "too_many_guests"}


def test_later_restriction_does_not_block_contact_edit(hotel, restrict_day):
    reservation = hotel.create_reservation()
    restrict_day("2027-06-10", open=False, min_stay=5, closed_to_arrival=True)

    edited = hotel.update_reservation(reservation, phone="+386 41 123 456")

    assert edited["phone"] == "+386 41 123 456"


def test_extension_checks_only_added_nights(hotel, restrict_day):
    reservation = hotel.create_reservation()
    restrict_day("2027-06-10", open=False, min_stay=5, closed_to_arrival=True)
    restrict_day("2027-06-12", open=False)

    response = hotel.put_reservation(reservation, departure="2027-06-13")

    assert read_violations(response) == [("closed", "2027-06-12")]


def test_shortening_checks_min_stay(hotel, restrict_day):
    restrict_day("2027-06-10", min_stay=2)

    response = hotel.put_reservation(hotel.create_reservation(), departure="2027-06-11")

    assert read_violations(response) == [("min_stay", "2027-06-10")]


def test_unit_change_checks_restrictions_of_new_unit(hotel, restrict_day):
    reservation = hotel.create_reservation(unitId=hotel.unit_b_id)
    restrict_day("2027-06-10", closed_to_arrival=True)

    response = hotel.put_reservation(reservation, unitId=hotel.unit_a_id)

    assert read_violations(response) == [("closed_to_arrival", "2027-06-10")]
