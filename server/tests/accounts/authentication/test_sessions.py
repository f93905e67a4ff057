from concurrent.futures import ThreadPoolExecutor

import jwt
from sqlalchemy import select

from keyrack.core.encryption import hash_token
from keyrack.models.users import RefreshToken
from tests.support.auth import post_sign_in
from tests.support.clients import read_body, read_error


def post_refresh(client, session):
    return client.post("/auth/refresh", {"refreshToken": session["refreshToken"]})


def refresh_session(client, session):
    return read_body(post_refresh(client, session))


def get_status_with_token(client, access_token):
    return client.get(
        "/properties", headers={"Authorization": f"Bearer {access_token}"}
    ).status_code


def test_access_token_expires_after_fifteen_minutes(anonymous, owner, clock):
    clock.advance_time(minutes=15)

    assert get_status_with_token(anonymous, owner.session["accessToken"]) == 401


def test_access_token_signed_with_another_key_is_refused(anonymous, owner):
    claims = jwt.decode(owner.session["accessToken"], options={"verify_signature": False})
    other_key = jwt.Key.load("another-key-0123456789-abcdefghijkl", "HS256")

    forged_token = jwt.encode(claims, other_key, "HS256")

    assert get_status_with_token(anonymous, forged_token) == 401


def test_refresh_token_is_stored_hashed(owner, database):
    stored_value = database.scalar(select(RefreshToken.token_hash))

    assert stored_value == hash_token(owner.session["refreshToken"])


def test_refresh_issues_valid_access_token(anonymous, owner, clock):
    clock.advance_time(days=1)

    session = refresh_session(anonymous, owner.session)

    assert get_status_with_token(anonymous, session["accessToken"]) == 200


def test_refresh_rotates_refresh_token(anonymous, owner):
    session = refresh_session(anonymous, owner.session)

    assert session["refreshToken"] != owner.session["refreshToken"]


def test_retry_after_lost_response_returns_same_refresh_token(anonymous, owner, clock):
    lost_session = refresh_session(anonymous, owner.session)
    clock.advance_time(hours=8)

    retried_session = refresh_session(anonymous, owner.session)

    assert retried_session["refreshToken"] == lost_session["refreshToken"]


def test_simultaneous_refreshes_return_one_refresh_token(anonymous, owner):
    with ThreadPoolExecutor(8) as executor:
        sessions = list(executor.map(lambda _: refresh_session(anonymous, owner.session), range(8)))

    assert len({session["refreshToken"] for session in sessions}) == 1


def test_refresh_token_is_refused_once_its_successor_is_used(anonymous, owner):
    refresh_session(anonymous, refresh_session(anonymous, owner.session))

    assert read_error(post_refresh(anonymous, owner.session)) == (401, "unauthorized")


def test_reuse_of_replaced_token_ends_device_session(anonymous, owner):
    newest_session = refresh_session(anonymous, refresh_session(anonymous, owner.session))

    post_refresh(anonymous, owner.session)

    assert post_refresh(anonymous, newest_session).status_code == 401


def test_refresh_token_expires_after_ninety_days(anonymous, owner, clock):
    clock.advance_time(days=90)

    assert post_refresh(anonymous, owner.session).status_code == 401


def test_sign_out_revokes_refresh_token(anonymous, owner):
    anonymous.post("/auth/sign-out", owner.session)

    assert post_refresh(anonymous, owner.session).status_code == 401


def test_sign_out_revokes_access_token(anonymous, owner):
    anonymous.post("/auth/sign-out", owner.session)

    assert get_status_with_token(anonymous, owner.session["accessToken"]) == 401


def test_sign_out_keeps_other_devices_signed_in(anonymous, owner):
    other_session = read_body(post_sign_in(anonymous))

    anonymous.post("/auth/sign-out", owner.session)

    assert get_status_with_token(anonymous, other_session["accessToken"]) == 200
