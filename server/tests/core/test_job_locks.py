"""A job that meets a long-held lock neither repeats its effects nor holds up other properties."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select, text

from keyrack.core.database import LOCK_TIMEOUT_SECONDS, create_blocking_engine
from keyrack.core.mail.delivery import send_queued_mail
from keyrack.integrations.icalendar.scheduling import claim_feeds, poll_feed
from keyrack.messaging.notifications.options import process_due_options
from keyrack.models.feeds import CalendarFeed
from keyrack.models.guest_messages import GuestMessage
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation
from tests.support.databases import count_rows
from tests.support.feeds import connect_feed
from tests.support.guest_messages import GUEST_ADDRESS, send_mail, store_reply_address
from tests.support.locks import COUNT_BLOCKED_CONNECTIONS
from tests.support.processes import wait_until

COUNT_LONG_WAITS = text(f"{COUNT_BLOCKED_CONNECTIONS} AND now() - query_start > :duration")


@pytest.fixture
def connection(database_url, http_client):
    """Holds its locks until `rollback` or the end of the test."""
    with create_blocking_engine(database_url).connect() as connection:
        yield connection


@pytest.fixture
def locked_hotel(hotel, other_hotel, clock, connection):
    """Both hotels have an option that has ended, and this one is locked."""
    for item in (hotel, other_hotel):
        item.create_reservation(
            arrival="2027-06-20", departure="2027-06-23", holdUntil="2027-06-11T10:00:00Z"
        )
    clock.advance_time(days=2)
    connection.execute(select(Property.id).filter_by(id=hotel.id).with_for_update(key_share=True))
    return hotel


def count_options(database, hotel):
    return count_rows(database, Reservation, property_id=hotel.id, status="tentative")


def test_job_skips_a_locked_property(locked_hotel, other_hotel, database, run_job):
    run_job(process_due_options)

    assert [count_options(database, item) for item in (locked_hotel, other_hotel)] == [1, 0]


def test_next_run_serves_a_skipped_property(locked_hotel, database, run_job, connection):
    run_job(process_due_options)
    connection.rollback()

    run_job(process_due_options)

    assert count_options(database, locked_hotel) == 0


def test_mail_is_sent_once_although_its_outcome_waits_for_a_lock(
    hotel, database, run_job, deliver_mail, connection
):
    store_reply_address(database, hotel)
    send_mail(hotel.owner, hotel.create_reservation(email=GUEST_ADDRESS))
    parameters = {"duration": timedelta(seconds=LOCK_TIMEOUT_SECONDS + 0.5)}
    connection.execute(select(GuestMessage.id).with_for_update())

    with ThreadPoolExecutor() as executor:
        job = executor.submit(run_job, send_queued_mail)
        wait_until(lambda: job.done() or database.scalar(COUNT_LONG_WAITS, parameters))
        connection.rollback()

    assert len(deliver_mail()) == 1


def test_poll_whose_feed_is_locked_raises_nothing(hotel, connection, run_job, runtime, caplog):
    feed = connect_feed(hotel)
    # A repeated failure is stored without the property's lock.
    runtime.feed_network.set_response(503)
    feed.sync_now()
    [lease] = run_job(lambda context: claim_feeds(context, CalendarFeed.id == feed.id, limit=1))
    connection.execute(select(CalendarFeed.id).with_for_update())

    run_job(lambda context: poll_feed(context, lease))

    assert f"The poll of feed {feed.id} timed out" in caplog.text
