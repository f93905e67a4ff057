"""The reservations of a contact, as its main guest or as a listed guest."""

from collections.abc import Sequence
from datetime import date
from operator import attrgetter
from uuid import UUID

from sqlalchemy import CompoundSelect, func, select, tuple_, union

from keyrack.access.scope import PropertyScope
from keyrack.contacts.schemas import StayTotals
from keyrack.core.pagination import PageQuery, decode_cursor, split_page
from keyrack.core.schemas import Page
from keyrack.guests.models import Guest
from keyrack.reservations.models import SOLD_STATUSES, Reservation
from keyrack.reservations.schemas import ReservationSummary
from keyrack.reservations.summaries import SUMMARY_QUERY, load_summaries


def select_stay_links(contact_ids: Sequence[UUID]) -> CompoundSelect[UUID | None, UUID]:
    """Select the distinct pairs of `contact_id` and `reservation_id`."""
    return union(
        select(Guest.contact_id, Guest.reservation_id).where(Guest.contact_id.in_(contact_ids)),
        select(Reservation.contact_id, Reservation.id).where(
            Reservation.contact_id.in_(contact_ids)
        ),
    )


async def load_stay_totals(
    scope: PropertyScope, contact_ids: Sequence[UUID]
) -> dict[UUID, StayTotals]:
    """A contact without a sold stay is absent from the result."""
    links = select_stay_links(contact_ids).subquery()
    rows = await scope.session.execute(
        select(
            links.c.contact_id,
            func.count().label("stay_count"),
            func.count()
            .filter(Reservation.arrival < scope.get_today())
            .label("earlier_stay_count"),
            func.sum(Reservation.departure - Reservation.arrival).label("night_count"),
            func.max(Reservation.arrival).label("latest_arrival"),
        )
        .join_from(links, Reservation, Reservation.id == links.c.reservation_id)
        .where(Reservation.status.in_(SOLD_STATUSES))
        .group_by(links.c.contact_id)
    )
    return {row.contact_id: StayTotals.model_validate(row) for row in rows}


async def list_stays(
    scope: PropertyScope, contact_id: UUID, query: PageQuery
) -> Page[ReservationSummary]:
    links = select_stay_links([contact_id]).subquery()
    statement = (
        SUMMARY_QUERY.join(links, links.c.reservation_id == Reservation.id)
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
