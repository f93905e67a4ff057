"""Reconstructs how many units were booked for each night, at the end of any date."""

from bisect import bisect_right
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal
from typing import Any

from sqlalchemy import Row, select, text

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY, Period, list_dates
from keyrack.core.threads import run_in_thread
from keyrack.inventory.occupancy import list_daily_totals
from keyrack.reports.statistics import queries
from keyrack.reports.statistics.records import (
    LateNights,
    RecordStart,
    is_reconstructable,
    load_record_start,
)

ONE_WEEK = timedelta(weeks=1)

BOOKINGS_QUERY = select(
    queries.FIRST_OFFSET,
    queries.PERIOD_NIGHT_COUNT,
    queries.START_DATE,
    queries.END_DATE,
    queries.IS_DATED,
    queries.IS_UNDATED_CANCELLATION,
).where(queries.MATCH_BOOKINGS)

# The units in service that are blocked or closed on a date, and not sold all the same.
OFF_SALE_QUERY = text("""
    SELECT off_sale.date, count(*)
    FROM unit, LATERAL (
        SELECT date FROM day_rate
        WHERE unit_id = unit.id AND date BETWEEN :first_date AND :last_date AND NOT open
        UNION
        SELECT first_date + generate_series(
            greatest(:first_date - first_date, 0), least(:last_date, last_date) - first_date
        )
        FROM block
        WHERE unit_id = unit.id AND last_date >= :first_date
    ) AS off_sale
    WHERE property_id = :property_id AND service_dates @> off_sale.date
        AND (SELECT sold FROM night WHERE unit_id = unit.id AND date = off_sale.date) IS NOT TRUE
    GROUP BY off_sale.date
""")


@dataclass(slots=True)
class NightHistory:
    active_unit_count: int
    # The units that can be sold: in service, and neither blocked nor closed.
    capacity: int
    # That of the stays that are sold now.
    revenue: Decimal = Decimal(0)
    # Each list has one date per stay, in ascending order.
    start_dates: list[date] = field(default_factory=list)
    end_dates: list[date] = field(default_factory=list)
    # The part of `start_dates` that stands in for an unknown booking date.
    substitute_dates: list[date] = field(default_factory=list)
    has_undated_cancellations: bool = False

    def count_booked(self, as_of: date) -> int:
        return bisect_right(self.start_dates, as_of) - bisect_right(self.end_dates, as_of)

    def count_undated_after(self, as_of: date) -> int:
        return len(self.substitute_dates) - bisect_right(self.substitute_dates, as_of)

    def count_pickup(self, earlier_date: date, as_of: date) -> int:
        """A stay without a booking date is no new booking on the day that it appears."""
        undated_count = self.count_undated_after(earlier_date) - self.count_undated_after(as_of)
        return self.count_booked(as_of) - self.count_booked(earlier_date) - undated_count


@dataclass(frozen=True)
class Timeline:
    record_start: RecordStart
    nights: dict[date, NightHistory]

    def list_nights(self, period: Period) -> list[NightHistory]:
        return [self.nights[day] for day in list_dates(period.first_date, period.last_date)]

    def is_reconstructable(self, nights: Sequence[NightHistory], as_of: date) -> bool:
        sold_count = count_booked(nights, date.max)
        late_nights = LateNights(
            sold_count - count_booked(nights, as_of),
            sum(night.count_undated_after(as_of) for night in nights),
        )
        return is_reconstructable(self.record_start, as_of, late_nights, sold_count)


def count_booked(nights: Iterable[NightHistory], as_of: date) -> int:
    return sum(night.count_booked(as_of) for night in nights)


def count_available(nights: Iterable[NightHistory]) -> int:
    return sum(night.active_unit_count for night in nights)


def merge_periods(periods: Iterable[Period]) -> list[Period]:
    merged_periods: list[Period] = []
    for period in sorted(periods, key=lambda period: period.first_date):
        if merged_periods and period.first_date <= merged_periods[-1].last_date + ONE_DAY:
            previous = merged_periods.pop()
            merged_periods.append(
                Period(previous.first_date, max(previous.last_date, period.last_date))
            )
        else:
            merged_periods.append(period)
    return merged_periods


def add_bookings(nights: list[NightHistory], rows: Iterable[Row[*tuple[Any, ...]]]) -> None:
    """`rows` are the result of BOOKINGS_QUERY for the period of `nights`."""
    for offset, night_count, start_date, end_date, is_dated, is_undated_cancellation in rows:
        for night in nights[offset : offset + night_count]:
            if is_undated_cancellation:
                night.has_undated_cancellations = True
                continue
            night.start_dates.append(start_date)
            if end_date:
                night.end_dates.append(end_date)
            if not is_dated:
                night.substitute_dates.append(start_date)
    for night in nights:
        night.start_dates.sort()
        night.end_dates.sort()
        night.substitute_dates.sort()


async def load_timeline(scope: PropertyScope, periods: Iterable[Period]) -> Timeline:
    nights: dict[date, NightHistory] = {}
    for period in merge_periods(periods):
        parameters = queries.build_parameters(scope.property, period)
        off_sale_rows = await scope.session.execute(OFF_SALE_QUERY, parameters)
        off_sale_counts: dict[date, int] = dict(off_sale_rows.all())
        period_nights = {
            day.date: NightHistory(
                day.active_unit_count,
                day.active_unit_count - off_sale_counts.get(day.date, 0),
                day.revenue,
            )
            for day in await list_daily_totals(scope, period.first_date, period.last_date)
        }
        rows = await scope.session.execute(BOOKINGS_QUERY, parameters)
        await run_in_thread(add_bookings, list(period_nights.values()), rows.all())
        nights |= period_nights
    return Timeline(await load_record_start(scope), nights)
