from tests.support.access import OWNER_AND_STAFF, AccessCase
from tests.support.hotel import PAYMENT_FIELDS


def build_create_request(hotel):
    return {"json": {"reservationId": hotel.create_reservation()["id"], **PAYMENT_FIELDS}}


def build_remove_request(hotel):
    return {"path_params": {"id": hotel.add_payment(hotel.create_reservation())["id"]}}


ACCESS_CASES = [
    AccessCase("POST /payments", OWNER_AND_STAFF, build_create_request),
    AccessCase("DELETE /payments/{id}", OWNER_AND_STAFF, build_remove_request),
]
