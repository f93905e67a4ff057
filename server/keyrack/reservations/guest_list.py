from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.prepared_queries import execute_prepared
from keyrack.models.guests import Guest

GUESTS_QUERY = (
    select(Guest).filter_by(reservation_id=bindparam("reservation_id")).order_by(Guest.sort_index)
)


async def list_guests(session: AsyncSession, reservation_id: UUID) -> Sequence[Guest]:
    result = await execute_prepared(session, GUESTS_QUERY, {"reservation_id": reservation_id})
    return result.scalars().all()
