import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import func, select, text

from dev.server.databases import (
    connect_to_server,
    create_missing_database,
    drop_database,
    replace_database_name,
)
from keyrack.core.tables import Base

# Only the server's address and credentials are used, never the database that it names.
SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432")


@contextmanager
def create_temporary_database():
    name = f"keyrack_test_{uuid4().hex}"
    database_url = replace_database_name(SERVER_URL, name)
    create_missing_database(database_url)
    with connect_to_server(database_url) as connection:
        # No test crashes PostgreSQL, so a commit need not wait for the disk.
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    try:
        yield database_url
    finally:
        drop_database(database_url)


def count_rows(database, model, **filters):
    return database.scalar(select(func.count()).select_from(model).filter_by(**filters))


def delete_all_rows(engine):
    tables = reversed(Base.metadata.sorted_tables)
    with engine.connect() as connection:
        connection.execute(text("; ".join(f'DELETE FROM "{table.name}"' for table in tables)))
