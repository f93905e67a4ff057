import pytest

from tests.support.team import create_invite


def load_invite(hotel):
    [invite] = hotel.load_resource("/team")["invites"]
    return invite


@pytest.fixture
def refused_invite(hotel, deliver_mail, smtp_server):
    smtp_server.recipient_reply = "550 No such user"
    create_invite(hotel)
    deliver_mail()
    smtp_server.reset_state()


def test_undeliverable_invite_is_marked(hotel, refused_invite):
    assert load_invite(hotel)["isUndeliverable"]


def test_delivered_repeat_clears_the_mark(hotel, refused_invite, deliver_mail):
    create_invite(hotel)

    deliver_mail()

    assert not load_invite(hotel)["isUndeliverable"]
