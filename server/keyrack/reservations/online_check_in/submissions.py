"""Stores what guests submit. It is no part of the guest list until the desk accepts it."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import date, time
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import exists, func, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope, change_property_in_job
from keyrack.core.context import AppContext
from keyrack.core.dates import ONE_DAY
from keyrack.core.errors import BusyError
from keyrack.models.feeds import FeedEvent
from keyrack.models.guest_submissions import GuestSubmission
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.models.units import Unit
from keyrack.reservations.commands.guests import GuestInput, validate_guest_input
from keyrack.reservations.commands.revisions import revise_reservation

DETAILS_ADAPTER = TypeAdapter(GuestInput)
OPEN_STATUSES = (ReservationStatus.CONFIRMED, ReservationStatus.CHECKED_IN)


def is_check_in_open(reservation: Reservation, today: date) -> bool:
    return reservation.status in OPEN_STATUSES and today <= reservation.departure


def count_entered_guests(reservation: Reservation) -> int:
    return reservation.listed_guest_count + reservation.submitted_guest_count


async def load_guest_limit(scope: PropertyScope, reservation: Reservation) -> int:
    """Return how many guests can be entered. A feed has no party size, and assumes one adult."""
    is_party_assumed = reservation.party_size == 1 and await scope.session.scalar(
        select(exists().where(FeedEvent.reservation_id == reservation.id))
    )
    if is_party_assumed:
        return (await scope.session.get_one(Unit, reservation.unit_id)).max_guests
    return reservation.party_size


async def list_submissions(
    scope: PropertyScope, reservation: Reservation
) -> Sequence[GuestSubmission]:
    if not reservation.submitted_guest_count:
        return []
    query = select(GuestSubmission).filter_by(reservation_id=reservation.id)
    return (await scope.session.scalars(query.order_by(GuestSubmission.sequence_number))).all()


def decrypt_details(scope: PropertyScope, submission: GuestSubmission) -> GuestInput:
    content = scope.context.cipher.decrypt_bytes(submission.encrypted_details)
    return DETAILS_ADAPTER.validate_json(content)


def encrypt_details(scope: PropertyScope, details: GuestInput) -> bytes:
    validate_guest_input(scope, details)
    return scope.context.cipher.encrypt_bytes(DETAILS_ADAPTER.dump_json(details))


async def add_submission(
    scope: LockedScope, reservation: Reservation, submission_id: UUID, details: GuestInput
) -> None:
    submission = GuestSubmission(
        id=submission_id,
        property_id=scope.property.id,
        reservation_id=reservation.id,
        encrypted_details=encrypt_details(scope, details),
        version=1,
        is_announced=False,
        created_at=scope.get_current_time(),
    )
    scope.session.add(submission)
    reservation.submitted_guest_count += 1
    await scope.session.flush()


def update_submission(scope: LockedScope, submission: GuestSubmission, details: GuestInput) -> None:
    if details != decrypt_details(scope, submission):
        submission.encrypted_details = encrypt_details(scope, details)
        submission.version += 1


async def delete_submission(scope: LockedScope, submission: GuestSubmission) -> None:
    reservation = await scope.session.get_one(Reservation, submission.reservation_id)
    reservation.submitted_guest_count -= 1
    await scope.session.delete(submission)


async def set_arrival_time(
    scope: LockedScope, reservation: Reservation, arrival_time: time | None
) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.EDITED) as revision:
        reservation.arrival_time = arrival_time
        revision.history_details = {"kind": "guest"}


async def delete_obsolete_submissions(context: AppContext) -> None:
    """Delete the submissions of stays that ended or were cancelled before yesterday.

    The delay keeps them for an undone check-out, and for Book again after a mistake.
    """
    # The UTC date is at most one day ahead of a property's.
    earliest_local_date = context.get_current_time().date() - ONE_DAY
    end_date = func.least(
        Reservation.departure, Reservation.actual_departure, Reservation.cancelled_on
    )
    obsolete_query = select(GuestSubmission).join(Reservation).where(end_date < earliest_local_date)
    async with context.session_factory.begin() as session:
        property_ids = await session.scalars(
            obsolete_query.with_only_columns(GuestSubmission.property_id).distinct()
        )
    for property_id in property_ids:
        with suppress(BusyError):
            async with change_property_in_job(context, property_id) as scope:
                query = obsolete_query.where(GuestSubmission.property_id == property_id)
                for submission in (await scope.session.scalars(query)).all():
                    await delete_submission(scope, submission)
