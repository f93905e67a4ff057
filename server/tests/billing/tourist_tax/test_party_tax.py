"""The rate is 2.50, which is 3.13 for an adult and 1.56 at half rate."""

import pytest

from tests.support.bills import list_line_amounts
from tests.support.registration import set_up_registration


@pytest.fixture
def family(hotel):
    """2 adults and 2 children for 2 nights."""
    set_up_registration(hotel)
    return hotel.create_reservation(unitId=hotel.unit_b_id, children=2)


def load_june_tax(hotel):
    return hotel.load_resource("/registration/monthly-report", {"month": "2027-06-01"})[
        "touristTax"
    ]


def test_unlisted_adults_are_taxed_as_estimate(hotel):
    set_up_registration(hotel)

    tax = hotel.create_checked_in_reservation(unitId=hotel.unit_b_id, adults=4)["touristTax"]

    assert (tax["amount"], tax["unlistedAmount"], tax["isEstimate"]) == ("25.04", "18.78", True)


def test_unlisted_children_pay_half(family):
    assert list_line_amounts(family)[1:] == [("tourist_tax", "12.52"), ("tourist_tax", "6.24")]


def test_listed_child_replaces_unlisted_child(hotel, family):
    hotel.add_guest(family, birthDate="2024-01-01")

    assert hotel.reload_reservation(family)["touristTax"]["amount"] == "15.64"


def test_tax_of_fully_listed_party_is_no_estimate(hotel):
    set_up_registration(hotel)

    assert hotel.create_checked_in_reservation(adults=1)["touristTax"]["isEstimate"] is False


def test_check_out_drops_guests_who_never_came(hotel, clock):
    set_up_registration(hotel)
    stay = hotel.create_checked_in_reservation()
    clock.advance_time(days=2)

    assert hotel.apply_action(stay, "check-out", adults=1)["touristTax"]["amount"] == "6.26"


def test_nights_after_early_check_out_are_not_taxed(hotel, clock):
    set_up_registration(hotel)
    stay = hotel.create_checked_in_reservation(departure="2027-06-20", adults=1)
    clock.advance_time(days=3)

    assert hotel.apply_action(stay, "check-out")["touristTax"]["amount"] == "9.39"


def test_first_rate_covers_stay_in_house(hotel):
    stay = hotel.create_checked_in_reservation(arrival="2027-05-30", adults=1)

    set_up_registration(hotel)

    assert hotel.reload_reservation(stay)["touristTax"]["amount"] == "40.69"


def test_first_rate_is_proposed_for_whole_month(hotel):
    assert hotel.load_resource("/registration/settings")["proposedTaxValidFrom"] == "2027-06-01"


def test_month_excludes_guests_who_have_not_arrived(hotel, family):
    hotel.add_guest(family)

    assert load_june_tax(hotel)["amount"] == "0.00"


def test_month_names_nights_without_rate(hotel):
    set_up_registration(hotel, taxValidFrom="2027-06-10")
    hotel.create_checked_in_reservation(arrival="2027-05-30")
    hotel.create_checked_in_reservation(unitId=hotel.unit_b_id)

    [stay] = load_june_tax(hotel)["untaxedStays"]

    assert (stay["firstNight"], stay["nightCount"]) == ("2027-06-01", 9)
