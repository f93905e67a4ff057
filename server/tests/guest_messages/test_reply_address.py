import pytest
from sqlalchemy import update

from keyrack.models.guest_site import HostProfile
from tests.support.auth import post_account_deletion
from tests.support.clients import read_error, read_field_errors
from tests.support.guest_messages import (
    REPLY_ADDRESS,
    build_reply_address_body,
    post_reply_address_code,
)
from tests.support.password_reset import find_mailed_code
from tests.support.team import add_member, delete_member

INVALID_CODE_ERRORS = {"emailCode": "invalid_email_code"}


def put_reply_address(hotel, body):
    return hotel.owner.put("/message-settings/reply-address", body)


def load_settings(hotel):
    return hotel.load_resource("/message-settings")


def test_mailed_code_verifies_the_address(hotel, deliver_mail):
    post_reply_address_code(hotel)
    code = find_mailed_code(deliver_mail()[0].get_content())

    put_reply_address(hotel, {"propertyId": hotel.id, "address": REPLY_ADDRESS, "emailCode": code})

    assert load_settings(hotel)["replyAddress"] == REPLY_ADDRESS


def test_previous_address_stays_until_the_new_one_is_verified(mailing_hotel):
    post_reply_address_code(mailing_hotel, "new@example.com")

    assert load_settings(mailing_hotel)["replyAddress"] == REPLY_ADDRESS


def test_code_does_not_verify_another_address(hotel):
    body = build_reply_address_body(hotel) | {"address": "other@example.com"}

    assert read_field_errors(put_reply_address(hotel, body)) == INVALID_CODE_ERRORS


def test_code_does_not_verify_another_property(hotel, other_hotel):
    body = build_reply_address_body(hotel) | {"propertyId": other_hotel.id}

    assert read_field_errors(put_reply_address(other_hotel, body)) == INVALID_CODE_ERRORS


def test_code_works_once(hotel):
    body = build_reply_address_body(hotel)
    put_reply_address(hotel, body)

    assert read_field_errors(put_reply_address(hotel, body)) == INVALID_CODE_ERRORS


def test_code_expires_after_30_minutes(hotel, clock):
    body = build_reply_address_body(hotel)
    clock.advance_time(minutes=30)

    assert read_field_errors(put_reply_address(hotel, body)) == INVALID_CODE_ERRORS


def test_eleventh_attempt_is_refused(hotel):
    body = build_reply_address_body(hotel)
    for _ in range(10):
        put_reply_address(hotel, body | {"emailCode": "0"})

    assert read_error(put_reply_address(hotel, body)) == (429, "rate_limited")


def test_sixth_code_in_an_hour_is_refused(hotel):
    for index in range(5):
        post_reply_address_code(hotel, f"desk{index}@example.com")

    assert read_error(post_reply_address_code(hotel)) == (429, "rate_limited")


def test_address_that_no_header_can_hold_is_refused(hotel):
    response = post_reply_address_code(hotel, "žiga@example.com")

    assert read_field_errors(response) == {"address": "address_not_ascii"}


def test_undeliverable_code_is_shown(hotel, deliver_mail, smtp_server):
    smtp_server.recipient_reply = "550 No such user"
    post_reply_address_code(hotel)

    deliver_mail()

    assert load_settings(hotel)["pendingAddress"]["isUndeliverable"]


class TestFormerOwner:
    @pytest.fixture
    def second_owner(self, mailing_hotel):
        return add_member(mailing_hotel, "owner")

    @pytest.fixture
    def personal_address(self, second_owner, database):
        database.execute(update(HostProfile).values(reply_address="member@example.com"))

    def test_removal_ends_their_own_address(self, hotel, second_owner, personal_address):
        delete_member(hotel, second_owner)

        assert load_settings(hotel)["replyAddress"] is None

    def test_account_deletion_ends_their_own_address(self, hotel, second_owner, personal_address):
        post_account_deletion(second_owner)

        assert load_settings(hotel)["replyAddress"] is None

    def test_other_owner_is_told(self, hotel, second_owner, personal_address, deliver_mail):
        delete_member(hotel, second_owner)

        subjects = [mail["Subject"] for mail in deliver_mail()]

        assert subjects.count("Vila Jezero needs a new reply address") == 1

    def test_another_address_stays(self, hotel, second_owner):
        delete_member(hotel, second_owner)

        assert load_settings(hotel)["replyAddress"] == REPLY_ADDRESS
