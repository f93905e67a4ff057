"""Finds the dates whose bookings differ from the usual by more than chance explains."""

import math
from collections.abc import Mapping, Sequence
from datetime import date
from itertools import groupby
from statistics import fmean
from typing import NamedTuple

from keyrack.core.dates import ONE_DAY, Period, list_dates
from keyrack.core.money import calculate_percentage
from keyrack.reports.statistics.pace import samples
from keyrack.reports.statistics.pace.schemas import NotableDates, Trend
from keyrack.reports.statistics.pace.timeline import Timeline

# A night joins a run if it differs by this many standard deviations and this share of its units.
MIN_NIGHT_SCORE = 1
MIN_SHARE_DIFFERENCE = 0.1
# A run is notable with this score, if one or two bookings would not make up the difference.
MIN_RUN_SCORE = 2.5
MIN_UNIT_DIFFERENCE = 2.5
# Consecutive nights share their stays, so only about one in this many is new evidence.
TYPICAL_STAY_LENGTH = 3
# That of a share of 0.1, because a usual share of 0 or 1 would make any difference significant.
MIN_UNIT_VARIANCE = 0.09


class NightDeviation(NamedTuple):
    date: date
    capacity: int
    booked_count: int
    usual_count: float
    # The difference between both counts, in standard deviations.
    score: float

    @property
    def trend(self) -> Trend:
        difference = abs(self.booked_count - self.usual_count)
        if abs(self.score) < MIN_NIGHT_SCORE or difference < MIN_SHARE_DIFFERENCE * self.capacity:
            return Trend.LEVEL
        return Trend.AHEAD if self.score > 0 else Trend.BEHIND


def measure_deviation(timeline: Timeline, night: date, as_of: date) -> NightDeviation | None:
    """Return None if the night cannot be sold, or last year has too few samples for it."""
    history = timeline.nights[night]
    night_samples = samples.list_samples(timeline, samples.list_seasonal_dates(night), night, as_of)
    if history.capacity == 0 or len(night_samples) < samples.MIN_SAMPLE_COUNT:
        return None
    usual_share = fmean(sample.booked_count / sample.capacity for sample in night_samples)
    booked_count = min(history.count_booked(as_of), history.capacity)
    usual_count = usual_share * history.capacity
    # The binomial variance of this night, and of the samples' mean.
    variance = history.capacity * max(usual_share * (1 - usual_share), MIN_UNIT_VARIANCE)
    variance *= 1 + 1 / len(night_samples)
    score = (booked_count - usual_count) / math.sqrt(variance)
    return NightDeviation(night, history.capacity, booked_count, usual_count, score)


def is_notable(run: Sequence[NightDeviation]) -> bool:
    independent_count = 1 + (len(run) - 1) / TYPICAL_STAY_LENGTH
    run_score = abs(fmean(night.score for night in run)) * math.sqrt(independent_count)
    unit_difference = abs(fmean(night.booked_count - night.usual_count for night in run))
    return run_score >= MIN_RUN_SCORE and unit_difference >= MIN_UNIT_DIFFERENCE


def summarize_run(run: Sequence[NightDeviation], held_counts: Mapping[date, int]) -> NotableDates:
    capacity = sum(night.capacity for night in run)
    booked_pct = calculate_percentage(sum(night.booked_count for night in run), capacity)
    usual_pct = round(100 * sum(night.usual_count for night in run) / capacity, 1)
    return NotableDates(
        first_date=run[0].date,
        last_date=run[-1].date,
        trend=run[0].trend,
        booked_pct=booked_pct,
        usual_pct=usual_pct,
        pace_points=round(booked_pct - usual_pct, 1),
        free_nights=sum(
            max(night.capacity - night.booked_count - held_counts.get(night.date, 0), 0)
            for night in run
        ),
    )


def list_notable_dates(
    timeline: Timeline, period: Period, as_of: date, held_counts: Mapping[date, int]
) -> list[NotableDates] | None:
    """List runs of nights after `as_of`, furthest behind first. None means that nothing is known.

    `held_counts` are the units that are neither sold nor free, such as those of options.
    """
    nights = list_dates(max(period.first_date, as_of + ONE_DAY), period.last_date)
    deviations = [measure_deviation(timeline, night, as_of) for night in nights]
    if not any(deviations) and any(timeline.nights[night].capacity for night in nights):
        return None
    items = []
    for trend, group in groupby(deviations, lambda night: night.trend if night else Trend.LEVEL):
        run = list(filter(None, group))
        if trend is not Trend.LEVEL and is_notable(run):
            items.append(summarize_run(run, held_counts))
    return sorted(items, key=lambda item: item.pace_points)
