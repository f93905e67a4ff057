"""Figures derived from nights and revenue. docs/statistics.md gives the formulas."""

from collections.abc import Iterable, Sequence
from decimal import Decimal

from keyrack.core.money import calculate_percentage, round_amount
from keyrack.inventory.occupancy import DayTotals
from keyrack.reports.statistics.schemas import HeadlineFigures, WeekdayOccupancy

ISO_WEEKDAYS = range(1, 8)


def calculate_average_rate(amount: Decimal, night_count: int, currency: str) -> Decimal | None:
    return round_amount(amount / night_count, currency) if night_count else None


def calculate_headline_figures(
    sold_nights: int, available_nights: int, revenue: Decimal | int, currency: str
) -> HeadlineFigures:
    revenue = round_amount(revenue, currency)
    return HeadlineFigures(
        occupancy_pct=calculate_percentage(sold_nights, available_nights),
        sold_nights=sold_nights,
        available_nights=available_nights,
        revenue=revenue,
        adr=calculate_average_rate(revenue, sold_nights, currency),
        revpar=calculate_average_rate(revenue, available_nights, currency),
    )


def summarize_days(days: Sequence[DayTotals], currency: str) -> HeadlineFigures:
    return calculate_headline_figures(
        sum(day.sold_unit_count for day in days),
        sum(day.active_unit_count for day in days),
        sum(day.revenue for day in days),
        currency,
    )


def sum_headline_figures(items: Sequence[HeadlineFigures], currency: str) -> HeadlineFigures:
    return calculate_headline_figures(
        sum(item.sold_nights for item in items),
        sum(item.available_nights for item in items),
        sum(item.revenue for item in items),
        currency,
    )


def calculate_weekday_occupancy(days: Iterable[DayTotals], weekday: int) -> WeekdayOccupancy:
    matching_days = [day for day in days if day.date.isoweekday() == weekday]
    sold_nights = sum(day.sold_unit_count for day in matching_days)
    available_nights = sum(day.active_unit_count for day in matching_days)
    percentage = calculate_percentage(sold_nights, available_nights) if available_nights else None
    return WeekdayOccupancy(weekday=weekday, occupancy_pct=percentage)


def list_weekday_occupancy(days: Sequence[DayTotals]) -> list[WeekdayOccupancy]:
    return [calculate_weekday_occupancy(days, weekday) for weekday in ISO_WEEKDAYS]
