from keyrack.guest_site.booking.drafts import issue_form_token
from tests.support.access import (
    OWNER_AND_STAFF,
    OWNER_ONLY,
    PUBLIC,
    AccessCase,
    build_property_query,
)
from tests.support.bills import create_extra
from tests.support.booking_page import (
    BOOKER_FIELDS,
    STAY_QUERY,
    add_photo,
    build_photo_request,
    build_selection_query,
    create_draft,
    get_context,
    place_order,
    publish_page,
)
from tests.support.guest_pages import parse_page


def build_settings_request(hotel):
    return {"json": {"propertyId": hotel.id, "isEnabled": True, "headline": {"en": "By the lake"}}}


def build_listing_request(hotel):
    return {"path_params": {"id": hotel.unit_a_id}, "json": {"title": {"en": "Double room"}}}


def build_stored_photo_request(hotel):
    return {"path_params": {"id": add_photo(hotel)["id"], "size": "small"}}


def build_answer_request(hotel):
    publish_page(hotel)
    [reservation] = place_order(hotel)
    return {"path_params": {"id": reservation["id"]}, "json": {"version": reservation["version"]}}


def build_search_request(hotel):
    publish_page(hotel)
    return {"path_params": {"address": "vila-jezero", "id": hotel.unit_a_id}, "params": STAY_QUERY}


def build_selection_request(hotel):
    create_extra(hotel)
    return build_search_request(hotel) | {"params": build_selection_query(hotel)}


def build_details_request(hotel):
    data = BOOKER_FIELDS | {"token": issue_form_token(get_context(hotel))}
    return build_selection_request(hotel) | {"data": data}


def build_link_request(hotel):
    publish_page(hotel)
    token = create_draft(hotel).rpartition("/")[2]
    return {"path_params": {"address": "vila-jezero", "token": token}}


def build_order_request(hotel):
    request = build_link_request(hotel)
    path = "/book/{address}/orders/{token}".format(**request["path_params"])
    [form] = parse_page(hotel.owner.http_client.get(path)).forms
    return request | {"data": dict(form.form_values())}


ACCESS_CASES = [
    AccessCase("GET /booking-page", OWNER_ONLY, build_property_query()),
    AccessCase("PUT /booking-page", OWNER_ONLY, build_settings_request),
    AccessCase("PUT /booking-page/listings/{id}", OWNER_ONLY, build_listing_request),
    AccessCase("POST /booking-page/photos", OWNER_ONLY, build_photo_request),
    AccessCase("POST /booking-page/photos/{id}/cover", OWNER_ONLY, build_stored_photo_request),
    AccessCase("DELETE /booking-page/photos/{id}", OWNER_ONLY, build_stored_photo_request),
    AccessCase("POST /reservations/{id}/accept", OWNER_AND_STAFF, build_answer_request),
    AccessCase("POST /reservations/{id}/decline", OWNER_AND_STAFF, build_answer_request),
    AccessCase("GET /photos/{id}/{size}.jpg", PUBLIC, build_stored_photo_request),
    AccessCase("GET /book/{address}", PUBLIC, build_search_request),
    AccessCase("GET /book/{address}/units/{id}", PUBLIC, build_search_request),
    AccessCase("GET /book/{address}/photos", PUBLIC, build_search_request),
    AccessCase("GET /book/{address}/terms", PUBLIC, build_search_request),
    AccessCase("GET /book/{address}/preview.png", PUBLIC, build_search_request),
    AccessCase("GET /book/{address}/extras", PUBLIC, build_selection_request),
    AccessCase("GET /book/{address}/details", PUBLIC, build_selection_request),
    AccessCase("POST /book/{address}/details", PUBLIC, build_details_request),
    AccessCase("GET /book/{address}/sent", PUBLIC, build_selection_request),
    AccessCase("GET /book/{address}/orders/{token}", PUBLIC, build_link_request),
    AccessCase("POST /book/{address}/orders/{token}", PUBLIC, build_order_request),
]
