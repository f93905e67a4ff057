import pytest

from tests.guest_messages.automatic.support import (
    book_stay,
    book_three_units,
    list_unit_lines,
)
from tests.integrations.imports.support import SHEET_ROW, import_records
from tests.support.guest_messages import (
    GUEST_ADDRESS,
)


@pytest.fixture(autouse=True)
def enable_arrival(enable_mail):
    enable_mail("arrival", dayCount=3)


@pytest.mark.parametrize(("now", "expected"), [("2027-06-17T06:59", 0), ("2027-06-17T07:00", 1)])
def test_it_goes_at_nine_local_time(reservation, deliver_due_mail, now, expected):
    assert len(deliver_due_mail(now)) == expected


@pytest.mark.parametrize(("now", "expected"), [("2027-06-17T07:00", 0), ("2027-06-22T07:00", 1)])
def test_it_follows_changed_dates(hotel, reservation, deliver_due_mail, now, expected):
    hotel.update_reservation(reservation, arrival="2027-06-25", departure="2027-06-27")

    assert len(deliver_due_mail(now)) == expected


def test_it_is_not_repeated_after_a_change(hotel, reservation, deliver_due_mail):
    deliver_due_mail("2027-06-17T07:00")

    hotel.update_reservation(reservation, arrival="2027-06-25", departure="2027-06-27")

    assert len(deliver_due_mail("2027-06-22T07:00")) == 1


def test_cancelled_stay_gets_none(hotel, reservation, deliver_due_mail):
    hotel.apply_action(reservation, "cancel")

    assert deliver_due_mail("2027-06-17T07:00") == []


def test_moment_before_it_was_turned_on_is_skipped(hotel, deliver_due_mail):
    book_stay(hotel, arrival="2027-06-13")

    assert deliver_due_mail() == []


def test_turning_it_on_again_keeps_what_is_due(reservation, enable_mail, deliver_due_mail, clock):
    clock.set_time("2027-06-17T08:00:00Z")

    enable_mail("arrival")

    assert len(deliver_due_mail()) == 1


def test_none_goes_once_it_is_turned_off(reservation, enable_mail, deliver_due_mail):
    enable_mail("arrival", isEnabled=False)

    assert deliver_due_mail("2027-06-17T07:00") == []


@pytest.mark.parametrize(("booking_date", "expected"), [("2027-06-19", 1), ("2027-06-20", 0)])
def test_late_booking_gets_it_unless_it_is_for_today(
    hotel, deliver_due_mail, clock, booking_date, expected
):
    clock.set_time(f"{booking_date}T12:00:00Z")

    book_stay(hotel)

    assert len(deliver_due_mail()) == expected


def test_units_that_arrive_together_get_one(hotel, deliver_due_mail):
    book_three_units(hotel, arrival="2027-06-21")

    assert list_unit_lines(deliver_due_mail("2027-06-17T07:00")) == ["Unit A, Unit B"]


def test_booking_again_does_not_repeat_it(hotel, reservation, deliver_due_mail):
    deliver_due_mail("2027-06-17T07:00")

    hotel.apply_action(hotel.apply_action(reservation, "cancel"), "rebook")

    assert len(deliver_due_mail()) == 1


def test_stay_that_is_booked_again_earlier_gets_it(hotel, reservation, deliver_due_mail):
    hotel.apply_action(hotel.apply_action(reservation, "cancel"), "rebook")

    assert len(deliver_due_mail("2027-06-17T07:00")) == 1


def test_imported_future_stay_gets_it(hotel, deliver_due_mail):
    import_records(hotel, SHEET_ROW | {"Email": GUEST_ADDRESS})

    assert len(deliver_due_mail("2027-06-30T07:00")) == 1


def test_none_goes_after_the_day_of_arrival(reservation, deliver_due_mail):
    assert deliver_due_mail("2027-06-21T07:00") == []
