"""The fields are selected by their names in the schema, so a new secret field is tested too."""

import re

import pytest

from tests.fuzzing.variants import build_variant
from tests.support.access import load_access_cases
from tests.support.openapi import walk_request

SECRET = "SECRET4821"
SECRET_FIELD_PATTERN = re.compile(
    "password|passphrase|token|inviteCode|resetCode|documentNumber|birthDate|mrzText|importUrl",
    re.IGNORECASE,
)


def list_secret_paths(case):
    paths = {path for path, _schema in walk_request(case.route)}
    return sorted(path for path in paths if SECRET_FIELD_PATTERN.search(str(path[-1])))


@pytest.mark.parametrize(
    ("case", "path"),
    [
        pytest.param(case, path, id=f"{case.route} {path[-1]}")
        for case in load_access_cases()
        for path in list_secret_paths(case)
        if not case.route.startswith("HEAD")
    ],
)
def test_error_body_does_not_repeat_a_secret_field(case, path, hotel, discard_writes):
    valid_request = case.build_request(hotel)
    discard_writes()

    responses = [
        case.send_request(hotel.owner, **build_variant(valid_request, path, value))
        for value in (SECRET, SECRET * 1000)
    ]

    error_text = "".join(response.text for response in responses if response.is_client_error)
    assert error_text
    assert SECRET not in error_text
