from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import CalendarDate
from keyrack.core.money import BoundedExponent
from keyrack.core.schemas import Schema
from keyrack.tourist_tax.categories import TaxCategory

RateAmount = Annotated[Decimal, Field(gt=0, le=100, decimal_places=2), BoundedExponent]


class PastStaysConfirmation(Schema):
    change_past_stays: bool = Field(
        default=False, description="Confirms a change of the tax of checked-out stays."
    )


class TaxRateUpdate(PastStaysConfirmation):
    property_id: UUID
    valid_from: CalendarDate
    amount: RateAmount = Field(description="EUR per person and night, without the promotion tax.")
    partial_pct: int = Field(default=50, ge=0, le=100, description="The share of category 15.")


class TaxRateResponse(Schema):
    id: UUID
    valid_from: date
    amount: Decimal
    partial_pct: int


class TaxCategoryUpdate(Schema):
    tax_category: TaxCategory | None = Field(description="Null follows the age on arrival.")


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
