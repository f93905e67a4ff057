"""The actions that a reservation's status and dates allow on a given day."""

from datetime import date
from enum import StrEnum
from typing import Protocol

from keyrack.core.dates import ONE_DAY
from keyrack.core.errors import ApiError
from keyrack.models.reservations import CANCELLED_STATUSES, Reservation, ReservationStatus


class ReservationAction(StrEnum):
    CONFIRM = "confirm"
    EXTEND_HOLD = "extend_hold"
    CHECK_IN = "check_in"
    CHECK_OUT = "check_out"
    CANCEL = "cancel"
    NO_SHOW = "no_show"
    RELEASE_NIGHTS = "release_nights"
    MOVE = "move"


class Correction(StrEnum):
    UNDO_CHECK_IN = "undo_check_in"
    UNDO_CHECK_OUT = "undo_check_out"
    REBOOK = "rebook"


class InvalidTransitionError(ApiError):
    code = "invalid_transition"


class ReservationState(Protocol):
    """The attributes of a Reservation that decide its actions. A query's row can have them too."""

    @property
    def status(self) -> ReservationStatus: ...
    @property
    def arrival(self) -> date: ...
    @property
    def nights_released(self) -> bool: ...


def list_allowed_actions(reservation: ReservationState, today: date) -> list[ReservationAction]:
    match reservation.status:
        case ReservationStatus.TENTATIVE:
            return [
                ReservationAction.CONFIRM,
                ReservationAction.EXTEND_HOLD,
                ReservationAction.CANCEL,
                ReservationAction.MOVE,
            ]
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


def find_allowed_correction(reservation: Reservation, today: date) -> Correction | None:
    if reservation.status is ReservationStatus.CHECKED_IN:
        return Correction.UNDO_CHECK_IN
    if today <= (reservation.check_out_undoable_until or date.min):
        return Correction.UNDO_CHECK_OUT
    if reservation.status in CANCELLED_STATUSES and reservation.rebooked_as_id is None:
        return Correction.REBOOK
    return None


def require_correction(reservation: Reservation, correction: Correction, today: date) -> None:
    if correction is not find_allowed_correction(reservation, today):
        raise InvalidTransitionError(
            f"{correction} is not allowed on {today} for reservation {reservation.reference} "
            f"with status {reservation.status}."
        )


def find_early_departure(reservation: Reservation, today: date) -> date | None:
    """Return the departure of a stay that ends today, or None if that would free no night."""
    departure = max(today, reservation.arrival + ONE_DAY)
    if reservation.status is ReservationStatus.CHECKED_IN and departure < reservation.departure:
        return departure
    return None
