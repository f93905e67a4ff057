from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.money import BoundedExponent
from keyrack.core.schemas import Schema

MAX_UNTAXED_STAY_COUNT = 50

RateAmount = Annotated[Decimal, Field(gt=0, le=100, decimal_places=2), BoundedExponent]


class TaxRateResponse(Schema):
    id: UUID
    valid_from: date
    amount: Decimal
    partial_pct: int


class TaxAmounts(Schema):
    municipal_amount: Decimal
    promotion_amount: Decimal
    amount: Decimal = Field(description="The sum of both taxes.")


class GuestTax(Schema):
    guest_id: UUID
    tax_category: int
    is_proposed: bool = Field(description="True if the category follows the guest's age.")
    amount: Decimal


class ReservationTax(TaxAmounts):
    total_with_tax: Decimal = Field(description="The reservation's `totalPrice` plus `amount`.")
    guests: list[GuestTax]
    unlisted_amount: Decimal = Field(description="The part of `amount` that is not in `guests`.")
    is_estimate: bool = Field(description="Some guests are not listed yet. False after check-out.")


class UntaxedStay(Schema):
    """Consecutive nights of a stay that carry no tax."""

    reservation_id: UUID
    main_guest_name: str
    first_night: date
    night_count: int


class PeriodTax(TaxAmounts):
    taxed_night_count: int = Field(description="Counted per person.")
    exempt_night_count: int
    untaxed_stay_count: int = Field(description="Stays with nights for which there was no rate.")
    untaxed_stays: list[UntaxedStay] = Field(max_length=MAX_UNTAXED_STAY_COUNT)
