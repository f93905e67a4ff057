import pytest

from tests.support.clients import read_body, read_error
from tests.support.feeds import (
    build_airbnb_stay,
    list_blocks,
    list_double_bookings,
    list_stay_dates,
    load_attention_counts,
)
from tests.support.notifications import list_kinds

INCOMING_STAY = build_airbnb_stay("06-22", "06-25")


@pytest.fixture
def double_booking(airbnb, hotel, direct_stay):
    airbnb.sync_events(INCOMING_STAY)
    [double_booking] = list_double_bookings(hotel)
    return double_booking


def assign_unit(client, double_booking, unit_id):
    return client.post(f"/double-bookings/{double_booking['id']}/assign", {"unitId": unit_id})


def test_overlapping_booking_is_kept_with_the_stay_that_it_overlaps(double_booking, direct_stay):
    assert (double_booking["arrival"], double_booking["channelName"]) == ("2027-06-22", "Airbnb")
    assert [item["id"] for item in double_booking["conflictingReservations"]] == [direct_stay["id"]]


def test_members_are_alerted_once(staff, airbnb, double_booking):
    airbnb.sync_repeatedly(2)

    assert list_kinds(staff).count("double_booking") == 1


def test_dashboard_asks_for_attention(hotel, double_booking):
    assert load_attention_counts(hotel) == {"double_booking": 1}


def test_other_nights_of_a_double_booking_are_off_sale(hotel, double_booking):
    response = hotel.post_reservation(arrival="2027-06-23", departure="2027-06-25")

    assert read_error(response) == (422, "restriction_violation")


def test_double_booking_is_exported_to_other_channels(booking_com, double_booking):
    assert ("06-22", "06-25", "Not available") in booking_com.download_export()


def test_staff_can_assign_a_free_unit(staff, airbnb, hotel, double_booking):
    reservation = read_body(assign_unit(staff, double_booking, hotel.unit_b_id))
    airbnb.sync_until_settled(INCOMING_STAY)

    assert hotel.reload_reservation(reservation)["unitName"] == "Unit B"
    assert list_double_bookings(hotel) == list_blocks(hotel) == []


def test_taken_unit_is_refused(owner, hotel, double_booking):
    assert read_error(assign_unit(owner, double_booking, hotel.unit_a_id)) == (422, "overlap")


def test_double_booking_ends_when_the_channel_cancels_it(airbnb, hotel, double_booking):
    airbnb.sync_until_settled()

    assert list_double_bookings(hotel) == list_blocks(hotel) == []


def test_dismissed_double_booking_does_not_return(owner, airbnb, hotel, double_booking):
    owner.post(f"/double-bookings/{double_booking['id']}/dismiss")

    airbnb.sync_until_settled(INCOMING_STAY)

    assert list_double_bookings(hotel) == []


def test_stay_whose_new_dates_do_not_fit_is_moved_instead_of_copied(airbnb, hotel, direct_stay):
    airbnb.sync_events(build_airbnb_stay("06-17", "06-20"))
    airbnb.sync_events(build_airbnb_stay("06-17", "06-22"))
    [double_booking] = list_double_bookings(hotel)

    reservation = read_body(assign_unit(hotel.owner, double_booking, hotel.unit_b_id))

    assert reservation["id"] == double_booking["reservationId"]
    assert list_stay_dates(hotel) == [("06-17", "06-22"), ("06-20", "06-23")]


def test_booking_of_an_inactive_unit_is_kept(airbnb, hotel, owner):
    read_body(owner.post(f"/units/{hotel.unit_a_id}/deactivate", {}))

    airbnb.sync_events(INCOMING_STAY)

    assert [item["conflictingReservations"] for item in list_double_bookings(hotel)] == [[]]


def test_channel_with_a_double_booking_cannot_be_deleted(hotel, owner, double_booking):
    response = owner.delete(f"/channels/{hotel.find_channel_id('Airbnb')}")

    assert read_error(response) == (422, "channel_in_use")
