import socket

import pytest
from sqlalchemy import func, select

from keyrack.mail.jobs import FIRST_RETRY_DELAY
from keyrack.mail.models import QueuedMail
from tests.support.mail import run_smtp_server
from tests.support.processes import wait_until
from tests.support.team import INVITED_EMAIL, create_invite


@pytest.fixture
def smtp_socket():
    """It is bound but not listening, so it refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket


@pytest.fixture
def server(cluster, smtp_socket):
    with cluster.run_server(SMTP_URL=f"smtp://127.0.0.1:{smtp_socket.getsockname()[1]}") as server:
        yield server


def test_mail_queued_while_smtp_is_down_is_sent_once(hotel, smtp_socket, database, clock):
    create_invite(hotel)
    wait_until(lambda: database.scalar(select(QueuedMail.attempt_count)) == 1)

    smtp_port = smtp_socket.getsockname()[1]
    smtp_socket.close()
    with run_smtp_server(port=smtp_port) as smtp_server:
        clock.advance_time(seconds=FIRST_RETRY_DELAY.total_seconds())
        wait_until(lambda: database.scalar(select(func.count(QueuedMail.id))) == 0)

    assert [message["To"] for message in smtp_server.messages] == [INVITED_EMAIL]
