"""The server's development entry point: prepares the database, then serves the API."""

import argparse
import sys

import uvicorn

from dev.server.databases import create_missing_database, drop_database
from dev.server.demo_data import load_demo_data_once
from dev.server.settings import load_dev_settings
from keyrack.cli import KEEP_ALIVE_TIMEOUT_SECONDS
from keyrack.core.errors import StartupError
from keyrack.migrations.runner import migrate_database


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="npm run dev:server --")
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--reload", action="store_true", help="restart when the source changes")
    return parser.parse_args()


def run_dev_server(arguments: argparse.Namespace) -> None:
    settings = load_dev_settings()
    database_url = settings.database_url.get_secret_value()
    if arguments.reset:
        drop_database(database_url)
    create_missing_database(database_url)
    migrate_database(database_url)
    load_demo_data_once(settings)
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
