"""Calendar date arithmetic."""

import calendar
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from keyrack.core.errors import InvalidFieldError

ONE_DAY = timedelta(days=1)


def list_dates(first_date: date, last_date: date) -> list[date]:
    """Return every date from `first_date` to `last_date`, both inclusive."""
    return list(map(date.fromordinal, range(first_date.toordinal(), last_date.toordinal() + 1)))


def list_nights(arrival: date, departure: date) -> list[date]:
    """Return the nights of a stay: `arrival <= night < departure`."""
    return list_dates(arrival, departure - ONE_DAY)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone))


def validate_period(first_date: date, last_date: date, *, max_day_count: int | None = None) -> None:
    """Validate the inclusive `from` and `to` parameters of a request."""
    if last_date < first_date:
        raise InvalidFieldError(
            "to", "period_reversed", f"to ({last_date}) is before from ({first_date})."
        )
    day_count = (last_date - first_date).days + 1
    if max_day_count is not None and day_count > max_day_count:
        raise InvalidFieldError(
            "to", "period_too_long", f"The period has {day_count} days; limit {max_day_count}."
        )


@dataclass(frozen=True)
class Period:
    """Both dates are inclusive."""

    first_date: date
    last_date: date


def get_month_end(year: int, month: int) -> date:
    return date(year, month, calendar.monthrange(year, month)[1])
