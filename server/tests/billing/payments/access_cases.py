from tests.support.access import OWNER_AND_STAFF, OWNER_ONLY, AccessCase, build_property_query
from tests.support.clients import read_body
from tests.support.hotel import PAYMENT_FIELDS


def build_create_request(hotel):
    return {"json": {"reservationId": hotel.create_reservation()["id"], **PAYMENT_FIELDS}}


def build_remove_request(hotel):
    return {"path_params": {"id": hotel.add_payment(hotel.create_reservation())["id"]}}


def build_change_request(hotel):
    return build_remove_request(hotel) | {"json": {**PAYMENT_FIELDS, "reason": "Wrong amount"}}


def build_settle_request(hotel):
    hotel.create_reservation(arrival="2027-05-01", departure="2027-05-03")
    return {"json": {"propertyId": hotel.id, "lastDate": "2027-06-01"}}


def build_void_settlement_request(hotel):
    settlement = read_body(hotel.owner.post("/settlements", build_settle_request(hotel)["json"]))
    return {"path_params": {"id": settlement["id"]}}


ACCESS_CASES = [
    AccessCase("POST /payments", OWNER_AND_STAFF, build_create_request),
    AccessCase("DELETE /payments/{id}", OWNER_AND_STAFF, build_remove_request),
    AccessCase("POST /payments/{id}/void", OWNER_AND_STAFF, build_change_request),
    AccessCase("POST /payments/{id}/correct", OWNER_AND_STAFF, build_change_request),
    AccessCase("GET /payments/takings", OWNER_AND_STAFF, build_property_query()),
    AccessCase("GET /settlements", OWNER_ONLY, build_property_query()),
    AccessCase("GET /settlements/preview", OWNER_ONLY, build_property_query(lastDate="2027-06-01")),
    AccessCase("POST /settlements", OWNER_ONLY, build_settle_request),
    AccessCase("POST /settlements/{id}/void", OWNER_ONLY, build_void_settlement_request),
]
