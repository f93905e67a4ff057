from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from keyrack.models.nights import Night
from tests.support.clients import read_error


@pytest.fixture(autouse=True)
def existing_reservation(hotel):
    return hotel.create_reservation(arrival="2027-06-10", departure="2027-06-12")


@pytest.mark.parametrize(
    ("arrival", "departure"),
    [
        ("2027-06-11", "2027-06-13"),
        ("2027-06-09", "2027-06-11"),
        ("2027-06-10", "2027-06-12"),
        ("2027-06-01", "2027-06-20"),
    ],
)
def test_overlapping_stay_is_refused(hotel, arrival, departure):
    response = hotel.post_reservation(arrival=arrival, departure=departure)

    assert read_error(response) == (422, "overlap")


def test_overlap_error_names_conflicting_reservation(hotel, existing_reservation):
    response = hotel.post_reservation(mainGuestName="Marco Bianchi")

    assert response.json()["conflictingReservation"]["id"] == existing_reservation["id"]


@pytest.mark.parametrize(
    ("arrival", "departure"), [("2027-06-12", "2027-06-14"), ("2027-06-08", "2027-06-10")]
)
def test_back_to_back_stay_is_accepted(hotel, arrival, departure):
    assert hotel.create_reservation(arrival=arrival, departure=departure)["arrival"] == arrival


def test_same_nights_in_another_unit_are_accepted(hotel):
    assert hotel.create_reservation(unitId=hotel.unit_b_id)["unitName"] == "Unit B"


def test_override_does_not_cover_overlap(hotel):
    assert read_error(hotel.post_reservation(overrideRestrictions=True)) == (422, "overlap")


def test_database_refuses_two_reservations_on_one_night(hotel, database):
    hotel.create_reservation(unitId=hotel.unit_b_id)

    with pytest.raises(IntegrityError, match="night_pkey"):
        database.execute(update(Night).values(unit_id=hotel.unit_a_id))


def test_100_simultaneous_requests_create_one_reservation(hotel):
    request_count = 100
    barrier = Barrier(request_count)

    def post_same_nights(_index):
        barrier.wait()
        return read_error(hotel.post_reservation(arrival="2027-07-01", departure="2027-07-04"))

    with ThreadPoolExecutor(request_count) as executor:
        outcomes = Counter(executor.map(post_same_nights, range(request_count)))

    assert outcomes == {(201, None): 1, (422, "overlap"): 99}
