import json
import re

import pytest

from tests.integrations.imports.support import (
    SHEET_ROW,
    import_content,
    import_records,
    list_reservations,
)
from tests.support.clients import read_body
from tests.support.statistics import JUNE, load_statistics

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


@pytest.fixture(autouse=True)
def reservations(hotel, clock):
    channel_body = {"propertyId": hotel.id, "name": "Expedia", "commissionPct": "17.5"}
    channel = read_body(hotel.owner.post("/channels", channel_body))
    moved = hotel.create_reservation(
        arrival="2027-06-12",
        departure="2027-06-15",
        channelId=channel["id"],
        totalPrice="1000.01",
        guestCountry="DE",
        phone="+49 170 1234567",
        note="-10% | regular\nLate arrival",
    )
    hotel.apply_action(moved, "move", unitId=hotel.unit_b_id, fromDate="2027-06-13")
    hotel.apply_action(hotel.create_reservation(), "cancel")
    hotel.apply_action(hotel.create_reservation(), "no-show", releaseNights=True)
    hotel.create_reservation()
    # After midnight at the property, but not in UTC.
    clock.set_time("2027-06-10T22:30:00+00:00")
    hotel.create_reservation(arrival="2027-06-29", departure="2027-07-02", guestCountry="NA")
    clock.advance_time(days=10)


def export_reservations(hotel, dialect="comma"):
    params = {"propertyId": hotel.id, "dialect": dialect, **JUNE}
    return hotel.owner.get("/exports/reservations", params).content


def remove_ids(body):
    return json.loads(UUID_PATTERN.sub("", json.dumps(body)))


def list_details(hotel):
    fields = ("reference", "phone", "note", "createdAt", "nightsReleased", "unitName")
    return sorted([item[field] for field in fields] for item in list_reservations(hotel))


@pytest.mark.parametrize("dialect", ["comma", "semicolon"])
def test_export_imported_into_a_new_property_gives_equal_statistics(hotel, other_hotel, dialect):
    import_content(other_hotel, export_reservations(hotel, dialect))

    assert remove_ids(load_statistics(other_hotel)) == remove_ids(load_statistics(hotel))


def test_missing_booking_date_stays_out_of_the_lead_time(hotel, other_hotel):
    import_records(hotel, SHEET_ROW | {"Arrival": "2027-06-01", "Departure": "2027-06-02"})

    import_content(other_hotel, export_reservations(hotel))

    expected = load_statistics(hotel)["averageLeadTimeDays"]
    assert load_statistics(other_hotel)["averageLeadTimeDays"] == expected


def test_details_of_an_export_carry_over(hotel, other_hotel):
    import_content(other_hotel, export_reservations(hotel))

    assert list_details(other_hotel) == list_details(hotel)


def test_export_imported_into_its_own_property_adds_nothing(hotel):
    counts = import_content(hotel, export_reservations(hotel))

    assert (counts["createCount"], counts["duplicateCount"]) == (0, 5)
