import pytest
from sqlalchemy import select

from keyrack.core.encryption import Cipher
from keyrack.core.mail.outbox import QueuedMail
from keyrack.messaging.notifications.fallback_mail import queue_fallback_mail
from tests.support.notifications import (
    acknowledge_pushes,
    list_notifications,
    register_device,
    update_preferences,
)
from tests.support.settings import ENCRYPTION_KEY

CIPHER = Cipher(ENCRYPTION_KEY)


@pytest.fixture
def list_mail_after(clock, run_job, database):
    def run_job_and_list_mail(seconds):
        clock.advance_time(seconds=seconds)
        run_job(queue_fallback_mail)
        return database.scalars(select(QueuedMail)).all()

    return run_job_and_list_mail


def test_unacknowledged_reservation_is_mailed_once_after_30_seconds(hotel, staff, list_mail_after):
    hotel.create_reservation()

    assert [len(list_mail_after(seconds)) for seconds in (29, 1, 60)] == [0, 1, 1]


def test_own_change_is_not_mailed(hotel, staff, list_mail_after):
    hotel.create_reservation()

    assert [mail.recipient for mail in list_mail_after(30)] == ["staff@example.com"]


def test_mail_links_to_reservation(hotel, staff, list_mail_after):
    reservation = hotel.create_reservation()

    [mail] = list_mail_after(30)

    assert f"/open/reservations/{reservation['id']}" in CIPHER.decrypt_text(mail.encrypted_body)


@pytest.mark.parametrize(
    ("language", "expected_subjects"),
    [
        ("en", {"New reservation", "Reservation cancelled"}),
        ("sl", {"Nova rezervacija", "Odpovedana rezervacija"}),
    ],
)
def test_mail_follows_user_language(hotel, staff, list_mail_after, language, expected_subjects):
    staff.put("/account", {"language": language})
    hotel.apply_action(hotel.create_reservation(), "cancel")

    subjects = {CIPHER.decrypt_text(mail.encrypted_subject) for mail in list_mail_after(30)}

    assert subjects == {f"{subject}: Lena Hoffmann, Vila Jezero" for subject in expected_subjects}


def test_modification_is_not_mailed(hotel, staff, list_mail_after):
    reservation = hotel.create_reservation()
    staff.post("/notifications/read-all")

    hotel.update_reservation(reservation, adults=1)

    assert list_mail_after(30) == []


def test_acknowledgement_cancels_mail(hotel, staff, list_mail_after):
    register_device(staff)
    hotel.create_reservation()

    acknowledge_pushes(staff, list_notifications(staff))

    assert list_mail_after(30) == []


def test_another_user_cannot_cancel_mail(hotel, staff, list_mail_after):
    register_device(staff)
    hotel.create_reservation()

    acknowledge_pushes(hotel.owner, list_notifications(staff))

    assert len(list_mail_after(30)) == 1


def test_disabled_fallback_sends_no_mail(hotel, staff, list_mail_after):
    update_preferences(staff, mailFallback=False)

    hotel.create_reservation()

    assert list_mail_after(30) == []
