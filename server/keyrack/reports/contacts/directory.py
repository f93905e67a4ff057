"""Reading the guest directory."""

from collections.abc import Sequence
from datetime import date, datetime
from operator import attrgetter
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, func, select, true, tuple_

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import list_dicts, match_any
from keyrack.core.fields import limit_text
from keyrack.core.pagination import PageQuery, decode_cursor, split_page
from keyrack.core.schemas import Page, Schema
from keyrack.models.contacts import Contact
from keyrack.models.reservations import SOLD_STATUSES, Reservation
from keyrack.reports.reservations.summaries import SUMMARY_QUERY, ReservationSummary, load_summaries
from keyrack.reservations.contacts.search import match_search_text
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
    first_arrival: date | None
    latest_arrival: date | None


async def list_contacts(scope: PropertyScope, query: ContactQuery) -> Page[ContactSummary]:
    statement = (
        select(Contact.last_booked_at, Contact.id)
        .where(
            Contact.property_id == scope.property.id,
            match_search_text(Contact, query.search_text),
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


def select_summaries(scope: PropertyScope, contact_ids: Sequence[UUID]) -> Select[*tuple[Any, ...]]:
    night_count = func.sum(Reservation.departure - Reservation.arrival)
    totals = (
        select(
            func.count().label("stay_count"),
            func.count()
            .filter(Reservation.arrival < scope.get_today())
            .label("earlier_stay_count"),
            func.coalesce(night_count, 0).label("night_count"),
            func.min(Reservation.arrival).label("first_arrival"),
            func.max(Reservation.arrival).label("latest_arrival"),
        )
        .where(
            Reservation.id.in_(select_reservation_ids(Contact.id)),
            Reservation.status.in_(SOLD_STATUSES),
        )
        .lateral()
    )
    return (
        select(Contact.id, Contact.name, Contact.country, Contact.phone, Contact.email, totals)
        .join_from(Contact, totals, true())
        .where(match_any(Contact.id, contact_ids))
        .order_by(*NEWEST_FIRST)
    )


async def load_contact_summaries(
    scope: PropertyScope, contact_ids: Sequence[UUID]
) -> list[ContactSummary]:
    result = await scope.session.execute(select_summaries(scope, contact_ids))
    return [ContactSummary.model_validate(row) for row in list_dicts(result)]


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
