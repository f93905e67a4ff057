import json
from contextlib import contextmanager
from datetime import date, timedelta

from sqlalchemy import text
from websockets.sync.client import connect

from tests.support.notifications import register_device, sign_in_second_device
from tests.support.processes import TIMEOUT_SECONDS, wait_until

BLOCKED_BACKEND = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)
BACKEND_HAS_NO_LOCKS = text("SELECT count(*) = 0 FROM pg_locks WHERE pid = :pid")
TERMINATE_OTHER_BACKENDS = text(
    "SELECT pg_terminate_backend(pid, :timeout_ms) FROM pg_stat_activity"
    " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
)


def build_table_lock(model):
    return text(f"LOCK TABLE {model.__tablename__} IN SHARE MODE")


@contextmanager
def suspend_write(database_engine, lock_statement, start_write):
    """Call `start_write`, and run the block while its transaction waits for `lock_statement`.

    The block gets the result of `start_write` and the connection that holds the lock. It must end
    the suspended transaction, by killing its server or by terminating its connection.
    """
    with database_engine.connect() as connection:
        connection.execute(lock_statement)
        pending_write = start_write()
        backend_pid = wait_until(lambda: connection.scalar(BLOCKED_BACKEND))
        yield pending_write, connection
        connection.rollback()
        wait_until(lambda: connection.scalar(BACKEND_HAS_NO_LOCKS, {"pid": backend_pid}))


def terminate_other_connections(connection):
    """Only connections to the database of `connection` are affected."""
    connection.execute(TERMINATE_OTHER_BACKENDS, {"timeout_ms": TIMEOUT_SECONDS * 1000})


def build_stay_dates(index):
    """Return the dates of the `index`-th of consecutive two-night stays."""
    arrival = date(2027, 7, 1) + timedelta(days=2 * index)
    return {"arrival": str(arrival), "departure": str(arrival + timedelta(days=2))}


@contextmanager
def connect_second_device(hotel, server):
    """Open a socket to `server`, and yield a function that returns its next message."""
    token = register_device(sign_in_second_device(hotel.owner))
    url = server.http_client.base_url.copy_with(scheme="ws", path="/live-updates")
    with connect(str(url), open_timeout=TIMEOUT_SECONDS, proxy=None) as connection:
        connection.send(json.dumps({"type": "authenticate", "deviceToken": token}))
        assert json.loads(connection.recv(TIMEOUT_SECONDS)) == {"type": "ready"}
        yield lambda: json.loads(connection.recv(TIMEOUT_SECONDS))
