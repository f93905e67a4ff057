import csv
from unittest.mock import ANY

from tests.support.registration import register_guest


def export_june(hotel):
    params = {"propertyId": hotel.id, "from": "2027-06-01", "to": "2027-06-30"}
    response = hotel.owner.get("/registration/guest-book", params)
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


def test_guest_book_lists_registered_guest(hotel, reservation, registered_guest):
    assert export_june(hotel) == [
        {
            "Facility ID": "4711",
            "Serial number": "1",
            "First name": "Lena",
            "Last name": "Hoffmann",
            "Date of birth": "1988-03-14",
            "Sex": "F",
            "Citizenship": "DE",
            "Document": "passport",
            "Document number": "C01X00T47",
            "Arrival": "2027-06-10",
            "Arrival time": "12:00",
            "Departure": "2027-06-12",
            "Tax category": "0",
            "Tourist and promotion tax": "6.26",
            "Reference": reservation["reference"],
            "Registration": "sent",
            "Receipt": ANY,
        }
    ]


def test_guest_book_lists_unregistered_guest_who_checked_in(hotel):
    hotel.create_checked_in_reservation()

    assert [row["Registration"] for row in export_june(hotel)] == ["not_sent"]


def test_guest_book_omits_guest_who_has_not_arrived(hotel, guest):
    assert export_june(hotel) == []


def test_guest_book_omits_other_properties(hotel, other_hotel):
    other_hotel.create_checked_in_reservation()

    assert export_june(hotel) == []


def test_guest_book_has_the_reported_date_of_an_arrival_after_midnight(hotel, guest, clock):
    clock.set_time("2027-06-10T22:30:00Z")
    register_guest(hotel, guest)

    [row] = export_june(hotel)

    assert (row["Arrival"], row["Arrival time"]) == ("2027-06-11", "00:30")


def test_guest_book_has_the_real_departure(hotel):
    hotel.apply_action(hotel.create_checked_in_reservation(arrival="2027-06-08"), "check-out")

    assert [row["Departure"] for row in export_june(hotel)] == ["2027-06-10"]
