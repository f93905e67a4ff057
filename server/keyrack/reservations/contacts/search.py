"""Finds people by name, phone number, e-mail address or reference.

A searched table stores the result of the database function `build_search_text`: its names and
references and the e-mail address before the "@" in each romanization, the same again with short
digraphs, and the digits of the phone number.
"""

import re

from sqlalchemy import ColumnElement, and_, or_, true

from keyrack.core.phones import MIN_PHONE_DIGIT_COUNT, get_national_digits
from keyrack.core.spelling import (
    DROPPED_PUNCTUATION,
    romanize_serbian_text,
    romanize_text,
    shorten_digraphs,
)
from keyrack.models.contacts import Contact
from keyrack.models.reservations import Reservation

# The trigram index cannot look up a shorter text.
MIN_SELECTIVE_LENGTH = 3
PHONE_PATTERN = re.compile(r"[0-9\s()+./-]*[0-9][\s()./-]*")
# Punctuation separates words only between letters, so a reference with digits stays whole.
WORD_SEPARATOR_PATTERN = re.compile(rf"(?<=[^\W\d])[{re.escape(DROPPED_PUNCTUATION)}](?=[^\W\d])")

type SearchedModel = type[Contact] | type[Reservation]


def match_search_text(model: SearchedModel, text: str) -> ColumnElement[bool]:
    """Require `text` as a number, or else each of its words, in any order."""
    if PHONE_PATTERN.fullmatch(text):
        return or_(match_phone(model, text), match_substring(model, romanize_text(text)))
    words = text.replace(",", " ").split()
    return and_(
        true(),
        *(match_email(model, word) if "@" in word else match_word(model, word) for word in words),
    )


def match_substring(model: SearchedModel, substring: str) -> ColumnElement[bool]:
    return model.search_text.contains(substring, autoescape=True)


def match_word(model: SearchedModel, word: str) -> ColumnElement[bool]:
    conditions = []
    for part in WORD_SEPARATOR_PATTERN.split(word):
        spellings = sorted({romanize_text(part), romanize_serbian_text(part)})
        conditions.append(or_(*(match_spelling(model, spelling) for spelling in spellings)))
    return and_(*conditions)


def match_spelling(model: SearchedModel, spelling: str) -> ColumnElement[bool]:
    short_spelling = shorten_digraphs(spelling)
    # "Joe" must not become "jo", which would match every John.
    is_selective = len(short_spelling) >= MIN_SELECTIVE_LENGTH
    return match_substring(model, short_spelling if is_selective else spelling)


def match_email(model: SearchedModel, address: str) -> ColumnElement[bool]:
    """The index has no domains, because "King" would match each address at booking.com."""
    mailbox = romanize_text(address.partition("@")[0])
    return and_(match_substring(model, mailbox), model.email.icontains(address, autoescape=True))


def match_phone(model: SearchedModel, phone: str) -> ColumnElement[bool]:
    """`phone` can be the start of a number, or any part of it."""
    digits = re.sub(r"[^0-9]", "", phone)
    if len(national_digits := get_national_digits(phone)) >= MIN_PHONE_DIGIT_COUNT:
        return match_substring(model, national_digits)
    unprefixed_digits = digits.lstrip("0")
    is_selective = len(unprefixed_digits) >= MIN_SELECTIVE_LENGTH
    return match_substring(model, unprefixed_digits if is_selective else digits)
