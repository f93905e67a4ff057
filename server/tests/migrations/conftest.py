import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from keyrack.core.context import AppContext
from keyrack.main import EVENT_HANDLERS
from tests.migrations.upgrades import create_upgraded_database


@pytest.fixture(scope="module")
def upgraded_database_url(dump_file):
    with create_upgraded_database(dump_file) as database_url:
        yield database_url


@pytest.fixture
def http_client(api, settings, runtime, upgraded_database_url):
    settings.database_url = SecretStr(upgraded_database_url)
    api.state.context = AppContext(settings, runtime, EVENT_HANDLERS)
    with TestClient(api) as client:
        yield client
