from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import PropertyRecord
from keyrack.models.channels import Channel
from keyrack.models.units import Unit


class BlockReason(StrEnum):
    REPAIR = "repair"
    OWN_USE = "own_use"
    OTHER = "other"


class Block(PropertyRecord):
    """Takes a unit out of sale for the nights from `first_date` to `last_date`, both inclusive.

    A block holds no night rows, so it is never a sold night and can overlap stays. A channel's
    block can also overlap other blocks.
    """

    __tablename__ = "block"
    __table_args__ = (
        CheckConstraint("first_date <= last_date", "date_order"),
        Index(None, "property_id"),
        Index(None, "unit_id", "last_date"),
    )

    unit_id: Mapped[UUID] = mapped_column(ForeignKey(Unit.id, ondelete="CASCADE"))
    # The channel whose calendar feed maintains the block. Null for the owner's own.
    channel_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Channel.id, ondelete="CASCADE"), index=True
    )
    first_date: Mapped[date]
    last_date: Mapped[date]
    reason: Mapped[BlockReason]
    note: Mapped[str]
    created_at: Mapped[datetime]
