from tests.support.access import OWNER_ONLY, AccessCase, build_property_query
from tests.support.statistics import JUNE

ACCESS_CASES = [
    AccessCase("GET /stats", OWNER_ONLY, build_property_query(**JUNE)),
    AccessCase("GET /stats/breakdown", OWNER_ONLY, build_property_query(**JUNE)),
    AccessCase("GET /stats/rows", OWNER_ONLY, build_property_query(**JUNE)),
    AccessCase("GET /stats/properties", OWNER_ONLY, build_property_query(**JUNE)),
    AccessCase("GET /stats/pace", OWNER_ONLY, build_property_query(**JUNE)),
    AccessCase("GET /stats/outlook", OWNER_ONLY, build_property_query()),
]
