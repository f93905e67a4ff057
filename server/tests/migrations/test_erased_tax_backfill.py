"""In the dump, the stay named Erased is checked out, and an erasure kept its tax of 18.75."""

from decimal import Decimal
from pathlib import Path

from sqlalchemy import select

from keyrack.core.database import create_blocking_engine
from keyrack.models.reservations import Reservation
from tests.migrations.upgrades import create_upgraded_database

DUMP_FILE = Path(__file__).with_name("dumps") / "0017.sql"


def load_upgraded_tax(extra_sql):
    query = select(Reservation.tax_amount).filter_by(main_guest_name="Erased")
    with (
        create_upgraded_database(DUMP_FILE, extra_sql) as database_url,
        create_blocking_engine(database_url).connect() as connection,
    ):
        return connection.scalars(query).one()


def test_erased_guests_of_stay_without_check_out_are_taxed_once():
    extra_sql = """
        UPDATE public.reservation SET status = 'checked_in' WHERE main_guest_name = 'Erased'
    """

    assert load_upgraded_tax(extra_sql) == Decimal("18.75")


def test_property_outside_slovenia_gets_no_erased_tax():
    assert load_upgraded_tax("UPDATE public.property SET country_code = 'AT'") == 0
