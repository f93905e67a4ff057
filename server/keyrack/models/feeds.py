from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ForeignKey,
    Index,
    UniqueConstraint,
    and_,
    false,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keyrack.core.database import Bound
from keyrack.core.tables import Base, PropertyRecord
from keyrack.models.blocks import Block
from keyrack.models.channels import Channel
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit


class FeedErrorCode(StrEnum):
    FORBIDDEN_ADDRESS = "forbidden_address"
    UNREACHABLE = "unreachable"
    TIMEOUT = "timeout"
    NOT_FOUND = "not_found"
    SERVER_ERROR = "server_error"
    TOO_LARGE = "too_large"
    INVALID_CALENDAR = "invalid_calendar"
    INVALID_EVENTS = "invalid_events"


class EmptyCalendarQuestion(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"


class CalendarFeed(PropertyRecord):
    """The two-way calendar connection of one unit to one channel."""

    __tablename__ = "calendar_feed"
    __table_args__ = (UniqueConstraint("unit_id", "channel_id"), Index(None, "property_id"))

    unit_id: Mapped[UUID] = mapped_column(ForeignKey(Unit.id, ondelete="CASCADE"))
    channel_id: Mapped[UUID] = mapped_column(ForeignKey(Channel.id, ondelete="CASCADE"), index=True)

    export_token_hash: Mapped[str] = mapped_column(unique=True)
    encrypted_export_token: Mapped[bytes]
    last_exported_at: Mapped[datetime | None]

    encrypted_import_url: Mapped[bytes | None]
    # True if the channel omits closed dates, in which case it cannot echo our export.
    bookings_only: Mapped[bool]
    # Null without an import URL.
    next_poll_at: Mapped[datetime | None] = mapped_column(index=True)
    # A poll holds a lease instead of a row lock, so that its download needs no connection.
    lease_id: Mapped[UUID | None]
    lease_expires_at: Mapped[datetime | None]
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    # The digest of the last reconciled snapshot. Null before the first import.
    snapshot_digest: Mapped[str | None]
    # From this time on, a poll reconciles even an unchanged snapshot.
    reconcile_at: Mapped[datetime | None]

    last_imported_at: Mapped[datetime | None]
    error_code: Mapped[FeedErrorCode | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    failing_since: Mapped[datetime | None]
    failure_alerted: Mapped[bool] = mapped_column(default=False)
    empty_since: Mapped[datetime | None]
    empty_question: Mapped[EmptyCalendarQuestion | None]


class EventStatus(StrEnum):
    # A booking whose dates have been applied to its reservation.
    RESERVED = "reserved"
    # A booking whose dates have not been applied yet.
    PENDING = "pending"
    # A booking that does not fit into its unit: a double booking.
    CONFLICT = "conflict"
    # A double booking that a user has settled outside the property.
    DISMISSED = "dismissed"
    # A booking that has left the feed, whose reservation a poll may not cancel.
    UNLISTED = "unlisted"
    CLOSURE = "closure"
    # Nights that the channel lists only because it imported them from us.
    ECHO = "echo"


# The channel has sold nights that no reservation holds yet.
UNPLACED_STATUSES = (EventStatus.PENDING, EventStatus.CONFLICT, EventStatus.DISMISSED)


class FeedEvent(PropertyRecord):
    """A booking or closure as the channel last listed it. Local edits do not change it."""

    __tablename__ = "feed_event"
    __table_args__ = (Index(None, "property_id", "departure"),)

    feed_id: Mapped[UUID] = mapped_column(
        ForeignKey(CalendarFeed.id, ondelete="CASCADE"), index=True
    )
    status: Mapped[EventStatus]
    uid: Mapped[str | None]
    booking_number: Mapped[str | None]
    guest_name: Mapped[str | None]
    arrival: Mapped[date]
    departure: Mapped[date]
    # The dates before an extension that may be another guest, until a user decides.
    previous_arrival: Mapped[date | None]
    previous_departure: Mapped[date | None]
    # True from restoring a cancelled stay that may be another guest's, until a user decides.
    is_return_unconfirmed: Mapped[bool] = mapped_column(default=False, server_default=false())
    # True once the owner has decided whether this is a booking or a closure.
    reclassified: Mapped[bool] = mapped_column(default=False)
    # Whether the event's block is exported to the other channels.
    exported: Mapped[bool] = mapped_column(default=True)
    missing_count: Mapped[int] = mapped_column(default=0)
    missing_since: Mapped[datetime | None]
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), unique=True
    )
    # The block of a closure, or the one that keeps an unplaced booking's nights off sale.
    block_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Block.id, ondelete="CASCADE"), unique=True
    )

    reservation: Mapped[Reservation | None] = relationship(lazy="joined")
    block: Mapped[Block | None] = relationship(lazy="joined")

    @property
    def is_booking(self) -> bool:
        return self.status not in (EventStatus.CLOSURE, EventStatus.ECHO)


class ExportedRange(Base):
    """Nights that a channel has downloaded from us, and may therefore list back."""

    __tablename__ = "exported_range"

    feed_id: Mapped[UUID] = mapped_column(
        ForeignKey(CalendarFeed.id, ondelete="CASCADE"), primary_key=True
    )
    arrival: Mapped[date] = mapped_column(primary_key=True)
    departure: Mapped[date] = mapped_column(primary_key=True)
    # The first download that no longer had the range.
    withdrawn_at: Mapped[datetime | None]


def match_open_double_bookings(property_id: Bound[UUID], today: Bound[date]) -> ColumnElement[bool]:
    return and_(
        FeedEvent.property_id == property_id,
        FeedEvent.status == EventStatus.CONFLICT,
        FeedEvent.departure > today,
    )
