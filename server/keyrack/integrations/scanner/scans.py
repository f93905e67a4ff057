"""Reads a guest's fields from a photo or from MRZ text. Nothing is stored."""

from datetime import date

from pydantic.alias_generators import to_camel

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.integrations.scanner.mrz.parsing import Zone, parse_fields, parse_zone_text
from keyrack.integrations.scanner.mrz.reader import read_zone
from keyrack.integrations.scanner.mrz.uncertainty import find_uncertain_fields
from keyrack.integrations.scanner.photos import decode_photo
from keyrack.integrations.scanner.schemas import DocumentScan, DocumentScanRequest, ScannedGuest
from keyrack.integrations.scanner.worker import process_photo


class UnreadableDocumentError(ApiError):
    code = "unreadable_document"


async def scan_document(scope: PropertyScope, request: DocumentScanRequest) -> DocumentScan:
    if request.file and not request.mrz_text:
        zone = await process_photo(scope, request.file, read_photo)
    elif request.mrz_text and not request.file:
        zone = parse_zone_text(request.mrz_text)
    else:
        raise InvalidFieldError("file", "required", "Exactly one of file and mrzText is required.")
    if zone is None:
        raise UnreadableDocumentError("No machine-readable zone was recognized.")
    return build_scan(zone, scope.get_today())


def read_photo(content: bytes) -> Zone | None:
    return read_zone(decode_photo(content))


def build_scan(zone: Zone, today: date) -> DocumentScan:
    fields = parse_fields(zone, today)
    guest = ScannedGuest.model_validate(fields)
    missing_fields = {name for name, value in guest if value is None} - {"address_country"}
    return DocumentScan(
        guest=guest,
        uncertain_fields=sorted(map(to_camel, find_uncertain_fields(zone) | missing_fields)),
        expiry_date=fields.expiry_date,
    )
