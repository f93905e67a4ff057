"""While one property is locked, as during an import, its requests are bounded and others run."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from keyrack.models.nights import Night
from keyrack.models.payments import Payment
from tests.support.clients import read_body, read_error
from tests.support.databases import count_rows
from tests.support.hotel import PAYMENT_FIELDS, create_hotel
from tests.support.locks import build_property_lock, count_blocked_connections, hold_lock
from tests.support.processes import wait_until

BUSY = (429, "busy")


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=30) as executor:
        yield executor


@pytest.fixture
def post_payment(hotel):
    body = PAYMENT_FIELDS | {"reservationId": hotel.create_reservation()["id"], "amount": "1"}
    return lambda: hotel.owner.post("/payments", body)


def test_write_behind_a_long_lock_is_refused_and_not_stored_later(hotel, database, post_payment):
    with hold_lock(database, build_property_lock(hotel)):
        response = post_payment()

    assert read_error(response) == BUSY
    assert count_rows(database, Payment) == 0


def test_queued_writes_leave_connections_for_another_property(
    hotel, other_hotel, database, executor, post_payment
):
    with hold_lock(database, build_property_lock(hotel)):
        for _ in range(30):
            executor.submit(post_payment)
        wait_until(lambda: count_blocked_connections(database) == 3)

        response = other_hotel.post_reservation()

        assert (response.status_code, count_blocked_connections(database)) == (201, 3)


def test_queued_writes_do_not_hold_up_reads_of_their_property(
    hotel, database, executor, post_payment
):
    with hold_lock(database, build_property_lock(hotel)):
        futures = [executor.submit(post_payment) for _ in range(10)]
        wait_until(lambda: count_blocked_connections(database) == 3)

        hotel.load_resource("/dashboard")

        assert not any(future.done() for future in futures)


def test_exports_beyond_the_queue_are_refused_at_once(hotel, database, executor):
    params = {"propertyId": hotel.id, "from": "2027-06-01", "to": "2027-06-30"}

    with hold_lock(database, text(f"LOCK TABLE {Night.__tablename__}")):
        futures = [executor.submit(hotel.owner.get, "/exports/nights", params) for _ in range(6)]
        wait_until(lambda: sum(future.done() for future in futures) == 2)

    assert sorted(future.result().status_code for future in futures) == [200] * 4 + [429] * 2


def test_queued_statistics_do_not_hold_up_other_reads_of_their_property(hotel, database, executor):
    period = {"from": "2027-06-01", "to": "2027-06-30"}

    with hold_lock(database, text(f"LOCK TABLE {Night.__tablename__}")):
        futures = [executor.submit(hotel.load_resource, "/stats", period) for _ in range(6)]
        wait_until(lambda: count_blocked_connections(database) == 2)

        hotel.load_resource("/channels")

        assert not any(future.done() for future in futures)


def test_queued_writes_do_not_hold_up_another_property_of_the_same_owner(
    hotel, owner, database, executor, post_payment
):
    second_hotel = create_hotel(owner, name="Hotel Planina")

    with hold_lock(database, build_property_lock(hotel)):
        futures = [executor.submit(post_payment) for _ in range(10)]
        wait_until(lambda: count_blocked_connections(database) == 3)

        read_body(owner.post("/channels", {"propertyId": second_hotel.id, "name": "Agency"}))

        assert not any(future.done() for future in futures)
