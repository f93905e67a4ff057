"""One row per sold night. The amounts add up to the period's statistics."""

from operator import attrgetter
from typing import Any

from sqlalchemy import Select, select

from keyrack.models.channels import Channel
from keyrack.models.reservations import Night, Reservation
from keyrack.models.units import Unit
from keyrack.reports.exports.csv_files import Columns, ExportTable
from keyrack.reports.statistics.queries import MATCH_SOLD_NIGHTS, NIGHT_COMMISSION

COLUMNS: Columns = {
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


def select_nights() -> Select[*tuple[Any, ...]]:
    return (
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
        .where(MATCH_SOLD_NIGHTS)
        .order_by(Night.date, Unit.sort_index)
    )


NIGHT_TABLE = ExportTable(select_nights(), COLUMNS)
