"""Storage of an Allocation as one row per night."""

from typing import Any

from sqlalchemy import bindparam, delete, inspect, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.dates import list_nights
from keyrack.core.json_inserts import build_json_insert, encode_rows
from keyrack.core.money import split_amount
from keyrack.core.prepared_queries import execute_prepared
from keyrack.core.tables import get_table
from keyrack.inventory.allocations import Allocation, build_allocation
from keyrack.models.nights import Night
from keyrack.models.reservations import SOLD_STATUSES, Reservation

ALLOCATION_QUERY = (
    select(Night.date, Night.unit_id)
    .filter_by(reservation_id=bindparam("reservation_id"))
    .order_by(Night.date)
)
DELETE_STATEMENT = delete(get_table(Night)).filter_by(reservation_id=bindparam("reservation_id"))
INSERT_STATEMENT = build_json_insert(Night, "nights")


async def load_allocation(session: AsyncSession, reservation: Reservation) -> Allocation:
    if reservation.released_unit_ids:
        nights = list_nights(reservation.arrival, reservation.departure)
        return Allocation(dict(zip(nights, reservation.released_unit_ids, strict=True)))
    if reservation.nights_released:
        return build_allocation(reservation.unit_id, reservation.arrival, reservation.departure)
    rows = await execute_prepared(session, ALLOCATION_QUERY, {"reservation_id": reservation.id})
    return Allocation({row.date: row.unit_id for row in rows})


def build_night_rows(reservation: Reservation, allocation: Allocation) -> list[dict[str, Any]]:
    if reservation.nights_released:
        return []
    amounts = split_amount(reservation.total_price, allocation.night_count, reservation.currency)
    return [
        {
            "unit_id": unit_id,
            "date": night,
            "reservation_id": reservation.id,
            "amount": amount,
            "property_id": reservation.property_id,
            "sold": reservation.status in SOLD_STATUSES,
        }
        for (night, unit_id), amount in zip(
            allocation.unit_ids_by_night.items(), amounts, strict=True
        )
    ]


def apply_allocation(reservation: Reservation, allocation: Allocation) -> None:
    reservation.unit_id = allocation.departure_unit_id
    reservation.arrival = allocation.arrival
    reservation.departure = allocation.departure
    unit_ids = list(allocation.unit_ids_by_night.values())
    is_released_split = reservation.nights_released and len(set(unit_ids)) > 1
    reservation.released_unit_ids = unit_ids if is_released_split else None


async def write_allocation(
    scope: LockedScope, reservation: Reservation, allocation: Allocation
) -> None:
    """Store `reservation` with the dates and units of `allocation`, and replace its night rows."""
    session = scope.session
    apply_allocation(reservation, allocation)
    is_stored = inspect(reservation).persistent
    session.add(reservation)
    if is_stored:
        await execute_prepared(session, DELETE_STATEMENT, {"reservation_id": reservation.id})
    if night_rows := build_night_rows(reservation, allocation):
        await execute_prepared(session, INSERT_STATEMENT, {"nights": encode_rows(night_rows)})
