from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import Base
from keyrack.models.reservations import Reservation
from keyrack.models.users import User


class HistoryAction(StrEnum):
    CREATED = "created"
    EDITED = "edited"
    MOVED = "moved"
    CONFIRMED = "confirmed"
    HOLD_CHANGED = "hold_changed"
    CHECKED_IN = "checked_in"
    CHECKED_OUT = "checked_out"
    CHECK_IN_UNDONE = "check_in_undone"
    CHECK_OUT_UNDONE = "check_out_undone"
    REBOOKED = "rebooked"
    LINKED = "linked"
    UNLINKED = "unlinked"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"
    NIGHTS_RELEASED = "nights_released"
    GUEST_ADDED = "guest_added"
    GUEST_EDITED = "guest_edited"
    GUEST_REMOVED = "guest_removed"
    PAYMENT_ADDED = "payment_added"
    PAYMENT_REMOVED = "payment_removed"
    CHARGE_ADDED = "charge_added"
    CHARGE_EDITED = "charge_edited"
    CHARGE_VOIDED = "charge_voided"
    DISCOUNT_CHANGED = "discount_changed"
    TAX_CORRECTED = "tax_corrected"


class HistoryEntry(Base):
    __tablename__ = "history_entry"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), index=True
    )
    # Null for a change by a background job, and after the user's account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    action: Mapped[HistoryAction]
    # The reservation's version after the change.
    version: Mapped[int]
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    overridden_violations: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    details: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")
    created_at: Mapped[datetime]
