import pytest

from tests.support.auth import post_sign_in
from tests.support.clients import PASSWORD, read_body, read_error, read_field_errors
from tests.support.password_reset import (
    NEW_PASSWORD,
    build_reset_body,
    find_mailed_code,
    queue_reset_code,
)

INVALID_CODE_ERRORS = {"resetCode": "invalid_reset_code"}


def request_code(anonymous, email="owner@example.com"):
    return anonymous.post("/auth/password-reset/code", {"email": email})


def post_reset(anonymous, reset_code, **fields):
    return anonymous.post("/auth/password-reset", build_reset_body(reset_code, **fields))


def test_mailed_code_signs_the_user_in(owner, anonymous, deliver_mail):
    request_code(anonymous)
    [message] = deliver_mail()

    session = read_body(post_reset(anonymous, find_mailed_code(message.get_content())))

    assert session["user"]["id"] == owner.user_id


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_reset_replaces_the_password(owner, anonymous, password, expected_status):
    post_reset(anonymous, queue_reset_code(owner))

    assert post_sign_in(anonymous, password=password).status_code == expected_status


def test_reset_signs_out_other_devices(owner, anonymous):
    post_reset(anonymous, queue_reset_code(owner))

    assert read_error(owner.get("/properties")) == (401, "unauthorized")


@pytest.mark.parametrize("email", ["owner@example.com", "unknown@example.com"])
def test_response_does_not_reveal_whether_the_email_exists(owner, anonymous, email):
    response = request_code(anonymous, email)

    assert (response.status_code, response.content) == (204, b"")


def test_unknown_email_receives_no_mail(anonymous, deliver_mail):
    request_code(anonymous, "unknown@example.com")

    assert deliver_mail() == []


def test_code_may_contain_a_space(owner, anonymous):
    reset_code = queue_reset_code(owner)

    session = read_body(post_reset(anonymous, f"{reset_code[:4]} {reset_code[4:]}"))

    assert session["user"]["id"] == owner.user_id


def test_code_is_single_use(owner, anonymous):
    reset_code = queue_reset_code(owner)
    post_reset(anonymous, reset_code)

    assert read_field_errors(post_reset(anonymous, reset_code)) == INVALID_CODE_ERRORS


def test_code_expires_after_30_minutes(owner, anonymous, clock):
    reset_code = queue_reset_code(owner)
    clock.advance_time(minutes=30)

    assert read_field_errors(post_reset(anonymous, reset_code)) == INVALID_CODE_ERRORS


def test_new_code_invalidates_the_previous_one(owner, anonymous):
    previous_code = queue_reset_code(owner)
    queue_reset_code(owner)

    assert read_field_errors(post_reset(anonymous, previous_code)) == INVALID_CODE_ERRORS


def test_code_of_another_user_is_rejected(owner, non_member, anonymous):
    response = post_reset(anonymous, queue_reset_code(non_member), email="owner@example.com")

    assert read_field_errors(response) == INVALID_CODE_ERRORS


@pytest.mark.parametrize("email", ["owner@example.com", "unknown@example.com"])
def test_code_requests_are_rate_limited(owner, anonymous, email):
    for _ in range(5):
        request_code(anonymous, email)

    assert read_error(request_code(anonymous, email)) == (429, "rate_limited")


def test_correct_code_is_refused_after_ten_incorrect_ones(owner, anonymous):
    reset_code = queue_reset_code(owner)
    for _ in range(10):
        post_reset(anonymous, "incorrect")

    assert read_error(post_reset(anonymous, reset_code)) == (429, "rate_limited")
