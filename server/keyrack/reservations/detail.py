"""Reservations with everything that their screen shows."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY
from keyrack.feeds.links import load_feed_links
from keyrack.guests.models import Guest
from keyrack.guests.queries import build_guest_summary
from keyrack.payments.balance import PAYMENTS_QUERY, calculate_balance, calculate_paid_amount
from keyrack.payments.models import Payment
from keyrack.payments.schemas import PaymentResponse
from keyrack.reservations.actions import find_early_departure, list_allowed_actions
from keyrack.reservations.models import Night, Reservation
from keyrack.reservations.nights import sum_amounts_before
from keyrack.reservations.schemas import EarlyCheckOut, ReservationDetail, StaySegment
from keyrack.reservations.summaries import SUMMARY_QUERY, load_summaries
from keyrack.tourist_tax.calculation import calculate_reservation_tax
from keyrack.tourist_tax.models import TaxRate
from keyrack.tourist_tax.rates import list_charged_rates
from keyrack.units.models import Unit

# Every write ends with these queries, and building one takes as long as running it.
ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))
SUMMARIES_BY_IDS = SUMMARY_QUERY.where(Reservation.id == ANY_ID)
GUESTS_BY_IDS = select(Guest).where(Guest.reservation_id == ANY_ID).order_by(Guest.sort_index)
PAYMENTS_BY_IDS = PAYMENTS_QUERY.where(Payment.reservation_id == ANY_ID)
NIGHTS_BY_IDS = (
    select(Night.reservation_id, Night.date, Unit.id, Unit.name)
    .join_from(Night, Unit)
    .where(Night.reservation_id == ANY_ID)
    .order_by(Night.date)
)


async def load_detail(scope: PropertyScope, reservation: Reservation) -> ReservationDetail:
    [detail] = await load_details(scope, [reservation])
    return detail


async def load_details(
    scope: PropertyScope, reservations: Sequence[Reservation]
) -> list[ReservationDetail]:
    """Return the details in the order of `reservations`, with the same queries for any number."""
    session = scope.session
    ids = [reservation.id for reservation in reservations]
    summaries = await load_summaries(session, SUMMARIES_BY_IDS, {"ids": ids})
    summaries_by_id = {summary.id: summary for summary in summaries}
    segments_by_id = await load_segments(session, ids)
    guests_by_id = await group_by_reservation(session, GUESTS_BY_IDS, ids)
    payments_by_id = await group_by_reservation(session, PAYMENTS_BY_IDS, ids)
    feed_links_by_id = await load_feed_links(session, ids)
    tax_rates = await list_charged_rates(scope)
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
    session: AsyncSession, query: Select[Record], reservation_ids: list[UUID]
) -> defaultdict[UUID, list[Record]]:
    records_by_id = defaultdict(list)
    for record in await session.scalars(query, {"ids": reservation_ids}):
        records_by_id[record.reservation_id].append(record)
    return records_by_id


async def load_segments(
    session: AsyncSession, reservation_ids: list[UUID]
) -> defaultdict[UUID, list[StaySegment]]:
    rows = await session.execute(NIGHTS_BY_IDS, {"ids": reservation_ids})
    segments_by_id: defaultdict[UUID, list[StaySegment]] = defaultdict(list)
    for reservation_id, night, unit_id, unit_name in rows:
        segments = segments_by_id[reservation_id]
        if segments and segments[-1].unit_id == unit_id:
            segments[-1].departure = night + ONE_DAY
        else:
            segments.append(
                StaySegment(
                    unit_id=unit_id, unit_name=unit_name, arrival=night, departure=night + ONE_DAY
                )
            )
    return segments_by_id
