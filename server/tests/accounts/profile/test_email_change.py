import pytest

from tests.support.auth import post_sign_in, post_sign_up, put_password, sign_in_other_device
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.email_change import NEW_EMAIL, post_email_code, queue_email_code
from tests.support.password_reset import build_reset_body, find_mailed_code, queue_reset_code

INVALID_CODE_ERRORS = {"emailCode": "invalid_email_code"}
TAKEN_EMAIL = "other@example.com"


def put_email(client, email_code, new_email=NEW_EMAIL, **options):
    return client.put("/account/email", {"newEmail": new_email, "emailCode": email_code}, **options)


def test_code_mailed_to_the_new_address_changes_the_email(owner, deliver_mail):
    post_email_code(owner)
    [message] = deliver_mail()

    user = read_body(put_email(owner, find_mailed_code(message.get_content())))

    assert (message["To"], user["email"]) == (NEW_EMAIL, NEW_EMAIL)


@pytest.mark.parametrize(
    ("email", "expected_status"), [(NEW_EMAIL, 200), ("owner@example.com", 401)]
)
def test_only_the_new_address_signs_in(owner, anonymous, email, expected_status):
    put_email(owner, queue_email_code(owner))

    assert post_sign_in(anonymous, email=email).status_code == expected_status


def test_previous_address_is_told(owner, deliver_mail):
    put_email(owner, queue_email_code(owner))

    [message] = deliver_mail()

    assert message["To"] == "owner@example.com"
    assert NEW_EMAIL in message.get_content()


def test_other_device_reads_the_new_address(owner):
    other_device = sign_in_other_device(owner)

    put_email(owner, queue_email_code(owner))

    assert read_body(other_device.get("/account"))["email"] == NEW_EMAIL


def test_retry_after_a_lost_response_succeeds(owner):
    email_code = queue_email_code(owner)
    headers = {"Idempotency-Key": "change-1"}
    put_email(owner, email_code, headers=headers)

    assert read_body(put_email(owner, email_code, headers=headers))["email"] == NEW_EMAIL


def test_code_request_requires_the_current_password(owner):
    response = post_email_code(owner, currentPassword="incorrect")

    assert read_field_errors(response) == {"currentPassword": "incorrect_password"}


def test_current_address_is_refused(owner):
    response = post_email_code(owner, newEmail="Owner@example.com")

    assert read_field_errors(response) == {"newEmail": "email_unchanged"}


@pytest.mark.parametrize("email", [NEW_EMAIL, TAKEN_EMAIL])
def test_response_does_not_reveal_whether_the_address_is_taken(owner, non_member, email):
    response = post_email_code(owner, newEmail=email)

    assert (response.status_code, response.content) == (204, b"")


def test_taken_address_receives_an_explanation_instead_of_a_code(owner, non_member, deliver_mail):
    post_email_code(owner, newEmail=TAKEN_EMAIL)

    [message] = deliver_mail()

    assert message["Subject"] == "This address already has a Keyrack account"


@pytest.mark.parametrize("email", ["unused@example.com", TAKEN_EMAIL])
def test_new_request_invalidates_the_previous_code(owner, non_member, email):
    previous_code = queue_email_code(owner)
    post_email_code(owner, newEmail=email)

    assert read_field_errors(put_email(owner, previous_code)) == INVALID_CODE_ERRORS


def test_address_taken_since_the_request_is_refused(owner, anonymous):
    email_code = queue_email_code(owner)
    post_sign_up(anonymous, email=NEW_EMAIL)

    assert read_field_errors(put_email(owner, email_code)) == {"newEmail": "email_taken"}


def test_code_is_bound_to_its_address(owner):
    response = put_email(owner, queue_email_code(owner), "unused@example.com")

    assert read_field_errors(response) == INVALID_CODE_ERRORS


def test_code_is_bound_to_its_user(owner, non_member):
    assert read_field_errors(put_email(non_member, queue_email_code(owner))) == INVALID_CODE_ERRORS


def test_code_is_single_use(owner):
    email_code = queue_email_code(owner)
    put_email(owner, email_code)

    assert read_field_errors(put_email(owner, email_code)) == INVALID_CODE_ERRORS


def test_code_expires_after_30_minutes(owner, clock):
    email_code = queue_email_code(owner)
    clock.advance_time(minutes=30)

    assert read_field_errors(put_email(owner, email_code)) == INVALID_CODE_ERRORS


def test_password_change_revokes_the_code(owner):
    email_code = queue_email_code(owner)
    put_password(owner)

    assert read_field_errors(put_email(owner, email_code)) == INVALID_CODE_ERRORS


@pytest.mark.parametrize("email", ["owner@example.com", NEW_EMAIL])
def test_change_revokes_a_pending_reset_code(owner, anonymous, email):
    reset_code = queue_reset_code(owner)
    put_email(owner, queue_email_code(owner))

    response = anonymous.post("/auth/password-reset", build_reset_body(reset_code, email))

    assert read_field_errors(response) == {"resetCode": "invalid_reset_code"}


def test_code_requests_are_rate_limited_per_user(owner):
    for index in range(5):
        post_email_code(owner, newEmail=f"address-{index}@example.com")

    assert read_error(post_email_code(owner)) == (429, "rate_limited")


def test_code_requests_are_rate_limited_per_recipient(owner, non_member):
    for _ in range(5):
        post_email_code(non_member)

    assert read_error(post_email_code(owner)) == (429, "rate_limited")


def test_correct_code_is_refused_after_ten_incorrect_ones(owner):
    email_code = queue_email_code(owner)
    for _ in range(10):
        put_email(owner, "incorrect")

    assert read_error(put_email(owner, email_code)) == (429, "rate_limited")
