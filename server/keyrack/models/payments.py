import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import PropertyRecord
from keyrack.models.reservations import Reservation
from keyrack.models.users import User


class PaymentKind(StrEnum):
    PAYMENT = "payment"
    REFUND = "refund"


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    TRANSFER = "transfer"
    CHANNEL = "channel"
    OTHER = "other"


class MoneyRecord(PropertyRecord):
    """A row of a reservation's bill. It is voided and never deleted."""

    __abstract__ = True

    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime.datetime]
    # Both user ids are null for the system, and after the user's account is deleted.
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    voided_at: Mapped[datetime.datetime | None]
    voided_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    void_reason: Mapped[str] = mapped_column(default="", server_default="")
    # Orders the rows that one transaction adds, which can share their `created_at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())


class Payment(MoneyRecord):
    __tablename__ = "payment"
    __table_args__ = (
        CheckConstraint("amount > 0", "amount"),
        Index(None, "property_id", "date"),
        Index(None, "settlement_id", postgresql_where="settlement_id IS NOT NULL"),
    )

    kind: Mapped[PaymentKind]
    amount: Mapped[Decimal]
    signed_amount: Mapped[Decimal] = mapped_column(
        Computed("CASE WHEN kind = 'refund' THEN -amount ELSE amount END", persisted=True)
    )
    date: Mapped[datetime.date]
    method: Mapped[PaymentMethod]
    note: Mapped[str] = mapped_column(default="", server_default="")
    settlement_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("settlement.id", ondelete="CASCADE")
    )


class Settlement(PropertyRecord):
    """One step that recorded a Payment for each unpaid stay that departed up to `last_date`."""

    __tablename__ = "settlement"
    __table_args__ = (Index(None, "property_id"),)

    last_date: Mapped[datetime.date]
    stay_count: Mapped[int]
    amount: Mapped[Decimal]
    created_at: Mapped[datetime.datetime]
    voided_at: Mapped[datetime.datetime | None]
