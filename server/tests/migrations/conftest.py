import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from keyrack.main import create_app
from tests.migrations.upgrades import create_upgraded_database


@pytest.fixture(scope="module")
def upgraded_database_url(dump_file):
    with create_upgraded_database(dump_file) as database_url:
        yield database_url


@pytest.fixture
def http_client(settings, runtime, upgraded_database_url):
    settings.database_url = SecretStr(upgraded_database_url)
    with TestClient(create_app(settings, runtime, jobs=[])) as client:
        yield client
