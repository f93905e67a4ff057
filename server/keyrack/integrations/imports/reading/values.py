"""Parsers of single cells. Those of repetitive columns are cached, so that rows share values."""

import re
from datetime import date
from decimal import Decimal
from functools import cache, lru_cache
from typing import Any

import pycountry
from babel import Locale
from pydantic import TypeAdapter, ValidationError

from keyrack.core.fields import COUNTRY_CODES, CalendarDate, Email, Name, Note, Phone
from keyrack.core.money import Amount, Percentage
from keyrack.integrations.imports.errors import InvalidCellError
from keyrack.integrations.imports.limits import MAX_LISTING_COUNT
from keyrack.integrations.imports.reading.amounts import parse_count
from keyrack.integrations.imports.reading.dates import parse_timestamp
from keyrack.integrations.imports.schemas import DateOrder
from keyrack.integrations.imports.texts import build_key, collapse_whitespace, index_synonyms
from keyrack.models.units import MAX_UNITS_PER_PROPERTY

FIELD_ADAPTERS: dict[str, TypeAdapter[Any]] = {
    "arrival": TypeAdapter(CalendarDate),
    "departure": TypeAdapter(CalendarDate),
    "commission_pct": TypeAdapter(Percentage),
    "email": TypeAdapter(Email),
    "name": TypeAdapter(Name),
    "note": TypeAdapter(Note),
    "phone": TypeAdapter(Phone),
    "total_price": TypeAdapter(Amount),
}

BOOLEANS_BY_NAME = index_synonyms({True: "yes, y, true, 1, da", False: "no, n, false, 0, ne"})
# Vehicle codes and everyday names.
COUNTRIES_BY_ALIAS = index_synonyms(
    {
        "AT": "A",
        "BE": "B",
        "CZ": "Czech Republic",
        "DE": "D, GER",
        "ES": "E",
        "FR": "F",
        "GB": "UK, Great Britain, England, Scotland, Wales, Anglija, Velika Britanija",
        "HR": "CRO",
        "HU": "H",
        "IT": "I",
        "NL": "Holland, The Netherlands",
        "SI": "SLO",
        "TR": "Turkey",
        "US": "ZDA",
    }
)


def validate_field[Value](field_name: str, value: Value) -> Value:
    """Apply the constraints that the API has for the reservation or channel field `field_name`."""
    try:
        validated_value: Value = FIELD_ADAPTERS[field_name].validate_python(value)
    except ValidationError as error:
        is_too_long = error.errors()[0]["type"] == "string_too_long"
        raise InvalidCellError("too_long" if is_too_long else "invalid_value") from None
    return validated_value


def parse_name(text: str) -> str:
    return validate_field("name", collapse_whitespace(text))


def parse_full_name(name: str, last_name: str) -> str:
    """`name` is a first name, or a full name that already includes `last_name`."""
    is_full_name = set(name.casefold().split()) > set(last_name.casefold().split())
    return name if is_full_name else parse_name(f"{name} {last_name}")


def parse_booker_name(text: str) -> str:
    """Reorder a `text` of the form "Last, First", which Booking.com uses."""
    last_name, _, first_name = text.partition(",")
    return parse_name(f"{first_name} {last_name}")


def split_guest_names(text: str) -> list[str]:
    """A comma separates names only if each has several words, unlike in "de Vries, Tom"."""
    names = re.split(r"[,;\n]", text)
    if any(len(name.split()) == 1 for name in names):
        names = re.split(r"[;\n]", text)
    return [name for name in names if name.strip()] or [text]


def parse_boolean(text: str) -> bool:
    if build_key(text) not in BOOLEANS_BY_NAME:
        raise InvalidCellError("invalid_value")
    return BOOLEANS_BY_NAME[build_key(text)]


@cache
def index_countries() -> dict[str, str]:
    names = {
        name: code
        for language in ("de", "sl", "en")
        for code, name in Locale(language).territories.items()
        if code in COUNTRY_CODES
    }
    names |= {country.alpha_3: country.alpha_2 for country in pycountry.countries}
    names |= {country.name: country.alpha_2 for country in pycountry.countries}
    names |= {code: code for code in COUNTRY_CODES}
    return {build_key(name): code for name, code in names.items()} | COUNTRIES_BY_ALIAS


@lru_cache
def parse_country(text: str) -> str:
    country_code = index_countries().get(build_key(text))
    if country_code is None:
        raise InvalidCellError("invalid_value")
    return country_code


def expand_scientific_notation(text: str) -> str:
    """1.23E+09 has lost digits, and is refused."""
    if not re.fullmatch(r"\d([.,]\d+)?E\+?\d\d?", text, re.IGNORECASE):
        return text
    number = Decimal(text.replace(",", "."))
    if len(number.as_tuple().digits) <= number.adjusted():
        raise InvalidCellError("invalid_value")
    return str(int(number))


def parse_phone(text: str) -> str:
    return validate_field("phone", expand_scientific_notation(text))


def parse_booking_number(text: str) -> str:
    """Remove from `text` the number formatting that a spreadsheet has added."""
    text = expand_scientific_notation(text)
    if match := re.fullmatch(r"(\d+|\d{1,3}(?:[.,'\s]\d{3}){2,})(?:[.,]00?)?", text):
        text = re.sub(r"\D", "", match[1])
    return parse_name(text)


@lru_cache(maxsize=4096)
def parse_stay_date(text: str, order: DateOrder | None) -> date:
    return validate_field("arrival", parse_timestamp(text, order).date())


def parse_room_count(text: str) -> int:
    room_count = parse_count(text)
    if room_count > MAX_UNITS_PER_PROPERTY:
        raise InvalidCellError("invalid_value")
    return room_count


@lru_cache(maxsize=MAX_LISTING_COUNT)
def parse_listing_names(room_count: int, text: str) -> tuple[str, ...]:
    """Split `text` at commas only if `room_count` covers the parts, as a name can have one."""
    names = [name for name in text.split(",") if name.strip()]
    return tuple(map(parse_name, names if len(names) <= room_count else [text]))


@lru_cache
def validate_commission(percentage: Decimal) -> Decimal:
    return validate_field("commission_pct", Decimal(f"{percentage:.2f}"))
