"""The tax of many reservations at once."""

from collections.abc import Sequence
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from keyrack.access.scope import PropertyScope
from keyrack.guests.models import Guest
from keyrack.reservations.models import SOLD_STATUSES, Reservation
from keyrack.tourist_tax.calculation import NightTax, calculate_taxes_by_night, sum_night_taxes
from keyrack.tourist_tax.categories import resolve_category
from keyrack.tourist_tax.rates import list_charged_rates
from keyrack.tourist_tax.schemas import TaxAmounts

TAXED_GUESTS_QUERY = (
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
    .where(
        Reservation.id == any_(bindparam("reservation_ids", type_=ARRAY(Uuid))),
        Reservation.status.in_(SOLD_STATUSES),
    )
)


async def load_reservation_taxes(
    scope: PropertyScope, reservation_ids: Sequence[UUID]
) -> dict[UUID, TaxAmounts]:
    """Return the tax of each reservation that has a listed guest with a taxed night."""
    rates = await list_charged_rates(scope)
    if not rates:
        return {}

    @cache
    def list_night_taxes(category: int, arrival: date, departure: date) -> list[NightTax]:
        return list(calculate_taxes_by_night(rates, category, arrival, departure).values())

    parameters = {"reservation_ids": list(reservation_ids)}
    rows = await scope.session.execute(TAXED_GUESTS_QUERY, parameters)
    taxes_by_id: dict[UUID, list[NightTax]] = {}
    for reservation_id, arrival, departure, chosen_category, birth_date, *erased_amounts in rows:
        category = resolve_category(chosen_category, birth_date, arrival)
        if night_taxes := list_night_taxes(category, arrival, departure):
            if reservation_id not in taxes_by_id:
                taxes_by_id[reservation_id] = [NightTax(*erased_amounts)]
            taxes_by_id[reservation_id].extend(night_taxes)
    return {reservation_id: sum_night_taxes(taxes) for reservation_id, taxes in taxes_by_id.items()}
