"""`0017_responses.json` holds what revision 0017 answered for the rows of `0017.sql`."""

import json
from decimal import Decimal
from pathlib import Path

import pytest

from tests.migrations.upgrades import sign_in_owner
from tests.support.clients import read_body
from tests.support.hotel import load_hotel

DUMP_DIRECTORY = Path(__file__).with_name("dumps")
RELEASED_RESPONSES = json.loads((DUMP_DIRECTORY / "0017_responses.json").read_text())


@pytest.fixture(scope="module")
def dump_file():
    return DUMP_DIRECTORY / "0017.sql"


@pytest.fixture(params=RELEASED_RESPONSES)
def property_name(request):
    return request.param


@pytest.fixture
def hotel(anonymous, property_name):
    owner = sign_in_owner(anonymous, "billing@example.com")
    properties = read_body(owner.get("/properties"))["items"]
    [property_id] = [item["id"] for item in properties if item["name"] == property_name]
    return load_hotel(owner, property_id)


@pytest.fixture
def stays(hotel):
    return list(map(hotel.reload_reservation, hotel.load_resource("/reservations")["items"]))


def get_balance_and_tax(stay):
    tax = stay["touristTax"]
    return {"balance": stay["balance"], "tax": tax and [tax["municipalAmount"], tax["amount"]]}


def test_ended_stays_keep_balance_and_tax(stays, property_name):
    amounts_by_name = {stay["mainGuestName"]: get_balance_and_tax(stay) for stay in stays}

    assert amounts_by_name == RELEASED_RESPONSES[property_name]["stays"]


def select_released_fields(value, released_value):
    """Leave out the fields that later revisions added, at any depth."""
    if isinstance(released_value, dict):
        return {
            name: select_released_fields(value[name], item) for name, item in released_value.items()
        }
    if isinstance(released_value, list):
        return [select_released_fields(*pair) for pair in zip(value, released_value, strict=True)]
    return value


def test_statistics_stay_as_they_were(hotel, property_name):
    # All stays were entered after their arrival, so they no longer have a booking date.
    expected = RELEASED_RESPONSES[property_name]["statistics"] | {"averageLeadTimeDays": None}

    statistics = hotel.load_resource("/stats", {"from": "2027-03-02", "to": "2027-06-12"})

    assert select_released_fields(statistics, expected) == expected


def test_bill_lines_add_up(stays):
    line_sums = [sum(Decimal(line["amount"]) for line in stay["billLines"]) for stay in stays]

    assert line_sums == [Decimal(stay["billAmount"]) for stay in stays]


def test_payments_get_their_user_from_the_history(stays):
    assert {payment["userName"] for stay in stays for payment in stay["payments"]} == {"Nina Kos"}
