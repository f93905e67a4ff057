from typing import Annotated

from fastapi import APIRouter, Query

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import RecordId
from keyrack.contacts import directory, stays
from keyrack.contacts.models import Contact
from keyrack.contacts.schemas import ContactProfile, ContactQuery, ContactSummary
from keyrack.core.pagination import PageQuery
from keyrack.core.schemas import Page
from keyrack.reservations.schemas import ReservationSummary

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.get("")
async def list_contacts(
    query: Annotated[ContactQuery, Query()], access: RequestAccess
) -> Page[ContactSummary]:
    """Search the guest directory by name. The person who booked last comes first."""
    return await directory.list_contacts(access.get_member_scope(query.property_id), query)


@router.get("/{id}")
async def get_contact(contact_id: RecordId, access: RequestAccess) -> ContactProfile:
    scope, contact = await access.load_record(Contact, contact_id)
    return await directory.load_profile(scope, contact)


@router.get("/{id}/stays")
async def list_contact_stays(
    contact_id: RecordId, query: Annotated[PageQuery, Query()], access: RequestAccess
) -> Page[ReservationSummary]:
    """List the person's reservations as main guest or listed guest, latest arrival first."""
    scope, contact = await access.load_record(Contact, contact_id)
    return await stays.list_stays(scope, contact.id, query)
