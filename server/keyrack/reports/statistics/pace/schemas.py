import datetime
from decimal import Decimal
from enum import StrEnum, auto

from pydantic import Field

from keyrack.core.schemas import Schema


class Forecast(Schema):
    """The result is between `lowerNights` and `upperNights` about 4 times in 5."""

    nights: int
    lower_nights: int
    upper_nights: int
    is_seasonal: bool = Field(description="False if it has only the last 8 weeks to go by.")


class ForecastGap(StrEnum):
    """Why a period has no forecast."""

    ENDED = auto()
    SINGLE_DAY = auto()
    TOO_FAR_AHEAD = auto()
    TOO_FEW_NIGHTS = auto()
    TOO_LITTLE_HISTORY = auto()
    NO_RECENT_STAYS = auto()
    UNKNOWN_BOOKING_DATES = auto()


class LastYearGap(StrEnum):
    """Why a period cannot be compared with the same time last year."""

    NO_RECORDS = auto()
    UNKNOWN_BOOKING_DATES = auto()


class Trend(StrEnum):
    AHEAD = auto()
    BEHIND = auto()
    LEVEL = auto()


class DateRange(Schema):
    first_date: datetime.date = Field(alias="from")
    last_date: datetime.date = Field(alias="to")


class LastYearPeriod(DateRange):
    """The period and `asOf`, both 364 days earlier, which keeps the weekdays."""

    as_of: datetime.date
    available_nights: int
    booked_pct: float
    final_nights: int
    final_pct: float
    has_undated_cancellations: bool = Field(description="They make the booked nights too few.")


class PeriodPace(DateRange):
    available_nights: int
    booked_nights: int = Field(description="Includes stays that were cancelled after `asOf`.")
    booked_pct: float
    pickup_nights: int = Field(description="Booked less cancelled in the 7 days up to `asOf`.")
    last_year_booked_nights: int = Field(description="Unreliable unless `lastYearGap` is null.")
    last_year: LastYearPeriod
    last_year_gap: LastYearGap | None
    pace_points: float | None = Field(description="`bookedPct` less last year's.")
    trend: Trend | None = Field(description="`level` for a difference that can be chance.")
    forecast: Forecast | None
    forecast_gap: ForecastGap | None


class PacePoint(Schema):
    date: datetime.date
    booked_pct: float | None = Field(description="Null after `asOf`, and if it is not known.")
    last_year_pct: float | None


class NotableDates(DateRange):
    trend: Trend
    booked_pct: float
    usual_pct: float = Field(description="Booked this far ahead, around these dates last year.")
    pace_points: float
    free_nights: int


class PaceResponse(PeriodPace):
    as_of: datetime.date
    curve: list[PacePoint] = Field(description="How the period filled up, oldest date first.")
    notable_dates: list[NotableDates] | None = Field(
        description="Null without booking dates from last year."
    )


class OutlookMonth(PeriodPace):
    revenue: Decimal


class PickupDay(Schema):
    date: datetime.date
    night_count: int


class Pickup(DateRange):
    """The change over the last 7 days in the bookings for `from` to `to`."""

    night_count: int
    revenue: Decimal
    reservation_count: int
    cancelled_count: int
    last_year_night_count: int | None
    days: list[PickupDay]


class OutlookResponse(Schema):
    as_of: datetime.date
    currency: str
    pickup: Pickup
    months: list[OutlookMonth] = Field(description="The current month and the next eleven.")
