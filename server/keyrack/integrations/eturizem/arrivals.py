"""When guests arrived, and by when they have to be reported."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, update

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.dates import ONE_DAY, get_day_start
from keyrack.models.guests import Guest, RegistrationStatus
from keyrack.models.history import HistoryAction, HistoryEntry
from keyrack.models.reservations import ARRIVED_STATUSES, Reservation, ReservationStatus

SERVICE_TIME_ZONE = "Europe/Ljubljana"
REPORTING_PERIOD = timedelta(hours=12)
# A check-in that is entered later than this on the next morning does not tell when guests came.
FIRST_NIGHT_END = time(6)


def get_service_time(instant: datetime) -> datetime:
    """Return `instant` as the service reads it: in SERVICE_TIME_ZONE, without an offset."""
    return instant.astimezone(ZoneInfo(SERVICE_TIME_ZONE)).replace(tzinfo=None)


def is_in_arrival_period(instant: datetime, reservation: Reservation) -> bool:
    """The period is the arrival day and the night that follows it."""
    start_time = datetime.combine(reservation.arrival, time.min)
    end_time = datetime.combine(reservation.arrival + ONE_DAY, FIRST_NIGHT_END)
    return start_time <= get_service_time(instant) < end_time


def is_arrival_time_current(arrived_at: datetime, reservation: Reservation) -> bool:
    """Return whether a reported `arrived_at` still fits `reservation.arrival`."""
    # The next midnight stood for an unknown time of day before `arrival` was moved a day earlier.
    next_midnight = get_day_start(reservation.arrival + ONE_DAY, SERVICE_TIME_ZONE)
    return is_in_arrival_period(arrived_at, reservation) and arrived_at != next_midnight


async def find_arrival_time(scope: PropertyScope, reservation: Reservation) -> datetime:
    """Return the time of the check-in, or the current time before it.

    Outside the arrival period, the time is unknown and the arrival day's midnight is reported.
    """
    checked_in_at = await scope.session.scalar(
        select(func.max(HistoryEntry.created_at)).where(
            HistoryEntry.reservation_id == reservation.id,
            HistoryEntry.action == HistoryAction.CHECKED_IN,
        )
    )
    # An undone check-in keeps its history entry.
    has_arrived = reservation.status in ARRIVED_STATUSES
    arrived_at = checked_in_at if checked_in_at and has_arrived else scope.get_current_time()
    if is_in_arrival_period(arrived_at, reservation):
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
