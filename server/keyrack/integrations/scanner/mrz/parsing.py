"""Converts the characters of an MRZ to a guest's fields."""

from collections.abc import Sequence, Set
from dataclasses import dataclass
from datetime import date
from functools import cached_property

from keyrack.integrations.scanner.mrz import values
from keyrack.integrations.scanner.mrz.check_digits import (
    CheckResults,
    find_overflow_indexes,
    verify_check_digits,
)
from keyrack.integrations.scanner.mrz.layouts import (
    ALPHABET,
    FILLER,
    LAYOUTS,
    Layout,
    select_characters,
)
from keyrack.models.guests import DocumentType, Sex

NAME_SEPARATOR = FILLER * 2
NAME_TERMINATOR = FILLER * 3
DOCUMENT_CODE_LETTERS = ("P", "V", *values.CARD_CODE_LETTERS)
# One wrong character fails its field's check and the composite check.
MAX_FAILED_CHECK_COUNT = 2


@dataclass(frozen=True, repr=False)
class Zone:
    layout: Layout
    text: str
    # The characters that the photo does not show clearly.
    uncertain_indexes: Set[int] = frozenset()

    @cached_property
    def checks(self) -> CheckResults:
        return verify_check_digits(self.text, self.layout)

    def count_failed_checks(self) -> int:
        return self.checks.count(False)

    def is_plausible(self) -> bool:
        return (
            self.text.startswith(self.layout.prefix or DOCUMENT_CODE_LETTERS)
            and self.text[self.layout.number.start] != FILLER
            and self.count_failed_checks() <= MAX_FAILED_CHECK_COUNT
        )

    def get_characters(self, indexes: Sequence[int]) -> str:
        return select_characters(self.text, indexes)


@dataclass(frozen=True, repr=False)
class DocumentFields:
    first_name: str | None
    last_name: str | None
    birth_date: date | None
    sex: Sex | None
    nationality: str | None
    document_type: DocumentType
    document_number: str
    expiry_date: date | None


def parse_zone_text(mrz_text: str) -> Zone | None:
    """Identify the format of `mrz_text`, in which case and whitespace are ignored."""
    text = "".join(mrz_text.split()).upper()
    if not set(text) <= set(ALPHABET):
        return None
    layouts = [layout for layout in LAYOUTS if layout.line_count * layout.line_length == len(text)]
    zones = [Zone(layout, text) for layout in layouts]
    return min(filter(Zone.is_plausible, zones), key=Zone.count_failed_checks, default=None)


def limit_range(text: str, indexes: range, terminator: str) -> range:
    """Cut `indexes` after the first `terminator` in them."""
    index = text.find(terminator, indexes.start, indexes.stop)
    return indexes if index < 0 else range(indexes.start, index + len(terminator))


def locate_fields(zone: Zone) -> dict[str, Sequence[int]]:
    """Return the indexes of the characters that each guest field is read from."""
    layout, text = zone.layout, zone.text
    surname = limit_range(text, layout.name, NAME_SEPARATOR)
    given_names = layout.given_names or range(surname.stop, layout.name.stop)
    return {
        "first_name": limit_range(text, given_names, NAME_TERMINATOR),
        "last_name": surname,
        "birth_date": layout.birth_date,
        "sex": layout.sex,
        "nationality": layout.nationality,
        "document_type": layout.document_code,
        "document_number": [*layout.number, *find_overflow_indexes(text, layout)],
    }


def parse_fields(zone: Zone, today: date) -> DocumentFields:
    fields = {name: zone.get_characters(indexes) for name, indexes in locate_fields(zone).items()}
    expiry_date = values.parse_expiry_date(zone.get_characters(zone.layout.expiry_date), today)
    return DocumentFields(
        first_name=values.parse_name(fields["first_name"]),
        last_name=values.parse_name(fields["last_name"]),
        birth_date=values.parse_date(fields["birth_date"], today),
        sex=values.parse_sex(fields["sex"]),
        nationality=values.COUNTRIES_BY_MRZ_CODE.get(fields["nationality"]),
        document_type=values.parse_document_type(
            fields["document_type"],
            is_issued_to_national=zone.get_characters(zone.layout.issuer) == fields["nationality"],
        ),
        document_number=fields["document_number"].replace(FILLER, ""),
        expiry_date=expiry_date if zone.checks.expiry_date else None,
    )
