"""The tourist tax of many reservations, and of a period."""

from collections import Counter
from collections.abc import Sequence
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.tourist_tax.calculation import (
    NightTax,
    calculate_taxes_by_night,
    sum_night_taxes,
)
from keyrack.billing.tourist_tax.categories import resolve_category
from keyrack.billing.tourist_tax.rates import list_charged_tax_rates, list_tax_rates
from keyrack.billing.tourist_tax.schemas import PeriodTax, TaxAmounts
from keyrack.core.database import match_any
from keyrack.core.dates import Period
from keyrack.models.guests import Guest
from keyrack.models.reservations import SOLD_STATUSES, Reservation


async def calculate_period_tax(scope: PropertyScope, period: Period) -> PeriodTax:
    """Sum the tax of the listed guests of sold stays, for their nights in `period`."""
    rates = await list_tax_rates(scope)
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


async def load_reservation_taxes(
    scope: PropertyScope, reservation_ids: Sequence[UUID]
) -> dict[UUID, TaxAmounts]:
    """Return the tax of each reservation that has a listed guest with a taxed night."""
    rates = await list_charged_tax_rates(scope)
    if not rates:
        return {}

    @cache
    def list_night_taxes(category: int, arrival: date, departure: date) -> list[NightTax]:
        return list(calculate_taxes_by_night(rates, category, arrival, departure).values())

    rows = await scope.session.execute(
        select(
            Reservation.id,
            Reservation.arrival,
            Reservation.departure,
            Guest.tax_category,
            Guest.birth_date,
            Reservation.erased_municipal_amount,
            Reservation.erased_tax_amount,
        )
        .join_from(Reservation, Guest)
        .where(match_any(Reservation.id, reservation_ids), Reservation.status.in_(SOLD_STATUSES))
    )
    taxes_by_id: dict[UUID, list[NightTax]] = {}
    for reservation_id, arrival, departure, chosen_category, birth_date, *erased_amounts in rows:
        category = resolve_category(chosen_category, birth_date, arrival)
        if night_taxes := list_night_taxes(category, arrival, departure):
            if reservation_id not in taxes_by_id:
                taxes_by_id[reservation_id] = [NightTax(*erased_amounts)]
            taxes_by_id[reservation_id].extend(night_taxes)
    return {reservation_id: sum_night_taxes(taxes) for reservation_id, taxes in taxes_by_id.items()}
