"""Status changes of a reservation."""

from decimal import Decimal

from keyrack.accounts.access.scope import LockedScope
from keyrack.billing.payments import PaymentInput, add_payment
from keyrack.core.errors import ApiError
from keyrack.inventory.allocations import revise_allocation
from keyrack.models.guests import Guest
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.pricing.prices import apply_entered_price
from keyrack.reservations.commands.editing import rename_main_guest
from keyrack.reservations.commands.revisions import revise_reservation
from keyrack.reservations.contacts.main_guests import relink_main_guest
from keyrack.reservations.contacts.storage import get_main_guest_details
from keyrack.reservations.departure import calculate_actual_departure
from keyrack.reservations.guest_list import list_guests
from keyrack.reservations.status import ReservationAction, find_early_departure, require_action


class GuestRequiredError(ApiError):
    code = "guest_required"


async def check_in_reservation(scope: LockedScope, reservation: Reservation) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.CHECKED_IN):
        require_action(reservation, ReservationAction.CHECK_IN, scope.get_today())
        guests = await list_guests(scope.session, reservation.id)
        if not guests:
            raise GuestRequiredError(f"Reservation {reservation.reference} has no guest.")
        await complete_main_guest(scope, reservation, guests[0])
        reservation.status = ReservationStatus.CHECKED_IN


async def complete_main_guest(scope: LockedScope, reservation: Reservation, guest: Guest) -> None:
    """Replace a placeholder name and a missing country with those of `guest`."""
    if reservation.is_unnamed:
        previous_details = get_main_guest_details(reservation)
        await rename_main_guest(scope, reservation, guest.full_name)
        await relink_main_guest(scope, reservation, previous_details, reservation.contact_id)
    if reservation.guest_country is None:
        reservation.guest_country = guest.address_country or guest.nationality


async def check_out_reservation(
    scope: LockedScope,
    reservation: Reservation,
    *,
    shorten_stay: bool = False,
    total_price: Decimal | None = None,
    payment: PaymentInput | None = None,
) -> None:
    """`shorten_stay` ends the stay today. A `total_price` of None keeps the price."""
    async with revise_reservation(scope, reservation, HistoryAction.CHECKED_OUT) as revision:
        require_action(reservation, ReservationAction.CHECK_OUT, scope.get_today())
        early_departure = find_early_departure(reservation, scope.get_today())
        if shorten_stay and early_departure:
            revision.allocation = revise_allocation(
                revision.allocation, reservation.unit_id, reservation.arrival, early_departure
            )
        apply_entered_price(reservation, total_price)
        reservation.status = ReservationStatus.CHECKED_OUT
        reservation.actual_departure = calculate_actual_departure(reservation, scope.get_today())
    if payment:
        await add_payment(scope, reservation, payment)


async def cancel_reservation(
    scope: LockedScope, reservation: Reservation, history_details: dict[str, str] | None = None
) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.CANCELLED) as revision:
        revision.history_details = history_details or {}
        require_action(reservation, ReservationAction.CANCEL, scope.get_today())
        reservation.status = ReservationStatus.CANCELLED
        reservation.nights_released = True


async def mark_no_show(
    scope: LockedScope, reservation: Reservation, *, release_nights: bool
) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.NO_SHOW):
        require_action(reservation, ReservationAction.NO_SHOW, scope.get_today())
        reservation.status = ReservationStatus.NO_SHOW
        reservation.nights_released = release_nights


async def release_nights(scope: LockedScope, reservation: Reservation) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.NIGHTS_RELEASED):
        require_action(reservation, ReservationAction.RELEASE_NIGHTS, scope.get_today())
        reservation.nights_released = True
