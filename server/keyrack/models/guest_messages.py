from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.fields import GuestLanguage
from keyrack.core.tables import Base, PropertyRecord
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation
from keyrack.models.users import User


class MessageKind(StrEnum):
    # These six have a template.
    OFFER = "offer"
    CONFIRMATION = "confirmation"
    ARRIVAL = "arrival"
    CHECK_IN_LINK = "check_in_link"
    DEPOSIT = "deposit"
    THANKS = "thanks"
    # Written without a template.
    CUSTOM = "custom"
    # Answers to a request on the booking page.
    REQUEST_RECEIVED = "request_received"
    REQUEST_DECLINED = "request_declined"
    REQUEST_EXPIRED = "request_expired"
    CANCELLATION = "cancellation"


class MessageMedium(StrEnum):
    # Sent by the server. The others are apps on a member's phone.
    EMAIL = "email"
    MAIL_APP = "mail_app"
    WHATSAPP = "whatsapp"
    SMS = "sms"


class MessageStatus(StrEnum):
    SENDING = "sending"
    # The SMTP server has accepted it.
    SENT = "sent"
    FAILED = "failed"
    # Another app has received the text. Whether the member sent it there is unknown.
    OPENED = "opened"


class GuestMessage(PropertyRecord):
    """One message on one reservation's list. A message to a group has a row for each member."""

    __tablename__ = "guest_message"
    __table_args__ = (
        Index(None, "property_id"),
        Index(None, "mail_id", postgresql_where="status = 'sending'"),
    )

    # The sort key. `created_at` is not unique.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), index=True
    )
    kind: Mapped[MessageKind]
    medium: Mapped[MessageMedium]
    status: Mapped[MessageStatus]
    # The body can hold the guest's secret link.
    encrypted_recipient: Mapped[bytes]
    encrypted_subject: Mapped[bytes]
    encrypted_body: Mapped[bytes]
    attachment_name: Mapped[str | None]
    # The id that the outbox gave it.
    mail_id: Mapped[UUID | None]
    # It went to the payer of the reservation's group, and is about all members.
    is_for_group: Mapped[bool] = mapped_column(default=False)
    is_automatic: Mapped[bool]
    # Null if `is_automatic`, and after the user's account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]


class PropertyKeyed(Base):
    __abstract__ = True

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class MessageTemplate(PropertyKeyed):
    """An owner's text, which replaces the built-in one of its kind and language."""

    __tablename__ = "message_template"

    kind: Mapped[MessageKind] = mapped_column(primary_key=True)
    language: Mapped[GuestLanguage] = mapped_column(Text, primary_key=True)
    subject: Mapped[str]
    body: Mapped[str]
    version: Mapped[int]


class AutomaticMail(PropertyKeyed):
    """A kind of message that the server sends by itself. Without a row, it is off."""

    __tablename__ = "automatic_mail"

    kind: Mapped[MessageKind] = mapped_column(primary_key=True)
    # The days before arrival or after departure. A confirmation has 0.
    day_count: Mapped[int]
    # Null while it is off. Nothing is sent for a moment before this.
    enabled_at: Mapped[datetime | None]


class GuestMailUsage(PropertyKeyed):
    """The mail to guests that a property queued on `day`, the latest local date with any."""

    __tablename__ = "guest_mail_usage"

    day: Mapped[date]
    mail_count: Mapped[int]
    # The part of `mail_count` that went to visitors without a reservation.
    visitor_mail_count: Mapped[int]


class ReplyAddressChange(PropertyKeyed):
    """An address that becomes `HostProfile.reply_address` once an owner enters its mailed code."""

    __tablename__ = "reply_address_change"

    address: Mapped[str]
    code_digest: Mapped[str]
    expires_at: Mapped[datetime]
    mail_id: Mapped[UUID]
    is_undeliverable: Mapped[bool]
