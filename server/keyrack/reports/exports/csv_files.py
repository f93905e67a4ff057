"""CSV downloads that Excel opens correctly, written with constant memory."""

import asyncio
import csv
import io
from collections import namedtuple
from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from contextlib import ExitStack
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from tempfile import TemporaryFile
from typing import IO, Any

from cryptography.fernet import Fernet
from fastapi.responses import StreamingResponse
from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncResult

from keyrack.core.threads import run_in_thread

# Maps each column's header to the function that reads its cell from a row.
type Columns = Mapping[str, Callable[[ResultRow], object]]
# A named tuple of a query's columns, whose attributes are much faster to read than those of a Row.
type ResultRow = Any
BATCH_ROW_COUNT = 1000


class CsvDialect(StrEnum):
    """Excel expects semicolons between cells wherever numbers have a decimal comma."""

    COMMA = "comma"
    SEMICOLON = "semicolon"


DELIMITERS = {CsvDialect.COMMA: ",", CsvDialect.SEMICOLON: ";"}
DECIMAL_SEPARATORS = {CsvDialect.COMMA: ".", CsvDialect.SEMICOLON: ","}
BOOLEAN_TEXTS = {True: "yes", False: "no", None: ""}
FORMULA_PREFIXES = "=+-@|%"


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def escape_formula(text: str) -> str:
    """An apostrophe keeps a spreadsheet from running `text`, and a backslash from calling DDE."""
    return "'" + text.replace("|", "\\|")


def format_column(cells: Sequence[Any], dialect: CsvDialect) -> Sequence[object]:
    """`cells` are None or of one type. That type is checked once, which is much faster."""
    match next((cell for cell in cells if cell is not None), None):
        case str():
            return [
                escape_formula(cell) if cell and cell[0] in FORMULA_PREFIXES else cell
                for cell in cells
            ]
        case Decimal():
            separator = DECIMAL_SEPARATORS[dialect]
            return ["" if cell is None else f"{cell:f}".replace(".", separator) for cell in cells]
        case bool():
            return [BOOLEAN_TEXTS[cell] for cell in cells]
        case _:
            return cells


def format_rows(rows: Iterable[Iterable[object]], dialect: CsvDialect) -> str:
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=DELIMITERS[dialect]).writerows(rows)
    return buffer.getvalue()


def write_chunk(file: IO[bytes], fernet: Fernet, chunk: bytes) -> None:
    file.write(fernet.encrypt(chunk) + b"\n")


def read_chunks(file: IO[bytes], fernet: Fernet) -> Iterator[bytes]:
    with file:
        file.seek(0)
        for line in file:
            yield fernet.decrypt(line.rstrip())


async def write_file(
    fernet: Fernet,
    columns: Columns,
    result: AsyncResult[*tuple[Any, ...]],
    dialect: CsvDialect,
) -> IO[bytes]:
    row_type = namedtuple("ExportRow", list(result.keys()))  # type: ignore[misc]
    with ExitStack() as cleanup:
        file = cleanup.enter_context(TemporaryFile())

        def write_batch(batch: Sequence[Row[*tuple[Any, ...]]]) -> None:
            rows = list(map(row_type._make, batch))
            cells_by_column = (
                format_column(list(map(read_cell, rows)), dialect) for read_cell in columns.values()
            )
            text = format_rows(zip(*cells_by_column, strict=True), dialect)
            write_chunk(file, fernet, text.encode())

        # Without a byte order mark, Excel decodes the file in the system's legacy code page.
        write_chunk(file, fernet, format_rows([columns.keys()], dialect).encode("utf-8-sig"))
        batch = await result.fetchmany(BATCH_ROW_COUNT)
        while batch:
            # PostgreSQL computes the next batch while this one is written.
            write_task = asyncio.create_task(run_in_thread(write_batch, batch))
            try:
                batch = await result.fetchmany(BATCH_ROW_COUNT)
            finally:
                await write_task
        # From here on, read_chunks closes the file.
        cleanup.pop_all()
    return file


async def build_csv_response(
    file_name: str,
    columns: Columns,
    result: AsyncResult[*tuple[Any, ...]],
    dialect: CsvDialect,
) -> CsvResponse:
    """Stream `result` to the client through a temporary file. `file_name` must be ASCII.

    The file is complete when the request's transaction ends, so a slow download holds no database
    connection, and a failed query is an error response instead of a truncated file.
    """
    # The file holds guest data, so it is encrypted with a key that exists only in memory.
    fernet = Fernet(Fernet.generate_key())
    try:
        file = await write_file(fernet, columns, result, dialect)
    finally:
        await result.close()
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return CsvResponse(read_chunks(file, fernet), headers=headers)


@dataclass(frozen=True)
class ExportTable:
    # It takes the result of `build_parameters`.
    query: Select[*tuple[Any, ...]]
    columns: Columns
