"""What the last seven days have added to the bookings of a period."""

from datetime import date, timedelta

from sqlalchemy import Integer, cast, func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY, Period, list_dates
from keyrack.core.money import round_amount
from keyrack.models.reservations import Reservation
from keyrack.reports.statistics.pace.schemas import Pickup, PickupDay
from keyrack.reports.statistics.pace.timeline import Timeline
from keyrack.reports.statistics.queries import (
    AS_OF,
    END_DATE,
    IS_UNDATED_CANCELLATION,
    MATCH_BOOKINGS,
    PERIOD_REVENUE,
    build_parameters,
)

PICKUP_DURATION = timedelta(days=7)
# 52 weeks, which keeps the weekdays.
YEAR_OFFSET = timedelta(days=364)

WINDOW = (AS_OF - (PICKUP_DURATION.days - 1), AS_OF)
IS_NEWLY_BOOKED = Reservation.booked_on.between(*WINDOW) & ~IS_UNDATED_CANCELLATION
# 1 for a new booking, -1 for a new cancellation, and 0 for both or neither.
PICKUP_SIGN = cast(IS_NEWLY_BOOKED.is_(True), Integer) - cast(
    END_DATE.between(*WINDOW).is_(True), Integer
)
TOTALS_QUERY = select(
    func.sum(PICKUP_SIGN * PERIOD_REVENUE),
    func.count().filter(PICKUP_SIGN > 0),
    func.count().filter(PICKUP_SIGN < 0),
).where(MATCH_BOOKINGS, PICKUP_SIGN != 0)


def get_last_year_period(period: Period) -> Period:
    return Period(period.first_date - YEAR_OFFSET, period.last_date - YEAR_OFFSET)


def count_pickup(
    timeline: Timeline, period: Period, as_of: date, duration: timedelta = PICKUP_DURATION
) -> int:
    nights = timeline.list_nights(period)
    return sum(night.count_pickup(as_of - duration, as_of) for night in nights)


def count_last_year_pickup(timeline: Timeline, period: Period, as_of: date) -> int | None:
    last_year_period, last_year_as_of = get_last_year_period(period), as_of - YEAR_OFFSET
    window_start = last_year_as_of - PICKUP_DURATION
    is_known = window_start >= timeline.record_start.first_booking_date and (
        timeline.is_reconstructable(timeline.list_nights(last_year_period), window_start)
    )
    return count_pickup(timeline, last_year_period, last_year_as_of) if is_known else None


async def load_pickup(scope: PropertyScope, timeline: Timeline, period: Period) -> Pickup:
    today = scope.get_today()
    parameters = build_parameters(scope.property, period, today)
    rows = await scope.session.execute(TOTALS_QUERY, parameters)
    revenue, reservation_count, cancelled_count = rows.one()
    days = [
        PickupDay(date=day, night_count=count_pickup(timeline, period, day, ONE_DAY))
        for day in list_dates(today - PICKUP_DURATION + ONE_DAY, today)
    ]
    return Pickup(
        first_date=period.first_date,
        last_date=period.last_date,
        night_count=sum(day.night_count for day in days),
        revenue=round_amount(revenue or 0, scope.property.currency),
        reservation_count=reservation_count,
        cancelled_count=cancelled_count,
        last_year_night_count=count_last_year_pickup(timeline, period, today),
        days=days,
    )
