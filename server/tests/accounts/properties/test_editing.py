from decimal import Decimal

import pytest
from sqlalchemy import select

from keyrack.models.rates import DayRate
from tests.inventory.units.support import post_unit
from tests.support.clients import read_body, read_field_errors
from tests.support.hotel import PROPERTY_BODY
from tests.support.rates import insert_day_rate
from tests.support.registration import set_up_registration


def put_property(hotel, **fields):
    return hotel.owner.put(f"/properties/{hotel.id}", PROPERTY_BODY | fields)


def load_base_price(hotel):
    return hotel.load_resource("/units")["items"][0]["basePrice"]


def test_edit_is_stored_despite_reservations(hotel, owner):
    hotel.create_reservation()
    changes = {"name": "Haus am See", "countryCode": "AT", "timeZone": "Europe/Vienna"}

    put_property(hotel, **changes)

    [listed_property] = read_body(owner.get("/properties"))["items"]
    assert {field: listed_property[field] for field in changes} == changes


def test_property_with_registration_can_be_renamed(hotel):
    set_up_registration(hotel)

    assert read_body(put_property(hotel, name="Vila Bled"))["name"] == "Vila Bled"


def test_currency_is_fixed_by_first_reservation(hotel):
    hotel.create_reservation()

    assert read_field_errors(put_property(hotel, currency="CHF")) == {"currency": "currency_fixed"}


@pytest.mark.parametrize(("currency", "expected"), [("JPY", "100"), ("KWD", "100.000")])
def test_new_currency_rescales_base_prices(hotel, currency, expected):
    put_property(hotel, currency=currency)

    assert load_base_price(hotel) == expected


def test_new_currency_rescales_day_rates(hotel, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-07-01", price=Decimal("80.00"))

    put_property(hotel, currency="JPY")

    assert str(database.scalar(select(DayRate.price))) == "80"


def test_new_currency_leaves_other_properties(hotel, other_hotel):
    read_body(put_property(hotel, currency="JPY"))

    assert load_base_price(other_hotel) == "100.00"


def test_currency_that_would_round_base_price_is_refused(hotel):
    post_unit(hotel, basePrice="80.50")

    response = put_property(hotel, currency="JPY")

    assert read_field_errors(response) == {"currency": "prices_too_precise"}


def test_currency_that_would_round_day_rate_changes_nothing(hotel, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-07-01", price=Decimal("80.50"))

    response = put_property(hotel, currency="JPY")

    assert read_field_errors(response) == {"currency": "prices_too_precise"}
    assert load_base_price(hotel) == "100.00"


@pytest.mark.parametrize(("arrival", "expected"), [("2027-06-09", True), ("2027-06-10", False)])
def test_past_stay_has_sold_night_before_today(hotel, owner, arrival, expected):
    hotel.create_reservation(arrival=arrival)

    assert read_body(owner.get(f"/properties/{hotel.id}"))["hasPastStays"] is expected


def test_stay_times_and_service_interval_are_listed_for_every_member(hotel, cleaner):
    changes = {"checkInTime": "14:30:00", "checkOutTime": "10:00:00", "serviceIntervalNights": 3}

    put_property(hotel, **changes)

    [listed_property] = read_body(cleaner.get("/properties"))["items"]
    assert {field: listed_property[field] for field in changes} == changes


def test_edit_keeps_omitted_stay_times(hotel):
    put_property(hotel, checkInTime="14:00")

    assert read_body(put_property(hotel, name="Vila Bled"))["checkInTime"] == "14:00:00"


@pytest.mark.parametrize("night_count", [0, 31])
def test_service_interval_out_of_range_is_refused(hotel, night_count):
    response = put_property(hotel, serviceIntervalNights=night_count)

    assert read_field_errors(response).keys() == {"serviceIntervalNights"}
