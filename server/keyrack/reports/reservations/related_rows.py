"""Loads the rows that belong to reservations. A table without such rows is not queried."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, any_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.tourist_tax.rates import TAX_CURRENCY
from keyrack.billing.tourist_tax.storage import load_guests_by_reservation
from keyrack.core.database import list_dicts
from keyrack.core.prepared_queries import bind_array, execute_prepared
from keyrack.inventory.allocations import list_segments
from keyrack.models.charges import Charge
from keyrack.models.feeds import FeedEvent
from keyrack.models.guests import Guest
from keyrack.models.nights import Night
from keyrack.models.payments import Payment
from keyrack.models.reservations import Reservation, group_by_reservation
from keyrack.models.tax_lines import TaxLine
from keyrack.models.units import Unit
from keyrack.reports.bills.lines import StaySegment
from keyrack.reports.bills.records import (
    CHARGES_QUERY,
    PAYMENTS_QUERY,
    ChargeResponse,
    PaymentResponse,
)
from keyrack.reports.reservations.feed_links import FeedLink, load_feed_links
from keyrack.reports.reservations.summaries import SUMMARY_QUERY
from keyrack.reservations.contacts.stay_columns import GUEST_NOTE, STAY_NUMBER

RESERVATION_IDS = any_(bind_array("ids", Uuid()))
# Built once, because every write of a reservation returns its detail. A reservation has one row
# for each of its tax lines, or a single row without one.
FLAGGED_SUMMARY_QUERY = (
    SUMMARY_QUERY.add_columns(
        STAY_NUMBER.label("stay_number"),
        GUEST_NOTE.label("guest_note"),
        exists().where(Charge.reservation_id == Reservation.id).label("has_charges"),
        exists().where(Payment.reservation_id == Reservation.id).label("has_payments"),
        exists().where(FeedEvent.reservation_id == Reservation.id).label("has_feed_event"),
        exists()
        .where(Night.reservation_id == Reservation.id, Night.unit_id != Reservation.unit_id)
        .label("has_several_units"),
        TaxLine,
    )
    .outerjoin(TaxLine, TaxLine.reservation_id == Reservation.id)
    .where(Reservation.id == RESERVATION_IDS)
    .order_by(TaxLine.sort_index)
)
OWN_CHARGES_QUERY = CHARGES_QUERY.where(Charge.reservation_id == RESERVATION_IDS)
OWN_PAYMENTS_QUERY = PAYMENTS_QUERY.where(Payment.reservation_id == RESERVATION_IDS)
NIGHTS_QUERY = (
    select(Night.reservation_id, Night.date, Unit.id, Unit.name)
    .join_from(Night, Unit)
    .where(Night.reservation_id == RESERVATION_IDS)
    .order_by(Night.date)
)


class RelatedRows(NamedTuple):
    summary: dict[str, Any]
    segments: list[StaySegment]
    guests: list[Guest]
    charges: list[ChargeResponse]
    payments: list[PaymentResponse]
    tax_lines: list[TaxLine]
    feed_link: FeedLink | None


async def load_related_rows(
    scope: PropertyScope, reservations: Sequence[Reservation]
) -> dict[UUID, RelatedRows]:
    session = scope.session
    ids = [reservation.id for reservation in reservations]
    rows = list_dicts(await execute_prepared(session, FLAGGED_SUMMARY_QUERY, {"ids": ids}))
    summaries = {row["id"]: row for row in rows}.values()

    def list_flagged_ids(flag: str) -> list[UUID]:
        return [summary["id"] for summary in summaries if summary[flag]]

    charges, payments, segments_by_id, feed_links_by_id = [], [], {}, {}
    if charged_ids := list_flagged_ids("has_charges"):
        result = await execute_prepared(session, OWN_CHARGES_QUERY, {"ids": charged_ids})
        charges = list(map(ChargeResponse.model_validate, list_dicts(result)))
    if paid_ids := list_flagged_ids("has_payments"):
        result = await execute_prepared(session, OWN_PAYMENTS_QUERY, {"ids": paid_ids})
        payments = list(map(PaymentResponse.model_validate, list_dicts(result)))
    if moved_ids := list_flagged_ids("has_several_units"):
        segments_by_id = await load_segments(session, moved_ids)
    if linked_ids := list_flagged_ids("has_feed_event"):
        feed_links_by_id = await load_feed_links(session, linked_ids)
    charges_by_id = group_by_reservation(charges)
    payments_by_id = group_by_reservation(payments)
    guests_by_id = await load_guests_by_reservation(session, reservations)
    is_tax_billed = scope.property.currency == TAX_CURRENCY
    tax_lines = [row["TaxLine"] for row in rows if row["TaxLine"] and is_tax_billed]
    tax_lines_by_id = group_by_reservation(tax_lines)
    return {
        (reservation_id := summary["id"]): RelatedRows(
            summary=summary,
            segments=segments_by_id.get(reservation_id) or list_only_segment(summary),
            guests=guests_by_id[reservation_id],
            charges=charges_by_id[reservation_id],
            payments=payments_by_id[reservation_id],
            tax_lines=tax_lines_by_id[reservation_id],
            feed_link=feed_links_by_id.get(reservation_id),
        )
        for summary in summaries
    }


def list_only_segment(summary: dict[str, Any]) -> list[StaySegment]:
    return [] if summary["nights_released"] else [StaySegment.model_validate(summary)]


async def load_segments(
    session: AsyncSession, reservation_ids: list[UUID]
) -> dict[UUID, list[StaySegment]]:
    rows = await execute_prepared(session, NIGHTS_QUERY, {"ids": reservation_ids})
    unit_names = {}
    nights_by_id: defaultdict[UUID, dict[date, UUID]] = defaultdict(dict)
    for reservation_id, night, unit_id, unit_name in rows:
        nights_by_id[reservation_id][night] = unit_id
        unit_names[unit_id] = unit_name
    return {
        reservation_id: [
            StaySegment(**segment._asdict(), unit_name=unit_names[segment.unit_id])
            for segment in list_segments(nights_by_id[reservation_id])
        ]
        for reservation_id in reservation_ids
    }
