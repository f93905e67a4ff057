"""One server process gets SIGKILL in the middle of a write. `hotel` uses the surviving one."""

from datetime import date

import pytest
from sqlalchemy import select

from dev.server.eturizem.service import TIMEOUT
from keyrack.integrations.eturizem.delivery import LEASE_DURATION
from keyrack.models.history import HistoryEntry
from keyrack.models.imports import ImportedRow
from keyrack.models.nights import Night
from keyrack.models.rates import DayRate
from keyrack.models.reservations import Reservation
from tests.integrations.imports.support import SHEET_ROW, import_records, list_reservations
from tests.processes.support import build_stay_dates, build_table_lock, suspend_write
from tests.support.bulk_edit import apply_bulk_edit
from tests.support.clients import read_body
from tests.support.databases import count_rows
from tests.support.processes import wait_until
from tests.support.registration import build_key, register_guest, reload_guest, set_up_registration

JULY = {"first_date": "2027-07-01", "last_date": "2027-07-31"}
IMPORTED_RECORDS = [
    SHEET_ROW | {"Arrival": dates["arrival"], "Departure": dates["departure"]}
    for dates in map(build_stay_dates, range(20))
]


@pytest.fixture
def failing_server(cluster):
    with cluster.run_server() as server:
        yield server


def book_stay(hotel, index):
    body = hotel.build_reservation_body(**build_stay_dates(index))
    headers = {"Idempotency-Key": f"stay-{index}"}
    return read_body(hotel.owner.post("/reservations", body, headers=headers))["id"]


def test_repeating_a_killed_burst_stores_each_booking_once(
    hotel, failing_server, executor, database_engine, database
):
    failing_hotel = failing_server.bind_hotel(hotel)

    def start_bookings(indexes):
        return [executor.submit(book_stay, failing_hotel, index) for index in indexes]

    acknowledged_ids = [booking.result() for booking in start_bookings(range(8))]
    lock = build_table_lock(HistoryEntry)
    with suspend_write(database_engine, lock, lambda: start_bookings(range(8, 16))):
        failing_server.kill_process()

    assert {item["id"] for item in list_reservations(hotel)} == set(acknowledged_ids)
    repeated_ids = [book_stay(hotel, index) for index in range(16)]
    assert repeated_ids[:8] == acknowledged_ids
    assert count_rows(database, Reservation, property_id=hotel.id) == 16
    assert count_rows(database, Night, property_id=hotel.id) == 32


def test_killed_bulk_edit_changes_no_day(
    hotel, failing_server, executor, database_engine, database
):
    failing_hotel = failing_server.bind_hotel(hotel)
    apply_bulk_edit(failing_hotel, {"price": "80"}, **JULY)
    prices = select(DayRate.price).where(DayRate.unit_id == hotel.unit_a_id)

    with suspend_write(
        database_engine,
        prices.where(DayRate.date == date(2027, 7, 16)).with_for_update(),
        lambda: executor.submit(apply_bulk_edit, failing_hotel, {"price": "95"}, **JULY),
    ):
        failing_server.kill_process()

    assert database.scalars(prices).all() == [80] * 31


def test_killed_import_stores_nothing_and_can_be_repeated(
    hotel, failing_server, executor, database_engine
):
    failing_hotel = failing_server.bind_hotel(hotel)

    with suspend_write(
        database_engine,
        build_table_lock(ImportedRow),
        lambda: executor.submit(import_records, failing_hotel, *IMPORTED_RECORDS),
    ):
        failing_server.kill_process()

    assert list_reservations(hotel) == []
    assert import_records(hotel, *IMPORTED_RECORDS)["createCount"] == len(IMPORTED_RECORDS)


def test_other_process_completes_killed_registration_without_second_record(
    hotel, failing_server, executor, eturizem, clock
):
    set_up_registration(hotel)
    guest = hotel.add_guest(hotel.create_reservation())
    # The service stores the guest, and then does not answer.
    eturizem.faults.append(TIMEOUT)
    executor.submit(register_guest, failing_server.bind_hotel(hotel), guest)
    wait_until(lambda: eturizem.guest_rows)

    failing_server.kill_process()
    clock.advance_time(seconds=LEASE_DURATION.total_seconds())

    wait_until(lambda: reload_guest(hotel, guest)["registrationStatus"] == "sent")
    assert list(eturizem.guest_rows) == [build_key(1)]
