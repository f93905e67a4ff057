"""Reading the guest directory."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from operator import attrgetter
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select, true, tuple_

from keyrack.access.scope import PropertyScope
from keyrack.contacts.models import Contact
from keyrack.contacts.schemas import ContactProfile, ContactQuery, ContactSummary
from keyrack.contacts.stays import select_reservation_ids
from keyrack.core.database import list_dicts
from keyrack.core.money import round_amount
from keyrack.core.pagination import decode_cursor, split_page
from keyrack.core.schemas import Page
from keyrack.core.search import match_search_words
from keyrack.reservations.models import SOLD_STATUSES, Reservation

NEWEST_FIRST = (Contact.last_booked_at.desc(), Contact.id.desc())

STAY_TOTALS = (
    select(
        func.count().label("stay_count"),
        func.count().filter(Reservation.arrival < bindparam("today")).label("earlier_stay_count"),
        func.coalesce(func.sum(Reservation.departure - Reservation.arrival), 0).label(
            "night_count"
        ),
        func.max(Reservation.arrival).label("latest_arrival"),
    )
    .where(
        Reservation.id.in_(select_reservation_ids(Contact.id)),
        Reservation.status.in_(SOLD_STATUSES),
    )
    .lateral()
)

SUMMARY_QUERY = (
    select(Contact.id, Contact.name, Contact.country, Contact.phone, Contact.email, STAY_TOTALS)
    .join_from(Contact, STAY_TOTALS, true())
    .where(Contact.id == any_(bindparam("contact_ids", type_=ARRAY(Uuid))))
    .order_by(*NEWEST_FIRST)
)


async def list_contacts(scope: PropertyScope, query: ContactQuery) -> Page[ContactSummary]:
    statement = (
        select(Contact.last_booked_at, Contact.id)
        .where(
            Contact.property_id == scope.property.id,
            match_search_words(Contact.search_text, query.search_text),
        )
        .order_by(*NEWEST_FIRST)
        .limit(query.limit + 1)
    )
    if query.cursor:
        last_time_and_id = decode_cursor(query.cursor, tuple[datetime, UUID])
        statement = statement.where(tuple_(Contact.last_booked_at, Contact.id) < last_time_and_id)
    result = await scope.session.execute(statement)
    rows, next_cursor = split_page(result.all(), query.limit, attrgetter("last_booked_at", "id"))
    items = await load_contact_summaries(scope, [row.id for row in rows])
    return Page(items=items, next_cursor=next_cursor)


async def load_profile(scope: PropertyScope, contact: Contact) -> ContactProfile:
    [summary] = await load_contact_summaries(scope, [contact.id])
    revenue = await calculate_revenue(scope, contact.id) if scope.is_owner() else None
    return ContactProfile(**dict(summary), revenue=revenue)


async def load_contact_summaries(
    scope: PropertyScope, contact_ids: Sequence[UUID]
) -> list[ContactSummary]:
    parameters = {"contact_ids": contact_ids, "today": scope.get_today()}
    result = await scope.session.execute(SUMMARY_QUERY, parameters)
    return [ContactSummary.model_validate(row) for row in list_dicts(result)]


async def calculate_revenue(scope: PropertyScope, contact_id: UUID) -> Decimal:
    revenue = await scope.session.scalar(
        select(func.sum(Reservation.total_price)).where(
            Reservation.contact_id == contact_id, Reservation.status.in_(SOLD_STATUSES)
        )
    )
    return round_amount(revenue or 0, scope.property.currency)
