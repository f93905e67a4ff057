from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import DATEMULTIRANGE, Range
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import PropertyRecord

MAX_UNITS_PER_PROPERTY = 500
MAX_GUESTS_PER_UNIT = 50


class UnitType(StrEnum):
    ROOM = "room"
    APARTMENT = "apartment"
    STUDIO = "studio"
    SUITE = "suite"
    HOUSE = "house"
    OTHER = "other"


class UnitGroup(PropertyRecord):
    """Units that the owner calls interchangeable."""

    __tablename__ = "unit_group"
    __table_args__ = (UniqueConstraint("property_id", "name"),)

    name: Mapped[str]


class Unit(PropertyRecord):
    __tablename__ = "unit"
    __table_args__ = (Index(None, "property_id"),)

    name: Mapped[str]
    type: Mapped[UnitType]
    max_guests: Mapped[int]
    base_price: Mapped[Decimal]
    # The guests whom a nightly rate includes. Null means all.
    included_guests: Mapped[int | None]
    # Per night, for each guest beyond `included_guests`.
    extra_adult_price: Mapped[Decimal] = mapped_column(default=Decimal(0), server_default="0")
    extra_child_price: Mapped[Decimal] = mapped_column(default=Decimal(0), server_default="0")
    sort_index: Mapped[int]
    unit_group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(UnitGroup.id, ondelete="SET NULL"), index=True
    )
    # The nights on which the unit can be sold and counts towards occupancy, as ordered ranges
    # with an exclusive upper bound. Deactivation closes the last range; reactivation adds one.
    service_dates: Mapped[list[Range[date]]] = mapped_column(DATEMULTIRANGE, server_default="{(,)}")

    @property
    def first_service_date(self) -> date | None:
        return self.service_dates[0].lower if self.service_dates else None

    @property
    def deactivation_date(self) -> date | None:
        return self.service_dates[-1].upper if self.service_dates else None

    def is_in_service(self, night: date) -> bool:
        return any(date_range.contains(night) for date_range in self.service_dates)

    def is_active(self, today: date) -> bool:
        """Whether the unit is in service on `today` or on a later night."""
        return any(date_range.overlaps(Range(today, None)) for date_range in self.service_dates)
