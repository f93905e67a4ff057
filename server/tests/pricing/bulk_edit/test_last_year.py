import pytest

from tests.support.bulk_edit import apply_bulk_edit, list_day_rates, post_bulk_edit
from tests.support.clients import read_field_errors

# Thursday 1 July 2027 is copied onto Thursday 29 June 2028.
TARGET_DATES = {"first_date": "2028-06-29", "last_date": "2028-06-29"}


@pytest.fixture
def copy_day(hotel, database):
    """Return a function that applies changes to the target day, and returns that day's row."""
    apply_bulk_edit(hotel, {"price": "123", "minStay": 3})

    def apply_changes(changes, dates=TARGET_DATES):
        apply_bulk_edit(hotel, changes, **dates)
        return list_day_rates(database)[-1]

    return apply_changes


def test_price_is_copied_onto_the_same_weekday(copy_day):
    assert str(copy_day({"copyLastYearPrices": True}).price) == "123.00"


def test_percentage_and_rounding_apply_to_the_copied_price(copy_day):
    changes = {"copyLastYearPrices": True, "priceChangePct": "5", "roundTo": 5}

    assert str(copy_day(changes).price) == "130.00"


def test_copy_ignores_the_current_price(copy_day):
    copy_day({"price": "999"})

    assert str(copy_day({"copyLastYearPrices": True, "priceChangePct": "10"}).price) == "135.30"


def test_day_without_a_price_last_year_starts_from_the_base_price(copy_day):
    dates = {"first_date": "2028-07-01", "last_date": "2028-07-01"}

    rate = copy_day({"copyLastYearPrices": True, "priceChangePct": "10"}, dates)

    assert str(rate.price) == "110.00"


def test_unchanged_copy_of_the_base_price_keeps_following_it(copy_day):
    dates = {"first_date": "2028-07-01", "last_date": "2028-07-01"}

    assert copy_day({"copyLastYearPrices": True}, dates).price is None


def test_restrictions_are_not_copied_with_prices(copy_day):
    assert copy_day({"copyLastYearPrices": True}).min_stay is None


def test_restrictions_are_copied_on_request(copy_day):
    assert copy_day({"copyLastYearRestrictions": True}).min_stay == 3


def test_given_restriction_replaces_the_copied_one(copy_day):
    assert copy_day({"copyLastYearRestrictions": True, "minStay": 2}).min_stay == 2


def test_copy_with_a_fixed_price_is_refused(hotel):
    response = post_bulk_edit(hotel, {"copyLastYearPrices": True, "price": "80"})

    assert read_field_errors(response) == {"changes.price": "conflicting_price_changes"}


def test_edit_list_has_the_last_date_with_a_price(hotel):
    apply_bulk_edit(hotel, {"price": "80"}, last_date="2027-08-31")
    apply_bulk_edit(hotel, {"minStay": 2}, last_date="2027-09-30")

    assert hotel.load_resource("/bulk-edit")["lastPricedDate"] == "2027-08-31"
