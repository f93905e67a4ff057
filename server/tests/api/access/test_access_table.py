import pytest

from keyrack.models.properties import Role
from tests.support.access import load_access_cases
from tests.support.hotel import GUEST_FIELDS
from tests.support.openapi import load_document

ACCESS_CASES = load_access_cases()
CALLER_NAMES = [*(role.value for role in Role), "non_member", "anonymous"]


def test_access_table_lists_every_route():
    paths = load_document()["paths"]
    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert {case.route for case in ACCESS_CASES} == routes


@pytest.mark.parametrize(
    ("case", "caller_name"),
    [
        pytest.param(case, name, id=f"{case.route}-{name}")
        for case in ACCESS_CASES
        for name in CALLER_NAMES
        if name not in case.refusals
    ],
)
def test_route_admits_a_permitted_caller(case, caller_name, hotel, request):
    caller = request.getfixturevalue(caller_name)

    response = case.send_request(caller, **case.build_request(hotel))

    assert response.is_success, response.text


@pytest.mark.parametrize(
    "case", [case for case in ACCESS_CASES if case.refusals], ids=lambda case: case.route
)
def test_route_refuses_all_other_callers_without_data(case, hotel, request):
    callers = {name: request.getfixturevalue(name) for name in case.refusals}
    valid_request = case.build_request(hotel)

    responses = {name: case.send_request(callers[name], **valid_request) for name in callers}

    assert {name: response.status_code for name, response in responses.items()} == case.refusals
    for response in responses.values():
        assert response.json().keys() == {"code", "message"}
        assert GUEST_FIELDS["lastName"] not in response.text
