"""Imports the calendars in SAMPLES_DIRECTORY, each on a date on which it was current."""

import os
from pathlib import Path

import pytest
from sqlalchemy import select, update

from keyrack.models.blocks import Block
from keyrack.models.properties import Property
from tests.support.clients import read_error
from tests.support.feeds import list_reservations, list_stay_dates

SAMPLES_DIRECTORY = os.environ.get("SAMPLES_DIRECTORY")

pytestmark = pytest.mark.skipif(not SAMPLES_DIRECTORY, reason="SAMPLES_DIRECTORY is not set.")


@pytest.fixture
def import_sample(airbnb, hotel, network, clock, database):
    """Return the dates of the reservations, and the first night of each block."""

    def sync_file(name, today, directory="icalendar"):
        clock.set_time(f"{today}T08:00:00Z")
        network.set_response(content=Path(SAMPLES_DIRECTORY, directory, name).read_bytes())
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


def test_one_night_with_check_in_is_exported(import_sample, booking_com):
    import_sample("01-one-night-with-check-in.ics", "2027-06-10", "failing")

    assert booking_com.download_export() == [
        ("11-03", "11-04", "Reserved"),
        ("11-09", "11-11", "Reserved"),
    ]


def test_one_night_with_check_in_cannot_be_sold_again(import_sample, hotel):
    import_sample("01-one-night-with-check-in.ics", "2027-06-10", "failing")

    response = hotel.post_reservation(arrival="2027-11-03", departure="2027-11-04")

    assert read_error(response) == (422, "overlap")


@pytest.mark.parametrize(
    ("bookings_only", "expected"), [(False, "Not available"), (True, "Reserved")]
)
def test_stay_titled_blocked(import_sample, owner, airbnb, booking_com, bookings_only, expected):
    owner.put(airbnb.path, {"bookingsOnly": bookings_only}).raise_for_status()

    import_sample("02-stay-titled-blocked.ics", "2027-06-10", "failing")

    assert booking_com.download_export() == [("11-03", "11-06", expected)]


def test_decorated_titles(import_sample, hotel):
    import_sample("10-decorated-titles.ics", "2027-06-10", "failing")

    stays = list_reservations(hotel)
    assert [(stay["mainGuestName"], stay["externalReference"]) for stay in stays] == [
        ("Mira Vzorec", None),
        ("Airbnb", None),
        ("Tine Primer", None),
        ("Airbnb", "HMTEST0105"),
    ]


@pytest.mark.parametrize("time_zone", ["America/New_York", "Europe/Ljubljana"])
def test_outlook_moved_occurrence(import_sample, database, time_zone):
    database.execute(update(Property).values(time_zone=time_zone))
    database.commit()

    _, blocks = import_sample("11-outlook-moved-occurrence.ics", "2027-06-10", "failing")

    assert blocks == ["2027-11-04", "2027-11-12", "2027-11-18"]
