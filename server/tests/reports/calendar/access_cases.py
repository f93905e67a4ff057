from tests.support.access import OWNER_AND_STAFF, AccessCase, build_property_query
from tests.support.calendar import build_move_query

ACCESS_CASES = [
    AccessCase(
        "GET /calendar",
        OWNER_AND_STAFF,
        build_property_query(**{"from": "2027-06-10", "to": "2027-06-23"}),
    ),
    AccessCase(
        "GET /calendar/move-proposal",
        OWNER_AND_STAFF,
        lambda hotel: {"params": build_move_query(hotel.create_reservation())},
    ),
]
