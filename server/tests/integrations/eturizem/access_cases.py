from tests.support.access import OWNER_AND_STAFF, OWNER_ONLY, AccessCase, build_property_query
from tests.support.registration import (
    FACILITY_ID,
    REPORT_FIELDS,
    build_account_request,
    register_guest,
    set_up_registration,
)


def build_guest_request(hotel):
    set_up_registration(hotel)
    guest = register_guest(hotel, hotel.add_guest(hotel.create_reservation(), sex="X"))
    return {"path_params": {"id": guest["id"]}}


def build_reservation_request(hotel):
    return {"path_params": {"id": hotel.create_reservation()["id"]}}


def build_request_after_set_up(location, **values):
    def build_request(hotel):
        set_up_registration(hotel)
        return {
            "path_params": {"id": hotel.unit_a_id},
            location: {"propertyId": hotel.id, **values},
        }

    return build_request


def build_erasure_request(hotel):
    hotel.add_guest(hotel.create_reservation(arrival="2025-06-10", departure="2025-06-12"))
    return {"json": {"propertyId": hotel.id, "lastYear": 2025}}


ACCESS_CASES = [
    AccessCase("POST /guests/{id}/register", OWNER_AND_STAFF, build_guest_request),
    AccessCase("POST /guests/{id}/mark-registered", OWNER_AND_STAFF, build_guest_request),
    AccessCase(
        "GET /reservations/{id}/registration-cancellations",
        OWNER_AND_STAFF,
        build_reservation_request,
    ),
    AccessCase(
        "PUT /registration/serial-number",
        OWNER_ONLY,
        build_request_after_set_up("json", facilityId=FACILITY_ID, nextSerialNumber=5),
    ),
    AccessCase("GET /registration/settings", OWNER_ONLY, build_property_query()),
    AccessCase("PUT /registration/settings", OWNER_ONLY, build_request_after_set_up("json")),
    AccessCase("PUT /registration/account", OWNER_ONLY, build_account_request),
    AccessCase(
        "PUT /units/{id}/facility", OWNER_ONLY, build_request_after_set_up("json", facilityId=5)
    ),
    AccessCase(
        "GET /registration/monthly-report",
        OWNER_ONLY,
        build_request_after_set_up("params", month="2027-05-01"),
    ),
    AccessCase(
        "PUT /registration/monthly-report",
        OWNER_ONLY,
        build_request_after_set_up("json", **REPORT_FIELDS),
    ),
    AccessCase(
        "GET /registration/guest-book",
        OWNER_ONLY,
        build_property_query(**{"from": "2027-06-01", "to": "2027-06-30"}),
    ),
    AccessCase("GET /registration/retention", OWNER_ONLY, build_property_query()),
    AccessCase("POST /registration/erasures", OWNER_ONLY, build_erasure_request),
]
