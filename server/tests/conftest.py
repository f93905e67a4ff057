"""Shared fixtures. Every test starts with an empty, migrated database and a fixed clock."""

import gc
import socket
from contextlib import closing

import pytest
from anyio.from_thread import start_blocking_portal
from fastapi.testclient import TestClient
from sqlalchemy import create_engine
from sqlalchemy.orm import Session

from dev.server.eturizem.server import start_stand_in
from keyrack.accounts.users.passwords import PASSWORD_CONTEXT
from keyrack.core.context import AppContext, Runtime
from keyrack.core.database import build_driver_url
from keyrack.core.mail.delivery import send_queued_mail
from keyrack.core.settings import Settings
from keyrack.main import EVENT_HANDLERS, build_api, manage_resources
from keyrack.migrations.runner import migrate_database
from keyrack.models.properties import Membership, Role
from tests.support.clients import ApiClient, sign_up_user
from tests.support.clock import START_TIME, FakeClock
from tests.support.contexts import BorrowedPoolContext
from tests.support.databases import create_temporary_database, delete_all_rows
from tests.support.hotel import create_hotel
from tests.support.mail import run_smtp_server
from tests.support.network import FakeNetwork
from tests.support.settings import ENCRYPTION_KEY, SECRET_KEY


def pytest_collection_finish():
    """The modules and collected tests last the whole run, so the collector need not scan them."""
    gc.freeze()


@pytest.fixture(scope="session", autouse=True)
def cheap_password_hashing():
    """Argon2's lowest cost. The servers of `tests/processes` hash at the real one."""
    PASSWORD_CONTEXT.update(argon2__memory_cost=8, argon2__rounds=1)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def database_engine(database_url):
    engine = create_engine(build_driver_url(database_url), isolation_level="AUTOCOMMIT")
    yield engine
    engine.dispose()


@pytest.fixture
def database(database_engine):
    """A blocking session, for state that the API does not expose."""
    delete_all_rows(database_engine)
    with Session(database_engine) as session:
        yield session


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
def bound_socket():
    """A loopback socket that is not listening, so that its port refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket


@pytest.fixture(scope="session")
def shared_smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def smtp_server(shared_smtp_server):
    shared_smtp_server.reset_state()
    return shared_smtp_server


@pytest.fixture(scope="session")
def eturizem_server(tmp_path_factory):
    with start_stand_in(tmp_path_factory.mktemp("eturizem")) as server:
        yield server
        server.shutdown()


@pytest.fixture
def eturizem(eturizem_server):
    """The stand-in for the guest registration service."""
    eturizem_server.service.reset_state()
    return eturizem_server.service


@pytest.fixture
def settings(database_url, smtp_server, eturizem_server, eturizem, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key=SECRET_KEY,
        encryption_key=ENCRYPTION_KEY,
        smtp_url=smtp_server.url,
        eturizem_url=eturizem_server.url,
        eturizem_ca_file=eturizem_server.ca_file,
        storage_directory=tmp_path,
    )


@pytest.fixture
def runtime(clock):
    return Runtime(get_current_time=clock.get_current_time, feed_network=FakeNetwork())


@pytest.fixture(scope="session")
def api():
    """One instance serves all tests, because preparing its routes takes longer than a test."""
    api = build_api()
    api.state.jobs = []
    return api


@pytest.fixture(scope="session")
def portal():
    """The event loop of all tests, because a connection pool belongs to one loop."""
    with start_blocking_portal() as portal:
        yield portal


@pytest.fixture(scope="session")
def pool_context(database_url, portal):
    settings = Settings(
        database_url=database_url, secret_key=SECRET_KEY, encryption_key=ENCRYPTION_KEY
    )
    context = AppContext(settings, Runtime(), EVENT_HANDLERS)
    yield context
    portal.call(context.close_connections)


@pytest.fixture
def http_client(api, portal, pool_context, settings, runtime, database):
    api.state.context = BorrowedPoolContext(settings, runtime, pool_context)
    lifespan = portal.wrap_async_context_manager(manage_resources(api))
    with lifespan, closing(TestClient(api)) as client:
        client.portal = portal
        yield client


@pytest.fixture
def run_job(http_client):
    """Run a job function once. The scheduler itself has no jobs in tests."""
    return lambda job_function: http_client.portal.call(job_function, http_client.app.state.context)


@pytest.fixture
def deliver_mail(run_job, smtp_server):
    """Send the mail that is due, and return every message received during the test."""

    def send_and_list_messages():
        run_job(send_queued_mail)
        return smtp_server.messages

    return send_and_list_messages


@pytest.fixture
def anonymous(http_client, clock):
    return ApiClient(http_client, clock)


@pytest.fixture
def owner(anonymous):
    return sign_up_user(anonymous, "owner@example.com", "Maja Zupan")


@pytest.fixture
def non_member(anonymous):
    return sign_up_user(anonymous, "other@example.com", "Tina Kos")


@pytest.fixture
def hotel(owner):
    return create_hotel(owner)


@pytest.fixture
def other_hotel(non_member):
    return create_hotel(non_member, name="Hotel Planina")


def insert_membership(database, client, hotel, role):
    database.add(Membership(user_id=client.user_id, property_id=hotel.id, role=role))
    database.commit()


@pytest.fixture
def staff(anonymous, hotel, database):
    client = sign_up_user(anonymous, "staff@example.com", "Luka Kranjc")
    insert_membership(database, client, hotel, Role.STAFF)
    return client


@pytest.fixture
def cleaner(anonymous, hotel, database):
    client = sign_up_user(anonymous, "cleaner@example.com", "Vesna Pirc")
    insert_membership(database, client, hotel, Role.CLEANER)
    return client
