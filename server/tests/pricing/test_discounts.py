import pytest

from tests.support.bills import list_line_amounts, put_bill_part, set_discount
from tests.support.clients import read_field_errors


@pytest.fixture
def reservation(hotel):
    return hotel.create_reservation()


@pytest.mark.parametrize("fields", [{"amount": "20"}, {"pct": "10"}])
def test_discount_lowers_total_price(hotel, reservation, fields):
    assert set_discount(hotel, reservation, **fields)["totalPrice"] == "180.00"


def test_bill_shows_full_price_and_discount_with_reason(hotel, reservation):
    discounted = set_discount(hotel, reservation, pct="10", reason="Returning guest")

    assert list_line_amounts(discounted) == [("accommodation", "200.00"), ("discount", "-20.00")]
    assert discounted["billLines"][1]["description"] == "Returning guest"


def test_second_discount_replaces_first(hotel, reservation):
    discounted = set_discount(hotel, reservation, pct="10")

    assert set_discount(hotel, discounted, pct="25")["totalPrice"] == "150.00"


def test_removed_discount_restores_price(hotel, reservation):
    discounted = set_discount(hotel, reservation, pct="100")

    restored = set_discount(hotel, discounted, amount="0")

    assert list_line_amounts(restored) == [("accommodation", "200.00")]


def test_percentage_follows_shortened_stay(hotel):
    stay = set_discount(hotel, hotel.create_checked_in_reservation(), pct="10")
    price = stay["earlyCheckOut"]["reducedPrice"]

    result = hotel.apply_action(stay, "check-out", shortenStay=True, totalPrice=price)

    assert list_line_amounts(result) == [("accommodation", "100.00"), ("discount", "-10.00")]


def test_entered_total_keeps_discount_amount(hotel, reservation):
    discounted = set_discount(hotel, reservation, pct="10")

    edited = hotel.update_reservation(discounted, totalPrice="300")

    assert list_line_amounts(edited) == [("accommodation", "320.00"), ("discount", "-20.00")]


def test_discount_cannot_exceed_price(hotel, reservation):
    response = put_bill_part(hotel, reservation, "discount", amount="200.01")

    assert read_field_errors(response) == {"amount": "discount_exceeds_price"}
