from tests.support.access import OWNER_ONLY, AccessCase
from tests.support.statistics import JUNE


def build_export_request(hotel):
    return {"path_params": {"kind": "reservations"}, "params": {"propertyId": hotel.id, **JUNE}}


ACCESS_CASES = [AccessCase("GET /exports/{kind}", OWNER_ONLY, build_export_request)]
