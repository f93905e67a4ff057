import pytest

from dev.server.eturizem.service import SERVER_ERROR, build_rejection
from tests.support.clients import read_body
from tests.support.registration import (
    find_attention_item,
    register_guest,
    reload_guest,
    remove_guest,
)


@pytest.fixture
def waiting_cancellation(hotel, registered_guest, eturizem, send_queued_records):
    eturizem.faults.append(SERVER_ERROR)
    remove_guest(hotel, registered_guest)
    send_queued_records()


def list_cancellations(hotel, reservation):
    path = f"/reservations/{reservation['id']}/registration-cancellations"
    return read_body(hotel.owner.get(path))["items"]


@pytest.mark.parametrize(
    ("faults", "expected"), [([], True), ([SERVER_ERROR], True), ([build_rejection("4138")], False)]
)
def test_guest_is_reported_if_the_service_may_hold_the_row(
    hotel, guest, eturizem, faults, expected
):
    eturizem.faults += faults

    assert register_guest(hotel, guest)["isReported"] is expected


def test_guest_of_a_cancelled_stay_is_no_longer_reported(hotel, reservation, registered_guest):
    hotel.apply_action(reservation, "cancel")

    assert reload_guest(hotel, registered_guest)["isReported"] is False


def test_waiting_cancellation_is_listed_on_its_stay(hotel, reservation, waiting_cancellation):
    assert list_cancellations(hotel, reservation) == [
        {"guestName": "Lena Hoffmann", "serialNumber": 1, "isRejected": False}
    ]


def test_waiting_cancellation_needs_attention(hotel, reservation, waiting_cancellation):
    item = find_attention_item(hotel, "waiting_cancellation")

    assert (item["count"], [stay["id"] for stay in item["stays"]]) == (1, [reservation["id"]])


def test_waiting_cancellation_of_a_cancelled_stay_needs_attention(
    hotel, reservation, registered_guest
):
    hotel.apply_action(reservation, "cancel")

    [stay] = find_attention_item(hotel, "waiting_cancellation")["stays"]
    assert (stay["id"], stay["status"]) == (reservation["id"], "cancelled")


def test_waiting_cancellation_is_counted_in_the_settings(hotel, waiting_cancellation):
    assert hotel.load_resource("/registration/settings")["waitingCancellationCount"] == 1


def test_accepted_cancellation_is_no_longer_shown(
    hotel, reservation, waiting_cancellation, clock, send_queued_records
):
    clock.advance_time(minutes=1)
    send_queued_records()

    assert list_cancellations(hotel, reservation) == []
    assert find_attention_item(hotel, "waiting_cancellation") is None


def test_rejected_cancellation_is_listed_on_its_stay(
    hotel, reservation, registered_guest, eturizem, send_queued_records
):
    eturizem.faults.append(build_rejection("4145"))

    remove_guest(hotel, registered_guest)
    send_queued_records()

    assert [item["isRejected"] for item in list_cancellations(hotel, reservation)] == [True]
