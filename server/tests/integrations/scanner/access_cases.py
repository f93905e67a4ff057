from tests.support.access import OWNER_AND_STAFF, AccessCase
from tests.support.documents import build_files, build_mrz_text, create_blank_image, store_copy


def add_guest(hotel):
    return hotel.add_guest(hotel.create_reservation())


def build_scan_request(hotel):
    return {"data": {"propertyId": hotel.id, "mrzText": build_mrz_text()}}


def build_upload_request(hotel):
    guest = add_guest(hotel)
    return {"path_params": {"id": guest["id"]}, "files": build_files(create_blank_image())}


def build_list_request(hotel):
    return {"params": {"guestId": add_guest(hotel)["id"]}}


def build_copy_request(hotel):
    return {"path_params": {"id": store_copy(hotel, add_guest(hotel))["id"]}}


ACCESS_CASES = [
    AccessCase("POST /document-scans", OWNER_AND_STAFF, build_scan_request),
    AccessCase("PUT /guests/{id}/document-copy", OWNER_AND_STAFF, build_upload_request),
    AccessCase("GET /document-copies", OWNER_AND_STAFF, build_list_request),
    AccessCase("GET /document-copies/{id}", OWNER_AND_STAFF, build_copy_request),
    AccessCase("DELETE /document-copies/{id}", OWNER_AND_STAFF, build_copy_request),
]
