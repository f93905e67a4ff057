from tests.support.access import OWNER_AND_STAFF, OWNER_ONLY, AccessCase, build_property_query
from tests.support.bill_documents import PROFILE_FIELDS, build_logo_request


def build_profile_request(hotel):
    return {"json": {"propertyId": hotel.id, **PROFILE_FIELDS}}


def build_reservation_request(hotel):
    return {"path_params": {"id": hotel.create_reservation()["id"]}, "params": {"amount": "60"}}


def build_details_request(hotel):
    return build_reservation_request(hotel) | {"json": {"payerName": "Acme GmbH"}}


ACCESS_CASES = [
    AccessCase("GET /billing-profile", OWNER_AND_STAFF, build_property_query()),
    AccessCase("PUT /billing-profile", OWNER_ONLY, build_profile_request),
    AccessCase("PUT /billing-profile/logo", OWNER_ONLY, build_logo_request),
    AccessCase("DELETE /billing-profile/logo", OWNER_ONLY, build_property_query()),
    AccessCase("GET /reservations/{id}/bill-details", OWNER_AND_STAFF, build_reservation_request),
    AccessCase("PUT /reservations/{id}/bill-details", OWNER_AND_STAFF, build_details_request),
    AccessCase("GET /reservations/{id}/bill.pdf", OWNER_AND_STAFF, build_reservation_request),
    AccessCase("GET /reservations/{id}/pro-forma.pdf", OWNER_AND_STAFF, build_reservation_request),
]
