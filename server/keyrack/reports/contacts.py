"""Reading the guest directory."""

from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from operator import attrgetter
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import (
    func,
    select,
    true,
    tuple_,
)

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import list_dicts, match_any
from keyrack.core.fields import limit_text
from keyrack.core.money import round_amount
from keyrack.core.pagination import PageQuery, decode_cursor, split_page
from keyrack.core.schemas import Page, Schema
from keyrack.core.search import match_search_words
from keyrack.models.contacts import Contact
from keyrack.models.reservations import SOLD_STATUSES, Reservation
from keyrack.reports.reservations.summaries import SUMMARY_QUERY, ReservationSummary, load_summaries
from keyrack.reservations.contacts.storage import select_reservation_ids

NEWEST_FIRST = (Contact.last_booked_at.desc(), Contact.id.desc())


class ContactQuery(PageQuery):
    property_id: UUID
    search_text: Annotated[str, limit_text(100)] = Field(default="", alias="q")


class ContactSummary(Schema):
    """The totals exclude cancellations and no-shows."""

    id: UUID
    name: str
    country: str | None
    phone: str | None
    email: str | None
    stay_count: int
    earlier_stay_count: int = Field(description="The stays that began before today.")
    night_count: int
    latest_arrival: date | None


class ContactProfile(ContactSummary):
    revenue: Decimal | None = Field(
        description="The total price of the sold stays as main guest. Null for staff."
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
    can_view_revenue = scope.has_permission(Permission.VIEW_REVENUE)
    revenue = await calculate_revenue(scope, contact.id) if can_view_revenue else None
    return ContactProfile(**dict(summary), revenue=revenue)


async def load_contact_summaries(
    scope: PropertyScope, contact_ids: Sequence[UUID]
) -> list[ContactSummary]:
    night_count = func.sum(Reservation.departure - Reservation.arrival)
    totals = (
        select(
            func.count().label("stay_count"),
            func.count()
            .filter(Reservation.arrival < scope.get_today())
            .label("earlier_stay_count"),
            func.coalesce(night_count, 0).label("night_count"),
            func.max(Reservation.arrival).label("latest_arrival"),
        )
        .where(
            Reservation.id.in_(select_reservation_ids(Contact.id)),
            Reservation.status.in_(SOLD_STATUSES),
        )
        .lateral()
    )
    result = await scope.session.execute(
        select(Contact.id, Contact.name, Contact.country, Contact.phone, Contact.email, totals)
        .join_from(Contact, totals, true())
        .where(match_any(Contact.id, contact_ids))
        .order_by(*NEWEST_FIRST)
    )
    return [ContactSummary.model_validate(row) for row in list_dicts(result)]


async def calculate_revenue(scope: PropertyScope, contact_id: UUID) -> Decimal:
    revenue = await scope.session.scalar(
        select(func.sum(Reservation.total_price)).where(
            Reservation.contact_id == contact_id, Reservation.status.in_(SOLD_STATUSES)
        )
    )
    return round_amount(revenue or 0, scope.property.currency)


async def list_contact_reservations(
    scope: PropertyScope, contact_id: UUID, query: PageQuery
) -> Page[ReservationSummary]:
    statement = (
        SUMMARY_QUERY.where(Reservation.id.in_(select_reservation_ids(contact_id)))
        .order_by(Reservation.arrival.desc(), Reservation.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        last_arrival_and_id = decode_cursor(query.cursor, tuple[date, UUID])
        statement = statement.where(
            tuple_(Reservation.arrival, Reservation.id) < last_arrival_and_id
        )
    summaries = await load_summaries(scope.session, statement)
    items, next_cursor = split_page(summaries, query.limit, attrgetter("arrival", "id"))
    return Page(items=items, next_cursor=next_cursor)
