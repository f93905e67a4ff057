from contextlib import contextmanager
from datetime import UTC, datetime

import pytest
import trustme
from sqlalchemy import event

from dev.server.eturizem.certificates import create_authority, issue_pkcs12_file
from dev.server.eturizem.service import SERVER_ERROR, TIMEOUT, Reply, build_rejection, build_reply
from tests.support.clients import read_body, read_error
from tests.support.registration import (
    build_key,
    register_guest,
    reload_guest,
    set_unit_facility,
    set_up_registration,
    update_guest,
)


@contextmanager
def fail_statements_after_acceptance(http_client, eturizem):
    """Keep the server from storing the receipt of a row that the service has accepted."""
    engine = http_client.app.state.context.engine.sync_engine

    def raise_if_accepted(*_arguments):
        if eturizem.guest_rows:
            raise RuntimeError("The process crashed.")

    event.listen(engine, "before_cursor_execute", raise_if_accepted)
    try:
        yield
    finally:
        event.remove(engine, "before_cursor_execute", raise_if_accepted)


def test_row_error_keeps_service_text(hotel, guest, eturizem):
    eturizem.faults.append(build_rejection("4138"))

    result = register_guest(hotel, guest)

    assert {name: value for name, value in result.items() if name.startswith("registration")} == {
        "registrationStatus": "failed",
        "registrationPending": False,
        "registrationProblem": "invalid_nationality",
        "registrationError": "Neveljavna šifra države.",
        "registrationErrorCode": "4138",
    }


def test_row_error_is_not_retried_in_background(hotel, guest, eturizem, clock, send_queued_records):
    eturizem.faults.append(build_rejection("4138"))
    register_guest(hotel, guest)

    clock.advance_time(days=1)
    send_queued_records()

    assert len(eturizem.envelopes) == 1


def test_retry_uses_same_key(hotel, guest, eturizem):
    eturizem.faults.append(build_rejection("4138"))
    register_guest(hotel, guest)

    assert register_guest(hotel, guest)["registrationError"] is None
    assert list(eturizem.guest_rows) == [build_key(1)]


@pytest.mark.parametrize(
    ("field", "invalid_value", "valid_value"), [("documentNumber", "1", "P1"), ("sex", "X", "F")]
)
def test_corrected_guest_is_sent_in_background(
    hotel, reservation, send_queued_records, field, invalid_value, valid_value
):
    guest = register_guest(hotel, hotel.add_guest(reservation, **{field: invalid_value}))

    update_guest(hotel, guest, **{field: valid_value})
    send_queued_records()

    assert reload_guest(hotel, guest)["registrationStatus"] == "sent"


@pytest.mark.parametrize(
    ("reply", "expected_problem"),
    [
        (Reply(200, "<html>Maintenance</html>"), "service_unavailable"),
        (Reply(200, ""), "service_unavailable"),
        (build_reply('<data success="0" failure="0"/>'), "unconfirmed"),
        (build_rejection("41395"), "unconfirmed"),
        (build_rejection("500"), "service_unavailable"),
        (build_rejection("4130"), "rejected"),
    ],
)
def test_http_200_alone_is_not_success(hotel, guest, eturizem, reply, expected_problem):
    eturizem.faults.append(reply)

    assert register_guest(hotel, guest)["registrationProblem"] == expected_problem


def test_server_error_is_retried_with_growing_delay(
    hotel, guest, eturizem, clock, send_queued_records
):
    eturizem.faults += [SERVER_ERROR, SERVER_ERROR]
    register_guest(hotel, guest)

    request_counts = []
    for delay_seconds in (29, 1, 59, 1):
        clock.advance_time(seconds=delay_seconds)
        send_queued_records()
        request_counts.append(len(eturizem.envelopes))

    assert request_counts == [1, 2, 2, 3]
    assert reload_guest(hotel, guest)["registrationStatus"] == "sent"


def test_timeout_after_acceptance_leaves_one_record(hotel, guest, eturizem, settings):
    eturizem.faults.append(TIMEOUT)
    settings.eturizem_timeout_seconds = 2
    assert register_guest(hotel, guest)["registrationProblem"] == "service_unavailable"
    settings.eturizem_timeout_seconds = 30

    assert register_guest(hotel, guest)["registrationStatus"] == "sent"
    assert list(eturizem.guest_rows) == [build_key(1)]


