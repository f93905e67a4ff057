import csv
import io
import json

import openpyxl
import xlwt

from tests.support.clients import read_body

SHEET_ROW = {
    "Guest": "Žiga Kovačič",
    "Unit": "Unit A",
    "Arrival": "2027-07-03",
    "Departure": "2027-07-05",
    "Adults": "2",
    "Price": "1200.50",
}
PAST_ROW = SHEET_ROW | {"Arrival": "2027-05-01", "Departure": "2027-05-03"}
LATER_ROW = SHEET_ROW | {"Arrival": "2027-07-06", "Departure": "2027-07-08"}
REPRICED_ROW = SHEET_ROW | {"Price": "120"}

BOOKING_ROW = {
    "Book number": "4100000001",
    "Booked by": "Hoffmann, Lena",
    "Guest name(s)": "Lena Hoffmann",
    "Check-in": "2027-07-03",
    "Check-out": "2027-07-05",
    "Booked on": "2027-01-02 13:38:58",
    "Status": "ok",
    "Rooms": "1",
    "Adults": "2",
    "Price": "200 EUR",
    "Commission %": "15",
    "Booker country": "de",
    "Unit type": "Double Room",
}

AIRBNB_ROW = {
    "Confirmation code": "HMABCD1234",
    "Status": "Confirmed",
    "Guest name": "Tom de Vries",
    "# of adults": "2",
    "Start date": "03/07/2027",
    "End date": "05/07/2027",
    "# of nights": "2",
    "Listing": "Unit A",
    "Earnings": "€1,096.50",
}


def build_csv(*records, delimiter=","):
    """Return CSV text whose header is the keys of the first record."""
    buffer = io.StringIO()
    writer = csv.DictWriter(buffer, records[0], delimiter=delimiter)
    writer.writeheader()
    writer.writerows(records)
    return buffer.getvalue()


def save_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_xlsx(**rows_by_sheet_name):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(list(row))
    return save_workbook(workbook)


def build_xls(rows):
    workbook = xlwt.Workbook()
    sheet = workbook.add_sheet("Sheet1")
    for row_index, row in enumerate(rows):
        for column_index, value in enumerate(row):
            sheet.write(row_index, column_index, value)
    return save_workbook(workbook)


def build_upload(hotel, content, **options):
    data = {"propertyId": hotel.id} | ({"options": json.dumps(options)} if options else {})
    file_content = content.encode() if isinstance(content, str) else content
    return {"data": data, "files": {"file": ("bookings.csv", file_content)}}


def post_preview(hotel, content, **options):
    return hotel.owner.post("/imports/preview", **build_upload(hotel, content, **options))


def load_preview(hotel, content, **options):
    return read_body(post_preview(hotel, content, **options))


def preview_records(hotel, *records, **options):
    return load_preview(hotel, build_csv(*records), **options)["rows"]


def import_content(hotel, content, **options):
    return read_body(hotel.owner.post("/imports", **build_upload(hotel, content, **options)))


def import_records(hotel, *records, **options):
    return import_content(hotel, build_csv(*records), **options)


def list_error_codes(row):
    return [error["code"] for error in row["errors"]]


def list_reservations(hotel):
    return hotel.load_resource("/reservations")["items"]


def pick_fields(record, expected):
    return {field: record[field] for field in expected}


def build_decisions(rows, action):
    """Answer each of the previewed `rows` that needs a decision with `action`."""
    return {
        change["reservationId"]: {"version": change["version"], "action": action}
        for row in rows
        if (change := row["change"]) and change["needsDecision"]
    }


def import_with_decision(hotel, action, *records, **options):
    decisions = build_decisions(preview_records(hotel, *records, **options), action)
    return import_records(hotel, *records, decisions=decisions, **options)


def list_differences(row):
    return [
        (item["field"], item["storedValue"], item["fileValue"])
        for item in row["change"]["differences"]
    ]


def list_stored_values(hotel, *fields):
    return sorted(tuple(item[field] for field in fields) for item in list_reservations(hotel))
