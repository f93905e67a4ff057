from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Numeric, Text, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.fields import GuestLanguage
from keyrack.core.tables import Base, PropertyRecord
from keyrack.models.properties import Property
from keyrack.models.units import Unit

# An owner's text in the languages that it is written in.
type Translations = dict[GuestLanguage, str]


class BookingPage(Base):
    """The settings of a property's public booking page."""

    __tablename__ = "booking_page"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), primary_key=True
    )
    is_enabled: Mapped[bool]
    # The last segment of the page's URL.
    slug: Mapped[str] = mapped_column(unique=True)
    headline: Mapped[Translations] = mapped_column(JSONB)
    description: Mapped[Translations] = mapped_column(JSONB)
    terms: Mapped[Translations] = mapped_column(JSONB)
    confirms_instantly: Mapped[bool]
    deposit_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    # The earliest arrival is this many days after today.
    notice_days: Mapped[int]
    # Cancelling is free until this many days before arrival. Null promises no free cancellation.
    free_cancellation_days: Mapped[int | None]
    # The seller's details that BillingProfile and HostProfile lack.
    registration_number: Mapped[str]
    register_details: Mapped[str]
    # Either list can hold the id of a deleted record.
    hidden_unit_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    hidden_extra_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))


class UnitDescription(Base):
    """What the booking page says about a unit, and about the unit group that it is in."""

    __tablename__ = "unit_description"

    unit_id: Mapped[UUID] = mapped_column(ForeignKey(Unit.id, ondelete="CASCADE"), primary_key=True)
    # Empty takes the name of the unit or its group.
    title: Mapped[Translations] = mapped_column(JSONB)
    highlights: Mapped[Translations] = mapped_column(JSONB)
    description: Mapped[Translations] = mapped_column(JSONB)


class Photo(PropertyRecord):
    """A picture on the booking page. Its files are named by its id."""

    __tablename__ = "photo"
    __table_args__ = (Index(None, "property_id"),)

    # Null for a photo of the property as a whole.
    unit_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Unit.id, ondelete="CASCADE"), index=True
    )
    sort_index: Mapped[int]
    # Of the largest file. It makes a repeated upload find the first one.
    digest: Mapped[str]


class OrderStatus(StrEnum):
    # The link has been mailed. No night is held.
    DRAFT = auto()
    # The reservations exist, and the guest has not been mailed yet.
    PLACED = auto()
    # The guest has been told that the request waits for an answer.
    REQUESTED = auto()
    # The guest has been told the outcome.
    ANSWERED = auto()


class BookingOrder(PropertyRecord):
    """A visitor's choice on the booking page, which becomes one reservation for each unit."""

    __tablename__ = "booking_order"
    __table_args__ = (
        Index(None, "property_id"),
        Index(None, "status", postgresql_where="status <> 'answered'"),
    )

    status: Mapped[OrderStatus]
    link_expires_at: Mapped[datetime]
    language: Mapped[GuestLanguage] = mapped_column(Text)
    # The dates, party, units and extras.
    selection: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The visitor's name and contact details. Null once the reservations hold them.
    encrypted_booker: Mapped[bytes | None]
    # The total when the link was mailed, and then the one that the guest agreed to.
    total_amount: Mapped[Decimal]
    accepted_terms: Mapped[str | None]
    ordered_at: Mapped[datetime | None]
