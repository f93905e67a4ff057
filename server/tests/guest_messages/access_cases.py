from tests.support.access import OWNER_AND_STAFF, OWNER_ONLY, AccessCase, build_property_query
from tests.support.guest_messages import (
    MAIL_FIELDS,
    OPENED_MESSAGE_FIELDS,
    REPLY_ADDRESS,
    TEMPLATE_FIELDS,
    build_reply_address_body,
)


def build_reservation_request(body=None):
    return lambda hotel: {"path_params": {"id": hotel.create_reservation()["id"]}, "json": body}


def build_property_body(**fields):
    return lambda hotel: {"json": {"propertyId": hotel.id, **fields}}


def build_mail_request(hotel):
    hotel.owner.put("/message-settings/reply-address", build_reply_address_body(hotel))
    return build_reservation_request(MAIL_FIELDS)(hotel)


ACCESS_CASES = [
    AccessCase("GET /reservations/{id}/messages", OWNER_AND_STAFF, build_reservation_request()),
    AccessCase(
        "POST /reservations/{id}/message-drafts", OWNER_AND_STAFF, build_reservation_request({})
    ),
    AccessCase("POST /reservations/{id}/mail", OWNER_AND_STAFF, build_mail_request),
    AccessCase(
        "POST /reservations/{id}/opened-messages",
        OWNER_AND_STAFF,
        build_reservation_request(OPENED_MESSAGE_FIELDS),
    ),
    AccessCase("GET /message-settings", OWNER_ONLY, build_property_query()),
    AccessCase(
        "POST /message-settings/reply-address/code",
        OWNER_ONLY,
        build_property_body(address=REPLY_ADDRESS),
    ),
    AccessCase(
        "PUT /message-settings/reply-address",
        OWNER_ONLY,
        lambda hotel: {"json": build_reply_address_body(hotel)},
    ),
    AccessCase(
        "PUT /message-settings/automatic-mail",
        OWNER_ONLY,
        build_property_body(kind="arrival", dayCount=2),
    ),
    AccessCase("GET /message-templates", OWNER_ONLY, build_property_query()),
    AccessCase("PUT /message-templates", OWNER_ONLY, build_property_body(**TEMPLATE_FIELDS)),
    AccessCase(
        "DELETE /message-templates", OWNER_ONLY, build_property_query(kind="offer", language="de")
    ),
    AccessCase(
        "POST /message-templates/preview", OWNER_ONLY, build_property_body(**TEMPLATE_FIELDS)
    ),
]
