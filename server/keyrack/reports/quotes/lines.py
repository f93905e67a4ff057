"""The lines of a quote."""

from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from decimal import Decimal
from enum import StrEnum, auto

from pydantic import Field

from keyrack.core.schemas import Schema
from keyrack.models.charges import Charge
from keyrack.models.tax_lines import TaxLine
from keyrack.pricing.default_prices import ZERO, DefaultNightPrice
from keyrack.reports.bills.lines import build_tourist_tax_lines


class QuoteLineKind(StrEnum):
    # The nights of a changed reservation that keep their price.
    AGREED_NIGHTS = auto()
    # What a changed party adds to, or takes from, AGREED_NIGHTS.
    PARTY_CHANGE = auto()
    NIGHTS = auto()
    STAY_DISCOUNT = auto()
    EXTRA_ADULTS = auto()
    EXTRA_CHILDREN = auto()
    # The discount that a user gave on the bill of a changed reservation.
    DISCOUNT = auto()
    EXTRA = auto()
    TOURIST_TAX = auto()


class QuoteLine(Schema):
    kind: QuoteLineKind
    description: str = Field(default="", description="An extra's name or a discount's reason.")
    quantity: int = Field(default=1, description="Nights, items, or guests times nights.")
    unit_price: Decimal | None = Field(
        default=None, description="Null for a discount, and for nights with different prices."
    )
    amount: Decimal = Field(description="Negative for a discount.")
    pct: Decimal | None = Field(
        default=None, description="A discount's percentage, or the share of the tax rate."
    )
    guest_count: int | None = Field(default=None, description="Set for extra guests and the tax.")


def sum_lines(lines: Iterable[QuoteLine]) -> Decimal:
    return sum((line.amount for line in lines), ZERO)


def build_night_line(kind: QuoteLineKind, prices: Sequence[Decimal]) -> QuoteLine:
    unit_price = prices[0] if len(set(prices)) == 1 else None
    return QuoteLine(kind=kind, quantity=len(prices), unit_price=unit_price, amount=sum(prices))


def build_default_price_lines(
    nights: Sequence[DefaultNightPrice], discount_pct: Decimal | None
) -> Iterator[QuoteLine]:
    if not nights:
        return
    yield build_night_line(QuoteLineKind.NIGHTS, [night.rate for night in nights])
    if discount := sum(night.discount for night in nights):
        yield QuoteLine(kind=QuoteLineKind.STAY_DISCOUNT, amount=-discount, pct=discount_pct)
    for guests, night_count in Counter(night.extra_guests for night in nights).items():
        for kind, guest_count, unit_price in [
            (QuoteLineKind.EXTRA_ADULTS, guests.adult_count, guests.adult_price),
            (QuoteLineKind.EXTRA_CHILDREN, guests.child_count, guests.child_price),
        ]:
            if guest_count and unit_price:
                yield QuoteLine(
                    kind=kind,
                    quantity=guest_count * night_count,
                    unit_price=unit_price,
                    amount=guest_count * night_count * unit_price,
                    guest_count=guest_count,
                )


def build_extra_line(charge: Charge, quantity: int) -> QuoteLine:
    return QuoteLine(
        kind=QuoteLineKind.EXTRA,
        description=charge.description,
        quantity=quantity,
        unit_price=charge.unit_price,
        amount=charge.unit_price * quantity,
    )


def build_tax_quote_lines(tax_lines: Sequence[TaxLine]) -> list[QuoteLine]:
    return [QuoteLine.model_validate(dict(line)) for line in build_tourist_tax_lines(tax_lines)]
