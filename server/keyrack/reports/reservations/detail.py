"""Reservations with everything that their screen shows."""

from collections.abc import Sequence
from datetime import date

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.tourist_tax.calculation import sum_tax_lines
from keyrack.core.money import round_amount
from keyrack.core.night_ranges import NightRange
from keyrack.models.extras import NIGHTLY_UNITS
from keyrack.models.reservations import Reservation
from keyrack.pricing.prices import calculate_total_price
from keyrack.reports.bills.lines import build_bill_lines
from keyrack.reports.bills.tourist_tax import build_reservation_tax
from keyrack.reports.guests import build_guest_summary
from keyrack.reports.reservations.related_rows import RelatedRows, load_related_rows
from keyrack.reports.reservations.schemas import EarlyCheckOut, ReservationDetail
from keyrack.reservations.housekeeping.turnover import load_turnovers, needs_ready_unit
from keyrack.reservations.status import (
    find_allowed_correction,
    find_early_departure,
    list_allowed_actions,
)


async def load_detail(scope: PropertyScope, reservation: Reservation) -> ReservationDetail:
    [detail] = await load_details(scope, [reservation])
    return detail


async def load_details(
    scope: PropertyScope, reservations: Sequence[Reservation]
) -> list[ReservationDetail]:
    """Return the details in the order of `reservations`, with at most 8 queries for any number."""
    rows_by_id = await load_related_rows(scope, reservations)
    details = [build_detail(scope, item, rows_by_id[item.id]) for item in reservations]
    await add_unit_readiness(scope, details)
    return details


async def add_unit_readiness(scope: PropertyScope, details: list[ReservationDetail]) -> None:
    today = scope.get_today()
    unit_ids = {
        detail.id: next(item.unit_id for item in detail.segments if today < item.departure)
        for detail in details
        if needs_ready_unit(detail.status, detail.arrival, detail.departure, today)
    }
    turnovers = await load_turnovers(scope, set(unit_ids.values()))
    for detail in details:
        if detail.id in unit_ids:
            detail.unit_readiness = turnovers[unit_ids[detail.id]].readiness


def build_detail(
    scope: PropertyScope, reservation: Reservation, rows: RelatedRows
) -> ReservationDetail:
    today = scope.get_today()
    charges = [charge for charge in rows.charges if not charge.voided_at]
    early_departure = find_early_departure(reservation, today)
    return ReservationDetail(
        **rows.summary,
        segments=rows.segments,
        night_prices=reservation.night_prices,
        guests=[build_guest_summary(scope, guest) for guest in rows.guests],
        bill_lines=build_bill_lines(reservation, rows.segments, charges, rows.tax_lines),
        charges=charges,
        voided_charges=[charge for charge in rows.charges if charge.voided_at],
        payments=[payment for payment in rows.payments if not payment.voided_at],
        voided_payments=[payment for payment in rows.payments if payment.voided_at],
        tourist_tax=build_reservation_tax(reservation, rows.guests, rows.tax_lines),
        paid_amount=round_amount(reservation.paid_amount, reservation.currency),
        allowed_actions=list_allowed_actions(reservation, today),
        allowed_correction=find_allowed_correction(reservation, today),
        is_booking_request=reservation.is_booking_request,
        rebooked_as_id=reservation.rebooked_as_id,
        early_check_out=early_departure
        and plan_early_check_out(reservation, rows, early_departure),
        cleaning_note=reservation.cleaning_note,
        unit_readiness=None,
        feed_link=rows.feed_link,
    )


def plan_early_check_out(
    reservation: Reservation, rows: RelatedRows, departure: date
) -> EarlyCheckOut:
    """Subtract the nights from `departure` on from the stored balance."""
    kept_night_count = (departure - reservation.arrival).days
    freed_night_count = reservation.night_count - kept_night_count
    kept_tax = sum_tax_lines(rows.tax_lines, NightRange(reservation.arrival, departure)).amount
    freed_charge_amount = sum(
        charge.amount / reservation.night_count * freed_night_count
        for charge in rows.charges
        if charge.follows_stay and charge.pricing_unit in NIGHTLY_UNITS and not charge.voided_at
    )
    balance = rows.summary["balance"] - freed_charge_amount - (reservation.tax_amount - kept_tax)
    reduced_price = calculate_total_price(reservation, reservation.night_prices[:kept_night_count])
    # A lower price first lowers what the channel collects.
    reduction = max(reservation.total_price - reduced_price - rows.summary["channel_amount"], 0)
    return EarlyCheckOut(
        departure=departure,
        tourist_tax_amount=kept_tax if rows.tax_lines else None,
        balance=round_amount(balance, reservation.currency),
        reduced_price=reduced_price,
        reduced_balance=round_amount(balance - reduction, reservation.currency),
    )
