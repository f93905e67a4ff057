from tests.support.clients import read_error
from tests.support.hotel import create_hotel


def test_owner_role_does_not_extend_to_another_property(hotel, staff):
    create_hotel(staff)

    response = staff.post("/reservations", hotel.build_reservation_body(overrideRestrictions=True))

    assert read_error(response) == (403, "forbidden")
