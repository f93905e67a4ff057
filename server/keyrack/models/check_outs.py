from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Numeric, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import Base
from keyrack.models.reservations import Reservation


class CheckOutSnapshot(Base):
    """A reservation's values before a check-out that changed any of them."""

    __tablename__ = "check_out_snapshot"

    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), primary_key=True
    )
    # The unit of each night from the arrival on.
    unit_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    night_prices: Mapped[list[Decimal]] = mapped_column(ARRAY(Numeric))
    total_price: Mapped[Decimal]
    discount_amount: Mapped[Decimal]
    discount_pct: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    price_estimated: Mapped[bool]
    adults: Mapped[int]
    children: Mapped[int]
