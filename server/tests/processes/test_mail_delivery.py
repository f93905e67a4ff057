import pytest
from sqlalchemy import select

from keyrack.core.mail.delivery import FIRST_RETRY_DELAY
from keyrack.core.mail.outbox import QueuedMail
from tests.processes.support import build_table_lock, suspend_write
from tests.support.databases import count_rows
from tests.support.mail import run_smtp_server
from tests.support.processes import wait_until
from tests.support.team import INVITED_EMAIL, create_invite


@pytest.fixture
def smtp_port(bound_socket):
    return bound_socket.getsockname()[1]


@pytest.fixture
def server(cluster, smtp_port):
    with cluster.run_server(SMTP_URL=f"smtp://127.0.0.1:{smtp_port}") as server:
        yield server


@pytest.fixture
def restarted_smtp_server(hotel, bound_socket, smtp_port, database):
    """It starts after the first attempt to send an invite has failed."""
    create_invite(hotel)
    wait_until(lambda: database.scalar(select(QueuedMail.attempt_count)) == 1)
    bound_socket.close()
    with run_smtp_server(port=smtp_port) as smtp_server:
        yield smtp_server


def advance_to_retry(clock):
    clock.advance_time(seconds=FIRST_RETRY_DELAY.total_seconds())


def wait_for_empty_outbox(database):
    wait_until(lambda: count_rows(database, QueuedMail) == 0)


def test_mail_queued_while_smtp_is_down_is_sent_once(restarted_smtp_server, database, clock):
    advance_to_retry(clock)
    wait_for_empty_outbox(database)

    assert [message["To"] for message in restarted_smtp_server.messages] == [INVITED_EMAIL]


def test_kill_between_sending_and_commit_repeats_an_identical_message(
    restarted_smtp_server, server, cluster, database_engine, database, clock
):
    lock = build_table_lock(QueuedMail)
    with suspend_write(database_engine, lock, lambda: advance_to_retry(clock)):
        wait_until(lambda: restarted_smtp_server.messages)
        server.kill_process()
    clock.advance_time(minutes=1)

    with cluster.run_server(SMTP_URL=restarted_smtp_server.url):
        wait_for_empty_outbox(database)

    first_message, repeated_message = map(str, restarted_smtp_server.messages)
    assert repeated_message == first_message
