from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from keyrack.core.schemas import Schema
from keyrack.inventory.occupancy import DayOccupancy
from keyrack.models.channels import ChannelKind
from keyrack.models.payments import PaymentMethod


class HeadlineFigures(Schema):
    occupancy_pct: float
    sold_nights: int
    available_nights: int
    revenue: Decimal
    adr: Decimal | None = Field(description="Null without a sold night.")
    revpar: Decimal | None = Field(description="Null without an available night.")


class PeriodFigures(HeadlineFigures):
    first_date: date = Field(alias="from")
    last_date: date = Field(alias="to")


class BookingFigures(Schema):
    reservation_count: int = Field(description="Sold reservations with a night in the period.")
    cancelled_count: int
    cancellation_pct: float
    average_stay_nights: float | None
    average_lead_time_days: float | None


class Comparison(BookingFigures, PeriodFigures):
    """The figures of a year earlier as they stood on `asOf`. A change from 0 is null."""

    as_of: date | None = Field(description="A year ago today. Null for a period that has ended.")
    is_comparable: bool = Field(
        description="False if too many booking dates are unknown. All changes are then null."
    )
    has_undated_cancellations: bool = Field(description="They make the figures too low.")
    final: HeadlineFigures = Field(description="How that period ended.")
    occupancy_change_points: float | None
    revenue_change_pct: float | None
    adr_change_pct: float | None
    revpar_change_pct: float | None
    daily_occupancy_pct: list[float] = Field(
        description="For each date of the requested period, the final occupancy a year earlier."
    )


class SeriesInterval(StrEnum):
    DAY = auto()
    MONTH = auto()
    YEAR = auto()


class SeriesItem(PeriodFigures):
    stayed_nights: int = Field(description="The sold nights before today.")
    stayed_revenue: Decimal
    last_year: PeriodFigures | None = Field(description="As of the comparison's `asOf`.")


class UnitRevenue(HeadlineFigures):
    unit_id: UUID
    unit_name: str
    reservation_count: int


class UnitGroupRevenue(HeadlineFigures):
    unit_group_id: UUID | None = Field(description="Null for the units that are in no group.")
    unit_group_name: str | None
    unit_ids: list[UUID]


class ChannelReservations(BookingFigures):
    channel_id: UUID
    channel_name: str
    channel_kind: ChannelKind
    sold_nights: int
    revenue: Decimal
    estimated_revenue: Decimal
    commission: Decimal
    net_revenue: Decimal
    net_adr: Decimal | None


class CountryReservations(Schema):
    country_code: str | None = Field(description="Null for reservations without a country.")
    reservation_count: int


class WeekdayOccupancy(Schema):
    weekday: int = Field(description="ISO: 1 is Monday.")
    occupancy_pct: float | None = Field(description="Null without an available night.")


class MethodPayments(Schema):
    method: PaymentMethod
    amount: Decimal = Field(description="Payments minus refunds.")


class StatisticsResponse(BookingFigures, HeadlineFigures):
    """Each breakdown by unit, channel, country or method starts with its largest item."""

    currency: str
    estimated_revenue: Decimal = Field(description="The part of `revenue` at unconfirmed prices.")
    commission: Decimal
    net_revenue: Decimal
    extras_revenue: Decimal = Field(description="Charges, without the category `local_tax`.")
    fee_revenue: Decimal = Field(description="Cancellation and no-show fees, on the arrival day.")
    total_revenue: Decimal = Field(description="`revenue`, `extrasRevenue` and `feeRevenue`.")
    payment_total: Decimal
    revenue_by_unit: list[UnitRevenue]
    reservations_by_channel: list[ChannelReservations]
    reservations_by_country: list[CountryReservations]
    payments_by_method: list[MethodPayments]
    daily_occupancy: list[DayOccupancy]
    occupancy_by_weekday: list[WeekdayOccupancy]
    series_interval: SeriesInterval
    series: list[SeriesItem]
    comparison: Comparison | None = Field(description="Null if that period has no sold night.")


class StayRange(Schema):
    minimum: int
    maximum: int | None
    reservation_count: int


class BreakdownResponse(BookingFigures, HeadlineFigures):
    """The figures of the filtered units and channels. Each list starts with its largest item."""

    currency: str
    revenue_by_unit: list[UnitRevenue]
    revenue_by_unit_group: list[UnitGroupRevenue] = Field(description="Empty without a group.")
    reservations_by_channel: list[ChannelReservations] = Field(
        description="Includes the channels that have only cancellations."
    )
    reservations_by_country: list[CountryReservations]
    stay_lengths: list[StayRange] = Field(description="In nights, shortest first.")
    lead_times: list[StayRange] = Field(description="In days, shortest first.")
    undated_count: int = Field(description="The stays without a booking date or a lead time.")
    returning_count: int = Field(description="The stays whose main guest has stayed before.")
    returning_pct: float


class PropertyFigures(HeadlineFigures):
    property_id: UUID
    property_name: str


class PropertyTotals(HeadlineFigures):
    currency: str
    items: list[PropertyFigures]
    other_currency_count: int = Field(description="The caller's properties that are left out.")
