"""Unless a test changes it, a stay in unit A from 10 to 14 June moves to unit B from 12 June."""

import pytest

from tests.inventory.units.support import post_unit
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.rates import insert_day_rate


@pytest.fixture
def reservation(hotel):
    return hotel.create_reservation(departure="2027-06-14")


def post_move(hotel, reservation, **fields):
    body = {"unitId": hotel.unit_b_id, "fromDate": "2027-06-12", **fields}
    return hotel.post_action(reservation, "move", **body)


def get_move_quotes(hotel, reservation, from_date="2027-06-12"):
    path = f"/reservations/{reservation['id']}/move-quotes"
    return hotel.owner.get(path, {"fromDate": from_date})


def read_segments(response):
    return [
        (segment["unitName"], segment["arrival"], segment["departure"])
        for segment in read_body(response)["segments"]
    ]


def test_mid_stay_move_leaves_earlier_nights_in_their_unit(hotel, reservation):
    assert read_segments(post_move(hotel, reservation)) == [
        ("Unit A", "2027-06-10", "2027-06-12"),
        ("Unit B", "2027-06-12", "2027-06-14"),
    ]


def test_move_from_arrival_moves_whole_stay(hotel, reservation):
    response = post_move(hotel, reservation, fromDate="2027-06-10")

    assert read_segments(response) == [("Unit B", "2027-06-10", "2027-06-14")]


def test_move_back_joins_segments(hotel, reservation):
    moved = read_body(post_move(hotel, reservation))

    response = post_move(hotel, moved, unitId=hotel.unit_a_id)

    assert read_segments(response) == [("Unit A", "2027-06-10", "2027-06-14")]


def test_move_frees_later_nights_of_previous_unit(hotel, reservation):
    post_move(hotel, reservation)

    next_stay = hotel.create_reservation(arrival="2027-06-12", departure="2027-06-14")

    assert next_stay["unitName"] == "Unit A"


@pytest.mark.parametrize(("entered_price", "expected_price"), [(None, "400.00"), ("450", "450.00")])
def test_price_changes_only_when_entered(hotel, reservation, entered_price, expected_price):
    moved = read_body(post_move(hotel, reservation, totalPrice=entered_price))

    assert moved["totalPrice"] == expected_price


def test_move_to_booked_unit_is_refused(hotel, reservation):
    hotel.create_reservation(unitId=hotel.unit_b_id, arrival="2027-06-13", departure="2027-06-15")

    assert read_error(post_move(hotel, reservation)) == (422, "overlap")


def test_move_to_smaller_unit_is_refused(hotel):
    family = hotel.create_reservation(unitId=hotel.unit_b_id, departure="2027-06-14", children=1)

    response = post_move(hotel, family, unitId=hotel.unit_a_id)

    assert read_field_errors(response) == {"adults": "too_many_guests"}


@pytest.mark.parametrize("from_date", ["2027-06-09", "2027-06-14"])
def test_move_date_must_be_night_of_stay(hotel, reservation, from_date):
    response = post_move(hotel, reservation, fromDate=from_date)

    assert read_field_errors(response) == {"fromDate": "date_outside_stay"}


@pytest.mark.parametrize(("is_overridden", "expected_status"), [(False, 422), (True, 200)])
def test_move_to_closed_unit_needs_override(
    hotel, reservation, database, is_overridden, expected_status
):
    insert_day_rate(database, hotel.unit_b_id, "2027-06-13", open=False)

    response = post_move(hotel, reservation, overrideRestrictions=is_overridden)

    assert response.status_code == expected_status


def test_cancelled_reservation_cannot_move(hotel, reservation):
    cancelled = hotel.apply_action(reservation, "cancel")

    assert read_error(post_move(hotel, cancelled)) == (422, "invalid_transition")


def test_longer_stay_after_move_extends_both_segments(hotel, reservation):
    moved = read_body(post_move(hotel, reservation))

    response = hotel.put_reservation(moved, arrival="2027-06-09", departure="2027-06-15")

    assert read_segments(response) == [
        ("Unit A", "2027-06-09", "2027-06-12"),
        ("Unit B", "2027-06-12", "2027-06-15"),
    ]


def test_stay_shortened_to_its_first_part_keeps_that_unit(hotel, reservation):
    moved = read_body(post_move(hotel, reservation))

    response = hotel.put_reservation(moved, departure="2027-06-12")

    assert read_segments(response) == [("Unit A", "2027-06-10", "2027-06-12")]


def test_stay_shortened_to_its_first_part_takes_a_third_unit(hotel, reservation):
    moved = read_body(post_move(hotel, reservation))
    unit_id = read_body(post_unit(hotel, name="Unit C"))["id"]

    response = hotel.put_reservation(moved, departure="2027-06-12", unitId=unit_id)

    assert read_segments(response) == [("Unit C", "2027-06-10", "2027-06-12")]


def test_unit_of_shortened_stay_applies_from_its_last_remaining_move(hotel, reservation):
    moved = read_body(post_move(hotel, reservation))
    moved_back = read_body(post_move(hotel, moved, unitId=hotel.unit_a_id, fromDate="2027-06-13"))
    unit_id = read_body(post_unit(hotel, name="Unit C"))["id"]

    response = hotel.put_reservation(moved_back, departure="2027-06-13", unitId=unit_id)

    assert read_segments(response) == [
        ("Unit A", "2027-06-10", "2027-06-12"),
        ("Unit C", "2027-06-12", "2027-06-13"),
    ]


def test_larger_party_must_fit_unit_before_move(hotel, reservation):
    moved = read_body(post_move(hotel, reservation))

    response = hotel.put_reservation(moved, adults=4)

    assert read_field_errors(response) == {"adults": "too_many_guests"}


def test_quote_adds_new_rates_to_earlier_nights(hotel, reservation):
    quotes = read_body(get_move_quotes(hotel, reservation))["items"]

    assert [(quote["unitName"], quote["totalPrice"]) for quote in quotes] == [("Unit B", "500.00")]


def test_quote_of_mid_stay_move_ignores_arrival_restrictions(hotel, reservation, database):
    restrictions = {"open": False, "min_stay": 7, "closed_to_arrival": True}
    insert_day_rate(database, hotel.unit_b_id, "2027-06-12", **restrictions)

    [quote] = read_body(get_move_quotes(hotel, reservation))["items"]

    assert [violation["code"] for violation in quote["violations"]] == ["closed"]


def test_quote_date_must_be_night_of_stay(hotel, reservation):
    response = get_move_quotes(hotel, reservation, "2027-06-14")

    assert read_field_errors(response) == {"fromDate": "date_outside_stay"}


@pytest.mark.parametrize(
    ("day_count", "expected_price"), [(-3, "600.00"), (1, "550.00"), (9, "450.00")]
)
def test_move_quotes_without_a_date_start_at_the_night_nearest_to_today(
    hotel, reservation, clock, day_count, expected_price
):
    clock.advance_time(days=day_count)

    [quote] = read_body(hotel.owner.get(f"/reservations/{reservation['id']}/move-quotes"))["items"]

    assert quote["totalPrice"] == expected_price
