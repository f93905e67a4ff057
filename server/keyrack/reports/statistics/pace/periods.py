"""The pace of one period, and the outlook for twelve months."""

import math
from datetime import date, timedelta

from sqlalchemy import func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY, Period, get_month_end, list_dates
from keyrack.core.errors import InvalidFieldError
from keyrack.core.money import calculate_percentage, sum_amounts
from keyrack.core.threads import run_in_thread
from keyrack.models.nights import Night
from keyrack.reports.statistics.pace.forecast import forecast_period
from keyrack.reports.statistics.pace.notable_dates import list_notable_dates
from keyrack.reports.statistics.pace.pickup import (
    YEAR_OFFSET,
    count_pickup,
    get_last_year_period,
    load_pickup,
)
from keyrack.reports.statistics.pace.samples import get_recent_period, get_seasonal_period
from keyrack.reports.statistics.pace.schemas import (
    Forecast,
    ForecastGap,
    LastYearGap,
    LastYearPeriod,
    OutlookMonth,
    OutlookResponse,
    PacePoint,
    PaceResponse,
    PeriodPace,
    Trend,
)
from keyrack.reports.statistics.pace.timeline import (
    NightHistory,
    Timeline,
    count_available,
    count_booked,
    load_timeline,
)
from keyrack.reports.statistics.queries import FIRST_DATE, LAST_DATE, PROPERTY_ID, build_parameters

MAX_PACE_DAY_COUNT = 366
OUTLOOK_MONTH_COUNT = 12
# A period is ahead or behind from TREND_FACTOR * √available nights, and more than one long stay.
TREND_FACTOR = 0.5
MIN_TREND_NIGHT_COUNT = 8
# A curve starts this long before the period, and at least MIN_CURVE_HISTORY before `as_of`.
CURVE_LEAD = timedelta(days=90)
MIN_CURVE_HISTORY = timedelta(days=30)
MAX_CURVE_STEP_COUNT = 60

HELD_COUNTS_QUERY = (
    select(Night.date, func.count())
    .where(Night.property_id == PROPERTY_ID, Night.date.between(FIRST_DATE, LAST_DATE), ~Night.sold)
    .group_by(Night.date)
)


def calculate_booked_pct(nights: list[NightHistory], as_of: date) -> float:
    return calculate_percentage(count_booked(nights, as_of), count_available(nights))


def find_last_year_gap(timeline: Timeline, period: Period, as_of: date) -> LastYearGap | None:
    """`period` and `as_of` are those of last year."""
    nights = timeline.list_nights(period)
    if period.last_date < timeline.record_start.first_arrival or not count_available(nights):
        return LastYearGap.NO_RECORDS
    if not timeline.is_reconstructable(nights, as_of):
        return LastYearGap.UNKNOWN_BOOKING_DATES
    return None


def classify_trend(pace_points: float, available_count: int) -> Trend:
    threshold = max(TREND_FACTOR * math.sqrt(available_count), MIN_TREND_NIGHT_COUNT)
    if abs(pace_points) / 100 * available_count < threshold:
        return Trend.LEVEL
    return Trend.AHEAD if pace_points > 0 else Trend.BEHIND


def calculate_pace(timeline: Timeline, period: Period, as_of: date) -> PeriodPace:
    nights = timeline.list_nights(period)
    last_year_period, last_year_as_of = get_last_year_period(period), as_of - YEAR_OFFSET
    last_year_nights = timeline.list_nights(last_year_period)
    last_year = LastYearPeriod(
        first_date=last_year_period.first_date,
        last_date=last_year_period.last_date,
        as_of=last_year_as_of,
        available_nights=count_available(last_year_nights),
        booked_pct=calculate_booked_pct(last_year_nights, last_year_as_of),
        final_nights=count_booked(last_year_nights, as_of),
        final_pct=calculate_booked_pct(last_year_nights, as_of),
        has_undated_cancellations=any(item.has_undated_cancellations for item in last_year_nights),
    )
    last_year_gap = find_last_year_gap(timeline, last_year_period, last_year_as_of)
    available_count, booked_count = count_available(nights), count_booked(nights, as_of)
    last_year_count = count_booked(last_year_nights, last_year_as_of)
    pace_points = None
    if last_year_gap is None:
        pace_points = calculate_percentage(
            booked_count * last_year.available_nights - last_year_count * available_count,
            available_count * last_year.available_nights,
        )
    forecast = forecast_period(timeline, period, as_of)
    return PeriodPace(
        first_date=period.first_date,
        last_date=period.last_date,
        available_nights=available_count,
        booked_nights=booked_count,
        booked_pct=calculate_percentage(booked_count, available_count),
        pickup_nights=count_pickup(timeline, period, as_of),
        last_year_booked_nights=last_year_count,
        last_year=last_year,
        last_year_gap=last_year_gap,
        pace_points=pace_points,
        trend=None if pace_points is None else classify_trend(pace_points, available_count),
        forecast=forecast if isinstance(forecast, Forecast) else None,
        forecast_gap=forecast if isinstance(forecast, ForecastGap) else None,
    )


