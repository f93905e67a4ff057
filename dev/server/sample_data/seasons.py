"""Demand and prices over the year at an Alpine lake."""

from datetime import date
from decimal import Decimal
from functools import cache

from keyrack.core.money import round_amount

# January to December.
OCCUPANCY_BY_MONTH = (0.62, 0.62, 0.5, 0.62, 0.74, 0.85, 0.96, 0.97, 0.83, 0.64, 0.45, 0.66)
PRICE_FACTOR_BY_MONTH = (1, 1, 0.9, 1, 1.1, 1.25, 1.5, 1.5, 1.2, 1, 0.85, 1.1)
FRIDAY_AND_SATURDAY = (5, 6)
HIGH_SEASON_MONTHS = (7, 8)


def get_expected_occupancy(day: date) -> float:
    return OCCUPANCY_BY_MONTH[day.month - 1]


def get_lead_time_exponent(day: date) -> float:
    """A larger exponent means later bookings. Busy months are booked earlier."""
    return 4 - 3.2 * get_expected_occupancy(day)


@cache
def get_seasonal_price(base_price: Decimal, day: date) -> Decimal:
    factor = PRICE_FACTOR_BY_MONTH[day.month - 1]
    if day.isoweekday() in FRIDAY_AND_SATURDAY:
        factor *= 1.12
    return round_amount(5 * round(float(base_price) * factor / 5), "EUR")
