"""CSV downloads that Excel opens correctly, written with constant memory."""

import io
from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from contextlib import ExitStack
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from tempfile import TemporaryFile
from typing import IO, Any

from cryptography.fernet import Fernet
from defusedcsv import csv
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse
from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncResult

# Maps each column's header to the function that reads its cell from a row.
type Columns[Row] = Mapping[str, Callable[[Row], object]]
type ResultRow = Row[*tuple[Any, ...]]
BATCH_ROW_COUNT = 1000


class CsvDialect(StrEnum):
    """Excel expects semicolons between cells wherever numbers have a decimal comma."""

    COMMA = "comma"
    SEMICOLON = "semicolon"


DELIMITERS = {CsvDialect.COMMA: ",", CsvDialect.SEMICOLON: ";"}
DECIMAL_SEPARATORS = {CsvDialect.COMMA: ".", CsvDialect.SEMICOLON: ","}


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def format_cell(value: object, dialect: CsvDialect) -> object:
    if isinstance(value, Decimal):
        return f"{value:f}".replace(".", DECIMAL_SEPARATORS[dialect])
    if isinstance(value, bool):
        return "yes" if value else "no"
    return value


def format_rows(rows: Iterable[Iterable[object]], dialect: CsvDialect) -> str:
    """defusedcsv puts an apostrophe before text that a spreadsheet would run as a formula."""
    buffer = io.StringIO()
    writer = csv.writer(buffer, delimiter=DELIMITERS[dialect])
    writer.writerows([format_cell(value, dialect) for value in row] for row in rows)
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
    columns: Columns[ResultRow],
    result: AsyncResult[*tuple[Any, ...]],
    dialect: CsvDialect,
) -> IO[bytes]:
    with ExitStack() as cleanup:
        file = cleanup.enter_context(TemporaryFile())

        def write_batch(batch: Sequence[ResultRow]) -> None:
            rows = ([read_cell(row) for read_cell in columns.values()] for row in batch)
            write_chunk(file, fernet, format_rows(rows, dialect).encode())

        # Without a byte order mark, Excel decodes the file in the system's legacy code page.
        write_chunk(file, fernet, format_rows([columns.keys()], dialect).encode("utf-8-sig"))
        async for batch in result.partitions(BATCH_ROW_COUNT):
            await run_in_threadpool(write_batch, batch)
        # From here on, read_chunks closes the file.
        cleanup.pop_all()
    return file


async def build_csv_response(
    file_name: str,
    columns: Columns[ResultRow],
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
    columns: Columns[ResultRow]
