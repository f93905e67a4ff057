"""The lines of a bill, which add up to `Reservation.bill_amount`. The PDF prints them too."""

from collections import Counter
from collections.abc import Iterator, Sequence
from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from itertools import islice
from uuid import UUID

from pydantic import Field

from keyrack.core.money import sum_amounts
from keyrack.core.schemas import Schema
from keyrack.models.charges import Charge
from keyrack.models.reservations import CANCELLED_STATUSES, Reservation
from keyrack.models.tax_lines import TaxLine
from keyrack.reports.bills.records import ChargeResponse


class StaySegment(Schema):
    """Consecutive nights in one unit."""

    unit_id: UUID
    unit_name: str
    arrival: date
    departure: date


class BillLineKind(StrEnum):
    ACCOMMODATION = auto()
    DISCOUNT = auto()
    EXTRA = auto()
    FEE = auto()
    TOURIST_TAX = auto()


class BillLine(Schema):
    kind: BillLineKind
    description: str = Field(
        default="", description="The unit's name, the discount's reason or the charge's text."
    )
    quantity: int = Field(default=1, description="Nights, items, or guests times nights.")
    unit_price: Decimal | None = Field(
        default=None, description="Null for a discount, and for nights with different prices."
    )
    amount: Decimal = Field(description="Negative for a discount.")
    pct: Decimal | None = Field(
        default=None, description="A discount's percentage, or the share of the tax rate."
    )
    guest_count: int | None = Field(default=None, description="Set for the tourist tax.")
    charge_id: UUID | None = None


def build_bill_lines(
    reservation: Reservation,
    segments: Sequence[StaySegment],
    charges: Sequence[ChargeResponse],
    tax_lines: Sequence[TaxLine],
) -> list[BillLine]:
    is_cancelled = reservation.status in CANCELLED_STATUSES
    return [
        *([] if is_cancelled else build_accommodation_lines(reservation, segments)),
        *map(build_charge_line, charges),
        *build_tourist_tax_lines(tax_lines),
    ]


def build_accommodation_lines(
    reservation: Reservation, segments: Sequence[StaySegment]
) -> Iterator[BillLine]:
    night_prices = iter(reservation.night_prices)
    for segment in segments:
        prices = list(islice(night_prices, (segment.departure - segment.arrival).days))
        yield BillLine(
            kind=BillLineKind.ACCOMMODATION,
            description=segment.unit_name,
            quantity=len(prices),
            unit_price=prices[0] if len(set(prices)) == 1 else None,
            amount=sum_amounts(prices, reservation.currency),
        )
    if reservation.discount_amount:
        yield BillLine(
            kind=BillLineKind.DISCOUNT,
            description=reservation.discount_reason,
            amount=-reservation.discount_amount,
            pct=reservation.discount_pct,
        )


def build_charge_line(charge: Charge | ChargeResponse) -> BillLine:
    return BillLine(
        kind=BillLineKind(charge.kind),
        description=charge.description,
        quantity=charge.quantity,
        unit_price=charge.unit_price,
        amount=charge.amount,
        charge_id=charge.id,
    )


def build_tourist_tax_lines(tax_lines: Sequence[TaxLine]) -> Iterator[BillLine]:
    """Merge the guests who pay the same for the same nights."""
    guest_counts: Counter[tuple[date, int, int, Decimal]] = Counter()
    for line in sorted(tax_lines, key=lambda line: (-line.payable_pct, line.first_night)):
        key = (line.first_night, line.night_count, line.payable_pct, line.unit_price)
        guest_counts[key] += line.guest_count
    for (_, night_count, payable_pct, unit_price), guest_count in guest_counts.items():
        yield BillLine(
            kind=BillLineKind.TOURIST_TAX,
            quantity=guest_count * night_count,
            unit_price=unit_price,
            amount=unit_price * guest_count * night_count,
            pct=Decimal(payable_pct),
            guest_count=guest_count,
        )
