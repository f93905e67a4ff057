"""Reading the guest directory."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from operator import attrgetter
from uuid import UUID

from sqlalchemy import func, select, tuple_

from keyrack.access.scope import PropertyScope
from keyrack.contacts.models import Contact
from keyrack.contacts.schemas import ContactProfile, ContactQuery, ContactSummary, StayTotals
from keyrack.contacts.stays import load_stay_totals
from keyrack.core.money import round_amount
from keyrack.core.pagination import decode_cursor, split_page
from keyrack.core.schemas import Page
from keyrack.core.search import match_search_words
from keyrack.reservations.models import SOLD_STATUSES, Reservation

EMPTY_TOTALS = StayTotals(stay_count=0, earlier_stay_count=0, night_count=0, latest_arrival=None)


async def list_contacts(scope: PropertyScope, query: ContactQuery) -> Page[ContactSummary]:
    statement = (
        select(Contact)
        .where(
            Contact.property_id == scope.property.id,
            match_search_words(Contact.search_text, query.search_text),
        )
        .order_by(Contact.last_booked_at.desc(), Contact.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        last_time_and_id = decode_cursor(query.cursor, tuple[datetime, UUID])
        statement = statement.where(tuple_(Contact.last_booked_at, Contact.id) < last_time_and_id)
    rows = await scope.session.scalars(statement)
    contacts, next_cursor = split_page(rows.all(), query.limit, attrgetter("last_booked_at", "id"))
    return Page(items=await summarize_contacts(scope, contacts), next_cursor=next_cursor)


async def load_profile(scope: PropertyScope, contact: Contact) -> ContactProfile:
    [summary] = await summarize_contacts(scope, [contact])
    revenue = await calculate_revenue(scope, contact.id) if scope.is_owner() else None
    return ContactProfile(**dict(summary), revenue=revenue)


async def summarize_contacts(
    scope: PropertyScope, contacts: Sequence[Contact]
) -> list[ContactSummary]:
    totals = await load_stay_totals(scope, [contact.id for contact in contacts])
    return [
        ContactSummary(
            **dict(totals.get(contact.id, EMPTY_TOTALS)),
            id=contact.id,
            name=contact.name,
            country=contact.country,
            phone=contact.phone,
            email=contact.email,
        )
        for contact in contacts
    ]


async def calculate_revenue(scope: PropertyScope, contact_id: UUID) -> Decimal:
    revenue = await scope.session.scalar(
        select(func.sum(Reservation.total_price)).where(
            Reservation.contact_id == contact_id, Reservation.status.in_(SOLD_STATUSES)
        )
    )
    return round_amount(revenue or 0, scope.property.currency)
