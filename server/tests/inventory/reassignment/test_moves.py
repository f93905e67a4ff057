from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.bills import CLEANING_FIELDS, create_extra
from tests.support.blocks import create_block
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.feeds import build_airbnb_stay, connect_feed, list_double_bookings
from tests.support.unit_groups import (
    build_dates,
    create_grouped_hotel,
    list_alternatives,
)


@pytest.fixture
def hotel(owner):
    return create_grouped_hotel(owner)


@pytest.fixture
def rossi(hotel):
    """20 to 22 June in Room 1. Room 2 is taken from 22 to 24 June, by a pinned stay."""
    hotel.create_reservation(**build_dates(22, 24), unitId=hotel.unit_b_id, isPinned=True)
    return hotel.create_reservation(**build_dates(20, 22), mainGuestName="Rossi", totalPrice="150")


def list_plans(hotel, **params):
    return list_alternatives(hotel, "reassignment", 20, 24, **params)


def post_booking(hotel, plan, **fields):
    return hotel.post_reservation(
        **build_dates(20, 24), unitId=plan["unitId"], moves=plan["moves"], **fields
    )


def test_one_move_frees_unit(hotel, rossi):
    [plan] = list_plans(hotel)

    assert (plan["unitId"], plan["totalPrice"]) == (hotel.unit_a_id, "400.00")
    assert [(move["mainGuestName"], move["unitName"]) for move in plan["moves"]] == [
        ("Rossi", "Room 2")
    ]


def test_moved_stay_keeps_its_bill(hotel, rossi):
    create_extra(hotel, **CLEANING_FIELDS, unitIds=[hotel.unit_b_id])

    read_body(post_booking(hotel, *list_plans(hotel)))

    moved = hotel.reload_reservation(rossi)
    assert (moved["unitName"], moved["billAmount"]) == ("Room 2", "150.00")


def test_two_stays_swap_units(hotel):
    hotel.create_reservation(**build_dates(17, 21))
    hotel.create_reservation(**build_dates(16, 19), unitId=hotel.unit_b_id)
    hotel.create_reservation(**build_dates(22, 24), unitId=hotel.unit_b_id, isPinned=True)
    [plan] = list_plans(hotel)

    assert (len(plan["moves"]), post_booking(hotel, plan).status_code) == (2, 201)


def test_pinned_stay_is_not_moved(hotel, rossi):
    hotel.update_reservation(rossi, isPinned=True)

    assert list_plans(hotel) == []


def test_arrived_stay_is_not_moved(hotel, rossi, clock):
    clock.advance_time(days=10)
    hotel.add_guest(rossi)
    hotel.apply_action(rossi, "check-in")

    assert list_plans(hotel) == []


def test_stay_is_not_moved_onto_block(hotel, rossi):
    create_block(hotel, "2027-06-21", "2027-06-21", unitId=hotel.unit_b_id)

    assert list_plans(hotel) == []


def test_stay_is_not_moved_out_of_its_group(hotel, rossi):
    [plan] = list_plans(hotel)
    [group] = hotel.load_resource("/unit-groups")["items"]
    hotel.owner.delete(f"/unit-groups/{group['id']}").raise_for_status()

    assert list_plans(hotel) == []
    assert read_field_errors(post_booking(hotel, plan)) == {"moves": "invalid_move"}


def test_plan_is_refused_after_change_of_moved_stay(hotel, rossi):
    [plan] = list_plans(hotel)
    hotel.update_reservation(rossi, note="Asked for Room 1")

    assert read_error(post_booking(hotel, plan)) == (409, "version_conflict")


def test_plan_is_refused_after_target_nights_are_sold(hotel, rossi):
    [plan] = list_plans(hotel)
    hotel.create_reservation(**build_dates(21, 22), unitId=hotel.unit_b_id)

    assert read_field_errors(post_booking(hotel, plan)) == {"moves": "invalid_move"}


def test_refused_booking_moves_nobody(hotel, rossi):
    assert post_booking(hotel, *list_plans(hotel), adults=3).status_code == 422
    assert hotel.reload_reservation(rossi) == rossi


def test_extension_applies_moves(hotel, rossi):
    stay = hotel.create_reservation(**build_dates(18, 20))
    [plan] = list_alternatives(hotel, "reassignment", 20, 21, unitId=hotel.unit_a_id)

    extended = hotel.update_reservation(stay, departure="2027-06-21", moves=plan["moves"])

    assert (extended["unitName"], extended["departure"]) == ("Room 1", "2027-06-21")


def test_double_booking_takes_unit_that_moves_free(hotel, rossi):
    connect_feed(hotel).sync_events(build_airbnb_stay("06-20", "06-24"))
    [double_booking] = list_double_bookings(hotel)
    [plan] = hotel.owner.get(f"/double-bookings/{double_booking['id']}/alternatives").json()[
        "items"
    ]

    hotel.owner.post(
        "/reassignments", {"propertyId": hotel.id, "moves": plan["moves"]}
    ).raise_for_status()

    assert list_double_bookings(hotel) == []


def test_simultaneous_bookings_apply_plan_once(hotel, rossi):
    [plan] = list_plans(hotel)

    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda _: post_booking(hotel, plan), range(100)))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 99}
    assert hotel.reload_reservation(rossi)["version"] == 2


def test_simultaneous_groups_and_plans_leave_no_partial_booking(hotel, rossi):
    [plan] = list_plans(hotel)
    stays = [
        hotel.build_reservation_body(**build_dates(25, 26)),
        hotel.build_reservation_body(**build_dates(22, 24)),
    ]

    def post_request(index):
        if index % 2:
            return post_booking(hotel, plan)
        group = {"propertyId": hotel.id, "name": "Choir", "reservations": stays}
        return hotel.owner.post("/reservation-groups", group)

    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(post_request, range(100)))

    [winner] = [response.json() for response in responses if response.is_success]
    expected = (4, "Room 1") if "reservations" in winner else (3, "Room 2")
    reservation_count = hotel.load_resource("/reservations")["totalCount"]
    assert (reservation_count, hotel.reload_reservation(rossi)["unitName"]) == expected
