"""Linking the guests that are listed on a reservation to contacts."""

from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.models.contacts import Contact
from keyrack.models.guests import Guest
from keyrack.models.reservations import Reservation
from keyrack.reservations.contacts.matching import (
    is_document_name,
    is_same_name,
    omits_middle_names,
)
from keyrack.reservations.contacts.merging import replace_unused_contact
from keyrack.reservations.contacts.storage import (
    ContactDetails,
    delete_unused_contact,
    get_main_guest_details,
    save_contact,
    select_reservation_ids,
)


async def link_listed_guest(
    scope: LockedScope, reservation: Reservation, guest: Guest, previous_name: str | None = None
) -> None:
    """Link `guest` by document, else as the main guest, else as a companion, else as a new person.

    `previous_name` is the name with which the same person was linked. It is None for a new
    `guest`, and for one that an edit has turned into another person.
    """
    previous_id = guest.contact_id
    is_same_person = previous_name is not None
    document_contact = await find_contact_by_document(scope, guest)
    main_contact = await find_main_guest_contact(scope, reservation, guest)
    contact = document_contact or main_contact
    if contact is None and previous_id and is_same_person:
        contact = await scope.session.get_one(Contact, previous_id)
    contact = contact or await find_earlier_companion(scope, reservation, guest)

    name = guest.full_name
    is_unchanged = contact and contact.id == previous_id and previous_name == name
    # Keep `contact.name` without middle names, because `email_key` and `phone_key` include it.
    if contact and (
        is_unchanged or omits_middle_names(contact.name, guest.first_name, guest.last_name)
    ):
        name = contact.name
    details = ContactDetails(name, reservation.created_at, country=guest.nationality)
    guest.contact_id = await save_contact(scope, contact, details)

    if document_contact and main_contact and document_contact is not main_contact:
        await replace_duplicate_contact(scope, reservation, main_contact, document_contact)
    if previous_id is None or previous_id == guest.contact_id:
        return
    if is_same_person:
        await replace_unused_contact(scope, previous_id, guest.contact_id)
    else:
        await delete_unused_contact(scope, previous_id)


async def find_contact_by_document(scope: PropertyScope, guest: Guest) -> Contact | None:
    if guest.document_digest is None:
        return None
    contacts = await scope.session.scalars(
        select(Contact)
        .join(Guest, Guest.contact_id == Contact.id)
        .where(
            Guest.property_id == scope.property.id,
            Guest.document_digest == guest.document_digest,
            Guest.reservation_id != guest.reservation_id,
        )
        .order_by(Guest.created_at)
        .limit(1)
    )
    return contacts.first()


async def find_main_guest_contact(
    scope: PropertyScope, reservation: Reservation, guest: Guest
) -> Contact | None:
    """Return the contact of `reservation` if `guest` is the first listed with its name."""
    if reservation.contact_id is None:
        return None
    contact = await scope.session.get_one(Contact, reservation.contact_id)
    if not any(
        is_document_name(name, guest.first_name, guest.last_name)
        for name in (contact.name, reservation.main_guest_name)
    ):
        return None
    result = await scope.session.execute(
        select(Guest.reservation_id, Guest.birth_date).where(
            Guest.contact_id == contact.id, Guest.id != guest.id
        )
    )
    entries = result.all()
    is_listed = any(entry.reservation_id == reservation.id for entry in entries)
    # Another birth date means another person, such as a child named after a parent.
    is_namesake = entries and all(entry.birth_date != guest.birth_date for entry in entries)
    return None if is_listed or is_namesake else contact


async def find_earlier_companion(
    scope: PropertyScope, reservation: Reservation, guest: Guest
) -> Contact | None:
    """Find `guest` by name and birth date on the main guest's other stays, with any document."""
    if reservation.contact_id is None:
        return None
    rows = await scope.session.execute(
        select(Contact, Guest.first_name, Guest.last_name)
        .join(Guest, Guest.contact_id == Contact.id)
        .where(
            Guest.reservation_id.in_(select_reservation_ids(reservation.contact_id)),
            Guest.reservation_id != reservation.id,
            Guest.birth_date == guest.birth_date,
        )
    )
    for contact, first_name, last_name in rows:
        if is_same_name(f"{first_name} {last_name}", guest.full_name):
            return contact
    return None


async def replace_duplicate_contact(
    scope: LockedScope, reservation: Reservation, duplicate: Contact, original: Contact
) -> None:
    """Move `reservation` to `original`, unless `duplicate` has other stays too."""
    reservation_ids = await scope.session.scalars(select_reservation_ids(duplicate.id))
    if set(reservation_ids) != {reservation.id}:
        return
    details = get_main_guest_details(reservation)
    reservation.contact_id = await save_contact(scope, original, details)
    await replace_unused_contact(scope, duplicate.id, original.id)
