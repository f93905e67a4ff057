from contextlib import ExitStack

import pytest

from tests.support.notifications import (
    register_device,
)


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
