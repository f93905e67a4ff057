from tests.support.clients import read_body, read_error
from tests.support.hotel import create_hotel


def test_owner_role_does_not_extend_to_another_property(hotel, staff):
    create_hotel(staff)

    response = staff.post("/reservations", hotel.build_reservation_body(overrideRestrictions=True))

    assert read_error(response) == (403, "forbidden")


def test_property_list_names_the_permissions_of_staff(staff):
    [property] = read_body(staff.get("/properties"))["items"]

    assert property["permissions"] == [
        "view_inventory",
        "view_reservations",
        "edit_reservations",
        "edit_guests",
        "register_guests",
        "record_payments",
        "edit_charges",
        "manage_cleaning",
        "leave_property",
    ]
