"""In the dump, Weber arrived and was checked out on 10 June. The other stays were not."""

from datetime import date

from sqlalchemy import select

from keyrack.core.database import create_blocking_engine
from keyrack.models.reservations import Reservation
from tests.migrations.test_upgrade import DUMP_FILES, create_upgraded_database


def test_upgrade_takes_the_actual_departure_from_the_local_day_of_the_check_out():
    extra_sql = """
        UPDATE public.reservation SET departure = '2027-06-15' WHERE main_guest_name ~ 'Weber';
        UPDATE public.history_entry SET created_at = '2027-06-11 22:30+00'
        WHERE action = 'checked_out'
    """
    query = select(Reservation.main_guest_name, Reservation.actual_departure).where(
        Reservation.actual_departure.is_not(None)
    )

    with (
        create_upgraded_database(DUMP_FILES[0], extra_sql) as database_url,
        create_blocking_engine(database_url).connect() as connection,
    ):
        assert connection.execute(query).all() == [("Jonas Weber", date(2027, 6, 12))]
