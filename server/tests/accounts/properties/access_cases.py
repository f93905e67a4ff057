from tests.support.access import OWNER_ONLY, SIGNED_IN, AccessCase
from tests.support.hotel import PROPERTY_BODY


def build_read_request(hotel):
    return {"path_params": {"id": hotel.id}}


def build_update_request(hotel):
    return build_read_request(hotel) | {"json": PROPERTY_BODY}


def build_deletion_request(hotel):
    return build_read_request(hotel) | {"json": {"name": PROPERTY_BODY["name"]}}


ACCESS_CASES = [
    AccessCase("GET /properties", SIGNED_IN),
    AccessCase("POST /properties", SIGNED_IN, lambda hotel: {"json": PROPERTY_BODY}),
    AccessCase("GET /properties/{id}", OWNER_ONLY, build_read_request),
    AccessCase("PUT /properties/{id}", OWNER_ONLY, build_update_request),
    AccessCase("GET /properties/{id}/deletion", OWNER_ONLY, build_read_request),
    AccessCase("POST /properties/{id}/deletion", OWNER_ONLY, build_deletion_request),
]
