import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import PropertyRecord
from keyrack.models.reservations import Reservation


class PaymentKind(StrEnum):
    PAYMENT = "payment"
    REFUND = "refund"


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    TRANSFER = "transfer"
    CHANNEL = "channel"


class Payment(PropertyRecord):
    __tablename__ = "payment"
    __table_args__ = (CheckConstraint("amount > 0", "amount"), Index(None, "property_id", "date"))

    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), index=True
    )
    kind: Mapped[PaymentKind]
    amount: Mapped[Decimal]
    signed_amount: Mapped[Decimal] = mapped_column(
        Computed("CASE WHEN kind = 'refund' THEN -amount ELSE amount END", persisted=True)
    )
    date: Mapped[datetime.date]
    method: Mapped[PaymentMethod]
    created_at: Mapped[datetime.datetime]
