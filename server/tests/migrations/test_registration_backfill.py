"""The dump has two facilities, one guest whom eTurizem accepted and one who was not sent."""

import pytest
from sqlalchemy import select

from keyrack.core.database import create_blocking_engine
from keyrack.integrations.eturizem.restores import AWAITS_CONFIRMATION
from keyrack.models.guests import Guest
from keyrack.models.registration import MonthlyReport, RegistrationAccount
from tests.migrations.test_upgrade import DUMP_FILES, create_upgraded_database

REPORT_SQL = """
    INSERT INTO public.monthly_report (
        property_id, month, facility_id, operating_status,
        extra_bed_count, sold_night_count, open_day_count, sent_at
    )
    SELECT id, '2027-05-01', 4711, 11, 0, 4, 31, created_at FROM public.property
"""


@pytest.fixture(scope="module")
def connection():
    with (
        create_upgraded_database(DUMP_FILES[0], REPORT_SQL) as database_url,
        create_blocking_engine(database_url).connect() as connection,
    ):
        yield connection


@pytest.mark.parametrize(("data_age", "is_stopped"), [("5 minutes", False), ("1 day", True)])
def test_upgrade_of_old_data_counts_as_a_restore(data_age, is_stopped):
    aging_sql = f"""
        UPDATE public.history_entry SET created_at = now() - interval '{data_age}';
        UPDATE public.calendar_feed SET last_imported_at = NULL;
        DELETE FROM public.device_session
    """
    query = select(RegistrationAccount.facility_id, AWAITS_CONFIRMATION)

    with (
        create_upgraded_database(DUMP_FILES[0], aging_sql) as database_url,
        create_blocking_engine(database_url).connect() as connection,
    ):
        assert connection.execute(query).all() == [(4711, is_stopped)]


def test_upgrade_marks_only_the_accepted_guest_as_reported(connection):
    assert connection.scalars(select(Guest.last_name).where(Guest.is_reported)).all() == [
        "Hoffmann"
    ]


def test_upgrade_takes_the_sent_figures_as_the_counted_ones(connection):
    query = select(MonthlyReport.counted_sold_night_count, MonthlyReport.counted_open_day_count)

    assert connection.execute(query).all() == [(4, 31)]
