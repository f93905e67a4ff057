from tests.support.access import OWNER_AND_STAFF, SIGNED_IN, AccessCase, build_property_query

ACCESS_CASES = [
    AccessCase("GET /dashboard", OWNER_AND_STAFF, build_property_query()),
    AccessCase("GET /dashboard/properties", SIGNED_IN),
]
