"""Every route gets variants of its valid request from the access table, so with real ids.

The feed network is fake and the other services are stand-ins, so no request leaves the machine.
"""

import pytest
import schemathesis
from hypothesis import given, strategies

from tests.fuzzing.support import limit_examples
from tests.fuzzing.variants import build_variant, list_boundary_changes, list_generated_changes
from tests.support.access import load_access_cases
from tests.support.notifications import build_device_headers
from tests.support.openapi import load_document, walk_request

CASES_WITH_INPUT = [case for case in load_access_cases() if any(walk_request(case.route))]
# One handler reads this header for all routes, so one route gets its variants.
IDEMPOTENCY_KEY_PATH = ("headers", "Idempotency-Key")
IDEMPOTENCY_KEY_ROUTE = "POST /reservations"


@pytest.fixture(scope="module")
def api_schema():
    return schemathesis.openapi.from_dict(load_document())


@pytest.fixture
def owner(owner):
    """Also sends a device token, which the push routes require."""
    owner.http_client.headers.update(build_device_headers(owner))
    return owner


def generate_changes(operation):
    changes = []

    @limit_examples(6)
    @given(strategies.one_of(*map(operation.as_strategy, schemathesis.GenerationMode)))
    def collect_changes(generated_case):
        changes.extend(
            item for item in list_generated_changes(generated_case) if item not in changes
        )

    collect_changes()
    return changes


def list_changes(route, operation):
    """An undeclared field has the same effect whatever its name and value, so one is enough."""
    declared_paths = dict(walk_request(route))
    changes = [
        (path, value)
        for path, value in list_boundary_changes(route) + generate_changes(operation)
        if path != IDEMPOTENCY_KEY_PATH or route == IDEMPOTENCY_KEY_ROUTE
    ]
    undeclared_changes = [(path, value) for path, value in changes if path not in declared_paths]
    declared_changes = [(path, value) for path, value in changes if path in declared_paths]
    return declared_changes + undeclared_changes[:1]


def assert_valid_response(operation, response):
    assert not response.is_server_error
    if response.request.method != "HEAD":
        # Schemathesis needs the request's body, which is unread after a redirect.
        response.request.read()
        operation.validate_response(response)


@pytest.mark.parametrize("case", CASES_WITH_INPUT, ids=lambda case: case.route)
def test_route_answers_every_variant_within_its_schema(case, api_schema, hotel, discard_writes):
    method, path = case.route.split()
    operation = api_schema[path][method]
    valid_request = case.build_request(hotel)
    discard_writes()

    responses = []
    for change in list_changes(case.route, operation):
        # pytest shows this output on a failure, and its last line is the cause.
        print(ascii(change)[:200])
        responses.append(case.send_request(hotel.owner, **build_variant(valid_request, *change)))
        assert_valid_response(operation, responses[-1])
    responses.append(case.send_request(hotel.owner, **valid_request))
    assert_valid_response(operation, responses[-1])

    assert any(response.is_success for response in responses), "No request passed the checks."
