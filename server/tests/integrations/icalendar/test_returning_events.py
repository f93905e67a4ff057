"""Booking.com lists a returning booking and another guest's on the same dates alike."""

import pytest

from tests.support.bills import CLEANING_FIELDS, add_charge, create_extra
from tests.support.feeds import (
    PAST_EVENT,
    build_booking_com_event,
    list_reservations,
    load_only_reservation,
)

EVENT = build_booking_com_event()


def load_confirmed_stay(hotel):
    [stay] = [item for item in list_reservations(hotel) if item["status"] == "confirmed"]
    return hotel.reload_reservation(stay)


def remove_and_relist(feed):
    feed.sync_until_settled(PAST_EVENT)
    feed.sync_events(EVENT)
    return load_confirmed_stay(feed.hotel)


@pytest.fixture
def restored_stay(booking_com, hotel):
    booking_com.sync_events(EVENT)
    stay = hotel.update_reservation(load_only_reservation(hotel), mainGuestName="Ana Novak")
    hotel.add_payment(stay, amount="50")
    return remove_and_relist(booking_com)


def test_restored_stay_asks_whether_it_is_the_same_guest(restored_stay):
    assert restored_stay["mainGuestName"] == "Ana Novak"
    assert restored_stay["feedLink"]["isReturnUnconfirmed"] is True


def test_stay_without_details_asks_nothing(booking_com, hotel):
    create_extra(hotel, **CLEANING_FIELDS)
    booking_com.sync_events(EVENT)

    assert remove_and_relist(booking_com)["feedLink"]["isReturnUnconfirmed"] is False


def test_unnamed_stay_with_a_charge_asks_whether_it_is_the_same_guest(booking_com, hotel):
    booking_com.sync_events(EVENT)
    add_charge(hotel, load_only_reservation(hotel))

    assert remove_and_relist(booking_com)["feedLink"]["isReturnUnconfirmed"] is True


def test_same_guest_ends_the_question(hotel, restored_stay):
    answered = hotel.apply_action(restored_stay, "extension-answer", sameGuest=True)

    assert (answered["status"], answered["feedLink"]["isReturnUnconfirmed"]) == ("confirmed", False)


def test_other_guest_gets_a_stay_without_the_earlier_details(booking_com, hotel, restored_stay):
    hotel.apply_action(restored_stay, "extension-answer", sameGuest=False)
    booking_com.sync_until_settled(EVENT)

    stay = load_confirmed_stay(hotel)
    assert (stay["isUnnamed"], stay["paidAmount"]) == (True, "0.00")


def test_earlier_guest_is_owed_the_deposit(hotel, restored_stay):
    answered = hotel.apply_action(restored_stay, "extension-answer", sameGuest=False)

    assert (answered["status"], answered["balance"]) == ("cancelled", "-50.00")
