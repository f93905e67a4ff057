"""Amounts are Decimals with exactly the fraction digits of their currency."""

from collections.abc import Iterable, Sequence
from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from typing import Annotated

from babel.numbers import get_currency_precision
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from keyrack.core.errors import InvalidFieldError

MAX_AMOUNT = Decimal(999_999_999)
MAX_EXPONENT = 20


def validate_exponent(value: Decimal) -> Decimal:
    """A value such as 0e-999999 is within every range, but PostgreSQL cannot represent it."""
    if abs(int(value.as_tuple().exponent)) > MAX_EXPONENT:
        raise PydanticCustomError(
            "too_many_decimals", f"Expected an exponent from -{MAX_EXPONENT} to {MAX_EXPONENT}."
        )
    return value


BoundedExponent = AfterValidator(validate_exponent)

Amount = Annotated[Decimal, Field(ge=0, le=MAX_AMOUNT), BoundedExponent]
# A sum of amounts, which can be negative and can exceed MAX_AMOUNT.
Total = Annotated[Decimal, Field(gt=-(10**15), lt=10**15), BoundedExponent]


@cache
def get_minor_unit(currency: str) -> Decimal:
    """Return 0.01 for EUR and 1 for JPY."""
    return Decimal(1).scaleb(-get_currency_precision(currency))


def round_amount(amount: Decimal | int, currency: str) -> Decimal:
    # Unary plus turns a negative zero into zero.
    return +Decimal(amount).quantize(get_minor_unit(currency), ROUND_HALF_UP)


def validate_amount(amount: Decimal, currency: str, *, field: str) -> Decimal:
    """Return `amount` with the currency's fraction digits. An entered amount is never rounded."""
    rounded_amount = round_amount(amount, currency)
    if rounded_amount != amount:
        raise InvalidFieldError(
            field, "too_many_decimals", f"{field} has more fraction digits than {currency} allows."
        )
    return rounded_amount


def split_amount(total: Decimal, part_count: int, currency: str) -> list[Decimal]:
    """Split `total` equally, with the remainder on the first parts: 33.34, 33.33, 33.33."""
    minor_unit = get_minor_unit(currency)
    quotient, remainder = divmod(int(total / minor_unit), part_count)
    larger_parts = [(quotient + 1) * minor_unit] * remainder
    return larger_parts + [quotient * minor_unit] * (part_count - remainder)


def distribute_amount(total: Decimal, weights: Sequence[Decimal], currency: str) -> list[Decimal]:
    """Split `total` in proportion to `weights`, or equally if they are all 0.

    Each part is rounded down, and the remainder goes to the parts with the largest fractions.
    """
    if not any(weights):
        return split_amount(total, len(weights), currency)
    minor_unit = get_minor_unit(currency)
    minor_unit_count, weight_sum = int(total / minor_unit), sum(weights)
    shares = [divmod(minor_unit_count * weight, weight_sum) for weight in weights]
    parts = [int(quotient) for quotient, _ in shares]
    indexes_by_fraction = sorted(range(len(shares)), key=lambda index: -shares[index][1])
    for index in indexes_by_fraction[: minor_unit_count - sum(parts)]:
        parts[index] += 1
    return [part * minor_unit for part in parts]


def sum_amounts(amounts: Iterable[Decimal], currency: str) -> Decimal:
    return round_amount(sum(amounts), currency)


def calculate_percentage(part: int | Decimal, total: int | Decimal) -> float:
    """Return the percentage with one decimal, rounded half up. It is 0 when `total` is 0."""
    if total == 0:
        return 0.0
    return float((Decimal(part) * 100 / total).quantize(Decimal("0.1"), ROUND_HALF_UP))


def pad_percentage(value: Decimal) -> Decimal:
    """Return `value` with the 2 fraction digits that it is stored with."""
    # Unary plus turns a negative zero into zero.
    return +value.quantize(Decimal("0.01"))


Percentage = Annotated[
    Decimal, Field(ge=0, le=100, decimal_places=2), BoundedExponent, AfterValidator(pad_percentage)
]
