import pytest

from keyrack.messaging.notifications.options import process_due_options
from tests.support.bills import add_charge
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.feeds import build_feed_body
from tests.support.notifications import list_kinds
from tests.support.registration import find_attention_item
from tests.support.reservations import list_guest_names
from tests.support.statistics import load_statistics

STAY_FIELDS = {"arrival": "2027-06-20", "departure": "2027-06-23"}
# Three days after the tests' start time.
HOLD_UNTIL = "2027-06-13T10:00:00Z"


@pytest.fixture
def option(hotel):
    return hotel.create_reservation(**STAY_FIELDS, holdUntil=HOLD_UNTIL, requestedDeposit="90")


@pytest.fixture
def advance_hours(clock, run_job):
    def advance_and_run_job(hour_count):
        clock.advance_time(hours=hour_count)
        run_job(process_due_options)

    return advance_and_run_job


def test_option_has_its_hold_and_deposit(option):
    assert (option["status"], option["holdUntil"], option["requestedDeposit"]) == (
        "tentative",
        HOLD_UNTIL,
        "90.00",
    )


def test_option_holds_its_nights(hotel, option):
    assert read_error(hotel.post_reservation(**STAY_FIELDS)) == (422, "overlap")


def test_option_is_exported_to_channels(hotel, anonymous, option):
    feed = read_body(hotel.owner.post("/calendar-feeds", build_feed_body(hotel)))

    assert "DTSTART;VALUE=DATE:20270620" in anonymous.get(feed["exportUrl"]).text


def test_option_is_not_sold(hotel, option):
    statistics = load_statistics(hotel)

    assert (statistics["soldNights"], statistics["revenue"]) == (0, "0.00")


def test_charge_of_option_is_no_revenue(hotel, option):
    add_charge(hotel, option)

    assert load_statistics(hotel)["extrasRevenue"] == "0.00"


def test_option_is_no_debt(hotel, option):
    assert list_guest_names(hotel, {"hasBalance": True}) == []


def test_option_can_be_edited(hotel, option):
    edited = hotel.update_reservation(option, departure="2027-06-24")

    assert (edited["status"], edited["departure"]) == ("tentative", "2027-06-24")


def test_confirmed_option_is_sold_and_does_not_end(hotel, option, advance_hours):
    hotel.apply_action(option, "confirm")

    advance_hours(72)

    assert load_statistics(hotel)["soldNights"] == 3


def test_payment_confirms_option(hotel, option):
    hotel.add_payment(option)

    detail = hotel.reload_reservation(option)
    assert (detail["status"], detail["holdUntil"], detail["balance"]) == (
        "confirmed",
        None,
        "250.00",
    )


@pytest.mark.parametrize(("hour_count", "expected_status"), [(71, "tentative"), (72, "cancelled")])
def test_option_is_cancelled_when_hold_ends(
    hotel, option, advance_hours, hour_count, expected_status
):
    advance_hours(hour_count)

    assert hotel.reload_reservation(option)["status"] == expected_status


def test_members_are_reminded_once_and_told_of_end(owner, option, advance_hours):
    for hour_count in (48, 1, 23, 1):
        advance_hours(hour_count)

    assert list_kinds(owner) == ["option_ended", "option_ending", "new"]


def test_ending_option_needs_attention(hotel, option, advance_hours):
    advance_hours(48)

    assert find_attention_item(hotel, "ending_option")["count"] == 1


def test_extended_option_outlasts_first_hold(hotel, option, advance_hours):
    hotel.apply_action(option, "extend-hold", holdUntil="2027-06-15T10:00:00Z")

    advance_hours(72)

    detail = hotel.reload_reservation(option)
    assert (detail["status"], detail["requestedDeposit"]) == ("tentative", "90.00")


def test_ended_option_is_not_in_cancellation_rate(hotel, option, advance_hours):
    hotel.create_reservation()

    advance_hours(72)

    assert load_statistics(hotel)["cancellationPct"] == 0


def test_ended_option_cannot_be_confirmed(hotel, option, advance_hours):
    advance_hours(72)

    response = hotel.post_action(hotel.reload_reservation(option), "confirm")

    assert read_error(response) == (422, "invalid_transition")


@pytest.mark.parametrize(
    ("hold_until", "expected_code"),
    [("2027-06-10T10:00:00Z", "hold_in_past"), ("2027-06-23T10:00:00Z", "hold_after_stay")],
)
def test_hold_must_end_between_now_and_departure(hotel, hold_until, expected_code):
    response = hotel.post_reservation(**STAY_FIELDS, holdUntil=hold_until)

    assert read_field_errors(response) == {"holdUntil": expected_code}


def test_option_that_moves_earlier_ends_with_its_stay(hotel, option):
    moved = hotel.update_reservation(option, arrival="2027-06-11", departure="2027-06-12")

    assert moved["holdUntil"] == "2027-06-11T22:00:00Z"
