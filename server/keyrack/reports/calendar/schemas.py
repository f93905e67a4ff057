import datetime
from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import CalendarDate
from keyrack.core.schemas import Schema
from keyrack.inventory.occupancy import DayOccupancy
from keyrack.inventory.restrictions import Violation
from keyrack.models.blocks import BlockReason
from keyrack.models.reservations import ReservationStatus
from keyrack.reports.reservations.summaries import ReservationSummary


class BlockResponse(Schema):
    id: UUID
    unit_id: UUID
    first_date: Annotated[date, Field(alias="from")]
    last_date: Annotated[date, Field(alias="to")]
    reason: BlockReason
    note: str
    channel_name: str | None = Field(default=None, description="Set if a feed maintains it.")


class CalendarQuery(Schema):
    property_id: UUID
    first_date: CalendarDate = Field(alias="from")
    last_date: CalendarDate = Field(alias="to")


class CalendarRestrictions(Schema):
    date: datetime.date
    open: bool
    min_stay: int
    closed_to_arrival: bool
    closed_to_departure: bool


class CalendarStay(Schema):
    """Consecutive nights of a reservation in one unit."""

    reservation_id: UUID
    main_guest_name: str
    status: ReservationStatus
    is_active: bool = Field(description="The guests are expected or in the house.")
    arrival: datetime.date = Field(description="Of the whole reservation.")
    departure: datetime.date = Field(description="Of the whole reservation.")
    first_night: datetime.date = Field(description="At the earliest, the day before `from`.")
    last_night: datetime.date = Field(description="At the latest, the day after `to`.")


class CalendarUnit(Schema):
    id: UUID
    name: str
    max_guests: int
    base_price: Decimal
    prices: list[Decimal | None] = Field(description="One per date; null when not in service.")
    restrictions: list[CalendarRestrictions] = Field(description="Only the restricted dates.")
    stays: list[CalendarStay]
    blocks: list[BlockResponse]


class CalendarResponse(Schema):
    daily_occupancy: list[DayOccupancy]
    units: list[CalendarUnit] = Field(description="Those in service on any of the dates.")


class MoveProposalQuery(Schema):
    reservation_id: UUID
    night: CalendarDate = Field(description="A night of the bar that was dragged.")
    target_night: CalendarDate = Field(description="The date on which `night` was dropped.")
    unit_id: UUID = Field(description="The unit on which `night` was dropped.")


class MoveProposal(Schema):
    reservation: ReservationSummary = Field(description="As it is before the move.")
    arrival: datetime.date
    departure: datetime.date
    from_date: datetime.date = Field(description="The first night in the target unit.")
    proposed_price: Decimal = Field(
        description="The amounts of the nights before `fromDate` plus the rates of the others."
    )
    price_difference: Decimal = Field(description="`proposedPrice` minus the agreed price.")
    violations: list[Violation] = Field(description="The restrictions that an owner must override.")
