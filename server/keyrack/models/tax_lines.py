from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import Base
from keyrack.models.guests import Guest
from keyrack.models.reservations import Reservation


class TaxLine(Base):
    """The tourist tax of consecutive nights at one amount, for one guest or for unlisted ones."""

    __tablename__ = "tax_line"
    __table_args__ = (Index(None, "property_id", "first_night"),)

    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), primary_key=True
    )
    sort_index: Mapped[int] = mapped_column(primary_key=True)
    # Copied from the reservation, for the index.
    property_id: Mapped[UUID]
    # Null for guests who were not listed, and after the guest's removal or erasure.
    guest_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Guest.id, ondelete="SET NULL"), index=True
    )
    guest_count: Mapped[int]
    first_night: Mapped[date]
    night_count: Mapped[int]
    payable_pct: Mapped[int]
    # Both are per guest and night. `unit_price` adds the promotion tax.
    municipal_unit_price: Mapped[Decimal]
    unit_price: Mapped[Decimal]

    @hybrid_property
    def quantity(self) -> int:
        return self.guest_count * self.night_count

    @hybrid_property
    def amount(self) -> Decimal:
        return self.unit_price * self.quantity
