"""The period of a report, and the period that it is compared with."""

import calendar
from dataclasses import dataclass
from datetime import date
from typing import Annotated

from fastapi import Depends, Query

from keyrack.core.dates import validate_period
from keyrack.core.fields import CalendarDate

# Five years can contain two leap days.
MAX_DAY_COUNT = 5 * 365 + 2


@dataclass(frozen=True)
class Period:
    """Both dates are inclusive."""

    first_date: date
    last_date: date


async def parse_period(
    first_date: Annotated[CalendarDate, Query(alias="from")],
    last_date: Annotated[CalendarDate, Query(alias="to")],
) -> Period:
    validate_period(first_date, last_date, max_day_count=MAX_DAY_COUNT)
    return Period(first_date, last_date)


RequestPeriod = Annotated[Period, Depends(parse_period)]


def get_month_end(year: int, month: int) -> date:
    return date(year, month, calendar.monthrange(year, month)[1])


def subtract_year(day: date) -> date:
    """29 February becomes 28 February."""
    month_end = get_month_end(day.year - 1, day.month)
    return month_end.replace(day=min(day.day, month_end.day))


def get_comparison_period(period: Period) -> Period:
    """Return the same dates a year earlier. Whole months stay whole, also in a leap year."""
    first_date, last_date = period.first_date, period.last_date
    if first_date.day == 1 and last_date == get_month_end(last_date.year, last_date.month):
        return Period(subtract_year(first_date), get_month_end(last_date.year - 1, last_date.month))
    return Period(subtract_year(first_date), subtract_year(last_date))
