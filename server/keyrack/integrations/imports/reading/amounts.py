"""Numbers and amounts with either decimal separator, digit grouping and a currency sign."""

import re
import unicodedata
from decimal import Decimal
from functools import cache, lru_cache

from babel.numbers import get_currency_name, get_currency_symbol, list_currencies

from keyrack.integrations.imports.errors import InvalidCellError
from keyrack.integrations.imports.schemas import DecimalSeparator

# Includes former currencies such as HRK, which old reservations can have.
ALL_CURRENCY_CODES = frozenset(list_currencies())
LOCAL_SIGNS = {
    "BAM": "km",
    "CHF": "fr",
    "CZK": "kč",
    "DKK": "kr",
    "HUF": "ft",
    "ISK": "kr",
    "NOK": "kr",
    "PLN": "zł",
    "RON": "lei",
    "RSD": "din",
    "SEK": "kr",
}

# Spaces and apostrophes only group digits. "80,-" is 80.
IGNORED_CHARACTERS = re.compile(r"[\s'’]|[.,]-+(?!\d)|^\+")
# "80 90", or a number on each of two lines
SEPARATE_NUMBERS = re.compile(r"\d\s+(?!\d{3}(?!\d))\d|\d *[\r\n]\s*\d")
AMOUNT = re.compile(
    r"(?P<prefix>[^\d.,]*(?:(?<=[^\W\d])\.)?)(?P<number>[\d.,]{1,30})(?P<suffix>\D*)"
)
# 1.234 is either a thousand or a little more than one.
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
GROUP_SEPARATORS = {DecimalSeparator.POINT: ",", DecimalSeparator.COMMA: "."}
NUMBER_PATTERNS = {
    DecimalSeparator.POINT: re.compile(r"(\d+|[1-9]\d{0,2}(,\d\d)*(,\d{3})+)(\.\d*)?|\.\d+"),
    DecimalSeparator.COMMA: re.compile(r"(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?|,\d+"),
}


def split_currency_sign(text: str) -> tuple[str, str]:
    """Return the number in `text` and whatever surrounds it. Both are empty without a number."""
    if SEPARATE_NUMBERS.search(text):
        return "", ""
    match = AMOUNT.fullmatch(IGNORED_CHARACTERS.sub("", text))
    return (match["number"], match["prefix"] + match["suffix"]) if match else ("", "")


def list_readings(number: str) -> dict[DecimalSeparator, Decimal]:
    """Return the value of `number` under each decimal separator with which it is well-formed."""
    return {
        separator: Decimal(number.replace(GROUP_SEPARATORS[separator], "").replace(",", "."))
        for separator, pattern in NUMBER_PATTERNS.items()
        if pattern.fullmatch(number)
    }


def parse_number(number: str, separator: DecimalSeparator | None = None) -> Decimal:
    """`separator` is only needed for an ambiguous number."""
    readings = list_readings(number)
    if not readings:
        raise InvalidCellError("invalid_number")
    if not AMBIGUOUS_NUMBER.fullmatch(number):
        return next(iter(readings.values()))
    if separator is None:
        raise InvalidCellError("ambiguous_amount")
    return readings[separator]


@cache
def list_currency_signs(currency: str) -> frozenset[str]:
    """CAD gives "cad", "ca$", "$" and "canadiandollar"."""
    symbol = get_currency_symbol(currency, "en")
    name = get_currency_name(currency, locale="en").replace(" ", "")
    signs = {currency, symbol, re.sub("[A-Z]", "", symbol), name, LOCAL_SIGNS.get(currency, "")}
    return frozenset(sign.casefold() for sign in signs if sign)


def is_currency_sign(text: str) -> bool:
    return (
        text.upper() in ALL_CURRENCY_CODES
        or text.casefold() in LOCAL_SIGNS.values()
        or any(unicodedata.category(character) == "Sc" for character in text)
    )


def check_currency(sign: str, currency: str) -> None:
    if sign.casefold().rstrip(".") not in list_currency_signs(currency):
        raise InvalidCellError("other_currency")


def parse_amount(text: str, currency: str, separator: DecimalSeparator | None) -> Decimal:
    number, sign = split_currency_sign(text)
    if re.search(r"[-−–(]", sign):
        raise InvalidCellError("negative_amount")
    if sign and sign.casefold().rstrip(".") not in list_currency_signs(currency):
        raise InvalidCellError("other_currency" if is_currency_sign(sign) else "invalid_number")
    return parse_number(number, separator)


@lru_cache
def parse_count(text: str) -> int:
    match = re.fullmatch(r"\+?(\d{1,6})([.,]0*)?", text)
    if match is None:
        raise InvalidCellError("invalid_number")
    return int(match[1])


@lru_cache
def parse_percentage(text: str) -> Decimal:
    readings = list_readings(text.removesuffix("%").strip())
    if not readings:
        raise InvalidCellError("invalid_number")
    # A percentage has no group separator, so the smaller of `readings` applies.
    return min(readings.values())
