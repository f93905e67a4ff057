"""When guests arrived, and by when they have to be reported."""

from datetime import datetime, timedelta

from sqlalchemy import func, select, update

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.dates import get_day_start, get_local_date
from keyrack.models.guests import Guest, RegistrationStatus
from keyrack.models.history import HistoryAction, HistoryEntry
from keyrack.models.reservations import Reservation, ReservationStatus

SERVICE_TIME_ZONE = "Europe/Ljubljana"
REPORTING_PERIOD = timedelta(hours=12)


def is_on_arrival_day(instant: datetime, reservation: Reservation) -> bool:
    return get_local_date(instant, SERVICE_TIME_ZONE) == reservation.arrival


async def find_arrival_time(scope: PropertyScope, reservation: Reservation) -> datetime:
    """Return the time of the check-in, or the current time before it.

    If that is not on the arrival day, the time of day is unknown and is reported as midnight.
    """
    checked_in_at = await scope.session.scalar(
        select(func.min(HistoryEntry.created_at)).where(
            HistoryEntry.reservation_id == reservation.id,
            HistoryEntry.action == HistoryAction.CHECKED_IN,
        )
    )
    arrived_at = checked_in_at or scope.get_current_time()
    if is_on_arrival_day(arrived_at, reservation):
        return arrived_at
    return get_day_start(reservation.arrival, SERVICE_TIME_ZONE)


async def set_recent_arrival_deadlines(scope: LockedScope) -> None:
    """Set `registration_due_at` of the unsent guests who checked in within REPORTING_PERIOD."""
    await scope.session.execute(
        update(Guest)
        .where(
            Guest.reservation_id == Reservation.id,
            Guest.registration_status == RegistrationStatus.NOT_SENT,
            Guest.registration_due_at.is_(None),
            Reservation.property_id == scope.property.id,
            Reservation.status == ReservationStatus.CHECKED_IN,
            HistoryEntry.reservation_id == Reservation.id,
            HistoryEntry.action == HistoryAction.CHECKED_IN,
            HistoryEntry.created_at > scope.get_current_time() - REPORTING_PERIOD,
        )
        .values(registration_due_at=HistoryEntry.created_at + REPORTING_PERIOD),
        execution_options={"synchronize_session": False},
    )
