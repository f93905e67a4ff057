"""The day on which the guests of a checked-out reservation really left."""

from datetime import date

from keyrack.core.dates import ONE_DAY, get_local_date
from keyrack.models.reservations import Reservation


def calculate_actual_departure(reservation: Reservation, check_out_date: date) -> date:
    """A stay has at least one night, and a late check-out does not extend it."""
    return min(max(check_out_date, reservation.arrival + ONE_DAY), reservation.departure)


def refresh_actual_departure(reservation: Reservation, time_zone: str) -> None:
    """Fit `actual_departure` to an edited `arrival` or `departure`."""
    if reservation.checked_out_at:
        check_out_date = get_local_date(reservation.checked_out_at, time_zone)
        reservation.actual_departure = calculate_actual_departure(reservation, check_out_date)
