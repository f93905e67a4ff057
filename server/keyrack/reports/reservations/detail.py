"""Reservations with everything that their screen shows."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.balance import PAYMENTS_QUERY, calculate_balance, calculate_paid_amount
from keyrack.billing.tourist_tax.calculation import calculate_reservation_tax
from keyrack.billing.tourist_tax.rates import list_charged_tax_rates
from keyrack.core.database import match_any
from keyrack.inventory.allocations import list_segments
from keyrack.models.guests import Guest
from keyrack.models.payments import Payment
from keyrack.models.reservations import Night, Reservation
from keyrack.models.tax_rates import TaxRate
from keyrack.models.units import Unit
from keyrack.pricing.prices import sum_amounts_before
from keyrack.reports.guests import build_guest_summary
from keyrack.reports.reservations.feed_links import load_feed_links
from keyrack.reports.reservations.schemas import (
    EarlyCheckOut,
    PaymentResponse,
    ReservationDetail,
    StaySegment,
)
from keyrack.reports.reservations.summaries import SUMMARY_QUERY, load_summaries
from keyrack.reservations.status import find_early_departure, list_allowed_actions


async def load_detail(scope: PropertyScope, reservation: Reservation) -> ReservationDetail:
    [detail] = await load_details(scope, [reservation])
    return detail


async def load_details(
    scope: PropertyScope, reservations: Sequence[Reservation]
) -> list[ReservationDetail]:
    """Return the details in the order of `reservations`, with the same queries for any number."""
    session = scope.session
    ids = [reservation.id for reservation in reservations]
    summaries = await load_summaries(session, SUMMARY_QUERY.where(match_any(Reservation.id, ids)))
    summaries_by_id = {summary.id: summary for summary in summaries}
    segments_by_id = await load_segments(session, ids)
    guests_by_id = await load_guests(session, reservations)
    payments_by_id = await group_by_reservation(
        session, PAYMENTS_QUERY.where(match_any(Payment.reservation_id, ids))
    )
    feed_links_by_id = await load_feed_links(session, ids)
    has_taxed_guests = any(
        item.listed_guest_count or item.erased_tax_amount for item in reservations
    )
    tax_rates = await list_charged_tax_rates(scope) if has_taxed_guests else []
    today = scope.get_today()

    def build_detail(reservation: Reservation) -> ReservationDetail:
        payments = payments_by_id[reservation.id]
        paid_amount = calculate_paid_amount(payments, reservation.currency)
        guests = guests_by_id[reservation.id]
        tax = calculate_reservation_tax(tax_rates, reservation, guests, reservation.departure)
        return ReservationDetail(
            **dict(summaries_by_id[reservation.id]),
            segments=segments_by_id[reservation.id],
            guests=[build_guest_summary(scope, guest) for guest in guests],
            tourist_tax=tax,
            payments=[PaymentResponse.model_validate(payment) for payment in payments],
            paid_amount=paid_amount,
            balance=calculate_balance(reservation, tax, paid_amount),
            payments_unknown=reservation.imported_as_checked_out and not payments,
            allowed_actions=list_allowed_actions(reservation, today),
            early_check_out=plan_early_check_out(
                reservation, guests, tax_rates, paid_amount, today
            ),
            feed_link=feed_links_by_id.get(reservation.id),
        )

    return [build_detail(reservation) for reservation in reservations]


def plan_early_check_out(
    reservation: Reservation,
    guests: Sequence[Guest],
    tax_rates: Sequence[TaxRate],
    paid_amount: Decimal,
    today: date,
) -> EarlyCheckOut | None:
    departure = find_early_departure(reservation, today)
    if departure is None:
        return None
    reduced_price = sum_amounts_before(reservation, departure)
    reduction = reservation.total_price - reduced_price
    tax = calculate_reservation_tax(tax_rates, reservation, guests, departure)
    balance = calculate_balance(reservation, tax, paid_amount)
    return EarlyCheckOut(
        departure=departure,
        tourist_tax_amount=tax.amount if tax else None,
        balance=balance,
        reduced_price=reduced_price,
        reduced_balance=balance - reduction,
    )


async def group_by_reservation[Record: (Guest, Payment)](
    session: AsyncSession, query: Select[Record]
) -> defaultdict[UUID, list[Record]]:
    records_by_id = defaultdict(list)
    for record in await session.scalars(query):
        records_by_id[record.reservation_id].append(record)
    return records_by_id


async def load_guests(
    session: AsyncSession, reservations: Sequence[Reservation]
) -> defaultdict[UUID, list[Guest]]:
    ids = [reservation.id for reservation in reservations if reservation.listed_guest_count]
    if not ids:
        return defaultdict(list)
    query = select(Guest).where(match_any(Guest.reservation_id, ids)).order_by(Guest.sort_index)
    return await group_by_reservation(session, query)


async def load_segments(
    session: AsyncSession, reservation_ids: list[UUID]
) -> dict[UUID, list[StaySegment]]:
    rows = await session.execute(
        select(Night.reservation_id, Night.date, Unit.id, Unit.name)
        .join_from(Night, Unit)
        .where(match_any(Night.reservation_id, reservation_ids))
        .order_by(Night.date)
    )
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
