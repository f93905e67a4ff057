"""One row per payment or refund. A refund has a negative amount."""

from operator import attrgetter
from typing import Any

from sqlalchemy import Select, select

from keyrack.models.payments import Payment
from keyrack.models.reservations import Reservation
from keyrack.reports.exports.csv_files import Columns, ExportTable
from keyrack.reports.statistics.queries import MATCH_PAYMENTS

COLUMNS: Columns = {
    "Date": attrgetter("date"),
    "Reference": attrgetter("reference"),
    "Guest": attrgetter("main_guest_name"),
    "Type": attrgetter("kind"),
    "Method": attrgetter("method"),
    "Amount": attrgetter("signed_amount"),
    "Currency": attrgetter("currency"),
}


def select_payments() -> Select[*tuple[Any, ...]]:
    return (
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
        .where(MATCH_PAYMENTS)
        .order_by(Payment.date, Payment.created_at, Payment.sequence_number)
    )


PAYMENT_TABLE = ExportTable(select_payments(), COLUMNS)
