"""One row per reservation, with every field that its statistics depend on."""

from datetime import timedelta
from itertools import pairwise
from operator import attrgetter

from sqlalchemy import func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by

from keyrack.exports.csv_files import Columns
from keyrack.exports.tables import ExportTable, ResultRow
from keyrack.reservations.models import Night, Reservation
from keyrack.reservations.summaries import SUMMARY_QUERY
from keyrack.statistics.queries import (
    FRACTION_DIGITS,
    RESERVATION_IN_PERIOD,
    SOLD_NIGHT_IN_PERIOD,
    TIME_ZONE,
)
from keyrack.units.models import Unit


def get_arrival_unit_name(row: ResultRow) -> str:
    """A reservation with released nights has no night rows, and keeps only its last unit."""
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
    return "" if row.booking_date_unknown else f"{row.local_created_at:%Y-%m-%d %H:%M:%S}"


COLUMNS: Columns[ResultRow] = {
    "Reference": attrgetter("reference"),
    "Booking number": attrgetter("external_reference"),
    "Status": attrgetter("status"),
    "Guest": attrgetter("main_guest_name"),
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
}


PERIOD_REVENUE = func.coalesce(func.sum(Night.amount).filter(SOLD_NIGHT_IN_PERIOD), 0)
NIGHT_TOTALS = (
    select(
        func.array_agg(aggregate_order_by(Unit.name, Night.date)).label("night_unit_names"),
        func.count().filter(SOLD_NIGHT_IN_PERIOD).label("sold_nights"),
        func.round(PERIOD_REVENUE, FRACTION_DIGITS).label("revenue"),
    )
    .join_from(Night, Unit)
    .where(Night.reservation_id == Reservation.id)
    .correlate(Reservation)
    .lateral()
)
QUERY = (
    SUMMARY_QUERY.add_columns(
        Reservation.commission_pct,
        Reservation.booking_date_unknown,
        func.timezone(TIME_ZONE, Reservation.created_at).label("local_created_at"),
        *NIGHT_TOTALS.c,
    )
    .join_from(Reservation, NIGHT_TOTALS, true())
    .where(RESERVATION_IN_PERIOD)
    .order_by(Reservation.arrival, Reservation.reference)
)

RESERVATION_TABLE = ExportTable(QUERY, COLUMNS)
