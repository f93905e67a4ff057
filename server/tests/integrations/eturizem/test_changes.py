import pytest

from dev.server.eturizem.service import SERVER_ERROR, build_rejection
from tests.support.registration import (
    build_key,
    put_tax_category,
    register_guest,
    reload_guest,
    remove_guest,
    save_tax_rate,
    set_unit_facility,
    update_guest,
    update_options,
)


@pytest.fixture
def departed_stay(hotel, reservation, registered_guest, clock):
    checked_in = hotel.apply_action(reservation, "check-in")
    clock.advance_time(days=2)
    return hotel.apply_action(checked_in, "check-out")


def list_statuses(eturizem):
    return {key: row["status"] for key, row in eturizem.guest_rows.items()}


def test_changed_departure_is_only_difference_under_same_key(
    hotel, reservation, registered_guest, eturizem, clock, send_queued_records
):
    original_row = eturizem.guest_rows[build_key(1)]
    clock.advance_time(hours=2)

    hotel.update_reservation(reservation, departure="2027-06-15")
    send_queued_records()

    assert eturizem.guest_rows == {
        build_key(1): original_row | {"casOdhoda": "2027-06-15T00:00:00"}
    }


def test_early_check_out_sends_new_departure(
    hotel, reservation, registered_guest, eturizem, send_queued_records
):
    hotel.apply_action(hotel.apply_action(reservation, "check-in"), "check-out", shortenStay=True)
    send_queued_records()

    assert eturizem.guest_rows[build_key(1)]["casOdhoda"] == "2027-06-11T00:00:00"


def test_corrected_guest_is_sent_under_same_key(
    hotel, registered_guest, eturizem, send_queued_records
):
    update_guest(hotel, registered_guest, lastName="Hofmann")
    send_queued_records()

    assert {key: row["pri"] for key, row in eturizem.guest_rows.items()} == {
        build_key(1): "Hofmann"
    }


def test_changed_tax_category_is_sent(hotel, registered_guest, eturizem, send_queued_records):
    put_tax_category(hotel, registered_guest, 3)
    send_queued_records()

    assert eturizem.guest_rows[build_key(1)]["ttObracun"] == "3"


def test_unrelated_change_sends_nothing(
    hotel, reservation, registered_guest, eturizem, send_queued_records
):
    hotel.update_reservation(reservation, note="Needs a cot.")
    send_queued_records()

    assert len(eturizem.envelopes) == 1


def test_removed_guest_is_cancelled_under_same_key(
    hotel, registered_guest, eturizem, send_queued_records
):
    original_row = eturizem.guest_rows[build_key(1)]

    remove_guest(hotel, registered_guest)
    send_queued_records()

    assert eturizem.guest_rows == {build_key(1): original_row | {"status": "2"}}


def test_serial_number_of_removed_guest_is_not_reused(
    hotel, reservation, registered_guest, eturizem, send_queued_records
):
    remove_guest(hotel, registered_guest)
    send_queued_records()

    register_guest(hotel, hotel.add_guest(reservation))

    assert list_statuses(eturizem) == {build_key(1): "2", build_key(2): "1"}


def test_removing_rejected_guest_sends_nothing(hotel, guest, eturizem, send_queued_records):
    eturizem.faults.append(build_rejection("4138"))
    register_guest(hotel, guest)

    remove_guest(hotel, guest)
    send_queued_records()

    assert len(eturizem.envelopes) == 1


def test_rejected_cancellation_is_shown_to_owner(
    hotel, registered_guest, eturizem, send_queued_records
):
    eturizem.faults.append(build_rejection("4145"))

    remove_guest(hotel, registered_guest)
    send_queued_records()

    assert hotel.load_resource("/registration/settings")["uncancelledSerialNumbers"] == [1]


