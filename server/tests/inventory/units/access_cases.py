from tests.inventory.units.support import UNIT_FIELDS
from tests.support.access import OWNER_AND_STAFF, OWNER_ONLY, AccessCase, build_property_query


def build_create_request(hotel):
    return {"json": {"propertyId": hotel.id, **UNIT_FIELDS}}


def build_reorder_request(hotel):
    return {"json": {"propertyId": hotel.id, "unitIds": [hotel.unit_b_id, hotel.unit_a_id]}}


def build_unit_request(**body):
    return lambda hotel: {"path_params": {"id": hotel.unit_a_id}, "json": body}


ACCESS_CASES = [
    AccessCase("GET /units", OWNER_AND_STAFF, build_property_query()),
    AccessCase("POST /units", OWNER_ONLY, build_create_request),
    AccessCase("POST /units/reorder", OWNER_ONLY, build_reorder_request),
    AccessCase("PUT /units/{id}", OWNER_ONLY, build_unit_request(**UNIT_FIELDS)),
    AccessCase("POST /units/{id}/deactivate", OWNER_ONLY, build_unit_request()),
    AccessCase("POST /units/{id}/reactivate", OWNER_ONLY, build_unit_request()),
]
