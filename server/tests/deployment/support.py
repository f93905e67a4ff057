"""The server as an operator installs and runs it, outside the checkout."""

import os
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from dev.server.ports import find_free_port
from tests.support.processes import create_http_client, wait_until

# An installed server uses the system clock.
FUTURE_STAY = {"arrival": "2090-06-10", "departure": "2090-06-12"}


def install_package(requirement, directory):
    """Install into a new virtual environment, and return the path of its `keyrack` command."""
    subprocess.run([sys.executable, "-m", "venv", directory], check=True)
    subprocess.run([directory / "bin/pip", "install", "--no-compile", requirement], check=True)
    return directory / "bin/keyrack"


@dataclass
class Deployment:
    directory: Path
    settings: dict[str, str]

    @property
    def storage_directory(self):
        return self.directory / "storage"

    @property
    def log_path(self):
        return self.directory / "server.log"

    @contextmanager
    def migrate_and_serve(self, keyrack_path, worker_count=1):
        port = find_free_port()
        environment = self.settings | {
            "PATH": os.defpath,
            "PORT": str(port),
            "STORAGE_DIRECTORY": str(self.storage_directory),
        }
        options = {"cwd": self.directory, "env": environment}
        subprocess.run([keyrack_path, "migrate"], check=True, **options)
        command = [keyrack_path, "serve", f"--workers={worker_count}"]
        with (
            self.log_path.open("w") as log,
            subprocess.Popen(command, stderr=log, **options) as process,
            create_http_client(port) as http_client,
        ):
            try:
                wait_until(lambda: is_healthy(http_client))
                yield http_client
            finally:
                process.terminate()


def is_healthy(http_client):
    try:
        return http_client.get("/health").is_success
    except httpx.ConnectError:
        return False
