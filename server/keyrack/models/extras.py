from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, Numeric, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import PropertyRecord


class PricingUnit(StrEnum):
    PER_ITEM = auto()
    PER_STAY = auto()
    PER_NIGHT = auto()
    PER_GUEST = auto()
    PER_GUEST_NIGHT = auto()


NIGHTLY_UNITS = (PricingUnit.PER_NIGHT, PricingUnit.PER_GUEST_NIGHT)
PER_GUEST_UNITS = (PricingUnit.PER_GUEST, PricingUnit.PER_GUEST_NIGHT)


class ExtraCategory(StrEnum):
    CLEANING = auto()
    FOOD = auto()
    OTHER = auto()
    # A tourist tax outside Slovenia. It is never revenue.
    LOCAL_TAX = auto()


class ExtraIcon(StrEnum):
    BED = auto()
    BIKE = auto()
    BOAT = auto()
    BREAKFAST = auto()
    CLEANING = auto()
    CLOCK = auto()
    DRINK = auto()
    LAUNDRY = auto()
    MEAL = auto()
    PARKING = auto()
    PET = auto()
    TAG = auto()
    TAX = auto()
    TRANSFER = auto()
    WELLNESS = auto()


class Extra(PropertyRecord):
    """An item of the price list."""

    __tablename__ = "extra"
    __table_args__ = (UniqueConstraint("property_id", "name"),)

    name: Mapped[str]
    icon: Mapped[ExtraIcon]
    # Includes VAT.
    price: Mapped[Decimal]
    vat_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    pricing_unit: Mapped[PricingUnit]
    # False if a price per guest applies only to adults.
    counts_children: Mapped[bool]
    category: Mapped[ExtraCategory]
    # True if each new reservation in `unit_ids` and `channel_ids` is charged. Null means all.
    is_automatic: Mapped[bool]
    unit_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    channel_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
