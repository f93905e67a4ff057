import datetime
from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from enum import StrEnum
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    Integer,
    Numeric,
    Text,
    UniqueConstraint,
    Uuid,
    and_,
    false,
)
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column

from keyrack.core.fields import GuestLanguage
from keyrack.core.tables import PropertyRecord
from keyrack.models.bill_sums import (
    BALANCE_SQL,
    BILL_AMOUNT_SQL,
    CHANNEL_AMOUNT_SQL,
    round_to_currency,
)
from keyrack.models.booking_page import BookingOrder
from keyrack.models.channels import Channel
from keyrack.models.contacts import Contact
from keyrack.models.reservation_groups import ReservationGroup
from keyrack.models.units import Unit

MAX_NIGHT_COUNT = 365


class ReservationStatus(StrEnum):
    # An option: it holds its nights until `hold_until`, but is not sold.
    TENTATIVE = "tentative"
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
EXPECTED_STATUSES = (ReservationStatus.TENTATIVE, ReservationStatus.CONFIRMED)
# The guests are expected or in the house.
ACTIVE_STATUSES = (*EXPECTED_STATUSES, ReservationStatus.CHECKED_IN)
# The stay does not take place, and its bill is at most a fee.
CANCELLED_STATUSES = (ReservationStatus.CANCELLED, ReservationStatus.NO_SHOW)
# The guests have checked in, and may have left since.
ARRIVED_STATUSES = (ReservationStatus.CHECKED_IN, ReservationStatus.CHECKED_OUT)


