"""Figures derived from daily occupancy and revenue. docs/statistics.md gives the formulas."""

from decimal import Decimal

from keyrack.core.money import calculate_percentage, round_amount
from keyrack.inventory.occupancy import DayOccupancy
from keyrack.reports.statistics.schemas import HeadlineFigures, WeekdayOccupancy

ISO_WEEKDAYS = range(1, 8)


def count_nights(days: list[DayOccupancy]) -> tuple[int, int]:
    """Return the sold and the available nights."""
    return sum(day.sold_unit_count for day in days), sum(day.active_unit_count for day in days)


def calculate_headline_figures(
    days: list[DayOccupancy], revenue: Decimal, currency: str
) -> HeadlineFigures:
    sold_nights, available_nights = count_nights(days)
    return HeadlineFigures(
        occupancy_pct=calculate_percentage(sold_nights, available_nights),
        sold_nights=sold_nights,
        available_nights=available_nights,
        revenue=revenue,
        adr=round_amount(revenue / sold_nights, currency) if sold_nights else None,
        revpar=round_amount(revenue / available_nights, currency) if available_nights else None,
    )


def calculate_weekday_occupancy(days: list[DayOccupancy], weekday: int) -> WeekdayOccupancy:
    sold_nights, available_nights = count_nights(
        [day for day in days if day.date.isoweekday() == weekday]
    )
    percentage = calculate_percentage(sold_nights, available_nights) if available_nights else None
    return WeekdayOccupancy(weekday=weekday, occupancy_pct=percentage)


def list_weekday_occupancy(days: list[DayOccupancy]) -> list[WeekdayOccupancy]:
    return [calculate_weekday_occupancy(days, weekday) for weekday in ISO_WEEKDAYS]
