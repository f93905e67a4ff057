from tests.support.clients import read_body, read_field_errors
from tests.support.hotel import create_hotel
from tests.support.unit_groups import (
    build_group_body,
    create_unit_group,
)


def test_units_of_equal_type_size_and_price_are_proposed(owner):
    units = [
        {"name": f"Room {index}", "maxGuests": 2, "basePrice": price}
        for index, price in enumerate([80, 80, 90])
    ]
    hotel = create_hotel(owner, units=units)

    assert hotel.load_resource("/unit-groups")["proposals"] == [[hotel.unit_a_id, hotel.unit_b_id]]


def test_unit_is_in_one_group_at_most(hotel):
    create_unit_group(hotel)

    response = hotel.owner.post("/unit-groups", build_group_body(hotel, name="Twins"))

    assert read_field_errors(response) == {"unitIds": "unit_in_other_group"}


def test_edit_removes_unit_and_keeps_name(hotel):
    group = create_unit_group(hotel)

    read_body(hotel.owner.put(f"/unit-groups/{group['id']}", {"unitIds": [hotel.unit_a_id]}))

    assert hotel.load_resource("/unit-groups")["items"] == [group | {"unitIds": [hotel.unit_a_id]}]


def test_unit_of_another_property_is_refused(hotel):
    body = build_group_body(hotel, unitIds=[create_hotel(hotel.owner).unit_a_id])

    assert read_field_errors(hotel.owner.post("/unit-groups", body)) == {"unitIds": "not_found"}
