from tests.support.access import MEMBERS, AccessCase, build_property_query

ACCESS_CASES = [AccessCase("GET /dashboard", MEMBERS, build_property_query())]
