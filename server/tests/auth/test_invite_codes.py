from tests.support.clients import PASSWORD, ApiClient, read_body, read_error
from tests.support.team import create_invite, list_roles

SIGN_UP_BODY = {"email": "ana@example.com", "password": PASSWORD, "displayName": "Ana Horvat"}


def post_sign_up(anonymous, invite_code, **fields):
    return anonymous.post("/auth/sign-up", {**SIGN_UP_BODY, "inviteCode": invite_code, **fields})


def post_sign_in(anonymous, email, invite, password=PASSWORD):
    body = {"email": email, "password": password, "inviteCode": invite["inviteCode"]}
    return anonymous.post("/auth/sign-in", body)


def test_sign_up_accepts_the_invite(hotel, anonymous, http_client, clock):
    session = read_body(post_sign_up(anonymous, create_invite(hotel)["inviteCode"]))

    assert list_roles(ApiClient(http_client, clock, session)) == {hotel.id: "staff"}


def test_sign_up_with_an_invalid_code_creates_no_user(anonymous):
    response = post_sign_up(anonymous, "AAAA-AAAA-AAAA")

    assert read_error(response) == (422, "invalid_invite_code")
    assert anonymous.post("/auth/sign-in", SIGN_UP_BODY).status_code == 401


def test_sign_in_accepts_the_invite(hotel, non_member, anonymous):
    post_sign_in(anonymous, "other@example.com", create_invite(hotel))

    assert list_roles(non_member) == {hotel.id: "staff"}


def test_failed_sign_in_does_not_accept_the_invite(hotel, non_member, anonymous):
    post_sign_in(anonymous, "other@example.com", create_invite(hotel), password="incorrect")

    assert list_roles(non_member) == {}


def test_member_who_signs_in_with_an_invite_keeps_their_role(hotel, owner, anonymous):
    read_body(post_sign_in(anonymous, "owner@example.com", create_invite(hotel)))

    assert list_roles(owner) == {hotel.id: "owner"}


def test_invite_only_server_refuses_sign_up_without_a_code(anonymous, settings):
    settings.invite_only_sign_up = True

    assert read_error(post_sign_up(anonymous, None)) == (403, "invite_required")


def test_invite_only_server_admits_one_user_per_code(hotel, anonymous, settings):
    settings.invite_only_sign_up = True
    invite_code = create_invite(hotel)["inviteCode"]
    read_body(post_sign_up(anonymous, invite_code))

    response = post_sign_up(anonymous, invite_code, email="second@example.com")

    assert read_error(response) == (422, "invalid_invite_code")
