"""Collects everything that a property stores about one person."""

from collections.abc import Iterable, Sequence
from contextlib import suppress
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.core.errors import NotFoundError
from keyrack.core.tables import Base
from keyrack.integrations.eturizem.erasure import GUEST_ACTIONS
from keyrack.integrations.eturizem.guest_rows import decrypt_row
from keyrack.integrations.eturizem.protocol.soap import Row
from keyrack.integrations.scanner.copies import decrypt_copy
from keyrack.models.bill_documents import BillDetails
from keyrack.models.booking_page import BookingOrder
from keyrack.models.contacts import Contact
from keyrack.models.guest_messages import GuestMessage
from keyrack.models.guest_site import GuestLink
from keyrack.models.guests import DocumentCopy
from keyrack.models.history import HistoryEntry
from keyrack.models.registration import GuestRecord
from keyrack.models.reservation_groups import ReservationGroup
from keyrack.models.reservations import group_by_reservation
from keyrack.personal_data.records import (
    PersonRecords,
    list_own_submissions,
    list_received_messages,
    load_cancelled_rows,
    load_person_records,
)
from keyrack.personal_data.schemas import (
    ExportedBooking,
    ExportedContact,
    ExportedGuestEntry,
    ExportedMessage,
    ExportedStay,
    ExportedSubmission,
    PersonExport,
)
from keyrack.reports.guests import build_guest_response
from keyrack.reports.reservations.detail import load_details
from keyrack.reservations.online_check_in.submissions import decrypt_details


async def export_person(scope: PropertyScope, contact: Contact) -> PersonExport:
    person = await load_person_records(scope, contact)
    return PersonExport(
        property_name=scope.property.name,
        exported_at=scope.get_current_time(),
        person=ExportedContact.model_validate(contact),
        bookings=await list_bookings(scope, person),
        guest_entries=await list_guest_entries(scope, person),
        cancelled_registrations=await list_cancelled_registrations(scope, person),
        pending_check_ins=[
            ExportedSubmission.model_validate(decrypt_details(scope, submission))
            for submission in await list_own_submissions(scope, person)
        ],
        messages=[
            decrypt_message(scope, message)
            for message in await list_received_messages(scope, person)
        ],
    )


async def load_rows_by_key[Model: Base](
    scope: PropertyScope,
    model: type[Model],
    column: InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None],
    keys: Iterable[UUID | None],
) -> dict[UUID | None, Model]:
    rows = await scope.session.scalars(select(model).where(match_any(column, filter(None, keys))))
    return {getattr(row, column.key): row for row in rows}


async def list_bookings(scope: PropertyScope, person: PersonRecords) -> list[ExportedBooking]:
    stays = person.booked_stays
    ids = [stay.id for stay in stays]
    payers = await load_rows_by_key(scope, BillDetails, BillDetails.reservation_id, ids)
    links = await load_rows_by_key(scope, GuestLink, GuestLink.reservation_id, ids)
    orders = await load_rows_by_key(
        scope, BookingOrder, BookingOrder.id, [stay.booking_order_id for stay in stays]
    )
    groups = await load_rows_by_key(
        scope, ReservationGroup, ReservationGroup.id, [stay.group_id for stay in stays]
    )
    entries_by_id = group_by_reservation(
        await scope.session.scalars(
            select(HistoryEntry)
            .where(match_any(HistoryEntry.reservation_id, ids))
            .order_by(HistoryEntry.id)
        )
    )
    bookings = []
    for stay, detail in zip(stays, await load_details(scope, stays), strict=True):
        link, group = links.get(stay.id), groups.get(stay.group_id)
        values = {
            "group_name": group and group.name,
            "guest_language": stay.guest_language,
            "cleaning_note": stay.cleaning_note,
            "payments": [*detail.payments, *detail.voided_payments],
            "payer": payers.get(stay.id),
            "order": orders.get(stay.booking_order_id),
            "guest_link_created_at": link and link.created_at,
            "history": filter_history(person, entries_by_id[stay.id]),
        }
        bookings.append(ExportedBooking.model_validate(dict(detail) | values))
    return bookings


def filter_history(person: PersonRecords, entries: Sequence[HistoryEntry]) -> list[HistoryEntry]:
    """Leave out the companions, and the time when another person was the main guest."""
    own_entries: list[HistoryEntry] = []
    for entry in entries:
        if person.is_takeover(entry):
            own_entries.clear()
        elif entry.action not in GUEST_ACTIONS or person.has_name(entry.details["guestName"]):
            own_entries.append(entry)
    return own_entries


async def list_cancelled_registrations(scope: PropertyScope, person: PersonRecords) -> list[Row]:
    rows = await load_cancelled_rows(scope, person)
    return [
        row
        for row in rows.values()
        if person.is_document_holder(row["ime"], row["pri"], date.fromisoformat(row["dtRoj"]))
    ]


async def list_guest_entries(
    scope: PropertyScope, person: PersonRecords
) -> list[ExportedGuestEntry]:
    ids = [guest.id for guest in person.guests]
    records = await load_rows_by_key(scope, GuestRecord, GuestRecord.guest_id, ids)
    copies = await load_rows_by_key(scope, DocumentCopy, DocumentCopy.guest_id, ids)
    stays_by_id = {stay.id: stay for stay in person.stays}
    entries = []
    for guest in person.guests:
        record = records.get(guest.id)
        entries.append(
            ExportedGuestEntry(
                **dict(build_guest_response(scope, guest)),
                stay=ExportedStay.model_validate(stays_by_id[guest.reservation_id]),
                tax_category=guest.tax_category,
                registered_values=decrypt_row(scope.context.cipher, record) if record else None,
                document_photo=await read_photo(scope, copies.get(guest.id)),
            )
        )
    return entries


async def read_photo(scope: PropertyScope, copy: DocumentCopy | None) -> str | None:
    # The file is missing after a restore of the database alone.
    with suppress(NotFoundError):
        if copy:
            return (await decrypt_copy(scope, copy)).data_uri
    return None


def decrypt_message(scope: PropertyScope, message: GuestMessage) -> ExportedMessage:
    decrypt_text = scope.context.cipher.decrypt_text
    return ExportedMessage(
        medium=message.medium,
        status=message.status,
        recipient=decrypt_text(message.encrypted_recipient),
        subject=decrypt_text(message.encrypted_subject),
        body=decrypt_text(message.encrypted_body),
        attachment_name=message.attachment_name,
        created_at=message.created_at,
    )
