import pytest

from tests.support.clients import read_body, read_field_errors
from tests.support.hotel import PROPERTY_BODY, create_hotel

UNIT = PROPERTY_BODY["units"][0]


def list_properties(client):
    return read_body(client.get("/properties"))["items"]


def test_new_user_has_no_properties(hotel, non_member):
    assert list_properties(non_member) == []


def test_creator_becomes_owner(hotel, owner):
    [listed_property] = list_properties(owner)

    assert (listed_property["id"], listed_property["role"]) == (hotel.id, "owner")


def test_units_keep_request_order(hotel):
    units = hotel.load_resource("/units")["items"]

    assert [unit["name"] for unit in units] == ["Unit A", "Unit B"]


@pytest.mark.parametrize(("currency", "expected"), [("EUR", "100.00"), ("JPY", "100")])
def test_base_price_has_fraction_digits_of_currency(owner, currency, expected):
    hotel = create_hotel(owner, currency=currency)

    assert hotel.load_resource("/units")["items"][0]["basePrice"] == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": " "}, {"name": "string_too_short"}),
        ({"countryCode": "ZZ"}, {"countryCode": "unknown_country"}),
        ({"currency": "ABC"}, {"currency": "unknown_currency"}),
        ({"timeZone": "Europe/Bled"}, {"timeZone": "unknown_time_zone"}),
        ({"units": [UNIT, UNIT | {"name": "unit a"}]}, {"units.1.name": "duplicate_name"}),
        ({"units": [UNIT | {"maxGuests": 0}]}, {"units.0.maxGuests": "greater_than_equal"}),
        ({"units": [UNIT | {"basePrice": "1.005"}]}, {"units.0.basePrice": "too_many_decimals"}),
    ],
)
def test_invalid_property_is_refused_and_not_stored(owner, fields, expected):
    response = owner.post("/properties", PROPERTY_BODY | fields)

    assert read_field_errors(response) == expected
    assert list_properties(owner) == []
