from tests.reservations.contacts.support import MAY_DATES, create_past_stay
from tests.support.access import OWNER_AND_STAFF, AccessCase, build_property_query


def build_contact_request(hotel):
    return {"path_params": {"id": hotel.create_reservation()["contactId"]}}


def build_update_request(hotel):
    body = {
        "name": "Lena Hofmann",
        "country": "DE",
        "phone": "+49 555 010 2030",
        "email": "lena@example.com",
        "language": "de",
        "note": "Feather-free pillows.",
    }
    return build_contact_request(hotel) | {"json": body}


def build_duplicate_request(hotel):
    duplicate_id = hotel.create_reservation(**MAY_DATES)["contactId"]
    return build_contact_request(hotel) | {"json": {"duplicateId": duplicate_id}}


def build_reservation_request(hotel):
    return {"path_params": {"id": hotel.create_reservation()["id"]}}


def build_returning_guests_request(hotel):
    past_stay = create_past_stay(hotel)
    reservation = hotel.create_reservation(contactId=past_stay["contactId"])
    body = {"guestIds": [past_stay["guests"][0]["id"]]}
    return {"path_params": {"id": reservation["id"]}, "json": body}


ACCESS_CASES = [
    AccessCase("GET /contacts", OWNER_AND_STAFF, build_property_query(q="Lena")),
    AccessCase("GET /contacts/{id}", OWNER_AND_STAFF, build_contact_request),
    AccessCase("PUT /contacts/{id}", OWNER_AND_STAFF, build_update_request),
    AccessCase("GET /contacts/{id}/stays", OWNER_AND_STAFF, build_contact_request),
    AccessCase("GET /contacts/{id}/duplicates", OWNER_AND_STAFF, build_contact_request),
    AccessCase("POST /contacts/{id}/merge", OWNER_AND_STAFF, build_duplicate_request),
    AccessCase("POST /contacts/{id}/dismiss-duplicate", OWNER_AND_STAFF, build_duplicate_request),
    AccessCase(
        "GET /reservations/{id}/returning-guests", OWNER_AND_STAFF, build_reservation_request
    ),
    AccessCase(
        "POST /reservations/{id}/returning-guests", OWNER_AND_STAFF, build_returning_guests_request
    ),
]
