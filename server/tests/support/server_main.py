"""The entry point of a server process in tests. `processes.py` starts it."""

import socket
import sys
from datetime import datetime
from pathlib import Path

import uvicorn

from keyrack.core.context import Runtime
from keyrack.core.logs import LOG_CONFIG
from keyrack.core.settings import load_settings
from keyrack.main import create_app
from tests.support.network import FakeNetwork, build_response


def run_server(listener, clock_path, calendar_path):
    network = FakeNetwork()
    network.handler = lambda _request: build_response(content=calendar_path.read_bytes())
    runtime = Runtime(
        get_current_time=lambda: datetime.fromisoformat(clock_path.read_text()),
        rate_limit_multiplier=1000,
        feed_network=network,
    )
    app = create_app(load_settings(), runtime)
    uvicorn.Server(uvicorn.Config(app, log_config=LOG_CONFIG)).run([listener])


if __name__ == "__main__":
    descriptor, clock_file, calendar_file = sys.argv[1:]
    run_server(socket.socket(fileno=int(descriptor)), Path(clock_file), Path(calendar_file))
