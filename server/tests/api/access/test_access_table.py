import pytest

from keyrack.models.properties import Role
from tests.support.access import load_access_cases
from tests.support.openapi import load_document

ACCESS_CASES = load_access_cases()


def test_access_table_lists_every_route():
    paths = load_document()["paths"]
    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert {case.route for case in ACCESS_CASES} == routes


@pytest.mark.parametrize("caller_name", [*(role.value for role in Role), "non_member", "anonymous"])
@pytest.mark.parametrize("case", ACCESS_CASES, ids=lambda case: case.route)
def test_route_admits_only_permitted_callers(case, caller_name, hotel, request):
    caller = request.getfixturevalue(caller_name)

    response = case.send_request(caller, **case.build_request(hotel))

    outcome = "success" if response.is_success else response.status_code
    assert outcome == case.refusals.get(caller_name, "success"), response.text
