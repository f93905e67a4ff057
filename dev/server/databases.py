"""Creates and drops databases on the PostgreSQL server that a URL names."""

from psycopg.sql import Identifier
from sqlalchemy import Connection, make_url, text

from keyrack.core.database import check_database_connection, create_blocking_engine
from keyrack.core.errors import StartupError


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise StartupError("DATABASE_URL must end with a database name.")
    return name


def connect_to_server(database_url: str) -> Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    check_database_connection(maintenance_url)
    engine = create_blocking_engine(maintenance_url)
    return engine.execution_options(isolation_level="AUTOCOMMIT").connect()


def create_missing_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        existing_names = connection.scalars(text("SELECT datname FROM pg_database")).all()
        if name not in existing_names:
            connection.exec_driver_sql(
                f"CREATE DATABASE {Identifier(name).as_string()} ENCODING 'UTF8' TEMPLATE template0"
            )


def drop_database(database_url: str) -> None:
    quoted_name = Identifier(get_database_name(database_url)).as_string()
    with connect_to_server(database_url) as connection:
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