def test_crash_after_acceptance_leaves_one_record(
    hotel, guest, eturizem, clock, send_queued_records, http_client
):
    with (
        fail_statements_after_acceptance(http_client, eturizem),
        pytest.raises(RuntimeError, match="crashed"),
    ):
        register_guest(hotel, guest)

    clock.advance_time(minutes=2)
    send_queued_records()

    assert reload_guest(hotel, guest)["registrationStatus"] == "sent"
    assert list(eturizem.guest_rows) == [build_key(1)]


def test_key_of_another_user_is_replaced_on_retry(hotel, guest, eturizem):
    eturizem.faults.append(build_rejection("4142"))
    register_guest(hotel, guest)
    set_up_registration(hotel, nextSerialNumber=50)

    register_guest(hotel, guest)

    assert list(eturizem.guest_rows) == [build_key(50)]


def test_wrong_password_stops_background_sending(
    hotel, guest, eturizem, clock, send_queued_records
):
    set_up_registration(hotel, password="another")
    assert register_guest(hotel, guest)["registrationProblem"] == "wrong_credentials"

    clock.advance_time(days=1)
    send_queued_records()

    assert len(eturizem.envelopes) == 1


def test_wrong_password_notifies_only_owner_once(hotel, guest, owner, staff):
    set_up_registration(hotel, password="another")

    register_guest(hotel, guest)
    register_guest(hotel, guest)

    inboxes = [read_body(user.get("/notifications"))["items"] for user in (owner, staff)]
    counts = [sum(item["kind"] == "registration_stopped" for item in inbox) for inbox in inboxes]
    assert counts == [1, 0]


def test_saving_account_resumes_sending(hotel, guest, send_queued_records):
    set_up_registration(hotel, password="another")
    register_guest(hotel, guest)

    set_up_registration(hotel)
    send_queued_records()

    assert reload_guest(hotel, guest)["registrationStatus"] == "sent"


def test_corrected_facility_applies_to_waiting_guest(hotel, guest, eturizem, send_queued_records):
    eturizem.faults.append(build_rejection("4131"))
    register_guest(hotel, guest)

    set_up_registration(hotel, facilityId=900)
    send_queued_records()

    assert list(eturizem.guest_rows) == [build_key(1, facility_id=900)]


def test_corrected_unit_facility_resumes_sending(hotel, guest, eturizem, send_queued_records):
    eturizem.faults.append(build_rejection("4131"))
    register_guest(hotel, guest)

    set_unit_facility(hotel, hotel.unit_a_id, facilityId=900)
    send_queued_records()

    assert reload_guest(hotel, guest)["registrationStatus"] == "sent"


def test_service_refuses_certificate_of_unknown_authority(hotel, guest, eturizem):
    certificate = issue_pkcs12_file(trustme.CA(), datetime(2035, 1, 1, tzinfo=UTC))
    set_up_registration(hotel, certificate=certificate)

    assert register_guest(hotel, guest)["registrationProblem"] == "certificate_refused"
    assert not eturizem.envelopes


def test_expired_certificate_is_reported(hotel, guest, clock):
    certificate = issue_pkcs12_file(create_authority(), datetime(2027, 6, 11, tzinfo=UTC))
    set_up_registration(hotel, certificate=certificate)
    clock.advance_time(days=1)

    assert register_guest(hotel, guest)["registrationProblem"] == "certificate_expired"


def test_guest_marked_as_registered_is_not_sent_later(
    hotel, reservation, guest, eturizem, send_queued_records
):
    eturizem.faults.append(build_rejection("4138"))
    register_guest(hotel, guest)

    read_body(hotel.owner.post(f"/guests/{guest['id']}/mark-registered"))
    hotel.update_reservation(reservation, departure="2027-06-13")
    send_queued_records()

    assert reload_guest(hotel, guest)["registrationStatus"] == "sent"
    assert len(eturizem.envelopes) == 1


def test_only_failed_guest_can_be_marked_as_registered(hotel, guest):
    response = hotel.owner.post(f"/guests/{guest['id']}/mark-registered")

    assert read_error(response) == (422, "invalid_transition")
