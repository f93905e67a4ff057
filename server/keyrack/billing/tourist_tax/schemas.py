from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.money import BoundedExponent
from keyrack.core.schemas import Schema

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


class PeriodTax(TaxAmounts):
    taxed_night_count: int = Field(description="Counted per person.")
    exempt_night_count: int
