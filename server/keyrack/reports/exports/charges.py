"""One row per charge or fee that is not voided."""

from operator import attrgetter
from typing import Any

from sqlalchemy import Select, case, select

from keyrack.models.charges import Charge
from keyrack.models.reservations import Reservation
from keyrack.reports.exports.csv_files import Columns, ExportTable
from keyrack.reports.statistics.charges import CHARGE_AMOUNT, IS_TAX, match_charges
from keyrack.reports.statistics.queries import MINOR_UNIT

COLUMNS: Columns = {
    "Date": attrgetter("service_date"),
    "Reference": attrgetter("reference"),
    "Guest": attrgetter("main_guest_name"),
    "Type": attrgetter("kind"),
    "Category": attrgetter("category"),
    "Description": attrgetter("description"),
    "Quantity": attrgetter("quantity"),
    "Unit price": attrgetter("unit_price"),
    "Amount": attrgetter("amount"),
    "VAT %": attrgetter("vat_pct"),
    "Revenue in period": attrgetter("revenue"),
    "Currency": attrgetter("currency"),
}


def select_charges() -> Select[*tuple[Any, ...]]:
    return (
        select(
            Charge.__table__,
            Charge.amount.label("amount"),
            case((IS_TAX, 0 * MINOR_UNIT), else_=CHARGE_AMOUNT).label("revenue"),
            Reservation.reference,
            Reservation.main_guest_name,
            Reservation.currency,
        )
        .join_from(Charge, Reservation)
        .where(match_charges())
        .order_by(Charge.service_date, Charge.sequence_number)
    )


CHARGE_TABLE = ExportTable(select_charges(), COLUMNS)
