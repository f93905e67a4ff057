from decimal import Decimal

import pytest
from hypothesis import given, settings, strategies

from keyrack.core.money import split_amount


@pytest.mark.parametrize(
    ("total", "currency", "expected"),
    [
        ("100.00", "EUR", ["33.34", "33.33", "33.33"]),
        ("0.00", "EUR", ["0.00", "0.00", "0.00"]),
        ("1001", "JPY", ["334", "334", "333"]),
        ("1.000", "KWD", ["0.334", "0.333", "0.333"]),
    ],
)
def test_split_amount_puts_remainder_on_first_parts(total, currency, expected):
    assert [str(part) for part in split_amount(Decimal(total), 3, currency)] == expected


@settings(derandomize=True, deadline=None)
@given(strategies.decimals(0, 999_999_999, places=2), strategies.integers(1, 365))
def test_split_amount_parts_add_up_to_total(total, part_count):
    assert sum(split_amount(total, part_count, "EUR")) == total
