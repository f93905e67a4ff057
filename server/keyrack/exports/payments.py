"""One row per payment or refund. A refund has a negative amount."""

from operator import attrgetter

from sqlalchemy import select

from keyrack.access.scope import PropertyScope
from keyrack.exports.csv_files import Columns
from keyrack.exports.tables import ExportTable, ResultRow
from keyrack.payments.models import Payment
from keyrack.reservations.models import Reservation
from keyrack.statistics.periods import Period, match_payments

COLUMNS: Columns[ResultRow] = {
    "Date": attrgetter("date"),
    "Reference": attrgetter("reference"),
    "Guest": attrgetter("main_guest_name"),
    "Type": attrgetter("kind"),
    "Method": attrgetter("method"),
    "Amount": attrgetter("signed_amount"),
    "Currency": attrgetter("currency"),
}


def build_payment_table(scope: PropertyScope, period: Period) -> ExportTable:
    query = (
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
        .where(match_payments(scope, period))
        .order_by(Payment.date, Payment.created_at, Payment.id)
    )
    return ExportTable(query, COLUMNS)
