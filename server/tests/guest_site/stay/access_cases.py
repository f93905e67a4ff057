from tests.support.access import PUBLIC, AccessCase
from tests.support.stay_page import GUEST_FORM, create_link, submit_guest


def build_request(hotel, **options):
    reservation = hotel.create_reservation()
    token = create_link(hotel, reservation).removeprefix("/stay/")
    return {
        "path_params": {"token": token, "id": submit_guest(hotel, reservation)["id"]},
        **options,
    }


ACCESS_CASES = [
    AccessCase("GET /stay/{token}", PUBLIC, build_request),
    AccessCase("GET /stay/{token}/bill.pdf", PUBLIC, build_request),
    AccessCase("GET /stay/{token}/guests/{id}", PUBLIC, build_request),
    AccessCase(
        "POST /stay/{token}/guests/{id}",
        PUBLIC,
        lambda hotel: build_request(hotel, data=GUEST_FORM),
    ),
    AccessCase("POST /stay/{token}/guests/{id}/removal", PUBLIC, build_request),
    AccessCase("GET /stay/{token}/arrival", PUBLIC, build_request),
    AccessCase(
        "POST /stay/{token}/arrival",
        PUBLIC,
        lambda hotel: build_request(hotel, data={"arrival_time": "18:30"}),
    ),
]
