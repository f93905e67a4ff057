from tests.support.access import OWNER_AND_STAFF, OWNER_ONLY, AccessCase, build_property_query
from tests.support.unit_groups import (
    build_dates,
    build_group_body,
    create_unit_group,
)


def build_group_request(hotel):
    return {"path_params": {"id": create_unit_group(hotel)["id"]}, "json": {"name": "Twins"}}


ACCESS_CASES = [
    AccessCase(
        "GET /availability/full-nights",
        OWNER_AND_STAFF,
        build_property_query(**{"from": "2027-06-01", "to": "2027-06-30"}),
    ),
    AccessCase("GET /unit-groups", OWNER_AND_STAFF, build_property_query()),
    AccessCase("POST /unit-groups", OWNER_ONLY, lambda hotel: {"json": build_group_body(hotel)}),
    AccessCase("PUT /unit-groups/{id}", OWNER_ONLY, build_group_request),
    AccessCase("DELETE /unit-groups/{id}", OWNER_ONLY, build_group_request),
    AccessCase(
        "GET /availability/alternatives",
        OWNER_AND_STAFF,
        build_property_query(**build_dates(20, 22)),
    ),
    AccessCase(
        "POST /reassignments", OWNER_AND_STAFF, lambda hotel: {"json": {"propertyId": hotel.id}}
    ),
]
