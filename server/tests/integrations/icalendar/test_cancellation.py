import pytest

from tests.support.clients import read_body, read_error
from tests.support.feeds import (
    PAST_EVENT,
    build_airbnb_closure,
    build_airbnb_stay,
    build_calendar,
    list_blocks,
    list_reservations,
    load_only_reservation,
)
from tests.support.notifications import list_kinds


@pytest.fixture
def stay(airbnb, hotel):
    airbnb.sync_events(build_airbnb_stay("06-20", "06-23"))
    return load_only_reservation(hotel)


def load_status(hotel):
    return load_only_reservation(hotel)["status"]


def answer_question(feed, *, stays_cancelled):
    body = {"staysCancelled": stays_cancelled}
    return feed.hotel.owner.post(f"{feed.path}/empty-calendar-answer", body)


@pytest.mark.parametrize(
    ("poll_count", "interval_minutes", "expected"),
    [(3, 7.5, "cancelled"), (3, 7, "confirmed"), (2, 60, "confirmed")],
)
def test_cancellation_needs_three_polls_over_15_minutes(
    airbnb, hotel, stay, poll_count, interval_minutes, expected
):
    airbnb.sync_events(PAST_EVENT)

    airbnb.sync_repeatedly(poll_count - 1, interval_minutes)

    assert load_status(hotel) == expected


def test_reappearance_restarts_the_count(airbnb, hotel, stay):
    airbnb.sync_events(PAST_EVENT)
    airbnb.sync_repeatedly(1, interval_minutes=20)
    airbnb.sync_events(build_airbnb_stay())

    airbnb.sync_events(PAST_EVENT)

    assert load_status(hotel) == "confirmed"


@pytest.mark.parametrize(
    ("status_code", "content"),
    [(200, build_calendar()), (200, b""), (200, build_calendar(["DTSTART:soon"])), (500, b"")],
    ids=["empty", "no body", "invalid event", "server error"],
)
def test_unusable_polls_cancel_nothing(airbnb, hotel, network, stay, status_code, content):
    network.set_response(status_code, content)

    airbnb.sync_repeatedly(4, interval_minutes=30)

    assert load_status(hotel) == "confirmed"


@pytest.mark.parametrize("today", ["2027-06-21", "2027-06-24"], ids=["in progress", "past"])
def test_stay_whose_arrival_has_passed_is_never_cancelled(airbnb, hotel, clock, stay, today):
    clock.set_time(f"{today}T10:00:00Z")

    airbnb.sync_until_settled()

    assert load_status(hotel) == "confirmed"


def test_checked_in_stay_is_never_cancelled(airbnb, hotel, clock, stay):
    clock.set_time("2027-06-20T10:00:00Z")
    hotel.add_guest(stay)
    hotel.apply_action(stay, "check-in")

    airbnb.sync_until_settled()

    assert load_status(hotel) == "checked_in"


def test_returning_event_restores_price_and_deposit(airbnb, hotel, stay):
    hotel.add_payment(hotel.update_reservation(stay, totalPrice="333"), amount="50")
    airbnb.sync_until_settled(PAST_EVENT)

    airbnb.sync_events(build_airbnb_stay())

    restored = hotel.reload_reservation({"id": hotel.reload_reservation(stay)["rebookedAsId"]})
    assert (restored["totalPrice"], restored["paidAmount"]) == ("333.00", "50.00")


def test_rebooking_replaces_a_cancelled_stay_without_a_double_booking_alert(airbnb, hotel, stay):
    airbnb.sync_until_settled(build_airbnb_stay("06-20", "06-23", "HMAAAA0002"))

    statuses = {item["externalReference"]: item["status"] for item in list_reservations(hotel)}
    assert statuses == {"HMAAAA0001": "cancelled", "HMAAAA0002": "confirmed"}
    assert "double_booking" not in list_kinds(hotel.owner)


def test_owner_is_not_asked_about_an_empty_calendar_within_the_hour(airbnb, stay):
    airbnb.sync_events()

    assert airbnb.sync_repeatedly(1, interval_minutes=59)["status"] == "synced"


def test_owner_is_asked_once_about_a_calendar_that_stays_empty(airbnb, owner, stay):
    airbnb.sync_empty_for_an_hour()

    detail = airbnb.sync_repeatedly(1, interval_minutes=24 * 60)

    assert (detail["status"], detail["upcomingStayCount"]) == ("empty", 1)
    assert list_kinds(owner).count("feed_empty") == 1


@pytest.mark.parametrize(
    ("stays_cancelled", "expected"), [(True, "cancelled"), (False, "confirmed")]
)
def test_answer_decides_about_the_stays(airbnb, hotel, stay, stays_cancelled, expected):
    airbnb.sync_empty_for_an_hour()

    detail = read_body(answer_question(airbnb, stays_cancelled=stays_cancelled))

    assert (load_status(hotel), detail["status"]) == (expected, "synced")


def test_answer_is_refused_once_the_calendar_has_events_again(airbnb, stay):
    airbnb.sync_empty_for_an_hour()
    airbnb.sync_events(build_airbnb_stay())

    response = answer_question(airbnb, stays_cancelled=True)

    assert read_error(response) == (422, "feed_state_changed")


def test_calendar_that_had_only_closures_is_cleared_without_a_question(airbnb, hotel):
    airbnb.sync_events(build_airbnb_closure("06-20", "06-23"))

    assert airbnb.sync_empty_for_an_hour()["status"] == "synced"
    assert list_blocks(hotel) == []
