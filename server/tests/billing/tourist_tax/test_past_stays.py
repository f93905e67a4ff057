import pytest

from tests.support.clients import read_error, read_field_errors
from tests.support.hotel import PROPERTY_BODY
from tests.support.registration import (
    put_account,
    put_tax_rate,
    save_tax_rate,
    set_up_registration,
    update_guest,
)


@pytest.fixture
def reservation(hotel):
    set_up_registration(hotel)
    return hotel.create_reservation()


@pytest.fixture
def guest(hotel, reservation):
    return hotel.add_guest(reservation)


@pytest.fixture
def settled_stay(hotel, reservation, guest):
    """One adult from 10 to 12 June 2027, at a rate of 2.50."""
    hotel.add_payment(reservation, amount="206.26")
    return hotel.apply_action(hotel.apply_action(reservation, "check-in"), "check-out")


def delete_tax_rate(hotel, valid_from, **params):
    rates = hotel.load_resource("/registration/settings")["taxRates"]
    [rate] = [rate for rate in rates if rate["validFrom"] == valid_from]
    return hotel.owner.delete(f"/tax-rates/{rate['id']}", params=params)


@pytest.mark.parametrize("valid_from", ["2027-06-10", "2027-06-11"])
def test_rate_of_past_stay_needs_confirmation(hotel, settled_stay, valid_from):
    response = put_tax_rate(hotel, valid_from, "3.00")

    assert read_error(response) == (422, "past_stays_affected")
    assert response.json()["stayCount"] == 1
    assert hotel.reload_reservation(settled_stay)["balance"] == "0.00"


def test_rate_for_untaxed_past_stay_needs_confirmation(hotel):
    stay = hotel.create_checked_in_reservation(arrival="2027-06-08", departure="2027-06-10")
    hotel.apply_action(stay, "check-out")
    set_up_registration(hotel)

    assert read_error(put_tax_rate(hotel, "2027-01-01", "2.50")) == (422, "past_stays_affected")


def test_confirmed_rate_changes_past_stay(hotel, settled_stay):
    save_tax_rate(hotel, "2027-06-10", "3.00", changePastStays=True)

    assert hotel.reload_reservation(settled_stay)["balance"] == "1.24"


@pytest.mark.parametrize(
    ("valid_from", "amount"),
    [("2027-06-12", "3.00"), ("2027-01-01", "3.00"), ("2027-06-10", "2.50")],
)
def test_rate_without_effect_needs_no_confirmation(hotel, settled_stay, valid_from, amount):
    save_tax_rate(hotel, valid_from, amount)

    assert hotel.reload_reservation(settled_stay)["balance"] == "0.00"


def test_rate_in_account_request_cannot_change_past_stay(hotel, settled_stay):
    assert read_error(put_account(hotel, taxRate="3.00")) == (422, "past_stays_affected")


@pytest.mark.parametrize("other_valid_from", ["2027-01-01", "2028-01-01"])
def test_deleting_rate_of_past_stay_needs_confirmation(hotel, settled_stay, other_valid_from):
    save_tax_rate(hotel, other_valid_from, "2.00")

    response = delete_tax_rate(hotel, "2027-06-10")

    assert read_error(response) == (422, "past_stays_affected")
    assert hotel.reload_reservation(settled_stay)["balance"] == "0.00"


def test_confirmed_deletion_changes_past_stay(hotel, settled_stay):
    save_tax_rate(hotel, "2027-01-01", "2.00")

    delete_tax_rate(hotel, "2027-06-10", changePastStays=True)

    assert hotel.reload_reservation(settled_stay)["balance"] == "-1.26"


@pytest.mark.parametrize(
    ("valid_from", "amount"),
    [("2027-06-12", "3.00"), ("2027-01-01", "3.00"), ("2027-06-11", "2.50")],
)
def test_deletion_without_effect_needs_no_confirmation(hotel, settled_stay, valid_from, amount):
    save_tax_rate(hotel, valid_from, amount)

    assert delete_tax_rate(hotel, valid_from).status_code == 204


def test_country_of_property_that_charges_tax_is_fixed(hotel, settled_stay):
    response = hotel.owner.put(f"/properties/{hotel.id}", PROPERTY_BODY | {"countryCode": "AT"})

    assert hotel.reload_reservation(settled_stay)["balance"] == "0.00"
    assert read_field_errors(response) == {"countryCode": "country_fixed"}


def test_birth_date_corrected_after_check_out_keeps_balance(hotel, settled_stay, guest):
    update_guest(hotel, guest, birthDate="2015-03-14")

    assert hotel.reload_reservation(settled_stay)["balance"] == "0.00"


def test_birth_date_corrected_before_check_out_changes_tax(hotel, reservation, guest):
    update_guest(hotel, guest, birthDate="2015-03-14")

    assert hotel.reload_reservation(reservation)["touristTax"]["amount"] == "3.12"
