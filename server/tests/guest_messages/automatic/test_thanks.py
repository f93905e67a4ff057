import pytest

from tests.integrations.imports.support import SHEET_ROW, import_records
from tests.support.guest_messages import (
    GUEST_ADDRESS,
)


@pytest.fixture(autouse=True)
def enable_thanks(enable_mail):
    enable_mail("thanks", dayCount=1)


@pytest.fixture
def departed_stay(hotel, clock):
    stay = hotel.create_checked_in_reservation(email=GUEST_ADDRESS)
    clock.set_time("2027-06-12T08:00:00Z")
    return hotel.apply_action(stay, "check-out")


@pytest.mark.parametrize(("now", "expected"), [("2027-06-13T06:59", 0), ("2027-06-13T07:00", 1)])
def test_it_goes_the_day_after_check_out(departed_stay, deliver_due_mail, now, expected):
    assert len(deliver_due_mail(now)) == expected


def test_undone_check_out_gets_none(hotel, departed_stay, deliver_due_mail):
    hotel.apply_action(departed_stay, "undo-check-out")

    assert deliver_due_mail("2027-06-13T07:00") == []


def test_guest_who_never_arrived_gets_none(reservation, deliver_due_mail):
    assert deliver_due_mail("2027-06-23T07:00") == []


def test_imported_past_stay_gets_none(hotel, deliver_due_mail, clock):
    clock.set_time("2027-07-06T06:00:00Z")
    import_records(hotel, SHEET_ROW | {"Email": GUEST_ADDRESS})

    assert deliver_due_mail("2027-07-06T07:00") == []


def test_moment_before_it_was_turned_on_is_skipped(
    departed_stay, enable_mail, deliver_due_mail, clock
):
    enable_mail("thanks", isEnabled=False)
    clock.set_time("2027-06-13T07:01:00Z")

    enable_mail("thanks")

    assert deliver_due_mail() == []
