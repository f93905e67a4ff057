import pytest

from tests.support.bills import add_charge, load_balance
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.hotel import create_hotel


@pytest.fixture
def past_stay(hotel):
    """A stay that owes 150.00."""
    stay = hotel.create_reservation(arrival="2027-05-01", departure="2027-05-03")
    hotel.add_payment(stay)
    return stay


def post_settlement(hotel, **fields):
    body = {"propertyId": hotel.id, "lastDate": "2027-05-03", **fields}
    return hotel.owner.post("/settlements", body)


def void_settlement(hotel, settlement):
    hotel.owner.post(f"/settlements/{settlement['id']}/void").raise_for_status()


def test_preview_counts_only_departures_up_to_date(hotel, past_stay):
    hotel.create_reservation(arrival="2027-05-03", departure="2027-05-04")

    preview = hotel.load_resource("/settlements/preview", {"lastDate": "2027-05-03"})

    assert preview == {"stayCount": 1, "amount": "150.00"}


def test_settlement_pays_balance_on_departure_day(hotel, past_stay):
    read_body(post_settlement(hotel))

    detail = hotel.reload_reservation(past_stay)
    payment = detail["payments"][0]
    assert (payment["amount"], payment["date"]) == ("150.00", "2027-05-03")
    assert detail["balance"] == "0.00"


def test_settlement_is_in_history(hotel, past_stay):
    read_body(post_settlement(hotel))

    entry = read_body(hotel.owner.get(f"/reservations/{past_stay['id']}/history"))["items"][0]

    assert entry["details"] == {"kind": "payment", "amount": "150.00", "method": "other"}


def test_second_settlement_finds_nothing(hotel, past_stay):
    read_body(post_settlement(hotel))

    assert read_error(post_settlement(hotel)) == (422, "nothing_to_settle")


def test_settlement_is_refused_after_unseen_charge(hotel, past_stay):
    add_charge(hotel, past_stay)

    assert read_error(post_settlement(hotel, expectedAmount="150")) == (409, "settlement_changed")


def test_future_stays_cannot_be_settled(hotel):
    response = post_settlement(hotel, lastDate="2027-06-11")

    assert read_field_errors(response) == {"lastDate": "payment_date_in_future"}


def test_settlement_skips_other_property(hotel, past_stay):
    other_hotel = create_hotel(hotel.owner)
    other_stay = other_hotel.create_reservation(arrival="2027-05-01", departure="2027-05-03")

    read_body(post_settlement(hotel))

    assert load_balance(other_hotel, other_stay) == "200.00"


def test_settlement_that_is_voided_twice_restores_debt_once(hotel, past_stay):
    settlement = read_body(post_settlement(hotel))

    void_settlement(hotel, settlement)
    void_settlement(hotel, settlement)

    assert load_balance(hotel, past_stay) == "150.00"


def test_voided_settlement_keeps_payment_that_was_refunded(hotel, past_stay):
    settlement = read_body(post_settlement(hotel))
    hotel.add_payment(past_stay, kind="refund", amount="100")

    void_settlement(hotel, settlement)

    assert hotel.reload_reservation(past_stay)["paidAmount"] == "100.00"
