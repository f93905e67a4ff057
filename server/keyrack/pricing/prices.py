"""The price of a reservation's accommodation: its nights' prices minus its discount."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from keyrack.core.errors import InvalidFieldError
from keyrack.core.money import distribute_amount, round_amount, sum_amounts, validate_amount
from keyrack.inventory.allocations import Allocation
from keyrack.inventory.rate_table import RateTable
from keyrack.models.reservations import Reservation


def price_nights(rates: RateTable, allocation: Allocation) -> list[Decimal]:
    """Return the rate of each night of `allocation`."""
    nights = allocation.unit_ids_by_night.items()
    return [rates.get_rate(unit_id, night).price for night, unit_id in nights]


def calculate_default_price(rates: RateTable, allocation: Allocation) -> Decimal:
    return sum(price_nights(rates, allocation), Decimal(0))


def price_revised_nights(
    rates: RateTable,
    reservation: Reservation,
    stored_allocation: Allocation,
    allocation: Allocation,
) -> list[Decimal]:
    """A night that keeps its date and unit keeps its price. Any other night takes its rate."""
    stored_nights = stored_allocation.unit_ids_by_night.items()
    stored_prices = dict(zip(stored_nights, reservation.night_prices, strict=True))
    nights = zip(allocation.unit_ids_by_night.items(), price_nights(rates, allocation), strict=True)
    return [stored_prices.get(night, rate) for night, rate in nights]


def propose_revised_price(
    rates: RateTable,
    reservation: Reservation,
    stored_allocation: Allocation,
    allocation: Allocation,
) -> Decimal:
    night_prices = price_revised_nights(rates, reservation, stored_allocation, allocation)
    return calculate_total_price(reservation, night_prices)


def calculate_total_price(reservation: Reservation, night_prices: Sequence[Decimal]) -> Decimal:
    return sum(night_prices) - calculate_discount(reservation, night_prices)


def calculate_discount(reservation: Reservation, night_prices: Sequence[Decimal]) -> Decimal:
    """Return the discount of `reservation` on `night_prices`, which is at most their sum."""
    full_price = sum_amounts(night_prices, reservation.currency)
    if reservation.discount_pct is None:
        return min(reservation.discount_amount, full_price)
    return round_amount(full_price * reservation.discount_pct / 100, reservation.currency)


def apply_entered_price(reservation: Reservation, total_price: Decimal | None) -> None:
    """Set the `totalPrice` of a request. None keeps the price."""
    if total_price is not None:
        reservation.total_price = validate_amount(
            total_price, reservation.currency, field="totalPrice"
        )
        reservation.price_estimated = False


def apply_night_prices(reservation: Reservation, night_prices: Sequence[Decimal]) -> None:
    """Store `night_prices`, scaled if they do not result in `total_price`.

    Scaling turns a percentage discount into its current amount.
    """
    if calculate_total_price(reservation, night_prices) != reservation.total_price:
        full_price = reservation.total_price + reservation.discount_amount
        night_prices = distribute_amount(full_price, night_prices, reservation.currency)
        reservation.discount_pct = None
    reservation.night_prices = list(night_prices)
    reservation.discount_amount = calculate_discount(reservation, night_prices)


@dataclass(frozen=True)
class DiscountInput:
    """`pct` takes precedence over `amount`. An `amount` of 0 removes the discount."""

    amount: Decimal = Decimal(0)
    pct: Decimal | None = None
    reason: str = ""


def apply_discount(reservation: Reservation, values: DiscountInput) -> None:
    """Replace the discount, and set `total_price` accordingly."""
    amount = validate_amount(values.amount, reservation.currency, field="amount")
    full_price = sum(reservation.night_prices)
    if amount > full_price:
        raise InvalidFieldError(
            "amount",
            "discount_exceeds_price",
            f"amount ({amount}) exceeds the price of the accommodation ({full_price}).",
        )
    reservation.discount_amount = amount
    reservation.discount_pct = values.pct
    reservation.discount_reason = values.reason if amount or values.pct else ""
    reservation.discount_amount = calculate_discount(reservation, reservation.night_prices)
    reservation.total_price = full_price - reservation.discount_amount
    reservation.price_estimated = False
