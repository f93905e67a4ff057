"""One row per reservation, with every field that its statistics depend on."""

from datetime import timedelta
from itertools import pairwise
from operator import attrgetter
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by

from keyrack.access.scope import PropertyScope
from keyrack.core.money import round_amount
from keyrack.exports.csv_files import Columns
from keyrack.exports.tables import ExportTable, ResultRow
from keyrack.reservations.models import Night, Reservation
from keyrack.reservations.summaries import SUMMARY_QUERY
from keyrack.statistics.periods import Period, match_reservations, match_sold_nights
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


def build_columns(scope: PropertyScope) -> Columns[ResultRow]:
    time_zone = ZoneInfo(scope.property.time_zone)
    no_revenue = round_amount(0, scope.property.currency)
    return {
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
        "Revenue in period": lambda row: row.revenue or no_revenue,
        "Price estimated": attrgetter("price_estimated"),
        "Nights released": attrgetter("nights_released"),
        "Created": lambda row: f"{row.created_at.astimezone(time_zone):%Y-%m-%d %H:%M:%S}",
        "Phone": attrgetter("phone"),
        "E-mail": attrgetter("email"),
        "Note": attrgetter("note"),
    }


def build_reservation_table(scope: PropertyScope, period: Period) -> ExportTable:
    is_sold_in_period = match_sold_nights(scope, period)
    nights = (
        select(
            func.array_agg(aggregate_order_by(Unit.name, Night.date)).label("night_unit_names"),
            func.count().filter(is_sold_in_period).label("sold_nights"),
            func.sum(Night.amount).filter(is_sold_in_period).label("revenue"),
        )
        .join_from(Night, Unit)
        .where(Night.reservation_id == Reservation.id)
        .correlate(Reservation)
        .lateral()
    )
    query = (
        SUMMARY_QUERY.add_columns(Reservation.commission_pct, *nights.c)
        .join_from(Reservation, nights, true())
        .where(match_reservations(scope, period))
        .order_by(Reservation.arrival, Reservation.reference)
    )
    return ExportTable(query, build_columns(scope))
