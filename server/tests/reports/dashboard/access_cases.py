from tests.support.access import OWNER_AND_STAFF, AccessCase, build_property_query

ACCESS_CASES = [AccessCase("GET /dashboard", OWNER_AND_STAFF, build_property_query())]
