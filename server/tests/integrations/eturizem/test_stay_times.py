"""Today is 10 June, and the stay is from 10 to 12 June. Local time is UTC+2."""

import pytest

from tests.support.registration import (
    build_key,
    find_attention_item,
    register_guest,
    set_up_registration,
)

HALF_PAST_MIDNIGHT = "2027-06-10T22:30:00Z"


def get_reported_times(eturizem):
    [row] = eturizem.guest_rows.values()
    return row["casPrihoda"], row["casOdhoda"]


@pytest.mark.parametrize(
    ("check_in_time", "expected"),
    [
        (HALF_PAST_MIDNIGHT, "2027-06-11T00:30:00"),
        ("2027-06-11T03:59:00Z", "2027-06-11T05:59:00"),
    ],
)
def test_check_in_after_midnight_is_reported_with_its_time(
    hotel, reservation, guest, clock, eturizem, check_in_time, expected
):
    clock.set_time(check_in_time)
    hotel.apply_action(reservation, "check-in")

    register_guest(hotel, guest)

    assert get_reported_times(eturizem) == (expected, "2027-06-12T00:00:00")


def test_check_in_entered_after_the_first_night_keeps_the_arrival_date(
    hotel, reservation, guest, clock, eturizem
):
    clock.set_time("2027-06-11T07:00:00Z")
    hotel.apply_action(reservation, "check-in")

    register_guest(hotel, guest)

    assert get_reported_times(eturizem) == ("2027-06-10T00:00:00", "2027-06-12T00:00:00")


def test_deadline_starts_at_a_check_in_after_midnight(hotel, reservation, guest, clock):
    clock.set_time(HALF_PAST_MIDNIGHT)

    hotel.apply_action(reservation, "check-in")

    assert find_attention_item(hotel, "unregistered_guest")["dueAt"] == "2027-06-11T10:30:00Z"


def test_departure_of_one_night_is_later_than_a_check_in_after_midnight(
    hotel, account, clock, eturizem
):
    clock.set_time(HALF_PAST_MIDNIGHT)
    reservation = hotel.create_checked_in_reservation(departure="2027-06-11")

    register_guest(hotel, reservation["guests"][0])

    assert get_reported_times(eturizem) == ("2027-06-11T00:30:00", "2027-06-11T10:00:00")


def test_registration_after_midnight_is_not_repeated_by_a_later_check_in(
    hotel, reservation, guest, clock, eturizem, send_queued_records
):
    clock.set_time(HALF_PAST_MIDNIGHT)
    register_guest(hotel, guest)
    clock.advance_time(hours=9)

    hotel.apply_action(reservation, "check-in")
    send_queued_records()

    assert get_reported_times(eturizem) == ("2027-06-11T00:30:00", "2027-06-12T00:00:00")


def test_unknown_arrival_time_follows_an_earlier_arrival_date(
    hotel, account, eturizem, send_queued_records
):
    reservation = hotel.create_reservation(arrival="2027-06-08")
    register_guest(hotel, hotel.add_guest(reservation))

    hotel.update_reservation(reservation, arrival="2027-06-07")
    send_queued_records()

    assert get_reported_times(eturizem) == ("2027-06-07T00:00:00", "2027-06-12T00:00:00")


def test_check_in_after_midnight_on_new_year_takes_a_number_of_the_new_year(hotel, clock, eturizem):
    clock.set_time("2026-12-31T12:00:00Z")
    set_up_registration(hotel, nextSerialNumber=480)
    clock.set_time("2026-12-31T23:30:00Z")
    reservation = hotel.create_checked_in_reservation(arrival="2026-12-31", departure="2027-01-02")

    register_guest(hotel, reservation["guests"][0])

    assert list(eturizem.guest_rows) == [build_key(1, year=2027)]


def test_early_check_out_that_keeps_the_booking_reports_the_real_departure(
    hotel, account, clock, eturizem, send_queued_records
):
    reservation = hotel.create_checked_in_reservation(departure="2027-06-17")
    register_guest(hotel, reservation["guests"][0])
    clock.advance_time(days=2)

    hotel.apply_action(reservation, "check-out", shortenStay=False)
    send_queued_records()

    assert get_reported_times(eturizem) == ("2027-06-10T12:00:00", "2027-06-12T00:00:00")
