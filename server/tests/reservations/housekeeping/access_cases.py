from tests.support.access import ALL_MEMBERS, OWNER_AND_STAFF, AccessCase, build_property_query
from tests.support.housekeeping import mark_clean


def build_status_request(hotel):
    return {"path_params": {"id": hotel.unit_a_id}, "json": {"status": "clean"}}


def build_undo_request(hotel):
    return {"path_params": {"id": mark_clean(hotel)["id"]}}


def build_note_request(hotel):
    reservation = hotel.create_reservation()
    return {"path_params": {"id": reservation["id"]}, "json": {"cleaningNote": "Cot"}}


ACCESS_CASES = [
    AccessCase("GET /housekeeping", ALL_MEMBERS, build_property_query()),
    AccessCase("PUT /units/{id}/cleaning-status", ALL_MEMBERS, build_status_request),
    AccessCase("POST /cleanings/{id}/undo", ALL_MEMBERS, build_undo_request),
    AccessCase("PUT /reservations/{id}/cleaning-note", OWNER_AND_STAFF, build_note_request),
]
