import pytest

from tests.support.clients import read_body
from tests.support.dashboard import load_dashboard
from tests.support.feeds import connect_feed
from tests.support.hotel import create_hotel
from tests.support.housekeeping import update_property
from tests.support.rates import insert_day_rate
from tests.support.registration import set_up_registration
from tests.support.team import create_invite


def create_hotel_with_rooms(owner, room_count):
    units = [
        {"name": f"Room {index}", "maxGuests": 2, "basePrice": "90"} for index in range(room_count)
    ]
    return create_hotel(owner, units=units)


def list_open_steps(hotel):
    return [step["name"] for step in load_dashboard(hotel)["firstSteps"] if not step["isDone"]]


@pytest.mark.parametrize(("country_code", "expected"), [("SI", True), ("AT", False)])
def test_registration_is_a_step_in_slovenia(owner, country_code, expected):
    hotel = create_hotel(owner, countryCode=country_code)

    assert ("registration" in list_open_steps(hotel)) is expected


@pytest.mark.parametrize(("unit_count", "expected"), [(3, False), (4, True)])
def test_team_is_a_step_from_four_units(owner, unit_count, expected):
    hotel = create_hotel_with_rooms(owner, unit_count)

    assert ("team" in list_open_steps(hotel)) is expected


def test_invite_completes_the_team_step(owner):
    hotel = create_hotel_with_rooms(owner, 4)

    create_invite(hotel)

    assert "team" not in list_open_steps(hotel)


def test_other_steps_remain_after_the_first_reservation(hotel):
    hotel.create_reservation()

    assert list_open_steps(hotel) == ["channels", "rates", "registration"]


def test_steps_end_when_all_are_done(hotel, database):
    hotel.create_reservation()
    connect_feed(hotel)
    insert_day_rate(database, hotel.unit_a_id, "2027-07-01", min_stay=2)
    set_up_registration(hotel)

    assert load_dashboard(hotel)["firstSteps"] == []


def test_steps_can_be_hidden(hotel):
    update_property(hotel, firstStepsHidden=True)

    assert load_dashboard(hotel)["firstSteps"] == []


def test_staff_get_no_steps(hotel, staff):
    assert read_body(staff.get("/dashboard", {"propertyId": hotel.id}))["firstSteps"] == []
