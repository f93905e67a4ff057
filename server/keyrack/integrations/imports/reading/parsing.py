"""Reads an uploaded file into rows. It blocks, and does not use the database."""

from dataclasses import dataclass
from datetime import date
from typing import BinaryIO
from zoneinfo import ZoneInfo

from babel.numbers import get_currency_precision

from keyrack.core.errors import InvalidFieldError
from keyrack.integrations.imports.reading import tables
from keyrack.integrations.imports.reading.amounts import is_currency_sign
from keyrack.integrations.imports.reading.columns import (
    detect_fields,
    detect_layout,
    get_header_suffix,
    is_name_list,
)
from keyrack.integrations.imports.reading.conventions import (
    INSPECTED_FIELDS,
    DateOrderDetector,
    SeparatorDetector,
)
from keyrack.integrations.imports.reading.files import Sheet, read_sheets
from keyrack.integrations.imports.reading.row_parser import RowParser
from keyrack.integrations.imports.reading.statuses import StatusParser
from keyrack.integrations.imports.rows import ImportRow
from keyrack.integrations.imports.schemas import (
    Ambiguity,
    ImportField,
    ImportOptions,
    Layout,
    PreviewColumn,
    StatusName,
)
from keyrack.models.properties import Property
from keyrack.models.reservations import ReservationStatus


@dataclass(frozen=True)
class ParsedFile:
    layout: Layout
    sheet_names: list[str]
    sheet_index: int
    columns: list[PreviewColumn]
    date_ambiguity: Ambiguity | None
    amount_ambiguity: Ambiguity | None
    status_names: list[StatusName]
    rows: list[ImportRow]


def parse_file(
    file: BinaryIO,
    options: ImportOptions,
    mapped_statuses: dict[str, ReservationStatus],
    property: Property,
    today: date,
) -> ParsedFile:
    sheets = read_sheets(file.read(), options.encoding)
    table = tables.find_table(select_sheets(sheets, options.sheet_index))
    layout = detect_layout(table.headers)
    fields = options.columns or detect_fields(table.headers, layout)
    validate_fields(fields, len(table.headers))
    columns = [
        PreviewColumn(header=header, example=example, field=field)
        for header, example, field in zip(
            table.headers, tables.list_examples(table), fields, strict=True
        )
    ]

    order_detector, separator_detector = DateOrderDetector(), SeparatorDetector()
    inspected_fields = [field if field in INSPECTED_FIELDS else None for field in fields]
    for record in tables.iterate_records(table, inspected_fields):
        order_detector.add_record(record)
        separator_detector.add_record(record)
    date_order = order_detector.detect_order()
    # A price in Layout.BOOKING can have three fraction digits.
    separator = separator_detector.detect_separator(
        expects_three_decimals=layout is Layout.BOOKING
        or get_currency_precision(property.currency) == 3
    )

    parser = RowParser(
        layout=layout,
        date_order=options.date_order or date_order,
        decimal_separator=options.decimal_separator or separator,
        header_currency=find_header_currency(columns),
        currency=property.currency,
        time_zone=ZoneInfo(property.time_zone),
        today=today,
        has_name_lists=any(map(is_name_list, columns)),
        has_status_column=ImportField.STATUS in fields,
        status_parser=StatusParser(mapped_statuses),
    )
    rows = [parser.parse_record(record) for record in tables.iterate_records(table, fields)]
    return ParsedFile(
        layout=layout,
        sheet_names=[sheet.name for sheet in sheets],
        sheet_index=sheets.index(table.sheet),
        columns=columns,
        date_ambiguity=None if date_order else order_detector.first_ambiguity,
        amount_ambiguity=None if separator else separator_detector.first_ambiguity,
        status_names=list(parser.status_parser.status_names.values()),
        rows=rows,
    )


def select_sheets(sheets: list[Sheet], sheet_index: int | None) -> list[Sheet]:
    if sheet_index is None:
        return sheets
    if sheet_index >= len(sheets):
        raise InvalidFieldError(
            "options.sheetIndex", "not_found", f"sheetIndex must be less than {len(sheets)}."
        )
    return [sheets[sheet_index]]


def validate_fields(fields: list[ImportField | None], column_count: int) -> None:
    assigned_fields = [field for field in fields if field not in (None, ImportField.NOTE)]
    if len(fields) != column_count or len(set(assigned_fields)) != len(assigned_fields):
        raise InvalidFieldError(
            "options.columns",
            "invalid_columns",
            f"columns must have {column_count} items and name no field but note twice.",
        )


def find_header_currency(columns: list[PreviewColumn]) -> str | None:
    suffixes = (
        get_header_suffix(column.header)
        for column in columns
        if column.field in (ImportField.TOTAL_PRICE, ImportField.NIGHTLY_PRICE)
    )
    words = (word for suffix in suffixes for word in suffix.split())
    return next(filter(is_currency_sign, words), None)
