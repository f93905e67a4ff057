from tests.support.access import OWNER_ONLY, AccessCase, build_property_query
from tests.support.statistics import JUNE


def build_export_request(hotel):
    return {"path_params": {"kind": "reservations"}, "params": {"propertyId": hotel.id, **JUNE}}


ACCESS_CASES = [
    AccessCase("GET /exports/{kind}", OWNER_ONLY, build_export_request),
    AccessCase("GET /exports/workbook.xlsx", OWNER_ONLY, build_property_query(**JUNE)),
]
