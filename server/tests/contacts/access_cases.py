from tests.support.access import MEMBERS, AccessCase, build_property_query


def build_contact_request(hotel):
    return {"path_params": {"id": hotel.create_reservation()["contactId"]}}


ACCESS_CASES = [
    AccessCase("GET /contacts", MEMBERS, build_property_query()),
    AccessCase("GET /contacts/{id}", MEMBERS, build_contact_request),
    AccessCase("GET /contacts/{id}/stays", MEMBERS, build_contact_request),
]
