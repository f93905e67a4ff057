"""Requests that set up registration and report guests to the stand-in."""

from datetime import UTC, datetime

from dev.server.eturizem.certificates import TEST_ACCOUNT, create_authority, issue_pkcs12_file
from tests.support.clients import read_body

FACILITY_ID = 4711
CERTIFICATE_FILE = issue_pkcs12_file(create_authority(), datetime(2035, 1, 1, tzinfo=UTC))

REPORT_FIELDS = {
    "month": "2027-05-01",
    "facilityId": FACILITY_ID,
    "operatingStatus": 11,
    "extraBedCount": 1,
    "soldNightCount": 15,
    "openDayCount": 31,
}


def build_account_request(hotel, certificate=CERTIFICATE_FILE, **fields):
    data = {"propertyId": hotel.id, **TEST_ACCOUNT, "facilityId": FACILITY_ID, "taxRate": "2.50"}
    files = {"certificate": ("client.p12", certificate)} if certificate else None
    return {"data": data | fields, "files": files}


def put_account(hotel, **fields):
    return hotel.owner.put("/registration/account", **build_account_request(hotel, **fields))


def set_up_registration(hotel, **fields):
    return read_body(put_account(hotel, **fields))


def update_options(hotel, **options):
    return read_body(hotel.owner.put("/registration/settings", {"propertyId": hotel.id, **options}))


def put_tax_rate(hotel, valid_from, amount, **fields):
    body = {"propertyId": hotel.id, "validFrom": valid_from, "amount": amount, **fields}
    return hotel.owner.put("/tax-rates", body)


def save_tax_rate(hotel, valid_from, amount, **fields):
    return read_body(put_tax_rate(hotel, valid_from, amount, **fields))


def set_unit_facility(hotel, unit_id, **fields):
    return read_body(hotel.owner.put(f"/units/{unit_id}/facility", fields))


def post_registration(hotel, guest):
    return hotel.owner.post(f"/guests/{guest['id']}/register")


def register_guest(hotel, guest):
    return read_body(post_registration(hotel, guest))


def reload_guest(hotel, guest):
    return read_body(hotel.owner.get(f"/guests/{guest['id']}"))


def update_guest(hotel, guest, **changes):
    return read_body(hotel.owner.put(f"/guests/{guest['id']}", changes))


def remove_guest(hotel, guest):
    hotel.owner.delete(f"/guests/{guest['id']}").raise_for_status()


def put_tax_category(hotel, guest, category):
    return hotel.owner.put(f"/guests/{guest['id']}/tax-category", {"taxCategory": category})


def put_report(hotel, **fields):
    body = {"propertyId": hotel.id, **REPORT_FIELDS, **fields}
    return hotel.owner.put("/registration/monthly-report", body)


def build_key(serial_number, year=2027, facility_id=FACILITY_ID):
    return (facility_id, year, serial_number)


def find_attention_item(hotel, kind):
    items = hotel.load_resource("/dashboard")["attentionItems"]
    return next((item for item in items if item["kind"] == kind), None)
