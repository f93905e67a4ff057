from pathlib import PurePosixPath

from tests.support.access import (
    OWNER_AND_STAFF,
    OWNER_ONLY,
    PUBLIC,
    AccessCase,
    build_property_query,
)
from tests.support.feeds import (
    build_airbnb_closure,
    build_airbnb_stay,
    build_booking_com_event,
    build_feed_body,
    connect_feed,
    create_direct_stay,
    list_blocks,
    list_double_bookings,
    load_only_reservation,
)


def build_request(record_id, **body):
    return {"path_params": {"id": record_id}, "json": body}


def build_feed_request(hotel):
    return build_request(connect_feed(hotel, importUrl=None).id)


def build_export_request(hotel):
    return {"path_params": {"token": PurePosixPath(connect_feed(hotel).export_url).stem}}


def build_empty_answer_request(hotel):
    feed = connect_feed(hotel)
    feed.sync_events(build_airbnb_stay())
    feed.sync_empty_for_an_hour()
    return build_request(feed.id, staysCancelled=True)


def build_double_booking_request(hotel):
    create_direct_stay(hotel)
    connect_feed(hotel).sync_events(build_airbnb_stay())
    return build_request(list_double_bookings(hotel)[0]["id"], unitId=hotel.unit_b_id)


def build_echo_request(hotel):
    create_direct_stay(hotel)
    feed = connect_feed(hotel, "Booking.com")
    feed.download_export()
    return build_request(feed.sync_events(build_booking_com_event())["echoes"][0]["id"])


def build_block_request(hotel):
    connect_feed(hotel).sync_events(build_airbnb_closure("06-20", "06-23"))
    return build_request(list_blocks(hotel)[0]["id"])


def build_extended_stay_request(hotel):
    feed = connect_feed(hotel, "Booking.com")
    feed.sync_events(build_booking_com_event("06-20", "06-23"))
    feed.sync_events(build_booking_com_event("06-20", "06-25"))
    reservation = load_only_reservation(hotel)
    return build_request(reservation["id"], version=reservation["version"], sameGuest=True)


ACCESS_CASES = [
    AccessCase("GET /calendar-feeds", OWNER_ONLY, build_property_query()),
    AccessCase("POST /calendar-feeds", OWNER_ONLY, lambda hotel: {"json": build_feed_body(hotel)}),
    AccessCase("POST /calendar-feeds/refresh", OWNER_AND_STAFF, build_property_query()),
    AccessCase("GET /calendar-feeds/{id}", OWNER_ONLY, build_feed_request),
    AccessCase("PUT /calendar-feeds/{id}", OWNER_ONLY, build_feed_request),
    AccessCase("DELETE /calendar-feeds/{id}", OWNER_ONLY, build_feed_request),
    AccessCase("POST /calendar-feeds/{id}/sync", OWNER_ONLY, build_feed_request),
    AccessCase("POST /calendar-feeds/{id}/replace-export-url", OWNER_ONLY, build_feed_request),
    AccessCase(
        "POST /calendar-feeds/{id}/empty-calendar-answer", OWNER_ONLY, build_empty_answer_request
    ),
    AccessCase("GET /ical/{token}.ics", PUBLIC, build_export_request),
    AccessCase("HEAD /ical/{token}.ics", PUBLIC, build_export_request),
    AccessCase("GET /double-bookings", OWNER_AND_STAFF, build_property_query()),
    AccessCase(
        "GET /double-bookings/{id}/alternatives", OWNER_AND_STAFF, build_double_booking_request
    ),
    AccessCase("POST /double-bookings/{id}/assign", OWNER_AND_STAFF, build_double_booking_request),
    AccessCase("POST /double-bookings/{id}/dismiss", OWNER_AND_STAFF, build_double_booking_request),
    AccessCase("POST /feed-echoes/{id}/convert-to-booking", OWNER_ONLY, build_echo_request),
    AccessCase("POST /blocks/{id}/convert-to-reservation", OWNER_ONLY, build_block_request),
    AccessCase("POST /reservations/{id}/convert-to-block", OWNER_ONLY, build_extended_stay_request),
    AccessCase(
        "POST /reservations/{id}/extension-answer", OWNER_AND_STAFF, build_extended_stay_request
    ),
]
