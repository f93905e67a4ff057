import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import Base
from keyrack.models.units import Unit


class DayRate(Base):
    """Overrides for one unit on one date.

    A null field, like a missing row, means the default: the unit's base price, open, a minimum
    stay of 1, and open to arrival and departure.
    """

    __tablename__ = "day_rate"
    # `fillfactor` leaves room for each row's next version on its page, so an update writes no index
    # entry.
    __table_args__ = ({"postgresql_with": {"fillfactor": 45}},)

    unit_id: Mapped[UUID] = mapped_column(ForeignKey(Unit.id, ondelete="CASCADE"), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    price: Mapped[Decimal | None]
    open: Mapped[bool | None]
    min_stay: Mapped[int | None]
    closed_to_arrival: Mapped[bool | None]
    closed_to_departure: Mapped[bool | None]
    updated_at: Mapped[datetime.datetime]
    # A user id without a foreign key, which a bulk edit would check once per row.
    updated_by: Mapped[UUID | None]
