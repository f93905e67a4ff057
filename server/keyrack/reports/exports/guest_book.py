"""The guest book that a host has to keep, as CSV: one row per guest who arrived in a period.

Unlike the other exports, it is formatted in Python, which alone can decrypt document numbers.
"""

import csv
import io
from collections.abc import Callable, Mapping, Sequence
from datetime import date
from decimal import Decimal
from operator import attrgetter
from typing import Any

from sqlalchemy import Row, func, or_, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.tourist_tax.categories import resolve_category
from keyrack.core.dates import Period
from keyrack.core.encryption import Cipher
from keyrack.core.threads import run_in_thread
from keyrack.integrations.eturizem.arrivals import get_service_time
from keyrack.integrations.eturizem.guest_rows import get_document_name
from keyrack.models.guests import Guest
from keyrack.models.registration import GuestRecord
from keyrack.models.reservations import ARRIVED_STATUSES, Reservation
from keyrack.models.tax_lines import TaxLine
from keyrack.reports.exports.csv_files import (
    BATCH_ROW_COUNT,
    FORMULA_PREFIXES,
    LINE_END,
    CsvDialect,
    CsvResponse,
    build_csv_response,
)

# A row of GUEST_BOOK_QUERY.
type GuestRow = Row[*tuple[Any, ...]]
# Maps each column's header to the function that reads its cell from a row.
type Columns = Mapping[str, Callable[[GuestRow], object]]

GUEST_BOOK_QUERY = (
    select(
        Guest,
        GuestRecord.facility_id,
        GuestRecord.serial_number,
        GuestRecord.arrived_at,
        GuestRecord.package_guid,
        Reservation.reference,
        Reservation.arrival,
        Reservation.departure,
        select(func.round(func.coalesce(func.sum(TaxLine.amount), 0), 2))
        .where(TaxLine.guest_id == Guest.id)
        .label("tax_amount"),
        Reservation.actual_departure,
    )
    .join_from(Reservation, Guest)
    .outerjoin(GuestRecord, GuestRecord.guest_id == Guest.id)
    .where(or_(Reservation.status.in_(ARRIVED_STATUSES), GuestRecord.id.is_not(None)))
    .order_by(Reservation.arrival, GuestRecord.serial_number, Reservation.id, Guest.sort_index)
    .execution_options(yield_per=BATCH_ROW_COUNT)
)


def get_arrival_date(row: GuestRow) -> date:
    return get_service_time(row.arrived_at).date() if row.arrived_at else row.arrival


def format_arrival_time(row: GuestRow) -> str | None:
    return f"{get_service_time(row.arrived_at):%H:%M}" if row.arrived_at else None


def get_tax_category(row: GuestRow) -> int:
    return resolve_category(row.Guest.tax_category, row.Guest.birth_date, row.arrival)


def build_columns(cipher: Cipher) -> Columns:
    return {
        "Facility ID": attrgetter("facility_id"),
        "Serial number": attrgetter("serial_number"),
        "First name": attrgetter("Guest.first_name"),
        "Last name": attrgetter("Guest.last_name"),
        "Date of birth": attrgetter("Guest.birth_date"),
        "Sex": attrgetter("Guest.sex"),
        "Citizenship": attrgetter("Guest.nationality"),
        "Document": lambda row: get_document_name(row.Guest) or row.Guest.document_type,
        "Document number": lambda row: cipher.decrypt_text(row.Guest.encrypted_document_number),
        "Arrival": get_arrival_date,
        "Arrival time": format_arrival_time,
        "Departure": lambda row: row.actual_departure or row.departure,
        "Tax category": get_tax_category,
        "Tourist and promotion tax": attrgetter("tax_amount"),
        "Reference": attrgetter("reference"),
        "Registration": attrgetter("Guest.registration_status"),
        "Receipt": attrgetter("package_guid"),
    }


def format_cell(value: object, dialect: CsvDialect) -> object:
    if isinstance(value, Decimal):
        return f"{value:f}".replace(".", dialect.decimal_separator)
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        return "'" + value.replace("|", "\\|")
    return value


def format_rows(rows: Sequence[GuestRow], columns: Columns, dialect: CsvDialect) -> str:
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=dialect.delimiter, lineterminator=LINE_END).writerows(
        [format_cell(read_cell(row), dialect) for read_cell in columns.values()] for row in rows
    )
    return buffer.getvalue()


async def export_guest_book(
    scope: PropertyScope, period: Period, dialect: CsvDialect
) -> CsvResponse:
    columns = build_columns(scope.context.cipher)
    result = await scope.session.stream(
        GUEST_BOOK_QUERY.where(
            Reservation.property_id == scope.property.id,
            Reservation.arrival.between(period.first_date, period.last_date),
        )
    )
    file_name = f"guest-book_{period.first_date}_{period.last_date}.csv"
    chunks = (
        await run_in_thread(format_rows, rows, columns, dialect)
        async for rows in result.partitions()
    )
    try:
        return await build_csv_response(file_name, columns, chunks, dialect)
    finally:
        await result.close()
