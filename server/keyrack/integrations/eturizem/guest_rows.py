"""A guest as a `row` of `knjigaGostov`."""

import json
from dataclasses import dataclass
from datetime import datetime, time
from decimal import Decimal

from keyrack.billing.tourist_tax.categories import resolve_category
from keyrack.core.encryption import Cipher
from keyrack.integrations.eturizem.arrivals import get_service_time
from keyrack.integrations.eturizem.protocol.problems import Failure
from keyrack.integrations.eturizem.protocol.soap import Row
from keyrack.models.guests import DocumentKind, DocumentType, Guest, RegistrationProblem, Sex
from keyrack.models.registration import GuestRecord
from keyrack.models.reservations import Reservation

MIN_NAME_LENGTH = 2
# `idStDok` is required, with at least 2 characters, also for a child without a document.
MISSING_DOCUMENT_NUMBER = "--"
VALID_STATUS = "1"
CANCELLED_STATUS = "2"
# Later than FIRST_NIGHT_END.
SAME_DAY_DEPARTURE_TIME = time(10)

DOCUMENT_CODES: dict[str | None, str] = {
    DocumentType.PASSPORT: "P",
    DocumentType.ID_CARD: "I",
    DocumentKind.DRIVING_LICENCE: "V",
    DocumentKind.BORDER_PASS: "F",
    DocumentKind.TREATY_TRAVEL_DOCUMENT: "H",
    DocumentKind.FIREARMS_LICENCE: "O",
    DocumentKind.ADMINISTRATIVE_DOCUMENT: "U",
    DocumentKind.CHILD_WITHOUT_DOCUMENT: "L",
}


@dataclass(frozen=True)
class ReportedStay:
    """The values that the rows of one reservation share."""

    reservation: Reservation
    facility_id: int
    arrived_at: datetime
    tax_rate: Decimal

    @property
    def year(self) -> int:
        """The year of the records' key."""
        return get_service_time(self.arrived_at).year


def get_document_name(guest: Guest) -> str | None:
    return guest.document_kind if guest.document_type is DocumentType.OTHER else guest.document_type


def find_unreportable_value(guest: Guest) -> Failure | None:
    """Find a value that the official schema has no representation for."""
    if len(guest.first_name) < MIN_NAME_LENGTH:
        return Failure(RegistrationProblem.INVALID_FIRST_NAME, "firstName has 1 character.")
    if len(guest.last_name) < MIN_NAME_LENGTH:
        return Failure(RegistrationProblem.INVALID_LAST_NAME, "lastName has 1 character.")
    if guest.sex is Sex.UNSPECIFIED:
        return Failure(RegistrationProblem.UNSUPPORTED_SEX, "eTurizem has no value for sex X.")
    if get_document_name(guest) is None:
        return Failure(
            RegistrationProblem.DOCUMENT_KIND_REQUIRED, "documentType other needs documentKind."
        )
    return None


def get_departure_time(reservation: Reservation, arrival_time: datetime) -> datetime:
    """Midnight stands for a date without a time, unless that is not after `arrival_time`."""
    departure = reservation.actual_departure or reservation.departure
    is_same_day = departure == arrival_time.date()
    return datetime.combine(departure, SAME_DAY_DEPARTURE_TIME if is_same_day else time.min)


def build_guest_row(cipher: Cipher, stay: ReportedStay, guest: Guest, record: GuestRecord) -> Row:
    reservation = stay.reservation
    tax_category = resolve_category(guest.tax_category, guest.birth_date, reservation.arrival)
    arrival_time = get_service_time(record.arrived_at)
    return {
        "idNO": str(record.facility_id),
        "zst": str(record.serial_number),
        "ime": guest.first_name,
        "pri": guest.last_name,
        "sp": guest.sex.value,
        "dtRoj": guest.birth_date.isoformat(),
        "drzava": guest.nationality,
        "vrstaDok": DOCUMENT_CODES[get_document_name(guest)],
        "idStDok": cipher.decrypt_text(guest.encrypted_document_number) or MISSING_DOCUMENT_NUMBER,
        "casPrihoda": arrival_time.isoformat(timespec="seconds"),
        "casOdhoda": get_departure_time(reservation, arrival_time).isoformat(timespec="seconds"),
        "status": VALID_STATUS,
        "ttObracun": str(tax_category),
        # The full rate, also for an exempt guest: `ttObracun` carries the reduction.
        "ttVisina": f"{stay.tax_rate:f}",
    }


def get_row_name(row: Row) -> str:
    return f"{row['ime']} {row['pri']}"


def encrypt_row(cipher: Cipher, row: Row) -> bytes:
    return cipher.encrypt_text(json.dumps(row))


def decrypt_row(cipher: Cipher, record: GuestRecord) -> Row:
    row: Row = json.loads(cipher.decrypt_text(record.encrypted_row))
    return row
