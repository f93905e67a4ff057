"""The price of a reservation's accommodation: its nights' prices minus its discount."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from keyrack.core.errors import InvalidFieldError
from keyrack.core.money import distribute_amount, round_amount, sum_amounts, validate_amount
from keyrack.inventory.allocations import Allocation
from keyrack.inventory.rate_table import RateTable
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.pricing.default_prices import HasGuestCounts, find_extra_guests, price_nights

# The stored price of each night, by its date and its unit's id.
type AgreedPrices = dict[tuple[date, UUID], Decimal]


def get_agreed_prices(allocation: Allocation, night_prices: Sequence[Decimal]) -> AgreedPrices:
    return dict(zip(allocation.unit_ids_by_night.items(), night_prices, strict=True))


def reprice_for_party(
    units: Mapping[UUID, Unit],
    agreed_prices: AgreedPrices,
    previous_party: HasGuestCounts,
    party: HasGuestCounts,
) -> list[Decimal]:
    """Add the difference between the two parties' extra guests to each night, down to 0."""
    prices = []
    for (_, unit_id), price in agreed_prices.items():
        previous_amount = find_extra_guests(units[unit_id], previous_party).amount
        difference = find_extra_guests(units[unit_id], party).amount - previous_amount
        prices.append(price + max(difference, -price))
    return prices


def price_revised_nights(
    property: Property,
    rates: RateTable,
    agreed_prices: AgreedPrices,
    allocation: Allocation,
    party: HasGuestCounts,
) -> list[Decimal]:
    """A night that keeps its date and unit keeps its price. Any other takes its default price."""
    default_prices = price_nights(property, rates, allocation, party)
    nights = zip(allocation.unit_ids_by_night.items(), default_prices, strict=True)
    return [agreed_prices.get(night, default_price.amount) for night, default_price in nights]


def propose_revised_price(
    property: Property,
    rates: RateTable,
    reservation: Reservation,
    stored_allocation: Allocation,
    allocation: Allocation,
) -> Decimal:
    """Return the `total_price` of `reservation` in `allocation`, with the same party."""
    agreed_prices = get_agreed_prices(stored_allocation, reservation.night_prices)
    night_prices = price_revised_nights(property, rates, agreed_prices, allocation, reservation)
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
