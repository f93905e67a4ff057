"""Editing a person of the guest directory."""

from dataclasses import asdict, dataclass

from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.errors import VersionConflictError
from keyrack.core.fields import GuestLanguage
from keyrack.models.contacts import Contact
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Reservation
from keyrack.reservations.commands.revisions import revise_reservation
from keyrack.reservations.contacts.matching import list_match_keys
from keyrack.reservations.contacts.stay_columns import match_active_stay
from keyrack.reservations.contacts.storage import add_alias_keys, refresh_keys

# The attribute of Reservation that holds a copy of each attribute of Contact.
STAY_FIELDS = {
    "name": "main_guest_name",
    "country": "guest_country",
    "phone": "phone",
    "email": "email",
}


@dataclass(frozen=True, kw_only=True)
class ContactInput:
    name: str
    country: str | None
    phone: str | None
    email: str | None
    language: GuestLanguage | None
    note: str


async def update_contact(
    scope: LockedScope, contact: Contact, values: ContactInput, version: int | None = None
) -> None:
    """A `version` of None checks nothing."""
    if version not in (None, contact.version):
        raise VersionConflictError(
            f"version is {version}, but the stored version is {contact.version}."
        )
    changes = {
        name: value for name, value in asdict(values).items() if value != getattr(contact, name)
    }
    if not changes:
        return
    await update_active_stays(scope, contact, changes)
    previous_name = contact.name
    for name, value in changes.items():
        setattr(contact, name, value)
    refresh_keys(contact)
    if "name" in changes:
        add_alias_keys(contact, list_match_keys(previous_name, contact.email, contact.phone))
    contact.version += 1


async def update_active_stays(
    scope: LockedScope, contact: Contact, changes: dict[str, object]
) -> None:
    """Apply `changes` to the stays that have the previous value of `contact`, or no value."""
    reservations = await scope.session.scalars(
        select(Reservation).where(
            Reservation.contact_id == contact.id, match_active_stay(scope.get_today())
        )
    )
    silent_scope = scope.suppress_notifications()
    for reservation in reservations.all():
        if "language" in changes:
            reservation.guest_language = None
        stay_changes = {
            stay_field: changes[name]
            for name, stay_field in STAY_FIELDS.items()
            if name in changes
            and getattr(reservation, stay_field) in (None, getattr(contact, name))
        }
        if stay_changes:
            async with revise_reservation(silent_scope, reservation, HistoryAction.EDITED):
                for stay_field, value in stay_changes.items():
                    setattr(reservation, stay_field, value)
