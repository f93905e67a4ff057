import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    Numeric,
    UniqueConstraint,
    false,
)
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import Base, PropertyRecord
from keyrack.models.channels import Channel
from keyrack.models.contacts import Contact
from keyrack.models.units import Unit

MAX_NIGHT_COUNT = 365


class ReservationStatus(StrEnum):
    CONFIRMED = "confirmed"
    CHECKED_IN = "checked_in"
    CHECKED_OUT = "checked_out"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


# The nights count towards occupancy and revenue.
SOLD_STATUSES = (
    ReservationStatus.CONFIRMED,
    ReservationStatus.CHECKED_IN,
    ReservationStatus.CHECKED_OUT,
)
# The guests are expected or in the house.
ACTIVE_STATUSES = (ReservationStatus.CONFIRMED, ReservationStatus.CHECKED_IN)
# The guests have checked in, and may have left since.
ARRIVED_STATUSES = (ReservationStatus.CHECKED_IN, ReservationStatus.CHECKED_OUT)


class Reservation(PropertyRecord):
    __tablename__ = "reservation"
    __table_args__ = (
        UniqueConstraint("property_id", "reference"),
        CheckConstraint(f"departure - arrival BETWEEN 1 AND {MAX_NIGHT_COUNT}", "night_count"),
        # The smallest index to count an unfiltered list from.
        Index(None, "property_id"),
        # Without `property_id`, a unit filter also scans the index of the whole property.
        Index(None, "unit_id", "property_id", postgresql_include=["id"]),
        Index(None, "property_id", "arrival"),
        Index(None, "property_id", "departure", "arrival"),
        Index(None, "property_id", "created_at", "id"),
        Index(None, "property_id", "status", "arrival"),
        Index(None, "property_id", "departure", postgresql_where="listed_guest_count > 0"),
        Index(
            None,
            "property_id",
            "external_reference",
            postgresql_where="external_reference IS NOT NULL",
        ),
        Index(
            None,
            "property_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    reference: Mapped[str]
    external_reference: Mapped[str | None]
    # The unit of the last night. Earlier nights are in another unit after a mid-stay move.
    # Both foreign keys are deferred so that deleting a property cascades in any order.
    unit_id: Mapped[UUID] = mapped_column(
        ForeignKey(Unit.id, deferrable=True, initially="DEFERRED")
    )
    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey(Channel.id, deferrable=True, initially="DEFERRED"), index=True
    )
    arrival: Mapped[datetime.date]
    departure: Mapped[datetime.date]
    # The day on which the guests left: after `arrival`, and at most `departure`. Null until
    # check-out, and for a stay that was imported as checked out.
    actual_departure: Mapped[datetime.date | None]
    adults: Mapped[int]
    children: Mapped[int]
    main_guest_name: Mapped[str]
    # True while the guest's name is unknown and `main_guest_name` is a placeholder.
    is_unnamed: Mapped[bool] = mapped_column(default=False, server_default=false())
    guest_country: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    # The main guest in the guest directory.
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Contact.id, ondelete="SET NULL"), index=True
    )
    total_price: Mapped[Decimal]
    # True while the price is an estimate that no user has confirmed.
    price_estimated: Mapped[bool] = mapped_column(default=False, server_default=false())
    currency: Mapped[str]
    # True if an imported price is already net of the channel's commission.
    price_is_payout: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The channel's commission at the time of booking, unless the owner has applied a later one.
    commission_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    # The tourist tax of guests whose data has been erased, and its municipal part.
    erased_tax_amount: Mapped[Decimal] = mapped_column(default=0, server_default="0")
    erased_municipal_amount: Mapped[Decimal] = mapped_column(default=0, server_default="0")
    note: Mapped[str]
    status: Mapped[ReservationStatus]
    # True once a cancellation or a released no-show has put the nights back on sale.
    nights_released: Mapped[bool] = mapped_column(default=False, server_default=false())
    # True if it was cancelled because its calendar event was a closure, not a booking.
    converted_to_block: Mapped[bool] = mapped_column(default=False, server_default=false())
    # True if it was imported without a booking date, which makes `created_at` a substitute.
    booking_date_unknown: Mapped[bool] = mapped_column(default=False, server_default=false())
    # True if an import created it as CHECKED_OUT. An import has no Payment rows, so its balance is
    # unknown.
    imported_as_checked_out: Mapped[bool] = mapped_column(default=False, server_default=false())
    version: Mapped[int]
    created_at: Mapped[datetime.datetime]
    updated_at: Mapped[datetime.datetime]
    listed_guest_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # The names of the listed guests, copied here so that one index serves the search.
    guest_names: Mapped[str] = mapped_column(server_default="")
    search_text: Mapped[str] = mapped_column(
        Computed(
            "normalize_text(main_guest_name || ' ' || guest_names || ' ' || reference"
            " || ' ' || coalesce(external_reference, ''))",
            persisted=True,
        )
    )

    @property
    def party_size(self) -> int:
        return self.adults + self.children


class Night(Base):
    """One night that a reservation holds. The primary key makes an overlap impossible."""

    __tablename__ = "night"
    __table_args__ = (
        Index(
            None,
            "property_id",
            "date",
            postgresql_include=["unit_id", "reservation_id", "amount", "sold"],
        ),
    )

    unit_id: Mapped[UUID] = mapped_column(
        ForeignKey(Unit.id, deferrable=True, initially="DEFERRED"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), index=True
    )
    amount: Mapped[Decimal]
    # `property_id` and `sold` (status in SOLD_STATUSES) are copied from the reservation, so that
    # occupancy and revenue are read from one index without a join.
    property_id: Mapped[UUID]
    sold: Mapped[bool]
