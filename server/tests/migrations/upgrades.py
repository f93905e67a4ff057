from contextlib import contextmanager

from alembic import command

from keyrack.core.database import create_blocking_engine
from keyrack.migrations.runner import build_alembic_config, migrate_database
from tests.support.clients import PASSWORD, ApiClient, read_body
from tests.support.databases import create_temporary_database


@contextmanager
def create_upgraded_database(dump_file, extra_sql=""):
    with create_temporary_database() as database_url:
        command.upgrade(build_alembic_config(database_url), dump_file.stem)
        with create_blocking_engine(database_url).begin() as connection:
            connection.exec_driver_sql(dump_file.read_text() + extra_sql)
        migrate_database(database_url)
        yield database_url


def sign_in_owner(anonymous, email):
    session = read_body(anonymous.post("/auth/sign-in", {"email": email, "password": PASSWORD}))
    return ApiClient(anonymous.http_client, anonymous.clock, session)
