"""Joining two contacts that are one person, and recording that two are not."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.errors import InvalidFieldError
from keyrack.models.contacts import Contact, DismissedDuplicate
from keyrack.models.guests import Guest
from keyrack.models.reservations import Reservation
from keyrack.reservations.contacts.matching import is_simplified_spelling
from keyrack.reservations.contacts.storage import (
    IS_UNUSED_CONTACT,
    add_alias_keys,
    list_stored_keys,
    refresh_keys,
)


async def merge_contacts(scope: LockedScope, contact: Contact, duplicate_id: UUID) -> None:
    """Move the stays of `duplicate_id` to `contact`, whose details win, and delete the former."""
    duplicate = await load_other_contact(scope, contact, duplicate_id)
    # The new version makes an open reservation form reload before it sends the deleted id.
    await scope.session.execute(
        update(Reservation)
        .filter_by(contact_id=duplicate.id)
        .values(contact_id=contact.id, version=Reservation.version + 1)
    )
    await scope.session.execute(
        update(Guest).filter_by(contact_id=duplicate.id).values(contact_id=contact.id)
    )
    dismissed_ids = await scope.session.scalars(
        select(DismissedDuplicate.other_contact_id).filter_by(contact_id=duplicate.id)
    )
    await store_dismissals(scope, contact.id, set(dismissed_ids) - {contact.id})

    # The keys of `contact` are included, because the duplicate's next booking replaces them.
    add_alias_keys(contact, [*list_stored_keys(contact), *list_stored_keys(duplicate)])
    if is_simplified_spelling(contact.name, duplicate.name):
        contact.name = duplicate.name
    for field in ("country", "phone", "email"):
        setattr(contact, field, getattr(contact, field) or getattr(duplicate, field))
    contact.last_booked_at = max(contact.last_booked_at, duplicate.last_booked_at)
    refresh_keys(contact)
    inherit_preferences(contact, duplicate)
    contact.version += 1
    await scope.session.delete(duplicate)
    await scope.session.flush()


async def replace_unused_contact(scope: LockedScope, contact_id: UUID, successor_id: UUID) -> None:
    """If nothing refers to `contact_id`, delete it and keep its note on the same person's entry."""
    deleted_contacts = await scope.session.scalars(
        delete(Contact).where(Contact.id == contact_id, IS_UNUSED_CONTACT).returning(Contact)
    )
    if deleted_contact := deleted_contacts.one_or_none():
        successor = await scope.session.get_one(Contact, successor_id)
        inherit_preferences(successor, deleted_contact)


def inherit_preferences(contact: Contact, duplicate: Contact) -> None:
    contact.language = contact.language or duplicate.language
    if duplicate.note not in contact.note:
        contact.note = f"{contact.note}\n{duplicate.note}".strip()
        contact.version += 1


async def dismiss_duplicate(scope: LockedScope, contact: Contact, duplicate_id: UUID) -> None:
    """Stop proposing the two contacts as duplicates of each other."""
    duplicate = await load_other_contact(scope, contact, duplicate_id)
    await store_dismissals(scope, contact.id, [duplicate.id])


async def store_dismissals(scope: LockedScope, contact_id: UUID, other_ids: Iterable[UUID]) -> None:
    rows = [
        {"contact_id": first_id, "other_contact_id": second_id}
        for other_id in other_ids
        for first_id, second_id in ((contact_id, other_id), (other_id, contact_id))
    ]
    if rows:
        await scope.session.execute(insert(DismissedDuplicate).on_conflict_do_nothing(), rows)


async def load_other_contact(scope: LockedScope, contact: Contact, duplicate_id: UUID) -> Contact:
    if duplicate_id == contact.id:
        raise InvalidFieldError(
            "duplicateId", "same_contact", f"duplicateId must differ from id ({contact.id})."
        )
    return await scope.load_referenced_record(Contact, duplicate_id, field="duplicateId")
