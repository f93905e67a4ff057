"""Erases one person, except for the guest book entries that the law requires."""

import re
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from pydantic import Field
from sqlalchemy import delete, exists, func, select, update

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.accounts.properties.registration import is_in_slovenia
from keyrack.billing.balance import IS_REFUND_DUE, IS_UNPAID, sum_balances
from keyrack.core.database import match_any
from keyrack.core.errors import ApiError
from keyrack.core.idempotency import IdempotencyKey
from keyrack.core.mail.outbox import QueuedMail
from keyrack.core.schemas import Schema
from keyrack.guest_site.booking.drafts import decrypt_booker
from keyrack.integrations.eturizem.booker_erasure import anonymize_bookers, delete_booker_copies
from keyrack.integrations.eturizem.erasure import GUEST_ACTIONS
from keyrack.integrations.eturizem.guest_rows import encrypt_row
from keyrack.integrations.eturizem.retention import get_retention_end
from keyrack.models.booking_page import BookingOrder, OrderStatus
from keyrack.models.charges import Charge
from keyrack.models.contacts import Contact
from keyrack.models.feeds import FeedEvent
from keyrack.models.guest_messages import GuestMessage
from keyrack.models.guests import DocumentCopy, Guest
from keyrack.models.history import HistoryEntry
from keyrack.models.payments import Payment
from keyrack.models.registration import GuestRecord
from keyrack.models.reservation_groups import ReservationGroup
from keyrack.models.reservations import ARRIVED_STATUSES, Reservation
from keyrack.personal_data.records import (
    PersonRecords,
    collect_addresses,
    list_own_submissions,
    list_received_messages,
    list_reservation_ids,
    load_cancelled_rows,
    load_person_records,
    normalize_address,
)
from keyrack.reservations.contacts.matching import split_name
from keyrack.reservations.contacts.stay_columns import match_active_stay
from keyrack.reservations.online_check_in.submissions import delete_submission

# The items of `HistoryEntry.changes` that hold free text.
NOTE_FIELD_NAMES = ("note", "cleaningNote")


class GuestHasActiveStayError(ApiError):
    code = "guest_has_active_stay"


class ErasurePreview(Schema):
    has_active_stay: bool = Field(description="The erasure is refused until that stay has ended.")
    reservation_count: int = Field(description="The stays that lose their main guest's name.")
    amount_due: Decimal
    refund_amount: Decimal = Field(description="What the person has paid beyond their bills.")
    retained_entry_count: int = Field(description="The guest book entries that must be kept.")
    retained_until: date | None
    deleted_entry_count: int
    is_retention_known: bool = Field(description="False outside Slovenia, where nothing is kept.")


async def preview_erasure(scope: PropertyScope, contact: Contact) -> ErasurePreview:
    person = await load_person_records(scope, contact)
    end_dates = find_retained_guests(scope, person)
    is_booked_stay = Reservation.contact_id == contact.id
    _, amount_due = await sum_balances(scope, is_booked_stay, IS_UNPAID)
    _, negative_balance = await sum_balances(scope, is_booked_stay, IS_REFUND_DUE)
    return ErasurePreview(
        has_active_stay=await has_active_stay(scope, person),
        reservation_count=len(person.booked_stays),
        amount_due=amount_due,
        refund_amount=abs(negative_balance),
        retained_entry_count=len(end_dates),
        retained_until=max(end_dates.values(), default=None),
        deleted_entry_count=len(person.guests) - len(end_dates),
        is_retention_known=is_in_slovenia(scope.property),
    )


async def has_active_stay(scope: PropertyScope, person: PersonRecords) -> bool:
    is_own_stay = match_any(Reservation.id, [stay.id for stay in person.stays])
    query = select(exists().where(is_own_stay, match_active_stay(scope.get_today())))
    return bool(await scope.session.scalar(query))


def find_retained_guests(scope: PropertyScope, person: PersonRecords) -> dict[UUID, date]:
    """Return the last day of each legal term that has not ended, by guest id."""
    if not is_in_slovenia(scope.property):
        return {}
    stays_by_id = {stay.id: stay for stay in person.stays}
    end_dates = {}
    for guest in person.guests:
        stay = stays_by_id[guest.reservation_id]
        end_date = get_retention_end(stay.departure)
        if (stay.status in ARRIVED_STATUSES or guest.is_reported) and end_date >= scope.get_today():
            end_dates[guest.id] = end_date
    return end_dates


async def erase_person(scope: LockedScope, contact: Contact) -> None:
    """Dates, nights and amounts remain, so bills and statistics do not change. Nothing is sent."""
    person = await load_person_records(scope, contact)
    if await has_active_stay(scope, person):
        raise GuestHasActiveStayError(f"Contact {contact.id} has a running or future stay.")
    await redact_stored_responses(scope, person)
    await delete_booking_drafts(scope, person)
    await delete_messages(scope, person)
    for submission in await list_own_submissions(scope, person):
        await delete_submission(scope, submission)
    await clear_cancelled_rows(scope, person)
    await erase_history(scope, person)
    await rename_groups(scope, person)
    await erase_guest_entries(scope, person)
    await erase_booked_stays(scope, [stay.id for stay in person.booked_stays])
    await scope.session.delete(contact)


