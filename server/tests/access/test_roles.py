from sqlalchemy import delete

from keyrack.properties.models import Membership
from tests.support.clients import read_error
from tests.support.hotel import create_hotel


def test_removed_membership_takes_effect_on_next_request(hotel, staff, database):
    database.execute(delete(Membership).where(Membership.user_id == staff.user_id))

    response = staff.get("/units", {"propertyId": hotel.id})

    assert read_error(response) == (404, "not_found")


def test_owner_role_does_not_extend_to_another_property(hotel, staff):
    create_hotel(staff)

    response = staff.post("/reservations", hotel.build_reservation_body(overrideRestrictions=True))

    assert read_error(response) == (403, "forbidden")
