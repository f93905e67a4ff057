"""Creating, finding, updating and deleting contacts."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    CompoundSelect,
    Select,
    SQLColumnExpression,
    and_,
    delete,
    exists,
    or_,
    select,
    union_all,
)

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.database import match_any
from keyrack.models.contacts import Contact
from keyrack.models.guests import Guest
from keyrack.models.reservations import Reservation
from keyrack.reservations.contacts.matching import (
    build_email_key,
    build_phone_key,
    is_simplified_spelling,
    list_match_keys,
)

DETAIL_FIELDS = ("name", "country", "phone", "email")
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

    def list_keys(self) -> list[str]:
        return list_match_keys(self.name, self.email, self.phone)


def get_main_guest_details(reservation: Reservation) -> ContactDetails:
    return ContactDetails(
        name=reservation.main_guest_name,
        booked_at=reservation.created_at,
        country=reservation.guest_country,
        phone=reservation.phone,
        email=reservation.email,
    )


def list_stored_keys(contact: Contact) -> list[str]:
    keys = (contact.email_key, contact.phone_key, *(contact.alias_keys or ()))
    return [key for key in keys if key]


def select_matching_contacts(scope: PropertyScope, keys: Sequence[str]) -> Select[Contact]:
    return select(Contact).where(
        Contact.property_id == scope.property.id,
        or_(
            match_any(Contact.email_key, keys),
            match_any(Contact.phone_key, keys),
            Contact.alias_keys.overlap(keys),
        ),
    )


def build_contact(property_id: UUID, details: ContactDetails) -> Contact:
    contact = Contact(
        id=uuid4(),
        property_id=property_id,
        last_booked_at=details.booked_at,
        **{field: getattr(details, field) for field in DETAIL_FIELDS},
    )
    refresh_keys(contact)
    return contact


def apply_contact_details(contact: Contact, details: ContactDetails) -> None:
    """Copy `details` to `contact`. If `booked_at` is not the latest, fill only null fields."""
    is_newest = details.booked_at >= contact.last_booked_at
    is_alias = contact.alias_keys and set(contact.alias_keys).intersection(details.list_keys())
    if is_newest and not is_alias and not is_simplified_spelling(details.name, contact.name):
        contact.name = details.name
    for field in ("country", "phone", "email"):
        value = getattr(details, field)
        if value is not None and (is_newest or getattr(contact, field) is None):
            setattr(contact, field, value)
    contact.last_booked_at = max(contact.last_booked_at, details.booked_at)
    refresh_keys(contact)


def refresh_keys(contact: Contact) -> None:
    contact.email_key = build_email_key(contact.name, contact.email)
    contact.phone_key = build_phone_key(contact.name, contact.phone)


def add_alias_keys(contact: Contact, keys: Sequence[str]) -> None:
    """Keep matching `contact` under `keys`, which a channel can go on sending."""
    contact.alias_keys = sorted({*keys, *(contact.alias_keys or ())}) or None


def update_or_build_contact(
    scope: LockedScope, contact: Contact | None, details: ContactDetails
) -> Contact:
    """Update `contact`. If it is None, build one that is not stored yet."""
    if contact is None:
        return build_contact(scope.property.id, details)
    apply_contact_details(contact, details)
    return contact


async def save_contact(
    scope: LockedScope, contact: Contact | None, details: ContactDetails
) -> UUID:
    """Update `contact`, or create one if it is None. Return its id."""
    contact = update_or_build_contact(scope, contact, details)
    scope.session.add(contact)
    await scope.session.flush()
    return contact.id


async def delete_unused_contact(scope: LockedScope, contact_id: UUID | None) -> None:
    """Delete the contact `contact_id` if no reservation or guest refers to it."""
    await scope.session.execute(delete(Contact).where(Contact.id == contact_id, IS_UNUSED_CONTACT))


def select_reservation_ids(contact_id: UUID | SQLColumnExpression[UUID]) -> CompoundSelect[UUID]:
    """`contact_id` is a value, or the column `Contact.id` of an enclosing query."""
    return union_all(
        select(Guest.reservation_id).where(Guest.contact_id == contact_id).correlate(Contact),
        select(Reservation.id).where(Reservation.contact_id == contact_id).correlate(Contact),
    )