def test_cancellation_for_deleted_facility_does_not_stop_account(
    hotel, registered_guest, eturizem, send_queued_records
):
    eturizem.faults.append(build_rejection("4140"))

    remove_guest(hotel, registered_guest)
    send_queued_records()

    assert hotel.load_resource("/registration/settings")["account"]["stopProblem"] is None


@pytest.mark.parametrize("action", ["cancel", "no-show"])
def test_stay_that_does_not_happen_is_cancelled(
    hotel, reservation, registered_guest, eturizem, send_queued_records, action
):
    hotel.apply_action(reservation, action)
    send_queued_records()

    assert list_statuses(eturizem) == {build_key(1): "2"}


def test_changed_facility_replaces_key(
    hotel, reservation, registered_guest, eturizem, send_queued_records
):
    set_unit_facility(hotel, hotel.unit_b_id, facilityId=900)

    hotel.update_reservation(reservation, unitId=hotel.unit_b_id)
    send_queued_records()

    assert list_statuses(eturizem) == {build_key(1): "2", build_key(1, facility_id=900): "1"}


def test_later_facility_does_not_register_departed_guest_again(
    hotel, departed_stay, eturizem, send_queued_records
):
    set_unit_facility(hotel, hotel.unit_a_id, facilityId=900)

    hotel.update_reservation(departed_stay, note="Left a scarf.")
    send_queued_records()

    assert list_statuses(eturizem) == {build_key(1): "1"}


def test_later_tax_rate_does_not_register_departed_guest_again(
    hotel, departed_stay, eturizem, send_queued_records
):
    save_tax_rate(hotel, "2027-06-10", "3.00", changePastStays=True)

    hotel.update_reservation(departed_stay, note="Left a scarf.")
    send_queued_records()

    assert len(eturizem.envelopes) == 1


def test_unreportable_value_fails_a_registered_guest(hotel, registered_guest):
    assert update_guest(hotel, registered_guest, sex="X")["registrationStatus"] == "failed"


def test_reverted_unreportable_value_restores_status(hotel, registered_guest, send_queued_records):
    update_guest(hotel, registered_guest, sex="X")

    update_guest(hotel, registered_guest, sex="F")
    send_queued_records()

    assert reload_guest(hotel, registered_guest)["registrationStatus"] == "sent"


def test_change_during_call_is_sent_afterwards(
    hotel, guest, eturizem, send_queued_records, monkeypatch
):
    handle_envelope = eturizem.handle_envelope

    def edit_guest_then_answer(envelope):
        update_guest(hotel, guest, lastName="Hofmann")
        return handle_envelope(envelope)

    with monkeypatch.context() as patch:
        patch.setattr(eturizem, "handle_envelope", edit_guest_then_answer)
        assert register_guest(hotel, guest)["registrationProblem"] is None
    send_queued_records()

    assert eturizem.guest_rows[build_key(1)]["pri"] == "Hofmann"


def test_changes_wait_while_registration_is_disabled(
    hotel, registered_guest, eturizem, send_queued_records
):
    update_options(hotel, registrationEnabled=False)

    assert update_guest(hotel, registered_guest, lastName="Hofmann")["registrationPending"]
    send_queued_records()

    assert len(eturizem.envelopes) == 1


def test_undone_check_in_cancels_record_whose_outcome_is_unknown(
    hotel, reservation, guest, eturizem, send_queued_records
):
    checked_in = hotel.apply_action(reservation, "check-in")
    eturizem.faults.append(SERVER_ERROR)
    register_guest(hotel, guest)

    hotel.apply_action(checked_in, "undo-check-in")
    send_queued_records()

    assert list_statuses(eturizem) == {build_key(1): "2"}


def test_undone_check_in_cancels_record(
    hotel, reservation, registered_guest, eturizem, send_queued_records
):
    hotel.apply_action(hotel.apply_action(reservation, "check-in"), "undo-check-in")
    send_queued_records()

    assert list_statuses(eturizem) == {build_key(1): "2"}
