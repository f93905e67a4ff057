"""Converts single MRZ fields to the values of a guest. An unknown value is None."""

from datetime import date

import pycountry

from keyrack.integrations.scanner.mrz.layouts import FILLER
from keyrack.models.guests import DocumentType, Sex

COUNTRIES_BY_MRZ_CODE: dict[str, str] = {
    **{country.alpha_3: country.alpha_2 for country in pycountry.countries},
    **dict.fromkeys(("GBD", "GBN", "GBO", "GBP", "GBS"), "GB"),
    **dict.fromkeys(("RKS", "UNK"), "XK"),
    "D<<": "DE",
    "SI<": "SI",
}
CARD_CODE_LETTERS = ("A", "C", "I")
RESIDENCE_PERMIT_CODES = ("AR", "CR", "IR")
MAX_VALIDITY_YEARS = 50


def parse_name(characters: str) -> str | None:
    return " ".join(characters.replace(FILLER, " ").split()).title() or None


def parse_sex(character: str) -> Sex | None:
    return Sex(character) if character in Sex else None


def parse_date(characters: str, max_date: date) -> date | None:
    """YYMMDD has no century, so this returns the latest such date up to `max_date`."""
    for century in ("20", "19"):
        try:
            candidate = date.fromisoformat(century + characters)
        except ValueError:
            continue
        if candidate <= max_date:
            return candidate
    return None


def parse_expiry_date(characters: str, today: date) -> date | None:
    return parse_date(characters, date(today.year + MAX_VALIDITY_YEARS, 12, 31))


def parse_document_type(code: str, *, is_issued_to_national: bool) -> DocumentType:
    if code.startswith("P"):
        return DocumentType.PASSPORT
    is_card = code.startswith(CARD_CODE_LETTERS) and code not in RESIDENCE_PERMIT_CODES
    return DocumentType.ID_CARD if is_card and is_issued_to_national else DocumentType.OTHER
