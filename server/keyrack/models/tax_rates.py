from datetime import date
from decimal import Decimal

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from keyrack.core.tables import PropertyRecord


class TaxRate(PropertyRecord):
    """The municipality's tax per person and night, without the promotion tax."""

    __tablename__ = "tax_rate"
    __table_args__ = (UniqueConstraint("property_id", "valid_from"),)

    valid_from: Mapped[date]
    amount: Mapped[Decimal]
    # The share that the municipality sets for the category PARTIAL_PAYMENT.
    partial_pct: Mapped[int]
