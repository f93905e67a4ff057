"""The keys under which two records count as one person. A name alone is never such a key."""

import re
import unicodedata
from datetime import date
from difflib import SequenceMatcher
from functools import lru_cache

from keyrack.core.encryption import Cipher
from keyrack.core.phones import MIN_PHONE_DIGIT_COUNT, get_national_digits
from keyrack.core.spelling import romanize_name, shorten_digraphs

# One wrong letter in a word of four.
MIN_WORD_SIMILARITY = 0.75


def normalize_name(name: str) -> str:
    """Drop case, accents, punctuation and word order: "Kovačič, Ana" gives "ana kovacic".

    The stored fingerprints of imported rows contain the result, so it must not change.
    """
    characters = unicodedata.normalize("NFKD", name.casefold())
    unaccented_name = "".join(item for item in characters if not unicodedata.combining(item))
    return " ".join(sorted(re.sub(r"[,.-]", " ", unaccented_name).split()))


# An import asks for each row's name several times in a row.
@lru_cache(maxsize=16)
def split_name(name: str) -> tuple[str, ...]:
    """Return the words of `name` in the spelling that the search uses."""
    return tuple(shorten_digraphs(romanize_name(re.sub(r"[,./-]", " ", name))).split())


def build_name_key(name: str) -> str:
    """Both "MUELLER, JOERG" and "Jörg Müller" give "jorg muller"."""
    return " ".join(sorted(split_name(name)))


def is_same_name(name: str, other_name: str) -> bool:
    """The words can be in another order, or be separated differently, as in "De Vries"."""
    words, other_words = split_name(name), split_name(other_name)
    return sorted(words) == sorted(other_words) or "".join(words) == "".join(other_words)


def omits_middle_names(name: str, first_name: str, last_name: str) -> bool:
    """True for the `name` "Ana Novak", the `first_name` "Ana Marija" and the same `last_name`."""
    given_name, _, middle_names = first_name.partition(" ")
    return bool(middle_names) and is_same_name(name, f"{given_name} {last_name}")


def is_document_name(name: str, first_name: str, last_name: str) -> bool:
    """True if `name` is the name of a document, with or without its middle names."""
    full_name = f"{first_name} {last_name}"
    return is_same_name(name, full_name) or omits_middle_names(name, first_name, last_name)


def is_similar_name(name: str, other_name: str) -> bool:
    """True if the names differ at most by typing errors, initials and omitted words."""
    if is_same_name(name, other_name):
        return True
    words, other_words = sorted((list(split_name(name)), list(split_name(other_name))), key=len)
    # Initials come last, so that none takes the partner of a whole word.
    for word in sorted(words, key=len, reverse=True):
        partners = [other for other in other_words if is_similar_word(word, other)]
        if not partners:
            return False
        other_words.remove(word if word in partners else max(partners, key=len))
    return all(any(len(word) > 1 for word in split_name(item)) for item in (name, other_name))


def is_similar_word(word: str, other_word: str) -> bool:
    short_word, long_word = sorted((word, other_word), key=len)
    if len(short_word) == 1:
        return long_word.startswith(short_word)
    # Mario and Maria, or Ivan and Ivana, are relatives and not misspellings.
    for feminine, masculine in ((word, other_word), (other_word, word)):
        if feminine.endswith("a") and masculine in (feminine[:-1], f"{feminine[:-1]}o"):
            return False
    return SequenceMatcher(a=short_word, b=long_word).ratio() >= MIN_WORD_SIMILARITY


def is_simplified_spelling(name: str, other_name: str) -> bool:
    """True if `name` is `other_name` as a document prints it: "Joerg Mueller" for "Jörg Müller"."""

    def rate_spelling(text: str) -> tuple[int, bool]:
        return len(re.findall(r"[^A-Za-z ,.]", text)), not text.isupper()

    return rate_spelling(name) < rate_spelling(other_name) and is_same_name(name, other_name)


def build_email_key(name: str, email: str | None) -> str | None:
    return f"{build_name_key(name)}|{email.lower()}" if email else None


def build_phone_key(name: str, phone: str | None) -> str | None:
    digits = get_national_digits(phone or "")
    return f"{build_name_key(name)}|{digits}" if len(digits) >= MIN_PHONE_DIGIT_COUNT else None


def list_match_keys(name: str, email: str | None, phone: str | None) -> list[str]:
    return [key for key in (build_email_key(name, email), build_phone_key(name, phone)) if key]


def compute_document_digest(
    cipher: Cipher, *, document_number: str, nationality: str, birth_date: date
) -> str | None:
    """`birth_date` separates a child from the parent whose document was entered for both."""
    if not document_number:
        return None
    characters = re.sub(r"\W", "", document_number.upper())
    return cipher.compute_digest(f"document|{nationality}|{birth_date}|{characters}".encode())
