"""The reservations of a contact, as its main guest or as a listed guest."""

from datetime import date
from operator import attrgetter
from uuid import UUID

from sqlalchemy import CompoundSelect, SQLColumnExpression, select, tuple_, union_all

from keyrack.access.scope import PropertyScope
from keyrack.contacts.models import Contact
from keyrack.core.pagination import PageQuery, decode_cursor, split_page
from keyrack.core.schemas import Page
from keyrack.guests.models import Guest
from keyrack.reservations.models import Reservation
from keyrack.reservations.schemas import ReservationSummary
from keyrack.reservations.summaries import SUMMARY_QUERY, load_summaries


def select_reservation_ids(contact_id: UUID | SQLColumnExpression[UUID]) -> CompoundSelect[UUID]:
    """`contact_id` is a value, or the column `Contact.id` of an enclosing query."""
    return union_all(
        select(Guest.reservation_id).where(Guest.contact_id == contact_id).correlate(Contact),
        select(Reservation.id).where(Reservation.contact_id == contact_id).correlate(Contact),
    )


async def list_stays(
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
