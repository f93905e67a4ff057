from tests.support.access import MEMBERS, AccessCase, build_property_query

ACCESS_CASES = [AccessCase("GET /units", MEMBERS, build_property_query())]
