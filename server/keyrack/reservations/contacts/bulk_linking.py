"""Links many new reservations to the guest directory with one query."""

from sqlalchemy import or_, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.models.contacts import Contact
from keyrack.models.reservations import Reservation
from keyrack.reservations.contacts.matching import build_email_key, build_phone_key
from keyrack.reservations.contacts.storage import (
    apply_contact_details,
    build_contact,
    get_main_guest_details,
)


def list_contact_keys(reservation: Reservation) -> list[str]:
    name = reservation.main_guest_name
    keys = (build_email_key(name, reservation.email), build_phone_key(name, reservation.phone))
    return [key for key in keys if key]


async def load_matching_contacts(
    scope: PropertyScope, reservations: list[Reservation]
) -> list[Contact]:
    keys = [key for reservation in reservations for key in list_contact_keys(reservation)]
    query = select(Contact).where(
        Contact.property_id == scope.property.id,
        or_(match_any(Contact.email_key, keys), match_any(Contact.phone_key, keys)),
    )
    return list(await scope.session.scalars(query.order_by(Contact.last_booked_at)))


def link_main_guests(
    reservations: list[Reservation], stored_contacts: list[Contact]
) -> list[Contact]:
    """Set each `contact_id`, update `stored_contacts`, and return the contacts to insert."""
    contacts_by_key = {
        key: contact
        for contact in stored_contacts
        for key in (contact.email_key, contact.phone_key)
    }
    new_contacts = []
    for reservation in reservations:
        details = get_main_guest_details(reservation)
        matches = [
            contacts_by_key[key] for key in list_contact_keys(reservation) if key in contacts_by_key
        ]
        if matches:
            contact = max(matches, key=lambda match: match.last_booked_at)
            apply_contact_details(contact, details)
        else:
            contact = build_contact(reservation.property_id, details)
            new_contacts.append(contact)
        contacts_by_key |= dict.fromkeys((contact.email_key, contact.phone_key), contact)
        reservation.contact_id = contact.id
    return new_contacts
