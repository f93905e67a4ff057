import pytest

from tests.fuzzing.variants import build_variant
from tests.support.access import load_access_cases
from tests.support.openapi import walk_request

LIMITING_KEYWORDS = {"const", "contentMediaType", "enum", "format", "maxItems", "maxLength"}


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
