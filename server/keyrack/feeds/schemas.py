from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import BlankAsNone, limit_line
from keyrack.core.schemas import Schema
from keyrack.feeds.models import FeedErrorCode
from keyrack.reservations.schemas import ReservationSummary, VersionedRequest


class FeedFields(Schema):
    import_url: Annotated[Annotated[str, limit_line(2000)] | None, BlankAsNone] = Field(
        default=None, description="An http, https or webcal URL. Null only exports."
    )
    bookings_only: bool = Field(
        default=False, description="The channel omits closed dates, so no event is an echo."
    )


class FeedCreate(FeedFields):
    unit_id: UUID
    channel_id: UUID


class FeedStatus(StrEnum):
    EXPORT_ONLY = "export_only"
    PENDING = "pending"
    SYNCED = "synced"
    FAILING = "failing"
    # The owner is asked whether the stays of an empty calendar were cancelled.
    EMPTY = "empty"


class FeedResponse(Schema):
    id: UUID
    property_id: UUID
    unit_id: UUID
    unit_name: str
    channel_id: UUID
    channel_name: str
    export_url: str
    import_host: str | None = Field(description="The rest of `importUrl` is never returned.")
    bookings_only: bool
    status: FeedStatus
    error_code: FeedErrorCode | None
    last_imported_at: datetime | None = Field(description="The last successful poll.")
    last_exported_at: datetime | None = Field(description="The last download of `exportUrl`.")


class Echo(Schema):
    id: UUID
    arrival: date
    departure: date


class FeedDetail(FeedResponse):
    upcoming_stay_count: int = Field(description="The stays that an empty calendar would cancel.")
    echoes: list[Echo] = Field(description="Listed ranges that repeat our export, and are ignored.")


class EmptyCalendarAnswer(Schema):
    stays_cancelled: bool


class DoubleBooking(Schema):
    id: UUID
    unit_id: UUID
    unit_name: str
    channel_name: str
    arrival: date
    departure: date
    guest_name: str | None
    external_reference: str | None
    reservation_id: UUID | None = Field(description="Set if a stay's new dates do not fit.")
    conflicting_reservations: list[ReservationSummary] = Field(
        description="Empty if the unit is out of service, or has become free."
    )


class UnitAssignment(Schema):
    unit_id: UUID


class ExtensionAnswer(VersionedRequest):
    same_guest: bool
