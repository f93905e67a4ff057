"""The tax of many reservations at once."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import batched
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, select, update

from keyrack.access.scope import PropertyScope
from keyrack.guests.models import Guest
from keyrack.reservations.models import Reservation
from keyrack.tourist_tax.calculation import calculate_reservation_tax
from keyrack.tourist_tax.rates import list_charged_rates
from keyrack.tourist_tax.schemas import ReservationTax

ERASURE_BATCH_SIZE = 500

# A row has the attributes of a guest and a reservation that calculate_reservation_tax reads.
TAXED_GUESTS_QUERY = (
    select(
        Guest.id,
        Guest.reservation_id,
        Guest.tax_category,
        Guest.birth_date,
        Reservation.status,
        Reservation.arrival,
        Reservation.departure,
        Reservation.total_price,
        Reservation.erased_tax_amount,
        Reservation.erased_municipal_amount,
    )
    .join_from(Guest, Reservation)
    .where(Guest.reservation_id == any_(bindparam("reservation_ids", type_=ARRAY(Uuid))))
)


async def load_reservation_taxes(
    scope: PropertyScope, reservation_ids: Sequence[UUID]
) -> dict[UUID, ReservationTax]:
    """Return the tax of each reservation that has listed guests and a taxed night."""
    rates = await list_charged_rates(scope)
    if not rates:
        return {}
    rows_by_id: defaultdict[UUID, list[Any]] = defaultdict(list)
    parameters = {"reservation_ids": list(reservation_ids)}
    for row in await scope.session.execute(TAXED_GUESTS_QUERY, parameters):
        rows_by_id[row.reservation_id].append(row)
    return {
        reservation_id: tax
        for reservation_id, rows in rows_by_id.items()
        if (tax := calculate_reservation_tax(rates, rows[0], rows, rows[0].departure))
    }


async def store_tax_before_erasure(scope: PropertyScope, is_erased: ColumnElement[bool]) -> None:
    """Copy the tax to the reservations that match `is_erased`, so that no balance changes."""
    reservation_ids = await scope.session.scalars(select(Reservation.id).where(is_erased))
    for batch_ids in batched(reservation_ids.all(), ERASURE_BATCH_SIZE):
        values = [
            {
                "id": reservation_id,
                "erased_tax_amount": tax.amount,
                "erased_municipal_amount": tax.municipal_amount,
            }
            for reservation_id, tax in (await load_reservation_taxes(scope, batch_ids)).items()
        ]
        if values:
            await scope.session.execute(update(Reservation), values)
