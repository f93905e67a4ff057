from datetime import datetime, time
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Integer, Numeric, UniqueConstraint, false, true
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import Base, PropertyRecord, Record
from keyrack.models.users import User

DEFAULT_CHECK_IN_TIME = time(15)
DEFAULT_CHECK_OUT_TIME = time(11)


class Role(StrEnum):
    OWNER = "owner"
    STAFF = "staff"
    CLEANER = "cleaner"


class Property(Record):
    __tablename__ = "property"

    name: Mapped[str]
    country_code: Mapped[str]
    currency: Mapped[str]
    time_zone: Mapped[str]
    # Local times. Guests can arrive from the first, and leave by the second.
    check_in_time: Mapped[time] = mapped_column(
        default=DEFAULT_CHECK_IN_TIME, server_default="15:00"
    )
    check_out_time: Mapped[time] = mapped_column(
        default=DEFAULT_CHECK_OUT_TIME, server_default="11:00"
    )
    # An occupied unit is serviced after each run of this many nights. Null means never.
    service_interval_nights: Mapped[int | None]
    # False hides the cleaning status, and the warning at check-in, from the desk's screens.
    shows_cleaning_status: Mapped[bool] = mapped_column(default=True, server_default=true())
    first_steps_hidden: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The length-of-stay discounts: from how many nights, ascending, and the percentage of each.
    # They are on this row because every booking reads them.
    stay_discount_nights: Mapped[list[int]] = mapped_column(
        ARRAY(Integer), default=list, server_default="{}"
    )
    stay_discount_pcts: Mapped[list[Decimal]] = mapped_column(
        ARRAY(Numeric), default=list, server_default="{}"
    )
    registration_username: Mapped[str | None]
    registration_enabled: Mapped[bool] = mapped_column(default=False, server_default=false())
    created_at: Mapped[datetime]


class Membership(Base):
    __tablename__ = "membership"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    property_id: Mapped[UUID] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]


class Invite(PropertyRecord):
    """A pending invite. Accepting or revoking it deletes the row."""

    __tablename__ = "invite"
    __table_args__ = (UniqueConstraint("property_id", "email"),)

    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    code_digest: Mapped[str] = mapped_column(unique=True)
    # The owner who was shown the current code.
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    # The outbox's id of the mail with the current code, and whether the outbox gave up on it.
    mail_id: Mapped[UUID | None]
    is_undeliverable: Mapped[bool] = mapped_column(default=False, server_default=false())
