"""Reservations as list rows, read without ORM entities."""

from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import list_dicts
from keyrack.core.dates import Period, validate_period
from keyrack.core.fields import LocalTime
from keyrack.core.schemas import Schema
from keyrack.inventory.blocks import MAX_BLOCKED_NIGHT_COUNT
from keyrack.models.channels import CHANNEL_KIND, Channel, ChannelKind
from keyrack.models.nights import Night
from keyrack.models.reservations import (
    ACTIVE_STATUSES,
    CANCELLED_STATUSES,
    SOLD_STATUSES,
    Reservation,
    ReservationStatus,
)
from keyrack.models.units import Unit


class ReservationSummary(Schema):
    id: UUID
    reference: str
    external_reference: str | None
    property_id: UUID
    unit_id: UUID = Field(description="The unit of the last night.")
    unit_name: str
    channel_id: UUID
    channel_name: str
    channel_kind: ChannelKind
    arrival: date
    departure: date
    adults: int
    children: int
    child_ages: list[int]
    arrival_time: LocalTime | None
    main_guest_name: str
    is_unnamed: bool = Field(description="`mainGuestName` is a placeholder.")
    guest_country: str | None
    phone: str | None
    email: str | None
    contact_id: UUID | None
    group_id: UUID | None
    total_price: Decimal
    price_estimated: bool
    bill_amount: Decimal = Field(description="Accommodation, charges and tax, or only the fee.")
    channel_collects: bool = Field(description="The guest pays the accommodation to the channel.")
    channel_amount: Decimal = Field(
        description="What the channel collects, less the payments with the method `channel`."
    )
    balance: Decimal = Field(description="The amount still to pay; negative if a refund is due.")
    payments_unknown: bool = Field(
        description="The stay was imported after its end and nothing is paid. It is not a debt."
    )
    currency: str
    note: str
    is_pinned: bool
    status: ReservationStatus
    is_sold: bool = Field(description="The status counts towards occupancy and revenue.")
    is_active: bool = Field(description="The guests are expected or in the house.")
    is_cancelled: bool = Field(description="The status is `cancelled` or `no_show`.")
    hold_until: datetime | None = Field(description="Set for an option that was never confirmed.")
    requested_deposit: Decimal | None
    submitted_guest_count: int = Field(description="Online check-ins that await acceptance.")
    nights_released: bool
    version: int
    created_at: datetime
    updated_at: datetime


SUMMARY_COLUMNS = [
    column
    for column in Reservation.__table__.columns
    if column.name in ReservationSummary.model_fields
]

SUMMARY_QUERY = (
    select(
        *SUMMARY_COLUMNS,
        Reservation.status.in_(SOLD_STATUSES).label("is_sold"),
        Reservation.status.in_(ACTIVE_STATUSES).label("is_active"),
        Reservation.status.in_(CANCELLED_STATUSES).label("is_cancelled"),
        Unit.name.label("unit_name"),
        Channel.name.label("channel_name"),
        CHANNEL_KIND.label("channel_kind"),
    )
    .join(Unit, Unit.id == Reservation.unit_id)
    .join(Channel, Channel.id == Reservation.channel_id)
)


async def load_summaries(
    session: AsyncSession, query: Select[*tuple[Any, ...]]
) -> list[ReservationSummary]:
    """Run `query`, which extends SUMMARY_QUERY."""
    result = await session.execute(query)
    return [ReservationSummary.model_validate(row) for row in list_dicts(result)]


async def load_summary(session: AsyncSession, reservation_id: UUID) -> ReservationSummary:
    [summary] = await load_summaries(session, SUMMARY_QUERY.where(Reservation.id == reservation_id))
    return summary


async def list_affected_reservations(
    scope: PropertyScope, unit: Unit, period: Period
) -> list[ReservationSummary]:
    """List the reservations and options with a night in `unit` during `period`, by arrival."""
    validate_period(period.first_date, period.last_date, max_day_count=MAX_BLOCKED_NIGHT_COUNT)
    reservation_ids = select(Night.reservation_id).where(
        Night.unit_id == unit.id,
        Night.date.between(period.first_date, period.last_date),
    )
    query = SUMMARY_QUERY.where(
        Reservation.id.in_(reservation_ids), Reservation.status.not_in(CANCELLED_STATUSES)
    ).order_by(Reservation.arrival)
    return await load_summaries(scope.session, query)
