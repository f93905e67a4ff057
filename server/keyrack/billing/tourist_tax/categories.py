"""The categories of Slovenia's tourist tax, by their eTurizem code (`ttObracun`)."""

from datetime import date
from typing import Literal

# 13 (campsite guest) expired in 2018.
type TaxCategory = Literal[0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 15, 16, 17, 18, 19]

NO_EXEMPTION = 0
CHILD_UNDER_7 = 1
TEMPORARY_WORKER = 7
AGE_7_TO_18 = 11
PARTIAL_PAYMENT = 15
HALF_RATE_CATEGORIES = (AGE_7_TO_18, 12, 14)

ADULT_AGE = 18
TEMPORARY_WORKER_TAXED_NIGHT_COUNT = 30


def resolve_category(chosen_category: int | None, birth_date: date, arrival: date) -> int:
    """Return `chosen_category`, or the category of the guest's age on `arrival` if it is None."""
    return get_age_category(birth_date, arrival) if chosen_category is None else chosen_category


def get_age_category(birth_date: date, arrival: date) -> int:
    return categorize_age(calculate_age(birth_date, arrival))


def calculate_age(birth_date: date, day: date) -> int:
    is_before_birthday = (day.month, day.day) < (birth_date.month, birth_date.day)
    return day.year - birth_date.year - is_before_birthday


def categorize_age(age: int) -> int:
    if age < 7:
        return CHILD_UNDER_7
    return AGE_7_TO_18 if age < ADULT_AGE else NO_EXEMPTION


def get_payable_pct(category: int, night_index: int, partial_pct: int) -> int:
    if category == NO_EXEMPTION:
        return 100
    if category == TEMPORARY_WORKER:
        return 100 if night_index < TEMPORARY_WORKER_TAXED_NIGHT_COUNT else 0
    if category == PARTIAL_PAYMENT:
        return partial_pct
    return 50 if category in HALF_RATE_CATEGORIES else 0
