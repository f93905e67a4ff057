"""The server's connections to its temporary database are terminated. It is never restarted."""

from contextlib import contextmanager

import pytest
from sqlalchemy import select, text
from websockets.exceptions import ConnectionClosed

from dev.server.databases import connect_to_server
from keyrack.messaging.live_updates.schemas import CloseCode
from keyrack.models.channels import Channel
from keyrack.models.history import HistoryEntry
from keyrack.models.reservations import Reservation
from tests.processes.support import (
    build_stay_dates,
    build_table_lock,
    connect_second_device,
    suspend_write,
    terminate_other_connections,
)
from tests.support.clients import read_body, read_error
from tests.support.databases import SERVER_URL, count_rows
from tests.support.feeds import build_airbnb_stay, build_calendar, build_feed_body
from tests.support.processes import wait_until
from tests.support.team import INVITED_EMAIL, create_invite


def set_connections_allowed(database, is_allowed):
    name = database.get_bind().url.database
    with connect_to_server(SERVER_URL) as connection:
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS {is_allowed}"))


@contextmanager
def refuse_connections(database):
    connection = database.connection()
    set_connections_allowed(database, False)
    try:
        terminate_other_connections(connection)
        yield
    finally:
        set_connections_allowed(database, True)


def test_interrupted_write_answers_503_and_stores_nothing(
    hotel, executor, database_engine, database
):
    with suspend_write(
        database_engine,
        build_table_lock(HistoryEntry),
        lambda: executor.submit(hotel.post_reservation),
    ) as (pending_response, connection):
        terminate_other_connections(connection)

    assert read_error(pending_response.result()) == (503, "database_unavailable")
    assert count_rows(database, Reservation, property_id=hotel.id) == 0


def test_write_is_not_acknowledged_before_its_commit(hotel, executor, database_engine):
    # A reservation's foreign key to its channel is deferred, so only the commit waits for this.
    channel_lock = select(Channel.id).filter_by(property_id=hotel.id).with_for_update()

    with suspend_write(
        database_engine, channel_lock, lambda: executor.submit(hotel.post_reservation)
    ) as (pending_response, connection):
        terminate_other_connections(connection)

    assert read_error(pending_response.result()) == (503, "database_unavailable")


def test_interrupted_poll_does_not_mark_the_feed_as_failing(
    hotel, cluster, executor, database_engine
):
    cluster.publish_calendar(build_calendar())
    feed = read_body(hotel.owner.post("/calendar-feeds", build_feed_body(hotel)))
    path = f"/calendar-feeds/{feed['id']}"
    read_body(hotel.owner.post(f"{path}/sync"))
    cluster.publish_calendar(build_calendar(build_airbnb_stay()))

    with suspend_write(
        database_engine,
        build_table_lock(HistoryEntry),
        lambda: executor.submit(hotel.owner.post, f"{path}/sync"),
    ) as (pending_response, connection):
        terminate_other_connections(connection)

    assert read_error(pending_response.result()) == (503, "database_unavailable")
    assert read_body(hotel.owner.get(path))["errorCode"] is None


@pytest.mark.parametrize("path", ["/health", "/properties"])
def test_request_during_outage_answers_503(owner, database, path):
    with refuse_connections(database):
        assert read_error(owner.get(path)) == (503, "database_unavailable")


def test_first_request_after_lost_connections_succeeds(hotel, database):
    terminate_other_connections(database)

    hotel.create_reservation()

    assert len(hotel.load_resource("/reservations")["items"]) == 1


def test_socket_is_closed_so_that_its_client_reconnects(hotel, server, database):
    with connect_second_device(hotel, server) as receive_message:
        terminate_other_connections(database)

        with pytest.raises(ConnectionClosed) as error:
            receive_message()

    assert error.value.rcvd.code == CloseCode.TRY_AGAIN_LATER


def test_reconnected_socket_receives_events(hotel, server, database):
    with connect_second_device(hotel, server) as receive_message:
        terminate_other_connections(database)
        with pytest.raises(ConnectionClosed):
            receive_message()

    with connect_second_device(hotel, server) as receive_message:
        hotel.create_reservation(**build_stay_dates(0))

        assert receive_message() == {"type": "changed", "propertyId": hotel.id}


def test_job_that_failed_during_outage_runs_again(hotel, cluster, database, smtp_server):
    log_offset = len(cluster.log_path.read_text())
    with refuse_connections(database):
        wait_until(lambda: "Job send_queued_mail" in cluster.log_path.read_text()[log_offset:])

    create_invite(hotel)

    wait_until(lambda: INVITED_EMAIL in [message["To"] for message in smtp_server.messages])
