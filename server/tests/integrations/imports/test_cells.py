from datetime import date
from decimal import Decimal

import pytest

from keyrack.integrations.imports.errors import InvalidCellError
from keyrack.integrations.imports.reading.amounts import parse_amount
from keyrack.integrations.imports.reading.dates import parse_timestamp
from keyrack.integrations.imports.reading.values import (
    parse_booking_number,
    parse_country,
    parse_phone,
)
from keyrack.integrations.imports.schemas import DateOrder


@pytest.mark.parametrize(
    "text",
    [
        "2027-07-03",
        "2027/7/3",
        "20270703",
        "3. 7. 2027",
        "03.07.27",
        "3/7/2027 2:00 PM",
        "2027-07-03T00:00:00Z",
        "3 July 2027",
        "July 3, 2027",
        "Sat, 3 Jul 2027",
        "03-Jul-27",
        "3. julij 2027",
        "3. julija 2027",
        "46571",
    ],
)
def test_date_is_parsed(text):
    assert parse_timestamp(text, DateOrder.DAY_FIRST).date() == date(2027, 7, 3)


@pytest.mark.parametrize("text", ["31. 6. 2027", "3. 7.", "soon", "2027-07-03 25:00"])
def test_invalid_date_is_refused(text):
    with pytest.raises(InvalidCellError, match="invalid_date"):
        parse_timestamp(text, DateOrder.DAY_FIRST)


@pytest.mark.parametrize(
    "text", ["1200.5", "1200,50", "€1,200.50", "1.200,50 €", "1 200,50 EUR", "eur 1'200.50"]
)
def test_amount_is_parsed(text):
    assert parse_amount(text, "EUR", None) == Decimal("1200.50")


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("$80.00", "other_currency"),
        ("AED 998.25", "other_currency"),
        ("-80", "negative_amount"),
        ("(80.00)", "negative_amount"),
        ("80 per night", "invalid_number"),
        ("2 x 80", "invalid_number"),
        ("80 90", "invalid_number"),
        ("120\n150", "invalid_number"),
        ("1.2.3", "invalid_number"),
        ("1.200", "ambiguous_amount"),
    ],
)
def test_invalid_amount_is_refused(text, expected_code):
    with pytest.raises(InvalidCellError, match=expected_code):
        parse_amount(text, "EUR", None)


@pytest.mark.parametrize("text", ["de", "DEU", "Germany", "Nemčija", "D"])
def test_country_is_parsed(text):
    assert parse_country(text) == "DE"


@pytest.mark.parametrize("text", ["4100000001.0", "4,100,000,001", "4.100000001E+09"])
def test_formatted_booking_number_is_restored(text):
    assert parse_booking_number(text) == "4100000001"


def test_booking_number_that_lost_digits_is_refused():
    with pytest.raises(InvalidCellError):
        parse_booking_number("4.1E+09")


def test_phone_number_that_lost_digits_is_refused():
    with pytest.raises(InvalidCellError):
        parse_phone("4,91711E+11")
