import pytest

from tests.support.blocks import create_block
from tests.support.bulk_edit import apply_bulk_edit
from tests.support.notifications import (
    sign_in_second_device,
    update_preferences,
)
from tests.support.team import create_invite

WRITES = {
    "rates": lambda hotel, _: apply_bulk_edit(hotel, {"price": "90"}),
    "block": lambda hotel, _: create_block(hotel, "2027-07-01", "2027-07-02"),
    "unit": lambda hotel, _: hotel.owner.post(f"/units/{hotel.unit_b_id}/deactivate", {}),
    "payment": lambda hotel, reservation: hotel.add_payment(reservation),
    "guest": lambda hotel, reservation: hotel.add_guest(reservation),
    "team": lambda hotel, _: create_invite(hotel),
    "member_name": lambda hotel, _: hotel.owner.put("/account", {"displayName": "Maja Zupan"}),
}


@pytest.mark.parametrize("write_name", WRITES)
def test_write_sends_change_event(hotel, staff, connect_device, write_name):
    reservation = hotel.create_reservation()
    socket = connect_device(staff)

    WRITES[write_name](hotel, reservation)

    assert socket.receive_json() == {"type": "changed", "propertyId": hotel.id}


def test_toggle_sends_change_event_to_second_device(owner, connect_device):
    socket = connect_device(sign_in_second_device(owner))

    update_preferences(owner, mailFallback=False)

    assert socket.receive_json() == {"type": "changed", "propertyId": None}


def assert_no_earlier_message(socket, client):
    """Messages arrive in commit order, so any earlier one would precede this user event."""
    sign_in_second_device(client).post("/notifications/read-all")
    assert socket.receive_json() == {"type": "changed", "propertyId": None}


def test_own_change_sends_no_message(hotel, owner, connect_device):
    socket = connect_device(owner)

    hotel.create_reservation()

    assert_no_earlier_message(socket, owner)


def test_change_in_another_property_sends_no_message(hotel, owner, other_hotel, connect_device):
    socket = connect_device(owner)

    other_hotel.create_reservation()

    assert_no_earlier_message(socket, owner)