def list_curve_points(timeline: Timeline, period: Period, as_of: date) -> list[PacePoint]:
    first_date = min(period.first_date - CURVE_LEAD, as_of - MIN_CURVE_HISTORY)
    dates = list_dates(first_date, period.last_date)
    step = math.ceil(len(dates) / MAX_CURVE_STEP_COUNT)
    nights = timeline.list_nights(period)
    last_year_period = get_last_year_period(period)
    last_year_nights = timeline.list_nights(last_year_period)

    def build_point(day: date) -> PacePoint:
        last_year_day = day - YEAR_OFFSET
        is_known = day == as_of or (day < as_of and timeline.is_reconstructable(nights, day))
        is_last_year_known = last_year_day <= as_of and not find_last_year_gap(
            timeline, last_year_period, last_year_day
        )
        return PacePoint(
            date=day,
            booked_pct=calculate_booked_pct(nights, day) if is_known else None,
            last_year_pct=(
                calculate_booked_pct(last_year_nights, last_year_day)
                if is_last_year_known
                else None
            ),
        )

    point_dates = {*dates[::step], min(as_of, period.last_date), period.last_date}
    return list(map(build_point, sorted(point_dates)))


async def load_pace_timeline(scope: PropertyScope, period: Period, as_of: date) -> Timeline:
    """The seasonal samples include last year's period."""
    return await load_timeline(
        scope, [period, get_seasonal_period(period), get_recent_period(as_of)]
    )


async def load_pace(scope: PropertyScope, period: Period, as_of: date | None) -> PaceResponse:
    today = scope.get_today()
    as_of = as_of or today
    if as_of > today:
        raise InvalidFieldError(
            "asOf", "date_in_future", f"asOf ({as_of}) is after today ({today})."
        )
    timeline = await load_pace_timeline(scope, period, as_of)
    rows = await scope.session.execute(HELD_COUNTS_QUERY, build_parameters(scope.property, period))
    held_counts = dict(rows.all()) if as_of == today else {}

    def build_response() -> PaceResponse:
        return PaceResponse(
            **dict(calculate_pace(timeline, period, as_of)),
            as_of=as_of,
            curve=list_curve_points(timeline, period, as_of),
            notable_dates=list_notable_dates(timeline, period, as_of, held_counts),
        )

    return await run_in_thread(build_response)


def list_months(first_date: date, month_count: int) -> list[Period]:
    months = []
    for _ in range(month_count):
        months.append(Period(first_date, get_month_end(first_date.year, first_date.month)))
        first_date = months[-1].last_date + ONE_DAY
    return months


async def load_outlook(scope: PropertyScope) -> OutlookResponse:
    today, currency = scope.get_today(), scope.property.currency
    months = list_months(today.replace(day=1), OUTLOOK_MONTH_COUNT)
    period = Period(months[0].first_date, months[-1].last_date)
    timeline = await load_pace_timeline(scope, period, today)

    def build_month(month: Period) -> OutlookMonth:
        revenue = sum_amounts((night.revenue for night in timeline.list_nights(month)), currency)
        return OutlookMonth(**dict(calculate_pace(timeline, month, today)), revenue=revenue)

    return OutlookResponse(
        as_of=today,
        currency=currency,
        pickup=await load_pickup(scope, timeline, period),
        months=await run_in_thread(lambda: list(map(build_month, months))),
    )
