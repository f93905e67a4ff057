from collections import Counter

from sqlalchemy import select

from keyrack.access.scope import PropertyScope
from keyrack.guests.models import Guest
from keyrack.reservations.models import SOLD_STATUSES, Reservation
from keyrack.statistics.periods import Period
from keyrack.tourist_tax.calculation import calculate_taxes_by_night, sum_night_taxes
from keyrack.tourist_tax.categories import resolve_category
from keyrack.tourist_tax.rates import list_rates
from keyrack.tourist_tax.schemas import PeriodTax


async def calculate_period_tax(scope: PropertyScope, period: Period) -> PeriodTax:
    """Sum the tax of the listed guests of sold stays, for their nights in `period`."""
    rates = await list_rates(scope)
    rows = await scope.session.execute(
        select(Guest.tax_category, Guest.birth_date, Reservation.arrival, Reservation.departure)
        .join_from(Reservation, Guest)
        .where(
            Reservation.property_id == scope.property.id,
            Reservation.status.in_(SOLD_STATUSES),
            Reservation.arrival <= period.last_date,
            Reservation.departure > period.first_date,
        )
    )
    guest_counts = Counter(
        (resolve_category(chosen_category, birth_date, arrival), arrival, departure)
        for chosen_category, birth_date, arrival, departure in rows
    )
    night_taxes = []
    for (category, arrival, departure), guest_count in guest_counts.items():
        for night, tax in calculate_taxes_by_night(rates, category, arrival, departure).items():
            if period.first_date <= night <= period.last_date:
                night_taxes += [tax] * guest_count
    exempt_night_count = sum(tax.amount == 0 for tax in night_taxes)
    return PeriodTax(
        **dict(sum_night_taxes(night_taxes)),
        taxed_night_count=len(night_taxes) - exempt_night_count,
        exempt_night_count=exempt_night_count,
    )
