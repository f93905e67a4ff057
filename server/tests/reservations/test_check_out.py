"""Today is 10 June. Unless a test changes it, the stay is in unit A from 8 to 12 June."""

import pytest

from tests.support.clients import read_field_errors
from tests.support.hotel import PAYMENT_FIELDS
from tests.support.nights import list_night_amounts
from tests.support.rates import insert_day_rate


@pytest.fixture
def reservation(hotel):
    return hotel.create_checked_in_reservation(arrival="2027-06-08")


def test_check_out_keeps_dates_by_default(hotel, reservation):
    checked_out = hotel.apply_action(reservation, "check-out")

    assert (checked_out["status"], checked_out["departure"]) == ("checked_out", "2027-06-12")


def test_detail_proposes_early_check_out(hotel, reservation):
    hotel.add_payment(reservation, amount="250")

    assert hotel.reload_reservation(reservation)["earlyCheckOut"] == {
        "departure": "2027-06-10",
        "touristTaxAmount": None,
        "balance": "150.00",
        "reducedPrice": "200.00",
        "reducedBalance": "-50.00",
    }


def test_detail_proposes_no_early_check_out_on_departure_day(hotel, reservation, clock):
    clock.advance_time(days=2)

    assert hotel.reload_reservation(reservation)["earlyCheckOut"] is None


def test_shortened_stay_frees_nights_from_today(hotel, reservation):
    hotel.apply_action(reservation, "check-out", shortenStay=True)

    assert hotel.post_reservation(arrival="2027-06-10").status_code == 201


@pytest.mark.parametrize(("entered_price", "expected_amount"), [(None, "200.00"), ("180", "90.00")])
def test_shortened_stay_splits_price_over_used_nights(
    hotel, reservation, database, entered_price, expected_amount
):
    hotel.apply_action(reservation, "check-out", shortenStay=True, totalPrice=entered_price)

    assert list_night_amounts(database, reservation) == [expected_amount] * 2


def test_check_out_on_arrival_day_keeps_one_night(hotel):
    reservation = hotel.create_checked_in_reservation(arrival="2027-06-10")

    checked_out = hotel.apply_action(reservation, "check-out", shortenStay=True)

    assert checked_out["departure"] == "2027-06-11"


def test_late_check_out_does_not_extend_stay(hotel, reservation, clock):
    clock.advance_time(days=3)

    checked_out = hotel.apply_action(reservation, "check-out", shortenStay=True)

    assert checked_out["departure"] == "2027-06-12"


def test_restrictions_do_not_block_early_check_out(hotel, reservation, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-06-08", min_stay=4)
    insert_day_rate(database, hotel.unit_a_id, "2027-06-10", closed_to_departure=True)

    assert hotel.post_action(reservation, "check-out", shortenStay=True).status_code == 200


def test_early_check_out_drops_planned_move(hotel, reservation):
    moved = hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")

    checked_out = hotel.apply_action(moved, "check-out", shortenStay=True)

    assert checked_out["unitName"] == "Unit A"


def test_check_out_records_payment(hotel, reservation):
    payment = PAYMENT_FIELDS | {"amount": "400.00"}

    assert hotel.apply_action(reservation, "check-out", payment=payment)["balance"] == "0.00"


def test_refused_payment_rolls_back_check_out(hotel, reservation):
    refund = PAYMENT_FIELDS | {"kind": "refund"}

    response = hotel.post_action(reservation, "check-out", shortenStay=True, payment=refund)

    assert read_field_errors(response) == {"amount": "refund_exceeds_paid"}
    assert hotel.reload_reservation(reservation) == reservation
