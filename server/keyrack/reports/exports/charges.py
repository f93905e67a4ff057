"""One row per charge or fee that is not voided."""

from sqlalchemy import case, select

from keyrack.models.charges import Charge
from keyrack.models.reservations import Reservation
from keyrack.reports.exports.csv_sql import ExportTable
from keyrack.reports.statistics.charges import CHARGE_AMOUNT, IS_TAX, match_charges
from keyrack.reports.statistics.queries import MINOR_UNIT

CHARGE_TABLE = ExportTable(
    columns={
        "Date": Charge.service_date,
        "Reference": Reservation.reference,
        "Guest": Reservation.main_guest_name,
        "Type": Charge.kind,
        "Category": Charge.category,
        "Description": Charge.description,
        "Quantity": Charge.quantity,
        "Unit price": Charge.unit_price,
        "Amount": Charge.amount,
        "VAT %": Charge.vat_pct,
        "Revenue in period": case((IS_TAX, MINOR_UNIT * 0), else_=CHARGE_AMOUNT),
        "Currency": Reservation.currency,
    },
    rows=select()
    .join_from(Charge, Reservation)
    .where(match_charges())
    .order_by(Charge.service_date, Charge.sequence_number),
)
