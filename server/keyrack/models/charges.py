from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, false
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.models.extras import Extra, ExtraCategory, PricingUnit
from keyrack.models.payments import MoneyRecord


class ChargeKind(StrEnum):
    # An extra, from the price list or as free text.
    EXTRA = auto()
    # The whole bill of a cancellation or a no-show.
    FEE = auto()


class Charge(MoneyRecord):
    """It copies all values of its Extra, so that a later price list changes no bill."""

    __tablename__ = "charge"
    __table_args__ = (
        CheckConstraint("quantity > 0 AND unit_price >= 0", "amount"),
        Index(None, "property_id", "service_date"),
    )

    kind: Mapped[ChargeKind]
    extra_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Extra.id, ondelete="SET NULL"), index=True
    )
    # Empty for a FEE, which each client names in its user's language.
    description: Mapped[str]
    category: Mapped[ExtraCategory]
    pricing_unit: Mapped[PricingUnit]
    counts_children: Mapped[bool]
    quantity: Mapped[int]
    # True while `quantity` is the one that `pricing_unit` gives. Entering a quantity clears it.
    follows_stay: Mapped[bool]
    # Includes VAT.
    unit_price: Mapped[Decimal]
    vat_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    # From the reservation's `arrival` to its `departure`.
    service_date: Mapped[date]
    # True if it was added because of `Extra.is_automatic`.
    is_automatic: Mapped[bool]
    # True if a cancellation or a no-show voided it, so that booking again restores it.
    voided_with_stay: Mapped[bool] = mapped_column(default=False, server_default=false())

    @hybrid_property
    def amount(self) -> Decimal:
        return self.unit_price * self.quantity
