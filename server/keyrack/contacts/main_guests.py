"""Linking a reservation's main guest to a contact."""

from uuid import UUID

from sqlalchemy import exists, or_, select

from keyrack.access.scope import PropertyScope
from keyrack.channels.models import Channel
from keyrack.contacts.listed_guests import link_listed_guest
from keyrack.contacts.matching import build_email_key, build_phone_key
from keyrack.contacts.models import Contact
from keyrack.contacts.storage import (
    ContactDetails,
    delete_unused_contact,
    find_contact_with_name,
    get_main_guest_details,
    save_contact,
)
from keyrack.guests.queries import list_guests
from keyrack.reservations.models import Reservation


async def link_main_guest(
    scope: PropertyScope, reservation: Reservation, chosen_contact_id: UUID | None = None
) -> None:
    """Link to the chosen contact, else to a matching one, else to a new one."""
    if chosen_contact_id is None and await is_named_after_channel(scope, reservation):
        reservation.contact_id = None
        return
    details = get_main_guest_details(reservation)
    contact = (
        await scope.load_referenced_record(Contact, chosen_contact_id, field="contactId")
        if chosen_contact_id
        else await find_matching_contact(scope, details)
    )
    reservation.contact_id = await save_contact(scope, contact, details)


async def is_named_after_channel(scope: PropertyScope, reservation: Reservation) -> bool:
    """The channel's name is the placeholder for a guest whom a calendar feed does not name."""
    channel = await scope.session.get_one(Channel, reservation.channel_id)
    return reservation.main_guest_name == channel.name


async def relink_main_guest(
    scope: PropertyScope,
    reservation: Reservation,
    previous_details: ContactDetails,
    requested_contact_id: UUID | None,
) -> None:
    """Update the directory after an edit. The stored link lasts only while the name does."""
    previous_contact_id = reservation.contact_id
    details = get_main_guest_details(reservation)
    keeps_placeholder = previous_contact_id is None and details.name == previous_details.name
    if requested_contact_id == previous_contact_id and (
        details == previous_details or keeps_placeholder
    ):
        return

    if requested_contact_id != previous_contact_id:
        await link_main_guest(scope, reservation, requested_contact_id)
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


async def clear_removed_details(scope: PropertyScope, contact_id: UUID) -> None:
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
