"""Linking a reservation's main guest to a contact."""

from uuid import UUID

from sqlalchemy import exists, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.models.contacts import Contact
from keyrack.models.reservations import Reservation
from keyrack.reservations.contacts.listed_guests import link_listed_guest
from keyrack.reservations.contacts.matching import is_similar_name
from keyrack.reservations.contacts.merging import replace_unused_contact
from keyrack.reservations.contacts.storage import (
    DETAIL_FIELDS,
    ContactDetails,
    delete_unused_contact,
    get_main_guest_details,
    refresh_keys,
    save_contact,
    select_matching_contacts,
    update_or_build_contact,
)
from keyrack.reservations.guest_list import list_guests


async def choose_main_contact(
    scope: LockedScope, reservation: Reservation, chosen_contact_id: UUID | None
) -> Contact | None:
    """Return `chosen_contact_id`, else a matching Contact, else a new one that is not stored yet.

    It has the details of `reservation`. An unnamed guest has no contact.
    """
    if chosen_contact_id is None and reservation.is_unnamed:
        return None
    reservation.is_unnamed = False
    details = get_main_guest_details(reservation)
    contact = (
        await scope.load_referenced_record(Contact, chosen_contact_id, field="contactId")
        if chosen_contact_id
        else await find_matching_contact(scope, details)
    )
    return update_or_build_contact(scope, contact, details)


async def link_main_guest(
    scope: LockedScope, reservation: Reservation, chosen_contact_id: UUID | None = None
) -> None:
    if contact := await choose_main_contact(scope, reservation, chosen_contact_id):
        scope.session.add(contact)
        await scope.session.flush()
    reservation.contact_id = contact.id if contact else None


async def relink_main_guest(
    scope: LockedScope,
    reservation: Reservation,
    previous_details: ContactDetails,
    requested_contact_id: UUID | None,
) -> None:
    """Update `reservation.contact_id` and its Contact after a change from `previous_details`."""
    previous_id = reservation.contact_id
    details = get_main_guest_details(reservation)
    if requested_contact_id == previous_id and details == previous_details:
        return

    is_renamed = details.name != previous_details.name
    is_similar = not reservation.is_unnamed and is_similar_name(previous_details.name, details.name)
    # A form drops its chosen contact whenever the name is typed, even for a correction.
    keeps_choice = requested_contact_id == previous_id or (is_renamed and not requested_contact_id)
    if previous_id and is_similar and keeps_choice:
        await update_linked_contact(scope, reservation, previous_details)
    else:
        await link_main_guest(scope, reservation, None if keeps_choice else requested_contact_id)

    if previous_id:
        await clear_removed_details(scope, previous_id, previous_details)
    if is_renamed or reservation.contact_id != previous_id:
        await relink_listed_guests(scope, reservation)
    if previous_id in (None, reservation.contact_id):
        return
    if previous_id and is_similar and reservation.contact_id:
        await replace_unused_contact(scope, previous_id, reservation.contact_id)
    else:
        await delete_unused_contact(scope, previous_id)


async def update_linked_contact(
    scope: LockedScope, reservation: Reservation, previous_details: ContactDetails
) -> None:
    """Copy only the changed details, so that an edit of the profile or a merge is not undone."""
    contact = await scope.session.get_one(Contact, reservation.contact_id)
    details = get_main_guest_details(reservation)
    if details.list_keys() != previous_details.list_keys():
        other_contact = await find_matching_contact(scope, details)
        if other_contact not in (None, contact):
            reservation.contact_id = await save_contact(scope, other_contact, details)
            return
    is_newest = details.booked_at >= contact.last_booked_at
    for field in DETAIL_FIELDS:
        value, previous_value = getattr(details, field), getattr(previous_details, field)
        is_replaceable = is_newest or getattr(contact, field) in (None, previous_value)
        if value not in (None, previous_value) and is_replaceable:
            setattr(contact, field, value)
    refresh_keys(contact)


async def relink_listed_guests(scope: LockedScope, reservation: Reservation) -> None:
    for guest in await list_guests(scope.session, reservation.id):
        if not guest.is_erased:
            await link_listed_guest(scope, reservation, guest, guest.full_name)


async def find_matching_contact(scope: PropertyScope, details: ContactDetails) -> Contact | None:
    """Find the contact that has the same name together with the same e-mail address or phone."""
    if not (keys := details.list_keys()):
        return None
    contacts = await scope.session.scalars(select_matching_contacts(scope, keys))
    return max(contacts, key=lambda contact: contact.last_booked_at, default=None)


async def clear_removed_details(
    scope: LockedScope, contact_id: UUID, previous_details: ContactDetails
) -> None:
    """Clear a phone or e-mail address of `previous_details` that no reservation still has."""
    contact = await scope.session.get_one(Contact, contact_id)
    has_reservation = exists().where(Reservation.contact_id == contact_id)
    result = await scope.session.execute(
        select(
            has_reservation.where(Reservation.phone == contact.phone),
            has_reservation.where(Reservation.email == contact.email),
        )
    )
    has_phone, has_email = result.one()
    if not has_phone and contact.phone == previous_details.phone:
        contact.phone = None
    if not has_email and contact.email == previous_details.email:
        contact.email = None
    refresh_keys(contact)
