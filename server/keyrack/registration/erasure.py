"""Erasure of expired guest data. Reservations and nights remain, and nothing is sent."""

from itertools import batched

from sqlalchemy import select

from keyrack.access.scope import PropertyScope
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.registration.accounts import open_locked_scope
from keyrack.registration.availability import require_slovenia
from keyrack.registration.guest_deletion import ANY_ID, delete_guests
from keyrack.registration.models import DeletionRecord
from keyrack.registration.retention import (
    get_last_expired_year,
    get_year_end,
    has_guest_data,
    match_ended_stays,
)
from keyrack.registration.schemas import DeletionRecordResponse
from keyrack.reservations.models import Reservation

# For larger batches, PostgreSQL scans whole tables instead of their indexes.
BATCH_RESERVATION_COUNT = 250


class NothingToEraseError(ApiError):
    code = "nothing_to_erase"


async def validate_erasure(scope: PropertyScope, last_year: int) -> None:
    require_slovenia(scope.property)
    if last_year > get_last_expired_year(scope.get_today()):
        raise InvalidFieldError(
            "lastYear", "retention_not_ended", f"The legal term of {last_year} has not ended."
        )
    if not await has_guest_data(scope, last_year):
        raise NothingToEraseError(f"No guest data remains from {last_year} or earlier.")


async def erase_guest_data(
    scope: PropertyScope, last_year: int, user_name: str
) -> DeletionRecordResponse:
    """The caller must not hold the property's lock.

    Each batch takes the lock in its own transaction, so other writes wait for one batch at most.
    It also updates the deletion record, which is therefore correct after an interruption.
    """
    await validate_erasure(scope, last_year)
    record = DeletionRecord(
        property_id=scope.property.id,
        last_year=last_year,
        guest_count=0,
        user_name=user_name,
        created_at=scope.get_current_time(),
    )
    has_ended = match_ended_stays(scope.property.id, get_year_end(last_year))
    query = select(Reservation.id).where(has_ended).order_by(Reservation.departure)
    for batch_ids in batched(await scope.session.scalars(query), BATCH_RESERVATION_COUNT):
        async with open_locked_scope(scope.context, scope.property.id) as batch_scope:
            # A stay's dates can have changed since the query without the lock.
            ids = await batch_scope.session.scalars(
                query.where(Reservation.id == ANY_ID), {"ids": list(batch_ids)}
            )
            batch_scope.session.add(record)
            record.guest_count += await delete_guests(batch_scope, ids.all())
    return DeletionRecordResponse.model_validate(record)
