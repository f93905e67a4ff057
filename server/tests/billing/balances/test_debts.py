import pytest

from tests.support.hotel import PAYMENT_FIELDS
from tests.support.registration import find_attention_item
from tests.support.reservations import list_guest_names


@pytest.fixture
def debtor(hotel):
    """A guest who has left owing 150.00."""
    stay = hotel.create_checked_in_reservation(mainGuestName="Debtor")
    return hotel.apply_action(stay, "check-out", payment=PAYMENT_FIELDS)


@pytest.fixture
def refund_due(hotel):
    reservation = hotel.create_reservation(unitId=hotel.unit_b_id, mainGuestName="Cancelled")
    hotel.add_payment(reservation)
    return hotel.apply_action(reservation, "cancel")


def test_unpaid_filter_lists_only_positive_balances(hotel, debtor, refund_due):
    hotel.create_reservation(unitId=hotel.unit_b_id, totalPrice="0")

    [item] = hotel.load_resource("/reservations", {"hasBalance": True})["items"]

    assert (item["mainGuestName"], item["balance"]) == ("Debtor", "150.00")


def test_unpaid_total_covers_all_pages(hotel, debtor):
    hotel.create_reservation(unitId=hotel.unit_b_id)

    page = hotel.load_resource("/reservations", {"hasBalance": True, "limit": 1})

    assert (page["totalCount"], page["balanceTotal"]) == (2, "450.00")


def test_unpaid_list_starts_with_oldest_debt(hotel):
    hotel.create_reservation(arrival="2027-05-01", departure="2027-05-03", mainGuestName="May")
    hotel.create_reservation(mainGuestName="June")

    assert list_guest_names(hotel, {"hasBalance": True}) == ["May", "June"]


def test_refund_filter_lists_only_negative_balances(hotel, debtor, refund_due):
    assert list_guest_names(hotel, {"hasRefundDue": True}) == ["Cancelled"]


def test_debt_stays_on_dashboard(hotel, debtor, clock):
    clock.advance_time(days=10)

    assert find_attention_item(hotel, "balance_due")["balances"] == {debtor["id"]: "150.00"}


def test_paid_debt_leaves_dashboard(hotel, debtor):
    hotel.add_payment(debtor, amount="150")

    assert find_attention_item(hotel, "balance_due") is None


def test_refund_due_is_on_dashboard(hotel, debtor, refund_due):
    item = find_attention_item(hotel, "refund_due")

    assert (item["count"], item["balanceTotal"]) == (1, "-50.00")
