"""The default price of each night: its rate, the stay discount, then the extra guests."""

from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import NamedTuple, Protocol

from keyrack.core.errors import InvalidFieldError
from keyrack.core.money import MAX_AMOUNT, distribute_amount, round_amount
from keyrack.inventory.allocations import Allocation
from keyrack.inventory.rate_table import RateTable
from keyrack.models.properties import Property
from keyrack.models.units import Unit
from keyrack.pricing.stay_discounts import find_discount_pct

ZERO = Decimal(0)


class HasGuestCounts(Protocol):
    @property
    def adults(self) -> int: ...

    @property
    def children(self) -> int: ...


class Party(NamedTuple):
    adults: int
    children: int = 0
    # The known ages, which only the tourist tax reads.
    child_ages: tuple[int, ...] = ()

    @property
    def size(self) -> int:
        return self.adults + self.children


class ExtraGuests(NamedTuple):
    """The guests beyond a unit's `included_guests`, and what each adds to one night."""

    adult_count: int
    adult_price: Decimal
    child_count: int
    child_price: Decimal

    @property
    def amount(self) -> Decimal:
        return self.adult_count * self.adult_price + self.child_count * self.child_price


class DefaultNightPrice(NamedTuple):
    rate: Decimal
    # This night's share of the stay discount.
    discount: Decimal
    extra_guests: ExtraGuests

    @property
    def amount(self) -> Decimal:
        return self.rate - self.discount + self.extra_guests.amount


def find_extra_guests(unit: Unit, party: HasGuestCounts) -> ExtraGuests:
    """Adults fill `unit.included_guests` first."""
    party_size = party.adults + party.children
    included_count = party_size if unit.included_guests is None else unit.included_guests
    adult_count = max(party.adults - included_count, 0)
    child_count = max(party_size - included_count, 0) - adult_count
    return ExtraGuests(adult_count, unit.extra_adult_price, child_count, unit.extra_child_price)


def price_nights(
    property: Property, rates: RateTable, allocation: Allocation, party: HasGuestCounts
) -> list[DefaultNightPrice]:
    """Price each night of `allocation`. Every quote, booking and estimate starts here."""
    nights = allocation.unit_ids_by_night
    night_rates = [rates.get_rate(unit_id, night).price for night, unit_id in nights.items()]
    discounts = distribute_stay_discount(property, night_rates)
    guests_by_unit_id = {
        unit_id: find_extra_guests(rates.units[unit_id], party) for unit_id in set(nights.values())
    }
    return [
        DefaultNightPrice(rate, discount, guests_by_unit_id[unit_id])
        for rate, discount, unit_id in zip(night_rates, discounts, nights.values(), strict=True)
    ]


def distribute_stay_discount(property: Property, night_rates: Sequence[Decimal]) -> list[Decimal]:
    """The discount is rounded once for the whole stay."""
    pct = find_discount_pct(property, len(night_rates))
    if pct is None:
        return [ZERO] * len(night_rates)
    discount = round_amount(sum(night_rates) * pct / 100, property.currency)
    return distribute_amount(discount, night_rates, property.currency)


def list_amounts(night_prices: Iterable[DefaultNightPrice]) -> list[Decimal]:
    return [night_price.amount for night_price in night_prices]


def validate_default_price(total_price: Decimal) -> None:
    if total_price > MAX_AMOUNT:
        raise InvalidFieldError(
            "totalPrice",
            "amount_too_large",
            f"The default totalPrice ({total_price}) exceeds {MAX_AMOUNT}.",
        )
