"""Today is 10 June. Unless a test changes it, the stay is from 8 to 12 June."""

import pytest
from sqlalchemy import select

from keyrack.models.reservations import Reservation
from tests.support.clients import read_body


@pytest.fixture
def reservation(hotel):
    return hotel.create_checked_in_reservation(arrival="2027-06-08")


def load_actual_departure(database, reservation):
    query = select(Reservation.actual_departure).where(Reservation.id == reservation["id"])
    return database.scalar(query).isoformat()


@pytest.mark.parametrize("shorten_stay", [False, True])
def test_early_check_out_stores_today(hotel, reservation, database, shorten_stay):
    hotel.apply_action(reservation, "check-out", shortenStay=shorten_stay)

    assert load_actual_departure(database, reservation) == "2027-06-10"


def test_check_out_on_the_arrival_day_stores_the_next_day(hotel, database):
    reservation = hotel.create_checked_in_reservation(arrival="2027-06-10")

    hotel.apply_action(reservation, "check-out")

    assert load_actual_departure(database, reservation) == "2027-06-11"


def test_late_check_out_stores_the_booked_departure(hotel, reservation, database, clock):
    clock.advance_time(days=3)

    hotel.apply_action(reservation, "check-out")

    assert load_actual_departure(database, reservation) == "2027-06-12"


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"departure": "2027-06-09"}, "2027-06-09"),
        ({"departure": "2027-06-13"}, "2027-06-10"),
        ({"arrival": "2027-06-10"}, "2027-06-11"),
    ],
)
def test_actual_departure_stays_within_edited_dates(
    hotel, reservation, database, changes, expected
):
    checked_out = hotel.apply_action(reservation, "check-out")

    read_body(hotel.put_reservation(checked_out, **changes))

    assert load_actual_departure(database, reservation) == expected


def test_undone_edit_restores_the_day_of_the_check_out(hotel, reservation, database):
    checked_out = hotel.apply_action(reservation, "check-out")
    shortened = read_body(hotel.put_reservation(checked_out, departure="2027-06-09"))

    read_body(hotel.put_reservation(shortened, departure="2027-06-12"))

    assert load_actual_departure(database, reservation) == "2027-06-10"
