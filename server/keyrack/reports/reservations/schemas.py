"""The parts of the reservation detail response."""

import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from keyrack.billing.tourist_tax.schemas import ReservationTax
from keyrack.core.schemas import Schema
from keyrack.models.payments import PaymentKind, PaymentMethod
from keyrack.reports.guests import GuestSummary
from keyrack.reports.reservations.feed_links import FeedLink
from keyrack.reports.reservations.summaries import ReservationSummary
from keyrack.reservations.status import ReservationAction


class PaymentResponse(Schema):
    id: UUID
    reservation_id: UUID
    kind: PaymentKind
    amount: Decimal
    date: datetime.date
    method: PaymentMethod


class StaySegment(Schema):
    """Consecutive nights in one unit."""

    unit_id: UUID
    unit_name: str
    arrival: datetime.date
    departure: datetime.date


class EarlyCheckOut(Schema):
    """The result of a check-out today with `shortenStay`."""

    departure: datetime.date
    tourist_tax_amount: Decimal | None
    balance: Decimal = Field(description="The balance at the unchanged price.")
    reduced_price: Decimal = Field(description="The amounts of the nights before `departure`.")
    reduced_balance: Decimal = Field(description="The balance at `reducedPrice`.")


class ReservationDetail(ReservationSummary):
    segments: list[StaySegment] = Field(description="Empty when the nights are released.")
    guests: list[GuestSummary]
    payments: list[PaymentResponse]
    tourist_tax: ReservationTax | None = Field(description="Null if no guest has a taxed night.")
    paid_amount: Decimal
    balance: Decimal = Field(description="The amount still to pay; negative when overpaid.")
    payments_unknown: bool = Field(
        description="True if the stay was imported after its end and has no recorded payment."
    )
    allowed_actions: list[ReservationAction]
    early_check_out: EarlyCheckOut | None
    feed_link: FeedLink | None = None
