from tests.support.access import OWNER_AND_STAFF, OWNER_ONLY, AccessCase, build_property_query


def build_create_request(hotel):
    return {"json": {"propertyId": hotel.id, "name": "Expedia"}}


def build_delete_request(hotel):
    return {"path_params": {"id": hotel.find_channel_id("Airbnb")}}


def build_update_request(hotel):
    return build_delete_request(hotel) | {"json": {"name": "Expedia"}}


ACCESS_CASES = [
    AccessCase("GET /channels", OWNER_AND_STAFF, build_property_query()),
    AccessCase("POST /channels", OWNER_ONLY, build_create_request),
    AccessCase("PUT /channels/{id}", OWNER_ONLY, build_update_request),
    AccessCase("DELETE /channels/{id}", OWNER_ONLY, build_delete_request),
]
