"""Status changes of a reservation."""

from keyrack.access.scope import PropertyScope
from keyrack.contacts.main_guests import is_named_after_channel, relink_main_guest
from keyrack.contacts.storage import get_main_guest_details
from keyrack.guests.models import Guest
from keyrack.guests.queries import list_guests
from keyrack.history.models import HistoryAction
from keyrack.payments.service import add_payment
from keyrack.reservations.actions import find_early_departure, require_action
from keyrack.reservations.errors import GuestRequiredError
from keyrack.reservations.models import Reservation, ReservationStatus
from keyrack.reservations.pricing import apply_entered_price
from keyrack.reservations.revisions import revise_reservation
from keyrack.reservations.schemas import (
    CheckOutRequest,
    NoShowRequest,
    ReservationAction,
    VersionedRequest,
)
from keyrack.reservations.stay import revise_stay


async def check_in_reservation(
    scope: PropertyScope, reservation: Reservation, request: VersionedRequest
) -> None:
    async with revise_reservation(
        scope, reservation, HistoryAction.CHECKED_IN, expected_version=request.version
    ):
        require_action(reservation, ReservationAction.CHECK_IN, scope.get_today())
        guests = await list_guests(scope.session, reservation.id)
        if not guests:
            raise GuestRequiredError(f"Reservation {reservation.reference} has no guest.")
        await complete_main_guest(scope, reservation, guests[0])
        reservation.status = ReservationStatus.CHECKED_IN


async def complete_main_guest(scope: PropertyScope, reservation: Reservation, guest: Guest) -> None:
    """Replace a placeholder name and a missing country with those of `guest`."""
    if reservation.contact_id is None and await is_named_after_channel(scope, reservation):
        previous_details = get_main_guest_details(reservation)
        reservation.main_guest_name = guest.full_name
        await relink_main_guest(scope, reservation, previous_details, reservation.contact_id)
    if reservation.guest_country is None:
        reservation.guest_country = guest.address_country or guest.nationality


async def check_out_reservation(
    scope: PropertyScope, reservation: Reservation, request: CheckOutRequest
) -> None:
    async with revise_reservation(
        scope, reservation, HistoryAction.CHECKED_OUT, expected_version=request.version
    ) as revision:
        require_action(reservation, ReservationAction.CHECK_OUT, scope.get_today())
        early_departure = find_early_departure(reservation, scope.get_today())
        if request.shorten_stay and early_departure:
            revision.stay = revise_stay(
                revision.stay, reservation.unit_id, reservation.arrival, early_departure
            )
        apply_entered_price(reservation, request.total_price)
        reservation.status = ReservationStatus.CHECKED_OUT
    if request.payment:
        await add_payment(scope, reservation, request.payment)


async def cancel_reservation(
    scope: PropertyScope,
    reservation: Reservation,
    request: VersionedRequest,
    history_details: dict[str, str] | None = None,
) -> None:
    async with revise_reservation(
        scope, reservation, HistoryAction.CANCELLED, expected_version=request.version
    ) as revision:
        revision.history_details = history_details or {}
        require_action(reservation, ReservationAction.CANCEL, scope.get_today())
        reservation.status = ReservationStatus.CANCELLED
        reservation.nights_released = True


async def mark_no_show(
    scope: PropertyScope, reservation: Reservation, request: NoShowRequest
) -> None:
    async with revise_reservation(
        scope, reservation, HistoryAction.NO_SHOW, expected_version=request.version
    ):
        require_action(reservation, ReservationAction.NO_SHOW, scope.get_today())
        reservation.status = ReservationStatus.NO_SHOW
        reservation.nights_released = request.release_nights


async def release_nights(
    scope: PropertyScope, reservation: Reservation, request: VersionedRequest
) -> None:
    async with revise_reservation(
        scope, reservation, HistoryAction.NIGHTS_RELEASED, expected_version=request.version
    ):
        require_action(reservation, ReservationAction.RELEASE_NIGHTS, scope.get_today())
        reservation.nights_released = True
