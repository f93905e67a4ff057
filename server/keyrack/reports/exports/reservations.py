"""One row per reservation, with every field that its statistics depend on."""

from datetime import datetime, timedelta
from decimal import Decimal
from itertools import pairwise
from operator import attrgetter
from typing import Any

from sqlalchemy import ColumnElement, Select, case, exists, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from keyrack.models.bill_documents import BillDetails
from keyrack.models.channels import Channel
from keyrack.models.reservations import Night, Reservation
from keyrack.models.units import Unit
from keyrack.reports.exports.csv_files import Columns, ExportTable, ResultRow
from keyrack.reports.statistics.queries import (
    IS_SOLD,
    MATCH_BOOKINGS,
    MINOR_UNIT,
    PERIOD_NIGHT_COUNT,
    PERIOD_REVENUE,
    TIME_ZONE,
)
from keyrack.reservations.booking_dates import choose_booking_date

STORED_FIELDS = (
    "reference",
    "external_reference",
    "status",
    "main_guest_name",
    "is_unnamed",
    "guest_country",
    "arrival",
    "departure",
    "adults",
    "children",
    "commission_pct",
    "total_price",
    "currency",
    "price_estimated",
    "nights_released",
    "phone",
    "email",
    "note",
    "bill_amount",
    "channel_amount",
    "payments_unknown",
    "balance",
    "booked_on",
    "cancelled_on",
)
# An empty sum is stored as 0, without the currency's fraction digits.
SUM_FIELDS = ("charge_amount", "tax_amount", "paid_amount")


def get_arrival_unit_name(row: ResultRow) -> str:
    unit_name: str = row.night_unit_names[0] if row.night_unit_names else row.unit_name
    return unit_name


def format_unit_moves(row: ResultRow) -> str:
    """Return one line per move: the first night in the new unit, a space, and the unit's name."""
    if not row.night_unit_names:
        return ""
    consecutive_names = pairwise(row.night_unit_names)
    return "\n".join(
        f"{row.arrival + timedelta(days=night_index)} {unit_name}"
        for night_index, (previous_name, unit_name) in enumerate(consecutive_names, start=1)
        if unit_name != previous_name
    )


def format_booking_time(row: ResultRow) -> str:
    """An import of the result must give the same `booked_on`."""
    entry_date = row.local_created_at.date()
    if row.booked_on == choose_booking_date(entry_date, row.arrival):
        return datetime.isoformat(row.local_created_at, " ", "seconds")
    return f"{row.booked_on} 00:00:00" if row.booked_on else ""


COLUMNS: Columns = {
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
    "Charges": attrgetter("charge_amount"),
    "Tourist tax": attrgetter("tax_amount"),
    "Bill": attrgetter("bill_amount"),
    "Collected by channel": attrgetter("channel_amount"),
    "Payments": attrgetter("paid_amount"),
    "Balance": lambda row: None if row.payments_unknown else row.balance,
    "Payer": attrgetter("payer_name"),
    "Invoice number": attrgetter("invoice_number"),
    "Cancellation date": attrgetter("cancelled_on"),
}


def build_night_unit_names() -> ColumnElement[Any]:
    """Null unless the stay has a night in another unit than its last one."""
    is_own_night = Night.reservation_id == Reservation.id
    has_move = exists().where(is_own_night, Night.unit_id != Reservation.unit_id)
    unit_names = (
        select(func.array_agg(aggregate_order_by(Unit.name, Night.date)))
        .join_from(Night, Unit)
        .where(is_own_night)
    )
    return case((has_move, unit_names.correlate(Reservation).scalar_subquery()))


def round_to_minor_unit(amount: ColumnElement[Decimal]) -> ColumnElement[Decimal]:
    return func.round(amount, func.scale(MINOR_UNIT))


def select_reservations() -> Select[*tuple[Any, ...]]:
    stored_columns = Reservation.__table__.c
    return (
        select(
            *stored_columns[STORED_FIELDS],
            *(round_to_minor_unit(stored_columns[name]).label(name) for name in SUM_FIELDS),
            Unit.name.label("unit_name"),
            build_night_unit_names().label("night_unit_names"),
            Channel.name.label("channel_name"),
            BillDetails.payer_name,
            BillDetails.invoice_number,
            case((IS_SOLD, PERIOD_NIGHT_COUNT), else_=0).label("sold_nights"),
            round_to_minor_unit(case((IS_SOLD, PERIOD_REVENUE), else_=0)).label("revenue"),
            func.timezone(TIME_ZONE, Reservation.created_at).label("local_created_at"),
        )
        .join_from(Reservation, Unit, Unit.id == Reservation.unit_id)
        .join(Channel, Channel.id == Reservation.channel_id)
        .outerjoin_from(Reservation, BillDetails)
        .where(MATCH_BOOKINGS)
        .order_by(Reservation.arrival, Reservation.reference)
    )


RESERVATION_TABLE = ExportTable(select_reservations(), COLUMNS)
