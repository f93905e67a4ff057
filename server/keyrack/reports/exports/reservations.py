"""One row per reservation, with every field that its statistics depend on."""

from datetime import timedelta
from itertools import pairwise
from operator import attrgetter
from typing import Any

from sqlalchemy import Select, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by

from keyrack.core.money import round_amount
from keyrack.models.bill_documents import BillDetails
from keyrack.models.reservations import Night, Reservation
from keyrack.models.units import Unit
from keyrack.reports.exports.csv_files import Columns, ExportTable, ResultRow
from keyrack.reports.reservations.summaries import SUMMARY_QUERY
from keyrack.reports.statistics.queries import (
    IS_NIGHT_IN_PERIOD,
    MATCH_BOOKINGS,
    MINOR_UNIT,
    TIME_ZONE,
)
from keyrack.reservations.booking_dates import choose_booking_date


def get_arrival_unit_name(row: ResultRow) -> str:
    """Return the first night's unit, or `unit_name` if the reservation has no Night rows."""
    unit_name: str = row.night_unit_names[0] if row.night_unit_names else row.unit_name
    return unit_name


def format_unit_moves(row: ResultRow) -> str:
    """Return one line per move: the first night in the new unit, a space, and the unit's name."""
    consecutive_names = pairwise(row.night_unit_names or [])
    return "\n".join(
        f"{row.arrival + timedelta(days=night_index)} {unit_name}"
        for night_index, (previous_name, unit_name) in enumerate(consecutive_names, start=1)
        if unit_name != previous_name
    )


def format_booking_time(row: ResultRow) -> str:
    """An import of the result must give the same `booked_on`."""
    entry_date = row.local_created_at.date()
    if row.booked_on == choose_booking_date(entry_date, row.arrival):
        return f"{row.local_created_at:%Y-%m-%d %H:%M:%S}"
    return f"{row.booked_on} 00:00:00" if row.booked_on else ""


COLUMNS: Columns[ResultRow] = {
    "Reference": attrgetter("reference"),
    "Booking number": attrgetter("external_reference"),
    "Status": attrgetter("status"),
    "Guest": lambda row: row.channel_name if row.is_unnamed else row.main_guest_name,
    "Country": attrgetter("guest_country"),
    "Arrival": attrgetter("arrival"),
    "Departure": attrgetter("departure"),
    "Nights": lambda row: (row.departure - row.arrival).days,
    "Unit": get_arrival_unit_name,
    "Unit moves": format_unit_moves,
    "Adults": attrgetter("adults"),
    "Children": attrgetter("children"),
    "Channel": attrgetter("channel_name"),
    "Commission %": attrgetter("commission_pct"),
    "Total price": attrgetter("total_price"),
    "Currency": attrgetter("currency"),
    "Sold nights in period": attrgetter("sold_nights"),
    "Revenue in period": attrgetter("revenue"),
    "Price estimated": attrgetter("price_estimated"),
    "Nights released": attrgetter("nights_released"),
    "Created": format_booking_time,
    "Phone": attrgetter("phone"),
    "E-mail": attrgetter("email"),
    "Note": attrgetter("note"),
    "Charges": lambda row: round_amount(row.charge_amount, row.currency),
    "Tourist tax": lambda row: round_amount(row.tax_amount, row.currency),
    "Bill": attrgetter("bill_amount"),
    "Collected by channel": attrgetter("channel_amount"),
    "Payments": lambda row: round_amount(row.paid_amount, row.currency),
    "Balance": lambda row: None if row.payments_unknown else row.balance,
    "Payer": attrgetter("payer_name"),
    "Invoice number": attrgetter("invoice_number"),
    "Cancellation date": attrgetter("cancelled_on"),
}


def select_reservations() -> Select[*tuple[Any, ...]]:
    revenue = func.coalesce(func.sum(Night.amount).filter(IS_NIGHT_IN_PERIOD), 0)
    night_totals = (
        select(
            func.array_agg(aggregate_order_by(Unit.name, Night.date)).label("night_unit_names"),
            func.count().filter(IS_NIGHT_IN_PERIOD).label("sold_nights"),
            func.round(revenue, func.scale(MINOR_UNIT)).label("revenue"),
        )
        .join_from(Night, Unit)
        .where(Night.reservation_id == Reservation.id)
        .correlate(Reservation)
        .lateral()
    )
    return (
        SUMMARY_QUERY.add_columns(
            Reservation.commission_pct,
            Reservation.charge_amount,
            Reservation.tax_amount,
            Reservation.paid_amount,
            BillDetails.payer_name,
            BillDetails.invoice_number,
            Reservation.booked_on,
            Reservation.cancelled_on,
            func.timezone(TIME_ZONE, Reservation.created_at).label("local_created_at"),
            *night_totals.c,
        )
        .join_from(Reservation, night_totals, true())
        .outerjoin_from(Reservation, BillDetails)
        .where(MATCH_BOOKINGS)
        .order_by(Reservation.arrival, Reservation.reference)
    )


RESERVATION_TABLE = ExportTable(select_reservations(), COLUMNS)
