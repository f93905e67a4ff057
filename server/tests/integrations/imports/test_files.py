import io
import sys
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import openpyxl
import pytest

from keyrack.integrations.imports.limits import MAX_FILE_SIZE_BYTES, MAX_ROW_COUNT
from keyrack.integrations.imports.reading.files import MAX_XML_SIZE_BYTES
from tests.integrations.imports.support import (
    BOOKING_ROW,
    SHEET_ROW,
    build_csv,
    build_xls,
    build_xlsx,
    list_error_codes,
    load_preview,
    post_preview,
    preview_records,
    save_workbook,
)
from tests.support.clients import read_error, read_field_errors

CLEAN_CSV = build_csv(SHEET_ROW)
SLOVENIAN_CSV = (
    "GOST;SOBA;PRIHOD;ODHOD;Št. odraslih;Cena (€)\r\n"
    "Žiga Kovačič;Unit A;3. 7. 2027;5. 7. 2027;2;1.200,50 €\r\n"
)
TYPED_ROWS = [SHEET_ROW, ["Žiga Kovačič", "Unit A", date(2027, 7, 3), date(2027, 7, 5), 2, 1200.5]]

SAVED_FILES = {
    "semicolons": build_csv(SHEET_ROW, delimiter=";"),
    "byte order mark": CLEAN_CSV.encode("utf-8-sig"),
    "Unicode text": build_csv(SHEET_ROW, delimiter="\t").encode("utf-16"),
    "carriage returns": CLEAN_CSV.replace("\r\n", "\r"),
    "empty rows": CLEAN_CSV + ",,,,,\r\n\r\n",
    "repeated header": CLEAN_CSV + ",".join(SHEET_ROW),
    "Slovenian Excel": SLOVENIAN_CSV,
    "xlsx": build_xlsx(Bookings=TYPED_ROWS),
    "xlsx with a cover sheet": build_xlsx(Cover=[["Vila Jezero"]], Bookings=TYPED_ROWS),
    "xls": build_xls([SHEET_ROW, SHEET_ROW.values()]),
}


@pytest.mark.parametrize("variation", SAVED_FILES)
def test_saved_file_reads_like_the_clean_one(hotel, variation):
    rows = load_preview(hotel, SAVED_FILES[variation])["rows"]

    assert rows == preview_records(hotel, SHEET_ROW)


def test_row_numbers_count_the_title_and_empty_rows(hotel):
    [row] = load_preview(hotel, f"Reservations, 2027\r\n\r\n{CLEAN_CSV}")["rows"]

    assert (row["rowNumber"], row["errors"]) == (4, [])


def test_row_numbers_count_the_empty_rows_at_the_top_of_a_workbook(hotel):
    [row] = load_preview(hotel, build_xlsx(Bookings=[[], [], *TYPED_ROWS]))["rows"]

    assert row["rowNumber"] == 4


def test_numeric_booking_number_has_no_fraction(hotel):
    record = BOOKING_ROW | {"Book number": 4100000001.0}

    [row] = load_preview(hotel, build_xls([record, record.values()]))["rows"]

    assert row["externalReference"] == "4100000001"


def test_numeric_cell_with_three_decimals_is_not_a_thousand(hotel):
    record = SHEET_ROW | {"Price": 126.631}

    [row] = load_preview(hotel, build_xlsx(Bookings=[record, record.values()]))["rows"]

    assert row["totalPrice"] == "126.63"


def test_formula_error_is_not_an_empty_cell(hotel):
    record = SHEET_ROW | {"Price": "#REF!"}

    [row] = load_preview(hotel, build_xlsx(Bookings=[record, record.values()]))["rows"]

    assert list_error_codes(row) == ["invalid_number"]


def test_sheet_index_selects_another_sheet(hotel):
    other_record = SHEET_ROW | {"Guest": "Ana Novak"}
    content = build_xlsx(June=TYPED_ROWS, July=[other_record, other_record.values()])

    preview = load_preview(hotel, content, sheetIndex=1)

    assert preview["sheetNames"] == ["June", "July"]
    assert preview["rows"][0]["mainGuestName"] == "Ana Novak"


def test_owner_assigns_unknown_columns(hotel):
    content = "Chi,Dal,Al\nAna Novak,2027-07-03,2027-07-05\n"

    [row] = load_preview(hotel, content, columns=["mainGuestName", "arrival", "departure"])["rows"]

    assert (row["mainGuestName"], row["departure"]) == ("Ana Novak", "2027-07-05")


def test_first_row_of_a_file_without_a_header_is_kept(hotel):
    content = "Ana Novak,2027-07-03,2027-07-05\nTina Kos,2027-07-05,2027-07-06\n"

    rows = load_preview(hotel, content, columns=["mainGuestName", "arrival", "departure"])["rows"]

    assert [row["mainGuestName"] for row in rows] == ["Ana Novak", "Tina Kos"]


def test_rows_above_a_second_wider_header_are_kept(hotel):
    second_record = SHEET_ROW | {"Guest": "Ana Novak", "Unit": "Unit B", "Note": "Late"}
    content = build_xlsx(Bookings=[*TYPED_ROWS, second_record, second_record.values()])

    rows = load_preview(hotel, content)["rows"]

    assert [row["rowNumber"] for row in rows if not row["errors"]] == [2, 4]


