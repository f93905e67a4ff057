"""Linking a reservation's main guest to a contact."""

from uuid import UUID

from sqlalchemy import exists, or_, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.models.contacts import Contact
from keyrack.models.reservations import Reservation
from keyrack.reservations.contacts.listed_guests import link_listed_guest
from keyrack.reservations.contacts.matching import build_email_key, build_phone_key
from keyrack.reservations.contacts.storage import (
    ContactDetails,
    delete_unused_contact,
    find_contact_with_name,
    get_main_guest_details,
    save_contact,
)
from keyrack.reservations.guest_list import list_guests


async def link_main_guest(
    scope: LockedScope, reservation: Reservation, chosen_contact_id: UUID | None = None
) -> None:
    """Set `contact_id` to `chosen_contact_id`, else to a matching Contact, else to a new one."""
    if chosen_contact_id is None and reservation.is_unnamed:
        reservation.contact_id = None
        return
    reservation.is_unnamed = False
    details = get_main_guest_details(reservation)
    contact = (
        await scope.load_referenced_record(Contact, chosen_contact_id, field="contactId")
        if chosen_contact_id
        else await find_matching_contact(scope, details)
    )
    reservation.contact_id = await save_contact(scope, contact, details)


async def relink_main_guest(
    scope: LockedScope,
    reservation: Reservation,
    previous_details: ContactDetails,
    requested_contact_id: UUID | None,
) -> None:
    """Update `reservation.contact_id` and its Contact after a change from `previous_details`."""
    previous_contact_id = reservation.contact_id
    details = get_main_guest_details(reservation)
    if requested_contact_id == previous_contact_id and details == previous_details:
        return

    if requested_contact_id != previous_contact_id:
        await link_main_guest(scope, reservation, requested_contact_id)
    elif reservation.is_unnamed:
        reservation.contact_id = None
    else:
        contact = await find_matching_contact(scope, details) or await find_contact_with_name(
            scope, previous_contact_id, details.name
        )
        reservation.contact_id = await save_contact(scope, contact, details)

    if previous_contact_id is not None:
        await clear_removed_details(scope, previous_contact_id)
    if reservation.contact_id != previous_contact_id:
        for guest in await list_guests(scope.session, reservation.id):
            await link_listed_guest(scope, reservation, guest)
        await delete_unused_contact(scope, previous_contact_id)


async def find_matching_contact(scope: PropertyScope, details: ContactDetails) -> Contact | None:
    """Find the contact that has the same name together with the same e-mail address or phone."""
    conditions = []
    if email_key := build_email_key(details.name, details.email):
        conditions.append(Contact.email_key == email_key)
    if phone_key := build_phone_key(details.name, details.phone):
        conditions.append(Contact.phone_key == phone_key)
    if not conditions:
        return None
    contacts = await scope.session.scalars(
        select(Contact).where(Contact.property_id == scope.property.id, or_(*conditions))
    )
    return max(contacts, key=lambda contact: contact.last_booked_at, default=None)


async def clear_removed_details(scope: LockedScope, contact_id: UUID) -> None:
    """Clear a phone or an e-mail address that none of the contact's reservations still has."""
    contact = await scope.session.get_one(Contact, contact_id)
    has_reservation = exists().where(Reservation.contact_id == contact_id)
    result = await scope.session.execute(
        select(
            has_reservation.where(Reservation.phone == contact.phone),
            has_reservation.where(Reservation.email == contact.email),
        )
    )
    has_phone, has_email = result.one()
    if not has_phone:
        contact.phone = contact.phone_key = None
    if not has_email:
        contact.email = contact.email_key = None
