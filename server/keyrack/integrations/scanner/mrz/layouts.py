"""The MRZ formats. Every index refers to the concatenated lines."""

from collections.abc import Sequence
from dataclasses import dataclass
from string import ascii_uppercase, digits

FILLER = "<"
ALPHABET = digits + ascii_uppercase + FILLER
CHARACTER_CLASSES = {
    "A": ascii_uppercase + FILLER,
    "9": digits + FILLER,
    "S": "FMX" + FILLER,
    "*": ALPHABET,
}
ABSENT = range(0)


@dataclass(frozen=True)
class Layout:
    """A check digit follows `number`, `birth_date` and `expiry_date`."""

    # One key of CHARACTER_CLASSES per character.
    line_patterns: tuple[str, ...]
    name: range
    number: range
    birth_date: range
    sex: range
    expiry_date: range
    nationality: range
    # The characters that the final check digit covers.
    composite: Sequence[int]
    # Continues a document number of more than 9 characters.
    number_overflow: range = ABSENT
    # Present only if `name` holds the surname alone.
    given_names: range = ABSENT
    prefix: str = ""
    document_code: range = range(2)
    issuer: range = range(2, 5)

    @property
    def line_count(self) -> int:
        return len(self.line_patterns)

    @property
    def line_length(self) -> int:
        return len(self.line_patterns[0])


TD1 = Layout(
    line_patterns=("AAAAA*********9" + "*" * 15, "9999999S9999999AAA" + "*" * 11 + "9", "A" * 30),
    name=range(60, 90),
    number=range(5, 14),
    birth_date=range(30, 36),
    sex=range(37, 38),
    expiry_date=range(38, 44),
    nationality=range(45, 48),
    composite=(*range(5, 37), *range(38, 45), *range(48, 59)),
    number_overflow=range(15, 30),
)
TD2 = Layout(
    line_patterns=("A" * 36, "*********9AAA9999999S9999999*******9"),
    name=range(5, 36),
    number=range(36, 45),
    birth_date=range(49, 55),
    sex=range(56, 57),
    expiry_date=range(57, 63),
    nationality=range(46, 49),
    composite=(*range(36, 46), *range(49, 56), *range(57, 71)),
    number_overflow=range(64, 71),
)
TD3 = Layout(
    line_patterns=("A" * 44, "*********9AAA9999999S9999999" + "*" * 14 + "99"),
    name=range(5, 44),
    number=range(44, 53),
    birth_date=range(57, 63),
    sex=range(64, 65),
    expiry_date=range(65, 71),
    nationality=range(54, 57),
    composite=(*range(44, 54), *range(57, 64), *range(65, 87)),
)
# Issued until 2021. It has the size of TD2, but other fields.
FRENCH_ID_CARD = Layout(
    line_patterns=("A" * 30 + "*" * 6, "*" * 12 + "9" + "A" * 14 + "9999999S9"),
    name=range(5, 30),
    given_names=range(49, 63),
    number=range(36, 48),
    birth_date=range(63, 69),
    sex=range(70, 71),
    expiry_date=ABSENT,
    nationality=range(2, 5),
    composite=range(71),
    prefix="IDFRA",
)
LAYOUTS = (TD1, TD2, TD3, FRENCH_ID_CARD)


def select_characters(text: str, indexes: Sequence[int]) -> str:
    return "".join(text[index] for index in indexes)
