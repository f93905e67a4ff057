"""CSV downloads that Excel opens correctly, written with constant memory."""

from collections.abc import AsyncIterable, Iterable, Iterator
from contextlib import ExitStack
from enum import StrEnum
from tempfile import TemporaryFile
from typing import IO

from cryptography.fernet import Fernet
from fastapi.responses import StreamingResponse

from keyrack.core.threads import run_in_thread

BATCH_ROW_COUNT = 1000
LINE_END = "\r\n"
# A spreadsheet runs a text that starts with one of these. A leading apostrophe prevents that, and
# a backslash before each "|" prevents a DDE call.
FORMULA_PREFIXES = tuple("=+-@|%")


class CsvDialect(StrEnum):
    """Excel expects semicolons between cells wherever numbers have a decimal comma."""

    COMMA = "comma"
    SEMICOLON = "semicolon"

    @property
    def delimiter(self) -> str:
        return "," if self is CsvDialect.COMMA else ";"

    @property
    def decimal_separator(self) -> str:
        return "." if self is CsvDialect.COMMA else ","


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def write_chunk(file: IO[bytes], fernet: Fernet, text: str) -> None:
    file.write(fernet.encrypt(text.encode()) + b"\n")


def read_chunks(file: IO[bytes], fernet: Fernet) -> Iterator[bytes]:
    with file:
        file.seek(0)
        for line in file:
            yield fernet.decrypt(line.rstrip())


async def build_csv_response(
    file_name: str, headers: Iterable[str], chunks: AsyncIterable[str], dialect: CsvDialect
) -> CsvResponse:
    """Stream `chunks` of whole lines through a temporary file. `file_name` must be ASCII.

    The file is complete when the request's transaction ends, so a slow download holds no database
    connection, and a failed query is an error response instead of a truncated file.
    """
    # The file holds guest data, so it is encrypted with a key that exists only in memory.
    fernet = Fernet(Fernet.generate_key())
    with ExitStack() as cleanup:
        file = cleanup.enter_context(TemporaryFile())
        # Without a byte order mark, Excel decodes the file in the system's legacy code page.
        write_chunk(file, fernet, f"\N{BYTE ORDER MARK}{dialect.delimiter.join(headers)}{LINE_END}")
        async for chunk in chunks:
            await run_in_thread(write_chunk, file, fernet, chunk)
        # From here on, read_chunks closes the file.
        cleanup.pop_all()
    disposition = f'attachment; filename="{file_name}"'
    return CsvResponse(read_chunks(file, fernet), headers={"Content-Disposition": disposition})
