from tests.support.access import OWNER_AND_STAFF, AccessCase, build_property_query
from tests.support.calendar import build_move_query, build_swap_body, build_swap_query


def build_swap_proposal_request(hotel):
    hotel.create_reservation(unitId=hotel.unit_b_id)
    return {"params": build_swap_query(hotel.create_reservation(), hotel.unit_b_id)}


def build_swap_request(hotel):
    other_reservation = hotel.create_reservation(unitId=hotel.unit_b_id)
    return {"json": build_swap_body(hotel.create_reservation(), other_reservation)}


ACCESS_CASES = [
    AccessCase(
        "GET /calendar",
        OWNER_AND_STAFF,
        build_property_query(**{"from": "2027-06-10", "to": "2027-06-23"}),
    ),
    AccessCase("GET /calendar/months", OWNER_AND_STAFF, build_property_query(date="2027-06-10")),
    AccessCase(
        "GET /calendar/move-proposal",
        OWNER_AND_STAFF,
        lambda hotel: {"params": build_move_query(hotel.create_reservation())},
    ),
    AccessCase("GET /calendar/swap-proposal", OWNER_AND_STAFF, build_swap_proposal_request),
    AccessCase("POST /calendar/swap", OWNER_AND_STAFF, build_swap_request),
]
