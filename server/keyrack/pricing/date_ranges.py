"""The date ranges of a bulk edit or a season."""

from collections.abc import Sequence
from datetime import date
from typing import Annotated

from pydantic import Field

from keyrack.core.dates import list_dates, validate_period
from keyrack.core.errors import InvalidFieldError
from keyrack.core.fields import CalendarDate
from keyrack.core.schemas import Schema

MAX_DAY_COUNT = 366
MAX_RANGE_COUNT = 60


class DateRange(Schema):
    """Both dates are inclusive."""

    first_date: CalendarDate = Field(alias="from")
    last_date: CalendarDate = Field(alias="to")


DateRanges = Annotated[
    list[DateRange],
    Field(
        min_length=1,
        max_length=MAX_RANGE_COUNT,
        description=f"At most {MAX_DAY_COUNT} days in all. A day in several ranges counts once.",
    ),
]


def list_range_dates(ranges: Sequence[DateRange]) -> list[date]:
    """Return each date of `ranges` once, in order. More than MAX_DAY_COUNT are refused."""
    dates: set[date] = set()
    for item in ranges:
        validate_period(item.first_date, item.last_date, max_day_count=MAX_DAY_COUNT)
        dates.update(list_dates(item.first_date, item.last_date))
    if len(dates) > MAX_DAY_COUNT:
        raise InvalidFieldError(
            "ranges", "period_too_long", f"ranges have {len(dates)} days; limit {MAX_DAY_COUNT}."
        )
    return sorted(dates)
