import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url, text

from keyrack.core.database import create_blocking_engine
from keyrack.core.models import Base

# Only the server's address and credentials are used, never the database that it names.
SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432"))


def build_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    name = f"keyrack_test_{uuid4().hex}"
    engine = create_blocking_engine(build_database_url("postgres"))
    with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
        try:
            yield build_database_url(name)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def delete_all_rows(engine):
    tables = reversed(Base.metadata.sorted_tables)
    with engine.connect() as connection:
        connection.execute(text("; ".join(f'DELETE FROM "{table.name}"' for table in tables)))
