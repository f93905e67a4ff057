import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Boolean,
    Date,
    ForeignKey,
    Identity,
    Index,
    Integer,
    Numeric,
    UniqueConstraint,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import Base, PropertyRecord
from keyrack.models.units import Unit
from keyrack.models.users import User


class DayRate(Base):
    """Overrides for one unit on one date.

    A null field, like a missing row, means the default: the unit's base price, open, a minimum
    stay of 1, and open to arrival and departure.
    """

    __tablename__ = "day_rate"
    # `fillfactor` leaves room for each row's next version on its page, so an update writes no index
    # entry.
    __table_args__ = ({"postgresql_with": {"fillfactor": 45}},)

    unit_id: Mapped[UUID] = mapped_column(ForeignKey(Unit.id, ondelete="CASCADE"), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    price: Mapped[Decimal | None]
    open: Mapped[bool | None]
    min_stay: Mapped[int | None]
    closed_to_arrival: Mapped[bool | None]
    closed_to_departure: Mapped[bool | None]
    updated_at: Mapped[datetime.datetime]
    # A user id without a foreign key, which a bulk edit would check once per row.
    updated_by: Mapped[UUID | None]
    # The `number` of the RateEdit that wrote these values. That edit may have been deleted.
    edit_number: Mapped[int | None]


class RateEdit(PropertyRecord):
    """One applied bulk edit."""

    __tablename__ = "rate_edit"
    __table_args__ = (Index(None, "property_id", "number"),)

    # A later edit has a higher number.
    number: Mapped[int] = mapped_column(Identity())
    # The JSON of a BulkEditDescription.
    description: Mapped[dict[str, Any]] = mapped_column(JSONB)
    unit_day_count: Mapped[int]
    restored_unit_day_count: Mapped[int] = mapped_column(default=0)
    # Null after the user's account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime.datetime]
    # Set when `restored_unit_day_count` reaches `unit_day_count`.
    undone_at: Mapped[datetime.datetime | None]


class RateSnapshot(Base):
    """The DayRate values of one unit before a RateEdit. Each array has an item for each date."""

    __tablename__ = "rate_snapshot"

    edit_id: Mapped[UUID] = mapped_column(
        ForeignKey(RateEdit.id, ondelete="CASCADE"), primary_key=True
    )
    # Without a foreign key, because a unit is deleted only with its property.
    unit_id: Mapped[UUID] = mapped_column(primary_key=True)
    date: Mapped[list[datetime.date]] = mapped_column(ARRAY(Date))
    price: Mapped[list[Decimal | None]] = mapped_column(ARRAY(Numeric))
    open: Mapped[list[bool | None]] = mapped_column(ARRAY(Boolean))
    min_stay: Mapped[list[int | None]] = mapped_column(ARRAY(Integer))
    closed_to_arrival: Mapped[list[bool | None]] = mapped_column(ARRAY(Boolean))
    closed_to_departure: Mapped[list[bool | None]] = mapped_column(ARRAY(Boolean))
    edit_number: Mapped[list[int | None]] = mapped_column(ARRAY(Integer))


class Season(PropertyRecord):
    """Date ranges that the owner has named, to select them again in a bulk edit."""

    __tablename__ = "season"
    __table_args__ = (UniqueConstraint("property_id", "name"),)

    name: Mapped[str]
    # Each item has the inclusive ISO dates `from` and `to`.
    ranges: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
