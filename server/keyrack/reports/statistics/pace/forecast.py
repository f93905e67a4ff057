"""What is booked, plus the share of the free nights that usually still sells.

docs/statistics.md gives the method, its limits and its measured error.
"""

import math
from collections.abc import Sequence
from datetime import date, timedelta

from keyrack.core.dates import ONE_DAY, Period, list_dates
from keyrack.reports.statistics.pace import samples
from keyrack.reports.statistics.pace.samples import MIN_SAMPLE_COUNT, Sample
from keyrack.reports.statistics.pace.schemas import Forecast, ForecastGap
from keyrack.reports.statistics.pace.timeline import Timeline, count_available, count_booked

MAX_FIRST_NIGHT_LEAD = timedelta(days=90)
MAX_LAST_NIGHT_LEAD = timedelta(days=183)
MIN_AVAILABLE_NIGHTS = 50
FULL_SAMPLE_COUNT = samples.RECENT_WEEK_COUNT + len(samples.SEASONAL_WEEKS)
# The margin is CHANCE_FACTOR * √available nights + PICKUP_FACTOR * |forecast - booked nights|.
CHANCE_FACTOR = 0.8
PICKUP_FACTOR = 1 / 3
UNSEASONAL_MARGIN_FACTOR = 1.25


def forecast_night(booked_count: int, capacity: int, night_samples: Sequence[Sample]) -> float:
    sample_booked_count = sum(sample.booked_count for sample in night_samples)
    sample_free_count = sum(sample.capacity for sample in night_samples) - sample_booked_count
    pickup = sum(sample.final_count for sample in night_samples) - sample_booked_count
    if pickup > 0:
        return booked_count + (capacity - booked_count) * pickup / sample_free_count
    if pickup < 0:
        return booked_count + booked_count * pickup / sample_booked_count
    return booked_count


def find_period_gap(timeline: Timeline, period: Period, as_of: date) -> ForecastGap | None:
    if period.last_date <= as_of:
        return ForecastGap.ENDED
    if period.first_date == period.last_date:
        return ForecastGap.SINGLE_DAY
    if count_available(timeline.list_nights(period)) < MIN_AVAILABLE_NIGHTS:
        return ForecastGap.TOO_FEW_NIGHTS
    if (
        period.first_date - as_of > MAX_FIRST_NIGHT_LEAD
        or period.last_date - as_of > MAX_LAST_NIGHT_LEAD
    ):
        return ForecastGap.TOO_FAR_AHEAD
    # Such weeks are a closed season or a gap in the records, and no evidence that nothing sells.
    recent_period = samples.get_recent_period(as_of)
    has_older_stays = timeline.record_start.first_arrival < recent_period.first_date
    if has_older_stays and count_booked(timeline.list_nights(recent_period), as_of) == 0:
        return ForecastGap.NO_RECENT_STAYS
    return None


def find_sample_gap(timeline: Timeline, night: date, as_of: date) -> ForecastGap:
    dates = samples.list_open_dates(timeline, samples.list_recent_dates(night, as_of), as_of)
    undated_dates = [
        day for day in dates if timeline.nights[day].count_undated_after(day - (night - as_of))
    ]
    if len(dates) >= MIN_SAMPLE_COUNT and undated_dates:
        return ForecastGap.UNKNOWN_BOOKING_DATES
    return ForecastGap.TOO_LITTLE_HISTORY


def forecast_period(timeline: Timeline, period: Period, as_of: date) -> Forecast | ForecastGap:
    """The nights up to `as_of` are known, and add nothing to the range."""
    if gap := find_period_gap(timeline, period, as_of):
        return gap
    future_period = Period(max(period.first_date, as_of + ONE_DAY), period.last_date)
    future_count, is_seasonal = 0.0, True
    for night in list_dates(future_period.first_date, future_period.last_date):
        history = timeline.nights[night]
        if history.capacity == 0:
            continue
        recent_samples, seasonal_samples = (
            samples.list_samples(timeline, dates, night, as_of)
            for dates in (
                samples.list_recent_dates(night, as_of),
                samples.list_seasonal_dates(night),
            )
        )
        night_samples = recent_samples + seasonal_samples
        if len(night_samples) < FULL_SAMPLE_COUNT:
            night_samples, is_seasonal = recent_samples, False
        if len(night_samples) < MIN_SAMPLE_COUNT:
            return find_sample_gap(timeline, night, as_of)
        booked_count = min(history.count_booked(as_of), history.capacity)
        future_count += forecast_night(booked_count, history.capacity, night_samples)

    future_nights = timeline.list_nights(future_period)
    available_count = count_available(future_nights)
    future_booked_count = count_booked(future_nights, as_of)
    past_count = count_booked(timeline.list_nights(period), as_of) - future_booked_count
    margin = CHANCE_FACTOR * math.sqrt(available_count)
    margin += PICKUP_FACTOR * abs(future_count - future_booked_count)
    if not is_seasonal:
        margin *= UNSEASONAL_MARGIN_FACTOR
    return Forecast(
        nights=past_count + round(future_count),
        lower_nights=past_count + max(round(future_count - margin), 0),
        upper_nights=past_count + min(round(future_count + margin), available_count),
        is_seasonal=is_seasonal,
    )
