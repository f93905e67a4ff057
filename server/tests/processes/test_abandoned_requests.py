"""The client closes its connection while the server's transaction waits for a lock."""

import httpx
import pytest
from sqlalchemy import text

from keyrack.models.history import HistoryEntry
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation
from tests.integrations.imports.support import SHEET_ROW, build_csv, build_upload, import_records
from tests.processes.support import BLOCKED_BACKEND, build_table_lock
from tests.support.databases import count_rows
from tests.support.processes import wait_until


def abandon_request(hotel, method, path, **options):
    headers = {"Authorization": f"Bearer {hotel.owner.session['accessToken']}"}
    with pytest.raises(httpx.ReadTimeout):
        hotel.owner.http_client.request(method, path, headers=headers, timeout=1, **options)


def test_write_is_not_stored(hotel, cluster, database_engine, database):
    with database_engine.begin() as connection:
        connection.execute(build_table_lock(HistoryEntry))
        abandon_request(hotel, "POST", "/reservations", json=hotel.build_reservation_body())

    wait_until(lambda: "POST /reservations 499" in cluster.log_path.read_text())
    assert count_rows(database, Reservation, property_id=hotel.id) == 0


def test_export_stops_its_query(hotel, cluster, database_engine):
    params = {"propertyId": hotel.id, "from": "2027-06-01", "to": "2027-06-30"}

    with database_engine.begin() as connection:
        connection.execute(text(f"LOCK TABLE {Night.__tablename__}"))
        abandon_request(hotel, "GET", "/exports/nights", params=params)

        wait_until(lambda: "GET /exports/{kind} 499" in cluster.log_path.read_text())
        assert connection.scalar(BLOCKED_BACKEND) is None


def test_import_stops_its_copy_and_can_be_repeated(hotel, cluster, database_engine):
    with database_engine.begin() as connection:
        connection.execute(build_table_lock(Reservation))
        abandon_request(hotel, "POST", "/imports", **build_upload(hotel, build_csv(SHEET_ROW)))

        wait_until(lambda: "POST /imports 499" in cluster.log_path.read_text())
        assert connection.scalar(BLOCKED_BACKEND) is None

    assert import_records(hotel, SHEET_ROW)["createCount"] == 1
