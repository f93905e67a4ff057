"""Finds the table in a sheet, and reads its rows."""

import csv
import io
import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass, replace
from itertools import chain, islice, takewhile
from typing import NamedTuple

from keyrack.integrations.imports.errors import (
    EmptyFileError,
    FileTooLargeError,
    UnclosedQuoteError,
)
from keyrack.integrations.imports.limits import MAX_CELL_COUNT, MAX_COLUMN_COUNT, MAX_ROW_COUNT
from keyrack.integrations.imports.reading.columns import collect_known_fields, find_field
from keyrack.integrations.imports.reading.dates import is_date
from keyrack.integrations.imports.reading.files import Sheet
from keyrack.integrations.imports.schemas import ImportField
from keyrack.integrations.imports.texts import clean_cell

DELIMITERS = ",;\t|"
HEADER_SEARCH_ROW_COUNT = 30
# A row with a single known header can also be a title or a guest's name.
MIN_KNOWN_FIELD_COUNT = 2
# The columns for GUEST_NAME, ARRIVAL and DEPARTURE.
MIN_TABLE_COLUMN_COUNT = 3
# A value can equal the header of a text column ("Apartment", "Phone"), but hardly two of these.
NUMERIC_FIELDS = {
    ImportField.ARRIVAL,
    ImportField.DEPARTURE,
    ImportField.NIGHT_COUNT,
    ImportField.GUEST_COUNT,
    ImportField.ADULTS,
    ImportField.CHILDREN,
    ImportField.TOTAL_PRICE,
    ImportField.NIGHTLY_PRICE,
}
MAX_EXCERPT_LENGTH = 80
DIGIT = re.compile(r"\d")
EMPTY_VALUES = {"", "-", "–", "—", "/", "n/a", "N/A", "NULL", "null"}


@dataclass(frozen=True)
class Table:
    sheet: Sheet
    delimiter: str
    header_row_number: int
    headers: list[str]


class DataRow(NamedTuple):
    row_number: int
    cells: list[str]
    has_other_header: bool


class Record(NamedTuple):
    """The non-empty cells of one row."""

    row_number: int
    cells: dict[ImportField, str]
    # Includes the columns that have no field.
    raw_cells: list[str]
    has_extra_cells: bool
    # The row is above the table's header, or below a later header with other columns.
    has_other_header: bool


