"""Finds the rows that are about one person. The export and the erasure both start from them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import or_, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.core.phones import get_national_digits
from keyrack.integrations.eturizem.guest_rows import decrypt_row, get_row_name
from keyrack.integrations.eturizem.protocol.soap import Row
from keyrack.models.contacts import Contact
from keyrack.models.guest_messages import GuestMessage
from keyrack.models.guest_submissions import GuestSubmission
from keyrack.models.guests import Guest
from keyrack.models.history import HistoryEntry
from keyrack.models.registration import GuestRecord
from keyrack.models.reservations import Reservation
from keyrack.reservations.commands.guests import GuestInput
from keyrack.reservations.contacts.matching import is_document_name, is_same_name, is_similar_name
from keyrack.reservations.contacts.storage import select_reservation_ids
from keyrack.reservations.online_check_in.submissions import decrypt_details


@dataclass(frozen=True)
class PersonRecords:
    contact: Contact
    # As main guest or as listed guest, by arrival.
    stays: Sequence[Reservation]
    guests: Sequence[Guest]
    # The other people who are listed on `stays`.
    companions: Sequence[Guest]

    @property
    def booked_stays(self) -> list[Reservation]:
        return [stay for stay in self.stays if stay.contact_id == self.contact.id]

    @property
    def names(self) -> set[str]:
        return {
            self.contact.name,
            *(stay.main_guest_name for stay in self.booked_stays),
            *(guest.full_name for guest in self.guests),
        }

    def has_name(self, name: str) -> bool:
        """A similar name is the person's before a correction, unless a companion has it."""
        is_companions = any(is_same_name(name, guest.full_name) for guest in self.companions)
        is_match = is_same_name if is_companions else is_similar_name
        return any(is_match(name, own_name) for own_name in self.names)

    def is_document_holder(self, first_name: str, last_name: str, birth_date: date) -> bool:
        """A document's number is disclosed to its holder, so a similar name is not enough."""
        if self.guests and all(guest.birth_date != birth_date for guest in self.guests):
            return False
        return any(is_document_name(name, first_name, last_name) for name in self.names)

    def is_described_by(self, details: GuestInput) -> bool:
        return self.is_document_holder(details.first_name, details.last_name, details.birth_date)

    def is_takeover(self, entry: HistoryEntry) -> bool:
        """True if `entry` records that the person replaced another main guest."""
        return any(
            change["field"] == "mainGuestName" and not self.has_name(change["before"])
            for change in entry.changes
        )


async def load_person_records(scope: PropertyScope, contact: Contact) -> PersonRecords:
    stays = await scope.session.scalars(
        select(Reservation)
        .where(Reservation.id.in_(select_reservation_ids(contact.id)))
        .order_by(Reservation.arrival, Reservation.id)
    )
    result = await scope.session.scalars(
        select(Guest)
        .where(Guest.reservation_id.in_(select_reservation_ids(contact.id)))
        .order_by(Guest.created_at)
    )
    listed_guests = result.all()
    return PersonRecords(
        contact,
        stays.all(),
        guests=[guest for guest in listed_guests if guest.contact_id == contact.id],
        companions=[guest for guest in listed_guests if guest.contact_id != contact.id],
    )


async def list_reservation_ids(scope: PropertyScope, person: PersonRecords) -> list[UUID]:
    """Include the rebooked originals, which keep their history and their cancelled records."""
    stay_ids = [stay.id for stay in person.stays]
    original_ids = await scope.session.scalars(
        select(Reservation.id).where(match_any(Reservation.rebooked_as_id, stay_ids))
    )
    return [*stay_ids, *original_ids]


async def load_cancelled_rows(
    scope: PropertyScope, person: PersonRecords
) -> dict[GuestRecord, Row]:
    """A cancelled record has no `guest_id`, so the name in its row decides.

    The row is empty after an erasure.
    """
    reservation_ids = await list_reservation_ids(scope, person)
    records = await scope.session.scalars(
        select(GuestRecord)
        .where(match_any(GuestRecord.reservation_id, reservation_ids), GuestRecord.is_cancelled)
        .order_by(GuestRecord.year, GuestRecord.serial_number)
    )
    rows = {record: decrypt_row(scope.context.cipher, record) for record in records}
    return {
        record: row for record, row in rows.items() if row and person.has_name(get_row_name(row))
    }


async def find_unshared_stay_ids(scope: PropertyScope, person: PersonRecords) -> set[UUID]:
    """Return the booked stays that are in no group and never had another main guest."""
    stay_ids = {stay.id for stay in person.booked_stays if stay.group_id is None}
    entries = await scope.session.scalars(
        select(HistoryEntry).where(match_any(HistoryEntry.reservation_id, stay_ids))
    )
    return stay_ids - {entry.reservation_id for entry in entries if person.is_takeover(entry)}


def collect_addresses(person: PersonRecords) -> set[str]:
    records: list[Contact | Reservation] = [person.contact, *person.booked_stays]
    return {
        normalize_address(address)
        for record in records
        for address in (record.email, record.phone)
        if address
    }


async def list_received_messages(scope: PropertyScope, person: PersonRecords) -> list[GuestMessage]:
    """The recipient decides on a stay that can also hold messages to somebody else."""
    group_ids = {stay.group_id for stay in person.booked_stays if stay.group_id}
    messages = await scope.session.scalars(
        select(GuestMessage)
        .join(Reservation)
        .where(
            or_(
                match_any(Reservation.id, [stay.id for stay in person.stays]),
                match_any(Reservation.group_id, group_ids),
            )
        )
        .order_by(GuestMessage.sequence_number)
    )
    unshared_stay_ids = await find_unshared_stay_ids(scope, person)
    addresses = collect_addresses(person)
    decrypt_text = scope.context.cipher.decrypt_text
    return [
        message
        for message in messages
        if message.reservation_id in unshared_stay_ids
        or normalize_address(decrypt_text(message.encrypted_recipient)) in addresses
    ]


async def list_own_submissions(
    scope: PropertyScope, person: PersonRecords
) -> list[GuestSubmission]:
    """An online check-in has no contact until it is accepted, so its details decide."""
    submissions = await scope.session.scalars(
        select(GuestSubmission)
        .where(match_any(GuestSubmission.reservation_id, [stay.id for stay in person.stays]))
        .order_by(GuestSubmission.sequence_number)
    )
    return [item for item in submissions if person.is_described_by(decrypt_details(scope, item))]


def normalize_address(email_or_phone: str) -> str:
    return email_or_phone.lower() if "@" in email_or_phone else get_national_digits(email_or_phone)
