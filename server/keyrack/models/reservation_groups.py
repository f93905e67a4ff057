from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from keyrack.core.tables import PropertyRecord


class ReservationGroup(PropertyRecord):
    __tablename__ = "reservation_group"
    __table_args__ = (Index(None, "property_id"),)

    name: Mapped[str]
    # Null, or a stay that has left the group, means the member that was booked first.
    payer_reservation_id: Mapped[UUID | None]
