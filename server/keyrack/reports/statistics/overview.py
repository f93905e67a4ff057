"""Assembles the statistics of a period."""

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import Period
from keyrack.core.money import round_amount
from keyrack.inventory.occupancy import list_daily_occupancy
from keyrack.models.charges import ChargeKind
from keyrack.reports.statistics.bookings import (
    calculate_booking_figures,
    count_sold_reservations,
    list_reservation_groups,
)
from keyrack.reports.statistics.charges import sum_charge_revenue
from keyrack.reports.statistics.comparison import load_comparison
from keyrack.reports.statistics.figures import calculate_headline_figures, list_weekday_occupancy
from keyrack.reports.statistics.revenue import (
    list_channel_revenue,
    list_method_payments,
    list_unit_revenue,
)
from keyrack.reports.statistics.schemas import CountryReservations, StatisticsResponse


async def load_statistics(scope: PropertyScope, period: Period) -> StatisticsResponse:
    days = await list_daily_occupancy(scope, period.first_date, period.last_date)
    reservation_groups = await list_reservation_groups(scope, period)
    counts = count_sold_reservations(reservation_groups)
    units = await list_unit_revenue(scope, period)
    channels = await list_channel_revenue(scope, period, counts.by_channel)
    payments = await list_method_payments(scope, period)
    charge_revenue = await sum_charge_revenue(scope, period)

    currency = scope.property.currency
    revenue = round_amount(sum(channel.revenue for channel in channels), currency)
    commission = round_amount(sum(channel.commission for channel in channels), currency)
    headline_figures = calculate_headline_figures(days, revenue, currency)
    return StatisticsResponse(
        **headline_figures.model_dump(),
        **calculate_booking_figures(reservation_groups).model_dump(),
        currency=currency,
        estimated_revenue=round_amount(sum(item.estimated_revenue for item in channels), currency),
        commission=commission,
        net_revenue=revenue - commission,
        extras_revenue=charge_revenue[ChargeKind.EXTRA],
        fee_revenue=charge_revenue[ChargeKind.FEE],
        total_revenue=revenue + sum(charge_revenue.values()),
        payment_total=round_amount(sum(method.amount for method in payments), currency),
        revenue_by_unit=units,
        reservations_by_channel=channels,
        reservations_by_country=[
            CountryReservations(country_code=country_code, reservation_count=reservation_count)
            for country_code, reservation_count in counts.by_country.most_common()
        ],
        payments_by_method=payments,
        daily_occupancy=days,
        occupancy_by_weekday=list_weekday_occupancy(days),
        comparison=await load_comparison(scope, period, headline_figures),
    )
