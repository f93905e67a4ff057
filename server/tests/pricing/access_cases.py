from tests.support.access import OWNER_ONLY, AccessCase, build_property_query
from tests.support.rates import build_discount_body, build_season_body, create_season

ACCESS_CASES = [
    AccessCase("GET /stay-discounts", OWNER_ONLY, build_property_query()),
    AccessCase(
        "PUT /stay-discounts",
        OWNER_ONLY,
        lambda hotel: {"json": build_discount_body(hotel, (7, "10"))},
    ),
    AccessCase("GET /seasons", OWNER_ONLY, build_property_query()),
    AccessCase("POST /seasons", OWNER_ONLY, lambda hotel: {"json": build_season_body(hotel)}),
    AccessCase(
        "DELETE /seasons/{id}",
        OWNER_ONLY,
        lambda hotel: {"path_params": {"id": create_season(hotel)["id"]}},
    ),
    AccessCase("GET /gaps", OWNER_ONLY, build_property_query()),
]
