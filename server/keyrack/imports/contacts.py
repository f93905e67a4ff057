"""Links many new reservations to the guest directory with one query."""

from sqlalchemy import ARRAY, Text, any_, literal, or_, select

from keyrack.access.scope import PropertyScope
from keyrack.contacts.matching import build_email_key, build_phone_key
from keyrack.contacts.models import Contact
from keyrack.contacts.storage import apply_contact_details, build_contact, get_main_guest_details
from keyrack.reservations.models import Reservation


def list_contact_keys(reservation: Reservation) -> list[str]:
    name = reservation.main_guest_name
    keys = (build_email_key(name, reservation.email), build_phone_key(name, reservation.phone))
    return [key for key in keys if key]


async def load_matching_contacts(
    scope: PropertyScope, reservations: list[Reservation]
) -> list[Contact]:
    keys = [key for reservation in reservations for key in list_contact_keys(reservation)]
    any_key = any_(literal(keys, ARRAY(Text)))
    query = select(Contact).where(
        Contact.property_id == scope.property.id,
        or_(Contact.email_key == any_key, Contact.phone_key == any_key),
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
