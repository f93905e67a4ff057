"""The event that every change of a charge, a payment or a stored tax publishes."""

from dataclasses import dataclass

from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Reservation


@dataclass(frozen=True)
class BillChanged:
    """It leaves `reservation.version` as it is. `details` is stored in the history."""

    reservation: Reservation
    action: HistoryAction
    details: dict[str, str]
