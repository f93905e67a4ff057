"""The routes are selected by their response schemas, so a new revenue field is tested too."""

import re

import pytest

from tests.support.access import load_access_cases
from tests.support.channels import set_commission
from tests.support.clients import read_body
from tests.support.openapi import walk_responses

OWNER_FIELD_PATTERN = re.compile("revenue|commission|revpar|^adr$", re.IGNORECASE)


def has_owner_field(route):
    names = {str(name) for path, _schema in walk_responses(route) for name in path}
    return any(map(OWNER_FIELD_PATTERN.search, names))


def list_filled_fields(value):
    if isinstance(value, list):
        return [name for item in value for name in list_filled_fields(item)]
    if isinstance(value, dict):
        names = [name for name, item in value.items() if item is not None]
        return names + list_filled_fields(list(value.values()))
    return []


def read_owner_fields(response):
    return list(filter(OWNER_FIELD_PATTERN.search, list_filled_fields(read_body(response))))


STAFF_CASES = [
    case
    for case in load_access_cases()
    if "staff" not in case.refusals and has_owner_field(case.route)
]


@pytest.mark.parametrize("case", STAFF_CASES, ids=lambda case: case.route)
@pytest.mark.parametrize("is_owner", [True, False])
def test_only_owner_response_holds_revenue_or_commission(case, is_owner, hotel, staff):
    response = case.send_request(hotel.owner if is_owner else staff, **case.build_request(hotel))

    assert bool(read_owner_fields(response)) is is_owner


def test_history_of_a_channel_change_holds_no_commission(hotel, staff):
    """A history entry has its field's name as a value, which the schema does not show."""
    channel_id = set_commission(hotel, "Airbnb", "15.25")
    reservation = hotel.update_reservation(hotel.create_reservation(), channelId=channel_id)

    history = staff.get(f"/reservations/{reservation['id']}/history").text

    assert "Airbnb" in history
    assert "15.25" not in history
