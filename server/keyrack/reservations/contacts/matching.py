"""The keys under which two records count as one person. A name alone is never such a key."""

import re
import unicodedata
from datetime import date

from keyrack.core.encryption import Cipher

# A `phone` with fewer digits is a placeholder or an extension, and gets no `phone_key`.
MIN_PHONE_DIGIT_COUNT = 6


def normalize_name(name: str) -> str:
    """Drop case, accents, punctuation and word order: "Kovačič, Ana" gives "ana kovacic"."""
    characters = unicodedata.normalize("NFKD", name.casefold())
    unaccented_name = "".join(item for item in characters if not unicodedata.combining(item))
    return " ".join(sorted(re.sub(r"[,.-]", " ", unaccented_name).split()))


def is_same_name(name: str, other_name: str) -> bool:
    return normalize_name(name) == normalize_name(other_name)


def build_email_key(name: str, email: str | None) -> str | None:
    return f"{normalize_name(name)}|{email.lower()}" if email else None


def build_phone_key(name: str, phone: str | None) -> str | None:
    """Only the digits count, and the prefixes "+" and "00" are equal."""
    digits = re.sub(r"\D", "", phone or "").lstrip("0")
    return f"{normalize_name(name)}|{digits}" if len(digits) >= MIN_PHONE_DIGIT_COUNT else None


def compute_document_digest(
    cipher: Cipher, *, document_number: str, nationality: str, birth_date: date
) -> str | None:
    """`birth_date` separates a child from the parent whose document was entered for both."""
    if not document_number:
        return None
    characters = re.sub(r"\W", "", document_number.upper())
    return cipher.compute_digest(f"document|{nationality}|{birth_date}|{characters}".encode())
