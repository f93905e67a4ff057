from tests.support.auth import post_account_deletion, put_password, sign_in_other_device
from tests.support.clients import read_body, read_error
from tests.support.password_reset import build_reset_body, queue_reset_code


def read_sign_out_reason(anonymous, session):
    response = anonymous.post("/auth/refresh", session)
    assert read_error(response) == (401, "unauthorized")
    return response.json()["reason"]


def test_password_change_is_reported(owner, anonymous):
    put_password(sign_in_other_device(owner))

    assert read_sign_out_reason(anonymous, owner.session) == "password_changed"


def test_password_reset_is_reported(owner, anonymous):
    anonymous.post("/auth/password-reset", build_reset_body(queue_reset_code(owner)))

    assert read_sign_out_reason(anonymous, owner.session) == "password_reset"


def test_account_deletion_is_reported(owner, anonymous):
    post_account_deletion(sign_in_other_device(owner))

    assert read_sign_out_reason(anonymous, owner.session) == "account_deleted"


def test_expiry_is_reported(owner, anonymous, clock):
    clock.advance_time(days=90)

    assert read_sign_out_reason(anonymous, owner.session) == "session_expired"


def test_token_reuse_is_reported_to_both_holders(owner, anonymous):
    second_session = read_body(anonymous.post("/auth/refresh", owner.session))
    third_session = read_body(anonymous.post("/auth/refresh", second_session))

    assert read_sign_out_reason(anonymous, owner.session) == "token_reused"
    assert read_sign_out_reason(anonymous, third_session) == "token_reused"


def test_reason_is_repeated_after_a_lost_response(owner, anonymous):
    put_password(sign_in_other_device(owner))
    anonymous.post("/auth/refresh", owner.session)

    assert read_sign_out_reason(anonymous, owner.session) == "password_changed"
