"""Dates and times as spreadsheets and people write them."""

import re
from datetime import date, datetime, time, timedelta
from functools import lru_cache

from babel.dates import get_month_names

from keyrack.integrations.imports.errors import InvalidCellError
from keyrack.integrations.imports.schemas import DateOrder
from keyrack.integrations.imports.texts import build_key, collapse_whitespace

EXCEL_EPOCH = datetime.combine(date(1899, 12, 30), time.min)
MAX_TIMESTAMP_LENGTH = 60

# CLDR lacks the genitive of "3. julija 2027".
SLOVENIAN_GENITIVE_MONTHS = (
    "januarja februarja marca aprila maja junija julija avgusta septembra oktobra novembra decembra"
)
MONTHS_BY_NAME = {
    build_key(name): month
    for language in ("en", "sl", "de")
    for width in ("wide", "abbreviated")
    for month, name in get_month_names(width, locale=language).items()
} | {"sept": 9}
MONTHS_BY_NAME |= {name: month for month, name in enumerate(SLOVENIAN_GENITIVE_MONTHS.split(), 1)}

SERIAL_NUMBER = re.compile(r"\d{5}([.,]\d+)?")
TIME_SUFFIX = re.compile(
    r"(?:T|,? )(?P<hour>\d\d?):(?P<minute>\d\d)(?::(?P<second>\d\d)(?:[.,]\d+)?)?"
    r" ?(?P<period>[AP]M)? ?(?P<offset>Z|UTC|[+-]\d\d(?::?\d\d)?)?$"
)
# The only form whose meaning depends on the order of day and month.
YEAR_LAST_DATE = re.compile(r"(?:[^\W\d]+\.?,? )?(\d\d?) ?[./-] ?(\d\d?) ?[./-] ?(\d{4}|\d\d)\.?")
UNAMBIGUOUS_DATES = [
    re.compile(rf"(?:[^\W\d]+\.?,? )??{pattern}\.?")
    for pattern in (
        r"(?P<year>\d{4})[./-] ?(?P<month>\d\d?)[./-] ?(?P<day>\d\d?)",
        r"(?P<year>20\d\d)(?P<month>\d\d)(?P<day>\d\d)",
        r"(?P<day>\d\d?)(?:ST|ND|RD|TH)?[ ./-]*(?P<month>[^\W\d]+)[ .,/-]*(?P<year>\d{4}|\d\d)",
        r"(?P<month>[^\W\d]+)\.? (?P<day>\d\d?)(?:ST|ND|RD|TH)?,? (?P<year>\d{4})",
    )
]


def build_date(year: str, month: str, day: str) -> date:
    month_number = int(month) if month.isdigit() else MONTHS_BY_NAME.get(build_key(month), 0)
    return date(int(year) if len(year) == 4 else 2000 + int(year), month_number, int(day))


def read_date(text: str, order: DateOrder) -> date:
    if match := YEAR_LAST_DATE.fullmatch(text):
        first, second, year = match.groups()
        day, month = (first, second) if order is DateOrder.DAY_FIRST else (second, first)
        return build_date(year, month, day)
    for pattern in UNAMBIGUOUS_DATES:
        if match := pattern.fullmatch(text):
            return build_date(**match.groupdict())
    raise ValueError(f"{text!r} is not a date.")


def read_time(match: re.Match[str]) -> time:
    hour = int(match["hour"])
    if match["period"]:
        hour = hour % 12 + (12 if match["period"] == "PM" else 0)
    offset = (match["offset"] or "").replace("UTC", "Z")
    return time.fromisoformat(f"{hour:02}:{match['minute']}:{match['second'] or '00'}{offset}")


@lru_cache(maxsize=4096)
def read_timestamp(text: str, order: DateOrder) -> datetime:
    if SERIAL_NUMBER.fullmatch(text):
        elapsed_time = timedelta(days=float(text.replace(",", ".")))
        return EXCEL_EPOCH + timedelta(seconds=round(elapsed_time.total_seconds()))
    if match := TIME_SUFFIX.search(text):
        return datetime.combine(read_date(text[: match.start()], order), read_time(match))
    return datetime.combine(read_date(text, order), time.min)


def find_timestamp(text: str, order: DateOrder) -> datetime | None:
    """The result is naive unless `text` has an offset, and None if `text` is not a date."""
    if len(text) > MAX_TIMESTAMP_LENGTH:
        return None
    try:
        return read_timestamp(collapse_whitespace(text).upper(), order)
    except ValueError:
        return None


def is_date(text: str) -> bool:
    return any(find_timestamp(text, order) for order in DateOrder)


def parse_timestamp(text: str, order: DateOrder | None) -> datetime:
    """Without `order`, `text` must have only one reading."""
    is_order_open = order is None and YEAR_LAST_DATE.match(collapse_whitespace(text))
    orders = list(DateOrder) if is_order_open else [order or DateOrder.DAY_FIRST]
    readings = {timestamp for item in orders if (timestamp := find_timestamp(text, item))}
    if len(readings) != 1:
        raise InvalidCellError("ambiguous_date" if readings else "invalid_date")
    return readings.pop()
