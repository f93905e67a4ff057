"""One row per sold night. The amounts add up to the period's statistics."""

from sqlalchemy import select

from keyrack.models.channels import Channel
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.reports.exports.csv_sql import ExportTable
from keyrack.reports.statistics.queries import MATCH_SOLD_NIGHTS, NIGHT_COMMISSION, PROPERTY_ID

# It keeps the join from scanning other properties' reservations. As a subquery, the id is unknown
# to the planner, which would expect one row of a new property and compare all pairs of rows.
IS_OWN_RESERVATION = Reservation.property_id == select(PROPERTY_ID).scalar_subquery()

NIGHT_TABLE = ExportTable(
    columns={
        "Date": Night.date,
        "Unit": Unit.name,
        "Reference": Reservation.reference,
        "Guest": Reservation.main_guest_name,
        "Country": Reservation.guest_country,
        "Adults": Reservation.adults,
        "Children": Reservation.children,
        "Channel": Channel.name,
        "Revenue": Night.amount,
        "Commission": NIGHT_COMMISSION,
        "Net revenue": Night.amount - NIGHT_COMMISSION,
        "Currency": Reservation.currency,
    },
    rows=select()
    .join_from(Night, Reservation)
    .join(Unit, Unit.id == Night.unit_id)
    .join(Channel, Channel.id == Reservation.channel_id)
    .where(MATCH_SOLD_NIGHTS, IS_OWN_RESERVATION)
    .order_by(Night.date, Unit.sort_index),
)
