import pytest

from tests.support.clients import read_error

MALFORMED_TOKENS = {
    "empty": b"",
    "not ASCII": "č.š.ž".encode(),
    "not UTF-8": b"\xff",
    "JWT without fields": b"e30.e30.",
    "long": b"a" * 60_000,
}


@pytest.mark.parametrize("path", ["/properties", "/pushes"])
@pytest.mark.parametrize("token", MALFORMED_TOKENS.values(), ids=MALFORMED_TOKENS)
def test_malformed_token_answers_unauthorized(anonymous, path, token):
    headers = {"Authorization": b"Bearer " + token, "X-Device-Token": token}

    assert read_error(anonymous.get(path, headers=headers)) == (401, "unauthorized")
