import pytest

from tests.support.bills import add_charge, load_balance, put_bill_part
from tests.support.clients import read_body


@pytest.fixture
def airbnb_stay(hotel):
    return hotel.create_reservation(channelId=hotel.find_channel_id("Airbnb"))


def set_channel_collection(hotel, name, collects_payment):
    body = {"name": name, "collectsPayment": collects_payment}
    read_body(hotel.owner.put(f"/channels/{hotel.find_channel_id(name)}", body))


def test_airbnb_stay_is_no_debt(airbnb_stay):
    assert (airbnb_stay["channelAmount"], airbnb_stay["balance"]) == ("200.00", "0.00")


def test_guest_owes_what_channel_does_not_collect(hotel, airbnb_stay):
    add_charge(hotel, airbnb_stay)

    assert load_balance(hotel, airbnb_stay) == "18.00"


def test_recorded_payout_is_no_overpayment(hotel, airbnb_stay):
    hotel.add_payment(airbnb_stay, amount="200", method="channel", allowOverpayment=False)

    assert load_balance(hotel, airbnb_stay) == "0.00"


def test_desk_payment_can_be_refunded_through_channel(hotel, airbnb_stay):
    hotel.add_payment(airbnb_stay, method="cash")

    hotel.add_payment(airbnb_stay, kind="refund", method="channel")

    assert load_balance(hotel, airbnb_stay) == "0.00"


def test_cancelled_airbnb_stay_has_no_refund_due(hotel, airbnb_stay):
    assert hotel.apply_action(airbnb_stay, "cancel")["balance"] == "0.00"


def test_one_reservation_can_differ_from_its_channel(hotel, airbnb_stay):
    response = put_bill_part(hotel, airbnb_stay, "channel-collection", channelCollects=False)

    assert read_body(response)["balance"] == "200.00"


def test_new_channel_decides_who_collects(hotel, airbnb_stay):
    edited = hotel.update_reservation(airbnb_stay, channelId=hotel.find_channel_id("Direct"))

    assert edited["balance"] == "200.00"


@pytest.mark.parametrize("payment_count", [0, 1])
def test_channel_that_starts_collecting_leaves_no_debt_or_refund(hotel, payment_count):
    stay = hotel.create_reservation(channelId=hotel.find_channel_id("Booking.com"))
    for _ in range(payment_count):
        hotel.add_payment(stay, amount="200")

    set_channel_collection(hotel, "Booking.com", True)

    assert load_balance(hotel, stay) == "0.00"


def test_channel_that_stops_collecting_changes_only_coming_stays(hotel, airbnb_stay):
    past_stay = hotel.create_reservation(
        channelId=airbnb_stay["channelId"], arrival="2027-05-01", departure="2027-05-03"
    )

    set_channel_collection(hotel, "Airbnb", False)

    assert [load_balance(hotel, stay) for stay in (past_stay, airbnb_stay)] == ["0.00", "200.00"]
