import pytest

from tests.support.bills import add_charge, list_line_amounts, post_charge, put_bill_part
from tests.support.clients import read_body, read_error
from tests.support.hotel import PAYMENT_FIELDS
from tests.support.registration import set_up_registration


@pytest.fixture
def reservation(hotel):
    """A stay of 300.00 with a deposit of 90.00."""
    reservation = hotel.create_reservation(totalPrice="300")
    hotel.add_payment(reservation, amount="90")
    return reservation


@pytest.mark.parametrize("action", ["cancel", "no-show"])
@pytest.mark.parametrize(
    ("fee_amount", "expected_balance"), [("90", "0.00"), ("200", "110.00"), (None, "-90.00")]
)
def test_fee_is_whole_bill(hotel, reservation, action, fee_amount, expected_balance):
    set_up_registration(hotel)
    add_charge(hotel, reservation)

    result = hotel.apply_action(reservation, action, feeAmount=fee_amount)

    assert result["balance"] == expected_balance


def test_cancellation_voids_charges(hotel, reservation):
    add_charge(hotel, reservation)

    cancelled = hotel.apply_action(reservation, "cancel", feeAmount="90")

    assert list_line_amounts(cancelled) == [("fee", "90.00")]
    assert [charge["description"] for charge in cancelled["voidedCharges"]] == ["Wine"]


def test_cancellation_records_refund(hotel, reservation):
    refund = PAYMENT_FIELDS | {"kind": "refund", "amount": "60"}

    cancelled = hotel.apply_action(reservation, "cancel", feeAmount="30", payment=refund)

    assert (cancelled["paidAmount"], cancelled["balance"]) == ("30.00", "0.00")


def test_cancellation_is_refused_after_unseen_payment(hotel, reservation):
    hotel.add_payment(reservation, amount="10")

    response = hotel.post_action(reservation, "cancel", feeAmount="90", expectedBalance="0")

    assert read_error(response) == (409, "balance_changed")
    assert hotel.reload_reservation(reservation)["status"] == "confirmed"


def test_later_fee_replaces_earlier_one(hotel, reservation):
    cancelled = hotel.apply_action(reservation, "cancel", feeAmount="50")

    result = read_body(put_bill_part(hotel, cancelled, "fee", feeAmount="90"))

    assert (list_line_amounts(result), result["balance"]) == ([("fee", "90.00")], "0.00")


def test_same_fee_voids_nothing(hotel, reservation):
    cancelled = hotel.apply_action(reservation, "cancel", feeAmount="90")

    assert read_body(put_bill_part(hotel, cancelled, "fee", feeAmount="90"))["voidedCharges"] == []


def test_sold_stay_has_no_fee(hotel, reservation):
    response = put_bill_part(hotel, reservation, "fee", feeAmount="90")

    assert read_error(response) == (422, "fee_not_allowed")


def test_cancellation_takes_no_charge(hotel, reservation):
    hotel.apply_action(reservation, "cancel")

    assert read_error(post_charge(hotel, reservation)) == (422, "only_fee_allowed")
