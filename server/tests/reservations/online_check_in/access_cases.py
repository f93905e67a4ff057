from tests.support.access import OWNER_AND_STAFF, OWNER_ONLY, AccessCase, build_property_query
from tests.support.hotel import GUEST_FIELDS
from tests.support.stay_page import build_acceptance_body, create_link, submit_guest


def build_reservation_request(hotel):
    reservation = hotel.create_reservation()
    create_link(hotel, reservation)
    return {"path_params": {"id": reservation["id"]}}


def build_list_request(hotel):
    reservation = hotel.create_reservation()
    submit_guest(hotel, reservation)
    return {"path_params": {"id": reservation["id"]}}


def build_acceptance_request(hotel):
    reservation = hotel.create_reservation()
    body = build_acceptance_body([submit_guest(hotel, reservation)], checkIn=True)
    return {"path_params": {"id": reservation["id"]}, "json": body}


def build_submission_request(hotel):
    return {"path_params": {"id": submit_guest(hotel, hotel.create_reservation())["id"]}}


ACCESS_CASES = [
    AccessCase("GET /reservations/{id}/guest-link", OWNER_AND_STAFF, build_reservation_request),
    AccessCase("POST /reservations/{id}/guest-link", OWNER_AND_STAFF, build_reservation_request),
    AccessCase("DELETE /reservations/{id}/guest-link", OWNER_AND_STAFF, build_reservation_request),
    AccessCase("GET /reservations/{id}/guest-submissions", OWNER_AND_STAFF, build_list_request),
    AccessCase(
        "POST /reservations/{id}/guest-submissions/accept",
        OWNER_AND_STAFF,
        build_acceptance_request,
    ),
    AccessCase(
        "PUT /guest-submissions/{id}",
        OWNER_AND_STAFF,
        lambda hotel: build_submission_request(hotel) | {"json": GUEST_FIELDS | {"version": 1}},
    ),
    AccessCase("DELETE /guest-submissions/{id}", OWNER_AND_STAFF, build_submission_request),
    AccessCase("GET /host-profile", OWNER_AND_STAFF, build_property_query()),
    AccessCase(
        "PUT /host-profile",
        OWNER_ONLY,
        lambda hotel: {"json": {"propertyId": hotel.id, "brandColor": "#7c2d12"}},
    ),
]
