"""Writes tables as an .xlsx file whose dates and numbers are real, and whose text stays text."""

import io
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple

from babel.numbers import get_currency_precision
from xlsxwriter import Workbook
from xlsxwriter.utility import xl_range

# Excel's built-in formats, which follow the reader's regional settings.
SHORT_DATE_FORMAT = 14
INTEGER_FORMAT = 3
PERCENTAGE_FORMAT = 10
# Below the title, the note and an empty row.
FIRST_ROW_INDEX = 3
MIN_COLUMN_WIDTH = 14
MAX_COLUMN_WIDTH = 50


class Percentage(NamedTuple):
    """A value from 0 to 100."""

    value: Decimal | float


# A Decimal is an amount.
type Cell = str | int | Decimal | Percentage | date | None


@dataclass(frozen=True)
class Sheet:
    name: str
    note: str
    # Empty for a list of labels and values.
    headers: Sequence[str]
    rows: Sequence[Sequence[Cell]]
    # The last row sums the columns with these indexes, and starts with `total_label`.
    summed_indexes: Sequence[int] = ()
    total_label: str = ""

    def sum_column(self, index: int) -> Decimal | int:
        cells = (row[index] for row in self.rows)
        return sum(cell for cell in cells if isinstance(cell, Decimal | int))


class WorkbookWriter:
    def __init__(self, workbook: Workbook, currency: str) -> None:
        self.workbook = workbook
        number_formats = {
            Decimal: f"#,##0.{'0' * get_currency_precision(currency)}".removesuffix("."),
            int: INTEGER_FORMAT,
            Percentage: PERCENTAGE_FORMAT,
            date: SHORT_DATE_FORMAT,
        }
        total_style = {"bold": True, "top": 1}
        self.cell_formats = {
            kind: workbook.add_format({"num_format": code}) for kind, code in number_formats.items()
        }
        self.total_formats = {
            kind: workbook.add_format({"num_format": code, **total_style})
            for kind, code in number_formats.items()
        }
        self.total_label_format = workbook.add_format(total_style)
        self.title_format = workbook.add_format({"bold": True, "font_size": 14})
        self.note_format = workbook.add_format({"font_color": "#4b5563"})
        self.header_format = workbook.add_format({"bold": True, "bg_color": "#d1fae5"})

    def write_sheet(self, sheet: Sheet) -> None:
        worksheet = self.workbook.add_worksheet(sheet.name)
        worksheet.write_string(0, 0, sheet.name, self.title_format)
        worksheet.write_string(1, 0, sheet.note, self.note_format)
        first_index = FIRST_ROW_INDEX
        if sheet.headers:
            worksheet.write_row(first_index, 0, sheet.headers, self.header_format)
            first_index += 1
            worksheet.freeze_panes(first_index, 0)
        for row_index, row in enumerate(sheet.rows, start=first_index):
            for column_index, cell in enumerate(row):
                self.write_cell(worksheet, row_index, column_index, cell)
        if sheet.summed_indexes and sheet.rows:
            self.write_totals(worksheet, sheet, first_index)
        all_rows = [sheet.headers, *sheet.rows] if sheet.headers else sheet.rows
        for index, cells in enumerate(zip(*all_rows, strict=True)):
            text_width = max((len(cell) + 2 for cell in cells if isinstance(cell, str)), default=0)
            worksheet.set_column(
                index, index, min(max(text_width, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH)
            )

    def write_cell(self, worksheet: Any, row_index: int, column_index: int, cell: Cell) -> None:
        cell_format = self.cell_formats.get(type(cell))
        match cell:
            case str():
                # Unlike `write`, this never makes a formula, a link or a number of the text.
                worksheet.write_string(row_index, column_index, cell)
            case date():
                worksheet.write_datetime(row_index, column_index, cell, cell_format)
            case Percentage(value):
                worksheet.write_number(row_index, column_index, value / 100, cell_format)
            case int() | Decimal():
                worksheet.write_number(row_index, column_index, cell, cell_format)

    def write_totals(self, worksheet: Any, sheet: Sheet, first_index: int) -> None:
        """Each formula has its result, for viewers that do not calculate."""
        row_index = first_index + len(sheet.rows)
        labels = [sheet.total_label, *[None] * (len(sheet.headers) - 1)]
        worksheet.write_row(row_index, 0, labels, self.total_label_format)
        for index in sheet.summed_indexes:
            total = sheet.sum_column(index)
            formula = f"=SUM({xl_range(first_index, index, row_index - 1, index)})"
            worksheet.write_formula(
                row_index, index, formula, self.total_formats[type(total)], total
            )


def render_workbook(sheets: Sequence[Sheet], currency: str) -> bytes:
    buffer = io.BytesIO()
    # `in_memory` keeps guests' names out of temporary files.
    with Workbook(buffer, {"in_memory": True}) as workbook:
        writer = WorkbookWriter(workbook, currency)
        for sheet in sheets:
            writer.write_sheet(sheet)
    return buffer.getvalue()
