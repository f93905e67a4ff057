import pytest

from tests.support.clients import read_body
from tests.support.clock import START_TIME, FakeClock
from tests.support.groups import create_group
from tests.support.hotel import PAYMENT_FIELDS, create_hotel


@pytest.fixture
def reservation(hotel, staff):
    """Today the owner took 50 in cash and refunded 20 of it, and staff took 70 by card."""
    reservation = hotel.create_reservation()
    hotel.add_payment(reservation, date="2027-06-09", amount="5")
    hotel.add_payment(reservation)
    hotel.add_payment(reservation, kind="refund", amount="20")
    card_payment = PAYMENT_FIELDS | {"amount": "70", "method": "card"}
    read_body(staff.post("/payments", {"reservationId": reservation["id"], **card_payment}))
    return reservation


def load_takings(hotel, **params):
    return hotel.load_resource("/payments/takings", params)


def test_methods_are_net_of_refunds(hotel, reservation):
    assert load_takings(hotel)["methods"] == [
        {"method": "cash", "amount": "30.00"},
        {"method": "card", "amount": "70.00"},
    ]


def test_each_user_has_a_total(hotel, reservation):
    totals = {user["userName"]: user["amount"] for user in load_takings(hotel)["users"]}

    assert totals == {"Maja Zupan": "30.00", "Luka Kranjc": "70.00"}


def test_earlier_day_lists_its_payment_with_the_stay(hotel, reservation):
    [payment] = load_takings(hotel, date="2027-06-09")["payments"]

    assert (payment["reservationId"], payment["mainGuestName"]) == (
        reservation["id"],
        "Lena Hoffmann",
    )


def test_voided_payment_is_listed_but_not_counted(hotel):
    payment = hotel.add_payment(hotel.create_reservation())
    hotel.owner.delete(f"/payments/{payment['id']}").raise_for_status()

    takings = load_takings(hotel)

    assert (takings["amount"], len(takings["voidedPayments"])) == ("0.00", 1)


def test_another_property_has_no_takings(hotel, reservation):
    assert load_takings(create_hotel(hotel.owner))["payments"] == []


class IncrementingClock(FakeClock):
    """Like the system's clock, it never returns the same time twice."""

    def get_current_time(self):
        self.advance_time(microseconds=1)
        return self.current_time


@pytest.mark.parametrize("clock", [IncrementingClock(START_TIME)])
def test_shares_of_a_group_payment_have_one_group_and_creation_time(hotel):
    group = create_group(hotel)
    hotel.owner.post(
        f"/reservation-groups/{group['id']}/payments", PAYMENT_FIELDS
    ).raise_for_status()

    first, second = load_takings(hotel)["payments"]

    assert first["groupId"] == second["groupId"] == group["id"]
    assert (first["groupName"], first["createdAt"]) == ("Novak wedding", second["createdAt"])
