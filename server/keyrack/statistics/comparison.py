"""The comparison of a period with the same period a year earlier."""

from decimal import Decimal

from keyrack.access.scope import PropertyScope
from keyrack.core.dates import list_dates
from keyrack.occupancy.service import calculate_percentage, list_daily_occupancy
from keyrack.statistics.bookings import calculate_booking_figures, list_reservation_groups
from keyrack.statistics.figures import calculate_headline_figures
from keyrack.statistics.periods import Period, get_comparison_period, subtract_year
from keyrack.statistics.revenue import sum_revenue
from keyrack.statistics.schemas import Comparison, HeadlineFigures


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
