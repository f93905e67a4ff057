"""Real server processes on loopback ports. They run their jobs, with a fixed clock."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import timedelta
from pathlib import Path

import httpx

from keyrack.migrations.runner import migrate_database
from tests.support.clients import ApiClient
from tests.support.clock import START_TIME
from tests.support.databases import create_temporary_database
from tests.support.settings import ENCRYPTION_KEY, SECRET_KEY

SERVER_DIRECTORY = Path(__file__).parents[2]
# Only a failing test waits this long.
TIMEOUT_SECONDS = 120


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"No result within {TIMEOUT_SECONDS} seconds."
        time.sleep(0.05)
    return value


def create_http_client(port):
    return httpx.Client(
        base_url=f"http://127.0.0.1:{port}",
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
        # The server could close an idle connection just as a request reuses it.
        limits=httpx.Limits(max_keepalive_connections=0),
    )


def write_atomically(path, content):
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)


class SharedClock:
    """A fake clock in a file, which the server processes read."""

    def __init__(self, path):
        self.path = path
        self.current_time = START_TIME
        self.advance_time(seconds=0)

    def advance_time(self, **duration):
        self.current_time += timedelta(**duration)
        write_atomically(self.path, self.current_time.isoformat().encode())


@dataclass
class ServerProcess:
    process: subprocess.Popen
    http_client: httpx.Client

    def bind_hotel(self, hotel):
        """Return a copy of `hotel` that sends its requests to this process."""
        owner = hotel.owner
        return replace(hotel, owner=ApiClient(self.http_client, owner.clock, owner.session))

    def kill_process(self):
        self.process.kill()
        self.process.wait()


class Cluster:
    """What the server processes share: settings, a database, a clock, a log and one calendar."""

    def __init__(self, directory, environment):
        self.environment = environment
        self.clock = SharedClock(directory / "clock")
        self.calendar_path = directory / "calendar.ics"
        self.log_path = directory / "server.log"

    def publish_calendar(self, content):
        """Set the response to every feed download."""
        write_atomically(self.calendar_path, content)

    @contextmanager
    def run_server(self, **environment):
        """Connections wait in the listener's backlog until the server has started."""
        with socket.create_server(("127.0.0.1", 0)) as listener, self.log_path.open("a") as log:
            port = listener.getsockname()[1]
            arguments = [str(listener.fileno()), self.clock.path, self.calendar_path]
            process = subprocess.Popen(
                [sys.executable, "-m", "tests.support.server_main", *arguments],
                cwd=SERVER_DIRECTORY,
                env=os.environ | self.environment | environment,
                pass_fds=[listener.fileno()],
                stderr=log,
            )
        with process, create_http_client(port) as http_client:
            try:
                yield ServerProcess(process, http_client)
            finally:
                process.kill()


@contextmanager
def create_cluster(directory, smtp_server, eturizem_server):
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        environment = {
            "DATABASE_URL": database_url,
            "SECRET_KEY": SECRET_KEY,
            "ENCRYPTION_KEY": ENCRYPTION_KEY,
            "SMTP_URL": smtp_server.url,
            "STORAGE_DIRECTORY": str(directory / "storage"),
            "ETURIZEM_URL": eturizem_server.url,
            "ETURIZEM_CA_FILE": str(eturizem_server.ca_file),
            "ETURIZEM_TIMEOUT_SECONDS": "60",
        }
        yield Cluster(directory, environment)
