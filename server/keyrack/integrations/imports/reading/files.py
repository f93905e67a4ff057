"""Turns an uploaded file into sheets of UTF-8 delimited text."""

import io
import json
import signal
import subprocess
import sys
from dataclasses import dataclass
from zipfile import BadZipFile, ZipFile

from keyrack.integrations.imports.errors import FileTooLargeError, UnreadableFileError
from keyrack.integrations.imports.limits import (
    MAX_FILE_SIZE_BYTES,
    MAX_LINE_COUNT,
    MAX_LINE_SIZE_BYTES,
)
from keyrack.integrations.imports.reading import workbook_converter
from keyrack.integrations.imports.reading.encodings import decode_file
from keyrack.integrations.imports.schemas import TextEncoding

XLSX_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
# A sheet's XML is several times as long as the text of its cells.
MAX_XML_SIZE_BYTES = 8 * MAX_FILE_SIZE_BYTES
CONVERSION_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class Sheet:
    name: str
    content: bytes


def read_sheets(content: bytes, encoding: TextEncoding) -> list[Sheet]:
    """Detect the file type from `content`, because a phone's picker can omit the extension."""
    if len(content) > MAX_FILE_SIZE_BYTES:
        raise FileTooLargeError
    if content.startswith(XLSX_SIGNATURE):
        check_expanded_size(content)
    if content.startswith((XLSX_SIGNATURE, XLS_SIGNATURE)):
        return build_sheets(read_workbook(content))
    return build_sheets({"": decode_file(content, encoding)})


def build_sheets(texts_by_name: dict[str, str]) -> list[Sheet]:
    """Refuse shapes that are slow to read. Trailing empty rows, as Excel saves them, are cut."""
    sheets = [
        Sheet(name, text.rstrip(",;\t|\r\n ").encode()) for name, text in texts_by_name.items()
    ]
    line_count = sum(max(map(sheet.content.count, (b"\n", b"\r"))) for sheet in sheets)
    if line_count > MAX_LINE_COUNT:
        raise FileTooLargeError(f"{MAX_LINE_COUNT} lines")
    if any(
        len(line) > MAX_LINE_SIZE_BYTES for item in sheets for line in item.content.splitlines()
    ):
        raise FileTooLargeError(f"{MAX_LINE_SIZE_BYTES} bytes in one line")
    return sheets


def check_expanded_size(content: bytes) -> None:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            expanded_size = sum(member.file_size for member in archive.infolist())
    except (BadZipFile, NotImplementedError, ValueError):
        raise UnreadableFileError("file is a damaged workbook.") from None
    if expanded_size > MAX_XML_SIZE_BYTES:
        raise FileTooLargeError


def read_workbook(content: bytes) -> dict[str, str]:
    try:
        process = subprocess.run(
            [sys.executable, "-m", workbook_converter.__name__],
            input=content,
            capture_output=True,
            timeout=CONVERSION_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired:
        raise FileTooLargeError from None
    if process.returncode in (workbook_converter.TOO_LARGE_EXIT_CODE, -signal.SIGABRT):
        raise FileTooLargeError
    if process.returncode != 0:
        raise UnreadableFileError("file is not a workbook, is damaged or has a password.")
    return dict(json.loads(process.stdout))
