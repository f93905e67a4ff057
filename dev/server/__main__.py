"""The server's development entry point: prepares the database, then serves the API."""

import argparse
import sys

import uvicorn
from sqlalchemy import func, update

from dev.server.databases import create_missing_database, drop_database
from dev.server.demo_data import load_demo_data_once
from dev.server.settings import load_dev_settings
from keyrack.cli import KEEP_ALIVE_TIMEOUT_SECONDS
from keyrack.core.database import create_blocking_engine
from keyrack.core.errors import StartupError
from keyrack.migrations.runner import migrate_database
from keyrack.models.registration import HAS_ORIGINAL_STAMP, SerialConfirmation


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="npm run dev:server --")
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--reload", action="store_true", help="restart when the source changes")
    return parser.parse_args()


def ignore_downtime(database_url: str) -> None:
    """A development server is often off, which must not stop registration as a restore does."""
    with create_blocking_engine(database_url).begin() as connection:
        connection.execute(
            update(SerialConfirmation).where(HAS_ORIGINAL_STAMP).values(renewed_at=func.now())
        )


def run_dev_server(arguments: argparse.Namespace) -> None:
    settings = load_dev_settings()
    database_url = settings.database_url.get_secret_value()
    if arguments.reset:
        drop_database(database_url)
    create_missing_database(database_url)
    migrate_database(database_url)
    load_demo_data_once(settings)
    ignore_downtime(database_url)
    uvicorn.run(
        "dev.server.app:create_dev_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        reload=arguments.reload,
        reload_dirs=["server/keyrack", "dev/server"] if arguments.reload else None,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        access_log=False,
    )


if __name__ == "__main__":
    try:
        run_dev_server(parse_arguments())
    except StartupError as error:
        sys.exit(str(error))
