"""Earlier nights on the same weekday, as they stood equally far ahead of time."""

from collections.abc import Iterable
from datetime import date, timedelta
from typing import NamedTuple

from keyrack.core.dates import Period
from keyrack.reports.statistics.pace.timeline import ONE_WEEK, Timeline

RECENT_WEEK_COUNT = 8
# Three weeks to either side of the same night last year.
SEASONAL_WEEKS = range(49, 56)
MIN_SAMPLE_COUNT = 4


class Sample(NamedTuple):
    capacity: int
    booked_count: int
    final_count: int


def get_recent_period(as_of: date) -> Period:
    return Period(as_of - RECENT_WEEK_COUNT * ONE_WEEK, as_of)


def get_seasonal_period(period: Period) -> Period:
    return Period(
        period.first_date - SEASONAL_WEEKS[-1] * ONE_WEEK,
        period.last_date - SEASONAL_WEEKS[0] * ONE_WEEK,
    )


def list_recent_dates(night: date, as_of: date) -> list[date]:
    """Return the latest dates before `as_of` that have the weekday of `night`."""
    latest_date = as_of - timedelta(days=(as_of - night).days % 7 or 7)
    return [latest_date - index * ONE_WEEK for index in range(RECENT_WEEK_COUNT)]


def list_seasonal_dates(night: date) -> list[date]:
    return [night - week_count * ONE_WEEK for week_count in SEASONAL_WEEKS]


def list_open_dates(timeline: Timeline, dates: Iterable[date], as_of: date) -> list[date]:
    first_arrival = timeline.record_start.first_arrival
    return [day for day in dates if first_arrival <= day < as_of and timeline.nights[day].capacity]


def list_samples(
    timeline: Timeline, dates: Iterable[date], night: date, as_of: date
) -> list[Sample]:
    """Skip those of `dates` whose bookings at the lead time of `night` are not known."""
    samples = []
    for day in list_open_dates(timeline, dates, as_of):
        history, sample_as_of = timeline.nights[day], day - (night - as_of)
        is_recorded = sample_as_of >= timeline.record_start.first_booking_date
        if is_recorded and timeline.is_reconstructable([history], sample_as_of):
            samples.append(
                Sample(
                    history.capacity,
                    min(history.count_booked(sample_as_of), history.capacity),
                    min(history.count_booked(as_of), history.capacity),
                )
            )
    return samples
