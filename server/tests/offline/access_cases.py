from tests.support.access import MEMBERS, AccessCase, build_property_query

ACCESS_CASES = [AccessCase("GET /offline/reservations", MEMBERS, build_property_query())]
