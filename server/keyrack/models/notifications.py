from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, false, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import Base, PropertyRecord
from keyrack.models.reservations import Reservation
from keyrack.models.users import DeviceSession, User

NotificationParameters = dict[str, str | int]


class NotificationKind(StrEnum):
    NEW = "new"
    MODIFIED = "modified"
    CANCELLED = "cancelled"
    ARRIVAL_TODAY = "arrival_today"
    ONLINE_CHECK_IN = "online_check_in"
    OPTION_ENDING = "option_ending"
    OPTION_ENDED = "option_ended"
    MESSAGE_FAILED = "message_failed"
    DOUBLE_BOOKING = "double_booking"
    FEED_FAILING = "feed_failing"
    FEED_EMPTY = "feed_empty"
    IMPORT_SUMMARY = "import_summary"
    REGISTRATION_STOPPED = "registration_stopped"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Notification(PropertyRecord):
    """One entry in one user's inbox."""

    __tablename__ = "notification"
    __table_args__ = (
        Index(None, "user_id", "sequence_number"),
        Index(
            "notification_unread_idx",
            "user_id",
            "property_id",
            "origin_session_id",
            postgresql_include=["is_own_change", "sent_at"],
            postgresql_where=text("NOT read"),
        ),
        Index(None, "property_id"),
        Index(None, "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),
    )

    # The sort key. `sent_at` is not unique.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind]
    parameters: Mapped[NotificationParameters] = mapped_column(JSONB)
    # The device session that made the change. It is not alerted, and sees the entry as read.
    origin_session_id: Mapped[UUID | None]
    # Whether `user_id` made the change. A session that starts later also sees the entry as read.
    is_own_change: Mapped[bool] = mapped_column(server_default=false())
    read: Mapped[bool] = mapped_column(server_default=false())
    sent_at: Mapped[datetime] = mapped_column(index=True)
    # When to mail it. Null once it is acknowledged, read or mailed, and if no mail applies.
    mail_due_at: Mapped[datetime | None]


class NotificationPreferences(Base):
    """A user without a row receives every kind and the fallback mail."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    disabled_kinds: Mapped[list[str]] = mapped_column(ARRAY(Text))
    mail_fallback: Mapped[bool]


class DeviceToken(Base):
    """A device's registration for pushes. It is deleted with its device session."""

    __tablename__ = "device_token"

    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey(DeviceSession.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]


class PendingPush(Base):
    """A notification that a device has not acknowledged yet."""

    __tablename__ = "pending_push"

    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey(DeviceToken.device_session_id, ondelete="CASCADE"), primary_key=True
    )
    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey(Notification.id, ondelete="CASCADE"), primary_key=True, index=True
    )


class ArrivalAnnouncement(Base):
    """The latest local date whose arrivals were sent to a property's members."""

    __tablename__ = "arrival_announcement"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("property.id", ondelete="CASCADE"), primary_key=True
    )
    announced_date: Mapped[date]
