"""Requests go to one server process, while the socket is open on another."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx
import pytest
from websockets.sync.client import connect

from tests.support.clients import read_error
from tests.support.mail import run_smtp_server
from tests.support.notifications import register_device, sign_in_second_device
from tests.support.settings import ENCRYPTION_KEY, SECRET_KEY

TIMEOUT_SECONDS = 60
# These servers use the system clock.
FUTURE_STAY = {"arrival": "2090-06-10", "departure": "2090-06-12"}


@contextmanager
def run_server_process(environment):
    """Yield the server's address. Connections wait in the backlog until the server has started."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        command = [sys.executable, "-m", "uvicorn", f"--fd={descriptor}"]
        command += ["--factory", "keyrack.main:create_production_app"]
        with subprocess.Popen(command, env=environment, pass_fds=[descriptor]) as process:
            try:
                yield f"127.0.0.1:{listener.getsockname()[1]}"
            finally:
                process.terminate()


@pytest.fixture(scope="module")
def server_addresses(database_url, tmp_path_factory):
    with run_smtp_server() as smtp_server:
        environment = os.environ | {
            "DATABASE_URL": database_url,
            "SECRET_KEY": SECRET_KEY,
            "ENCRYPTION_KEY": ENCRYPTION_KEY,
            "SMTP_URL": smtp_server.url,
            "STORAGE_DIRECTORY": str(tmp_path_factory.mktemp("storage")),
        }
        with run_server_process(environment) as first, run_server_process(environment) as second:
            yield first, second


@pytest.fixture
def http_client(server_addresses, database):
    base_url = f"http://{server_addresses[0]}"
    with httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        yield client


@contextmanager
def connect_second_device(hotel, address):
    """Yield a function that returns the next message."""
    token = register_device(sign_in_second_device(hotel.owner))
    url = f"ws://{address}/live-updates"
    with connect(url, open_timeout=TIMEOUT_SECONDS, proxy=None) as connection:
        connection.send(json.dumps({"type": "authenticate", "deviceToken": token}))
        assert json.loads(connection.recv(TIMEOUT_SECONDS)) == {"type": "ready"}
        yield lambda: json.loads(connection.recv(TIMEOUT_SECONDS))


def test_write_reaches_socket_on_other_process(hotel, server_addresses):
    with connect_second_device(hotel, server_addresses[1]) as receive_message:
        reservation = hotel.create_reservation(**FUTURE_STAY)

        assert receive_message() == {"type": "changed", "propertyId": hotel.id}
        assert receive_message()["items"][0]["reservationId"] == reservation["id"]


def test_rolled_back_write_sends_nothing(hotel, server_addresses):
    hotel.create_reservation(**FUTURE_STAY)
    with connect_second_device(hotel, server_addresses[1]) as receive_message:
        # The overlap is found after the lock has queued the change event.
        assert read_error(hotel.post_reservation(**FUTURE_STAY)) == (422, "overlap")
        # Events arrive in commit order, so this one would follow an event of the refused write.
        hotel.owner.post("/notifications/read-all")

        assert receive_message() == {"type": "changed", "propertyId": None}
