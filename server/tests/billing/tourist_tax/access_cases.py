from tests.support.access import OWNER_AND_STAFF, OWNER_ONLY, AccessCase
from tests.support.registration import save_tax_rate, set_up_registration


def build_save_request(hotel):
    set_up_registration(hotel)
    return {"json": {"propertyId": hotel.id, "validFrom": "2028-01-01", "amount": "2.60"}}


def build_delete_request(hotel):
    set_up_registration(hotel)
    return {"path_params": {"id": save_tax_rate(hotel, "2028-01-01", "2.60")["id"]}}


def build_update_request(hotel):
    return build_delete_request(hotel) | {"json": {"amount": "2.70"}}


def build_category_request(hotel):
    guest = hotel.add_guest(hotel.create_reservation())
    return {"path_params": {"id": guest["id"]}, "json": {"taxCategory": 3}}


def build_correction_request(hotel):
    set_up_registration(hotel)
    stay = hotel.apply_action(hotel.create_checked_in_reservation(), "check-out")
    return {"path_params": {"id": stay["id"]}, "json": {"reason": "Wrong rate"}}


ACCESS_CASES = [
    AccessCase("PUT /tax-rates", OWNER_ONLY, build_save_request),
    AccessCase("PUT /tax-rates/{id}", OWNER_ONLY, build_update_request),
    AccessCase("DELETE /tax-rates/{id}", OWNER_ONLY, build_delete_request),
    AccessCase("PUT /guests/{id}/tax-category", OWNER_AND_STAFF, build_category_request),
    AccessCase("GET /reservations/{id}/tax-correction", OWNER_ONLY, build_correction_request),
    AccessCase("POST /reservations/{id}/tax-correction", OWNER_ONLY, build_correction_request),
]
