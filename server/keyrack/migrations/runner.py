"""Applies the packaged Alembic migrations."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from keyrack.core.database import create_blocking_engine
from keyrack.core.errors import StartupError


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "keyrack:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def check_database_version(database_url: str) -> None:
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))
    with create_blocking_engine(database_url).connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    if revision != scripts.get_current_head():
        raise StartupError(
            f"The database is at revision {revision}, but this server needs "
            f"{scripts.get_current_head()}: run `keyrack migrate`."
        )
