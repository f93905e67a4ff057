"""One row per payment or refund. A refund has a negative amount."""

from operator import attrgetter

from sqlalchemy import select

from keyrack.exports.csv_files import Columns
from keyrack.exports.tables import ExportTable, ResultRow
from keyrack.payments.models import Payment
from keyrack.reservations.models import Reservation
from keyrack.statistics.queries import (
    PAYMENT_IN_PERIOD,
)

COLUMNS: Columns[ResultRow] = {
    "Date": attrgetter("date"),
    "Reference": attrgetter("reference"),
    "Guest": attrgetter("main_guest_name"),
    "Type": attrgetter("kind"),
    "Method": attrgetter("method"),
    "Amount": attrgetter("signed_amount"),
    "Currency": attrgetter("currency"),
}


QUERY = (
    select(
        Payment.date,
        Payment.kind,
        Payment.method,
        Payment.signed_amount,
        Reservation.reference,
        Reservation.main_guest_name,
        Reservation.currency,
    )
    .join_from(Payment, Reservation)
    .where(PAYMENT_IN_PERIOD)
    .order_by(Payment.date, Payment.created_at, Payment.id)
)

PAYMENT_TABLE = ExportTable(QUERY, COLUMNS)
