from tests.support.access import OWNER_AND_STAFF, AccessCase
from tests.support.hotel import GUEST_FIELDS


def build_create_request(hotel):
    return {"json": {"reservationId": hotel.create_reservation()["id"], **GUEST_FIELDS}}


def build_guest_request(hotel):
    return {"path_params": {"id": hotel.add_guest(hotel.create_reservation())["id"]}}


def build_update_request(hotel):
    return {**build_guest_request(hotel), "json": GUEST_FIELDS}


ACCESS_CASES = [
    AccessCase("POST /guests", OWNER_AND_STAFF, build_create_request),
    AccessCase("GET /guests/{id}", OWNER_AND_STAFF, build_guest_request),
    AccessCase("PUT /guests/{id}", OWNER_AND_STAFF, build_update_request),
    AccessCase("DELETE /guests/{id}", OWNER_AND_STAFF, build_guest_request),
]
