import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field

from keyrack.core.fields import CalendarDate
from keyrack.core.money import MAX_AMOUNT, Amount, BoundedExponent
from keyrack.core.schemas import Schema
from keyrack.models.reservations import MAX_NIGHT_COUNT
from keyrack.models.units import MAX_UNITS_PER_PROPERTY

IsoWeekday = Annotated[int, Field(ge=1, le=7)]
PriceChangePct = Annotated[Decimal, Field(gt=-100, le=1000, decimal_places=2), BoundedExponent]
PriceChangeAmount = Annotated[Decimal, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT), BoundedExponent]


class RateChanges(Schema):
    """An omitted field is left as it is, and null returns a field to its default.

    `priceChangePct` and `priceChangeAmount` are signed and relative to each day's current price.
    They exclude each other and `price`.
    """

    # A misspelled field would otherwise count as omitted.
    model_config = ConfigDict(extra="forbid")

    price: Amount | None = None
    price_change_pct: PriceChangePct | None = None
    price_change_amount: PriceChangeAmount | None = None
    open: bool | None = None
    min_stay: Annotated[int, Field(ge=1, le=MAX_NIGHT_COUNT)] | None = None
    closed_to_arrival: bool | None = None
    closed_to_departure: bool | None = None


class BulkEditRequest(Schema):
    property_id: UUID
    unit_ids: list[UUID] = Field(min_length=1, max_length=MAX_UNITS_PER_PROPERTY)
    first_date: CalendarDate = Field(alias="from")
    last_date: CalendarDate = Field(alias="to")
    weekdays: list[IsoWeekday] = Field(default=[1, 2, 3, 4, 5, 6, 7], min_length=1, max_length=7)
    changes: RateChanges = Field(default_factory=RateChanges, description="Optional in a preview.")


class FailureReason(StrEnum):
    UNIT_INACTIVE = "unit_inactive"
    PRICE_BELOW_ZERO = "price_below_zero"
    PRICE_TOO_HIGH = "price_too_high"


class DayFailure(Schema):
    reason: FailureReason
    unit_ids: list[UUID]


class DayResult(Schema):
    date: datetime.date
    applied_unit_count: int
    failures: list[DayFailure]


class BulkEditCounts(Schema):
    unit_day_count: int = Field(description="The selected unit-days that take the changes.")
    failed_unit_day_count: int = Field(description="The other selected unit-days.")


class BulkEditPreview(BulkEditCounts):
    unit_count: int
    day_count: int
    booked_unit_day_count: int = Field(description="The sold nights within `unitDayCount`.")


class BulkEditResult(BulkEditCounts):
    day_results: list[DayResult]
