"""The `keyrack` command."""

import argparse
import json
import sys

import uvicorn
from cryptography.fernet import InvalidToken
from sqlalchemy import select

from keyrack.core.database import check_database_connection, create_blocking_engine
from keyrack.core.encryption import Cipher
from keyrack.core.errors import StartupError
from keyrack.core.logs import LOG_CONFIG
from keyrack.core.settings import Settings, check_production_settings, load_settings
from keyrack.main import build_api
from keyrack.messaging.live_updates.schemas import MAX_CLIENT_MESSAGE_SIZE_BYTES
from keyrack.migrations.runner import check_database_version, migrate_database
from keyrack.models.guests import Guest

# Android's HTTP client reuses a connection unchecked for 10 seconds, and cannot resend a file.
# With uvicorn's default of 5 seconds, an upload could be sent on a closed connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# After SIGTERM, requests that run longer, such as a stalled upload, are cancelled and rolled back.
SHUTDOWN_TIMEOUT_SECONDS = 15


def check_encryption_key(settings: Settings) -> None:
    with create_blocking_engine(settings.database_url.get_secret_value()).connect() as connection:
        ciphertext = connection.scalar(select(Guest.encrypted_document_number).limit(1))
    if ciphertext is None:
        return
    try:
        Cipher(settings.encryption_key.get_secret_value()).decrypt_bytes(ciphertext)
    except InvalidToken:
        raise StartupError("ENCRYPTION_KEY does not decrypt the data at DATABASE_URL.") from None


def run_migrations(_arguments: argparse.Namespace) -> None:
    database_url = load_settings().database_url.get_secret_value()
    check_database_connection(database_url)
    migrate_database(database_url)
    print("The database is up to date.")


def run_server(arguments: argparse.Namespace) -> None:
    settings = load_settings()
    check_production_settings(settings)
    database_url = settings.database_url.get_secret_value()
    check_database_connection(database_url)
    check_database_version(database_url)
    check_encryption_key(settings)
    uvicorn.run(
        "keyrack.main:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=arguments.workers,
        # The default of 5 seconds kills a worker that is still importing on a busy machine.
        timeout_worker_healthcheck=60,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        log_config=LOG_CONFIG,
        # RequestLogMiddleware replaces the access log, which would record URLs.
        access_log=False,
        ws_max_size=MAX_CLIENT_MESSAGE_SIZE_BYTES,
        # Compression keeps buffers for each socket, and the messages are short.
        ws_per_message_deflate=False,
    )


def print_openapi(_arguments: argparse.Namespace) -> None:
    print(json.dumps(build_api().openapi(), indent=2))


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="keyrack", description="The Keyrack server.")
    commands = parser.add_subparsers(required=True)

    migrate_parser = commands.add_parser("migrate", help="create or upgrade the database schema")
    migrate_parser.set_defaults(run_command=run_migrations)

    serve_parser = commands.add_parser("serve", help="serve the HTTP API")
    serve_parser.add_argument("--workers", type=int, default=1, help="number of server processes")
    serve_parser.set_defaults(run_command=run_server)

    openapi_parser = commands.add_parser("openapi", help="print the OpenAPI document")
    openapi_parser.set_defaults(run_command=print_openapi)
    return parser


def main() -> None:
    arguments = build_parser().parse_args()
    try:
        arguments.run_command(arguments)
    except StartupError as error:
        sys.exit(str(error))
