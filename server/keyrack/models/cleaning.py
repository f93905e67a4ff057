import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import PropertyRecord
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.models.users import User


class CleaningStatus(StrEnum):
    CLEAN = "clean"
    DIRTY = "dirty"


class CleaningEvent(PropertyRecord):
    """A change of a unit's cleaning status. The latest one counts, and an undo deletes its row."""

    __tablename__ = "cleaning_event"
    __table_args__ = (
        Index(None, "property_id"),
        Index(None, "unit_id", "sequence_number"),
        Index(None, "checked_out_id", postgresql_where="checked_out_id IS NOT NULL"),
    )

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    unit_id: Mapped[UUID] = mapped_column(ForeignKey(Unit.id, ondelete="CASCADE"))
    status: Mapped[CleaningStatus]
    # The reservation whose check-out caused the event.
    checked_out_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE")
    )
    # True if the guests who leave on `date` were gone at this cleaning, but not checked out.
    covers_departure: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Null for the system, and after the user's account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    # The property's date at `created_at`.
    date: Mapped[datetime.date]
    created_at: Mapped[datetime.datetime]
