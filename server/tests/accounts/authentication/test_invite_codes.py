import pytest

from tests.support.auth import post_sign_in, post_sign_up
from tests.support.clients import ApiClient, read_body, read_error
from tests.support.team import create_invite, list_roles


@pytest.fixture
def invite_code(hotel):
    return create_invite(hotel)["inviteCode"]


def test_sign_up_accepts_the_invite(hotel, invite_code, anonymous, http_client, clock):
    session = read_body(post_sign_up(anonymous, inviteCode=invite_code))

    assert list_roles(ApiClient(http_client, clock, session)) == {hotel.id: "staff"}


def test_sign_up_with_an_invalid_code_creates_no_user(anonymous):
    response = post_sign_up(anonymous, inviteCode="AAAA-AAAA-AAAA")

    assert read_error(response) == (422, "invalid_invite_code")
    assert post_sign_in(anonymous, email="ana@example.com").status_code == 401


def test_sign_in_accepts_the_invite(hotel, invite_code, non_member, anonymous):
    post_sign_in(anonymous, email="other@example.com", inviteCode=invite_code)

    assert list_roles(non_member) == {hotel.id: "staff"}


def test_failed_sign_in_does_not_accept_the_invite(invite_code, non_member, anonymous):
    post_sign_in(anonymous, email="other@example.com", inviteCode=invite_code, password="incorrect")

    assert list_roles(non_member) == {}


def test_member_who_signs_in_with_an_invite_keeps_their_role(hotel, invite_code, owner, anonymous):
    read_body(post_sign_in(anonymous, email="owner@example.com", inviteCode=invite_code))

    assert list_roles(owner) == {hotel.id: "owner"}


def test_invite_only_server_refuses_sign_up_without_a_code(anonymous, settings):
    settings.invite_only_sign_up = True

    assert read_error(post_sign_up(anonymous)) == (403, "invite_required")


def test_invite_only_server_admits_one_user_per_code(invite_code, anonymous, settings):
    settings.invite_only_sign_up = True
    read_body(post_sign_up(anonymous, inviteCode=invite_code))

    response = post_sign_up(anonymous, inviteCode=invite_code, email="second@example.com")

    assert read_error(response) == (422, "invalid_invite_code")
