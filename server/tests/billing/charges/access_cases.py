from tests.support.access import OWNER_AND_STAFF, OWNER_ONLY, AccessCase, build_property_query
from tests.support.bills import BREAKFAST_FIELDS, CHARGE_FIELDS, add_charge, create_extra


def build_extra_request(hotel):
    return {"path_params": {"id": create_extra(hotel)["id"]}, "json": BREAKFAST_FIELDS}


def build_new_extra_request(hotel):
    return {"json": {"propertyId": hotel.id, **BREAKFAST_FIELDS}}


def build_new_charge_request(hotel):
    reservation_id = hotel.create_reservation()["id"]
    return {"json": {"reservationId": reservation_id, **CHARGE_FIELDS, "items": [CHARGE_FIELDS]}}


def build_charge_request(hotel):
    charge = add_charge(hotel, hotel.create_reservation())
    return {"path_params": {"id": charge["id"]}, "json": {"quantity": 2, "reason": "Wrong room"}}


def build_reservation_request(reservation, **fields):
    body = {"version": reservation["version"], **fields}
    return {"path_params": {"id": reservation["id"]}, "json": body}


def build_discount_request(hotel):
    return build_reservation_request(hotel.create_reservation(), pct="10")


def build_collection_request(hotel):
    return build_reservation_request(hotel.create_reservation(), channelCollects=True)


def build_fee_request(hotel):
    cancellation = hotel.apply_action(hotel.create_reservation(), "cancel")
    return build_reservation_request(cancellation, feeAmount="50")


def build_preview_request(hotel):
    return {"path_params": {"id": hotel.create_checked_in_reservation()["id"]}}


def build_surcharge_request(hotel):
    return {"params": hotel.build_reservation_body()}


ACCESS_CASES = [
    AccessCase("GET /extras", OWNER_AND_STAFF, build_property_query()),
    AccessCase("POST /extras", OWNER_ONLY, build_new_extra_request),
    AccessCase("PUT /extras/{id}", OWNER_ONLY, build_extra_request),
    AccessCase("DELETE /extras/{id}", OWNER_ONLY, build_extra_request),
    AccessCase("GET /availability/surcharges", OWNER_AND_STAFF, build_surcharge_request),
    AccessCase("GET /reservations/{id}/proposed-charges", OWNER_AND_STAFF, build_preview_request),
    AccessCase("POST /charges", OWNER_AND_STAFF, build_new_charge_request),
    AccessCase("POST /charges/batch", OWNER_AND_STAFF, build_new_charge_request),
    AccessCase("PUT /charges/{id}", OWNER_AND_STAFF, build_charge_request),
    AccessCase("POST /charges/{id}/void", OWNER_AND_STAFF, build_charge_request),
    AccessCase("PUT /reservations/{id}/discount", OWNER_AND_STAFF, build_discount_request),
    AccessCase("PUT /reservations/{id}/fee", OWNER_AND_STAFF, build_fee_request),
    AccessCase(
        "PUT /reservations/{id}/channel-collection", OWNER_AND_STAFF, build_collection_request
    ),
    AccessCase("GET /reservations/{id}/check-out-preview", OWNER_AND_STAFF, build_preview_request),
]
