"""Reminds the members of an option before it ends, and cancels it then."""

from contextlib import suppress
from datetime import datetime

from sqlalchemy import and_, or_, select

from keyrack.accounts.access.scope import LockedScope, change_property_in_job
from keyrack.core.context import AppContext
from keyrack.core.errors import BusyError
from keyrack.messaging.notifications.sending import notify_once_per_group
from keyrack.models.notifications import NotificationKind
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.reservations.commands.transitions import cancel_reservation


async def process_due_options(context: AppContext) -> None:
    now = context.get_current_time()
    is_due = and_(
        Reservation.status == ReservationStatus.TENTATIVE,
        or_(Reservation.hold_until <= now, Reservation.hold_reminder_at <= now),
    )
    async with context.session_factory.begin() as session:
        property_ids = await session.scalars(
            select(Reservation.property_id).where(is_due).distinct()
        )
    for property_id in property_ids:
        with suppress(BusyError):
            async with change_property_in_job(context, property_id) as scope:
                query = select(Reservation).where(Reservation.property_id == property_id, is_due)
                for reservation in (await scope.session.scalars(query)).all():
                    await process_option(scope, reservation, now)


async def process_option(scope: LockedScope, reservation: Reservation, now: datetime) -> None:
    reservation.hold_reminder_at = None
    kind = NotificationKind.OPTION_ENDING
    if reservation.hold_until and reservation.hold_until <= now:
        kind = NotificationKind.OPTION_ENDED
        await cancel_reservation(scope.suppress_notifications(), reservation, {"kind": "expiry"})
    await notify_once_per_group(scope, kind, reservation, reservation.unit_id)
