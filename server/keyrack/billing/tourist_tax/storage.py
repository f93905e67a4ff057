"""The stored tax of reservations. It is recalculated on each change until check-out."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from itertools import batched
from uuid import UUID

from sqlalchemy import Uuid, any_, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import LockedScope
from keyrack.billing.tourist_tax.calculation import build_tax_lines, calculate_billed_tax
from keyrack.billing.tourist_tax.rates import list_tax_rates
from keyrack.core.database import match_any
from keyrack.core.prepared_queries import bind_array, execute_prepared
from keyrack.models.guests import Guest
from keyrack.models.reservations import (
    ACTIVE_STATUSES,
    CANCELLED_STATUSES,
    Reservation,
    group_by_reservation,
)
from keyrack.models.tax_lines import TaxLine

# Other requests run between the batches.
BATCH_RESERVATION_COUNT = 250
RESERVATION_IDS = any_(bind_array("ids", Uuid()))
GUESTS_QUERY = (
    select(Guest).where(Guest.reservation_id == RESERVATION_IDS).order_by(Guest.sort_index)
)


async def load_guests_by_reservation(
    session: AsyncSession, reservations: Sequence[Reservation]
) -> defaultdict[UUID, list[Guest]]:
    ids = [reservation.id for reservation in reservations if reservation.listed_guest_count]
    if not ids:
        return defaultdict(list)
    result = await execute_prepared(session, GUESTS_QUERY, {"ids": ids})
    return group_by_reservation(result.scalars())


async def recalculate_taxes(scope: LockedScope, reservations: Sequence[Reservation]) -> None:
    """Replace the tax lines of `reservations` from their guests, nights and the current rates."""
    rates = await list_tax_rates(scope)
    if not rates:
        return
    guests_by_id = await load_guests_by_reservation(scope.session, reservations)
    ids = [reservation.id for reservation in reservations]
    await scope.session.execute(delete(TaxLine).where(match_any(TaxLine.reservation_id, ids)))
    for reservation in reservations:
        is_taxed = reservation.status not in CANCELLED_STATUSES
        lines = (
            build_tax_lines(rates, reservation, guests_by_id[reservation.id]) if is_taxed else []
        )
        reservation.tax_amount = calculate_billed_tax(reservation, lines)
        scope.session.add_all(lines)


async def recalculate_active_stays(scope: LockedScope, first_night: date) -> None:
    """Apply a changed rate of the nights from `first_night` to each stay that has not ended."""
    reservations = await scope.session.scalars(
        select(Reservation).where(
            Reservation.property_id == scope.property.id,
            Reservation.status.in_(ACTIVE_STATUSES),
            Reservation.departure > first_night,
        )
    )
    for batch in batched(reservations.all(), BATCH_RESERVATION_COUNT):
        await recalculate_taxes(scope, batch)
