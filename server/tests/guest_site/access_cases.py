from tests.support.access import PUBLIC, AccessCase
from tests.support.guest_pages import store_logo


def build_logo_request(hotel):
    return {"path_params": {"id": hotel.id, "digest": store_logo(hotel)}}


ACCESS_CASES = [
    AccessCase(
        "GET /site/assets/{name}", PUBLIC, lambda hotel: {"path_params": {"name": "site.css"}}
    ),
    AccessCase("GET /site/logos/{id}/{digest}.png", PUBLIC, build_logo_request),
]
