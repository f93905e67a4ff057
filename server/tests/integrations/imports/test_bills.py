"""The night prices, charges and tax of imported stays. Unit A costs 100.00 a night."""

import pytest

from tests.integrations.imports.support import (
    BOOKING_ROW,
    SHEET_ROW,
    import_records,
    import_with_decision,
    list_stored_values,
)
from tests.support.bills import CLEANING_FIELDS, create_extra, set_discount
from tests.support.feeds import build_booking_com_event, connect_feed, load_only_reservation
from tests.support.rates import insert_day_rate
from tests.support.registration import set_up_registration

UNPRICED_ROW = SHEET_ROW | {"Price": ""}
UPCOMING_ROW = BOOKING_ROW | {"Unit type": "Unit A"}
PAST_ROW = UPCOMING_ROW | {"Check-in": "2027-06-03", "Check-out": "2027-06-05"}


@pytest.fixture
def automatic_lines(hotel):
    """Each new bill gets 40.00 for cleaning, and 3.13 of tax per adult and night."""
    set_up_registration(hotel)
    create_extra(hotel, **CLEANING_FIELDS)


@pytest.mark.parametrize(
    ("price", "expected"), [("", ["100.00", "300.00"]), ("200", ["50.00", "150.00"])]
)
def test_night_prices_follow_the_rates(hotel, database, price, expected):
    insert_day_rate(database, hotel.unit_a_id, "2027-07-04", price="300.00")

    import_records(hotel, SHEET_ROW | {"Price": price})

    assert load_only_reservation(hotel)["nightPrices"] == expected


def test_extended_estimate_keeps_the_prices_of_its_stored_nights(hotel, database):
    import_records(hotel, UNPRICED_ROW)
    for night in ("2027-07-04", "2027-07-05"):
        insert_day_rate(database, hotel.unit_a_id, night, price="300.00")

    import_with_decision(hotel, "update", UNPRICED_ROW | {"Departure": "2027-07-06"})

    assert load_only_reservation(hotel)["nightPrices"] == ["100.00", "100.00", "300.00"]


@pytest.mark.usefixtures("automatic_lines")
def test_past_stay_corrected_to_future_dates_gets_its_extras_and_tax(hotel):
    import_records(hotel, PAST_ROW)

    import_with_decision(hotel, "update", UPCOMING_ROW)

    assert load_only_reservation(hotel)["balance"] == "252.52"


def test_upcoming_stay_corrected_to_past_dates_is_no_debt(hotel):
    import_records(hotel, UPCOMING_ROW)

    import_with_decision(hotel, "update", PAST_ROW)

    assert list_stored_values(hotel, "status", "paymentsUnknown") == [("checked_out", True)]


@pytest.mark.usefixtures("automatic_lines")
def test_upcoming_stay_corrected_to_past_dates_loses_its_extras_and_tax(hotel):
    import_records(hotel, UPCOMING_ROW)

    import_with_decision(hotel, "update", PAST_ROW)

    assert load_only_reservation(hotel)["billAmount"] == "200.00"


def test_stay_with_a_payment_is_not_checked_out_by_past_dates(hotel):
    import_records(hotel, UPCOMING_ROW)
    hotel.add_payment(load_only_reservation(hotel))

    import_with_decision(hotel, "update", PAST_ROW)

    assert load_only_reservation(hotel)["status"] == "confirmed"


@pytest.mark.usefixtures("automatic_lines")
def test_completed_feed_stay_has_the_tax_of_its_whole_party(hotel):
    connect_feed(hotel, "Booking.com").sync_events(build_booking_com_event("07-03", "07-05"))

    import_records(hotel, UPCOMING_ROW)

    assert load_only_reservation(hotel)["billAmount"] == "252.52"


@pytest.mark.usefixtures("automatic_lines")
def test_deposit_of_a_stay_that_the_file_cancels_is_owed(hotel):
    import_records(hotel, UPCOMING_ROW)
    hotel.add_payment(load_only_reservation(hotel))

    import_with_decision(hotel, "update", UPCOMING_ROW | {"Status": "cancelled_by_guest"})

    assert load_only_reservation(hotel)["balance"] == "-50.00"


def test_updated_price_is_the_price_after_a_discount(hotel):
    import_records(hotel, UPCOMING_ROW)
    set_discount(hotel, load_only_reservation(hotel), amount="20.00", reason="Returning guest")

    import_with_decision(hotel, "update", UPCOMING_ROW | {"Price": "300 EUR"})

    reservation = load_only_reservation(hotel)
    assert (reservation["billAmount"], reservation["nightPrices"]) == ("300.00", ["160.00"] * 2)
