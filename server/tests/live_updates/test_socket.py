from contextlib import ExitStack

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from keyrack.live_updates.hub import MAX_SOCKETS_PER_DEVICE
from keyrack.live_updates.listener import APPLICATION_NAME
from keyrack.live_updates.schemas import CloseCode
from keyrack.notifications.models import NotificationKind
from keyrack.notifications.schemas import PUSH_BATCH_SIZE
from keyrack.notifications.sending import notify_members
from tests.support.blocks import create_block
from tests.support.bulk_edit import apply_bulk_edit
from tests.support.notifications import (
    acknowledge_pushes,
    register_device,
    run_in_job_scope,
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


@pytest.fixture
def open_socket(http_client):
    with ExitStack() as stack:
        yield lambda: stack.enter_context(http_client.websocket_connect("/live-updates"))


@pytest.fixture
def connect_device(open_socket):
    def open_authenticated_socket(client):
        socket = open_socket()
        socket.send_json({"type": "authenticate", "deviceToken": register_device(client)})
        assert socket.receive_json() == {"type": "ready"}
        return socket

    return open_authenticated_socket


def receive_notifications(socket):
    while (message := socket.receive_json())["type"] == "changed":
        pass
    return message["items"]


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        receive_notifications(socket)
    return disconnect.value.code


@pytest.mark.parametrize("write_name", WRITES)
def test_write_sends_change_event(hotel, staff, connect_device, write_name):
    reservation = hotel.create_reservation()
    socket = connect_device(staff)

    WRITES[write_name](hotel, reservation)

    assert socket.receive_json() == {"type": "changed", "propertyId": hotel.id}


def test_socket_receives_nothing_of_own_change_or_other_property(
    hotel, other_hotel, connect_device
):
    socket = connect_device(hotel.owner)

    hotel.create_reservation()
    other_hotel.create_reservation()
    sign_in_second_device(hotel.owner).post("/notifications/read-all")

    assert socket.receive_json() == {"type": "changed", "propertyId": None}


def test_toggle_sends_change_event_to_second_device(owner, connect_device):
    socket = connect_device(sign_in_second_device(owner))

    update_preferences(owner, mailFallback=False)

    assert socket.receive_json() == {"type": "changed", "propertyId": None}


def test_unacknowledged_push_is_not_repeated_on_same_socket(hotel, staff, connect_device):
    socket = connect_device(staff)
    reservation = hotel.create_reservation()
    receive_notifications(socket)

    hotel.apply_action(reservation, "cancel")

    assert [item["kind"] for item in receive_notifications(socket)] == ["cancelled"]


def test_reconnect_delivers_only_missed_pushes(hotel, staff, connect_device):
    first_socket = connect_device(staff)
    reservation = hotel.create_reservation()
    acknowledge_pushes(staff, receive_notifications(first_socket))
    first_socket.close()
    hotel.apply_action(hotel.update_reservation(reservation, adults=1), "cancel")

    missed_items = receive_notifications(connect_device(staff))

    assert [item["kind"] for item in missed_items] == ["modified", "cancelled"]


def test_acknowledging_full_batch_delivers_next_batch(hotel, staff, run_job, connect_device):
    async def send_alerts(scope):
        for _ in range(PUSH_BATCH_SIZE + 1):
            await notify_members(scope, NotificationKind.REGISTRATION_STOPPED)

    socket = connect_device(staff)
    run_in_job_scope(run_job, hotel, send_alerts)
    ids = [item["id"] for item in receive_notifications(socket)]

    socket.send_json({"type": "acknowledge", "notificationIds": ids})

    assert (len(ids), len(receive_notifications(socket))) == (PUSH_BATCH_SIZE, 1)


def test_access_token_does_not_authenticate_socket(owner, open_socket):
    socket = open_socket()

    socket.send_json({"type": "authenticate", "deviceToken": owner.get_access_token()})

    assert receive_close_code(socket) == CloseCode.UNAUTHORIZED


@pytest.mark.parametrize("frame", [{"text": "not json"}, {"text": "{}"}, {"bytes": b"\x00"}])
def test_invalid_message_closes_socket(owner, connect_device, frame):
    socket = connect_device(owner)

    socket.send({"type": "websocket.receive", **frame})

    assert receive_close_code(socket) == CloseCode.INVALID_MESSAGE


def test_unauthenticated_socket_times_out(open_socket, monkeypatch):
    monkeypatch.setattr("keyrack.live_updates.sockets.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert receive_close_code(open_socket()) == CloseCode.AUTHENTICATION_TIMEOUT


def test_idle_socket_receives_heartbeat(owner, connect_device, monkeypatch):
    monkeypatch.setattr("keyrack.live_updates.sockets.HEARTBEAT_INTERVAL_SECONDS", 0.01)

    assert connect_device(owner).receive_json() == {"type": "heartbeat"}


def test_sign_out_closes_socket(owner, connect_device):
    socket = connect_device(owner)

    owner.post("/auth/sign-out", owner.session)

    assert receive_close_code(socket) == CloseCode.UNAUTHORIZED


def test_removal_from_property_closes_socket(hotel, staff, connect_device):
    socket = connect_device(staff)

    hotel.owner.delete(f"/team/members/{staff.user_id}", {"propertyId": hotel.id})

    assert receive_close_code(socket) == CloseCode.MEMBERSHIP_CHANGED


def test_socket_over_device_limit_closes_older_ones(owner, connect_device):
    sockets = [connect_device(owner) for _ in range(MAX_SOCKETS_PER_DEVICE + 1)]

    assert receive_close_code(sockets[0]) == CloseCode.TOO_MANY_SOCKETS


def test_events_resume_after_listener_loses_connection(hotel, staff, connect_device, database):
    first_socket = connect_device(staff)
    database.execute(
        text("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND application_name = :name
        """),
        {"name": APPLICATION_NAME},
    )
    assert receive_close_code(first_socket) == CloseCode.TRY_AGAIN_LATER
    second_socket = connect_device(staff)

    hotel.create_reservation()

    assert len(receive_notifications(second_socket)) == 1


def test_exhausted_connection_pool_asks_the_client_to_retry(open_socket, monkeypatch):
    async def raise_pool_timeout(_session, _token):
        raise PoolTimeoutError

    monkeypatch.setattr("keyrack.live_updates.sockets.load_device", raise_pool_timeout)
    socket = open_socket()

    socket.send_json({"type": "authenticate", "deviceToken": "any"})

    assert receive_close_code(socket) == CloseCode.TRY_AGAIN_LATER
