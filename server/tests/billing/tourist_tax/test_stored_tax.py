import pytest

from tests.support.bills import load_balance
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.hotel import PROPERTY_BODY
from tests.support.registration import (
    put_tax_category,
    remove_guest,
    save_tax_rate,
    set_up_registration,
    update_guest,
)


@pytest.fixture
def reservation(hotel):
    set_up_registration(hotel)
    return hotel.create_reservation(arrival="2027-06-08", departure="2027-06-10", adults=1)


@pytest.fixture
def guest(hotel, reservation):
    return hotel.add_guest(reservation)


@pytest.fixture
def settled_stay(hotel, reservation, guest):
    """One adult from 8 to 10 June 2027, at a rate of 2.50."""
    hotel.add_payment(reservation, amount="206.26")
    return hotel.apply_action(hotel.apply_action(reservation, "check-in"), "check-out")


def post_correction(hotel, reservation):
    return hotel.post_action(reservation, "tax-correction", reason="Wrong rate")


def test_new_rate_changes_stay_before_check_out(hotel, reservation):
    save_tax_rate(hotel, "2027-06-09", "3.00")

    assert load_balance(hotel, reservation) == "206.88"


def test_new_rate_keeps_checked_out_tax(hotel, settled_stay):
    save_tax_rate(hotel, "2027-06-01", "3.00")

    assert load_balance(hotel, settled_stay) == "0.00"


def test_deleted_rate_keeps_checked_out_tax(hotel, settled_stay):
    [rate] = hotel.load_resource("/registration/settings")["taxRates"]
    save_tax_rate(hotel, "2028-01-01", "2.00")

    hotel.owner.delete(f"/tax-rates/{rate['id']}").raise_for_status()

    assert load_balance(hotel, settled_stay) == "0.00"


def test_edit_keeps_checked_out_tax(hotel, settled_stay):
    edited = hotel.update_reservation(settled_stay, arrival="2027-06-05", adults=2)

    assert edited["balance"] == "0.00"


def test_removed_guest_keeps_checked_out_tax(hotel, settled_stay, guest):
    remove_guest(hotel, guest)

    assert load_balance(hotel, settled_stay) == "0.00"


def test_new_category_keeps_checked_out_tax(hotel, settled_stay, guest):
    put_tax_category(hotel, guest, 3).raise_for_status()

    assert load_balance(hotel, settled_stay) == "0.00"


def test_correction_is_proposed_from_current_rates(hotel, settled_stay):
    save_tax_rate(hotel, "2027-06-01", "3.00")

    proposal = read_body(hotel.owner.get(f"/reservations/{settled_stay['id']}/tax-correction"))

    assert proposal == {"storedAmount": "6.26", "correctedAmount": "7.50"}


def test_correction_changes_balance(hotel, settled_stay):
    save_tax_rate(hotel, "2027-06-01", "3.00")

    assert read_body(post_correction(hotel, settled_stay))["balance"] == "1.24"


def test_correction_is_in_history(hotel, settled_stay):
    save_tax_rate(hotel, "2027-06-01", "3.00")
    read_body(post_correction(hotel, settled_stay))

    entry = read_body(hotel.owner.get(f"/reservations/{settled_stay['id']}/history"))["items"][0]

    assert entry["details"] == {"previousAmount": "6.26", "amount": "7.50", "reason": "Wrong rate"}


def test_correction_needs_check_out(hotel, reservation):
    assert read_error(post_correction(hotel, reservation)) == (422, "tax_not_final")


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