def iterate_rows(sheet: Sheet, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    """Yield each non-empty row with its number as a spreadsheet shows it."""
    lines = io.TextIOWrapper(io.BytesIO(sheet.content), encoding="utf-8")
    # The appended line is an empty last row, unless an unclosed quote absorbs it.
    reader = csv.reader(chain(lines, ["\n"]), delimiter=delimiter, skipinitialspace=True)
    row_number = 0
    cells: list[str] = []
    try:
        for row_number, cells in enumerate(reader, start=1):
            if len(cells) > MAX_CELL_COUNT:
                raise FileTooLargeError(f"{MAX_CELL_COUNT} columns")
            if any(map(clean_cell, filter(None, cells))):
                yield row_number, cells
    except csv.Error:
        raise build_quote_error(row_number + 1) from None
    if cells:
        raise build_quote_error(row_number)


def build_quote_error(row_number: int) -> UnclosedQuoteError:
    return UnclosedQuoteError(f"A cell in row {row_number} does not end.", row_number=row_number)


def is_header_row(cells: list[str]) -> bool:
    if any(map(DIGIT.match, cells)) or any(map(is_date, cells)):
        return False
    fields = collect_known_fields(list_excerpts(cells))
    return len(fields) >= MIN_TABLE_COLUMN_COUNT and len(fields & NUMERIC_FIELDS) >= 2


def is_reservation_row(cells: list[str]) -> bool:
    texts = list(filter(None, list_excerpts(cells)))
    return len(texts) >= MIN_TABLE_COLUMN_COUNT and sum(map(is_date, texts)) >= 2


def list_excerpts(cells: list[str]) -> list[str]:
    return [clean_cell(cell)[:MAX_EXCERPT_LENGTH] for cell in cells[:MAX_COLUMN_COUNT]]


def list_candidate_tables(sheet: Sheet, delimiter: str) -> list[Table]:
    """List the candidates of the first table only, because a later header can be wider."""
    tables = []
    has_header = False
    # A wrong `delimiter` can leave quotes unpaired. `iterate_data_rows` reports a real error.
    with suppress(UnclosedQuoteError):
        for row_number, cells in islice(iterate_rows(sheet, delimiter), HEADER_SEARCH_ROW_COUNT):
            if has_header and is_reservation_row(cells):
                break
            has_header = has_header or is_header_row(cells)
            tables.append(Table(sheet, delimiter, row_number, list_excerpts(cells)))
    return tables


def score_header(table: Table) -> tuple[int, int]:
    """Rank by known headers, then by cells without a digit, of which a data row has fewer."""
    fields = collect_known_fields(table.headers)
    known_count = len(fields) if fields & {*NUMERIC_FIELDS, ImportField.GUEST_NAME} else 0
    word_count = sum(bool(re.fullmatch(r"\D+", header)) for header in table.headers)
    return (known_count if known_count >= MIN_KNOWN_FIELD_COUNT else 0, word_count)


def find_table(sheets: list[Sheet]) -> Table:
    """Choose the sheet, the delimiter and the row that give the best header."""
    candidates = (
        table
        for sheet in sheets
        for delimiter in DELIMITERS
        for table in list_candidate_tables(sheet, delimiter)
    )
    table = max(candidates, key=score_header, default=None)
    if table is None:
        raise EmptyFileError("file has no rows.")
    is_among_data = any(map(is_date, table.headers)) or list_rows_above_header(table)
    if is_among_data and score_header(table)[0] == 0:
        # The sheet has no header row, so its first row is a reservation.
        return replace(table, header_row_number=0, headers=[""] * len(table.headers))
    return table


def list_rows_above_header(table: Table) -> list[DataRow]:
    """Return the rows above the header that are reservations instead of titles."""
    rows = iterate_rows(table.sheet, table.delimiter)
    return [
        DataRow(row_number, cells, has_other_header=True)
        for row_number, cells in takewhile(lambda row: row[0] < table.header_row_number, rows)
        if is_reservation_row(cells)
    ]


def has_other_columns(table: Table, header_cells: list[str]) -> bool:
    return any(
        header and other_header and find_field(header) != find_field(other_header)
        for header, other_header in zip(table.headers, list_excerpts(header_cells), strict=False)
    )


def iterate_data_rows(table: Table) -> Iterator[DataRow]:
    """Joined files and printed pages repeat the header, which is skipped."""
    yield from list_rows_above_header(table)
    header_cells = None
    has_other_header = False
    for row_number, cells in iterate_rows(table.sheet, table.delimiter):
        if row_number == table.header_row_number:
            header_cells = cells
        elif row_number < table.header_row_number:
            continue
        elif cells == header_cells or is_header_row(cells):
            has_other_header = has_other_columns(table, cells)
        else:
            yield DataRow(row_number, cells, has_other_header)


def list_examples(table: Table) -> list[str]:
    """Return each column's first value among the first rows."""
    examples = [""] * len(table.headers)
    for _, cells, _ in islice(iterate_data_rows(table), HEADER_SEARCH_ROW_COUNT):
        for index, cell in enumerate(cells[: len(examples)]):
            examples[index] = examples[index] or clean_cell(cell)[:MAX_EXCERPT_LENGTH]
    return examples


def read_texts(cells: list[str], fields: list[ImportField | None]) -> dict[ImportField, str]:
    """Map `fields` to the texts of `cells`. Columns with the same field are joined as lines."""
    texts: dict[ImportField, str] = {}
    for field, cell in zip(fields, cells, strict=False):
        if field and cell and (text := clean_cell(cell)) not in EMPTY_VALUES:
            texts[field] = f"{texts[field]}\n{text}" if field in texts else text
    return texts


def iterate_records(table: Table, fields: list[ImportField | None]) -> Iterator[Record]:
    for index, (row_number, cells, has_other_header) in enumerate(iterate_data_rows(table)):
        if index == MAX_ROW_COUNT:
            raise FileTooLargeError
        extra_text = "".join(cells[len(table.headers) : MAX_COLUMN_COUNT])
        yield Record(
            row_number,
            read_texts(cells, fields),
            raw_cells=cells[:MAX_COLUMN_COUNT],
            has_extra_cells=bool(extra_text.strip()),
            has_other_header=has_other_header,
        )
