import pytest

from tests.integrations.imports.support import import_records, list_stored_values
from tests.support.clients import read_error, read_field_errors
from tests.support.feeds import build_airbnb_stay, connect_feed, load_only_reservation
from tests.support.quotes import list_quotes
from tests.support.rates import (
    insert_day_rate,
    put_stay_discounts,
    set_party_prices,
    set_stay_discounts,
)
from tests.support.unit_groups import list_alternatives


@pytest.mark.parametrize(
    ("departure", "expected_price"),
    [("2027-06-12", "200.00"), ("2027-06-13", "285.00"), ("2027-06-17", "630.00")],
)
def test_stay_gets_the_tier_that_its_length_reaches(hotel, departure, expected_price):
    set_stay_discounts(hotel, (7, "10"), (3, "5"))

    assert hotel.create_reservation(departure=departure)["totalPrice"] == expected_price


def test_stay_gets_the_highest_percentage_among_its_tiers(hotel):
    set_stay_discounts(hotel, (3, "20"), (7, "10"))

    assert hotel.create_reservation(departure="2027-06-17")["totalPrice"] == "560.00"


def test_discount_is_rounded_once_for_the_stay(hotel, database):
    set_stay_discounts(hotel, (2, "10"))
    for day in ("2027-06-10", "2027-06-11"):
        insert_day_rate(database, hotel.unit_a_id, day, price="85.55")

    assert hotel.create_reservation()["totalPrice"] == "153.99"


def test_extra_guests_are_not_discounted(hotel):
    set_stay_discounts(hotel, (2, "10"))
    set_party_prices(hotel, hotel.unit_b_id)

    assert hotel.create_reservation(unitId=hotel.unit_b_id, adults=3)["totalPrice"] == "310.00"


def test_new_tier_changes_no_reservation(hotel):
    reservation = hotel.create_reservation()

    set_stay_discounts(hotel, (2, "10"))

    assert hotel.reload_reservation(reservation) == reservation


def test_extension_into_a_tier_discounts_only_the_added_nights(hotel):
    set_stay_discounts(hotel, (3, "10"))
    reservation = hotel.create_reservation()

    quote = list_quotes(hotel, reservationId=reservation["id"], departure="2027-06-13")[0]

    assert quote["totalPrice"] == "290.00"


def test_split_stay_is_discounted_for_its_whole_length(hotel):
    hotel.create_reservation(arrival="2027-06-22", departure="2027-06-24")
    hotel.create_reservation(unitId=hotel.unit_b_id, arrival="2027-06-20", departure="2027-06-22")
    set_stay_discounts(hotel, (4, "10"))

    [split_stay] = list_alternatives(hotel, "split_stay", 20, 24)

    assert split_stay["totalPrice"] == "450.00"


def test_feed_estimate_is_discounted(hotel):
    set_stay_discounts(hotel, (3, "10"))

    connect_feed(hotel).sync_events(build_airbnb_stay("06-20", "06-23"))

    assert load_only_reservation(hotel)["totalPrice"] == "270.00"


def test_import_estimate_has_the_discount_and_the_extra_guests(hotel):
    set_stay_discounts(hotel, (2, "10"))
    set_party_prices(hotel, hotel.unit_b_id)
    dates = {"Arrival": "2027-06-20", "Departure": "2027-06-22"}

    import_records(hotel, {**dates, "Unit": "Unit B", "Guest": "Ana Kos", "Adults": "3"})

    assert list_stored_values(hotel, "totalPrice") == [("310.00",)]


def test_tiers_are_listed_by_length(hotel):
    set_stay_discounts(hotel, (7, "10"), (3, "5"))

    assert hotel.load_resource("/stay-discounts")["items"] == [
        {"minNights": 3, "pct": "5.00"},
        {"minNights": 7, "pct": "10.00"},
    ]


@pytest.mark.parametrize(
    ("tiers", "expected_errors"),
    [
        ([(count, "5") for count in range(2, 8)], {"items": "too_long"}),
        ([(7, "5"), (7, "10")], {"items.1.minNights": "duplicate_night_count"}),
        ([(1, "5")], {"items.0.minNights": "greater_than_equal"}),
        ([(7, "0")], {"items.0.pct": "greater_than"}),
        ([(7, "100")], {"items.0.pct": "less_than"}),
    ],
)
def test_invalid_tiers_are_refused(hotel, tiers, expected_errors):
    assert read_field_errors(put_stay_discounts(hotel, *tiers)) == expected_errors


def test_tiers_that_a_colleague_has_changed_are_not_overwritten(hotel):
    set_stay_discounts(hotel, (7, "10"))

    response = put_stay_discounts(hotel, (3, "5"), previousItems=[])

    assert read_error(response) == (409, "version_conflict")
