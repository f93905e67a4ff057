"""A period's figures by day, month or year, for its bar chart."""

from collections.abc import Callable, Sequence
from datetime import date
from itertools import groupby

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import Period, list_dates
from keyrack.core.money import sum_amounts
from keyrack.inventory.occupancy import DayTotals
from keyrack.reports.statistics.comparison import LastYear, get_comparison_period
from keyrack.reports.statistics.figures import summarize_days
from keyrack.reports.statistics.schemas import PeriodFigures, SeriesInterval, SeriesItem

MAX_DAILY_SERIES_DAY_COUNT = 62
MAX_MONTHLY_SERIES_DAY_COUNT = 731
START_DATE_GETTERS: dict[SeriesInterval, Callable[[DayTotals], date]] = {
    SeriesInterval.DAY: lambda day: day.date,
    SeriesInterval.MONTH: lambda day: day.date.replace(day=1),
    SeriesInterval.YEAR: lambda day: day.date.replace(month=1, day=1),
}


def choose_interval(day_count: int) -> SeriesInterval:
    if day_count <= MAX_DAILY_SERIES_DAY_COUNT:
        return SeriesInterval.DAY
    if day_count <= MAX_MONTHLY_SERIES_DAY_COUNT:
        return SeriesInterval.MONTH
    return SeriesInterval.YEAR


def summarize_period(days: Sequence[DayTotals], currency: str) -> PeriodFigures:
    return PeriodFigures(
        **vars(summarize_days(days, currency)), first_date=days[0].date, last_date=days[-1].date
    )


def build_series(
    scope: PropertyScope, days: Sequence[DayTotals], last_year: LastYear | None
) -> list[SeriesItem]:
    today, currency = scope.get_today(), scope.property.currency
    previous_days = (
        {day.date: day for day in last_year.days}
        if last_year and last_year.comparison.is_comparable
        else {}
    )

    def build_item(item_days: list[DayTotals]) -> SeriesItem:
        period = Period(item_days[0].date, item_days[-1].date)
        previous_period = get_comparison_period(period)
        previous_dates = list_dates(previous_period.first_date, previous_period.last_date)
        item_previous_days = [previous_days[day] for day in previous_dates if day in previous_days]
        past_days = [day for day in item_days if day.date < today]
        return SeriesItem(
            **vars(summarize_days(item_days, currency)),
            first_date=period.first_date,
            last_date=period.last_date,
            stayed_nights=sum(day.sold_unit_count for day in past_days),
            stayed_revenue=sum_amounts((day.revenue for day in past_days), currency),
            last_year=summarize_period(item_previous_days, currency) if previous_days else None,
        )

    get_start_date = START_DATE_GETTERS[choose_interval(len(days))]
    return [build_item(list(item_days)) for _, item_days in groupby(days, get_start_date)]
