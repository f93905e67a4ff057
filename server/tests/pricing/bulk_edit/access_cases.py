from tests.support.access import OWNER_ONLY, AccessCase
from tests.support.bulk_edit import build_bulk_edit_body


def build_request(hotel):
    return {"json": build_bulk_edit_body(hotel, {"price": "80"})}


ACCESS_CASES = [
    AccessCase("POST /bulk-edit/preview", OWNER_ONLY, build_request),
    AccessCase("POST /bulk-edit", OWNER_ONLY, build_request),
]
