from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import PropertyRecord
from keyrack.models.reservations import Reservation


class GuestSubmission(PropertyRecord):
    """One person's details from the online check-in. Accepting them replaces it with a Guest."""

    __tablename__ = "guest_submission"
    __table_args__ = (Index(None, "property_id"),)

    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), index=True
    )
    # The sort key.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    # A GuestInput as JSON.
    encrypted_details: Mapped[bytes]
    version: Mapped[int]
    # True once the members have been notified of it.
    is_announced: Mapped[bool]
    created_at: Mapped[datetime]
