"""Reservations as list rows, read without ORM entities."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.channels.models import Channel
from keyrack.core.database import list_dicts
from keyrack.reservations.models import Reservation
from keyrack.reservations.schemas import ReservationSummary
from keyrack.units.models import Unit

SUMMARY_COLUMNS = [
    column
    for column in Reservation.__table__.columns
    if column.name in ReservationSummary.model_fields
]

SUMMARY_QUERY = (
    select(*SUMMARY_COLUMNS, Unit.name.label("unit_name"), Channel.name.label("channel_name"))
    .join(Unit, Unit.id == Reservation.unit_id)
    .join(Channel, Channel.id == Reservation.channel_id)
)


async def load_summaries(
    session: AsyncSession, query: Select[*tuple[Any, ...]], parameters: dict[str, Any] | None = None
) -> list[ReservationSummary]:
    """Run `query`, which extends SUMMARY_QUERY."""
    result = await session.execute(query, parameters)
    return [ReservationSummary.model_validate(row) for row in list_dicts(result)]


async def load_summary(session: AsyncSession, reservation_id: UUID) -> ReservationSummary:
    [summary] = await load_summaries(session, SUMMARY_QUERY.where(Reservation.id == reservation_id))
    return summary
