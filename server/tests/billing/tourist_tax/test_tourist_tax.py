import pytest

from tests.support.clients import read_error, read_field_errors
from tests.support.hotel import create_hotel
from tests.support.registration import (
    find_attention_item,
    put_tax_category,
    save_tax_rate,
    set_up_registration,
)


@pytest.fixture
def tax_rate(hotel):
    """2.50 from 1 June 2027."""
    return set_up_registration(hotel)["taxRates"][0]


@pytest.fixture
def reservation(hotel, tax_rate):
    return hotel.create_reservation(adults=1)


@pytest.fixture
def guest(hotel, reservation):
    return hotel.add_guest(reservation)


def load_tax(hotel, reservation):
    return hotel.reload_reservation(reservation)["touristTax"]


def test_tax_is_rounded_per_person_and_night(owner):
    units = [{"name": name, "type": "house", "maxGuests": 5, "basePrice": "100"} for name in "AB"]
    hotel = create_hotel(owner, units=units)
    set_up_registration(hotel)
    reservation = hotel.create_reservation(departure="2027-06-13", children=3)
    for age in (45, 43, 17, 10, 5):
        hotel.add_guest(reservation, birthDate=f"{2027 - age}-01-01")

    assert load_tax(hotel, reservation)["amount"] == "28.14"


@pytest.mark.parametrize(
    ("birth_date", "expected_category"),
    [("2020-06-11", 1), ("2020-06-10", 11), ("2009-06-11", 11), ("2009-06-10", 0)],
)
def test_category_follows_age_on_arrival(hotel, reservation, birth_date, expected_category):
    hotel.add_guest(reservation, birthDate=birth_date)

    assert load_tax(hotel, reservation)["guests"][0]["taxCategory"] == expected_category


@pytest.mark.parametrize(("category", "expected_amount"), [(3, "0.00"), (14, "3.12"), (15, "1.26")])
def test_chosen_category_sets_share(hotel, reservation, guest, category, expected_amount):
    save_tax_rate(hotel, "2027-06-10", "2.50", partialPct=20)

    put_tax_category(hotel, guest, category)

    assert load_tax(hotel, reservation)["amount"] == expected_amount


def test_temporary_worker_pays_for_30_nights(hotel, reservation, guest):
    hotel.update_reservation(reservation, departure="2027-08-10")

    put_tax_category(hotel, guest, 7)

    assert load_tax(hotel, reservation)["amount"] == "93.90"


def test_unknown_category_is_refused(hotel, guest):
    assert list(read_field_errors(put_tax_category(hotel, guest, 20))) == ["taxCategory"]


def test_each_night_has_rate_of_its_date(hotel, reservation, guest):
    save_tax_rate(hotel, "2027-06-11", "2.00")

    assert load_tax(hotel, reservation)["amount"] == "5.63"


def test_stay_before_first_rate_has_no_tax(hotel, tax_rate):
    reservation = hotel.create_checked_in_reservation(arrival="2027-05-25", departure="2027-06-01")

    assert reservation["touristTax"] is None


def test_cancelled_stay_has_no_tax(hotel, reservation, guest):
    assert hotel.apply_action(reservation, "cancel")["touristTax"] is None


def test_property_in_another_currency_has_no_tax_in_balance(owner):
    hotel = create_hotel(owner, currency="USD")
    set_up_registration(hotel)

    assert hotel.create_checked_in_reservation()["balance"] == "200.00"


def test_balance_includes_tax(hotel, reservation, guest):
    assert hotel.reload_reservation(reservation)["balance"] == "206.26"


def test_dashboard_balance_includes_tax(hotel, reservation, guest, clock):
    clock.advance_time(days=2)

    assert find_attention_item(hotel, "balance_due")["balances"] == {reservation["id"]: "206.26"}


@pytest.mark.parametrize(
    ("total_price", "balance_field"), [("200.00", "balance"), ("100.00", "reducedBalance")]
)
def test_early_check_out_predicts_balance(hotel, reservation, guest, total_price, balance_field):
    stay = hotel.apply_action(reservation, "check-in")

    result = hotel.apply_action(stay, "check-out", shortenStay=True, totalPrice=total_price)

    assert result["balance"] == stay["earlyCheckOut"][balance_field]


def test_revenue_excludes_tax(hotel, guest):
    statistics = hotel.load_resource("/stats", {"from": "2027-06-01", "to": "2027-06-30"})

    assert statistics["revenue"] == "200.00"


def test_last_rate_cannot_be_deleted(hotel, tax_rate):
    response = hotel.owner.delete(f"/tax-rates/{tax_rate['id']}")

    assert read_error(response) == (422, "last_tax_rate_required")
