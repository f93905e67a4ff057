"""One row per payment or refund. A refund has a negative amount."""

from sqlalchemy import select

from keyrack.models.payments import Payment
from keyrack.models.reservations import Reservation
from keyrack.reports.exports.csv_sql import ExportTable
from keyrack.reports.statistics.queries import MATCH_PAYMENTS

PAYMENT_TABLE = ExportTable(
    columns={
        "Date": Payment.date,
        "Reference": Reservation.reference,
        "Guest": Reservation.main_guest_name,
        "Type": Payment.kind,
        "Method": Payment.method,
        "Amount": Payment.signed_amount,
        "Currency": Reservation.currency,
    },
    rows=select()
    .join_from(Payment, Reservation)
    .where(MATCH_PAYMENTS)
    .order_by(Payment.date, Payment.created_at, Payment.sequence_number),
)
