"""The comparison of a period with the same period a year earlier."""

from datetime import date
from decimal import Decimal

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import Period, get_month_end, list_dates
from keyrack.core.money import calculate_percentage
from keyrack.inventory.occupancy import list_daily_occupancy
from keyrack.reports.statistics.bookings import calculate_booking_figures, list_reservation_groups
from keyrack.reports.statistics.figures import calculate_headline_figures
from keyrack.reports.statistics.revenue import sum_revenue
from keyrack.reports.statistics.schemas import Comparison, HeadlineFigures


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


def calculate_change_pct(current: Decimal | None, previous: Decimal | None) -> float | None:
    if current is None or not previous:
        return None
    return calculate_percentage(current - previous, previous)


async def load_comparison(
    scope: PropertyScope, period: Period, current: HeadlineFigures
) -> Comparison | None:
    previous_period = get_comparison_period(period)
    days = await list_daily_occupancy(scope, previous_period.first_date, previous_period.last_date)
    if not any(day.sold_unit_count for day in days):
        return None

    revenue = await sum_revenue(scope, previous_period)
    previous = calculate_headline_figures(days, revenue, scope.property.currency)
    reservation_groups = await list_reservation_groups(scope, previous_period)
    occupancy_by_date = {day.date: day.occupancy_pct for day in days}
    return Comparison(
        **previous.model_dump(),
        **calculate_booking_figures(reservation_groups).model_dump(),
        first_date=previous_period.first_date,
        last_date=previous_period.last_date,
        occupancy_change_points=round(current.occupancy_pct - previous.occupancy_pct, 1),
        revenue_change_pct=calculate_change_pct(current.revenue, previous.revenue),
        adr_change_pct=calculate_change_pct(current.adr, previous.adr),
        revpar_change_pct=calculate_change_pct(current.revpar, previous.revpar),
        daily_occupancy_pct=[
            occupancy_by_date[subtract_year(day)]
            for day in list_dates(period.first_date, period.last_date)
        ],
    )
