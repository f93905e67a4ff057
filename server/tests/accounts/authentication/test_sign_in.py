import pytest

from tests.support.auth import post_sign_in
from tests.support.clients import read_body, read_error

pytestmark = pytest.mark.usefixtures("owner")


def fail_sign_in(client, attempt_count):
    for _ in range(attempt_count):
        post_sign_in(client, password="wrong password")


def test_sign_in_ignores_email_case(anonymous, owner):
    session = read_body(post_sign_in(anonymous, email="OWNER@example.com"))

    assert session["user"]["id"] == owner.user_id


def test_sign_in_refuses_wrong_password(anonymous):
    assert read_error(post_sign_in(anonymous, password="wrong password")) == (401, "unauthorized")


def test_unknown_email_gets_same_response_as_wrong_password(anonymous):
    unknown_email_response = post_sign_in(anonymous, email="nobody@example.com")
    wrong_password_response = post_sign_in(anonymous, password="wrong password")

    assert unknown_email_response.json() == wrong_password_response.json()


def test_sign_in_is_refused_after_ten_failures(anonymous):
    fail_sign_in(anonymous, 10)

    response = post_sign_in(anonymous)

    assert read_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "900"


def test_rate_limit_expires_with_its_window(anonymous, clock):
    fail_sign_in(anonymous, 11)
    clock.advance_time(minutes=15)

    assert read_body(post_sign_in(anonymous))["user"]["email"] == "owner@example.com"


def test_successful_sign_in_resets_failure_count(anonymous):
    fail_sign_in(anonymous, 9)
    post_sign_in(anonymous)

    assert read_body(post_sign_in(anonymous))["user"]["email"] == "owner@example.com"
