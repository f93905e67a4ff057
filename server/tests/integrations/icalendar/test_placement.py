"""A double booking takes its unit as soon as that is free, without a poll."""

import pytest

from tests.inventory.units.support import deactivate_unit, reactivate_unit
from tests.support.clients import read_body
from tests.support.feeds import (
    PAST_EVENT,
    build_airbnb_stay,
    build_booking_com_event,
    dismiss_double_booking,
    list_blocks,
    list_double_bookings,
    list_reservations,
    list_stay_dates,
    load_attention_counts,
)

INCOMING_STAY = build_airbnb_stay("06-22", "06-25")


@pytest.fixture
def double_booking(airbnb, direct_stay):
    airbnb.sync_events(INCOMING_STAY)


@pytest.fixture
def settled_date_change(airbnb, hotel, direct_stay):
    """Return the stay of 14-17 June, which Airbnb has moved to 22-25 June."""
    airbnb.sync_events(build_airbnb_stay("06-14", "06-17"))
    airbnb.sync_events(INCOMING_STAY)
    dismiss_double_booking(hotel)
    return hotel.reload_reservation(list_reservations(hotel)[0])


def test_moving_the_other_stay_places_the_booking(hotel, direct_stay, double_booking):
    hotel.update_reservation(direct_stay, unitId=hotel.unit_b_id)

    assert list_stay_dates(hotel) == [("06-20", "06-23"), ("06-22", "06-25")]
    assert list_double_bookings(hotel) == list_blocks(hotel) == []


def test_shortening_the_other_stay_places_the_booking(hotel, direct_stay, double_booking):
    hotel.update_reservation(direct_stay, departure="2027-06-22")

    assert list_stay_dates(hotel) == [("06-20", "06-22"), ("06-22", "06-25")]


def test_cancelling_the_other_stay_places_the_booking(hotel, direct_stay, double_booking):
    hotel.apply_action(direct_stay, "cancel")

    assert list_stay_dates(hotel) == [("06-22", "06-25")]


def test_booking_that_still_overlaps_remains_a_double_booking(hotel, direct_stay, double_booking):
    hotel.update_reservation(direct_stay, arrival="2027-06-21")

    assert len(list_double_bookings(hotel)) == 1


def test_placement_is_not_attributed_to_the_user(hotel, owner, direct_stay, double_booking):
    hotel.apply_action(direct_stay, "cancel")

    reservation_id = list_reservations(hotel)[1]["id"]
    [entry] = read_body(owner.get(f"/reservations/{reservation_id}/history"))["items"]
    assert (entry["userName"], entry["details"]) == (None, {"kind": "sync"})


def test_next_poll_does_not_add_the_booking_again(airbnb, hotel, direct_stay, double_booking):
    hotel.apply_action(direct_stay, "cancel")

    airbnb.sync_now()

    assert (list_stay_dates(hotel), list_double_bookings(hotel)) == ([("06-22", "06-25")], [])


def test_booking_that_has_left_its_feed_is_not_placed(airbnb, hotel, direct_stay, double_booking):
    airbnb.sync_events(PAST_EVENT)

    hotel.apply_action(direct_stay, "cancel")

    assert list_stay_dates(hotel) == []


def test_cancellation_on_another_channel_places_the_booking(airbnb, booking_com, hotel):
    booking_com.sync_events(build_booking_com_event("06-20", "06-23"))
    airbnb.sync_events(INCOMING_STAY)

    booking_com.sync_until_settled()

    assert list_stay_dates(hotel) == [("06-22", "06-25")]


def test_placement_that_frees_nights_places_the_next_booking(
    booking_com, hotel, direct_stay, settled_date_change
):
    booking_com.sync_events(build_booking_com_event("06-15", "06-16"))

    hotel.apply_action(direct_stay, "cancel")

    assert list_stay_dates(hotel) == [("06-15", "06-16"), ("06-22", "06-25")]


def test_reactivating_the_unit_places_the_booking(airbnb, hotel):
    deactivate_unit(hotel, hotel.unit_a_id)
    airbnb.sync_events(INCOMING_STAY)

    reactivate_unit(hotel, hotel.unit_a_id)

    assert list_stay_dates(hotel) == [("06-22", "06-25")]


def test_postponing_the_deactivation_places_the_booking(airbnb, hotel, owner):
    deactivate_unit(hotel, hotel.unit_a_id)
    airbnb.sync_events(INCOMING_STAY)

    read_body(owner.post(f"/units/{hotel.unit_a_id}/deactivate", {"fromDate": "2027-06-25"}))

    assert list_stay_dates(hotel) == [("06-22", "06-25")]


def test_settled_booking_is_placed_too(hotel, direct_stay, double_booking):
    dismiss_double_booking(hotel)

    hotel.apply_action(direct_stay, "cancel")

    assert list_stay_dates(hotel) == [("06-22", "06-25")]


def test_settled_booking_is_not_placed_after_its_arrival_day(airbnb, hotel, clock, double_booking):
    dismiss_double_booking(hotel)
    clock.set_time("2027-06-23T10:00:00Z")

    airbnb.sync_now()

    assert list_stay_dates(hotel) == [("06-20", "06-23")]


def test_settled_date_change_is_applied_once_it_fits(hotel, direct_stay, settled_date_change):
    hotel.apply_action(direct_stay, "cancel")

    assert hotel.reload_reservation(settled_date_change)["arrival"] == "2027-06-22"


def test_settled_date_change_is_shown_on_its_stay(settled_date_change):
    link = settled_date_change["feedLink"]

    assert (link["pendingArrival"], link["pendingDeparture"]) == ("2027-06-22", "2027-06-25")


def test_dashboard_asks_about_a_stay_on_its_old_dates(hotel, settled_date_change):
    assert load_attention_counts(hotel) == {"rescheduled_stay": 1}


def test_editing_the_stay_to_its_free_new_nights_ends_the_question(hotel, settled_date_change):
    hotel.update_reservation(
        settled_date_change,
        arrival="2027-06-23",
        departure="2027-06-25",
        overrideRestrictions=True,
    )

    assert load_attention_counts(hotel) == {}


def test_moving_the_stay_to_a_free_unit_applies_its_new_dates(hotel, settled_date_change):
    stay = hotel.update_reservation(settled_date_change, unitId=hotel.unit_b_id)

    assert (stay["unitName"], stay["arrival"]) == ("Unit B", "2027-06-22")
