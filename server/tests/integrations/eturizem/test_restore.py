"""The backup ends before Jonas, whom eTurizem holds under serial number 2."""

import subprocess
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy import text, update

from keyrack.integrations.eturizem.restores import renew_confirmations, stop_restored_accounts
from keyrack.main import create_app
from keyrack.models.registration import SerialConfirmation
from tests.support.clients import ApiClient, read_body, read_field_errors
from tests.support.databases import create_temporary_database
from tests.support.hotel import load_hotel
from tests.support.notifications import list_kinds
from tests.support.registration import (
    FACILITY_ID,
    find_attention_item,
    put_report,
    register_guest,
    reload_guest,
    set_unit_facility,
    set_up_registration,
    update_guest,
    update_options,
)


def dump_database(database_url):
    return subprocess.check_output(["pg_dump", "--format=custom", database_url])


def restore_database(database_url, dump):
    options = ["--clean", "--if-exists", "--single-transaction"]
    subprocess.run(["pg_restore", *options, "--dbname", database_url], input=dump, check=True)


@pytest.fixture
def restored_stay(hotel, reservation, registered_guest, database_url):
    dump = dump_database(database_url)
    register_guest(hotel, hotel.add_guest(reservation, firstName="Jonas"))
    restore_database(database_url, dump)
    return reservation


@pytest.fixture
def waiting_guest(hotel, restored_stay):
    return register_guest(hotel, hotel.add_guest(restored_stay, firstName="Mia"))


def put_serial_number(hotel, number, facility_id=FACILITY_ID):
    body = {"propertyId": hotel.id, "facilityId": facility_id, "nextSerialNumber": number}
    return hotel.owner.put("/registration/serial-number", body)


def confirm_serial_number(hotel, number, facility_id=FACILITY_ID):
    return read_body(put_serial_number(hotel, number, facility_id))


def load_stop_problem(hotel):
    return hotel.load_resource("/registration/settings")["account"]["stopProblem"]


def get_names_by_number(eturizem):
    return {int(row["zst"]): row["ime"] for row in eturizem.guest_rows.values()}


def test_restored_database_overwrites_no_guest(waiting_guest, eturizem, send_queued_records):
    send_queued_records()

    assert get_names_by_number(eturizem) == {1: "Lena", 2: "Jonas"}
    assert waiting_guest["registrationProblem"] == "database_restored"


def test_confirmation_sends_the_waiting_guest_under_the_confirmed_number(
    hotel, waiting_guest, eturizem, send_queued_records
):
    confirm_serial_number(hotel, 3)
    send_queued_records()

    assert get_names_by_number(eturizem) == {1: "Lena", 2: "Jonas", 3: "Mia"}
    assert reload_guest(hotel, waiting_guest)["registrationStatus"] == "sent"


def test_number_in_the_account_form_is_a_confirmation(
    hotel, waiting_guest, eturizem, send_queued_records
):
    set_up_registration(hotel, nextSerialNumber=3)
    send_queued_records()

    assert get_names_by_number(eturizem) == {1: "Lena", 2: "Jonas", 3: "Mia"}


def test_saving_the_account_without_a_number_confirms_nothing(hotel, restored_stay):
    set_up_registration(hotel)

    assert load_stop_problem(hotel) == "database_restored"


def test_waiting_guest_who_is_marked_as_registered_is_not_sent(
    hotel, waiting_guest, eturizem, send_queued_records
):
    read_body(hotel.owner.post(f"/guests/{waiting_guest['id']}/mark-registered"))

    confirm_serial_number(hotel, 3)
    send_queued_records()

    assert get_names_by_number(eturizem) == {1: "Lena", 2: "Jonas"}


def test_registration_at_check_in_waits(hotel, restored_stay, eturizem, send_queued_records):
    update_options(hotel, registerAtCheckIn=True)
    hotel.add_guest(restored_stay, firstName="Mia")

    hotel.apply_action(restored_stay, "check-in")
    send_queued_records()

    assert get_names_by_number(eturizem) == {1: "Lena", 2: "Jonas"}


def test_correction_waits_for_the_confirmation(
    hotel, restored_stay, registered_guest, eturizem, send_queued_records
):
    register_guest(hotel, update_guest(hotel, registered_guest, firstName="Helena"))
    send_queued_records()
    assert get_names_by_number(eturizem) == {1: "Lena", 2: "Jonas"}

    confirm_serial_number(hotel, 3)
    send_queued_records()
    assert get_names_by_number(eturizem) == {1: "Helena", 2: "Jonas"}


