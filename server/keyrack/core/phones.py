"""Compares phone numbers that are written in national and in international form."""

import re

from phonenumbers import COUNTRY_CODE_TO_REGION_CODE

CALLING_CODES = frozenset(map(str, COUNTRY_CODE_TO_REGION_CODE))
SEPARATORS = re.compile(r"[^0-9+]+")
# A number with fewer digits is a placeholder, an extension or a fragment.
MIN_PHONE_DIGIT_COUNT = 6
# From this length on, a number without a prefix has lost its "+", as in a spreadsheet.
MIN_INTERNATIONAL_DIGIT_COUNT = 11


def get_national_digits(phone: str) -> str:
    """Drop the calling code and the trunk prefix: "+386 41 555 001" equals "041 555 001"."""
    number = SEPARATORS.sub("", phone)
    digits = number.replace("+", "").lstrip("0")
    has_calling_code = number.startswith(("+", "00")) or (
        not number.startswith("0") and len(digits) >= MIN_INTERNATIONAL_DIGIT_COUNT
    )
    if not has_calling_code:
        return digits
    calling_code = next((digits[:end] for end in (1, 2, 3) if digits[:end] in CALLING_CODES), "")
    return digits.removeprefix(calling_code).lstrip("0")
