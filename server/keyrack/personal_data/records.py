"""Finds the rows that are about one person. The export and the erasure both start from them."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import or_, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.core.phones import get_national_digits
from keyrack.models.contacts import Contact
from keyrack.models.guest_messages import GuestMessage
from keyrack.models.guest_submissions import GuestSubmission
from keyrack.models.guests import Guest
from keyrack.models.reservations import Reservation
from keyrack.reservations.contacts.matching import is_similar_name
from keyrack.reservations.contacts.storage import select_reservation_ids
from keyrack.reservations.online_check_in.submissions import decrypt_details


@dataclass(frozen=True)
class PersonRecords:
    contact: Contact
    # As main guest or as listed guest, by arrival.
    stays: Sequence[Reservation]
    guests: Sequence[Guest]

    @property
    def booked_stays(self) -> list[Reservation]:
        return [stay for stay in self.stays if stay.contact_id == self.contact.id]

    def has_name(self, name: str) -> bool:
        names = {self.contact.name, *(guest.full_name for guest in self.guests)}
        return any(is_similar_name(name, own_name) for own_name in names)


async def load_person_records(scope: PropertyScope, contact: Contact) -> PersonRecords:
    stays = await scope.session.scalars(
        select(Reservation)
        .where(Reservation.id.in_(select_reservation_ids(contact.id)))
        .order_by(Reservation.arrival, Reservation.id)
    )
    guests = await scope.session.scalars(
        select(Guest).filter_by(contact_id=contact.id).order_by(Guest.created_at)
    )
    return PersonRecords(contact, stays.all(), guests.all())


async def list_received_messages(scope: PropertyScope, person: PersonRecords) -> list[GuestMessage]:
    """A message to a group's payer is stored on each member, so its recipient decides."""
    booked_stays = person.booked_stays
    group_ids = {stay.group_id for stay in booked_stays if stay.group_id}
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
    single_stay_ids = {stay.id for stay in booked_stays if stay.group_id is None}
    records: list[Contact | Reservation] = [person.contact, *booked_stays]
    addresses = {
        normalize_address(address)
        for record in records
        for address in (record.email, record.phone)
        if address
    }
    decrypt_text = scope.context.cipher.decrypt_text
    return [
        message
        for message in messages
        if message.reservation_id in single_stay_ids
        or normalize_address(decrypt_text(message.encrypted_recipient)) in addresses
    ]


async def list_own_submissions(
    scope: PropertyScope, person: PersonRecords
) -> list[GuestSubmission]:
    """An online check-in has no contact until it is accepted, so its name decides."""
    submissions = await scope.session.scalars(
        select(GuestSubmission)
        .where(match_any(GuestSubmission.reservation_id, [stay.id for stay in person.stays]))
        .order_by(GuestSubmission.sequence_number)
    )
    return [item for item in submissions if person.has_name(decrypt_details(scope, item).full_name)]


def normalize_address(email_or_phone: str) -> str:
    return email_or_phone.lower() if "@" in email_or_phone else get_national_digits(email_or_phone)
