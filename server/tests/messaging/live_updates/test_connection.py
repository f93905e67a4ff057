from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text
from sqlalchemy.ext.asyncio import async_sessionmaker

from keyrack.core.database import create_pooled_engine
from keyrack.messaging.live_updates.hub import MAX_SOCKETS_PER_DEVICE
from keyrack.messaging.live_updates.listener import APPLICATION_NAME
from keyrack.messaging.live_updates.schemas import CloseCode
from keyrack.messaging.notifications.schemas import PUSH_BATCH_SIZE
from tests.messaging.live_updates.support import receive_notifications
from tests.support.team import delete_member


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        receive_notifications(socket)
    return disconnect.value.code


def test_access_token_does_not_authenticate_socket(owner, open_socket):
    socket = open_socket()

    socket.send_json({"type": "authenticate", "deviceToken": owner.get_access_token()})

    assert receive_close_code(socket) == CloseCode.UNAUTHORIZED


@pytest.mark.parametrize("frame", [{"text": "not json"}, {"text": "{}"}, {"bytes": b"\x00"}])
def test_invalid_message_closes_socket(owner, connect_device, frame):
    socket = connect_device(owner)

    socket.send({"type": "websocket.receive", **frame})

    assert receive_close_code(socket) == CloseCode.INVALID_MESSAGE


def test_acknowledgement_of_more_than_one_batch_closes_socket(owner, connect_device):
    socket = connect_device(owner)
    ids = [str(uuid4()) for _ in range(PUSH_BATCH_SIZE + 1)]

    socket.send_json({"type": "acknowledge", "notificationIds": ids})

    assert receive_close_code(socket) == CloseCode.INVALID_MESSAGE


def test_unauthenticated_socket_times_out(open_socket, monkeypatch):
    monkeypatch.setattr("keyrack.messaging.live_updates.sockets.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert receive_close_code(open_socket()) == CloseCode.AUTHENTICATION_TIMEOUT


def test_idle_socket_receives_heartbeat(owner, connect_device, monkeypatch):
    monkeypatch.setattr("keyrack.messaging.live_updates.sockets.HEARTBEAT_INTERVAL_SECONDS", 0.01)

    assert connect_device(owner).receive_json() == {"type": "heartbeat"}


def test_sign_out_closes_socket(owner, connect_device):
    socket = connect_device(owner)

    owner.post("/auth/sign-out", owner.session)

    assert receive_close_code(socket) == CloseCode.UNAUTHORIZED


def test_removal_from_property_closes_socket(hotel, staff, connect_device):
    socket = connect_device(staff)

    delete_member(hotel, staff)

    assert receive_close_code(socket) == CloseCode.MEMBERSHIP_CHANGED


def test_property_deletion_closes_socket(hotel, staff, connect_device):
    socket = connect_device(staff)

    hotel.post_deletion().raise_for_status()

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


def test_unreachable_database_asks_the_client_to_retry(open_socket, http_client, bound_socket):
    database_url = f"postgresql://127.0.0.1:{bound_socket.getsockname()[1]}/keyrack"
    engine = create_pooled_engine(database_url, pool_size=1)
    http_client.app.state.context.session_factory = async_sessionmaker(engine)
    socket = open_socket()

    socket.send_json({"type": "authenticate", "deviceToken": "any"})

    assert receive_close_code(socket) == CloseCode.TRY_AGAIN_LATER
