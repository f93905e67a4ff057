"""Erasure of expired guest data. Reservations and nights remain, and nothing is sent."""

from collections.abc import Sequence
from itertools import batched
from uuid import UUID

from sqlalchemy import delete, select, update

from keyrack.accounts.access.scope import (
    LockedScope,
    PropertyScope,
    change_property_in_new_transaction,
)
from keyrack.accounts.properties.registration import require_slovenia
from keyrack.core.database import match_any
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.integrations.eturizem.booker_erasure import erase_bookers
from keyrack.integrations.eturizem.retention import (
    get_last_expired_year,
    get_year_end,
    has_guest_data,
    match_ended_stays,
)
from keyrack.integrations.eturizem.schemas import DeletionRecordResponse
from keyrack.models.contacts import Contact
from keyrack.models.guests import Guest
from keyrack.models.history import HistoryAction, HistoryEntry
from keyrack.models.registration import DeletionRecord, GuestRecord
from keyrack.models.reservations import Reservation
from keyrack.reservations.contacts.storage import IS_UNUSED_CONTACT

# For larger batches, PostgreSQL scans whole tables instead of their indexes.
BATCH_RESERVATION_COUNT = 250
# The history entries that name a listed guest.
GUEST_ACTIONS = (HistoryAction.GUEST_ADDED, HistoryAction.GUEST_EDITED, HistoryAction.GUEST_REMOVED)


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
    """Erase the guests and bookers of the reservations that ended in `last_year` or earlier.

    Each batch takes the lock in its own transaction, so other writes wait for one batch at most.
    It also updates the deletion record, which is therefore correct after an interruption.
    """
    await validate_erasure(scope, last_year)
    record = DeletionRecord(
        property_id=scope.property.id,
        last_year=last_year,
        guest_count=0,
        booker_count=0,
        user_name=user_name,
        created_at=scope.get_current_time(),
    )
    last_date = get_year_end(last_year)
    has_ended = match_ended_stays(scope.property.id, last_date)
    query = select(Reservation.id).where(has_ended).order_by(Reservation.departure)
    for batch_ids in batched(await scope.session.scalars(query), BATCH_RESERVATION_COUNT):
        async with change_property_in_new_transaction(scope) as batch_scope:
            # `Reservation.departure` can have changed since `batch_ids` was read without the lock.
            batch_query = query.where(match_any(Reservation.id, batch_ids))
            ids = list(await batch_scope.session.scalars(batch_query))
            batch_scope.session.add(record)
            record.guest_count += await delete_guests(batch_scope, ids)
            record.booker_count += await erase_bookers(batch_scope, ids, last_date)
    return DeletionRecordResponse.model_validate(record)


async def delete_guests(scope: LockedScope, reservation_ids: Sequence[UUID]) -> int:
    """Delete the guests of `reservation_ids` with all rows that name them. Return their count."""
    await clear_guest_columns(scope, reservation_ids)
    connection = await scope.session.connection()
    await connection.execute(
        delete(GuestRecord).where(match_any(GuestRecord.reservation_id, reservation_ids))
    )
    await connection.execute(
        delete(HistoryEntry).where(
            match_any(HistoryEntry.reservation_id, reservation_ids),
            HistoryEntry.action.in_(GUEST_ACTIONS),
        )
    )
    deleted_guests = await connection.scalars(
        delete(Guest)
        .where(match_any(Guest.reservation_id, reservation_ids))
        .returning(Guest.contact_id)
    )
    contact_ids = deleted_guests.all()
    await connection.execute(
        delete(Contact).where(match_any(Contact.id, filter(None, contact_ids)), IS_UNUSED_CONTACT)
    )
    return len(contact_ids)


async def clear_guest_columns(scope: LockedScope, reservation_ids: Sequence[UUID]) -> None:
    connection = await scope.session.connection()
    await connection.execute(
        update(Reservation)
        .where(match_any(Reservation.id, reservation_ids), Reservation.listed_guest_count > 0)
        .values(guest_names="", listed_guest_count=0)
    )
