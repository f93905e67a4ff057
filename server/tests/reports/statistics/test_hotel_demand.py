"""Values that an independent calculation gave for two real hotels."""

import os
from datetime import date
from pathlib import Path

import pytest

from benchmarks.hotel_demand import import_hotel, read_bookings
from tests.support.hotel import load_hotel
from tests.support.statistics import load_pace, load_statistics

SAMPLES_DIRECTORY = os.environ.get("SAMPLES_DIRECTORY")

pytestmark = pytest.mark.skipif(not SAMPLES_DIRECTORY, reason="SAMPLES_DIRECTORY is not set")


def import_periods(owner, hotel_name, *periods):
    """Import only the stays that overlap `periods`, which hold every night that a test reads."""
    archive_path = Path(SAMPLES_DIRECTORY, "hotel-demand", "hotel_bookings.csv.zip")
    bookings = [
        booking
        for booking in read_bookings(archive_path, hotel_name)
        if any(booking.arrival <= last and booking.departure > first for first, last in periods)
    ]

    def post(path, **options):
        return owner.request("POST", path, **options)

    return load_hotel(owner, import_hotel(post, hotel_name, bookings))


def test_resort_has_the_reference_values(owner):
    hotel = import_periods(
        owner,
        "Resort Hotel",
        (date(2016, 7, 12), date(2016, 9, 22)),
        (date(2017, 5, 7), date(2017, 7, 2)),
        (date(2017, 8, 1), date(2017, 8, 31)),
    )
    august_2016 = {"from": "2016-08-01", "to": "2016-08-31"}
    august_2017 = {"from": "2017-08-01", "to": "2017-08-31"}
    week_later = load_pace(hotel, **august_2016, asOf="2016-05-08")
    year_later = load_pace(hotel, **august_2017, asOf="2017-05-01")

    assert load_pace(hotel, **august_2016, asOf="2016-05-01")["bookedNights"] == 4223
    assert (week_later["bookedNights"], week_later["pickupNights"]) == (4261, 38)
    assert load_statistics(hotel, *august_2016.values())["soldNights"] == 5612
    assert (year_later["bookedNights"], year_later["lastYearBookedNights"]) == (4220, 4217)
    assert year_later["lastYear"]["finalNights"] == 5615
    assert load_pace(hotel, **august_2017, asOf="2017-07-02")["forecast"]["nights"] == 5491


def test_city_hotel_has_the_reference_values(owner):
    hotel = import_periods(
        owner,
        "City Hotel",
        (date(2016, 2, 15), date(2016, 4, 3)),
        (date(2016, 12, 10), date(2017, 2, 4)),
        (date(2017, 3, 6), date(2017, 3, 12)),
    )
    week = {"from": "2017-03-06", "to": "2017-03-12"}
    pace = load_pace(hotel, **week, asOf="2017-02-04")

    assert (pace["bookedNights"], pace["lastYearBookedNights"]) == (1219, 833)
    assert pace["lastYear"]["finalNights"] == 1286
    assert pace["forecast"]["nights"] == 1348
    assert load_statistics(hotel, *week.values())["soldNights"] == 1440
