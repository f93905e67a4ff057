"""In the dump, the stay named Airbnb came from a feed and never had a guest's name."""

from pathlib import Path

from sqlalchemy import select

from keyrack.core.database import create_blocking_engine
from keyrack.models.reservations import Reservation
from tests.migrations.upgrades import create_upgraded_database

DUMP_FILE = Path(__file__).with_name("dumps") / "0017.sql"
# The name "Direct" stands for the erased booker. A payment follows the erasure.
ERASURE_SQL = """
    UPDATE public.reservation
    SET main_guest_name = 'Direct', contact_id = NULL, version = version + 1
    WHERE main_guest_name ~ 'Weber';
    INSERT INTO public.history_entry (reservation_id, action, version, created_at)
    SELECT id, 'payment_added', version, now() FROM public.reservation
    WHERE main_guest_name = 'Direct'
"""
PLACEHOLDER_EDIT_SQL = """
    UPDATE public.reservation SET version = version + 1 WHERE main_guest_name = 'Airbnb';
    INSERT INTO public.history_entry (reservation_id, action, version, created_at)
    SELECT id, 'edited', version, now() FROM public.reservation WHERE main_guest_name = 'Airbnb'
"""


def list_marked_names(extra_sql):
    query = select(Reservation.main_guest_name).where(Reservation.is_booker_erased)
    with (
        create_upgraded_database(DUMP_FILE, extra_sql) as database_url,
        create_blocking_engine(database_url).connect() as connection,
    ):
        return connection.scalars(query).all()


def test_booker_who_was_erased_before_the_upgrade_is_marked():
    assert list_marked_names(ERASURE_SQL) == ["Direct"]


def test_edited_stay_that_never_had_a_name_is_not_marked():
    assert list_marked_names(PLACEHOLDER_EDIT_SQL) == []
