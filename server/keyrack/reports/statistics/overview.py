"""Assembles the statistics of a period, for one property or for several."""

from collections.abc import Sequence

from sqlalchemy import func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import Period
from keyrack.core.money import sum_amounts
from keyrack.core.threads import run_in_thread
from keyrack.inventory.occupancy import build_day_occupancy, list_daily_totals
from keyrack.models.charges import ChargeKind
from keyrack.models.payments import Payment
from keyrack.reports.statistics.bookings import (
    calculate_booking_figures,
    list_channel_figures,
    list_country_counts,
    select_booking_groups,
)
from keyrack.reports.statistics.charges import sum_charge_revenue
from keyrack.reports.statistics.comparison import build_last_year, load_last_year_records
from keyrack.reports.statistics.figures import (
    list_weekday_occupancy,
    sum_headline_figures,
    summarize_days,
)
from keyrack.reports.statistics.filters import ALL_STAYS, StayFilter, list_unit_rows
from keyrack.reports.statistics.queries import MATCH_PAYMENTS, build_parameters, list_period_rows
from keyrack.reports.statistics.schemas import (
    MethodPayments,
    PropertyFigures,
    PropertyTotals,
    StatisticsResponse,
)
from keyrack.reports.statistics.series import build_series, choose_interval
from keyrack.reports.statistics.units import list_unit_figures

BOOKING_GROUPS_QUERY = select_booking_groups(ALL_STAYS)
PAYMENT_SUM = func.sum(Payment.signed_amount).label("amount")
METHOD_PAYMENTS_QUERY = (
    select(Payment.method, PAYMENT_SUM)
    .where(MATCH_PAYMENTS)
    .group_by(Payment.method)
    .order_by(PAYMENT_SUM.desc(), Payment.method)
)


async def load_statistics(scope: PropertyScope, period: Period) -> StatisticsResponse:
    currency = scope.property.currency
    parameters = build_parameters(scope.property, period)
    days = await list_daily_totals(scope, period.first_date, period.last_date)
    groups = await list_period_rows(scope, BOOKING_GROUPS_QUERY, parameters)
    channels = await list_channel_figures(scope, groups)
    unit_rows = await list_unit_rows(scope, period)
    units = await list_unit_figures(scope, period, unit_rows, StayFilter())
    payments = await list_period_rows(scope, METHOD_PAYMENTS_QUERY, parameters)
    charge_revenue = await sum_charge_revenue(scope, period)
    records = await load_last_year_records(scope, period)

    def build_response() -> StatisticsResponse:
        figures = summarize_days(days, currency)
        last_year = build_last_year(records, period, figures, currency) if records else None
        commission = sum_amounts((channel.commission for channel in channels), currency)
        return StatisticsResponse(
            **dict(figures),
            **dict(calculate_booking_figures(groups)),
            currency=currency,
            estimated_revenue=sum_amounts((item.estimated_revenue for item in channels), currency),
            commission=commission,
            net_revenue=figures.revenue - commission,
            extras_revenue=charge_revenue[ChargeKind.EXTRA],
            fee_revenue=charge_revenue[ChargeKind.FEE],
            total_revenue=figures.revenue + sum(charge_revenue.values()),
            payment_total=sum_amounts((method.amount for method in payments), currency),
            revenue_by_unit=units,
            reservations_by_channel=[channel for channel in channels if channel.reservation_count],
            reservations_by_country=list_country_counts(groups),
            payments_by_method=list(map(MethodPayments.model_validate, payments)),
            daily_occupancy=list(map(build_day_occupancy, days)),
            occupancy_by_weekday=list_weekday_occupancy(days),
            series_interval=choose_interval(len(days)),
            series=build_series(scope, days, last_year),
            comparison=last_year.comparison if last_year else None,
        )

    return await run_in_thread(build_response)


async def load_property_totals(
    scopes: Sequence[PropertyScope], currency: str, period: Period
) -> PropertyTotals:
    """Total those of `scopes` whose property has `currency`."""
    items = []
    for scope in scopes:
        if scope.property.currency == currency:
            days = await list_daily_totals(scope, period.first_date, period.last_date)
            items.append(
                PropertyFigures(
                    **dict(summarize_days(days, currency)),
                    property_id=scope.property.id,
                    property_name=scope.property.name,
                )
            )
    return PropertyTotals(
        **dict(sum_headline_figures(items, currency)),
        currency=currency,
        items=sorted(items, key=lambda item: -item.revenue),
        other_currency_count=len(scopes) - len(items),
    )
