"""The reservation costs 200.00, and a payment is 50.00 unless a test changes it."""

import pytest

from keyrack.billing import payments
from tests.support.clients import read_error, read_field_errors
from tests.support.hotel import PAYMENT_FIELDS


@pytest.fixture
def reservation(hotel):
    return hotel.create_reservation()


def post_payment(hotel, reservation, headers=None, **fields):
    body = {"reservationId": reservation["id"], **PAYMENT_FIELDS, **fields}
    return hotel.owner.post("/payments", body, headers=headers)


def load_balance(hotel, reservation):
    return hotel.reload_reservation(reservation)["balance"]


def test_payment_reduces_balance(hotel, reservation):
    hotel.add_payment(reservation, amount="80.5")

    detail = hotel.reload_reservation(reservation)
    assert (detail["paidAmount"], detail["balance"]) == ("80.50", "119.50")


def test_refund_raises_balance(hotel, reservation):
    hotel.add_payment(reservation)

    hotel.add_payment(reservation, kind="refund", amount="20")

    assert load_balance(hotel, reservation) == "170.00"


def test_overpayment_makes_balance_negative(hotel, reservation):
    hotel.add_payment(reservation, amount="210")

    assert load_balance(hotel, reservation) == "-10.00"


def test_payment_on_cancelled_reservation_is_credit(hotel, reservation):
    hotel.add_payment(reservation)

    assert hotel.apply_action(reservation, "cancel")["balance"] == "-50.00"


def test_payments_are_listed_by_date(hotel, reservation):
    final_payment = hotel.add_payment(reservation)
    deposit = hotel.add_payment(reservation, date="2027-05-01", method="transfer")

    assert hotel.reload_reservation(reservation)["payments"] == [deposit, final_payment]


def test_repeated_request_records_one_payment(hotel, reservation):
    for _ in range(2):
        post_payment(hotel, reservation, headers={"Idempotency-Key": "payment-1"})

    assert load_balance(hotel, reservation) == "150.00"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("amount", "0"),
        ("amount", "-5"),
        ("amount", "0.001"),
        ("amount", "NaN"),
        ("amount", "1000000000"),
        ("date", "2027-06-11"),
        ("method", "cheque"),
    ],
)
def test_invalid_payment_is_not_stored(hotel, reservation, field, value):
    response = post_payment(hotel, reservation, **{field: value})

    assert list(read_field_errors(response)) == [field]
    assert hotel.reload_reservation(reservation)["payments"] == []


def test_refund_cannot_exceed_paid_amount(hotel, reservation):
    hotel.add_payment(reservation)

    response = post_payment(hotel, reservation, kind="refund", amount="50.01")

    assert read_field_errors(response) == {"amount": "refund_exceeds_paid"}


def test_payment_count_is_limited(hotel, reservation, monkeypatch):
    monkeypatch.setattr(payments, "MAX_PAYMENTS_PER_RESERVATION", 1)
    hotel.add_payment(reservation)

    assert read_error(post_payment(hotel, reservation)) == (422, "payment_list_full")


def test_removed_payment_is_due_again(hotel, reservation):
    payment = hotel.add_payment(reservation)

    hotel.owner.delete(f"/payments/{payment['id']}")

    assert load_balance(hotel, reservation) == "200.00"


def test_refunded_payment_cannot_be_removed(hotel, reservation):
    payment = hotel.add_payment(reservation)
    hotel.add_payment(reservation, kind="refund", amount="20")

    response = hotel.owner.delete(f"/payments/{payment['id']}")

    assert read_error(response) == (422, "payment_refunded")


def test_refund_can_be_removed(hotel, reservation):
    hotel.add_payment(reservation)
    refund = hotel.add_payment(reservation, kind="refund")

    hotel.owner.delete(f"/payments/{refund['id']}")

    assert load_balance(hotel, reservation) == "150.00"
