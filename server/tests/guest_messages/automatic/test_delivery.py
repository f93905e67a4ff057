from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from keyrack.guest_messages.automatic import send_automatic_mail
from keyrack.models.guest_site import HostProfile
from tests.guest_messages.automatic.support import (
    book_stay,
)
from tests.support.guest_messages import (
    list_messages,
    send_mail,
)
from tests.support.notifications import list_kinds


@pytest.fixture(autouse=True)
def enable_confirmation(enable_mail):
    enable_mail("confirmation")


def test_concurrent_jobs_send_it_once(hotel, run_job, deliver_mail):
    book_stay(hotel)

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(run_job, [send_automatic_mail] * 3))

    assert len(deliver_mail()) == 1


def test_none_is_attempted_without_a_reply_address(hotel, deliver_due_mail, database, caplog):
    book_stay(hotel)
    database.execute(update(HostProfile).values(reply_address=None))

    assert (deliver_due_mail(), "failed" in caplog.text) == ([], False)


def test_cancellation_discards_it_from_the_outbox(hotel, run_job, deliver_mail):
    reservation = book_stay(hotel)
    run_job(send_automatic_mail)

    hotel.apply_action(reservation, "cancel")

    assert (deliver_mail(), list_messages(hotel, reservation)) == ([], [])


def test_cancellation_keeps_a_members_own_mail(hotel, deliver_mail):
    reservation = book_stay(hotel)
    send_mail(hotel.owner, reservation, kind="confirmation")

    hotel.apply_action(reservation, "cancel")

    assert len(deliver_mail()) == 1


def test_failure_is_told_to_the_team_once(hotel, staff, deliver_due_mail, smtp_server):
    smtp_server.recipient_reply = "550 No such user"
    book_stay(hotel)

    deliver_due_mail()
    deliver_due_mail()

    assert list_kinds(staff).count("message_failed") == 1


@pytest.mark.parametrize(("now", "expected"), [("2027-06-10T21:59", 1), ("2027-06-10T22:00", 2)])
def test_it_waits_for_the_next_days_quota(hotel, deliver_due_mail, settings, now, expected):
    settings.guest_mail_daily_quota = 1
    book_stay(hotel)
    book_stay(hotel, unitId=hotel.unit_b_id)
    deliver_due_mail()

    assert len(deliver_due_mail(now)) == expected
