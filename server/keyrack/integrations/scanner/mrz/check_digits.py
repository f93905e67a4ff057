"""Verifies the check digits of an MRZ."""

from collections.abc import Sequence
from itertools import cycle, takewhile
from typing import NamedTuple

from keyrack.integrations.scanner.mrz.layouts import ALPHABET, FILLER, Layout, select_characters

CHARACTER_VALUES = {character: value for value, character in enumerate(ALPHABET)} | {FILLER: 0}
WEIGHTS = (7, 3, 1)


class CheckResults(NamedTuple):
    number: bool
    birth_date: bool
    expiry_date: bool
    composite: bool


def compute_check_digit(characters: str) -> str:
    weighted_characters = zip(characters, cycle(WEIGHTS))
    total = sum(CHARACTER_VALUES[character] * weight for character, weight in weighted_characters)
    return str(total % 10)


def verify_check_digit(text: str, indexes: Sequence[int]) -> bool:
    """Compare the characters at `indexes` with the check digit that follows the last of them."""
    printed_digit = text[indexes[-1] + 1].replace(FILLER, "0")
    return compute_check_digit(select_characters(text, indexes)) == printed_digit


def find_overflow_indexes(text: str, layout: Layout) -> list[int]:
    """A filler instead of the number's check digit means that the number continues."""
    if text[layout.number.stop] != FILLER:
        return []
    return list(takewhile(lambda index: text[index] != FILLER, layout.number_overflow))[:-1]


def verify_number(text: str, layout: Layout) -> bool:
    overflow = find_overflow_indexes(text, layout)
    if not overflow:
        return verify_check_digit(text, layout.number)
    # Issuers disagree on whether the filler between the two parts counts.
    variants = ([*layout.number, *overflow], [*layout.number, layout.number.stop, *overflow])
    return any(verify_check_digit(text, indexes) for indexes in variants)


def verify_check_digits(text: str, layout: Layout) -> CheckResults:
    return CheckResults(
        number=verify_number(text, layout),
        birth_date=verify_check_digit(text, layout.birth_date),
        expiry_date=not layout.expiry_date or verify_check_digit(text, layout.expiry_date),
        composite=verify_check_digit(text, layout.composite),
    )
