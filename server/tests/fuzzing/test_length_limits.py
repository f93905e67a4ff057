import re

import pytest

from tests.fuzzing.variants import NIL_UUID, build_variant
from tests.support.access import load_access_cases
from tests.support.clients import read_error
from tests.support.openapi import get_operation, walk_request

LIMITING_KEYWORDS = {"const", "contentMediaType", "enum", "format", "maxItems", "maxLength"}
FILE_PART_HEADER = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


def list_undeclared_limits(case, type_name):
    return [
        path
        for path, schema in walk_request(case.route)
        if schema.get("type") == type_name and LIMITING_KEYWORDS.isdisjoint(schema)
    ]


def test_every_list_declares_its_maximum_length():
    cases = [case for case in load_access_cases() if list_undeclared_limits(case, "array")]

    assert cases == []


@pytest.mark.parametrize(
    "case",
    [case for case in load_access_cases() if list_undeclared_limits(case, "string")],
    ids=lambda case: case.route,
)
def test_long_string_is_refused_without_a_declared_maximum_length(case, hotel):
    valid_request = case.build_request(hotel)

    for path in list_undeclared_limits(case, "string"):
        response = case.send_request(hotel.owner, **build_variant(valid_request, path, "1" * 5000))

        assert response.status_code in (404, 422), path


@pytest.mark.parametrize("is_chunked", [False, True])
def test_every_route_refuses_a_body_above_the_largest_limit(anonymous, is_chunked):
    cases = [case for case in load_access_cases() if "requestBody" in get_operation(case.route)]
    content = FILE_PART_HEADER.ljust(11 * 1024 * 1024)

    for case in cases:
        [media_type] = get_operation(case.route)["requestBody"]["content"]
        response = case.send_request(
            anonymous,
            path_params=dict.fromkeys(re.findall(r"{(\w+)}", case.route), NIL_UUID),
            headers={"Content-Type": f"{media_type}; boundary=part"},
            content=iter([content]) if is_chunked else content,
        )

        assert read_error(response) == (413, "payload_too_large"), case.route
