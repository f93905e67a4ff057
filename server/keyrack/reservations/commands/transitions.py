"""Status changes of a reservation."""

from decimal import Decimal

from keyrack.accounts.access.scope import LockedScope
from keyrack.billing.stay_changes import cancel_bill
from keyrack.core.errors import ApiError
from keyrack.models.guests import Guest
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.reservations.commands.editing import rename_main_guest
from keyrack.reservations.commands.revisions import revise_reservation
from keyrack.reservations.contacts.main_guests import relink_main_guest
from keyrack.reservations.contacts.storage import get_main_guest_details
from keyrack.reservations.guest_list import list_guests
from keyrack.reservations.status import (
    Correction,
    ReservationAction,
    require_action,
    require_correction,
)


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
    if reservation.is_unnamed and not guest.is_erased:
        previous_details = get_main_guest_details(reservation)
        await rename_main_guest(scope, reservation, guest.full_name)
        await relink_main_guest(scope, reservation, previous_details, reservation.contact_id)
    if reservation.guest_country is None:
        reservation.guest_country = guest.address_country or guest.nationality


async def undo_check_in(scope: LockedScope, reservation: Reservation) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.CHECK_IN_UNDONE):
        require_correction(reservation, Correction.UNDO_CHECK_IN, scope.get_today())
        reservation.status = ReservationStatus.CONFIRMED


async def cancel_reservation(
    scope: LockedScope,
    reservation: Reservation,
    history_details: dict[str, str] | None = None,
    *,
    fee_amount: Decimal | None = None,
) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.CANCELLED) as revision:
        revision.history_details = history_details or {}
        require_action(reservation, ReservationAction.CANCEL, scope.get_today())
        reservation.status = ReservationStatus.CANCELLED
        reservation.cancelled_on = scope.get_today()
        reservation.nights_released = True
    await cancel_bill(scope, reservation, fee_amount)


async def mark_no_show(
    scope: LockedScope,
    reservation: Reservation,
    *,
    release_nights: bool,
    fee_amount: Decimal | None,
) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.NO_SHOW):
        require_action(reservation, ReservationAction.NO_SHOW, scope.get_today())
        reservation.status = ReservationStatus.NO_SHOW
        reservation.cancelled_on = scope.get_today()
        reservation.nights_released = release_nights
    await cancel_bill(scope, reservation, fee_amount)


async def release_nights(scope: LockedScope, reservation: Reservation) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.NIGHTS_RELEASED):
        require_action(reservation, ReservationAction.RELEASE_NIGHTS, scope.get_today())
        reservation.nights_released = True
