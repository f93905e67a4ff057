"""Check-out, which fixes the bill's quantities and tax and can take the last payments."""

from dataclasses import dataclass
from decimal import Decimal

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.errors import InvalidFieldError
from keyrack.inventory.allocations import revise_allocation
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.pricing.prices import apply_entered_price
from keyrack.reservations.commands.editing import check_guest_list_fits
from keyrack.reservations.commands.revisions import revise_reservation
from keyrack.reservations.departure import calculate_actual_departure
from keyrack.reservations.status import ReservationAction, find_early_departure, require_action


@dataclass(frozen=True, kw_only=True)
class CheckOutInput:
    """None keeps the stored value."""

    # End the stay today.
    shorten_stay: bool = False
    total_price: Decimal | None = None
    # The party that really stayed.
    adults: int | None = None
    children: int | None = None


async def check_out_reservation(
    scope: LockedScope, reservation: Reservation, values: CheckOutInput
) -> None:
    today = scope.get_today()
    async with revise_reservation(scope, reservation, HistoryAction.CHECKED_OUT) as revision:
        require_action(reservation, ReservationAction.CHECK_OUT, today)
        early_departure = find_early_departure(reservation, today)
        if values.shorten_stay and early_departure:
            revision.allocation = revise_allocation(
                revision.allocation, reservation.unit_id, reservation.arrival, early_departure
            )
            revision.night_prices = reservation.night_prices[: revision.allocation.night_count]
        apply_entered_price(reservation, values.total_price)
        reduce_party(reservation, values)
        reservation.status = ReservationStatus.CHECKED_OUT
        reservation.actual_departure = calculate_actual_departure(reservation, today)


def reduce_party(reservation: Reservation, values: CheckOutInput) -> None:
    for name, count in [("adults", values.adults), ("children", values.children)]:
        if count is None:
            continue
        if count > (booked_count := getattr(reservation, name)):
            raise InvalidFieldError(
                name, "more_than_booked", f"{name} ({count}) exceeds the booked {booked_count}."
            )
        setattr(reservation, name, count)
        check_guest_list_fits(reservation)
