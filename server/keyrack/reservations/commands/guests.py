"""Changes to a reservation's guest list."""

from dataclasses import dataclass, field, fields
from datetime import date

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.billing.tourist_tax.categories import resolve_category
from keyrack.billing.tourist_tax.storage import recalculate_taxes
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.models.guests import DocumentKind, DocumentType, Guest, Sex
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import (
    ACTIVE_STATUSES,
    CANCELLED_STATUSES,
    Reservation,
    ReservationStatus,
)
from keyrack.reservations.contacts.listed_guests import link_listed_guest
from keyrack.reservations.contacts.matching import compute_document_digest, is_similar_name
from keyrack.reservations.contacts.storage import delete_unused_contact
from keyrack.reservations.events import ReservationChanged
from keyrack.reservations.guest_list import list_guests
from keyrack.reservations.status import InvalidTransitionError

MIN_BIRTH_DATE = date(1900, 1, 1)


class GuestListFullError(ApiError):
    code = "guest_list_full"


class LastGuestRequiredError(ApiError):
    code = "last_guest_required"


@dataclass(frozen=True, kw_only=True)
class GuestInput:
    first_name: str
    last_name: str
    birth_date: date = field(repr=False)
    sex: Sex
    nationality: str
    address_country: str | None = None
    document_type: DocumentType
    document_kind: DocumentKind | None = None
    document_number: str | None = field(repr=False)

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}"

    @property
    def has_document(self) -> bool:
        return not (
            self.document_type is DocumentType.OTHER
            and self.document_kind is DocumentKind.CHILD_WITHOUT_DOCUMENT
        )


UNENCRYPTED_FIELDS = [item.name for item in fields(GuestInput) if item.name != "document_number"]


async def add_guest(scope: LockedScope, reservation: Reservation, values: GuestInput) -> Guest:
    if reservation.status in CANCELLED_STATUSES:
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
    apply_guest_input(scope, guest, values)
    if len(listed_guests) >= reservation.party_size:
        raise GuestListFullError(
            f"All {reservation.party_size} guests (adults + children) are listed."
        )
    scope.session.add(guest)
    await link_listed_guest(scope, reservation, guest)
    await complete_guest_change(scope, reservation, guest, HistoryAction.GUEST_ADDED)
    return guest


async def update_guest(scope: LockedScope, guest: Guest, values: GuestInput) -> None:
    previous_values = read_guest_input(scope, guest)
    apply_guest_input(scope, guest, values)
    if values != previous_values:
        guest.version += 1
        reservation = await scope.session.get_one(Reservation, guest.reservation_id)
        preserve_charged_category(reservation, guest, previous_values.birth_date)
        if not is_correction(previous_values, values):
            await link_listed_guest(scope, reservation, guest)
        elif not guest.is_erased:
            await link_listed_guest(scope, reservation, guest, previous_values.full_name)
        await complete_guest_change(scope, reservation, guest, HistoryAction.GUEST_EDITED)


def is_correction(previous_values: GuestInput, values: GuestInput) -> bool:
    """A similar name with another birth date and another document is a relative's."""
    has_unchanged_detail = (
        previous_values.full_name == values.full_name
        or previous_values.birth_date == values.birth_date
        or (values.has_document and previous_values.document_number == values.document_number)
    )
    return has_unchanged_detail and is_similar_name(previous_values.full_name, values.full_name)


def preserve_charged_category(
    reservation: Reservation, guest: Guest, previous_birth_date: date
) -> None:
    """After check-out, keep the category that the stored tax is for, whatever `birth_date` is."""
    if reservation.status is not ReservationStatus.CHECKED_OUT:
        return
    arrival = reservation.arrival
    charged_category = resolve_category(guest.tax_category, previous_birth_date, arrival)
    if charged_category != resolve_category(guest.tax_category, guest.birth_date, arrival):
        guest.tax_category = charged_category


async def set_tax_category(scope: LockedScope, guest: Guest, tax_category: int | None) -> None:
    if tax_category != guest.tax_category:
        guest.tax_category = tax_category
        reservation = await scope.session.get_one(Reservation, guest.reservation_id)
        await complete_guest_change(scope, reservation, guest, HistoryAction.GUEST_EDITED)


async def remove_guest(scope: LockedScope, guest: Guest) -> None:
    reservation = await scope.session.get_one(Reservation, guest.reservation_id)
    if reservation.status is ReservationStatus.CHECKED_IN and reservation.listed_guest_count == 1:
        raise LastGuestRequiredError("A reservation with status checked_in needs at least 1 guest.")
    await scope.session.delete(guest)
    await delete_unused_contact(scope, guest.contact_id)
    await complete_guest_change(scope, reservation, guest, HistoryAction.GUEST_REMOVED)


def read_guest_input(scope: PropertyScope, guest: Guest) -> GuestInput:
    return GuestInput(
        **{name: getattr(guest, name) for name in UNENCRYPTED_FIELDS},
        document_number=scope.context.cipher.decrypt_text(guest.encrypted_document_number) or None,
    )


def is_valid_birth_date(birth_date: date, today: date) -> bool:
    return MIN_BIRTH_DATE <= birth_date <= today


def validate_guest_input(scope: PropertyScope, values: GuestInput) -> None:
    if not is_valid_birth_date(values.birth_date, scope.get_today()):
        raise InvalidFieldError(
            "birthDate", "invalid_birth_date", f"birthDate must be from {MIN_BIRTH_DATE} to today."
        )
    if values.has_document and not values.document_number:
        raise InvalidFieldError("documentNumber", "required", "documentNumber is required.")


def apply_guest_input(scope: PropertyScope, guest: Guest, values: GuestInput) -> None:
    validate_guest_input(scope, values)
    document_number = values.document_number or ""
    for name in UNENCRYPTED_FIELDS:
        setattr(guest, name, getattr(values, name))
    guest.encrypted_document_number = scope.context.cipher.encrypt_text(document_number)
    guest.document_digest = compute_document_digest(
        scope.context.cipher,
        document_number=document_number,
        nationality=values.nationality,
        birth_date=values.birth_date,
    )


async def complete_guest_change(
    scope: LockedScope, reservation: Reservation, guest: Guest, action: HistoryAction
) -> None:
    """Update the guest count, names and tax of `reservation`, and publish ReservationChanged."""
    listed_guests = await list_guests(scope.session, reservation.id)
    reservation.listed_guest_count = len(listed_guests)
    reservation.guest_names = " ".join(
        listed.full_name for listed in listed_guests if not listed.is_erased
    )
    if reservation.status in ACTIVE_STATUSES:
        await recalculate_taxes(scope, [reservation])
    await scope.publish_event(
        ReservationChanged(reservation, action, details={"guestName": guest.full_name})
    )
