import re
from decimal import Decimal

import pytest

from tests.inventory.units.support import deactivate_unit
from tests.support.clients import read_field_errors
from tests.support.nights import list_night_amounts
from tests.support.rates import insert_day_rate


def test_new_reservation_is_confirmed_at_version_one(hotel):
    reservation = hotel.create_reservation()

    assert (reservation["status"], reservation["version"]) == ("confirmed", 1)


def test_reference_is_short_code(hotel):
    assert re.fullmatch(r"KR-[2-9A-Z]{6}", hotel.create_reservation()["reference"])


def test_channel_defaults_to_direct(hotel):
    assert hotel.create_reservation()["channelName"] == "Direct"


def test_stored_reservation_equals_creation_response(hotel):
    reservation = hotel.create_reservation(guestCountry="DE", phone="+49 30 1234", note="Late")

    assert hotel.reload_reservation(reservation) == reservation


def test_blank_optional_field_is_stored_as_null(hotel):
    assert hotel.create_reservation(email=" ")["email"] is None


def test_default_price_sums_day_rates_and_base_price(hotel, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-06-11", price=Decimal("80.50"))

    assert hotel.create_reservation()["totalPrice"] == "180.50"


def test_default_price_excludes_departure_day(hotel, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-06-12", price=Decimal("999.00"))

    assert hotel.create_reservation(departure="2027-06-12")["totalPrice"] == "200.00"


def test_day_rate_without_price_uses_base_price(hotel, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-06-11", min_stay=2)

    assert hotel.create_reservation()["totalPrice"] == "200.00"


def test_zero_price_is_not_replaced_by_default(hotel):
    assert hotel.create_reservation(totalPrice="0")["totalPrice"] == "0.00"


def test_total_is_split_over_nights(hotel, database):
    reservation = hotel.create_reservation(departure="2027-06-13", totalPrice="100.00")

    assert list_night_amounts(database, reservation) == ["33.34", "33.33", "33.33"]


def test_past_dates_are_accepted(hotel):
    reservation = hotel.create_reservation(arrival="2026-01-01", departure="2026-01-03")

    assert (reservation["arrival"], reservation["status"]) == ("2026-01-01", "confirmed")


def test_stay_of_365_nights_is_accepted(hotel):
    reservation = hotel.create_reservation(arrival="2027-01-01", departure="2028-01-01")

    assert reservation["totalPrice"] == "36500.00"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"departure": "2027-06-10"}, {"departure": "invalid_night_count"}),
        ({"departure": "2027-06-09"}, {"departure": "invalid_night_count"}),
        ({"departure": "2028-06-10"}, {"departure": "invalid_night_count"}),
        ({"arrival": "0027-06-10"}, {"arrival": "date_out_of_range"}),
        ({"adults": 0}, {"adults": "greater_than_equal"}),
        ({"adults": 2, "children": 1}, {"adults": "too_many_guests"}),
        ({"totalPrice": "-1"}, {"totalPrice": "greater_than_equal"}),
        ({"totalPrice": "NaN"}, {"totalPrice": "finite_number"}),
        ({"totalPrice": "10.001"}, {"totalPrice": "too_many_decimals"}),
        ({"mainGuestName": "x" * 101}, {"mainGuestName": "string_too_long"}),
        ({"mainGuestName": "a\0b"}, {"mainGuestName": "string_pattern_mismatch"}),
        ({"note": "x" * 2001}, {"note": "string_too_long"}),
        ({"guestCountry": "ZZ"}, {"guestCountry": "unknown_country"}),
        ({"email": "lena"}, {"email": "value_error"}),
    ],
)
def test_invalid_reservation_is_refused_and_not_stored(hotel, fields, expected):
    response = hotel.post_reservation(**fields)

    assert read_field_errors(response) == expected
    assert hotel.load_resource("/reservations")["items"] == []


def test_channel_of_another_property_is_refused(hotel, other_hotel):
    response = hotel.post_reservation(channelId=other_hotel.find_channel_id("Airbnb"))

    assert read_field_errors(response) == {"channelId": "not_found"}


def test_night_outside_service_dates_is_refused(hotel):
    deactivate_unit(hotel, hotel.unit_a_id, "2027-06-11")

    response = hotel.post_reservation(overrideRestrictions=True)

    assert read_field_errors(response) == {"unitId": "unit_not_in_service"}


def test_used_reference_is_replaced(hotel, monkeypatch):
    random_numbers = iter([0, 0, 1])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(random_numbers))
    hotel.create_reservation()

    assert hotel.create_reservation(unitId=hotel.unit_b_id)["reference"] == "KR-322222"


def test_note_keeps_characters_that_json_escapes(hotel):
    note = 'Cot for "Žiga" \\ 50% 👶\nLate arrival'

    assert hotel.create_reservation(note=note)["note"] == note


def test_hold_time_with_an_offset_of_20_hours_is_stored(hotel):
    option = hotel.create_reservation(holdUntil="2027-06-10T05:00:00-20:00")

    assert option["holdUntil"] == "2027-06-11T01:00:00Z"
