"""The clock starts on 10 June at 12:00 in Ljubljana, where 07:00 UTC is the sending time."""

import pytest

from keyrack.guest_messages.automatic import send_automatic_mail
from tests.support.guest_messages import (
    put_automatic_mail,
)


@pytest.fixture
def enable_mail(mailing_hotel):
    def change_setting(kind, **fields):
        put_automatic_mail(mailing_hotel, kind, **fields).raise_for_status()

    return change_setting


@pytest.fixture
def deliver_due_mail(run_job, deliver_mail, clock):
    """Run the job, at the UTC time `now` if given, and return all mail of the test."""

    def run_and_deliver(now=None):
        if now:
            clock.set_time(f"{now}:00Z")
        run_job(send_automatic_mail)
        return deliver_mail()

    return run_and_deliver
