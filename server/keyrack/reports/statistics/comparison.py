"""The comparison of a period with the same period a year earlier."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from fractions import Fraction
from typing import Any, NamedTuple

from sqlalchemy import Integer, Row, and_, case, cast, func, literal, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import Period, get_month_end, list_dates
from keyrack.core.money import calculate_percentage
from keyrack.inventory.occupancy import DayTotals, list_daily_totals
from keyrack.models.reservations import Reservation
from keyrack.reports.statistics import queries
from keyrack.reports.statistics.bookings import (
    COUNT_COLUMNS,
    IS_CANCELLED,
    BookingGroup,
    calculate_booking_figures,
)
from keyrack.reports.statistics.figures import summarize_days
from keyrack.reports.statistics.queries import (
    HAS_STARTED,
    IS_DATED,
    IS_ON_THE_BOOKS,
    IS_SOLD,
    IS_UNDATED_CANCELLATION,
    MATCH_BOOKINGS,
    build_parameters,
    list_period_rows,
)
from keyrack.reports.statistics.records import (
    LateNights,
    RecordStart,
    is_reconstructable,
    load_record_start,
)
from keyrack.reports.statistics.schemas import Comparison, HeadlineFigures

GROUP_KEYS = (
    IS_ON_THE_BOOKS.label("is_sold"),
    IS_CANCELLED.label("is_cancelled"),
    IS_UNDATED_CANCELLATION.label("is_undated_cancellation"),
)
GROUPS_QUERY = (
    select(*GROUP_KEYS, *COUNT_COLUMNS).where(MATCH_BOOKINGS, HAS_STARTED).group_by(*GROUP_KEYS)
)

# One row per night. The planner expects 1,000 rows of `generate_series`, and goes parallel.
NIGHTS = (
    func.unnest(Reservation.night_prices)
    .table_valued("price", with_ordinality="number")
    .render_derived()
    .lateral()
)
NIGHT_INDEX = cast(NIGHTS.c.number, Integer) - 1
NIGHT_DATE = (Reservation.arrival + NIGHT_INDEX).label("night")
NIGHT_AMOUNT = queries.MINOR_UNIT * (queries.SHARE + cast(NIGHT_INDEX < queries.REMAINDER, Integer))
SIGN = case((IS_SOLD, literal(-1)), else_=literal(1))
# What turns each final night into that of `as_of`: later bookings go, later cancellations return.
LATER_CHANGES_QUERY = (
    select(
        NIGHT_DATE,
        func.sum(SIGN).label("night_change"),
        func.sum(SIGN * NIGHT_AMOUNT).label("revenue_change"),
        func.count().filter(IS_SOLD).label("late_count"),
        func.count().filter(and_(IS_SOLD, ~IS_DATED)).label("undated_count"),
    )
    .join_from(Reservation, NIGHTS, NIGHT_DATE.between(queries.FIRST_DATE, queries.LAST_DATE))
    .where(MATCH_BOOKINGS, IS_SOLD != IS_ON_THE_BOOKS)
    .group_by(NIGHT_DATE)
)


class LastYearRecords(NamedTuple):
    # A year ago today. None for a period that has ended, which needs no `later_changes`.
    as_of: date | None
    final_days: Sequence[DayTotals]
    # The rows of LATER_CHANGES_QUERY.
    later_changes: Sequence[Row[*tuple[Any, ...]]]
    record_start: RecordStart | None
    groups: Sequence[BookingGroup]


class LastYear(NamedTuple):
    comparison: Comparison
    # As they stood on `comparison.as_of`.
    days: Sequence[DayTotals]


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


def divide_exactly(amount: Decimal | int, divisor: int) -> Fraction | None:
    return Fraction(amount) / divisor if divisor else None


def calculate_change_pct(current: Fraction | None, previous: Fraction | None) -> float | None:
    if current is None or not previous:
        return None
    return calculate_percentage(*(current / previous - 1).as_integer_ratio())


def calculate_changes(
    current: HeadlineFigures, previous: HeadlineFigures
) -> dict[str, float | None]:
    """The averages of both figures are rounded, so each is derived again from its sums."""
    pair = (current, previous)
    current_share, previous_share = (
        divide_exactly(item.sold_nights, item.available_nights) or Fraction() for item in pair
    )
    return {
        "occupancy_change_points": calculate_percentage(
            *(current_share - previous_share).as_integer_ratio()
        ),
        "revenue_change_pct": calculate_change_pct(*(Fraction(item.revenue) for item in pair)),
        "adr_change_pct": calculate_change_pct(
            *(divide_exactly(item.revenue, item.sold_nights) for item in pair)
        ),
        "revpar_change_pct": calculate_change_pct(
            *(divide_exactly(item.revenue, item.available_nights) for item in pair)
        ),
    }


async def load_last_year_records(scope: PropertyScope, period: Period) -> LastYearRecords | None:
    """Return None if no night of the earlier period was sold, either finally or a year ago."""
    today = scope.get_today()
    as_of = subtract_year(today) if period.last_date >= today else None
    previous_period = get_comparison_period(period)
    parameters = build_parameters(scope.property, previous_period, as_of)
    final_days = await list_daily_totals(
        scope, previous_period.first_date, previous_period.last_date
    )
    later_changes = await list_period_rows(scope, LATER_CHANGES_QUERY, parameters) if as_of else []
    if not later_changes and not any(day.sold_unit_count for day in final_days):
        return None
    return LastYearRecords(
        as_of=as_of,
        final_days=final_days,
        later_changes=later_changes,
        record_start=await load_record_start(scope) if as_of else None,
        groups=await list_period_rows(scope, GROUPS_QUERY, parameters),
    )


def reconstruct_days(records: LastYearRecords) -> list[DayTotals]:
    """Return `final_days` as they stood at the end of `as_of`."""
    days = {day.date: day for day in records.final_days}
    for night, night_change, revenue_change, *_ in records.later_changes:
        _, sold_count, active_count, revenue = days[night]
        days[night] = DayTotals(
            night, sold_count + night_change, active_count, revenue + revenue_change
        )
    return list(days.values())


def has_enough_booking_dates(records: LastYearRecords, sold_night_count: int) -> bool:
    if records.as_of is None or records.record_start is None:
        return True
    late_nights = LateNights(
        sum(change.late_count for change in records.later_changes),
        sum(change.undated_count for change in records.later_changes),
    )
    return is_reconstructable(records.record_start, records.as_of, late_nights, sold_night_count)


def build_last_year(
    records: LastYearRecords, period: Period, current: HeadlineFigures, currency: str
) -> LastYear:
    """A `period` that has not ended is compared with the earlier one as it stood a year ago."""
    as_of, final_days, groups = records.as_of, records.final_days, records.groups
    days = reconstruct_days(records)
    previous, final = summarize_days(days, currency), summarize_days(final_days, currency)
    is_comparable = has_enough_booking_dates(records, final.sold_nights)
    changes = calculate_changes(current, previous)
    occupancy_by_date = {
        day.date: calculate_percentage(day.sold_unit_count, day.active_unit_count)
        for day in final_days
    }
    comparison = Comparison(
        **dict(previous),
        **dict(calculate_booking_figures(groups)),
        **(changes if is_comparable else dict.fromkeys(changes)),
        first_date=days[0].date,
        last_date=days[-1].date,
        as_of=as_of,
        is_comparable=is_comparable,
        has_undated_cancellations=as_of is not None
        and any(group.is_undated_cancellation for group in groups),
        final=final,
        daily_occupancy_pct=[
            occupancy_by_date[subtract_year(day)]
            for day in list_dates(period.first_date, period.last_date)
        ],
    )
    return LastYear(comparison, days)
