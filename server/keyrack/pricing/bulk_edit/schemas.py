import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from keyrack.core.fields import CalendarDate
from keyrack.core.money import MAX_AMOUNT, Amount, BoundedExponent
from keyrack.core.schemas import ItemList, Schema
from keyrack.models.reservations import MAX_NIGHT_COUNT
from keyrack.models.units import MAX_UNITS_PER_PROPERTY
from keyrack.pricing.date_ranges import DateRange, DateRanges

IsoWeekday = Annotated[int, Field(ge=1, le=7)]
PriceChangePct = Annotated[Decimal, Field(gt=-100, le=1000, decimal_places=2), BoundedExponent]
PriceChangeAmount = Annotated[Decimal, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT), BoundedExponent]


class RateChanges(Schema):
    """An omitted field is left as it is, and null returns a field to its default.

    `priceChangePct` and `priceChangeAmount` are signed and relative to each day's current price.
    They exclude each other and `price`. "Last year" is the same weekday 52 weeks earlier.
    """

    # A misspelled field would otherwise count as omitted.
    model_config = ConfigDict(extra="forbid")

    price: Amount | None = None
    price_change_pct: PriceChangePct | None = None
    price_change_amount: PriceChangeAmount | None = None
    copy_last_year_prices: bool = Field(
        default=False, description="Start from last year's price. It excludes `price`."
    )
    round_to: Literal[1, 5, 10] | None = Field(
        default=None, description="Round the new price to a multiple of this, half up."
    )
    copy_last_year_restrictions: bool = Field(
        default=False, description="Applies to each restriction that these changes omit."
    )
    open: bool | None = None
    min_stay: Annotated[int, Field(ge=1, le=MAX_NIGHT_COUNT)] | None = None
    closed_to_arrival: bool | None = None
    closed_to_departure: bool | None = None


class BulkEditRequest(Schema):
    property_id: UUID
    unit_ids: list[UUID] = Field(min_length=1, max_length=MAX_UNITS_PER_PROPERTY)
    first_date: CalendarDate | None = Field(default=None, alias="from")
    last_date: CalendarDate | None = Field(default=None, alias="to")
    ranges: DateRanges | None = Field(default=None, description="In place of `from` and `to`.")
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


class UnitPricePreview(Schema):
    """The lowest and the highest nightly price of the unit-days that take the changes."""

    unit_id: UUID
    min_old_price: Decimal
    max_old_price: Decimal
    min_new_price: Decimal
    max_new_price: Decimal
    min_unrounded_price: Decimal = Field(description="`minNewPrice` without `roundTo`.")


class BulkEditPreview(BulkEditCounts):
    unit_count: int
    day_count: int
    booked_unit_day_count: int = Field(description="The sold nights within `unitDayCount`.")
    prices: list[UnitPricePreview] = Field(description="Empty unless the price changes.")


class BulkEditResult(BulkEditCounts):
    id: UUID = Field(description="For `POST /bulk-edit/{id}/undo`.")
    day_results: list[DayResult]


class BulkEditDescription(Schema):
    unit_ids: list[UUID]
    ranges: list[DateRange]
    weekdays: list[int]
    changes: dict[str, str | int | bool | None] = Field(
        description="The fields of RateChanges that the request set."
    )


class RateEditResponse(BulkEditDescription):
    id: UUID
    unit_day_count: int
    restored_unit_day_count: int
    user_name: str | None
    created_at: datetime.datetime
    undone_at: datetime.datetime | None = Field(description="Null until all is restored.")


class RateEditList(ItemList[RateEditResponse]):
    last_priced_date: datetime.date | None = Field(
        description="The last date on which a unit has a price other than its default."
    )


class SkippedDay(Schema):
    date: datetime.date
    unit_ids: list[UUID]


class UndoResult(Schema):
    restored_unit_day_count: int
    skipped_unit_day_count: int = Field(description="A later edit has changed these.")
    skipped_days: list[SkippedDay]
