import pytest


def list_offline_reservations(hotel):
    return hotel.load_resource("/offline/reservations")["items"]


@pytest.mark.parametrize(
    ("arrival", "departure", "expected_count"),
    [
        ("2027-06-08", "2027-06-09", 0),
        ("2027-06-08", "2027-06-10", 1),
        ("2027-06-08", "2027-06-15", 1),
        ("2027-06-11", "2027-06-15", 1),
        ("2027-06-12", "2027-06-15", 0),
    ],
)
def test_only_stays_of_today_and_tomorrow_are_listed(hotel, arrival, departure, expected_count):
    hotel.create_reservation(arrival=arrival, departure=departure)

    assert len(list_offline_reservations(hotel)) == expected_count


def test_overdue_checked_in_stay_is_listed(hotel):
    hotel.create_checked_in_reservation(arrival="2027-06-01", departure="2027-06-03")

    assert len(list_offline_reservations(hotel)) == 1


def test_cancelled_stay_is_not_listed(hotel):
    hotel.apply_action(hotel.create_reservation(), "cancel")

    assert list_offline_reservations(hotel) == []


def test_stay_of_another_property_is_not_listed(hotel, other_hotel):
    other_hotel.create_checked_in_reservation()

    assert list_offline_reservations(hotel) == []


def test_items_equal_reservation_details(hotel):
    paid_stay = hotel.create_reservation(unitId=hotel.unit_b_id, arrival="2027-06-11")
    hotel.add_payment(paid_stay)
    stay_with_guest = hotel.create_checked_in_reservation()

    assert list_offline_reservations(hotel) == [
        hotel.reload_reservation(paid_stay),
        hotel.reload_reservation(stay_with_guest),
    ]
