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
from keyrack.models.channels import ChannelKind
from keyrack.models.reservations import ReservationStatus
from keyrack.reports.quotes.stays import Quote
from keyrack.reports.reservations.summaries import ReservationSummary


class BlockResponse(Schema):
    id: UUID
    unit_id: UUID
    first_date: Annotated[date, Field(alias="from")]
    last_date: Annotated[date, Field(alias="to")]
    reason: BlockReason
    note: str
    channel_name: str | None = Field(default=None, description="Set if a feed maintains it.")
    channel_kind: ChannelKind | None = None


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
    """Consecutive nights of a reservation in one unit. A field with its default is omitted."""

    reservation_id: UUID
    main_guest_name: str
    status: ReservationStatus
    is_active: bool = Field(description="The guests are expected or in the house.")
    arrival: datetime.date = Field(description="Of the whole reservation.")
    departure: datetime.date = Field(description="Of the whole reservation.")
    first_night: datetime.date = Field(description="At the earliest, the day before `from`.")
    last_night: datetime.date = Field(description="At the latest, the day after `to`.")
    channel_index: int = Field(description="Its channel's index in `channels`.")
    is_unpaid: bool = False
    is_pinned: bool = False
    group_id: UUID | None = None
    hold_until: datetime.datetime | None = None


class OverdueStay(Schema):
    """A stay that is still checked in after its departure day."""

    reservation_id: UUID
    main_guest_name: str
    departure: datetime.date


class CalendarUnit(Schema):
    id: UUID
    name: str
    max_guests: int
    base_price: Decimal
    prices: list[Decimal | None] = Field(description="One per date; null when not in service.")
    restrictions: list[CalendarRestrictions] = Field(description="Only the restricted dates.")
    stays: list[CalendarStay]
    blocks: list[BlockResponse]
    overdue_stays: list[OverdueStay] = Field(description="As of today, whatever the period.")
    unit_group_id: UUID | None = Field(default=None, description="Omitted without a group.")


class CalendarUnitGroup(Schema):
    id: UUID | None = Field(default=None, description="Omitted for the units without a group.")
    name: str | None = None
    free_unit_counts: list[int] = Field(description="One per date.")


class CalendarChannel(Schema):
    name: str
    kind: ChannelKind


class CalendarResponse(Schema):
    daily_occupancy: list[DayOccupancy]
    channels: list[CalendarChannel]
    unit_groups: list[CalendarUnitGroup] = Field(description="In the order of their first units.")
    units: list[CalendarUnit] = Field(description="Those in service on any of the dates.")


class MonthsQuery(Schema):
    property_id: UUID
    date: CalendarDate = Field(description="Any day of the first month.")


class MonthDay(DayOccupancy):
    free_unit_count: int
    lowest_price: Decimal | None = Field(description="Of the free units.")


class CalendarMonth(Schema):
    occupancy_pct: float
    days: list[MonthDay]


class SwapQuery(Schema):
    reservation_id: UUID
    night: CalendarDate = Field(description="A night of the bar that was dragged.")
    unit_id: UUID = Field(description="The unit on which `night` was dropped.")


class ProposedMove(Schema):
    reservation: ReservationSummary = Field(description="As it is before the move.")
    source_unit_name: str
    target_unit_name: str
    from_date: datetime.date = Field(description="The first night that moves.")
    to_date: datetime.date = Field(description="The last night that moves.")
    violations: list[Violation] = Field(description="The restrictions that an owner must override.")


class MoveProposalQuery(SwapQuery):
    target_night: CalendarDate = Field(description="The date on which `night` was dropped.")


class MoveProposal(ProposedMove):
    arrival: datetime.date
    departure: datetime.date
    moves_into_past: bool = Field(description="`arrival` changes to a day before today.")
    proposed_price: Decimal = Field(
        description="The rates of the nights that move plus the prices of the others."
    )
    price_difference: Decimal = Field(description="`proposedPrice` minus the agreed price.")
    quote: Quote = Field(description="The whole price at `proposedPrice`.")
