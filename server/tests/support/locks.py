"""Races with a fixed outcome: the test holds a lock until the requests have queued behind it."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import select, text

from keyrack.models.properties import Property

QUEUE_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.01

LOCK_PROPERTIES = "SELECT FROM property FOR NO KEY UPDATE"
COUNT_BLOCKED_CONNECTIONS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@contextmanager
def hold_lock(database, statement):
    engine = database.get_bind().execution_options(isolation_level="READ COMMITTED")
    with engine.begin() as connection:
        connection.execute(statement)
        yield


def build_property_lock(hotel):
    return select(Property.id).filter_by(id=hotel.id).with_for_update(key_share=True)


def count_blocked_connections(database):
    return database.scalar(text(COUNT_BLOCKED_CONNECTIONS))


def race_requests(database, lock_statement, *request_functions):
    """Start each request once the previous one is blocked or done, then release the lock.

    PostgreSQL grants a row's lock in the order of arrival. Return the responses.
    """
    futures = []
    with (
        ThreadPoolExecutor(len(request_functions)) as executor,
        hold_lock(database, text(lock_statement)),
    ):
        for send_request in request_functions:
            futures.append(executor.submit(send_request))
            wait_until_blocked(database, futures)
    return [future.result() for future in futures]


def wait_until_blocked(database, futures):
    deadline = time.monotonic() + QUEUE_TIMEOUT_SECONDS
    while count_blocked_connections(database) < count_running(futures):
        assert time.monotonic() < deadline, "A request is neither blocked nor done."
        time.sleep(POLL_INTERVAL_SECONDS)


def count_running(futures):
    return sum(not future.done() for future in futures)
