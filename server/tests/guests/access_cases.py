from tests.support.access import MEMBERS, AccessCase
from tests.support.hotel import GUEST_FIELDS


def build_create_request(hotel):
    return {"json": {"reservationId": hotel.create_reservation()["id"], **GUEST_FIELDS}}


ACCESS_CASES = [AccessCase("POST /guests", MEMBERS, build_create_request)]
