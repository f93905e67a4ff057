"""Deletes the listed guests of many reservations. The caller holds the property's lock."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Numeric, Uuid, any_, bindparam, delete, func, update

from keyrack.access.scope import PropertyScope
from keyrack.contacts.models import Contact
from keyrack.contacts.storage import IS_UNUSED_CONTACT
from keyrack.guests.models import Guest
from keyrack.history.models import HistoryAction, HistoryEntry
from keyrack.registration.models import GuestRecord
from keyrack.reservations.models import Reservation
from keyrack.tourist_tax.reservations import load_reservation_taxes

# The history entries that name a listed guest.
GUEST_ACTIONS = (HistoryAction.GUEST_ADDED, HistoryAction.GUEST_EDITED, HistoryAction.GUEST_REMOVED)

IDS = bindparam("ids", type_=ARRAY(Uuid))
ANY_ID = any_(IDS)
TAXES = (
    func.unnest(
        IDS,
        bindparam("amounts", type_=ARRAY(Numeric)),
        bindparam("municipal_amounts", type_=ARRAY(Numeric)),
    )
    .table_valued("id", "amount", "municipal_amount")
    .render_derived()
)
# Each update of a reservation writes to all of its indexes, so this one also clears the names.
UPDATE_TAXED_RESERVATIONS = (
    update(Reservation)
    .where(Reservation.id == TAXES.c.id)
    .values(
        guest_names="",
        erased_tax_amount=TAXES.c.amount,
        erased_municipal_amount=TAXES.c.municipal_amount,
    )
)
UPDATE_OTHER_RESERVATIONS = (
    update(Reservation)
    .where(Reservation.id == ANY_ID, Reservation.guest_names != "")
    .values(guest_names="")
)
DELETE_RECORDS = delete(GuestRecord).where(GuestRecord.reservation_id == ANY_ID)
DELETE_HISTORY = delete(HistoryEntry).where(
    HistoryEntry.reservation_id == ANY_ID, HistoryEntry.action.in_(GUEST_ACTIONS)
)
DELETE_GUESTS = delete(Guest).where(Guest.reservation_id == ANY_ID).returning(Guest.contact_id)
DELETE_UNUSED_CONTACTS = delete(Contact).where(Contact.id == ANY_ID, IS_UNUSED_CONTACT)


async def delete_guests(scope: PropertyScope, reservation_ids: Sequence[UUID]) -> int:
    """Return the number of deleted guests. Their tax is stored, so that no balance changes."""
    taxes_by_id = await load_reservation_taxes(scope, reservation_ids)
    tax_parameters = {
        "ids": list(taxes_by_id),
        "amounts": [tax.amount for tax in taxes_by_id.values()],
        "municipal_amounts": [tax.municipal_amount for tax in taxes_by_id.values()],
    }
    connection = await scope.session.connection()
    await connection.execute(UPDATE_TAXED_RESERVATIONS, tax_parameters)
    for statement in (UPDATE_OTHER_RESERVATIONS, DELETE_RECORDS, DELETE_HISTORY):
        await connection.execute(statement, {"ids": reservation_ids})
    contact_ids = (await connection.scalars(DELETE_GUESTS, {"ids": reservation_ids})).all()
    await connection.execute(DELETE_UNUSED_CONTACTS, {"ids": contact_ids})
    return len(contact_ids)
