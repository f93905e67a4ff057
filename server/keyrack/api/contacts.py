from typing import Annotated

from fastapi import APIRouter, Query

from keyrack.api.common.access import CanViewReservations
from keyrack.api.common.dependencies import RecordId
from keyrack.core.pagination import PageQuery
from keyrack.core.schemas import Page
from keyrack.models.contacts import Contact
from keyrack.reports import contacts
from keyrack.reports.contacts import ContactProfile, ContactQuery, ContactSummary
from keyrack.reports.reservations.summaries import ReservationSummary

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.get("")
async def list_contacts(
    query: Annotated[ContactQuery, Query()], access: CanViewReservations
) -> Page[ContactSummary]:
    """Search the guest directory by name. The person who booked last comes first."""
    return await contacts.list_contacts(access.get_scope(query.property_id), query)


@router.get("/{id}")
async def get_contact(contact_id: RecordId, access: CanViewReservations) -> ContactProfile:
    scope, contact = await access.load_record(Contact, contact_id)
    return await contacts.load_profile(scope, contact)


@router.get("/{id}/stays")
async def list_contact_stays(
    contact_id: RecordId, query: Annotated[PageQuery, Query()], access: CanViewReservations
) -> Page[ReservationSummary]:
    """List the person's reservations as main guest or listed guest, latest arrival first."""
    scope, contact = await access.load_record(Contact, contact_id)
    return await contacts.list_contact_reservations(scope, contact.id, query)
