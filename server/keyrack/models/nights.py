import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import Base
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit


class Night(Base):
    """One night that a reservation holds. The primary key makes an overlap impossible."""

    __tablename__ = "night"
    __table_args__ = (
        Index(
            None,
            "property_id",
            "date",
            postgresql_include=["unit_id", "reservation_id", "amount", "sold"],
        ),
    )

    unit_id: Mapped[UUID] = mapped_column(
        ForeignKey(Unit.id, deferrable=True, initially="DEFERRED"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), index=True
    )
    amount: Mapped[Decimal]
    # `property_id` and `sold` (status in SOLD_STATUSES) are copied from the reservation, so that
    # occupancy and revenue are read from one index without a join.
    property_id: Mapped[UUID]
    sold: Mapped[bool]
