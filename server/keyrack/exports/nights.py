"""One row per sold night. The amounts add up to the period's statistics."""

from operator import attrgetter

from sqlalchemy import select

from keyrack.channels.models import Channel
from keyrack.exports.csv_files import Columns
from keyrack.exports.tables import ExportTable, ResultRow
from keyrack.reservations.models import Night, Reservation
from keyrack.statistics.queries import (
    NIGHT_COMMISSION,
    RESERVATION_IN_PERIOD,
    SOLD_NIGHT_IN_PERIOD,
)
from keyrack.units.models import Unit

COLUMNS: Columns[ResultRow] = {
    "Date": attrgetter("date"),
    "Unit": attrgetter("unit_name"),
    "Reference": attrgetter("reference"),
    "Guest": attrgetter("main_guest_name"),
    "Country": attrgetter("guest_country"),
    "Adults": attrgetter("adults"),
    "Children": attrgetter("children"),
    "Channel": attrgetter("channel_name"),
    "Revenue": attrgetter("amount"),
    "Commission": attrgetter("commission"),
    "Net revenue": lambda row: row.amount - row.commission,
    "Currency": attrgetter("currency"),
}


QUERY = (
    select(
        Night.date,
        Night.amount,
        NIGHT_COMMISSION.label("commission"),
        Unit.name.label("unit_name"),
        Channel.name.label("channel_name"),
        Reservation.reference,
        Reservation.main_guest_name,
        Reservation.guest_country,
        Reservation.adults,
        Reservation.children,
        Reservation.currency,
    )
    .join_from(Night, Reservation)
    .join(Unit, Unit.id == Night.unit_id)
    .join(Channel, Channel.id == Reservation.channel_id)
    .where(SOLD_NIGHT_IN_PERIOD, RESERVATION_IN_PERIOD)
    .order_by(Night.date, Unit.sort_index)
)

NIGHT_TABLE = ExportTable(QUERY, COLUMNS)
