import pytest
from sqlalchemy import select

from keyrack.models.users import User
from tests.support.auth import post_sign_up
from tests.support.clients import read_body, read_error, read_field_errors


def test_sign_up_stores_email_in_lower_case(anonymous):
    session = read_body(post_sign_up(anonymous, email="Ana@Example.com"))

    assert session["user"]["email"] == "ana@example.com"


def test_sign_up_hashes_password_with_argon2(anonymous, database):
    post_sign_up(anonymous)

    assert database.scalar(select(User.password_hash)).startswith("$argon2id$")


def test_sign_up_refuses_taken_email_in_any_case(anonymous):
    post_sign_up(anonymous, email="ana@example.com")

    response = post_sign_up(anonymous, email="ANA@example.com")

    assert read_field_errors(response) == {"email": "email_taken"}


@pytest.mark.parametrize(
    ("field", "value"), [("email", "ana"), ("password", "1234567"), ("displayName", "  ")]
)
def test_sign_up_refuses_invalid_field(anonymous, field, value):
    response = post_sign_up(anonymous, **{field: value})

    assert list(read_field_errors(response)) == [field]


def test_sign_up_is_rate_limited_per_address(anonymous):
    for index in range(10):
        read_body(post_sign_up(anonymous, email=f"user{index}@example.com"))

    assert read_error(post_sign_up(anonymous)) == (429, "rate_limited")