def test_monthly_report_is_not_sent(hotel, restored_stay, eturizem):
    assert put_report(hotel).json()["registrationProblem"] == "database_restored"
    assert eturizem.monthly_rows == {}


def test_each_facility_needs_its_own_confirmation(hotel, account, database_url):
    set_unit_facility(hotel, hotel.unit_b_id, facilityId=900, nextSerialNumber=7)
    restore_database(database_url, dump_database(database_url))

    settings = confirm_serial_number(hotel, 1)

    assert settings["account"]["stopProblem"] == "database_restored"
    assert settings["unconfirmedFacilities"] == [{"facilityId": 900, "nextSerialNumber": 7}]


def test_number_that_the_backup_has_used_is_refused(hotel, restored_stay):
    response = put_serial_number(hotel, 1)

    assert read_field_errors(response) == {"nextSerialNumber": "serial_number_used"}


def test_number_of_an_unknown_facility_is_refused(hotel, account):
    response = put_serial_number(hotel, 1, facility_id=900)

    assert read_field_errors(response) == {"facilityId": "not_found"}


def test_numbers_of_last_year_stay_unknown(hotel, clock, database_url, eturizem):
    clock.set_time("2026-12-30T12:00:00Z")
    set_up_registration(hotel)
    guest = hotel.add_guest(hotel.create_reservation(arrival="2026-12-31", departure="2027-01-03"))
    clock.set_time("2027-01-02T12:00:00Z")
    restore_database(database_url, dump_database(database_url))

    confirm_serial_number(hotel, 5)

    assert register_guest(hotel, guest)["registrationProblem"] == "serial_number_unknown"


def test_restore_needs_attention(hotel, restored_stay):
    assert find_attention_item(hotel, "registration_stopped")["count"] == 1


def test_owner_is_notified_once(hotel, restored_stay, run_job):
    run_job(stop_restored_accounts)
    run_job(stop_restored_accounts)

    assert list_kinds(hotel.owner).count("registration_stopped") == 1


def test_confirmation_after_the_notification_ends_the_stop(hotel, restored_stay, run_job):
    run_job(stop_restored_accounts)

    confirm_serial_number(hotel, 3)

    assert load_stop_problem(hotel) is None


def test_restore_into_another_database_is_detected(
    hotel, account, database_url, settings, runtime, clock
):
    with create_temporary_database() as restored_url:
        restore_database(restored_url, dump_database(database_url))
        restored_settings = settings.model_copy(update={"database_url": SecretStr(restored_url)})

        with TestClient(create_app(restored_settings, runtime, jobs=[])) as http_client:
            owner = ApiClient(http_client, clock, hotel.owner.session)
            assert load_stop_problem(load_hotel(owner, hotel.id)) == "database_restored"


def test_server_restart_is_no_restore(hotel, account, settings, runtime, clock):
    with TestClient(create_app(settings, runtime, jobs=[])) as http_client:
        owner = ApiClient(http_client, clock, hotel.owner.session)

        assert load_stop_problem(load_hotel(owner, hotel.id)) is None


def test_vacuum_is_no_restore(hotel, account, database):
    database.execute(text("VACUUM (FULL, FREEZE) serial_confirmation"))

    assert load_stop_problem(hotel) is None


def test_confirmations_are_unlogged_so_that_a_recovery_deletes_them(database):
    query = text("SELECT relpersistence FROM pg_class WHERE relname = 'serial_confirmation'")

    assert database.scalar(query) == "u"


def age_confirmations(database, minutes):
    renewed_at = SerialConfirmation.renewed_at - timedelta(minutes=minutes)
    database.execute(update(SerialConfirmation).values(renewed_at=renewed_at))


@pytest.mark.parametrize(("minutes", "expected_problem"), [(29, None), (31, "database_restored")])
def test_copy_that_was_unused_for_30_minutes_counts_as_restored(
    hotel, account, database, run_job, minutes, expected_problem
):
    age_confirmations(database, minutes)

    run_job(renew_confirmations)

    assert load_stop_problem(hotel) == expected_problem


def test_running_server_keeps_a_confirmation_valid(hotel, account, database, run_job):
    age_confirmations(database, 20)
    run_job(renew_confirmations)

    age_confirmations(database, 20)

    assert load_stop_problem(hotel) is None


def test_renewal_does_not_hide_a_restore(hotel, restored_stay, run_job):
    run_job(renew_confirmations)

    assert load_stop_problem(hotel) == "database_restored"


def test_confirmation_ends_the_stop_after_a_downtime(hotel, account, database):
    age_confirmations(database, 31)

    confirm_serial_number(hotel, 1)

    assert load_stop_problem(hotel) is None
