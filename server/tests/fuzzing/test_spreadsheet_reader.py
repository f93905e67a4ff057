import pytest
from hypothesis import given, strategies

from tests.fuzzing.support import limit_examples, mutate_sample
from tests.integrations.imports.support import (
    AIRBNB_ROW,
    BOOKING_ROW,
    SHEET_ROW,
    build_csv,
    build_upload,
    build_xls,
    build_xlsx,
)

FULL_ROW = SHEET_ROW | dict.fromkeys(
    ["Nights", "Children", "Channel", "Commission", "Currency", "Phone", "Email", "Note"], ""
)
RECORDS = [FULL_ROW, BOOKING_ROW, AIRBNB_ROW]
CSV_FILES = [
    build_csv(record).encode(encoding) for record in RECORDS for encoding in ("utf-8", "utf-16")
]
SHEET_ROWS = [SHEET_ROW.keys(), SHEET_ROW.values()]
WORKBOOKS = [build_xls(SHEET_ROWS), build_xlsx(Bookings=SHEET_ROWS)]

UNUSUAL_CELLS = ["0", "-1", "²", "NaN", "1e999", "9" * 40, "9" * 5000, "0001-01-01", "9999-12-31"]
CELLS = (
    strategies.sampled_from(UNUSUAL_CELLS)
    | strategies.text("0123456789.,-/: %€")
    | strategies.text()
)
FRAGMENTS = strategies.binary(min_size=1, max_size=4)


@strategies.composite
def generate_record(draw):
    record = draw(strategies.sampled_from(RECORDS))
    return record | {draw(strategies.sampled_from(list(record))): draw(CELLS)}


@pytest.fixture
def post_import(hotel, discard_writes):
    discard_writes()
    return lambda content: hotel.owner.post("/imports", **build_upload(hotel, content))


@limit_examples(40)
@given(record=generate_record())
def test_unusual_cell_is_imported_or_refused(post_import, record):
    assert post_import(build_csv(record)).status_code in (200, 422)


@limit_examples(40)
@given(content=mutate_sample(CSV_FILES, FRAGMENTS))
def test_damaged_csv_file_is_imported_or_refused(post_import, content):
    assert post_import(content).status_code in (200, 422)


@limit_examples(15)
@given(content=mutate_sample(WORKBOOKS, FRAGMENTS))
def test_damaged_workbook_is_imported_or_refused(post_import, content):
    assert post_import(content).status_code in (200, 413, 422)
