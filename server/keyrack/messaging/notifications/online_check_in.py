"""Tells the members of an online check-in once, not once for each person."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import timedelta

from sqlalchemy import exists, func, select

from keyrack.accounts.access.scope import LockedScope, change_property_in_job
from keyrack.core.context import AppContext
from keyrack.core.database import match_any
from keyrack.core.errors import BusyError, NotFoundError
from keyrack.messaging.notifications.sending import notify_of_reservation
from keyrack.models.guest_submissions import GuestSubmission
from keyrack.models.notifications import NotificationKind
from keyrack.models.reservations import Reservation
from keyrack.reservations.online_check_in.submissions import is_check_in_open, list_submissions

# A party that is still incomplete is announced after this long without a new submission.
IDLE_TIMEOUT = timedelta(minutes=10)


async def announce_submissions(scope: LockedScope, reservation: Reservation) -> None:
    submissions = await list_submissions(scope, reservation)
    has_unannounced = not all(submission.is_announced for submission in submissions)
    for submission in submissions:
        submission.is_announced = True
    if has_unannounced and is_check_in_open(reservation, scope.get_today()):
        kind = NotificationKind.ONLINE_CHECK_IN
        await notify_of_reservation(scope, kind, reservation, reservation.unit_id)


async def has_recent_submission(scope: LockedScope, reservations: Sequence[Reservation]) -> bool:
    """True if one of `reservations` has a submission that is younger than IDLE_TIMEOUT."""
    query = exists().where(
        match_any(GuestSubmission.reservation_id, [item.id for item in reservations]),
        GuestSubmission.created_at > scope.get_current_time() - IDLE_TIMEOUT,
    )
    return bool(await scope.session.scalar(select(query)))


async def announce_idle_submissions(context: AppContext) -> None:
    query = (
        select(GuestSubmission.property_id, GuestSubmission.reservation_id)
        .where(~GuestSubmission.is_announced)
        .group_by(GuestSubmission.property_id, GuestSubmission.reservation_id)
        .having(func.max(GuestSubmission.created_at) <= context.get_current_time() - IDLE_TIMEOUT)
    )
    async with context.session_factory.begin() as session:
        rows = await session.execute(query)
    for property_id, reservation_id in rows:
        # NotFoundError means that the reservation has just been deleted.
        with suppress(BusyError, NotFoundError):
            async with change_property_in_job(context, property_id) as scope:
                reservation = await scope.reload_record(Reservation, reservation_id)
                await announce_submissions(scope, reservation)
