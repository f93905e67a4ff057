from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import (
    BlankAsNone,
    CalendarDate,
    CountryCode,
    Email,
    Name,
    limit_line,
    limit_text,
)
from keyrack.core.money import Amount
from keyrack.core.pagination import PageQuery
from keyrack.core.schemas import Page, Schema
from keyrack.guests.schemas import GuestSummary
from keyrack.payments.schemas import PaymentFields, PaymentResponse
from keyrack.reservations.models import ReservationStatus
from keyrack.reservations.restrictions import Violation
from keyrack.tourist_tax.schemas import ReservationTax
from keyrack.units.schemas import MAX_GUESTS_PER_UNIT, MAX_UNITS_PER_PROPERTY


class ReservationCreate(Schema):
    unit_id: UUID
    arrival: CalendarDate
    departure: CalendarDate
    adults: Annotated[int, Field(ge=1, le=MAX_GUESTS_PER_UNIT)]
    children: Annotated[int, Field(ge=0, le=MAX_GUESTS_PER_UNIT)] = 0
    main_guest_name: Name
    guest_country: Annotated[CountryCode | None, BlankAsNone] = None
    phone: Annotated[Annotated[str, limit_line(40)] | None, BlankAsNone] = None
    email: Annotated[Email | None, BlankAsNone] = None
    contact_id: UUID | None = Field(
        default=None,
        description="The main guest in the directory. Null matches by name with e-mail or phone.",
    )
    channel_id: UUID | None = Field(default=None, description="Null means the default channel.")
    external_reference: Annotated[Name | None, BlankAsNone] = None
    total_price: Amount | None = Field(
        default=None, description="Null means the sum of the nights' rates, or the stored price."
    )
    note: Annotated[str, limit_text(2000)] = ""
    override_restrictions: bool = False


class VersionedRequest(Schema):
    version: int = Field(ge=0, lt=2**31, description="The version that the caller last read.")


class ReservationUpdate(ReservationCreate, VersionedRequest):
    """An omitted optional field keeps its stored value."""


class CheckOutRequest(VersionedRequest):
    shorten_stay: bool = Field(default=False, description="End the stay today, after 1+ nights.")
    total_price: Amount | None = Field(default=None, description="Null keeps the price.")
    payment: PaymentFields | None = Field(default=None, description="Recorded with the check-out.")


class NoShowRequest(VersionedRequest):
    release_nights: bool = False


class MoveRequest(VersionedRequest):
    unit_id: UUID
    from_date: CalendarDate = Field(description="The first night in the new unit.")
    total_price: Amount | None = Field(default=None, description="Null keeps the price.")
    override_restrictions: bool = False


class DateField(StrEnum):
    ARRIVAL = "arrival"
    DEPARTURE = "departure"
    CREATED = "created"
    # Any night of the stay.
    STAY = "stay"


class ReservationQuery(PageQuery):
    """Filters combine with AND. The values of a repeated parameter combine with OR."""

    property_id: UUID
    first_date: CalendarDate | None = Field(default=None, alias="from")
    last_date: CalendarDate | None = Field(default=None, alias="to")
    date_field: DateField = DateField.ARRIVAL
    statuses: list[ReservationStatus] = Field(default=[], alias="status", max_length=5)
    channel_ids: list[UUID] = Field(default=[], alias="channel", max_length=100)
    unit_ids: list[UUID] = Field(default=[], alias="unit", max_length=MAX_UNITS_PER_PROPERTY)
    countries: list[Literal["unknown"] | CountryCode] = Field(
        default=[], alias="country", max_length=300
    )
    price_estimated: bool | None = None
    search_text: Annotated[str, limit_text(100)] = Field(default="", alias="q")


class ReservationSummary(Schema):
    id: UUID
    reference: str
    external_reference: str | None
    property_id: UUID
    unit_id: UUID = Field(description="The unit of the last night.")
    unit_name: str
    channel_id: UUID
    channel_name: str
    arrival: date
    departure: date
    adults: int
    children: int
    main_guest_name: str
    guest_country: str | None
    phone: str | None
    email: str | None
    contact_id: UUID | None
    total_price: Decimal
    price_estimated: bool
    currency: str
    note: str
    status: ReservationStatus
    nights_released: bool
    version: int
    created_at: datetime
    updated_at: datetime


class ReservationPage(Page[ReservationSummary]):
    total_count: int
    is_count_capped: bool = Field(
        default=False, description="A search matches more than `totalCount`."
    )


class StaySegment(Schema):
    """Consecutive nights in one unit."""

    unit_id: UUID
    unit_name: str
    arrival: date
    departure: date


class ReservationAction(StrEnum):
    CHECK_IN = "check_in"
    CHECK_OUT = "check_out"
    CANCEL = "cancel"
    NO_SHOW = "no_show"
    RELEASE_NIGHTS = "release_nights"
    MOVE = "move"


class EarlyCheckOut(Schema):
    """The result of a check-out today with `shortenStay`."""

    departure: date
    tourist_tax_amount: Decimal | None
    balance: Decimal = Field(description="The balance at the unchanged price.")
    reduced_price: Decimal = Field(description="The amounts of the nights before `departure`.")
    reduced_balance: Decimal = Field(description="The balance at `reducedPrice`.")


class FeedLink(Schema):
    """A reservation's origin in a channel's calendar feed."""

    channel_name: str
    previous_arrival: date | None = Field(description="Before an unconfirmed extension.")
    previous_departure: date | None = Field(description="Before an unconfirmed extension.")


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


class AvailabilityQuery(Schema):
    property_id: UUID
    arrival: CalendarDate
    departure: CalendarDate
    reservation_id: UUID | None = Field(
        default=None, description="A reservation being changed: its own nights count as free."
    )
    keep_earlier_units: bool = Field(
        default=False, description="Quote an edit: nights before the last move keep their unit."
    )


class UnitAvailability(Schema):
    unit_id: UUID
    unit_name: str
    max_guests: int
    is_free: bool
    total_price: Decimal
    violations: list[Violation]
