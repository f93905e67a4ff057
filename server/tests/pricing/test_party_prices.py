"""Unit B costs 150 for 2 guests. A further adult adds 20, and a further child 10."""

import pytest

from tests.support.clients import read_body, read_field_errors
from tests.support.quotes import list_quotes
from tests.support.rates import set_party_prices
from tests.support.unit_groups import create_grouped_hotel, list_alternatives


@pytest.fixture(autouse=True)
def party_prices(hotel):
    set_party_prices(hotel, hotel.unit_b_id)


def quote_party_change(hotel, reservation, **params):
    return list_quotes(hotel, reservationId=reservation["id"], **params)[1]["totalPrice"]


def list_included_guests(hotel):
    return [unit["includedGuests"] for unit in hotel.load_resource("/units")["items"]]


@pytest.mark.parametrize(
    ("adults", "children", "expected_price"),
    [(1, 0, "300.00"), (1, 1, "300.00"), (4, 0, "380.00"), (1, 3, "340.00"), (3, 1, "360.00")],
)
def test_adults_fill_the_included_guests_first(hotel, adults, children, expected_price):
    reservation = hotel.create_reservation(unitId=hotel.unit_b_id, adults=adults, children=children)

    assert reservation["totalPrice"] == expected_price


def test_null_included_guests_charges_nobody_extra(hotel):
    set_party_prices(hotel, hotel.unit_b_id, includedGuests=None)

    assert list_quotes(hotel, adults=4)[1]["totalPrice"] == "300.00"


def test_party_size_alone_is_quoted_as_adults(hotel):
    assert list_quotes(hotel, partySize=3)[1]["totalPrice"] == "340.00"


def test_larger_party_proposes_the_agreed_price_plus_the_extra_guest(hotel):
    reservation = hotel.create_reservation(unitId=hotel.unit_b_id, totalPrice="250")

    assert quote_party_change(hotel, reservation, adults=3) == "290.00"


def test_smaller_party_proposes_a_lower_price(hotel):
    reservation = hotel.create_reservation(unitId=hotel.unit_b_id, adults=4)

    assert quote_party_change(hotel, reservation, adults=2, children=1) == "320.00"


def test_smaller_party_proposes_no_negative_price(hotel):
    reservation = hotel.create_reservation(unitId=hotel.unit_b_id, adults=4, totalPrice="10")

    assert quote_party_change(hotel, reservation, adults=2) == "0.00"


def test_extension_quote_without_a_party_uses_that_of_the_reservation(hotel):
    reservation = hotel.create_reservation(unitId=hotel.unit_b_id, children=2)

    assert quote_party_change(hotel, reservation, departure="2027-06-13") == "510.00"


def test_changed_party_keeps_the_price_until_one_is_sent(hotel):
    reservation = hotel.create_reservation(unitId=hotel.unit_b_id)

    assert hotel.update_reservation(reservation, adults=4)["totalPrice"] == "300.00"


def test_accepted_price_adds_the_extra_guest_to_each_night(hotel):
    reservation = hotel.create_reservation(unitId=hotel.unit_b_id, totalPrice="200")

    edited = hotel.update_reservation(
        reservation, adults=3, departure="2027-06-13", totalPrice="410"
    )

    assert edited["nightPrices"] == ["120.00", "120.00", "170.00"]


def test_move_quote_charges_the_extra_guests_of_the_new_unit(hotel):
    set_party_prices(hotel, hotel.unit_b_id, includedGuests=1)
    path = f"/reservations/{hotel.create_reservation()['id']}/move-quotes"

    [quote] = read_body(hotel.owner.get(path, {"fromDate": "2027-06-11"}))["items"]

    assert quote["totalPrice"] == "270.00"


def test_each_unit_of_a_combination_is_priced_for_its_own_party(hotel):
    [combination] = list_alternatives(hotel, "combination", 20, 21, adults=6)

    assert [part["totalPrice"] for part in combination["parts"]] == ["100.00", "190.00"]


def test_edit_of_other_fields_keeps_the_party_prices(hotel):
    unit = read_body(hotel.owner.put(f"/units/{hotel.unit_b_id}", {"name": "Suite"}))

    assert (unit["includedGuests"], unit["extraAdultPrice"]) == (2, "20.00")


def test_party_prices_apply_to_one_unit_of_a_group(owner):
    hotel = create_grouped_hotel(owner)

    set_party_prices(hotel, hotel.unit_a_id, includedGuests=1)

    assert list_included_guests(hotel) == [1, None]


def test_party_prices_can_apply_to_the_whole_group(owner):
    hotel = create_grouped_hotel(owner)

    set_party_prices(hotel, hotel.unit_a_id, includedGuests=1, applyToGroup=True)

    assert list_included_guests(hotel) == [1, 1]


def test_ungrouped_unit_shares_its_party_prices_with_no_other(hotel):
    set_party_prices(hotel, hotel.unit_b_id, applyToGroup=True)

    assert list_included_guests(hotel) == [None, 2]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"includedGuests": 0}, "greater_than_equal"),
        ({"extraAdultPrice": "-1"}, "greater_than_equal"),
        ({"extraChildPrice": "1.001"}, "too_many_decimals"),
    ],
)
def test_invalid_party_price_is_refused(hotel, fields, expected_code):
    response = hotel.owner.put(f"/units/{hotel.unit_b_id}", fields)

    assert read_field_errors(response) == dict.fromkeys(fields, expected_code)


def test_currency_change_rescales_party_prices(hotel):
    read_body(hotel.owner.put(f"/properties/{hotel.id}", {"currency": "JPY"}))

    assert list_quotes(hotel, adults=3, children=1)[1]["totalPrice"] == "360"
