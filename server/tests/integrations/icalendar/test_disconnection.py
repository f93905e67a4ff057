import pytest

from tests.support.clients import read_error
from tests.support.feeds import (
    PAST_EVENT,
    build_airbnb_closure,
    build_airbnb_stay,
    build_booking_com_event,
    build_event,
    create_direct_stay,
    dismiss_double_booking,
    list_blocks,
    list_double_bookings,
    list_reservations,
    list_stay_dates,
    load_only_reservation,
)

STAY = build_airbnb_stay("06-20", "06-23")


def remove_with_stays(feed):
    feed.hotel.owner.delete(f"{feed.path}?removeStays=true").raise_for_status()


@pytest.fixture
def double_booking(airbnb, hotel):
    create_direct_stay(hotel)
    airbnb.sync_events(STAY)


def test_disconnecting_keeps_the_reservations_and_removes_the_blocks(airbnb, hotel, owner):
    airbnb.sync_events(STAY, build_airbnb_closure("07-01", "07-03"))

    owner.delete(airbnb.path)

    assert (list_stay_dates(hotel), list_blocks(hotel)) == ([("06-20", "06-23")], [])


def test_feed_with_a_double_booking_is_not_disconnected(airbnb, owner, double_booking):
    assert read_error(owner.delete(airbnb.path)) == (422, "unresolved_double_booking")


def test_feed_with_a_settled_double_booking_is_disconnected(airbnb, hotel, owner, double_booking):
    dismiss_double_booking(hotel)

    owner.delete(airbnb.path).raise_for_status()

    assert hotel.load_resource("/calendar-feeds")["items"] == []


def test_detail_counts_what_a_wrong_calendar_has_added(airbnb, double_booking):
    detail = airbnb.sync_events(STAY, build_airbnb_stay("07-01", "07-03", number="HMAAAA0002"))

    assert (detail["untouchedStayCount"], detail["doubleBookingCount"]) == (1, 1)


def test_removal_deletes_the_stays_and_their_contacts(airbnb, hotel):
    airbnb.sync_events(build_event("06-20", "06-23", "Reserved - Ana", "1"))

    remove_with_stays(airbnb)

    assert list_reservations(hotel) == hotel.load_resource("/contacts")["items"] == []


def test_removal_deletes_a_stay_that_only_the_channel_has_changed(airbnb, hotel):
    airbnb.sync_events(STAY)
    airbnb.sync_events(build_airbnb_stay("06-20", "06-25"))

    remove_with_stays(airbnb)

    assert list_reservations(hotel) == []


def test_removal_discards_the_double_bookings(airbnb, hotel, double_booking):
    remove_with_stays(airbnb)

    assert list_double_bookings(hotel) == list_blocks(hotel) == []


def test_removal_keeps_an_edited_stay(airbnb, hotel):
    airbnb.sync_events(STAY)
    hotel.update_reservation(load_only_reservation(hotel), note="Arrives late")

    remove_with_stays(airbnb)

    assert list_stay_dates(hotel) == [("06-20", "06-23")]


def test_removal_keeps_a_stay_with_a_payment(airbnb, hotel):
    airbnb.sync_events(STAY)
    hotel.add_payment(load_only_reservation(hotel))

    remove_with_stays(airbnb)

    assert list_stay_dates(hotel) == [("06-20", "06-23")]


def test_removal_keeps_a_stay_with_an_invoice_number(airbnb, hotel, owner):
    airbnb.sync_events(STAY)
    path = f"/reservations/{load_only_reservation(hotel)['id']}/bill-details"
    owner.put(path, {"invoiceNumber": "2027-14"}).raise_for_status()

    remove_with_stays(airbnb)

    assert list_stay_dates(hotel) == [("06-20", "06-23")]


def test_removal_keeps_a_stay_that_was_entered_before_the_feed(airbnb, hotel):
    create_direct_stay(hotel, channelId=hotel.find_channel_id("Airbnb"))
    airbnb.sync_events(STAY)

    remove_with_stays(airbnb)

    assert list_stay_dates(hotel) == [("06-20", "06-23")]


def test_removal_places_the_booking_that_a_copy_was_overlapping(airbnb, booking_com, hotel):
    airbnb.sync_events(STAY)
    booking_com.sync_events(build_booking_com_event("06-22", "06-25"))

    remove_with_stays(airbnb)

    assert list_stay_dates(hotel) == [("06-22", "06-25")]


def test_removal_deletes_a_stay_that_a_poll_has_cancelled(airbnb, hotel):
    airbnb.sync_events(STAY)
    airbnb.sync_until_settled(PAST_EVENT)

    remove_with_stays(airbnb)

    assert list_reservations(hotel) == []
