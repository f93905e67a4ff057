from tests.support.access import OWNER_AND_STAFF, OWNER_ONLY, AccessCase
from tests.support.blocks import build_block_body, create_block


def build_delete_request(hotel):
    return {"path_params": {"id": create_block(hotel)["id"]}}


def build_update_request(hotel):
    return build_delete_request(hotel) | {"json": build_block_body(hotel)}


ACCESS_CASES = [
    AccessCase(
        "GET /blocks/affected-reservations",
        OWNER_AND_STAFF,
        lambda hotel: {"params": build_block_body(hotel)},
    ),
    AccessCase("POST /blocks", OWNER_ONLY, lambda hotel: {"json": build_block_body(hotel)}),
    AccessCase("PUT /blocks/{id}", OWNER_ONLY, build_update_request),
    AccessCase("DELETE /blocks/{id}", OWNER_ONLY, build_delete_request),
]
