"""The rules that a guest's page and messages share about the amounts that they state."""

from collections.abc import Sequence
from decimal import Decimal

from keyrack.models.reservations import EXPECTED_STATUSES, Reservation


def has_agreed_price(reservation: Reservation) -> bool:
    """False for an estimate or a channel's payout, neither of which the guest has seen."""
    return not (reservation.price_estimated or reservation.price_is_payout)


def calculate_open_deposit(reservations: Sequence[Reservation]) -> Decimal:
    """One transfer can pay the deposits of all `reservations`, so the amounts are summed first."""
    open_amounts = [
        reservation.requested_deposit - reservation.paid_amount
        for reservation in reservations
        if reservation.requested_deposit and reservation.status in EXPECTED_STATUSES
    ]
    return Decimal(max(sum(open_amounts), 0))
