"""The day on which the guests of a checked-out reservation really left."""

from datetime import date

from sqlalchemy import func, select

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.dates import ONE_DAY, get_local_date
from keyrack.models.history import HistoryAction, HistoryEntry
from keyrack.models.reservations import Reservation


def calculate_actual_departure(reservation: Reservation, check_out_date: date) -> date:
    """A stay has at least one night, and a late check-out does not extend it."""
    return min(max(check_out_date, reservation.arrival + ONE_DAY), reservation.departure)


async def refresh_actual_departure(scope: LockedScope, reservation: Reservation) -> None:
    """Fit `actual_departure` to an edited `arrival` or `departure`."""
    if reservation.actual_departure is None:
        return
    checked_out_at = await scope.session.scalar(
        select(func.max(HistoryEntry.created_at)).where(
            HistoryEntry.reservation_id == reservation.id,
            HistoryEntry.action == HistoryAction.CHECKED_OUT,
        )
    )
    if checked_out_at:
        check_out_date = get_local_date(checked_out_at, scope.property.time_zone)
        reservation.actual_departure = calculate_actual_departure(reservation, check_out_date)
