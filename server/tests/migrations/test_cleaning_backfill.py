"""In the dump, only Weber was checked out."""

import pytest
from sqlalchemy import select

from keyrack.core.database import create_blocking_engine
from keyrack.models.cleaning import CleaningEvent
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from tests.migrations.test_upgrade import DUMP_FILES
from tests.migrations.upgrades import create_upgraded_database


@pytest.fixture(scope="module")
def connection():
    with (
        create_upgraded_database(DUMP_FILES[0]) as database_url,
        create_blocking_engine(database_url).connect() as connection,
    ):
        yield connection


def test_upgrade_takes_the_check_out_time_from_the_history(connection):
    query = select(Reservation.main_guest_name).where(Reservation.checked_out_at.is_not(None))

    assert connection.scalars(query).all() == ["Jonas Weber"]


def test_upgrade_starts_each_unit_as_clean(connection):
    query = select(CleaningEvent.status).outerjoin_from(Unit, CleaningEvent)

    assert set(connection.scalars(query)) == {"clean"}


def test_upgrade_hides_the_first_steps_of_a_property_with_reservations(connection):
    query = select(Property.first_steps_hidden).join_from(Property, Reservation)

    assert set(connection.scalars(query)) == {True}
