import pytest
from pydantic import AnyUrl
from sqlalchemy import select

from keyrack.core.database import create_blocking_engine
from keyrack.core.mail.delivery import MAX_ATTEMPTS
from keyrack.core.mail.outbox import QueuedMail

TEMPORARY_FAILURE_REPLY = "451 Try again later"


def list_outbox_rows(database):
    return database.execute(select(QueuedMail.__table__)).all()


def test_non_ascii_body_arrives_unchanged(queue_message, deliver_mail):
    queue_message(body="Čaka vas Žiga Šuštar.\n")

    assert deliver_mail()[0].get_content() == "Čaka vas Žiga Šuštar.\n"


def test_non_ascii_recipient_receives_mail(queue_message, deliver_mail):
    queue_message(recipient="ana@čopova.example.com")

    assert len(deliver_mail()) == 1


@pytest.mark.parametrize(
    "subject", ["Hiša Črnuče " * 9 + "Ž", "=?utf-8?q?a=0D=0ABcc:_b@example.com?="]
)
def test_subject_arrives_unchanged(queue_message, deliver_mail, subject):
    queue_message(subject=subject)

    assert deliver_mail()[0]["Subject"] == subject


@pytest.mark.parametrize("line_break", ["\r\n", "\u2028", "\x85"])
def test_line_break_in_a_subject_becomes_a_space(queue_message, deliver_mail, line_break):
    queue_message(subject=f"Vila{line_break}Bcc: b@example.com")

    assert deliver_mail()[0]["Subject"] == "Vila Bcc: b@example.com"


def test_sender_is_a_setting(queue_message, deliver_mail, settings):
    settings.mail_from = "desk@example.com"
    queue_message()

    assert deliver_mail()[0]["From"] == "Keyrack <desk@example.com>"


def test_each_message_has_its_own_message_id(queue_message, deliver_mail):
    queue_message()
    queue_message()

    assert len({message["Message-ID"] for message in deliver_mail()}) == 2


def test_queued_content_is_encrypted(queue_message, database):
    queue_message(subject="Secret subject", body="Secret body")

    [row] = list_outbox_rows(database)

    assert "Secret" not in str(tuple(row))


def test_sent_mail_is_deleted(queue_message, deliver_mail, database):
    queue_message()

    deliver_mail()

    assert list_outbox_rows(database) == []


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(19, 0), (20, 1)])
def test_second_retry_waits_20_seconds(
    queue_message, deliver_mail, smtp_server, clock, delay_seconds, expected_count
):
    smtp_server.recipient_reply = TEMPORARY_FAILURE_REPLY
    queue_message()
    deliver_mail()
    clock.advance_time(seconds=10)
    deliver_mail()
    smtp_server.reset_state()

    clock.advance_time(seconds=delay_seconds)

    assert len(deliver_mail()) == expected_count


def test_mail_is_discarded_after_the_last_attempt(
    queue_message, deliver_mail, smtp_server, clock, database
):
    smtp_server.recipient_reply = TEMPORARY_FAILURE_REPLY
    queue_message()

    for _ in range(MAX_ATTEMPTS):
        deliver_mail()
        clock.advance_time(days=1)

    assert list_outbox_rows(database) == []


def test_permanently_refused_recipient_is_not_retried(
    queue_message, deliver_mail, smtp_server, database
):
    smtp_server.recipient_reply = "550 No such user"
    queue_message()

    deliver_mail()

    assert list_outbox_rows(database) == []


def test_permanently_refused_content_is_not_retried(
    queue_message, deliver_mail, smtp_server, database
):
    smtp_server.data_reply = "554 Message rejected"
    queue_message()

    deliver_mail()

    assert list_outbox_rows(database) == []


def test_mail_claimed_by_another_process_is_skipped(queue_message, deliver_mail, database_url):
    queue_message(subject="Claimed")
    with create_blocking_engine(database_url).begin() as connection:
        connection.execute(select(QueuedMail.id).with_for_update())
        queue_message(subject="Unclaimed")

        assert [message["Subject"] for message in deliver_mail()] == ["Unclaimed"]


def test_credentials_are_not_sent_without_tls(queue_message, deliver_mail, smtp_server, settings):
    settings.smtp_url = AnyUrl(smtp_server.url.replace("//", "//user:password@"))
    queue_message()

    assert deliver_mail() == []
    assert smtp_server.logins == []
