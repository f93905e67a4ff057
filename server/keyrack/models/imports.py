from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import Base
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.models.units import Unit


class ListingUnit(Base):
    """A unit that the owner chose for a listing or room type in an earlier import."""

    __tablename__ = "listing_unit"

    unit_id: Mapped[UUID] = mapped_column(ForeignKey(Unit.id, ondelete="CASCADE"), primary_key=True)
    listing_key: Mapped[str] = mapped_column(primary_key=True)


class MappedStatus(Base):
    """The status that the owner chose for an unknown status name in an earlier import."""

    __tablename__ = "mapped_status"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), primary_key=True
    )
    status_key: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[ReservationStatus]


class ImportedRow(Base):
    """Identifies the row that a reservation came from, even after the reservation is edited."""

    __tablename__ = "imported_row"

    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), primary_key=True
    )
    fingerprint: Mapped[bytes] = mapped_column(index=True)
    # The row's values, which distinguish a change in a later file from an edit in Keyrack.
    # Null if unknown.
    total_price: Mapped[Decimal | None]
    party_size: Mapped[int | None]
    status: Mapped[ReservationStatus | None]


class RunningImport(Base):
    __tablename__ = "running_import"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), primary_key=True
    )
    saved_count: Mapped[int]
    total_count: Mapped[int]
