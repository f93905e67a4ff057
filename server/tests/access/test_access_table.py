from importlib import import_module
from pathlib import Path

import pytest

from keyrack.main import build_api

ACCESS_CASES = [
    case
    for path in sorted(Path(__file__).parents[1].glob("*/access_cases.py"))
    for case in import_module(f"tests.{path.parent.name}.access_cases").ACCESS_CASES
]


def test_access_table_lists_every_route():
    paths = build_api().openapi()["paths"]
    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert {case.route for case in ACCESS_CASES} == routes


@pytest.mark.parametrize("caller_name", ["owner", "staff", "non_member", "anonymous"])
@pytest.mark.parametrize("case", ACCESS_CASES, ids=lambda case: case.route)
def test_route_admits_only_permitted_callers(case, caller_name, hotel, request):
    caller = request.getfixturevalue(caller_name)
    method, path = case.route.split()
    options = case.build_request(hotel)

    response = caller.request(method, path.format(**options.pop("path_params", {})), **options)

    outcome = "success" if response.is_success else response.status_code
    assert outcome == case.refusals.get(caller_name, "success"), response.text