def test_rows_below_a_header_with_other_columns_are_reported(hotel):
    second_table = "Guest,Unit,Arrival,Departure,Price,Adults\nAna,Unit B,2027-07-03,2027-07-05,0,2"

    rows = load_preview(hotel, CLEAN_CSV + second_table)["rows"]

    assert list_error_codes(rows[-1]) == ["other_header"]


def test_rows_below_a_header_with_other_columns_name_no_listing(hotel):
    second_table = "Unit,Guest,Arrival,Departure\nUnit B,Ana,2027-07-03,2027-07-05"

    listings = load_preview(hotel, CLEAN_CSV + second_table)["listings"]

    assert [listing["name"] for listing in listings] == ["Unit A"]


@pytest.mark.parametrize("dates", [",", "TBD,TBD"])
@pytest.mark.parametrize("index", [0, 1])
def test_row_without_dates_is_not_a_header(hotel, dates, index):
    lines = ["Ana,Unit A,2027-07-03,2027-07-05,,", "Tina,Unit A,2027-07-05,2027-07-07,,"]
    lines.insert(index, f"Guest,Apartment,{dates},Phone,Booked")
    content = "\n".join(["Guest,Room,Arrival,Departure,Source,Status", *lines])

    rows = load_preview(hotel, content)["rows"]

    assert [row["rowNumber"] for row in rows if row["errors"]] == [index + 2]


def test_reservation_above_the_header_is_reported(hotel):
    rows = load_preview(hotel, f"Ana,Unit B,2027-07-03,2027-07-05,2,80\n{CLEAN_CSV}")["rows"]

    assert list_error_codes(rows[0]) == ["other_header"]


def test_heading_in_a_file_without_a_header_hides_no_row(hotel):
    content = "Ana,2027-07-03,2027-07-05\nAugust,high,season\nTina,2027-08-05,2027-08-06\n"

    rows = load_preview(hotel, content, columns=["mainGuestName", "arrival", "departure"])["rows"]

    assert [row["mainGuestName"] for row in rows] == ["Ana", "August", "Tina"]


def test_period_above_the_header_is_not_the_table(hotel):
    [row] = load_preview(hotel, f"From,To\n2027-01-01,2027-12-31\n{CLEAN_CSV}")["rows"]

    assert (row["rowNumber"], row["errors"]) == (4, [])


def test_field_in_two_columns_is_refused(hotel):
    response = post_preview(hotel, "Chi,Dal\n", columns=["arrival", "arrival"])

    assert read_field_errors(response) == {"options.columns": "invalid_columns"}


def test_unquoted_decimal_comma_is_reported(hotel):
    [row] = load_preview(hotel, CLEAN_CSV.replace("1200.50", "1200,50"))["rows"]

    assert list_error_codes(row) == ["extra_cells"]


def test_unclosed_quote_is_refused_with_its_row_number(hotel):
    response = post_preview(hotel, CLEAN_CSV + '"Ana Novak,Unit A\r\nTina Kos,Unit B\r\n')

    assert (response.json()["code"], response.json()["rowNumber"]) == ("unclosed_quote", 3)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "empty_file"),
        (b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "unreadable_file"),
        (b"PK\x03\x04 truncated", "unreadable_file"),
        (b"\xd0\xcf\x11\xe0 truncated", "unreadable_file"),
        (b"Confirmation code,Start date,Gross earnings\n", "airbnb_earnings_report"),
        ("Bestätigungs-Code,Startdatum,Bruttoeinkünfte\n", "airbnb_earnings_report"),
    ],
)
def test_unusable_file_is_refused(hotel, content, expected_code):
    assert read_error(post_preview(hotel, content)) == (422, expected_code)


def test_file_above_the_size_limit_is_refused(hotel):
    response = post_preview(hotel, b"x" * (MAX_FILE_SIZE_BYTES + 1))

    assert read_error(response) == (413, "payload_too_large")


def test_file_above_the_row_limit_is_refused(hotel):
    response = post_preview(hotel, "Guest,Unit\n" + "Ana,A\n" * (MAX_ROW_COUNT + 1))

    assert read_error(response) == (413, "payload_too_large")


def test_workbook_that_expands_beyond_the_limit_is_refused(hotel):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(MAX_XML_SIZE_BYTES + 1))

    assert read_error(post_preview(hotel, buffer.getvalue())) == (413, "payload_too_large")


def test_workbook_whose_text_exceeds_the_size_limit_is_refused(hotel):
    content = build_xlsx(Bookings=[["x" * 30_000]] * 400)

    assert read_error(post_preview(hotel, content)) == (413, "payload_too_large")


@pytest.mark.skipif(sys.platform != "linux", reason="The memory limit applies only on Linux")
@pytest.mark.parametrize("address", ["XFD1048576", "AZ1000000"])
def test_workbook_with_a_distant_cell_is_refused(hotel, address):
    workbook = openpyxl.Workbook()
    workbook.active["A1"] = workbook.active[address] = "Guest"

    assert read_error(post_preview(hotel, save_workbook(workbook))) == (413, "payload_too_large")