async def redact_stored_responses(scope: LockedScope, person: PersonRecords) -> None:
    """The keys remain, so that a late retry does not run a write again."""
    record_ids = [
        person.contact.id,
        *(stay.id for stay in person.stays),
        *(guest.id for guest in person.guests),
    ]
    id_pattern = re.compile("|".join(map(str, record_ids)).encode())
    keys = await scope.session.scalars(
        select(IdempotencyKey)
        .filter_by(property_id=scope.property.id)
        # The request that holds a key's lock can be waiting for the property's lock.
        .with_for_update(skip_locked=True)
    )
    cipher = scope.context.cipher
    for key in keys:
        if key.encrypted_response and id_pattern.search(
            cipher.decrypt_bytes(key.encrypted_response)
        ):
            key.encrypted_response = cipher.encrypt_bytes(b"")


async def delete_booking_drafts(scope: LockedScope, person: PersonRecords) -> None:
    drafts = await scope.session.scalars(
        select(BookingOrder).filter_by(property_id=scope.property.id, status=OrderStatus.DRAFT)
    )
    addresses = collect_addresses(person)
    for draft in drafts.all():
        if normalize_address(decrypt_booker(scope.context, draft).email) in addresses:
            await scope.session.delete(draft)


async def delete_messages(scope: LockedScope, person: PersonRecords) -> None:
    messages = await list_received_messages(scope, person)
    mail_ids = [message.mail_id for message in messages if message.mail_id]
    await scope.session.execute(delete(QueuedMail).where(match_any(QueuedMail.id, mail_ids)))
    await scope.session.execute(
        delete(GuestMessage).where(match_any(GuestMessage.id, [item.id for item in messages]))
    )


async def clear_cancelled_rows(scope: LockedScope, person: PersonRecords) -> None:
    """The GuestRecord remains, so that its `serial_number` stays used.

    A cancellation that eTurizem has not accepted still needs its row.
    """
    for record in await load_cancelled_rows(scope, person):
        is_waiting = record.next_attempt_at is not None
        is_rejected = record.rejected_at is not None and record.is_possibly_stored
        if not is_waiting and not is_rejected:
            record.encrypted_row = encrypt_row(scope.context.cipher, {})


async def erase_history(scope: LockedScope, person: PersonRecords) -> None:
    booked_ids = {stay.id for stay in person.booked_stays}
    reservation_ids = await list_reservation_ids(scope, person)
    entries = await scope.session.scalars(
        select(HistoryEntry).where(match_any(HistoryEntry.reservation_id, reservation_ids))
    )
    for entry in entries.all():
        if entry.action in GUEST_ACTIONS and person.has_name(entry.details["guestName"]):
            await scope.session.delete(entry)
        elif entry.reservation_id in booked_ids:
            entry.changes = [
                change for change in entry.changes if change["field"] not in NOTE_FIELD_NAMES
            ]
            if "reason" in entry.details:
                entry.details = entry.details | {"reason": ""}
    await scope.session.flush()


async def rename_groups(scope: LockedScope, person: PersonRecords) -> None:
    """A stay's reference replaces a name such as "Novak wedding"."""
    for stay in person.booked_stays:
        if stay.group_id:
            group = await scope.session.get_one(ReservationGroup, stay.group_id)
            if set(split_name(group.name)) & set(split_name(stay.main_guest_name)):
                group.name = stay.reference


async def erase_guest_entries(scope: LockedScope, person: PersonRecords) -> None:
    """A retained entry leaves the directory and the search, and loses its document photo."""
    session = scope.session
    guest_ids = {guest.id for guest in person.guests}
    deleted_ids = guest_ids - find_retained_guests(scope, person).keys()
    await session.execute(delete(DocumentCopy).where(match_any(DocumentCopy.guest_id, guest_ids)))
    await session.execute(delete(GuestRecord).where(match_any(GuestRecord.guest_id, deleted_ids)))
    await session.execute(delete(Guest).where(match_any(Guest.id, deleted_ids)))
    await session.execute(
        update(Guest)
        .where(match_any(Guest.id, guest_ids))
        .values(contact_id=None, document_digest=None)
    )

    is_listed = Guest.reservation_id == Reservation.id
    names = func.string_agg(Guest.first_name + " " + Guest.last_name, " ")
    await session.execute(
        update(Reservation)
        .where(match_any(Reservation.id, [stay.id for stay in person.stays]))
        .values(
            listed_guest_count=select(func.count()).where(is_listed).scalar_subquery(),
            guest_names=select(func.coalesce(names, ""))
            .where(is_listed, Guest.contact_id.is_not(None))
            .scalar_subquery(),
        )
        .execution_options(synchronize_session=False)
    )


async def erase_booked_stays(scope: LockedScope, reservation_ids: Sequence[UUID]) -> None:
    """Unlike the yearly erasure, this also clears the notes, which can describe the person."""
    await delete_booker_copies(scope, reservation_ids)
    await anonymize_bookers(scope, reservation_ids)
    connection = await scope.session.connection()
    await connection.execute(
        update(Reservation)
        .where(match_any(Reservation.id, reservation_ids))
        .values(note="", cleaning_note="", discount_reason="", guest_language=None)
    )
    for model, values in (
        (Payment, {"note": "", "void_reason": ""}),
        (Charge, {"void_reason": ""}),
        (FeedEvent, {"guest_name": None}),
    ):
        await connection.execute(
            update(model).where(match_any(model.reservation_id, reservation_ids)).values(values)
        )
