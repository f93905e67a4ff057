import pytest

from keyrack.guest_site.booking.outcome_mail import mail_order_outcomes
from tests.support.booking_page import publish_page


@pytest.fixture
def published_page(hotel):
    return publish_page(hotel)


@pytest.fixture
def deliver_outcomes(run_job, deliver_mail):
    """Return the messages that are sent for orders from now on, without the mailed links."""

    def send_and_list_messages():
        run_job(mail_order_outcomes)
        return [message for message in deliver_mail() if "/orders/" not in message.get_content()]

    return send_and_list_messages
