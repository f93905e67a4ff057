"""The parts of the reservation detail response."""

import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from keyrack.billing.tourist_tax.schemas import ReservationTax
from keyrack.core.schemas import Schema
from keyrack.reports.bills.lines import BillLine, StaySegment
from keyrack.reports.bills.records import ChargeResponse, PaymentResponse
from keyrack.reports.guests import GuestSummary
from keyrack.reports.reservations.feed_links import FeedLink
from keyrack.reports.reservations.summaries import ReservationSummary
from keyrack.reservations.housekeeping.turnover import Readiness
from keyrack.reservations.status import Correction, ReservationAction


class EarlyCheckOut(Schema):
    """The result of a check-out today with `shortenStay`."""

    departure: datetime.date
    tourist_tax_amount: Decimal | None
    balance: Decimal = Field(description="The balance at the unchanged price.")
    reduced_price: Decimal = Field(description="The price of the nights before `departure`.")
    reduced_balance: Decimal = Field(description="The balance at `reducedPrice`.")


class ReservationDetail(ReservationSummary):
    stay_number: int = Field(description="1 for the main guest's first stay at the property.")
    guest_note: str = Field(description="The standing notes of the main guest and companions.")
    segments: list[StaySegment] = Field(description="Empty when the nights are released.")
    night_prices: list[Decimal] = Field(description="From `arrival` on, before the discount.")
    guests: list[GuestSummary]
    bill_lines: list[BillLine] = Field(description="They add up to `billAmount`.")
    charges: list[ChargeResponse]
    voided_charges: list[ChargeResponse]
    payments: list[PaymentResponse]
    voided_payments: list[PaymentResponse]
    tourist_tax: ReservationTax | None = Field(description="Null if no night has a tax rate.")
    paid_amount: Decimal
    allowed_actions: list[ReservationAction]
    allowed_correction: Correction | None
    is_booking_request: bool = Field(description="From the booking page, and not yet answered.")
    rebooked_as_id: UUID | None = Field(description="The reservation that has restored this one.")
    early_check_out: EarlyCheckOut | None
    cleaning_note: str
    unit_readiness: Readiness | None = Field(description="Set while the check-in is due.")
    feed_link: FeedLink | None = None
