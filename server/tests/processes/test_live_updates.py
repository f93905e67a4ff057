"""Requests go to one server process, while the socket is open on another."""

from tests.processes.support import build_stay_dates, connect_second_device
from tests.support.clients import read_error

FUTURE_STAY = build_stay_dates(0)


def test_write_reaches_socket_on_other_process(hotel, second_server):
    with connect_second_device(hotel, second_server) as receive_message:
        reservation = hotel.create_reservation(**FUTURE_STAY)

        assert receive_message() == {"type": "changed", "propertyId": hotel.id}
        assert receive_message()["items"][0]["reservationId"] == reservation["id"]


def test_rolled_back_write_sends_nothing(hotel, second_server):
    hotel.create_reservation(**FUTURE_STAY)
    with connect_second_device(hotel, second_server) as receive_message:
        # The overlap is found after the lock has queued the change event.
        assert read_error(hotel.post_reservation(**FUTURE_STAY)) == (422, "overlap")
        # Events arrive in commit order, so this one would follow an event of the refused write.
        hotel.owner.post("/notifications/read-all")

        assert receive_message() == {"type": "changed", "propertyId": None}
