import socket

import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy import text

from keyrack.main import create_app
from tests.support.clients import read_error


@pytest.fixture
def silent_database_url():
    """It accepts connections and never answers, like a frozen PostgreSQL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield f"postgresql://127.0.0.1:{listener.getsockname()[1]}/keyrack"


def test_frozen_database_answers_503(settings, runtime, silent_database_url):
    settings.database_url = SecretStr(silent_database_url)

    with TestClient(create_app(settings, runtime, jobs=[])) as http_client:
        assert read_error(http_client.get("/health")) == (503, "database_unavailable")


def test_connection_uses_no_start_up_option_that_pgbouncer_refuses(run_job):
    query = text("SELECT setting, source FROM pg_settings WHERE name = 'jit'")

    async def read_setting(context):
        async with context.engine.connect() as connection:
            return (await connection.execute(query)).one()

    assert run_job(read_setting) == ("off", "session")
