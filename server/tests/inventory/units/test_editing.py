import pytest

from keyrack.models.units import MAX_UNITS_PER_PROPERTY
from tests.inventory.units.support import UNIT_FIELDS, list_unit_names, post_unit, put_unit
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.hotel import create_hotel


def post_order(hotel, unit_ids):
    return hotel.owner.post("/units/reorder", {"propertyId": hotel.id, "unitIds": unit_ids})


def test_new_unit_is_listed_last(hotel):
    post_unit(hotel, name="Attic")

    assert list_unit_names(hotel) == ["Unit A", "Unit B", "Attic"]


def test_repeated_idempotency_key_returns_first_unit(hotel, owner):
    body = {"propertyId": hotel.id, **UNIT_FIELDS}
    headers = {"Idempotency-Key": "key-1"}
    first_unit = read_body(owner.post("/units", body, headers=headers))

    assert read_body(owner.post("/units", body, headers=headers)) == first_unit


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": "unit a"}, {"name": "duplicate_name"}),
        ({"maxGuests": 51}, {"maxGuests": "less_than_equal"}),
        ({"basePrice": "1.005"}, {"basePrice": "too_many_decimals"}),
        ({"firstServiceDate": "1999-12-31"}, {"firstServiceDate": "date_out_of_range"}),
    ],
)
def test_invalid_unit_is_refused_and_not_stored(hotel, fields, expected):
    assert read_field_errors(post_unit(hotel, **fields)) == expected
    assert list_unit_names(hotel) == ["Unit A", "Unit B"]


def test_unit_count_is_limited(owner):
    units = [UNIT_FIELDS | {"name": str(index)} for index in range(MAX_UNITS_PER_PROPERTY)]
    hotel = create_hotel(owner, units=units)

    assert read_error(post_unit(hotel)) == (422, "unit_limit_reached")


def test_edit_is_stored(hotel):
    put_unit(hotel, hotel.unit_a_id, name="Unit A", type="suite", basePrice="120.5")

    unit = hotel.load_resource("/units")["items"][0]
    assert (unit["type"], unit["maxGuests"], unit["basePrice"]) == ("suite", 3, "120.50")


def test_edit_keeps_omitted_optional_fields(hotel):
    unit = read_body(post_unit(hotel, type="studio", firstServiceDate="2027-07-01"))

    assert read_body(put_unit(hotel, unit["id"])) == unit


def test_edit_refuses_name_of_another_unit(hotel):
    response = put_unit(hotel, hotel.unit_a_id, name="UNIT B")

    assert read_field_errors(response) == {"name": "duplicate_name"}


def test_new_base_price_keeps_booked_price(hotel):
    reservation = hotel.create_reservation()

    read_body(put_unit(hotel, hotel.unit_a_id, basePrice="500"))

    assert hotel.reload_reservation(reservation)["totalPrice"] == "200.00"


def test_reordering_changes_list_order(hotel):
    post_order(hotel, [hotel.unit_b_id, hotel.unit_a_id])

    assert list_unit_names(hotel) == ["Unit B", "Unit A"]


def test_order_with_repeated_unit_is_refused(hotel):
    response = post_order(hotel, [hotel.unit_b_id, hotel.unit_a_id, hotel.unit_a_id])

    assert read_field_errors(response) == {"unitIds": "unit_list_mismatch"}


def test_order_with_unit_of_another_property_is_refused(hotel, other_hotel):
    response = post_order(hotel, [hotel.unit_a_id, other_hotel.unit_b_id])

    assert read_field_errors(response) == {"unitIds": "unit_list_mismatch"}
