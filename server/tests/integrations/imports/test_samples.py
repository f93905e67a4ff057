import os
from pathlib import Path

import pytest

from tests.integrations.imports.support import load_preview, pick_fields

SAMPLES_DIRECTORY = os.environ.get("SAMPLES_DIRECTORY")

pytestmark = pytest.mark.skipif(not SAMPLES_DIRECTORY, reason="SAMPLES_DIRECTORY is not set")


def preview_sample(hotel, name):
    path = Path(SAMPLES_DIRECTORY, "exports", f"{name}.synthetic.csv")
    return load_preview(hotel, path.read_bytes())["rows"]


def test_booking_com_sample(hotel):
    expected = {
        "externalReference": "1000000001",
        "mainGuestName": "Guest One",
        "arrival": "2027-06-29",
        "departure": "2027-07-02",
        "adults": 2,
        "children": 3,
        "totalPrice": "426.63",
        "commissionPct": "15.00",
        "guestCountry": "DE",
        "note": "Late arrival\nCot & parking",
        "createdAt": "2026-12-09T00:26:33+01:00",
        "channelName": "Booking.com",
    }

    rows = preview_sample(hotel, "booking_reservations_26col")

    assert pick_fields(rows[0], expected) == expected


def test_booking_com_sample_row_for_three_rooms(hotel):
    rows = preview_sample(hotel, "booking_reservations_26col")

    assert [(row["listingName"], row["totalPrice"], row["adults"]) for row in rows[2:]] == [
        ("Double Room", "333.34", 2),
        ("Twin Room", "333.33", 2),
        ("Family Room", "333.33", 2),
    ]


def test_booking_com_sample_of_several_properties(hotel):
    expected = {"arrival": "2027-07-12", "totalPrice": "360.50", "commissionPct": "16.40"}

    rows = preview_sample(hotel, "booking_multi_property_12col")

    assert pick_fields(rows[0], expected) == expected


@pytest.mark.parametrize("date_order", ["day_first", "month_first"])
def test_airbnb_sample(hotel, date_order):
    rows = preview_sample(hotel, f"airbnb_reservations_{date_order}")

    assert [(row["arrival"], row["status"], row["totalPrice"]) for row in rows[:2]] == [
        ("2027-04-03", "checked_out", "1096.50"),
        ("2027-05-01", "cancelled", "0.00"),
    ]
