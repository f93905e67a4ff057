from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.models.guests import Guest


async def list_guests(session: AsyncSession, reservation_id: UUID) -> Sequence[Guest]:
    guests = await session.scalars(
        select(Guest).where(Guest.reservation_id == reservation_id).order_by(Guest.sort_index)
    )
    return guests.all()
