"""Everything in the dump was entered on 10 June."""

from datetime import date
from pathlib import Path

import pytest
from alembic import command
from sqlalchemy import select

from keyrack.core.database import create_blocking_engine
from keyrack.migrations.runner import build_alembic_config, migrate_database
from keyrack.models.reservations import Reservation
from tests.support.databases import create_temporary_database

DUMP_FILE = Path(__file__).with_name("dumps") / "0017.sql"
# Makes "Cancelled" a booking of 1 May, which was restored as "Refunded".
REBOOKING_SQL = """
    UPDATE reservation
    SET created_at = '2027-04-30 22:30+00',
        rebooked_as_id = (SELECT id FROM reservation WHERE main_guest_name = 'Refunded')
    WHERE main_guest_name = 'Cancelled'
"""


@pytest.fixture(scope="module")
def dates_by_name():
    with create_temporary_database() as database_url:
        engine = create_blocking_engine(database_url)
        for revision, sql in [(DUMP_FILE.stem, DUMP_FILE.read_text()), ("0032", REBOOKING_SQL)]:
            command.upgrade(build_alembic_config(database_url), revision)
            with engine.begin() as connection:
                connection.exec_driver_sql(sql)
        migrate_database(database_url)
        query = select(Reservation.main_guest_name, Reservation.booked_on, Reservation.cancelled_on)
        with engine.connect() as connection:
            return {name: tuple(dates) for name, *dates in connection.execute(query)}


@pytest.mark.parametrize(
    ("guest_name", "expected"),
    [
        pytest.param("Lena Hoffmann", (date(2027, 6, 10), None), id="entered before arrival"),
        pytest.param("Left early", (None, None), id="entered after arrival"),
        pytest.param("Marco Rossi", (date(2027, 5, 1), None), id="imported with a date"),
        pytest.param("Ana Novak", (None, None), id="imported without a date"),
        pytest.param("Airbnb", (None, None), id="first import of a feed"),
        pytest.param("Cancelled", (date(2027, 5, 1), date(2027, 6, 10)), id="cancelled"),
        pytest.param("Refunded", (date(2027, 5, 1), None), id="restored"),
    ],
)
def test_upgrade_takes_the_dates_from_the_history(dates_by_name, guest_name, expected):
    assert dates_by_name[guest_name] == expected
