import pytest

from tests.support.registration import set_up_registration


@pytest.mark.parametrize(("child_ages", "expected"), [([], "9.38"), ([6], "6.26"), ([7], "9.38")])
def test_tax_estimate_follows_age_of_child(hotel, child_ages, expected):
    set_up_registration(hotel)
    reservation = hotel.create_reservation(adults=1, children=1)

    reservation = hotel.update_reservation(reservation, childAges=child_ages)

    assert reservation["touristTax"]["amount"] == expected


def test_removed_child_loses_age(hotel):
    reservation = hotel.create_reservation(adults=1, children=1, childAges=[4])

    assert hotel.update_reservation(reservation, children=0)["childAges"] == []


def test_arrival_time_is_stored(hotel):
    assert hotel.create_reservation(arrivalTime="14:30")["arrivalTime"] == "14:30:00"
