"""Storage of a stay as one row per night."""

from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import bindparam, delete, insert, inspect, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.money import split_amount
from keyrack.reservations.models import SOLD_STATUSES, Night, Reservation
from keyrack.reservations.stay import Stay, build_stay

IS_OF_RESERVATION = Night.reservation_id == bindparam("reservation_id")
STAY_QUERY = select(Night.date, Night.unit_id).where(IS_OF_RESERVATION).order_by(Night.date)
# No Night is loaded as an entity, so the session has nothing to synchronize.
DELETE_NIGHTS = delete(Night).where(IS_OF_RESERVATION).execution_options(synchronize_session=False)
INSERT_NIGHTS = insert(Night).execution_options(dml_strategy="raw")


async def load_stay(session: AsyncSession, reservation: Reservation) -> Stay:
    if reservation.nights_released:
        return build_stay(reservation.unit_id, reservation.arrival, reservation.departure)
    rows = await session.execute(STAY_QUERY, {"reservation_id": reservation.id})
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
    is_stored = inspect(reservation).persistent
    session.add(reservation)
    await session.flush()
    if is_stored:
        await session.execute(DELETE_NIGHTS, {"reservation_id": reservation.id})
    if night_rows := build_night_rows(reservation, stay):
        await session.execute(INSERT_NIGHTS, night_rows)
