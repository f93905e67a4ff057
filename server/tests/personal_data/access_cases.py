from tests.reservations.contacts.support import create_past_stay
from tests.support.access import OWNER_ONLY, AccessCase


def build_contact_request(hotel):
    return {"path_params": {"id": create_past_stay(hotel)["contactId"]}}


ACCESS_CASES = [
    AccessCase("GET /contacts/{id}/export", OWNER_ONLY, build_contact_request),
    AccessCase("GET /contacts/{id}/erasure", OWNER_ONLY, build_contact_request),
    AccessCase("POST /contacts/{id}/erasure", OWNER_ONLY, build_contact_request),
]
