import pytest

from tests.support.bills import load_balance
from tests.support.clients import read_body, read_error
from tests.support.hotel import PAYMENT_FIELDS


@pytest.fixture
def reservation(hotel):
    return hotel.create_reservation()


def post_payment(client, reservation, **fields):
    return client.post(
        "/payments", {"reservationId": reservation["id"], **PAYMENT_FIELDS, **fields}
    )


def post_correction(hotel, payment, **fields):
    return hotel.owner.post(f"/payments/{payment['id']}/correct", PAYMENT_FIELDS | fields)


def test_payment_has_note_and_user(staff, reservation):
    payment = read_body(post_payment(staff, reservation, note="Deposit"))

    assert (payment["note"], payment["userName"]) == ("Deposit", "Luka Kranjc")


def test_voided_payment_keeps_its_reason(hotel, reservation):
    payment = hotel.add_payment(reservation)

    read_body(hotel.owner.post(f"/payments/{payment['id']}/void", {"reason": "Card declined"}))

    detail = hotel.reload_reservation(reservation)
    assert [item["voidReason"] for item in detail["voidedPayments"]] == ["Card declined"]
    assert (detail["payments"], detail["balance"]) == ([], "200.00")


def test_removed_payment_is_voided(hotel, reservation):
    payment = hotel.add_payment(reservation)

    hotel.owner.delete(f"/payments/{payment['id']}").raise_for_status()

    [voided_payment] = hotel.reload_reservation(reservation)["voidedPayments"]
    assert voided_payment["id"] == payment["id"]


def test_voided_payment_is_not_in_statistics(hotel, reservation):
    hotel.owner.delete(f"/payments/{hotel.add_payment(reservation)['id']}").raise_for_status()

    statistics = hotel.load_resource("/stats", {"from": "2027-06-01", "to": "2027-06-30"})

    assert statistics["paymentTotal"] == "0.00"


def test_correction_replaces_payment(hotel, reservation):
    read_body(post_correction(hotel, hotel.add_payment(reservation), amount="80"))

    assert load_balance(hotel, reservation) == "120.00"


def test_correction_keeps_user_who_took_payment(hotel, staff, reservation):
    payment = read_body(post_payment(staff, reservation))

    assert read_body(post_correction(hotel, payment, method="card"))["userName"] == "Luka Kranjc"


def test_payment_is_corrected_only_once(hotel, reservation):
    payment = hotel.add_payment(reservation)
    read_body(post_correction(hotel, payment, amount="80"))

    assert post_correction(hotel, payment, amount="80").status_code == 404
    assert load_balance(hotel, reservation) == "120.00"


def test_correction_cannot_fall_below_refunds(hotel, reservation):
    payment = hotel.add_payment(reservation)
    hotel.add_payment(reservation, kind="refund", amount="30")

    assert read_error(post_correction(hotel, payment, amount="20")) == (422, "payment_refunded")


def test_balance_is_not_an_overpayment(hotel, reservation):
    hotel.add_payment(reservation, amount="200", allowOverpayment=False)

    assert load_balance(hotel, reservation) == "0.00"


def test_balance_that_colleague_has_taken_is_an_overpayment(hotel, staff, reservation):
    read_body(post_payment(staff, reservation, amount="200"))

    response = post_payment(hotel.owner, reservation, amount="200", allowOverpayment=False)

    assert read_error(response) == (422, "overpayment")
    assert (response.json()["balance"], response.json()["overpaidAmount"]) == ("0.00", "200.00")
    assert load_balance(hotel, reservation) == "0.00"
