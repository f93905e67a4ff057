from functools import partial

import pytest

from tests.support.auth import post_sign_in, put_password, sign_in_other_device
from tests.support.clients import read_body
from tests.support.locks import race_requests
from tests.support.password_reset import build_reset_body, queue_reset_code

# Blocks a sign-in after its password check, and a password replacement before its commit.
LOCK_DEVICE_SESSIONS = "LOCK TABLE device_session IN SHARE MODE"


@pytest.fixture(params=["change", "reset"])
def replace_password(request, owner, anonymous):
    if request.param == "change":
        return partial(put_password, owner)
    body = build_reset_body(queue_reset_code(owner))
    return partial(anonymous.post, "/auth/password-reset", body)


def test_old_password_is_refused_during_its_replacement(anonymous, database, replace_password):
    _, response = race_requests(
        database, LOCK_DEVICE_SESSIONS, replace_password, partial(post_sign_in, anonymous)
    )

    assert response.status_code == 401


def test_replacement_revokes_a_sign_in_that_is_in_progress(anonymous, database, replace_password):
    response, _ = race_requests(
        database, LOCK_DEVICE_SESSIONS, partial(post_sign_in, anonymous), replace_password
    )

    assert anonymous.post("/auth/refresh", read_body(response)).status_code == 401


def test_old_password_cannot_overwrite_its_replacement(owner, database, replace_password):
    other_device = sign_in_other_device(owner)

    _, response = race_requests(
        database, LOCK_DEVICE_SESSIONS, replace_password, partial(put_password, other_device)
    )

    assert response.status_code == 401
