from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import Field

from keyrack.api.common.access import (
    CanEditGuests,
    CanEditReservations,
    CanManageRegistration,
    CanViewReservations,
)
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import allow_omitted_fields, build_input
from keyrack.api.common.workloads import FILE_TRANSFER
from keyrack.core.fields import BlankAsNone, CountryCode, Email, GuestLanguage, Name, Note, Phone
from keyrack.core.pagination import PageQuery
from keyrack.core.schemas import ItemList, Page, Schema
from keyrack.models.contacts import Contact
from keyrack.models.reservations import Reservation
from keyrack.personal_data import erasure, export
from keyrack.personal_data.erasure import ErasurePreview
from keyrack.personal_data.schemas import PersonExport
from keyrack.reports.contacts import directory, duplicates
from keyrack.reports.contacts.directory import ContactQuery, ContactSummary
from keyrack.reports.contacts.duplicates import Duplicate
from keyrack.reports.contacts.profile import ContactProfile, load_profile
from keyrack.reports.guests import (
    GuestResponse,
    GuestSummary,
    build_guest_response,
    build_guest_summary,
)
from keyrack.reports.reservations.summaries import ReservationSummary
from keyrack.reservations.commands import contacts, returning_guests
from keyrack.reservations.commands.contacts import ContactInput
from keyrack.reservations.commands.returning_guests import MAX_RETURNING_GUEST_COUNT
from keyrack.reservations.contacts import merging

router = APIRouter(tags=["contacts"], route_class=IdempotentRoute)


@allow_omitted_fields
class ContactUpdate(Schema):
    name: Name
    country: Annotated[CountryCode | None, BlankAsNone] = None
    phone: Annotated[Phone | None, BlankAsNone] = None
    email: Annotated[Email | None, BlankAsNone] = None
    language: GuestLanguage | None = Field(default=None, description="Null follows the country.")
    note: Note = ""
    version: int | None = Field(
        default=None, ge=0, lt=2**31, description="The version that the caller last read."
    )


class DuplicateChoice(Schema):
    duplicate_id: UUID


class ReturningGuestChoice(Schema):
    guest_ids: list[UUID] = Field(min_length=1, max_length=MAX_RETURNING_GUEST_COUNT)


@router.get("/contacts")
async def list_contacts(
    query: Annotated[ContactQuery, Query()], access: CanViewReservations
) -> Page[ContactSummary]:
    """Search by name, phone or e-mail address. The person who booked last comes first."""
    return await directory.list_contacts(access.get_scope(query.property_id), query)


@router.get("/contacts/{id}")
async def get_contact(contact_id: RecordId, access: CanViewReservations) -> ContactProfile:
    scope, contact = await access.load_record(Contact, contact_id)
    return await load_profile(scope, contact)


@router.put("/contacts/{id}", dependencies=[RUN_ONCE])
async def update_contact(
    contact_id: RecordId, body: ContactUpdate, access: CanEditReservations
) -> ContactProfile:
    """Edit the fields that are sent. The person's running and future stays follow."""
    async with access.change_record(Contact, contact_id) as (scope, contact):
        values = build_input(ContactInput, body, contact)
        await contacts.update_contact(scope, contact, values, body.version)
    return await load_profile(scope, contact)


@router.get("/contacts/{id}/stays")
async def list_contact_stays(
    contact_id: RecordId, query: Annotated[PageQuery, Query()], access: CanViewReservations
) -> Page[ReservationSummary]:
    """List the person's reservations as main guest or listed guest, latest arrival first."""
    scope, contact = await access.load_record(Contact, contact_id)
    return await directory.list_contact_reservations(scope, contact.id, query)


@router.get("/contacts/{id}/duplicates")
async def list_duplicates(contact_id: RecordId, access: CanViewReservations) -> ItemList[Duplicate]:
    """List the contacts that are likely to be the same person, the most likely first."""
    scope, contact = await access.load_record(Contact, contact_id)
    return ItemList(items=await duplicates.list_duplicates(scope, contact))


@router.post("/contacts/{id}/merge", dependencies=[RUN_ONCE])
async def merge_contacts(
    contact_id: RecordId, body: DuplicateChoice, access: CanEditReservations
) -> ContactProfile:
    """Move the stays and the note of `duplicateId` to this contact, and delete the former."""
    async with access.change_record(Contact, contact_id) as (scope, contact):
        await merging.merge_contacts(scope, contact, body.duplicate_id)
    return await load_profile(scope, contact)


@router.post("/contacts/{id}/dismiss-duplicate", status_code=204, dependencies=[RUN_ONCE])
async def dismiss_duplicate(
    contact_id: RecordId, body: DuplicateChoice, access: CanEditReservations
) -> None:
    """Record that `duplicateId` is another person."""
    async with access.change_record(Contact, contact_id) as (scope, contact):
        await merging.dismiss_duplicate(scope, contact, body.duplicate_id)


@router.get("/contacts/{id}/export", dependencies=[FILE_TRANSFER])
async def export_person(contact_id: RecordId, access: CanManageRegistration) -> PersonExport:
    """Read everything that is stored about the person, with document numbers. Owner only."""
    scope, contact = await access.load_record(Contact, contact_id)
    return await export.export_person(scope, contact)


@router.get("/contacts/{id}/erasure")
async def preview_person_erasure(
    contact_id: RecordId, access: CanManageRegistration
) -> ErasurePreview:
    scope, contact = await access.load_record(Contact, contact_id)
    return await erasure.preview_erasure(scope, contact)


@router.post("/contacts/{id}/erasure", status_code=204, dependencies=[RUN_ONCE])
async def erase_person(contact_id: RecordId, access: CanManageRegistration) -> None:
    """Erase the person, except for guest book entries within their legal term. Owner only."""
    async with access.change_record(Contact, contact_id) as (scope, contact):
        await erasure.erase_person(scope, contact)


@router.get("/reservations/{id}/returning-guests")
async def list_returning_guests(
    reservation_id: RecordId, access: CanEditGuests
) -> ItemList[GuestResponse]:
    """List the main guest and their companions as earlier stays have recorded them."""
    scope, reservation = await access.load_record(Reservation, reservation_id)
    guests = await returning_guests.list_returning_guests(scope, reservation)
    return ItemList(items=[build_guest_response(scope, guest) for guest in guests])


@router.post("/reservations/{id}/returning-guests", status_code=201, dependencies=[RUN_ONCE])
async def add_returning_guests(
    reservation_id: RecordId, body: ReturningGuestChoice, access: CanEditGuests
) -> ItemList[GuestSummary]:
    """Add a copy of each of `guestIds` to the guest list, or of none."""
    async with access.change_record(Reservation, reservation_id) as (scope, reservation):
        guests = await returning_guests.add_returning_guests(scope, reservation, body.guest_ids)
    return ItemList(items=[build_guest_summary(scope, guest) for guest in guests])
