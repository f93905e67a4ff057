from tests.integrations.imports.support import SHEET_ROW, build_csv, build_upload
from tests.support.access import OWNER_ONLY, AccessCase, build_property_query


def build_import_request(hotel):
    return build_upload(hotel, build_csv(SHEET_ROW))


ACCESS_CASES = [
    AccessCase("POST /imports/preview", OWNER_ONLY, build_import_request),
    AccessCase("POST /imports", OWNER_ONLY, build_import_request),
    AccessCase("GET /imports/progress", OWNER_ONLY, build_property_query()),
]
