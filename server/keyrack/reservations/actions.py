"""What a reservation's status and dates allow on a given day."""

from datetime import date

from keyrack.core.dates import ONE_DAY
from keyrack.reservations.errors import InvalidTransitionError
from keyrack.reservations.models import Reservation, ReservationStatus
from keyrack.reservations.schemas import ReservationAction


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


def find_early_departure(reservation: Reservation, today: date) -> date | None:
    """Return the departure of a stay that ends today, or None if that would free no night."""
    departure = max(today, reservation.arrival + ONE_DAY)
    if reservation.status is ReservationStatus.CHECKED_IN and departure < reservation.departure:
        return departure
    return None
