"""Turns an uploaded file into sheets of UTF-8 delimited text."""

import io
import json
import signal
import subprocess
import sys
from dataclasses import dataclass
from zipfile import BadZipFile, ZipFile

from charset_normalizer import from_bytes

from keyrack.integrations.imports.errors import FileTooLargeError, UnreadableFileError
from keyrack.integrations.imports.limits import MAX_FILE_SIZE_BYTES
from keyrack.integrations.imports.reading import workbook_converter

XLSX_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
# A sheet's XML is several times as long as the text of its cells.
MAX_XML_SIZE_BYTES = 8 * MAX_FILE_SIZE_BYTES
CONVERSION_TIMEOUT_SECONDS = 30

DEFAULT_CODE_PAGE = "cp1252"
COUNTRIES_BY_CODE_PAGE = {
    "cp874": {"TH"},
    "cp932": {"JP"},
    "cp949": {"KR"},
    "cp950": {"HK", "TW"},
    "cp1250": {"AL", "BA", "CZ", "HR", "HU", "ME", "PL", "RO", "RS", "SI", "SK", "XK"},
    "cp1251": {"BG", "BY", "KG", "KZ", "MK", "RU", "UA"},
    "cp1253": {"CY", "GR"},
    "cp1254": {"AZ", "TR"},
    "cp1255": {"IL"},
    "cp1256": {"AE", "EG", "IQ", "IR", "JO", "OM", "QA", "SA"},
    "cp1257": {"EE", "LT", "LV"},
    "cp1258": {"VN"},
    "gbk": {"CN"},
}


@dataclass(frozen=True)
class Sheet:
    name: str
    content: bytes


def read_sheets(content: bytes, country_code: str) -> list[Sheet]:
    """Detect the file type from `content`, because a phone's picker can omit the extension."""
    if len(content) > MAX_FILE_SIZE_BYTES:
        raise FileTooLargeError
    if content.startswith(XLSX_SIGNATURE):
        check_expanded_size(content)
    if content.startswith((XLSX_SIGNATURE, XLS_SIGNATURE)):
        return read_workbook(content)
    return [Sheet("", decode_text(content, country_code).encode())]


def get_code_page(country_code: str) -> str:
    code_pages = (page for page, codes in COUNTRIES_BY_CODE_PAGE.items() if country_code in codes)
    return next(code_pages, DEFAULT_CODE_PAGE)


def decode_text(content: bytes, country_code: str) -> str:
    encodings = ["utf_8", "utf_16", get_code_page(country_code)]
    # Rows of numbers and punctuation exceed the default threshold for noise.
    matches = from_bytes(content, cp_isolation=encodings, threshold=1)
    # The library can rank a code page above UTF-8 for valid UTF-8 text that has a euro sign.
    match = min(matches, key=lambda item: item.encoding != "utf_8", default=None)
    if match is None or "\x00" in str(match):
        raise UnreadableFileError(f"file is neither a workbook nor text in one of {encodings}.")
    return str(match)


def check_expanded_size(content: bytes) -> None:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            expanded_size = sum(member.file_size for member in archive.infolist())
    except (BadZipFile, NotImplementedError, ValueError):
        raise UnreadableFileError("file is a damaged workbook.") from None
    if expanded_size > MAX_XML_SIZE_BYTES:
        raise FileTooLargeError


def read_workbook(content: bytes) -> list[Sheet]:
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
    return [Sheet(name, text.encode()) for name, text in json.loads(process.stdout).items()]
