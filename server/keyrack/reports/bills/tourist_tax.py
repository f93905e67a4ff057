"""A reservation's stored tax, by guest."""

from collections.abc import Sequence

from keyrack.billing.tourist_tax.calculation import sum_tax_lines
from keyrack.billing.tourist_tax.categories import resolve_category
from keyrack.billing.tourist_tax.schemas import GuestTax, ReservationTax
from keyrack.models.guests import Guest
from keyrack.models.reservations import ACTIVE_STATUSES, Reservation
from keyrack.models.tax_lines import TaxLine


def build_reservation_tax(
    reservation: Reservation, guests: Sequence[Guest], lines: Sequence[TaxLine]
) -> ReservationTax | None:
    if not lines:
        return None
    amounts = sum_tax_lines(lines)
    unlisted_lines = [line for line in lines if line.guest_id is None]
    return ReservationTax(
        **dict(amounts),
        total_with_tax=reservation.total_price + amounts.amount,
        guests=[
            GuestTax(
                guest_id=guest.id,
                tax_category=resolve_category(
                    guest.tax_category, guest.birth_date, reservation.arrival
                ),
                is_proposed=guest.tax_category is None,
                amount=sum_tax_lines(line for line in lines if line.guest_id == guest.id).amount,
            )
            for guest in guests
        ],
        unlisted_amount=sum_tax_lines(unlisted_lines).amount,
        is_estimate=bool(unlisted_lines) and reservation.status in ACTIVE_STATUSES,
    )
