"""Creating, updating and deleting contacts."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    CompoundSelect,
    SQLColumnExpression,
    and_,
    delete,
    exists,
    select,
    union_all,
)

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.models.contacts import Contact
from keyrack.models.guests import Guest
from keyrack.models.reservations import Reservation
from keyrack.reservations.contacts.matching import build_email_key, build_phone_key, is_same_name

IS_UNUSED_CONTACT = and_(
    ~exists().where(Reservation.contact_id == Contact.id),
    ~exists().where(Guest.contact_id == Contact.id),
)


@dataclass(frozen=True)
class ContactDetails:
    """What one reservation says about a person."""

    name: str
    booked_at: datetime
    country: str | None = None
    phone: str | None = None
    email: str | None = None


def get_main_guest_details(reservation: Reservation) -> ContactDetails:
    return ContactDetails(
        name=reservation.main_guest_name,
        booked_at=reservation.created_at,
        country=reservation.guest_country,
        phone=reservation.phone,
        email=reservation.email,
    )


def build_contact(property_id: UUID, details: ContactDetails) -> Contact:
    contact = Contact(id=uuid4(), property_id=property_id, last_booked_at=details.booked_at)
    apply_contact_details(contact, details)
    return contact


def apply_contact_details(contact: Contact, details: ContactDetails) -> None:
    """Copy `details` to `contact`. If `booked_at` is not the latest, fill only null fields."""
    is_newest = details.booked_at >= contact.last_booked_at
    for field in ("name", "country", "phone", "email"):
        value = getattr(details, field)
        if value is not None and (is_newest or getattr(contact, field) is None):
            setattr(contact, field, value)
    contact.last_booked_at = max(contact.last_booked_at, details.booked_at)
    contact.email_key = build_email_key(contact.name, contact.email)
    contact.phone_key = build_phone_key(contact.name, contact.phone)


async def save_contact(
    scope: LockedScope, contact: Contact | None, details: ContactDetails
) -> UUID:
    """Update `contact`, or create one if it is None. Return its id."""
    if contact is None:
        contact = build_contact(scope.property.id, details)
        scope.session.add(contact)
    else:
        apply_contact_details(contact, details)
    await scope.session.flush()
    return contact.id


async def find_contact_with_name(
    scope: PropertyScope, contact_id: UUID | None, name: str
) -> Contact | None:
    """Return the contact `contact_id`, provided that it is named `name`."""
    contact = await scope.session.get(Contact, contact_id) if contact_id else None
    return contact if contact and is_same_name(contact.name, name) else None


async def delete_unused_contact(scope: LockedScope, contact_id: UUID | None) -> None:
    """Delete the contact `contact_id` if no reservation or guest refers to it."""
    await scope.session.execute(delete(Contact).where(Contact.id == contact_id, IS_UNUSED_CONTACT))


def select_reservation_ids(contact_id: UUID | SQLColumnExpression[UUID]) -> CompoundSelect[UUID]:
    """`contact_id` is a value, or the column `Contact.id` of an enclosing query."""
    return union_all(
        select(Guest.reservation_id).where(Guest.contact_id == contact_id).correlate(Contact),
        select(Reservation.id).where(Reservation.contact_id == contact_id).correlate(Contact),
    )
