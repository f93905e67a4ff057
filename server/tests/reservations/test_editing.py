"""Unless a test changes it, the stay is in unit A from 10 to 12 June and costs 200.00."""

import pytest

from keyrack.models.reservations import Reservation
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.hotel import PROPERTY_BODY, build_update_body
from tests.support.nights import list_night_amounts


@pytest.fixture
def reservation(hotel):
    return hotel.create_reservation(phone="+49 555 010 2030")


def test_edit_is_stored(hotel, reservation):
    hotel.update_reservation(reservation, note="Late arrival")

    assert hotel.reload_reservation(reservation)["note"] == "Late arrival"


def test_edit_increments_version(hotel, reservation):
    assert hotel.update_reservation(reservation, note="Late arrival")["version"] == 2


def test_edit_without_change_keeps_version(hotel, reservation):
    assert hotel.update_reservation(reservation)["version"] == 1


def test_omitted_field_keeps_its_value(hotel, reservation):
    assert hotel.update_reservation(reservation, adults=1)["phone"] == "+49 555 010 2030"


def test_blank_field_is_cleared(hotel, reservation):
    assert hotel.update_reservation(reservation, phone="")["phone"] is None


def test_longer_stay_keeps_agreed_price(hotel, reservation):
    assert hotel.update_reservation(reservation, departure="2027-06-13")["totalPrice"] == "200.00"


def test_longer_stay_splits_price_over_all_nights(hotel, reservation, database):
    hotel.update_reservation(reservation, departure="2027-06-13")

    assert list_night_amounts(database, reservation) == ["66.67", "66.67", "66.66"]


@pytest.mark.parametrize(
    ("changes", "expected_estimated"), [({"totalPrice": "200"}, False), ({"note": "Dog"}, True)]
)
def test_only_entered_price_confirms_estimate(
    hotel, reservation, database, changes, expected_estimated
):
    database.get_one(Reservation, reservation["id"]).price_estimated = True
    database.commit()

    assert hotel.update_reservation(reservation, **changes)["priceEstimated"] is expected_estimated


def test_stay_can_shift_over_its_own_nights(hotel, reservation):
    response = hotel.put_reservation(reservation, arrival="2027-06-11", departure="2027-06-13")

    assert read_body(response)["arrival"] == "2027-06-11"


def test_change_of_unit_frees_previous_unit(hotel, reservation):
    hotel.update_reservation(reservation, unitId=hotel.unit_b_id)

    assert hotel.create_reservation()["unitName"] == "Unit A"


def test_overlapping_edit_stores_nothing(hotel, reservation):
    hotel.create_reservation(arrival="2027-06-12", departure="2027-06-14")

    response = hotel.put_reservation(reservation, departure="2027-06-13", note="One more night")

    assert read_error(response) == (422, "overlap")
    assert hotel.reload_reservation(reservation) == reservation


def test_staff_cannot_override_restrictions(staff, reservation):
    body = build_update_body(reservation, overrideRestrictions=True)

    assert read_error(staff.put(f"/reservations/{reservation['id']}", body)) == (403, "forbidden")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("departure", "2027-06-10"),
        ("departure", "2028-06-10"),
        ("adults", 3),
        ("totalPrice", "-1"),
        ("totalPrice", "10.005"),
        pytest.param("note", "x" * 2001, id="note-too-long"),
    ],
)
def test_invalid_field_is_reported_and_nothing_is_stored(hotel, reservation, field, value):
    response = hotel.put_reservation(reservation, **{field: value})

    assert list(read_field_errors(response)) == [field]
    assert hotel.reload_reservation(reservation) == reservation


def test_unit_of_another_property_is_refused(hotel, other_hotel, reservation):
    response = hotel.put_reservation(reservation, unitId=other_hotel.unit_a_id)

    assert read_field_errors(response) == {"unitId": "not_found"}


def test_channel_of_another_property_is_refused(hotel, other_hotel, reservation):
    response = hotel.put_reservation(reservation, channelId=other_hotel.find_channel_id("Airbnb"))

    assert read_field_errors(response) == {"channelId": "not_found"}


def test_dates_of_cancelled_reservation_are_final(hotel, reservation):
    cancelled = hotel.apply_action(reservation, "cancel")

    response = hotel.put_reservation(cancelled, departure="2027-06-13")

    assert read_error(response) == (422, "invalid_transition")


def test_editing_cancelled_reservation_holds_no_nights(hotel, reservation, database):
    hotel.update_reservation(hotel.apply_action(reservation, "cancel"), note="Flight cancelled")

    assert list_night_amounts(database, reservation) == []


def test_arrival_of_checked_in_stay_cannot_move_to_future(hotel):
    response = hotel.put_reservation(hotel.create_checked_in_reservation(), arrival="2027-06-11")

    assert read_field_errors(response) == {"arrival": "arrival_after_check_in"}


def test_checked_in_stay_can_be_extended_after_time_zone_change(hotel):
    reservation = hotel.create_checked_in_reservation()
    # It is still 9 June there, so the unchanged arrival is now in the future.
    body = PROPERTY_BODY | {"timeZone": "Pacific/Pago_Pago"}
    read_body(hotel.owner.put(f"/properties/{hotel.id}", body))

    edited = hotel.update_reservation(reservation, departure="2027-06-13")

    assert edited["departure"] == "2027-06-13"
