"""Reduces the spellings of a name, such as those of travel documents, to one.

The database function `build_search_text` is generated from these constants. A change to them needs
a migration that replaces the function and recomputes the stored search texts and match keys.
"""

import re
import unicodedata

DROPPED_PUNCTUATION = (
    "'`./-\N{ACUTE ACCENT}\N{LEFT SINGLE QUOTATION MARK}\N{RIGHT SINGLE QUOTATION MARK}"
    "\N{MODIFIER LETTER APOSTROPHE}\N{HYPHEN}\N{NON-BREAKING HYPHEN}\N{EN DASH}"
)
ACCENT_PATTERN = r"[\u0300-\u036f]"
# Documents write "ä" as "ae", "å" as "aa", "ö" and "ø" as "oe", "ü" as "ue", and "đ" as "dj".
DIGRAPH_PATTERN = "(a)[ae]+|([ou])e+|(d)j+"
DIGRAPH_REPLACEMENT = r"\1\2\3"


def pair_letters(letters: str, spellings: str) -> dict[str, str]:
    return dict(zip(letters, spellings.split(" "), strict=True))


# Lower-case text without accents, and its Latin spelling. The entries apply in order.
ROMANIZATIONS = {
    **pair_letters("ßæœøđðþłħŋıə", "ss ae oe o d d th l h n i a"),
    # Greek, after ELOT 743.
    **{f"{vowel}υ{letter}": f"{vowel}f{letter}" for vowel in "αε" for letter in "θκξπσςτφχψ"},
    **{"αυ": "av", "ευ": "ev", "ου": "ou", "γγ": "ng"},
    **pair_letters("αβγδεζηθικλμ", "a v g d e z i th i k l m"),
    **pair_letters("νξοπρσςτυφχψω", "n x o p r s s t y f ch ps o"),
    # Cyrillic, after ICAO 9303.
    **pair_letters("абвгдежзиклмнопрстуф", "a b v g d e zh z i k l m n o p r s t u f"),
    **pair_letters("хцчшщъыэюяєіґђјљњћџ", "kh ts ch sh shch ie y e iu ia ie i g d j lj nj c dz"),
    "ь": "",
}
# Serbian writes these letters as ž, h, c, č and š, unlike ROMANIZATIONS.
SERBIAN_LETTERS, SERBIAN_SPELLINGS = "жхцчшЖХЦЧШ", "zhccszhccs"
SERBIAN_TABLE = str.maketrans(SERBIAN_LETTERS, SERBIAN_SPELLINGS)
PUNCTUATION_TABLE = str.maketrans("", "", DROPPED_PUNCTUATION)


def romanize_text(text: str) -> str:
    """Drop case, accents and punctuation, and write other alphabets in Latin letters."""
    text = unicodedata.normalize("NFKD", text.translate(PUNCTUATION_TABLE)).lower()
    text = re.sub(ACCENT_PATTERN, "", text)
    if not text.isascii():
        for letters, spelling in ROMANIZATIONS.items():
            text = text.replace(letters, spelling)
    return text


def romanize_serbian_text(text: str) -> str:
    return romanize_text(text.translate(SERBIAN_TABLE))


def romanize_name(name: str) -> str:
    """Use the Serbian spelling if `name` has a letter that only Serbian has."""
    is_serbian = re.search("[ђћ]", name, re.IGNORECASE)
    return romanize_serbian_text(name) if is_serbian else romanize_text(name)


def shorten_digraphs(romanized_text: str) -> str:
    """Turn "mueller" into "muller", which is also the romanized "Müller"."""
    return re.sub(DIGRAPH_PATTERN, DIGRAPH_REPLACEMENT, romanized_text)
