"""Imports the calendars in SAMPLES_DIRECTORY, each on a date on which it was current."""

import os
from pathlib import Path

import pytest
from sqlalchemy import select

from keyrack.models.blocks import Block
from tests.support.feeds import list_reservations, list_stay_dates

SAMPLES_DIRECTORY = os.environ.get("SAMPLES_DIRECTORY")

pytestmark = pytest.mark.skipif(not SAMPLES_DIRECTORY, reason="SAMPLES_DIRECTORY is not set.")


@pytest.fixture
def import_sample(airbnb, hotel, network, clock, database):
    """Return the dates of the reservations, and the first night of each block."""

    def sync_file(name, today):
        clock.set_time(f"{today}T08:00:00Z")
        network.set_response(content=Path(SAMPLES_DIRECTORY, "icalendar", name).read_bytes())
        assert airbnb.sync_now()["status"] == "synced"
        first_nights = database.scalars(select(Block.first_date).order_by(Block.first_date))
        return list_stay_dates(hotel), [night.isoformat() for night in first_nights]

    return sync_file


def test_airbnb_2022_export(import_sample, hotel):
    stays, blocks = import_sample("airbnb_2022_export.ics", "2022-09-20")

    assert (len(stays), len(blocks)) == (8, 13)
    assert stays[4] == ("2022-10-22", "2022-11-22")
    assert list_reservations(hotel)[0]["externalReference"] == "HMTEST0001"


def test_airbnb_2020_export(import_sample, hotel):
    stays, blocks = import_sample("airbnb_2020_export.ics", "2020-07-03")

    assert (stays, blocks) == ([("2020-08-02", "2020-08-12")], ["2020-07-03"])
    assert list_reservations(hotel)[0]["externalReference"] == "HMTEST0001"


def test_airbnb_back_to_back(import_sample):
    stays, blocks = import_sample("airbnb_back_to_back.ics", "2026-10-01")

    assert stays == [("2026-10-27", "2026-10-30"), ("2026-10-30", "2026-11-02")]
    assert blocks == ["2026-11-05"]


def test_vrbo_french_export(import_sample, hotel):
    _, blocks = import_sample("vrbo_french_export.ics", "2020-02-01")

    names = [reservation["mainGuestName"] for reservation in list_reservations(hotel)]
    assert names == ["Guest3", "Guest4", "Airbnb", "Guest5"]
    assert blocks == ["2020-02-29"]


def test_booking_single_event(import_sample):
    stays, blocks = import_sample("booking_single_event.ics", "2026-07-12")

    assert (stays, blocks) == ([("2026-07-12", "2026-07-24")], [])


def test_google_unbounded_rule_blocks_a_year_of_weekdays(import_sample):
    stays, blocks = import_sample("google_tzid_rrule.ics", "2016-10-31")

    assert stays == []
    assert (len(blocks), blocks[0], blocks[-1]) == (263, "2016-10-31", "2017-11-01")


def test_google_invalid_exdate(import_sample):
    stays, blocks = import_sample("google_invalid_exdate.ics", "2008-03-01")

    assert stays == []
    assert blocks == [f"2008-03-{day:02}" for day in range(3, 24) if day != 11]


def test_google_recurrence_override(import_sample):
    stays, blocks = import_sample("google_recurrence_override.ics", "2023-06-29")

    assert stays == []
    assert blocks == [f"2023-08-{day:02}" for day in (8, 10, 14, 16, 22, 24)]


def test_empty_calendar_with_a_byte_order_mark(import_sample):
    assert import_sample("bom_empty.ics", "2027-06-10") == ([], [])
