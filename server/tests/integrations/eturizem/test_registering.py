import logging
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.server.eturizem.certificates import TEST_ACCOUNT
from tests.support.clients import read_error
from tests.support.registration import (
    build_key,
    post_registration,
    register_guest,
    reload_guest,
    set_up_registration,
    update_guest,
    update_options,
)


def test_guest_is_sent_as_one_row(registered_guest, eturizem):
    assert registered_guest["registrationStatus"] == "sent"
    assert list(eturizem.guest_rows.values()) == [
        {
            "idNO": "4711",
            "zst": "1",
            "ime": "Lena",
            "pri": "Hoffmann",
            "sp": "F",
            "dtRoj": "1988-03-14",
            "drzava": "DE",
            "vrstaDok": "P",
            "idStDok": "C01X00T47",
            "casPrihoda": "2027-06-10T12:00:00",
            "casOdhoda": "2027-06-12T00:00:00",
            "status": "1",
            "ttObracun": "0",
            "ttVisina": "2.50",
        }
    ]


def test_exempt_child_is_reported_with_full_rate(hotel, reservation, eturizem):
    register_guest(hotel, hotel.add_guest(reservation, birthDate="2022-01-01"))

    row = eturizem.guest_rows[build_key(1)]
    assert (row["ttObracun"], row["ttVisina"]) == ("1", "2.50")


def test_arrival_time_is_time_of_check_in(hotel, reservation, guest, clock, eturizem):
    hotel.apply_action(reservation, "check-in")
    clock.advance_time(hours=3)

    register_guest(hotel, guest)

    assert eturizem.guest_rows[build_key(1)]["casPrihoda"] == "2027-06-10T12:00:00"


def test_registering_keeps_reservation_version(hotel, reservation, registered_guest):
    assert hotel.reload_reservation(reservation)["version"] == reservation["version"]


def test_repeated_request_sends_nothing(hotel, registered_guest, eturizem):
    register_guest(hotel, registered_guest)

    assert len(eturizem.envelopes) == 1


def test_concurrent_requests_send_once(hotel, guest, eturizem):
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: register_guest(hotel, guest), range(6)))

    assert len(eturizem.envelopes) == 1


def test_concurrent_guests_get_distinct_serial_numbers(hotel, account, eturizem):
    reservation = hotel.create_reservation(unitId=hotel.unit_b_id, adults=4)
    guests = [hotel.add_guest(reservation, documentNumber=f"P{index}") for index in range(4)]

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda guest: register_guest(hotel, guest), guests))

    assert sorted(eturizem.guest_rows) == [build_key(number) for number in (1, 2, 3, 4)]


@pytest.mark.parametrize(
    ("arrival", "expected_key"),
    [("2026-12-31", build_key(2, year=2026)), ("2027-01-01", build_key(1, year=2027))],
)
def test_numbering_restarts_each_year_of_arrival(hotel, eturizem, clock, arrival, expected_key):
    clock.set_time("2026-12-30T12:00:00Z")
    set_up_registration(hotel)
    first_stay = hotel.create_reservation(arrival="2026-12-30", departure="2026-12-31")
    register_guest(hotel, hotel.add_guest(first_stay))
    clock.set_time("2027-01-01T12:00:00Z")
    reservation = hotel.create_reservation(arrival=arrival, departure="2027-01-02")

    register_guest(hotel, hotel.add_guest(reservation))

    assert list(eturizem.guest_rows) == [build_key(1, year=2026), expected_key]


def test_guest_of_year_before_set_up_is_not_sent(hotel, account, eturizem):
    reservation = hotel.create_reservation(arrival="2026-12-31", departure="2027-01-02")

    guest = register_guest(hotel, hotel.add_guest(reservation))

    assert guest["registrationProblem"] == "serial_number_unknown"
    assert not eturizem.envelopes


def test_registering_needs_set_up(hotel):
    response = post_registration(hotel, hotel.add_guest(hotel.create_reservation()))

    assert read_error(response) == (422, "registration_not_set_up")


def test_disabled_registration_refuses_guests(hotel, guest):
    update_options(hotel, registrationEnabled=False)

    assert read_error(post_registration(hotel, guest)) == (422, "registration_not_set_up")


def test_guest_cannot_be_registered_before_arrival(hotel, account):
    guest = hotel.add_guest(hotel.create_reservation(arrival="2027-06-11"))

    assert read_error(post_registration(hotel, guest)) == (422, "registration_before_arrival")


def test_guest_of_cancelled_reservation_cannot_be_registered(hotel, reservation, guest):
    hotel.apply_action(reservation, "cancel")

    assert read_error(post_registration(hotel, guest)) == (422, "invalid_transition")


@pytest.mark.parametrize(
    ("fields", "expected_problem"),
    [
        ({"sex": "X"}, "unsupported_sex"),
        ({"documentType": "other"}, "document_kind_required"),
        ({"firstName": "A"}, "invalid_first_name"),
        ({"lastName": "O"}, "invalid_last_name"),
        ({"lastName": "No\uffff"}, "rejected"),
    ],
)
def test_unreportable_value_is_not_sent(hotel, reservation, eturizem, fields, expected_problem):
    guest = register_guest(hotel, hotel.add_guest(reservation, **fields))

    assert guest["registrationProblem"] == expected_problem
    assert not eturizem.envelopes


def test_other_document_is_sent_as_its_kind(hotel, guest, eturizem):
    update_guest(hotel, guest, documentType="other", documentKind="driving_licence")

    register_guest(hotel, guest)

    assert eturizem.guest_rows[build_key(1)]["vrstaDok"] == "V"


@pytest.mark.parametrize(("is_automatic", "expected_status"), [(True, "sent"), (False, "not_sent")])
def test_setting_registers_at_check_in(
    hotel, reservation, guest, send_queued_records, is_automatic, expected_status
):
    update_options(hotel, registerAtCheckIn=is_automatic)

    hotel.apply_action(reservation, "check-in")
    send_queued_records()

    assert reload_guest(hotel, guest)["registrationStatus"] == expected_status


def test_setting_registers_only_guest_added_after_check_in(
    hotel, reservation, guest, send_queued_records, eturizem
):
    hotel.apply_action(reservation, "check-in")
    update_options(hotel, registerAtCheckIn=True)

    hotel.add_guest(reservation, firstName="Jonas")
    send_queued_records()

    assert [row["ime"] for row in eturizem.guest_rows.values()] == ["Jonas"]


def test_log_holds_no_secret(hotel, guest, caplog):
    caplog.set_level(logging.DEBUG)

    register_guest(hotel, guest)

    assert "HTTP Request" in caplog.text
    assert TEST_ACCOUNT["password"] not in caplog.text
    assert guest["documentNumber"] not in caplog.text
