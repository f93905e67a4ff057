"""Links many new reservations to the guest directory with one query."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from keyrack.accounts.access.scope import PropertyScope
from keyrack.models.contacts import Contact
from keyrack.models.reservations import Reservation
from keyrack.reservations.contacts.storage import (
    ContactDetails,
    apply_contact_details,
    build_contact,
    get_main_guest_details,
    list_stored_keys,
    select_matching_contacts,
)


class MainGuest(NamedTuple):
    reservation: Reservation
    details: ContactDetails
    match_keys: list[str]


def list_main_guests(reservations: Iterable[Reservation]) -> list[MainGuest]:
    guests = []
    for reservation in reservations:
        if not reservation.is_unnamed:
            details = get_main_guest_details(reservation)
            guests.append(MainGuest(reservation, details, details.list_keys()))
    return guests


async def load_matching_contacts(
    scope: PropertyScope, guests: Sequence[MainGuest]
) -> list[Contact]:
    keys = [key for guest in guests for key in guest.match_keys]
    query = select_matching_contacts(scope, keys).order_by(Contact.last_booked_at)
    return list(await scope.session.scalars(query))


def link_main_guests(guests: Sequence[MainGuest], stored_contacts: list[Contact]) -> list[Contact]:
    """Set each `contact_id`, update `stored_contacts`, and return the contacts to insert."""
    contacts_by_key = {
        key: contact for contact in stored_contacts for key in list_stored_keys(contact)
    }
    new_contacts = []
    for reservation, details, match_keys in guests:
        matches = [contacts_by_key[key] for key in match_keys if key in contacts_by_key]
        if matches:
            contact = max(matches, key=lambda match: match.last_booked_at)
            apply_contact_details(contact, details)
        else:
            contact = build_contact(reservation.property_id, details)
            new_contacts.append(contact)
        contacts_by_key |= dict.fromkeys(list_stored_keys(contact), contact)
        reservation.contact_id = contact.id
    return new_contacts
