"""Links many new reservations to the guest directory with one query."""

from keyrack.accounts.access.scope import PropertyScope
from keyrack.models.contacts import Contact
from keyrack.models.reservations import Reservation
from keyrack.reservations.contacts.storage import (
    apply_contact_details,
    build_contact,
    get_main_guest_details,
    list_stored_keys,
    select_matching_contacts,
)


async def load_matching_contacts(
    scope: PropertyScope, reservations: list[Reservation]
) -> list[Contact]:
    keys = [key for item in reservations for key in get_main_guest_details(item).list_keys()]
    query = select_matching_contacts(scope, keys).order_by(Contact.last_booked_at)
    return list(await scope.session.scalars(query))


def link_main_guests(
    reservations: list[Reservation], stored_contacts: list[Contact]
) -> list[Contact]:
    """Set each `contact_id`, update `stored_contacts`, and return the contacts to insert."""
    contacts_by_key = {
        key: contact for contact in stored_contacts for key in list_stored_keys(contact)
    }
    new_contacts = []
    for reservation in reservations:
        details = get_main_guest_details(reservation)
        matches = [contacts_by_key[key] for key in details.list_keys() if key in contacts_by_key]
        if matches:
            contact = max(matches, key=lambda match: match.last_booked_at)
            apply_contact_details(contact, details)
        else:
            contact = build_contact(reservation.property_id, details)
            new_contacts.append(contact)
        contacts_by_key |= dict.fromkeys(list_stored_keys(contact), contact)
        reservation.contact_id = contact.id
    return new_contacts
