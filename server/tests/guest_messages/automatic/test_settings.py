from tests.support.clients import read_error
from tests.support.guest_messages import (
    put_automatic_mail,
)


def test_all_are_off_by_default(mailing_hotel):
    settings = mailing_hotel.load_resource("/message-settings")

    assert [item["isEnabled"] for item in settings["automaticMails"]] == [False] * 3


def test_turning_one_on_needs_a_reply_address(hotel):
    assert read_error(put_automatic_mail(hotel, "thanks")) == (409, "reply_address_required")
