import subprocess
from contextlib import ExitStack

import pytest

from tests.deployment.support import Deployment, install_package
from tests.support.databases import create_temporary_database
from tests.support.processes import SERVER_DIRECTORY
from tests.support.settings import ENCRYPTION_KEY, SECRET_KEY


@pytest.fixture(scope="session")
def keyrack_path(tmp_path_factory):
    """The `keyrack` command of a newly built and installed wheel."""
    output_directory = tmp_path_factory.mktemp("dist")
    command = ["poetry", "build", "--format=wheel", f"--output={output_directory}"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    [wheel_path] = output_directory.glob("*.whl")
    return install_package(wheel_path, tmp_path_factory.mktemp("venv"))


@pytest.fixture
def create_deployment(tmp_path_factory, smtp_server, eturizem_server):
    """Return a function that creates a deployment with an empty database."""

    def create_with_empty_database():
        settings = {
            "DATABASE_URL": databases.enter_context(create_temporary_database()),
            "SECRET_KEY": SECRET_KEY,
            "ENCRYPTION_KEY": ENCRYPTION_KEY,
            "PUBLIC_URL": "https://keyrack.example",
            "SMTP_URL": smtp_server.url,
            "ETURIZEM_URL": eturizem_server.url,
        }
        return Deployment(tmp_path_factory.mktemp("deployment"), settings)

    with ExitStack() as databases:
        yield create_with_empty_database


@pytest.fixture
def deployment(create_deployment):
    return create_deployment()


@pytest.fixture
def http_client(deployment, keyrack_path):
    with deployment.migrate_and_serve(keyrack_path) as client:
        yield client
