"""Normalization of cell texts."""

import re
import unicodedata
from collections.abc import Mapping
from functools import lru_cache

INVISIBLE_CHARACTERS = re.compile("[\x1a\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# Exports put an apostrophe before text that a spreadsheet would read as a formula or a number.
ESCAPED_TEXT = re.compile(r"'[-+=@|%\d]")
IGNORED_KEY_CHARACTERS = re.compile(r"[^\w%]|_")
TEXT_FORMULA = re.compile(r'="(.*)"')


def clean_cell(cell: str) -> str:
    if not (cell.isascii() and cell.isprintable()):
        cell = INVISIBLE_CHARACTERS.sub("", cell).replace("\N{NO-BREAK SPACE}", " ")
        cell = unicodedata.normalize("NFC", cell)
    text = cell.strip()
    return unescape_text(text) if text.startswith(("'", "=")) else text


def unescape_text(text: str) -> str:
    if ESCAPED_TEXT.match(text):
        return text[1:].replace("\\|", "|")
    formula = TEXT_FORMULA.fullmatch(text)
    return formula[1] if formula else text


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


@lru_cache
def build_key(text: str) -> str:
    """Drop case, accents, spaces and punctuation: "Št. noči" gives "stnoci"."""
    return IGNORED_KEY_CHARACTERS.sub("", unicodedata.normalize("NFKD", text.casefold()))


def index_synonyms[Value](synonyms: Mapping[Value, str]) -> dict[str, Value]:
    """Map the key of each of a value's comma-separated synonyms to that value."""
    return {
        build_key(synonym): value for value, text in synonyms.items() for synonym in text.split(",")
    }