def generate_column(expression_sql: str) -> MappedColumn[Any]:
    """Such a column can be selected, but not read from an entity, where it would be stale."""
    return mapped_column(Computed(expression_sql, persisted=True), deferred_raiseload=True)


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
        Index(None, "property_id", "booked_on"),
        Index(None, "property_id", "created_at", "id"),
        Index(None, "property_id", "status", "arrival"),
        Index(None, "group_id", postgresql_where="group_id IS NOT NULL"),
        Index(None, "booking_order_id", postgresql_where="booking_order_id IS NOT NULL"),
        Index(None, "hold_until", postgresql_where="status = 'tentative'"),
        Index(None, "rebooked_as_id", postgresql_where="rebooked_as_id IS NOT NULL"),
        Index(
            None,
            "property_id",
            "departure",
            "id",
            postgresql_include=["balance", "status"],
            postgresql_where="balance <> 0 AND NOT payments_unknown",
        ),
        Index(None, "property_id", "departure", postgresql_where="listed_guest_count > 0"),
        Index(
            "reservation_submitted_guests_idx",
            "property_id",
            "arrival",
            postgresql_where="submitted_guest_count > 0",
        ),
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
        Index(
            "reservation_booker_data_idx",
            "property_id",
            "departure",
            postgresql_include=["contact_id", "booker_kept_until"],
            postgresql_where="NOT is_unnamed OR phone IS NOT NULL OR email IS NOT NULL",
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
    # Null unless the status is CHECKED_OUT, and for a stay that was imported with that status.
    checked_out_at: Mapped[datetime.datetime | None]
    adults: Mapped[int]
    children: Mapped[int]
    # The known ages on arrival. Entries beyond `children` are ignored.
    child_ages: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list, server_default="{}")
    # The local time at which the guests are expected.
    arrival_time: Mapped[datetime.time | None]
    main_guest_name: Mapped[str]
    # True while the guest's name is unknown and `main_guest_name` is a placeholder.
    is_unnamed: Mapped[bool] = mapped_column(default=False, server_default=false())
    guest_country: Mapped[str | None]
    # Chosen for this stay, as on the booking page. Null follows the contact, then the country.
    guest_language: Mapped[GuestLanguage | None] = mapped_column(Text)
    phone: Mapped[str | None]
    email: Mapped[str | None]
    # The departure of the later stay for which an erasure kept the booker. It saves the Dashboard
    # from looking that stay up again.
    booker_kept_until: Mapped[datetime.date | None]
    # True after an erasure. No import or calendar feed then stores the booker's details again.
    is_booker_erased: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The main guest in the guest directory.
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Contact.id, ondelete="SET NULL"), index=True
    )
    # The price of the accommodation: the sum of `night_prices` minus `discount_amount`.
    total_price: Mapped[Decimal]
    # The price of each night from `arrival` on. Statistics use the equal split in `Night.amount`.
    night_prices: Mapped[list[Decimal]] = mapped_column(ARRAY(Numeric))
    discount_amount: Mapped[Decimal] = mapped_column(default=0, server_default="0")
    # Set if `discount_amount` is this share of the sum of `night_prices`, and follows that sum.
    discount_pct: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    discount_reason: Mapped[str] = mapped_column(default="", server_default="")
    # True while the price is an estimate that no user has confirmed.
    price_estimated: Mapped[bool] = mapped_column(default=False, server_default=false())
    currency: Mapped[str]
    # True if an imported price is already net of the channel's commission.
    price_is_payout: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The channel's commission at the time of booking, unless the owner has applied a later one.
    commission_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    # True if the guest pays `total_price` to the channel.
    channel_collects: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The sums of the Charge, TaxLine and Payment rows that are not voided. `billing` writes them.
    charge_amount: Mapped[Decimal] = mapped_column(default=0, server_default="0")
    tax_amount: Mapped[Decimal] = mapped_column(default=0, server_default="0")
    paid_amount: Mapped[Decimal] = mapped_column(default=0, server_default="0")
    # The part of `paid_amount` that has the method CHANNEL.
    channel_paid_amount: Mapped[Decimal] = mapped_column(default=0, server_default="0")
    bill_amount: Mapped[Decimal] = generate_column(round_to_currency(BILL_AMOUNT_SQL))
    channel_amount: Mapped[Decimal] = generate_column(round_to_currency(CHANNEL_AMOUNT_SQL))
    balance: Mapped[Decimal] = generate_column(round_to_currency(BALANCE_SQL))
    note: Mapped[str]
    # Unlike `note`, it is shown to cleaners.
    cleaning_note: Mapped[str] = mapped_column(default="", server_default="")
    status: Mapped[ReservationStatus]
    group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(ReservationGroup.id, ondelete="SET NULL")
    )
    # Set if a guest has booked it on the booking page.
    booking_order_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(BookingOrder.id, ondelete="SET NULL")
    )
    # True if no reassignment may move it to another unit.
    is_pinned: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Set for an option, also after its cancellation. Confirming it clears this.
    hold_until: Mapped[datetime.datetime | None]
    # Null once the members have been reminded.
    hold_reminder_at: Mapped[datetime.datetime | None]
    requested_deposit: Mapped[Decimal | None]
    # Null unless the status is CHECKED_OUT, and for a stay that was imported with that status.
    check_out_undoable_until: Mapped[datetime.date | None]
    # The unit of each night, for a stay in several units whose Night rows are released.
    released_unit_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    # The reservation that has restored this cancellation or no-show.
    rebooked_as_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reservation.id", ondelete="SET NULL")
    )
    # True once a cancellation or a released no-show has put the nights back on sale.
    nights_released: Mapped[bool] = mapped_column(default=False, server_default=false())
    # True if it was cancelled because its calendar event was a closure, not a booking.
    converted_to_block: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The property's dates on which the stay was really booked, and cancelled or marked as a
    # no-show. Null if unknown. An option is booked when it is confirmed.
    booked_on: Mapped[datetime.date | None]
    cancelled_on: Mapped[datetime.date | None]
    imported_as_checked_out: Mapped[bool] = mapped_column(default=False, server_default=false())
    # An import has no Payment rows, so the `balance` of a stay that had already ended is no debt.
    payments_unknown: Mapped[bool] = generate_column("imported_as_checked_out AND paid_amount = 0")
    version: Mapped[int]
    created_at: Mapped[datetime.datetime]
    updated_at: Mapped[datetime.datetime]
    listed_guest_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # The count of its GuestSubmission rows.
    submitted_guest_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # The names of the listed guests, copied here so that one index serves the search.
    guest_names: Mapped[str] = mapped_column(default="", server_default="")
    search_text: Mapped[str] = mapped_column(
        Computed(
            "build_search_text(main_guest_name || ' ' || guest_names || ' ' || reference"
            " || ' ' || coalesce(external_reference, ''), email, phone)",
            persisted=True,
        )
    )

    @property
    def party_size(self) -> int:
        return self.adults + self.children

    @property
    def is_booking_request(self) -> bool:
        """Whether it was ordered on the booking page and waits to be accepted or declined."""
        return self.status is ReservationStatus.TENTATIVE and self.booking_order_id is not None

    @property
    def night_count(self) -> int:
        return (self.departure - self.arrival).days

    @property
    def spent_night_count(self) -> int:
        """Less than `night_count` after an early check-out that kept the booked dates."""
        return ((self.actual_departure or self.departure) - self.arrival).days


IS_BOOKING_REQUEST = and_(
    Reservation.status == ReservationStatus.TENTATIVE, Reservation.booking_order_id.is_not(None)
)


class ReservationRow(Protocol):
    @property
    def reservation_id(self) -> UUID: ...


def group_by_reservation[Row: ReservationRow](rows: Iterable[Row]) -> defaultdict[UUID, list[Row]]:
    rows_by_id = defaultdict(list)
    for row in rows:
        rows_by_id[row.reservation_id].append(row)
    return rows_by_id
