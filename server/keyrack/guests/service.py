"""Changes to a reservation's guest list. Callers hold the property's lock."""

from datetime import date

from keyrack.access.scope import PropertyScope
from keyrack.contacts.listed_guests import link_listed_guest
from keyrack.contacts.matching import compute_document_digest
from keyrack.contacts.storage import delete_unused_contact
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.guests.models import Guest
from keyrack.guests.queries import build_guest_response, list_guests
from keyrack.guests.schemas import GuestFields, GuestResponse
from keyrack.history.models import HistoryAction
from keyrack.history.service import record_history
from keyrack.registration.changes import queue_registration_changes
from keyrack.reservations.errors import InvalidTransitionError
from keyrack.reservations.models import SOLD_STATUSES, Reservation, ReservationStatus
from keyrack.tourist_tax.past_stays import keep_charged_category

MIN_BIRTH_DATE = date(1900, 1, 1)


class GuestListFullError(ApiError):
    code = "guest_list_full"


class LastGuestRequiredError(ApiError):
    code = "last_guest_required"


async def add_guest(
    scope: PropertyScope, reservation: Reservation, request: GuestFields
) -> GuestResponse:
    if reservation.status not in SOLD_STATUSES:
        raise InvalidTransitionError(
            f"A guest cannot be added to a reservation with status {reservation.status}."
        )
    listed_guests = await list_guests(scope.session, reservation.id)
    guest = Guest(
        property_id=scope.property.id,
        reservation_id=reservation.id,
        sort_index=listed_guests[-1].sort_index + 1 if listed_guests else 0,
        created_at=scope.get_current_time(),
    )
    apply_guest_fields(scope, guest, request)
    party_size = reservation.adults + reservation.children
    if len(listed_guests) >= party_size:
        raise GuestListFullError(f"All {party_size} guests (adults + children) are listed.")
    scope.session.add(guest)
    await link_listed_guest(scope, reservation, guest)
    await record_guest_change(scope, reservation, guest, HistoryAction.GUEST_ADDED)
    return build_guest_response(scope, guest)


async def update_guest(scope: PropertyScope, guest: Guest, request: GuestFields) -> GuestResponse:
    previous_response = build_guest_response(scope, guest)
    apply_guest_fields(scope, guest, request)
    if build_guest_response(scope, guest) != previous_response:
        reservation = await scope.session.get_one(Reservation, guest.reservation_id)
        keep_charged_category(reservation, guest, previous_response.birth_date)
        await link_listed_guest(scope, reservation, guest)
        await record_guest_change(scope, reservation, guest, HistoryAction.GUEST_EDITED)
    return build_guest_response(scope, guest)


async def remove_guest(scope: PropertyScope, guest: Guest) -> None:
    reservation = await scope.session.get_one(Reservation, guest.reservation_id)
    listed_guests = await list_guests(scope.session, reservation.id)
    if reservation.status is ReservationStatus.CHECKED_IN and len(listed_guests) == 1:
        raise LastGuestRequiredError("A reservation with status checked_in needs at least 1 guest.")
    await scope.session.delete(guest)
    await delete_unused_contact(scope, guest.contact_id)
    await record_guest_change(scope, reservation, guest, HistoryAction.GUEST_REMOVED)


def apply_guest_fields(scope: PropertyScope, guest: Guest, request: GuestFields) -> None:
    if not MIN_BIRTH_DATE <= request.birth_date <= scope.get_today():
        raise InvalidFieldError(
            "birthDate", "invalid_birth_date", f"birthDate must be from {MIN_BIRTH_DATE} to today."
        )
    plain_fields = GuestFields.model_fields.keys() - {"document_number"}
    for name in plain_fields & request.model_fields_set:
        setattr(guest, name, getattr(request, name))
    guest.encrypted_document_number = scope.context.cipher.encrypt_text(request.document_number)
    guest.document_digest = compute_document_digest(
        scope.context.cipher,
        document_number=request.document_number,
        nationality=request.nationality,
        birth_date=request.birth_date,
    )


async def record_guest_change(
    scope: PropertyScope, reservation: Reservation, guest: Guest, action: HistoryAction
) -> None:
    listed_guests = await list_guests(scope.session, reservation.id)
    reservation.guest_names = " ".join(listed.full_name for listed in listed_guests)
    await record_history(scope, reservation, action, details={"guestName": guest.full_name})
    await queue_registration_changes(scope, reservation, action)
