from tests.support.access import OWNER_ONLY, AccessCase, build_property_query
from tests.support.bulk_edit import apply_bulk_edit, build_bulk_edit_body


def build_request(hotel):
    return {"json": build_bulk_edit_body(hotel, {"price": "80"})}


def build_undo_request(hotel):
    return {"path_params": {"id": apply_bulk_edit(hotel, {"price": "80"})["id"]}}


ACCESS_CASES = [
    AccessCase("POST /bulk-edit/preview", OWNER_ONLY, build_request),
    AccessCase("POST /bulk-edit", OWNER_ONLY, build_request),
    AccessCase("GET /bulk-edit", OWNER_ONLY, build_property_query()),
    AccessCase("POST /bulk-edit/{id}/undo", OWNER_ONLY, build_undo_request),
]
