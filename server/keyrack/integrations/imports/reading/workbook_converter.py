"""Converts the workbook on standard input to JSON that maps each visible sheet's name to CSV.

It runs as a subprocess. calamine allocates a sheet's whole bounding rectangle, and aborts its
process if that fails, so two distant cells in a tiny file could otherwise end a server worker.
"""

import csv
import io
import json
import sys

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
    load_workbook,
)

from keyrack.integrations.imports.limits import MAX_FILE_SIZE_BYTES

MEMORY_LIMIT_BYTES = 384 * 1024 * 1024
TOO_LARGE_EXIT_CODE = 3


def format_cell(value: object) -> str:
    if isinstance(value, CellError):
        return value.value
    if not isinstance(value, float):
        return str(value)
    # Excel has 15 significant digits. A fourth decimal keeps 1.234 from reading as a thousand.
    text = f"{value:.15g}"
    return f"{text}0" if len(text.partition(".")[2]) == 3 else text


def format_sheet(sheet: CalamineSheet, max_length: int) -> str:
    # Rows above the first used one are kept, so that row numbers equal the sheet's.
    buffer = io.StringIO()
    writer = csv.writer(buffer)
    for row in sheet.iter_rows(preserve_errors=True):
        cells = [format_cell(value) for value in row]
        writer.writerow(cells if any(cells) else [])
        if buffer.tell() > max_length:
            sys.exit(TOO_LARGE_EXIT_CODE)
    return buffer.getvalue()


def convert_workbook(content: bytes) -> dict[str, str]:
    workbook = load_workbook(io.BytesIO(content))
    texts: dict[str, str] = {}
    for metadata in workbook.sheets_metadata:
        if metadata.typ != SheetTypeEnum.WorkSheet or metadata.visible != SheetVisibleEnum.Visible:
            continue
        sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
        if sheet.start is not None:
            used_length = sum(len(text) for text in texts.values())
            texts[sheet.name] = format_sheet(sheet, MAX_FILE_SIZE_BYTES - used_length)
    return texts


if __name__ == "__main__":
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_AS, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    try:
        json.dump(convert_workbook(sys.stdin.buffer.read()), sys.stdout)
    except CalamineError as error:
        sys.exit(TOO_LARGE_EXIT_CODE if "limit exceeded" in str(error) else 1)
