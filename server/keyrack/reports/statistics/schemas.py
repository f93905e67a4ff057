from datetime import date
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from keyrack.core.schemas import Schema
from keyrack.inventory.occupancy import DayOccupancy
from keyrack.models.payments import PaymentMethod


class HeadlineFigures(Schema):
    occupancy_pct: float
    sold_nights: int
    available_nights: int
    revenue: Decimal
    adr: Decimal | None = Field(description="Null without a sold night.")
    revpar: Decimal | None = Field(description="Null without an available night.")


class BookingFigures(Schema):
    reservation_count: int = Field(description="Sold reservations with a night in the period.")
    cancelled_count: int
    cancellation_pct: float
    average_stay_nights: float | None
    average_lead_time_days: float | None


class Comparison(BookingFigures, HeadlineFigures):
    """The figures of a year earlier, and the changes since. A change from 0 is null."""

    first_date: date = Field(alias="from")
    last_date: date = Field(alias="to")
    occupancy_change_points: float
    revenue_change_pct: float | None
    adr_change_pct: float | None
    revpar_change_pct: float | None
    daily_occupancy_pct: list[float] = Field(
        description="For each date of the requested period, the occupancy a year earlier."
    )


class UnitRevenue(Schema):
    unit_id: UUID
    unit_name: str
    revenue: Decimal
    sold_nights: int
    reservation_count: int


class ChannelReservations(Schema):
    channel_id: UUID
    channel_name: str
    reservation_count: int
    revenue: Decimal
    estimated_revenue: Decimal
    commission: Decimal
    net_revenue: Decimal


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
    comparison: Comparison | None = Field(description="Null if that period has no sold night.")
