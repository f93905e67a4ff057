"""What a reservation's status and dates allow on a given day."""

from datetime import date
from decimal import Decimal

from keyrack.core.dates import ONE_DAY
from keyrack.core.money import split_amount
from keyrack.reservations.errors import InvalidTransitionError
from keyrack.reservations.models import Reservation, ReservationStatus
from keyrack.reservations.schemas import EarlyCheckOut, ReservationAction


def list_allowed_actions(reservation: Reservation, today: date) -> list[ReservationAction]:
    match reservation.status:
        case ReservationStatus.CONFIRMED if today >= reservation.arrival:
            return [
                ReservationAction.CHECK_IN,
                ReservationAction.NO_SHOW,
                ReservationAction.CANCEL,
                ReservationAction.MOVE,
            ]
        case ReservationStatus.CONFIRMED:
            return [ReservationAction.CANCEL, ReservationAction.MOVE]
        case ReservationStatus.CHECKED_IN:
            return [ReservationAction.CHECK_OUT, ReservationAction.MOVE]
        case ReservationStatus.NO_SHOW if not reservation.nights_released:
            return [ReservationAction.RELEASE_NIGHTS]
        case _:
            return []


def require_action(reservation: Reservation, action: ReservationAction, today: date) -> None:
    if action not in list_allowed_actions(reservation, today):
        raise InvalidTransitionError(
            f"{action} is not allowed on {today} for a reservation with status "
            f"{reservation.status} and arrival {reservation.arrival}."
        )


def plan_early_check_out(reservation: Reservation, today: date) -> EarlyCheckOut | None:
    """Return None unless a check-out today would leave at least one night unused."""
    departure = max(today, reservation.arrival + ONE_DAY)
    if reservation.status is not ReservationStatus.CHECKED_IN or departure >= reservation.departure:
        return None
    booked_night_count = (reservation.departure - reservation.arrival).days
    used_night_count = (departure - reservation.arrival).days
    amounts = split_amount(reservation.total_price, booked_night_count, reservation.currency)
    return EarlyCheckOut(
        departure=departure, reduced_price=sum(amounts[:used_night_count], Decimal(0))
    )
