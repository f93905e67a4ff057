"""Storage of a stay as one row per night."""

from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.money import split_amount
from keyrack.reservations.models import SOLD_STATUSES, Night, Reservation
from keyrack.reservations.stay import Stay, build_stay


async def load_stay(session: AsyncSession, reservation: Reservation) -> Stay:
    if reservation.nights_released:
        return build_stay(reservation.unit_id, reservation.arrival, reservation.departure)
    rows = await session.execute(
        select(Night.date, Night.unit_id)
        .where(Night.reservation_id == reservation.id)
        .order_by(Night.date)
    )
    return Stay({row.date: row.unit_id for row in rows})


def build_night_rows(reservation: Reservation, stay: Stay) -> list[dict[str, Any]]:
    if reservation.nights_released:
        return []
    amounts = split_amount(reservation.total_price, stay.night_count, reservation.currency)
    return [
        {
            "unit_id": unit_id,
            "date": night,
            "reservation_id": reservation.id,
            "amount": amount,
            "property_id": reservation.property_id,
            "sold": reservation.status in SOLD_STATUSES,
        }
        for (night, unit_id), amount in zip(stay.unit_ids_by_night.items(), amounts, strict=True)
    ]


def sum_amounts_before(reservation: Reservation, end_date: date) -> Decimal:
    """Return the part of the total price that belongs to the nights before `end_date`."""
    night_count = (reservation.departure - reservation.arrival).days
    amounts = split_amount(reservation.total_price, night_count, reservation.currency)
    return sum(amounts[: (end_date - reservation.arrival).days], Decimal(0))


def apply_stay(reservation: Reservation, stay: Stay) -> None:
    reservation.unit_id = stay.departure_unit_id
    reservation.arrival = stay.arrival
    reservation.departure = stay.departure


async def write_stay(session: AsyncSession, reservation: Reservation, stay: Stay) -> None:
    """Store `reservation` with the dates and units of `stay`, and replace its night rows."""
    apply_stay(reservation, stay)
    session.add(reservation)
    await session.flush()
    await session.execute(delete(Night).where(Night.reservation_id == reservation.id))
    if night_rows := build_night_rows(reservation, stay):
        await session.execute(insert(Night), night_rows)
