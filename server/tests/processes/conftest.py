"""Each module has its own database and server processes. Each test has its own owner."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy.orm import Session

from keyrack.core.database import create_blocking_engine
from tests.support.clients import sign_up_user
from tests.support.processes import create_cluster


@pytest.fixture(scope="module")
def cluster(tmp_path_factory, shared_smtp_server, eturizem_server):
    directory = tmp_path_factory.mktemp("cluster")
    with create_cluster(directory, shared_smtp_server, eturizem_server) as cluster:
        yield cluster


@pytest.fixture(scope="module")
def server(cluster):
    with cluster.run_server() as server:
        yield server


@pytest.fixture(scope="module")
def second_server(cluster):
    with cluster.run_server() as server:
        yield server


@pytest.fixture
def http_client(server):
    return server.http_client


@pytest.fixture
def clock(cluster):
    return cluster.clock


@pytest.fixture
def database_engine(cluster):
    return create_blocking_engine(cluster.environment["DATABASE_URL"])


@pytest.fixture
def database(database_engine):
    with Session(database_engine.execution_options(isolation_level="AUTOCOMMIT")) as session:
        yield session


@pytest.fixture
def owner(anonymous):
    return sign_up_user(anonymous, f"{uuid4().hex}@example.com", "Maja Zupan")


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=10) as executor:
        yield executor
