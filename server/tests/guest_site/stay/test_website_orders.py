from decimal import Decimal

import pytest

from keyrack.messaging.notifications.options import process_due_options
from tests.support.booking_page import build_two_unit_query, place_order, publish_page
from tests.support.stay_page import create_link, list_submissions, post_guest_form, read_stay_page


@pytest.fixture(autouse=True)
def booking_page(hotel):
    publish_page(hotel, depositPct="30")


def test_request_asks_for_its_deposit_only_after_the_answer(hotel):
    [request] = place_order(hotel)

    text = read_stay_page(hotel, request)

    assert "Request sent Your hosts will answer by e-mail by Fri 11 Jun, 12:00." in text
    assert f"Deposit to pay €{request['requestedDeposit']} Pay once we have confirmed" in text


def test_accepted_request_keeps_its_deposit_and_opens_the_check_in(hotel):
    [request] = place_order(hotel)

    text = read_stay_page(hotel, hotel.apply_action(request, "confirm"))

    assert "Start check-in" in text
    assert f"Deposit to pay €{request['requestedDeposit']}" in text


def test_declined_request_says_so(hotel):
    [request] = place_order(hotel)

    text = read_stay_page(hotel, hotel.apply_action(request, "cancel"))

    assert "Your request was declined" in text


def test_unanswered_request_is_not_called_declined(hotel, clock, run_job):
    [request] = place_order(hotel)
    clock.advance_time(hours=24)

    run_job(process_due_options)

    assert "These dates are no longer held" in read_stay_page(hotel, request)


def test_link_of_either_room_shows_the_whole_order(hotel):
    rooms = place_order(hotel, build_two_unit_query(hotel))

    texts = [read_stay_page(hotel, room) for room in rooms]

    assert [room["reference"] in text for room in rooms for text in texts] == [True] * 4


def test_rebooked_room_stays_in_its_order(hotel):
    first_room, second_room = place_order(hotel, build_two_unit_query(hotel))

    rebooked_room = hotel.apply_action(hotel.apply_action(second_room, "cancel"), "rebook")

    text = read_stay_page(hotel, first_room)
    assert [room["reference"] in text for room in (second_room, rebooked_room)] == [False, True]


def test_guest_of_a_second_room_is_stored_on_that_room(hotel):
    requests = place_order(hotel, build_two_unit_query(hotel))
    rooms = [hotel.apply_action(request, "confirm") for request in requests]

    post_guest_form(hotel, create_link(hotel, rooms[0]), params={"room": rooms[1]["reference"]})

    assert [len(list_submissions(hotel, room)) for room in rooms] == [0, 1]


def test_one_transfer_pays_the_deposits_of_all_rooms(hotel):
    rooms = place_order(hotel, build_two_unit_query(hotel))
    deposit = sum(Decimal(room["requestedDeposit"]) for room in rooms)

    hotel.add_payment(rooms[1], amount=str(deposit))

    assert "Left to pay" in read_stay_page(hotel, rooms[1])
