"""Today is 10 June. Unless a test changes it, the stay is in unit A from 8 to 12 June."""

import pytest

from tests.support.bills import add_charge
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.hotel import PAYMENT_FIELDS
from tests.support.nights import list_night_amounts
from tests.support.rates import insert_day_rate
from tests.support.registration import set_up_registration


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

    assert hotel.create_reservation(arrival="2027-06-10")["arrival"] == "2027-06-10"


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

    checked_out = hotel.apply_action(reservation, "check-out", shortenStay=True)

    assert checked_out["departure"] == "2027-06-10"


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


def test_check_out_records_several_methods(hotel):
    stay = hotel.create_checked_in_reservation()
    card_payment = PAYMENT_FIELDS | {"amount": "150", "method": "card"}

    result = hotel.apply_action(
        stay, "check-out", payment=PAYMENT_FIELDS, additionalPayments=[card_payment]
    )

    assert [payment["method"] for payment in result["payments"]] == ["cash", "card"]
    assert result["balance"] == "0.00"


def test_check_out_is_refused_after_unseen_charge(hotel):
    stay = hotel.create_checked_in_reservation(totalPrice="50")
    add_charge(hotel, stay)

    response = hotel.post_action(stay, "check-out", payment=PAYMENT_FIELDS, expectedBalance="0")

    assert read_error(response) == (409, "balance_changed")
    assert hotel.reload_reservation(stay)["payments"] == []


def test_check_out_cannot_enlarge_party(hotel):
    response = hotel.post_action(hotel.create_checked_in_reservation(), "check-out", adults=3)

    assert read_field_errors(response) == {"adults": "more_than_booked"}


def load_preview(hotel, stay, **options):
    return read_body(hotel.owner.get(f"/reservations/{stay['id']}/check-out-preview", options))


def test_preview_equals_check_out(hotel):
    set_up_registration(hotel)
    stay = hotel.create_checked_in_reservation()
    options = {"shortenStay": True, "totalPrice": "90", "adults": 1}

    preview = load_preview(hotel, stay, **options)

    assert preview == hotel.apply_action(stay, "check-out", **options)


def test_preview_stores_nothing(hotel):
    set_up_registration(hotel)
    stay = hotel.create_checked_in_reservation()

    load_preview(hotel, stay, shortenStay=True, totalPrice="90", adults=1)

    assert hotel.reload_reservation(stay) == stay
