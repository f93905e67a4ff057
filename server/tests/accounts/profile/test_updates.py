import pytest

from tests.support.auth import post_sign_in, put_password, sign_in_other_device
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.password_reset import NEW_PASSWORD


def test_other_device_reads_the_changed_name(owner):
    other_device = sign_in_other_device(owner)

    owner.put("/account", {"displayName": "Maja Novak"})

    assert read_body(other_device.get("/account"))["displayName"] == "Maja Novak"


def test_update_keeps_omitted_fields(owner):
    owner.put("/account", {"language": "sl"})

    user = read_body(owner.put("/account", {"displayName": "Maja Novak"}))

    assert (user["displayName"], user["language"]) == ("Maja Novak", "sl")


@pytest.mark.parametrize(("field", "value"), [("displayName", " "), ("language", "xx")])
def test_invalid_field_is_refused(owner, field, value):
    assert list(read_field_errors(owner.put("/account", {field: value}))) == [field]


def test_changed_password_signs_in(owner, anonymous):
    put_password(owner)

    assert read_body(post_sign_in(anonymous, password=NEW_PASSWORD))["user"]["id"] == owner.user_id


def test_password_change_requires_the_current_password(owner):
    response = put_password(owner, "incorrect")

    assert read_field_errors(response) == {"currentPassword": "incorrect_password"}


def test_password_change_signs_out_only_other_devices(owner, anonymous):
    other_session = read_body(post_sign_in(anonymous))

    put_password(owner)

    assert anonymous.post("/auth/refresh", other_session).status_code == 401
    assert anonymous.post("/auth/refresh", owner.session).status_code == 200


def test_password_checks_are_rate_limited(owner):
    for _ in range(10):
        put_password(owner, "incorrect")

    assert read_error(put_password(owner)) == (429, "rate_limited")
