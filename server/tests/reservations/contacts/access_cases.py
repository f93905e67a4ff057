from tests.support.access import OWNER_AND_STAFF, AccessCase, build_property_query


def build_contact_request(hotel):
    return {"path_params": {"id": hotel.create_reservation()["contactId"]}}


ACCESS_CASES = [
    AccessCase("GET /contacts", OWNER_AND_STAFF, build_property_query()),
    AccessCase("GET /contacts/{id}", OWNER_AND_STAFF, build_contact_request),
    AccessCase("GET /contacts/{id}/stays", OWNER_AND_STAFF, build_contact_request),
]
