"""Validated field types for request bodies and query parameters."""

from collections.abc import Iterable
from datetime import date, time
from importlib.resources import files
from typing import Annotated, Literal

import pycountry
from babel.numbers import get_territory_currencies
from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints, WithJsonSchema
from pydantic_core import PydanticCustomError

from keyrack.core.errors import InvalidFieldError

MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)

# XK (Kosovo) appears in travel documents but is not assigned in ISO 3166.
COUNTRY_CODES = frozenset(country.alpha_2 for country in pycountry.countries) | {"XK"}
CURRENCY_CODES = frozenset(
    currency for country in COUNTRY_CODES for currency in get_territory_currencies(country)
)
# zoneinfo.available_timezones() would add this machine's own files, which PostgreSQL lacks.
TIME_ZONE_IDS = frozenset(files("tzdata").joinpath("zones").read_text().split()) - {"Factory"}
Language = Literal["en", "sl"]
# The languages of messages, pages and PDFs for guests.
GuestLanguage = Literal["en", "sl", "de", "it"]


def limit_line(max_length: int) -> StringConstraints:
    """A trimmed, non-empty string without control characters."""
    return StringConstraints(
        strip_whitespace=True, min_length=1, max_length=max_length, pattern=r"^[^\x00-\x1f\x7f]*$"
    )


def limit_text(max_length: int) -> StringConstraints:
    """A trimmed string that may be empty or span lines. PostgreSQL cannot store NUL."""
    return StringConstraints(strip_whitespace=True, max_length=max_length, pattern=r"^[^\x00]*$")


def require_one_of(allowed_values: frozenset[str], error_code: str) -> AfterValidator:
    def validate_value(value: str) -> str:
        if value not in allowed_values:
            raise PydanticCustomError(error_code, "The value is not a supported identifier.")
        return value

    return AfterValidator(validate_value)


def validate_date_bounds(value: date) -> date:
    if not MIN_DATE <= value <= MAX_DATE:
        raise PydanticCustomError(
            "date_out_of_range", f"Expected a date from {MIN_DATE} to {MAX_DATE}, got {value}."
        )
    return value


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


BlankAsNone = BeforeValidator(convert_blank_to_none)

Name = Annotated[str, limit_line(100)]
Phone = Annotated[str, limit_line(40)]
DocumentNumber = Annotated[str, limit_line(40)]
Note = Annotated[str, limit_text(2000)]
Reason = Annotated[str, limit_line(200)]
ShortNote = Annotated[str, limit_text(200)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
CalendarDate = Annotated[date, AfterValidator(validate_date_bounds)]
CountryCode = Annotated[
    str, StringConstraints(to_upper=True), require_one_of(COUNTRY_CODES, "unknown_country")
]
CurrencyCode = Annotated[
    str, StringConstraints(to_upper=True), require_one_of(CURRENCY_CODES, "unknown_currency")
]
TimeZoneId = Annotated[str, require_one_of(TIME_ZONE_IDS, "unknown_time_zone")]


OneTimeCode = Annotated[str, limit_line(100)]


def validate_unique_name(name: str, other_names: Iterable[str], *, field: str = "name") -> None:
    """Refuse a `name` that equals one of `other_names`, ignoring letter case."""
    if name.casefold() in map(str.casefold, other_names):
        raise InvalidFieldError(field, "duplicate_name", f"{field} ({name!r}) is already in use.")


def truncate_to_minute(value: time) -> time:
    return time(value.hour, value.minute)


# JSON Schema's format "time" would require a UTC offset.
LocalTime = Annotated[
    time,
    AfterValidator(truncate_to_minute),
    WithJsonSchema({"type": "string", "pattern": r"^\d\d:\d\d(:\d\d)?$", "maxLength": 8}),
]
