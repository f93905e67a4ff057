from tests.support.access import OWNER_ONLY, AccessCase, build_property_query
from tests.support.statistics import JUNE

ACCESS_CASES = [AccessCase("GET /stats", OWNER_ONLY, build_property_query(**JUNE))]
