"""The total price of a reservation."""

from datetime import date
from decimal import Decimal

from keyrack.core.money import split_amount, validate_amount
from keyrack.inventory.allocations import Allocation
from keyrack.inventory.rate_table import RateTable
from keyrack.models.reservations import Reservation


def calculate_default_price(
    rates: RateTable, allocation: Allocation, from_date: date = date.min
) -> Decimal:
    """Sum the rates of the nights of `allocation` from `from_date` on."""
    nights = allocation.unit_ids_by_night.items()
    prices = (
        rates.get_rate(unit_id, night).price for night, unit_id in nights if night >= from_date
    )
    return sum(prices, Decimal(0))


def calculate_move_price(
    rates: RateTable, reservation: Reservation, moved_allocation: Allocation, from_date: date
) -> Decimal:
    """The nights before `from_date` keep their amounts, and the others take their new rates."""
    has_same_dates = moved_allocation.arrival == reservation.arrival
    kept_amount = sum_amounts_before(reservation, from_date) if has_same_dates else 0
    return kept_amount + calculate_default_price(rates, moved_allocation, from_date)


def apply_entered_price(reservation: Reservation, total_price: Decimal | None) -> None:
    """Set the `totalPrice` of a request. None keeps the price."""
    if total_price is not None:
        reservation.total_price = validate_amount(
            total_price, reservation.currency, field="totalPrice"
        )
        reservation.price_estimated = False


def sum_amounts_before(reservation: Reservation, end_date: date) -> Decimal:
    """Return the part of the total price that belongs to the nights before `end_date`."""
    night_count = (reservation.departure - reservation.arrival).days
    amounts = split_amount(reservation.total_price, night_count, reservation.currency)
    return sum(amounts[: (end_date - reservation.arrival).days], Decimal(0))
